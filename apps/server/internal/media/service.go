package media

import (
	"context"
	"errors"
	"io"
	"io/fs"
	"os"

	"github.com/google/uuid"

	"gravelnote/server/internal/api"
	"gravelnote/server/internal/apperror"
	"gravelnote/server/internal/record"
	"gravelnote/server/internal/store"
)

// Service transfers photo files.
type Service struct {
	database *store.Store
	files    *Files
}

// NewService returns a Service.
func NewService(database *store.Store, files *Files) *Service {
	return &Service{database: database, files: files}
}

// SavePhoto stores the file of one of the user's photo records.
func (s *Service) SavePhoto(ctx context.Context, userID, mediaID uuid.UUID, content io.Reader) error {
	if err := authorizeOwner(ctx, &s.database.Queries, userID, mediaID); err != nil {
		return err
	}
	uploadPath, err := s.files.receiveUpload(content)
	if err != nil {
		return err
	}
	defer s.files.deletePath(uploadPath)
	// Check again under the user's lock: the record or the account may have been deleted during the upload.
	return s.database.WithUserTx(ctx, userID, func(tx *store.Tx) error {
		if err := authorizeOwner(ctx, &tx.Queries, userID, mediaID); err != nil {
			return err
		}
		return s.files.commitUpload(uploadPath, userID, mediaID)
	})
}

// OpenPhoto opens a photo's file for a user who may see it. The caller closes content.
func (s *Service) OpenPhoto(ctx context.Context, userID, mediaID uuid.UUID) (content io.ReadCloser, byteCount int64, err error) {
	ownerID, err := s.authorizeDownload(ctx, userID, mediaID)
	if err != nil {
		return nil, 0, err
	}
	file, err := os.Open(s.files.getPhotoPath(ownerID, mediaID))
	if errors.Is(err, fs.ErrNotExist) {
		return nil, 0, apperror.New(api.ErrorCodeFileNotUploaded, "the file of media %s has not been uploaded", mediaID)
	}
	if err != nil {
		return nil, 0, err
	}
	info, err := file.Stat()
	if err != nil {
		return nil, 0, errors.Join(err, file.Close())
	}
	return file, info.Size(), nil
}

// authorizeDownload returns the owner of a photo that userID may see: their own, or one in a roadbook of a joined event.
func (s *Service) authorizeDownload(ctx context.Context, userID, mediaID uuid.UUID) (ownerID uuid.UUID, err error) {
	sharingOwnerID, err := s.database.FindSharedMediaOwnerID(ctx, userID, mediaID)
	if err != nil {
		return uuid.Nil, err
	}
	ownerID = userID
	if sharingOwnerID != nil {
		ownerID = *sharingOwnerID
	}
	return ownerID, authorizeOwner(ctx, &s.database.Queries, ownerID, mediaID)
}

// authorizeOwner checks that mediaID is a live photo record of userID.
func authorizeOwner(ctx context.Context, queries *store.Queries, userID, mediaID uuid.UUID) error {
	media, err := record.GetOwnedData[api.MediaData](ctx, queries, userID, store.RecordKey{Type: record.TypeMedia, ID: mediaID})
	if err != nil {
		return err
	}
	if media.Kind != api.MediaKindPhoto {
		return apperror.NewInvalidField("id", "media %s is a %s and has no file", mediaID, media.Kind)
	}
	return nil
}

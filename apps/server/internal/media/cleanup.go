package media

import (
	"context"
	"errors"
	"os"
	"path/filepath"
	"time"

	"github.com/google/uuid"

	"gravelnote/server/internal/store"
)

const (
	cleanupInterval = 10 * time.Minute
	// Longer than any upload's deadline, so that the uploads of another process are left alone.
	abandonedUploadAge = time.Hour
)

// DeleteOwnerFiles deletes every photo of the transaction's user once the transaction commits.
func (f *Files) DeleteOwnerFiles(tx *store.Tx) {
	f.deleteAfterCommit(tx, tx.UserID.String())
}

func (f *Files) deletePhoto(tx *store.Tx, mediaID uuid.UUID) {
	f.deleteAfterCommit(tx, getRelativePhotoPath(tx.UserID, mediaID))
}

// deleteAfterCommit also stores the path, for CleanUp to delete if this process is killed just after the commit.
func (f *Files) deleteAfterCommit(tx *store.Tx, relativePath string) {
	tx.InsertFileDeletion(relativePath)
	tx.AfterCommit(func() { f.deletePath(filepath.Join(f.directory, relativePath)) })
}

// RunCleanup calls CleanUp now and then periodically, until ctx ends.
func (f *Files) RunCleanup(ctx context.Context, database *store.Store) {
	for {
		if err := f.CleanUp(ctx, database); err != nil && ctx.Err() == nil {
			f.logger.Error("clean up media", "error", err)
		}
		select {
		case <-ctx.Done():
			return
		case <-time.After(cleanupInterval):
		}
	}
}

// CleanUp deletes what a killed process left on disk: partial uploads, and the files of deleted photos and accounts.
func (f *Files) CleanUp(ctx context.Context, database *store.Store) error {
	return errors.Join(f.deleteAbandonedUploads(), f.completeDeletions(ctx, database))
}

func (f *Files) deleteAbandonedUploads() error {
	uploads, err := os.ReadDir(f.uploadDirectory)
	for _, upload := range uploads {
		if info, err := upload.Info(); err == nil && time.Since(info.ModTime()) > abandonedUploadAge {
			f.deletePath(filepath.Join(f.uploadDirectory, upload.Name()))
		}
	}
	return err
}

// completeDeletions leaves a deletion that fails pending, and continues with the next.
func (f *Files) completeDeletions(ctx context.Context, database *store.Store) error {
	var lastID int64
	for {
		deletion, err := database.FindNextFileDeletion(ctx, lastID)
		if err != nil || deletion == nil {
			return err
		}
		lastID = deletion.ID
		if !f.deletePath(filepath.Join(f.directory, deletion.RelativePath)) {
			continue
		}
		if err := database.CompleteFileDeletion(ctx, deletion.ID); err != nil {
			return err
		}
	}
}

package media

import (
	"errors"
	"fmt"
	"image/jpeg"
	"io"
	"log/slog"
	"os"
	"path/filepath"

	"github.com/google/uuid"

	"gravelnote/server/internal/api"
	"gravelnote/server/internal/apperror"
)

const directoryMode = 0o750

// Files keeps each photo at OWNER_ID/MEDIA_ID.jpg in one directory, which several processes can share.
type Files struct {
	directory       string
	uploadDirectory string
	logger          *slog.Logger
}

// OpenFiles creates the directory if it is missing.
func OpenFiles(directory string, logger *slog.Logger) (*Files, error) {
	files := &Files{directory: directory, uploadDirectory: filepath.Join(directory, "uploads"), logger: logger}
	if err := os.MkdirAll(files.uploadDirectory, directoryMode); err != nil {
		return nil, fmt.Errorf("create MEDIA_DIRECTORY: %w", err)
	}
	return files, nil
}

func getRelativePhotoPath(ownerID, mediaID uuid.UUID) string {
	return filepath.Join(ownerID.String(), mediaID.String()+".jpg")
}

func (f *Files) getPhotoPath(ownerID, mediaID uuid.UUID) string {
	return filepath.Join(f.directory, getRelativePhotoPath(ownerID, mediaID))
}

// deletePath logs a failure instead of returning it, because CleanUp tries again.
func (f *Files) deletePath(path string) (isDeleted bool) {
	err := os.RemoveAll(path)
	if err != nil {
		f.logger.Error("delete media", "path", path, "error", err)
	}
	return err == nil
}

// receiveUpload streams content to a temporary file on disk and checks that it is a JPEG image.
func (f *Files) receiveUpload(content io.Reader) (uploadPath string, err error) {
	file, err := os.CreateTemp(f.uploadDirectory, "")
	if err != nil {
		return "", err
	}
	defer func() {
		if err = errors.Join(err, file.Close()); err != nil {
			f.deletePath(file.Name())
		}
	}()
	byteCount, err := io.Copy(file, content)
	if err != nil {
		return "", err
	}
	if _, err := jpeg.DecodeConfig(io.NewSectionReader(file, 0, byteCount)); err != nil {
		return "", apperror.New(api.ErrorCodeUnsupportedMediaType, "the body must be a JPEG image: %v", err)
	}
	return file.Name(), file.Sync()
}

// commitUpload moves a received upload to its final path. A reader sees the whole file or none.
func (f *Files) commitUpload(uploadPath string, ownerID, mediaID uuid.UUID) error {
	photoPath := f.getPhotoPath(ownerID, mediaID)
	ownerDirectory := filepath.Dir(photoPath)
	if err := os.MkdirAll(ownerDirectory, directoryMode); err != nil {
		return err
	}
	if err := os.Rename(uploadPath, photoPath); err != nil {
		return err
	}
	return errors.Join(syncDirectory(ownerDirectory), syncDirectory(f.directory))
}

// syncDirectory makes the directory's new entries survive a power failure.
func syncDirectory(path string) error {
	directory, err := os.Open(path)
	if err != nil {
		return err
	}
	return errors.Join(directory.Sync(), directory.Close())
}

package media

import (
	"log/slog"
	"os"
	"path/filepath"
	"testing"
	"time"
)

func TestOpenFilesDeletesOnlyAbandonedUploads(t *testing.T) {
	directory := t.TempDir()
	files, err := OpenFiles(directory, slog.Default())
	if err != nil {
		t.Fatal(err)
	}
	for name, age := range map[string]time.Duration{"abandoned": 2 * abandonedUploadAge, "active": 0} {
		path := filepath.Join(files.uploadDirectory, name)
		if err := os.WriteFile(path, nil, 0o600); err != nil {
			t.Fatal(err)
		}
		if err := os.Chtimes(path, time.Time{}, time.Now().Add(-age)); err != nil {
			t.Fatal(err)
		}
	}

	if _, err := OpenFiles(directory, slog.Default()); err != nil {
		t.Fatal(err)
	}

	uploads, err := os.ReadDir(files.uploadDirectory)
	if err != nil || len(uploads) != 1 || uploads[0].Name() != "active" {
		t.Errorf("expected only the active upload, got %v and error %v", uploads, err)
	}
}

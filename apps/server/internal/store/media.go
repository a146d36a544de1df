package store

import "context"

// FileDeletion is a path in the media directory whose deletion has committed, and which may still exist.
type FileDeletion struct {
	ID           int64  `db:"id"`
	RelativePath string `db:"relative_path"`
}

// InsertFileDeletion stores a pending deletion.
func (tx *Tx) InsertFileDeletion(relativePath string) {
	tx.bufferInsert(`INSERT INTO file_deletions (relative_path)`, relativePath)
}

// FindNextFileDeletion returns the first pending deletion after the one with afterID.
func (q *Queries) FindNextFileDeletion(ctx context.Context, afterID int64) (*FileDeletion, error) {
	return findRow[FileDeletion](ctx, q, `SELECT id, relative_path FROM file_deletions WHERE id > ? ORDER BY id LIMIT 1`, afterID)
}

// CompleteFileDeletion removes a pending deletion whose path no longer exists.
func (s *Store) CompleteFileDeletion(ctx context.Context, id int64) error {
	return s.runStatement(ctx, `DELETE FROM file_deletions WHERE id = ?`, id)
}

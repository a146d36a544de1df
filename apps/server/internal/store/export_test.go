package store

import "context"

// ClearMigrationVersions makes the next Open run every migration again.
func (s *Store) ClearMigrationVersions(ctx context.Context) error {
	return s.runStatement(ctx, `DELETE FROM goose_db_version WHERE version_id > 0`)
}

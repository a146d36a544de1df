package store

import (
	"context"
	"errors"

	"github.com/pressly/goose/v3"

	"gravelnote/server/migrations"
)

// ClearMigrationVersions makes the next Open run every migration again.
func (s *Store) ClearMigrationVersions(ctx context.Context) error {
	return s.runStatement(ctx, `DELETE FROM goose_db_version WHERE version_id > 0`)
}

// CreateAtVersion creates the database at databaseURL, migrates it only up to version, and runs the statements of script.
func CreateAtVersion(ctx context.Context, databaseURL string, version int64, script string) (err error) {
	config, err := parseDatabaseURL(databaseURL)
	if err != nil {
		return err
	}
	if err := createDatabase(ctx, config); err != nil {
		return err
	}
	config.MultiStatements = true
	pool, err := openPool(ctx, config)
	if err != nil {
		return err
	}
	defer func() { err = errors.Join(err, pool.Close()) }()
	provider, err := goose.NewProvider(goose.DialectMySQL, pool.DB, migrations.Files)
	if err != nil {
		return err
	}
	if _, err := provider.UpTo(ctx, version); err != nil {
		return err
	}
	_, err = pool.ExecContext(ctx, script)
	return err
}

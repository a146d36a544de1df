// Package store holds all SQL, with a file for each feature.
package store

import (
	"context"
	"database/sql"
	"errors"
	"fmt"
	"time"

	"github.com/go-sql-driver/mysql"
	"github.com/jmoiron/sqlx"
	"github.com/pressly/goose/v3"
	"github.com/pressly/goose/v3/lock"

	"gravelnote/server/migrations"
)

// MySQL allows 151 connections by default, which leaves room for seven processes.
const maxConnectionCount = 20

// MySQL server error numbers.
const (
	errorNumberUnknownDatabase = 1049
	errorNumberDuplicateKey    = 1062
	errorNumberDeadlock        = 1213
)

// Queries holds the reads, which run on the pool, in a snapshot or in a write transaction.
// A Find method returns nil when no row matches.
type Queries struct {
	db sqlx.ExtContext
	// Empty outside a write transaction.
	bufferedInserts []bufferedInsert
}

// Store is the connection pool. Never use it while holding a transaction: that can exhaust the pool.
type Store struct {
	Queries
	pool *sqlx.DB
}

// Open connects to the database at databaseURL, creating it if it is missing, and migrates it.
func Open(ctx context.Context, databaseURL string) (*Store, error) {
	config, err := parseDatabaseURL(databaseURL)
	if err != nil {
		return nil, err
	}
	pool, err := openPool(ctx, config)
	if hasErrorNumber(err, errorNumberUnknownDatabase) {
		if err = createDatabase(ctx, config); err == nil {
			pool, err = openPool(ctx, config)
		}
	}
	if err != nil {
		return nil, fmt.Errorf("connect to MySQL at %s (set DATABASE_URL to change the address): %w", config.Addr, err)
	}
	if err := applyMigrations(ctx, pool.DB); err != nil {
		return nil, errors.Join(fmt.Errorf("migrate database %s: %w", config.DBName, err), pool.Close())
	}
	return &Store{Queries: Queries{db: pool}, pool: pool}, nil
}

// Ping checks that the database answers.
func (s *Store) Ping(ctx context.Context) error {
	return s.pool.PingContext(ctx)
}

// Close closes every connection.
func (s *Store) Close() error {
	return s.pool.Close()
}

func openPool(ctx context.Context, config *mysql.Config) (*sqlx.DB, error) {
	connector, err := mysql.NewConnector(config)
	if err != nil {
		return nil, err
	}
	pool := sqlx.NewDb(sql.OpenDB(connector), "mysql")
	pool.SetMaxOpenConns(maxConnectionCount)
	pool.SetMaxIdleConns(maxConnectionCount)
	pool.SetConnMaxLifetime(5 * time.Minute)
	if err := pool.PingContext(ctx); err != nil {
		return nil, errors.Join(err, pool.Close())
	}
	return pool, nil
}

func applyMigrations(ctx context.Context, db *sql.DB) error {
	locker, err := lock.NewMySQLTableLocker()
	if err != nil {
		return err
	}
	provider, err := goose.NewProvider(goose.DialectMySQL, db, migrations.Files, goose.WithLocker(locker))
	if err != nil {
		return err
	}
	_, err = provider.Up(ctx)
	return err
}

func hasErrorNumber(err error, number uint16) bool {
	mysqlError, ok := errors.AsType[*mysql.MySQLError](err)
	return ok && mysqlError.Number == number
}

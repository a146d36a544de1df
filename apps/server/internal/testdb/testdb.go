// Package testdb creates temporary migrated databases on the MySQL server that DATABASE_URL names.
// Without that server, tests fail.
package testdb

import (
	"cmp"
	"context"
	"crypto/rand"
	"errors"
	"fmt"
	"net/url"
	"os"
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"gravelnote/server/internal/store"
)

// Run runs a package's tests with *shared set to one temporary database. Call it from TestMain.
func Run(m *testing.M, shared **store.Store) int {
	databaseURL := createURL()
	database, err := store.Open(context.Background(), databaseURL)
	if err != nil {
		fmt.Fprintln(os.Stderr, err)
		return 1
	}
	*shared = database
	exitCode := m.Run()
	if err := errors.Join(database.Close(), store.DropDatabase(context.Background(), databaseURL)); err != nil {
		fmt.Fprintln(os.Stderr, err)
		return 1
	}
	return exitCode
}

// New returns a database for one test that changes global state. It is dropped when the test ends.
func New(t testing.TB) *store.Store {
	t.Helper()
	return Open(t, NewURL(t))
}

// NewURL returns the address of a database that does not exist yet. It is dropped when the test ends.
func NewURL(t testing.TB) string {
	t.Helper()
	databaseURL := createURL()
	t.Cleanup(func() {
		require.NoError(t, store.DropDatabase(context.Background(), databaseURL))
	})
	return databaseURL
}

// Open opens the database at databaseURL until the test ends.
func Open(t testing.TB, databaseURL string) *store.Store {
	t.Helper()
	database, err := store.Open(t.Context(), databaseURL)
	require.NoError(t, err)
	t.Cleanup(func() {
		require.NoError(t, database.Close())
	})
	return database
}

// CreateUser inserts a user who has no password and no records.
func CreateUser(t testing.TB, database *store.Store) uuid.UUID {
	t.Helper()
	id := uuid.New()
	user := store.User{ID: id, Email: id.String() + "@example.com", PasswordHash: []byte{}}
	require.NoError(t, database.CreateUser(t.Context(), user, func(*store.Tx) error { return nil }))
	return id
}

func createURL() string {
	baseURL := cmp.Or(os.Getenv("DATABASE_URL"), store.DefaultDatabaseURL)
	parsed, err := url.Parse(baseURL)
	if err != nil {
		panic("DATABASE_URL is not a valid URL")
	}
	parsed.Path = "/gravelnote_test_" + strings.ToLower(rand.Text())
	return parsed.String()
}

package main

import (
	"os"
	"path/filepath"
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"gravelnote/server/internal/store"
	"gravelnote/server/internal/testdb"
)

func writeBodyFile(t *testing.T, body string) string {
	t.Helper()
	path := filepath.Join(t.TempDir(), "update.md")
	require.NoError(t, os.WriteFile(path, []byte(body), 0o600))
	return path
}

func TestPublishUpdatePostsTheFileToEveryUser(t *testing.T) {
	databaseURL := testdb.NewURL(t)

	_, err := runCommand(t, databaseURL, "publish-update", "Fire season", writeBodyFile(t, "Check **closures**"))

	require.NoError(t, err)
	updates, err := testdb.Open(t, databaseURL).ListCommunityUpdates(t.Context(), uuid.New(), store.Page{Limit: 10})
	require.NoError(t, err)
	if len(updates) != 1 || updates[0].Title != "Fire season" || updates[0].Body != "Check **closures**" {
		t.Errorf("expected the one published update, got %+v", updates)
	}
}

func TestPublishUpdateNamesTheLimitOfALongBody(t *testing.T) {
	_, err := runCommand(t, testdb.NewURL(t), "publish-update", "Fire season", writeBodyFile(t, strings.Repeat("a", 20_001)))

	require.ErrorContains(t, err, "20000")
}

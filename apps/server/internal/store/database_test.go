package store

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/require"
)

func TestDatabaseURLKeepsItsEscapedPasswordAndOptions(t *testing.T) {
	config, err := parseDatabaseURL("mysql://app:p%40ss%2F@db.example.com/rides?tls=true")
	require.NoError(t, err)

	actual := strings.Join([]string{config.User, config.Passwd, config.Addr, config.DBName, config.TLS.ServerName}, " ")
	if expected := "app p@ss/ db.example.com:3306 rides db.example.com"; actual != expected {
		t.Errorf("expected %q, got %q", expected, actual)
	}
}

func TestInvalidDatabaseURLIsReportedWithoutItsPassword(t *testing.T) {
	for _, databaseURL := range []string{
		"postgres://app:secret@db.example.com/rides",
		"mysql://app:secret@db.example.com",
		"mysql://app:secret@db.example.com:port/rides",
		"mysql://app:secret@db.example.com/ri`des",
		"mysql://app:secret@db.example.com/rides?timeout=soon",
	} {
		_, err := parseDatabaseURL(databaseURL)

		if err == nil || !strings.Contains(err.Error(), "DATABASE_URL") || strings.Contains(err.Error(), "secret") {
			t.Errorf("%s: expected an error that names DATABASE_URL and omits the password, got %v", databaseURL, err)
		}
	}
}

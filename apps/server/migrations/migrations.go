// Package migrations embeds the database schema.
//
// MySQL does not roll back DDL, so every file must be safe to run twice: use CREATE TABLE IF NOT EXISTS,
// and at most one ALTER in a file.
package migrations

import "embed"

// Files holds the goose migrations.
//
//go:embed *.sql
var Files embed.FS

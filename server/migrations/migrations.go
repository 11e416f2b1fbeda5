// Package migrations embeds the database schema in golang-migrate's file format.
package migrations

import "embed"

// Files holds every up and down migration.
//
//go:embed *.sql
var Files embed.FS

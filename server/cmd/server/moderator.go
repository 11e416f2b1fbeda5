package main

import (
	"context"
	"strings"

	"zanat/server/internal/moderation"
	"zanat/server/internal/postgres"
)

// runModeratorCommand accepts PHONE as several arguments, since a shell splits an unquoted 069 212 3456.
func runModeratorCommand(ctx context.Context, arguments []string, environment map[string]string) error {
	switch {
	case len(arguments) >= 3 && arguments[0] == "add":
		emailIndex := len(arguments) - 1
		phone, email := strings.Join(arguments[1:emailIndex], " "), arguments[emailIndex]
		return runDatabaseCommand(ctx, environment, func(database *postgres.Database) error {
			return moderation.AddModerator(ctx, database.Queries, phone, email)
		})
	case len(arguments) >= 2 && arguments[0] == "remove":
		return runDatabaseCommand(ctx, environment, func(database *postgres.Database) error {
			return moderation.RemoveModerator(ctx, database.Queries, strings.Join(arguments[1:], " "))
		})
	default:
		return errUsage
	}
}

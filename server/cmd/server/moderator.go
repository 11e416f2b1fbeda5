package main

import (
	"context"

	"zanat/server/internal/moderation"
	"zanat/server/internal/postgres"
)

func runModeratorCommand(ctx context.Context, arguments []string, environment map[string]string) error {
	switch {
	case len(arguments) == 3 && arguments[0] == "add":
		return runDatabaseCommand(ctx, environment, func(database *postgres.Database) error {
			return moderation.AddModerator(ctx, database.Queries, arguments[1], arguments[2])
		})
	case len(arguments) == 2 && arguments[0] == "remove":
		return runDatabaseCommand(ctx, environment, func(database *postgres.Database) error {
			return moderation.RemoveModerator(ctx, database.Queries, arguments[1])
		})
	default:
		return errUsage
	}
}

package app

import (
	"github.com/go-chi/chi/v5"

	"zanat/server/internal/clock"
	"zanat/server/internal/config"
	"zanat/server/internal/console"
	"zanat/server/internal/postgres"
	"zanat/server/internal/website"
)

func mountPages(router chi.Router, services services, database *postgres.Database, clock clock.Clock, settings config.Website) {
	website.MountRoutes(router, website.Options{
		Database: database,
		Clock:    clock,
		Settings: settings,
		Auth:     services.authService,
		Accounts: services.accountService,
	})
	console.MountRoutes(router, console.Options{
		Database:   database,
		Clock:      clock,
		Settings:   settings,
		Auth:       services.authService,
		Media:      services.mediaService,
		Moderation: services.moderationService,
	})
}

// Package moderation stores reports and blocks, and applies the decisions of moderators.
package moderation

import (
	"zanat/server/internal/clock"
	"zanat/server/internal/config"
	"zanat/server/internal/mail"
	"zanat/server/internal/postgres"
)

// Service implements the report and block operations and the moderator actions.
type Service struct {
	database *postgres.Database
	clock    clock.Clock
	mailer   mail.Mailer
	website  config.Website
}

// NewService returns the moderation service.
func NewService(database *postgres.Database, clock clock.Clock, mailer mail.Mailer, website config.Website) *Service {
	return &Service{database: database, clock: clock, mailer: mailer, website: website}
}

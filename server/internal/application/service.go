// Package application manages applications, from applying to the hiring decision.
package application

import (
	"context"
	"time"

	"github.com/google/uuid"

	"zanat/server/internal/clock"
	"zanat/server/internal/db"
	"zanat/server/internal/postgres"
)

// Service implements the application operations.
type Service struct {
	database *postgres.Database
	clock    clock.Clock
}

// NewService returns the application service.
func NewService(database *postgres.Database, clock clock.Clock) *Service {
	return &Service{database: database, clock: clock}
}

func recordEvent(ctx context.Context, queries *db.Queries, kind db.ApplicationEventKind, now time.Time, ids ...uuid.UUID) error {
	return queries.CreateApplicationEvents(
		ctx,
		db.CreateApplicationEventsParams{ApplicationIDs: ids, Kind: kind, OccurredAt: now},
	)
}

func listIDs(applications []db.Application) []uuid.UUID {
	ids := make([]uuid.UUID, len(applications))
	for index, application := range applications {
		ids[index] = application.ID
	}
	return ids
}

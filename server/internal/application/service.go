// Package application manages applications, from applying to the hiring decision.
package application

import (
	"context"
	"time"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"zanat/server/internal/clock"
	"zanat/server/internal/db"
	"zanat/server/internal/postgres"
	"zanat/server/internal/session"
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

// getReceivedApplication returns pgx.ErrNoRows unless the application is to a job of the caller.
func getReceivedApplication(ctx context.Context, queries *db.Queries, id uuid.UUID) (db.Application, error) {
	return queries.GetReceivedApplication(ctx, db.GetReceivedApplicationParams{ID: id, EmployerID: session.GetUserID(ctx)})
}

func recordEvent(ctx context.Context, queries *db.Queries, kind db.ApplicationEventKind, now time.Time, ids ...uuid.UUID) error {
	return queries.CreateApplicationEvents(ctx, db.CreateApplicationEventsParams{
		ApplicationIDs: ids,
		Kind:           kind,
		OccurredAt:     now,
	})
}

func listIDs(rows []db.Application) []uuid.UUID {
	return lo.Map(rows, func(row db.Application, _ int) uuid.UUID { return row.ID })
}

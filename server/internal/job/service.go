// Package job manages vacancies: their content, their state and their presentation in lists.
package job

import (
	"context"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"zanat/server/internal/clock"
	"zanat/server/internal/db"
	"zanat/server/internal/postgres"
	"zanat/server/internal/session"
)

// Service implements the job and saved-job operations.
type Service struct {
	database *postgres.Database
	clock    clock.Clock
}

// NewService returns the job service.
func NewService(database *postgres.Database, clock clock.Clock) *Service {
	return &Service{database: database, clock: clock}
}

// LockOwned locks the caller's job until the transaction ends. Every write that depends on the
// job's state or hire count takes this lock first. Another user's job is reported as missing.
func LockOwned(ctx context.Context, queries *db.Queries, jobID uuid.UUID, now time.Time) (db.LockJobRow, error) {
	job, err := queries.LockJob(ctx, db.LockJobParams{ID: jobID, Now: now})
	if err != nil {
		return db.LockJobRow{}, err
	}
	if job.EmployerID != session.GetUserID(ctx) {
		return db.LockJobRow{}, pgx.ErrNoRows
	}
	return job, nil
}

// updateOwnedJob runs update in a transaction that holds the lock of the caller's job.
func (s *Service) updateOwnedJob(ctx context.Context, jobID uuid.UUID, update func(*db.Queries, db.LockJobRow) error) error {
	return s.database.RunInTransaction(ctx, func(queries *db.Queries) error {
		job, err := LockOwned(ctx, queries, jobID, s.clock.Now())
		if err != nil {
			return err
		}
		return update(queries, job)
	})
}

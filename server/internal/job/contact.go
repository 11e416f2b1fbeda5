package job

import (
	"context"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"zanat/server/internal/api"
	"zanat/server/internal/apierror"
	"zanat/server/internal/db"
)

// CheckOpenToSeeker returns nil if seekerID may apply to job or start a conversation about it.
func CheckOpenToSeeker(ctx context.Context, queries *db.Queries, job db.LockJobRow, seekerID uuid.UUID) error {
	switch {
	case job.EmployerID == seekerID:
		return ErrOwnJob
	case job.PublishedAt == nil:
		return pgx.ErrNoRows
	case job.State == db.JobStateHidden:
		return ErrUnavailable
	case job.State == db.JobStateClosed:
		return apierror.New(api.ErrorCodeJobClosed, "the job is closed")
	}

	isBlocked, err := queries.HasBlockBetween(ctx, db.HasBlockBetweenParams{FirstUserID: seekerID, SecondUserID: job.EmployerID})
	if err != nil {
		return err
	}
	if isBlocked {
		return ErrUserBlocked
	}
	return nil
}

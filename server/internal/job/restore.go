package job

import (
	"context"
	"time"

	"github.com/google/uuid"

	"zanat/server/internal/db"
)

// RestoreHidden returns the jobs of employerID that nothing hides any more to their previous state.
// While a job was hidden, its owner may have filled it or opened others, and it is then closed instead.
func RestoreHidden(ctx context.Context, queries *db.Queries, employerID uuid.UUID, now time.Time) error {
	openJobIDs, err := queries.RestoreEmployerJobs(ctx, db.RestoreEmployerJobsParams{EmployerID: employerID, Now: now})
	if err != nil {
		return err
	}
	// Filled jobs close first, so that they do not count toward the limit.
	for _, jobID := range openJobIDs {
		if err := closeIfFilled(ctx, queries, jobID, now); err != nil {
			return err
		}
	}
	for _, jobID := range openJobIDs {
		if err := closeIfOverLimit(ctx, queries, jobID, now); err != nil {
			return err
		}
	}
	return nil
}

func closeIfFilled(ctx context.Context, queries *db.Queries, jobID uuid.UUID, now time.Time) error {
	job, err := queries.LockJob(ctx, db.LockJobParams{ID: jobID, Now: now})
	if err != nil {
		return err
	}
	hiredCount, err := queries.CountJobHires(ctx, job.ID)
	if err != nil || hiredCount < job.Openings {
		return err
	}
	return Close(ctx, queries, job, db.CloseReasonFilled, now)
}

func closeIfOverLimit(ctx context.Context, queries *db.Queries, jobID uuid.UUID, now time.Time) error {
	job, err := queries.LockJob(ctx, db.LockJobParams{ID: jobID, Now: now})
	if err != nil || job.State != db.JobStateOpen {
		return err
	}
	if err := queries.LockCompany(ctx, job.CompanyID); err != nil {
		return err
	}
	isOverLimit, err := exceedsOpenJobLimit(ctx, queries, job.CompanyID, now)
	if err != nil || !isOverLimit {
		return err
	}
	return Close(ctx, queries, job, db.CloseReasonOverLimit, now)
}

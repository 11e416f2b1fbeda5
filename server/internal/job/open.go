package job

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"

	"zanat/server/internal/api"
	"zanat/server/internal/apierror"
	"zanat/server/internal/db"
)

// PublishJob opens the caller's draft. Publishing an open job changes nothing.
func (s *Service) PublishJob(ctx context.Context, request api.PublishJobRequestObject) (api.PublishJobResponseObject, error) {
	err := s.updateOwnedJob(ctx, request.JobID, func(queries *db.Queries, job db.LockJobRow) error {
		if job.State == db.JobStateOpen {
			return nil
		}
		if job.State != db.JobStateDraft {
			return newStateError("publish", job.State)
		}
		if err := checkPublishable(job); err != nil {
			return err
		}
		if err := queries.EnqueueJobForAlerts(ctx, job.ID); err != nil {
			return err
		}
		return startOpenPeriod(ctx, queries, job, s.clock.Now())
	})
	if err != nil {
		return nil, fmt.Errorf("publish job %s: %w", request.JobID, err)
	}
	return api.PublishJob204Response{}, nil
}

// ReopenJob starts a new period for a closed or expiring job. On any other open job it changes nothing.
func (s *Service) ReopenJob(ctx context.Context, request api.ReopenJobRequestObject) (api.ReopenJobResponseObject, error) {
	now := s.clock.Now()
	err := s.updateOwnedJob(ctx, request.JobID, func(queries *db.Queries, job db.LockJobRow) error {
		if job.State == db.JobStateDraft || job.State == db.JobStateHidden {
			return newStateError("reopen", job.State)
		}
		if job.State == db.JobStateOpen && !isExpiring(job.State, job.ExpiresAt, now) {
			return nil
		}
		hiredCount, err := queries.CountJobHires(ctx, job.ID)
		if err != nil {
			return err
		}
		if hiredCount >= job.Openings {
			return apierror.New(api.ErrorCodeOpeningsFilled,
				"openings (%d) must exceed the hire count (%d)", job.Openings, hiredCount)
		}
		return startOpenPeriod(ctx, queries, job, now)
	})
	if err != nil {
		return nil, fmt.Errorf("reopen job %s: %w", request.JobID, err)
	}
	return api.ReopenJob204Response{}, nil
}

func startOpenPeriod(ctx context.Context, queries *db.Queries, job db.LockJobRow, now time.Time) error {
	// The lock also orders this write and a rename, which both index the company's name.
	if err := queries.LockCompany(ctx, job.CompanyID); err != nil {
		return err
	}
	err := queries.OpenJob(ctx, db.OpenJobParams{
		ID:          job.ID,
		PublishedAt: computePublishedAt(job.PublishedAt, now),
		ExpiresAt:   now.Add(openPeriod),
		Now:         now,
	})
	if err != nil {
		return err
	}
	isOverLimit, err := exceedsOpenJobLimit(ctx, queries, job.CompanyID, now)
	if err != nil || !isOverLimit {
		return err
	}
	return apierror.New(api.ErrorCodeOpenJobLimitReached, "a company has at most %d open jobs", maxOpenJobsPerCompany)
}

// exceedsOpenJobLimit runs after a write that opened a job of companyID. The company must be locked,
// or concurrent transactions would each count one job too few.
func exceedsOpenJobLimit(ctx context.Context, queries *db.Queries, companyID uuid.UUID, now time.Time) (bool, error) {
	openCount, err := queries.CountOpenJobs(ctx, db.CountOpenJobsParams{CompanyID: companyID, Now: now})
	return openCount > maxOpenJobsPerCompany, err
}

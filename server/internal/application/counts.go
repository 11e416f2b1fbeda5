package application

import (
	"context"
	"errors"
	"fmt"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"zanat/server/internal/api"
	"zanat/server/internal/db"
	"zanat/server/internal/session"
)

// GetHiringSummary returns the counts behind the employer's tiles, which are 0 without a company.
func (s *Service) GetHiringSummary(
	ctx context.Context, _ api.GetHiringSummaryRequestObject,
) (api.GetHiringSummaryResponseObject, error) {
	company, err := s.database.GetCompanyByOwner(ctx, session.GetUserID(ctx))
	if errors.Is(err, pgx.ErrNoRows) {
		return api.GetHiringSummary200JSONResponse{}, nil
	}
	if err != nil {
		return nil, fmt.Errorf("get own company: %w", err)
	}
	counts, err := s.database.CountPendingApplications(ctx, company.ID)
	if err != nil {
		return nil, fmt.Errorf("count pending applications: %w", err)
	}
	openJobCount, err := s.database.CountOpenJobs(ctx, db.CountOpenJobsParams{CompanyID: company.ID, Now: s.clock.Now()})
	if err != nil {
		return nil, fmt.Errorf("count open jobs: %w", err)
	}
	return api.GetHiringSummary200JSONResponse{
		AppliedCount:   counts.AppliedCount,
		InterviewCount: counts.InterviewCount,
		OpenJobCount:   openJobCount,
	}, nil
}

func (s *Service) countByStatus(ctx context.Context, jobID uuid.UUID) (api.StatusCounts, error) {
	rows, err := s.database.CountJobApplicationsByStatus(ctx, jobID)
	if err != nil {
		return api.StatusCounts{}, fmt.Errorf("count applications to job %s: %w", jobID, err)
	}
	counts := map[db.ApplicationStatus]int{}
	for _, row := range rows {
		counts[row.Status] = row.ApplicationCount
	}
	return api.StatusCounts{
		Applied:     counts[db.ApplicationStatusApplied],
		Shortlisted: counts[db.ApplicationStatusShortlisted],
		Interview:   counts[db.ApplicationStatusInterview],
		Hired:       counts[db.ApplicationStatusHired],
		Rejected:    counts[db.ApplicationStatusRejected],
		Withdrawn:   counts[db.ApplicationStatusWithdrawn],
	}, nil
}

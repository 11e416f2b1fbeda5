package job

import (
	"context"
	"fmt"
	"time"

	"github.com/samber/lo"

	"zanat/server/internal/api"
	"zanat/server/internal/db"
	"zanat/server/internal/pagination"
	"zanat/server/internal/session"
)

type employerJobCursor struct {
	State api.JobState   `json:"state" validate:"validateFn=Valid"`
	Key   pagination.Key `json:"key"`
}

// ListCompanyJobs returns a company's open jobs, newest first.
func (s *Service) ListCompanyJobs(
	ctx context.Context, request api.ListCompanyJobsRequestObject,
) (api.ListCompanyJobsResponseObject, error) {
	cursor, err := pagination.DecodeCursor(request.Params.Cursor, pagination.FirstKey)
	if err != nil {
		return nil, err
	}
	if _, err := s.database.GetCompany(ctx, request.CompanyID); err != nil {
		return nil, fmt.Errorf("get company %s: %w", request.CompanyID, err)
	}
	viewer, err := LoadViewer(ctx, s.database.Queries, s.clock.Now(), NewPoint(request.Params.Lat, request.Params.Lng))
	if err != nil {
		return nil, err
	}
	rows, err := s.database.ListCompanyJobKeys(ctx, db.ListCompanyJobKeysParams{
		CompanyID:  request.CompanyID,
		Now:        viewer.Now,
		CursorTime: cursor.Time,
		CursorID:   cursor.ID,
		RowLimit:   pagination.RowLimit,
	})
	if err != nil {
		return nil, fmt.Errorf("list jobs of company %s: %w", request.CompanyID, err)
	}
	keys := lo.Map(rows, func(row db.ListCompanyJobKeysRow, _ int) pagination.Key { return pagination.Key(row) })
	page, err := BuildCardPage(ctx, s.database.Queries, viewer, keys)
	return api.ListCompanyJobs200JSONResponse(page), err
}

// ListEmployerJobs returns the caller's jobs with their applicant and view counts.
func (s *Service) ListEmployerJobs(
	ctx context.Context, request api.ListEmployerJobsRequestObject,
) (api.ListEmployerJobsResponseObject, error) {
	cursor, err := pagination.DecodeCursor(
		request.Params.Cursor,
		employerJobCursor{State: api.JobStateOpen, Key: pagination.FirstKey},
	)
	if err != nil {
		return nil, err
	}
	now := s.clock.Now()
	rows, err := s.database.ListEmployerJobs(ctx, db.ListEmployerJobsParams{
		EmployerID:  session.GetUserID(ctx),
		State:       (*db.JobState)(request.Params.State),
		Now:         now,
		CursorState: db.JobState(cursor.State),
		CursorTime:  cursor.Key.Time,
		CursorID:    cursor.Key.ID,
		RowLimit:    pagination.RowLimit,
	})
	if err != nil {
		return nil, fmt.Errorf("list employer jobs: %w", err)
	}
	rows, nextCursor := pagination.SplitPage(rows, func(row db.ListEmployerJobsRow) employerJobCursor {
		return employerJobCursor{State: api.JobState(row.State), Key: pagination.Key{Time: row.CreatedAt, ID: row.ID}}
	})
	jobs := make([]api.EmployerJob, len(rows))
	for index, row := range rows {
		jobs[index] = buildEmployerJob(row, now)
	}
	return api.ListEmployerJobs200JSONResponse{Items: jobs, NextCursor: nextCursor}, nil
}

func buildEmployerJob(row db.ListEmployerJobsRow, now time.Time) api.EmployerJob {
	return api.EmployerJob{
		ID:                row.ID,
		Title:             row.Title,
		TradeID:           row.TradeID,
		CityID:            row.CityID,
		State:             api.JobState(row.State),
		CloseReason:       resolveCloseReason(row.State, row.CloseReason),
		HiddenReason:      (*api.ReportReason)(row.HiddenReason),
		CoverKey:          lo.EmptyableToPtr(row.CoverKey),
		Openings:          row.Openings,
		ExpiresAt:         row.ExpiresAt,
		UpdatedAt:         row.UpdatedAt,
		IsExpiring:        isExpiring(row.State, row.ExpiresAt, now),
		ApplicantCount:    row.ApplicantCount,
		NewApplicantCount: row.NewApplicantCount,
		HiredCount:        row.HiredCount,
		ViewCount:         row.ViewCount,
	}
}

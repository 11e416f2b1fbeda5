package application

import (
	"context"
	"fmt"

	"zanat/server/internal/api"
	"zanat/server/internal/db"
	"zanat/server/internal/pagination"
	"zanat/server/internal/session"
)

// GetApplication returns an application that the caller sent or received.
func (s *Service) GetApplication(
	ctx context.Context, request api.GetApplicationRequestObject,
) (api.GetApplicationResponseObject, error) {
	application, err := s.loadApplication(ctx, request.ApplicationID)
	return api.GetApplication200JSONResponse(application), err
}

// ListOwnApplications returns the applications that the caller sent.
func (s *Service) ListOwnApplications(
	ctx context.Context, request api.ListOwnApplicationsRequestObject,
) (api.ListOwnApplicationsResponseObject, error) {
	cursor, err := pagination.DecodeCursor(request.Params.Cursor, pagination.FirstKey)
	if err != nil {
		return nil, err
	}
	rows, err := s.database.ListSentApplications(ctx, db.ListSentApplicationsParams{
		SeekerID:   session.GetUserID(ctx),
		CursorTime: cursor.Time,
		CursorID:   cursor.ID,
		RowLimit:   pagination.RowLimit,
	})
	if err != nil {
		return nil, fmt.Errorf("list sent applications: %w", err)
	}
	page, err := s.buildPage(ctx, rows)
	return api.ListOwnApplications200JSONResponse(page), err
}

// ListReceivedApplications returns the applications to all of the caller's jobs.
func (s *Service) ListReceivedApplications(
	ctx context.Context, request api.ListReceivedApplicationsRequestObject,
) (api.ListReceivedApplicationsResponseObject, error) {
	cursor, err := pagination.DecodeCursor(request.Params.Cursor, pagination.FirstKey)
	if err != nil {
		return nil, err
	}
	rows, err := s.database.ListReceivedApplications(ctx, db.ListReceivedApplicationsParams{
		EmployerID: session.GetUserID(ctx),
		Status:     (*db.ApplicationStatus)(request.Params.Status),
		CursorTime: cursor.Time,
		CursorID:   cursor.ID,
		RowLimit:   pagination.RowLimit,
	})
	if err != nil {
		return nil, fmt.Errorf("list received applications: %w", err)
	}
	page, err := s.buildPage(ctx, rows)
	return api.ListReceivedApplications200JSONResponse(page), err
}

// ListJobApplications returns the applicant board of one of the caller's jobs.
func (s *Service) ListJobApplications(
	ctx context.Context, request api.ListJobApplicationsRequestObject,
) (api.ListJobApplicationsResponseObject, error) {
	cursor, err := pagination.DecodeCursor(request.Params.Cursor, pagination.FirstKey)
	if err != nil {
		return nil, err
	}
	jobID, err := s.database.GetOwnedJobID(ctx, db.GetOwnedJobIDParams{ID: request.JobID, EmployerID: session.GetUserID(ctx)})
	if err != nil {
		return nil, fmt.Errorf("get owned job %s: %w", request.JobID, err)
	}
	rows, err := s.database.ListJobApplications(ctx, db.ListJobApplicationsParams{
		JobID:      jobID,
		Status:     (*db.ApplicationStatus)(request.Params.Status),
		CursorTime: cursor.Time,
		CursorID:   cursor.ID,
		RowLimit:   pagination.RowLimit,
	})
	if err != nil {
		return nil, fmt.Errorf("list applications to job %s: %w", jobID, err)
	}
	page, err := s.buildPage(ctx, rows)
	if err != nil {
		return nil, err
	}
	statusCounts, err := s.countByStatus(ctx, jobID)
	return api.ListJobApplications200JSONResponse{Items: page.Items, NextCursor: page.NextCursor, StatusCounts: statusCounts}, err
}

package job

import (
	"context"
	"fmt"

	"github.com/samber/lo"

	"zanat/server/internal/api"
	"zanat/server/internal/db"
	"zanat/server/internal/pagination"
	"zanat/server/internal/session"
)

// AddSavedJob saves a job and counts it in the caller's ranking. Saving it again changes nothing.
func (s *Service) AddSavedJob(ctx context.Context, request api.AddSavedJobRequestObject) (api.AddSavedJobResponseObject, error) {
	job, err := s.getReadableJob(ctx, request.JobID)
	if err != nil {
		return nil, fmt.Errorf("get job %s: %w", request.JobID, err)
	}
	userID, now := session.GetUserID(ctx), s.clock.Now()
	if job.EmployerID == userID {
		return nil, ErrOwnJob
	}
	err = s.database.RunInTransaction(ctx, func(queries *db.Queries) error {
		err := queries.CreateSavedJob(ctx, db.CreateSavedJobParams{
			UserID:  userID,
			JobID:   request.JobID,
			SavedAt: now,
		})
		if err != nil {
			return err
		}
		return queries.RecordInteraction(ctx, db.RecordInteractionParams{
			UserID:     userID,
			JobID:      request.JobID,
			Kind:       db.InteractionKindSave,
			OccurredAt: now,
		})
	})
	if err != nil {
		return nil, fmt.Errorf("add saved job %s: %w", request.JobID, err)
	}
	return api.AddSavedJob204Response{}, nil
}

// RemoveSavedJob removes a job from the caller's saved list, if it is there.
func (s *Service) RemoveSavedJob(
	ctx context.Context, request api.RemoveSavedJobRequestObject,
) (api.RemoveSavedJobResponseObject, error) {
	err := s.database.DeleteSavedJob(ctx, db.DeleteSavedJobParams{UserID: session.GetUserID(ctx), JobID: request.JobID})
	if err != nil {
		return nil, fmt.Errorf("remove saved job %s: %w", request.JobID, err)
	}
	return api.RemoveSavedJob204Response{}, nil
}

// ListSavedJobs returns the caller's saved jobs in any state, most recently saved first.
func (s *Service) ListSavedJobs(
	ctx context.Context, request api.ListSavedJobsRequestObject,
) (api.ListSavedJobsResponseObject, error) {
	cursor, err := pagination.DecodeCursor(request.Params.Cursor, pagination.FirstKey)
	if err != nil {
		return nil, err
	}
	viewer, err := LoadViewer(ctx, s.database.Queries, s.clock.Now(), NewPoint(request.Params.Lat, request.Params.Lng))
	if err != nil {
		return nil, err
	}
	rows, err := s.database.ListSavedJobKeys(ctx, db.ListSavedJobKeysParams{
		UserID:     viewer.UserID,
		CursorTime: cursor.Time,
		CursorID:   cursor.ID,
		RowLimit:   pagination.RowLimit,
	})
	if err != nil {
		return nil, fmt.Errorf("list saved jobs: %w", err)
	}
	keys := lo.Map(rows, func(row db.ListSavedJobKeysRow, _ int) pagination.Key { return pagination.Key(row) })
	page, err := BuildCardPage(ctx, s.database.Queries, viewer, keys)
	return api.ListSavedJobs200JSONResponse(page), err
}

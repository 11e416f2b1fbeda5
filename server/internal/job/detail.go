package job

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"zanat/server/internal/api"
	"zanat/server/internal/db"
	"zanat/server/internal/session"
)

// GetJob returns a job that the caller may read.
func (s *Service) GetJob(ctx context.Context, request api.GetJobRequestObject) (api.GetJobResponseObject, error) {
	job, err := s.loadJob(ctx, request.JobID, NewPoint(request.Params.Lat, request.Params.Lng))
	if err != nil {
		return nil, fmt.Errorf("get job %s: %w", request.JobID, err)
	}
	return api.GetJob200JSONResponse(job), nil
}

// RecordJobView counts an opened job in the caller's ranking and in the job's views.
func (s *Service) RecordJobView(
	ctx context.Context, request api.RecordJobViewRequestObject,
) (api.RecordJobViewResponseObject, error) {
	job, err := s.getReadableJob(ctx, request.JobID)
	if err != nil {
		return nil, fmt.Errorf("get job %s: %w", request.JobID, err)
	}
	userID := session.GetUserID(ctx)
	if job.EmployerID == userID {
		return api.RecordJobView204Response{}, nil
	}
	err = s.database.RecordInteraction(ctx, db.RecordInteractionParams{
		UserID:     userID,
		JobID:      request.JobID,
		Kind:       db.InteractionKindView,
		OccurredAt: s.clock.Now(),
	})
	if err != nil {
		return nil, fmt.Errorf("record view of job %s: %w", request.JobID, err)
	}
	return api.RecordJobView204Response{}, nil
}

// getReadableJob refuses another user's draft as missing, and their hidden job as unavailable.
func (s *Service) getReadableJob(ctx context.Context, jobID uuid.UUID) (db.GetJobRow, error) {
	userID := session.GetUserID(ctx)
	job, err := s.database.GetJob(ctx, db.GetJobParams{ID: jobID, ViewerID: userID, Now: s.clock.Now()})
	if err != nil {
		return db.GetJobRow{}, err
	}
	if job.State == db.JobStateHidden && job.EmployerID != userID {
		return db.GetJobRow{}, ErrUnavailable
	}
	return job, nil
}

func (s *Service) loadJob(ctx context.Context, jobID uuid.UUID, devicePosition *Point) (api.Job, error) {
	row, err := s.getReadableJob(ctx, jobID)
	if err != nil {
		return api.Job{}, err
	}
	viewer, err := LoadViewer(ctx, s.database.Queries, s.clock.Now(), devicePosition)
	if err != nil {
		return api.Job{}, err
	}
	cards, err := ListCards(ctx, s.database.Queries, viewer, []uuid.UUID{jobID})
	if err != nil {
		return api.Job{}, err
	}
	if len(cards) == 0 {
		return api.Job{}, pgx.ErrNoRows
	}
	mediaRows, err := s.database.ListJobMedia(ctx, jobID)
	if err != nil {
		return api.Job{}, err
	}
	return buildJob(cards[0], row, mediaRows), nil
}

func buildJob(card api.JobCard, row db.GetJobRow, mediaRows []db.ListJobMediaRow) api.Job {
	job := api.Job{
		ID:          card.ID,
		Title:       card.Title,
		TradeID:     card.TradeID,
		Type:        card.Type,
		CityID:      card.CityID,
		Area:        card.Area,
		PayMin:      card.PayMin,
		PayMax:      card.PayMax,
		Negotiable:  card.Negotiable,
		Benefits:    card.Benefits,
		State:       card.State,
		PublishedAt: card.PublishedAt,
		ExpiresAt:   card.ExpiresAt,
		CoverKey:    card.CoverKey,
		Company:     card.Company,
		DistanceKm:  card.DistanceKm,
		MatchReason: card.MatchReason,
		IsSaved:     card.IsSaved,
		Application: card.Application,

		EmployerID:   row.EmployerID,
		Description:  row.Description,
		Requirements: row.Requirements,
		Openings:     row.Openings,
		CloseReason:  resolveCloseReason(row.State, row.CloseReason),
		HiddenReason: (*api.ReportReason)(row.HiddenReason),
		Media:        make([]api.Media, len(mediaRows)),
	}
	if row.HasMapPoint {
		job.Lat, job.Lng = &row.Lat, &row.Lng
	}
	for index, mediaRow := range mediaRows {
		job.Media[index] = api.Media{Key: mediaRow.Key, Kind: api.MediaKind(mediaRow.Kind), DurationS: mediaRow.DurationS}
	}
	return job
}

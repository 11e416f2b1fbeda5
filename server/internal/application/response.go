package application

import (
	"context"
	"encoding/json"
	"fmt"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"zanat/server/internal/api"
	"zanat/server/internal/chat"
	"zanat/server/internal/db"
	"zanat/server/internal/job"
	"zanat/server/internal/pagination"
	"zanat/server/internal/session"
)

// loadApplication returns an application that the caller sent or received.
func (s *Service) loadApplication(ctx context.Context, applicationID uuid.UUID) (api.Application, error) {
	row, err := s.database.GetSentOrReceivedApplication(ctx, db.GetSentOrReceivedApplicationParams{
		ID:     applicationID,
		UserID: session.GetUserID(ctx),
	})
	if err != nil {
		return api.Application{}, fmt.Errorf("get application %s: %w", applicationID, err)
	}
	page, err := s.buildPage(ctx, []db.Application{row})
	if err != nil {
		return api.Application{}, err
	}
	return page.Items[0], nil
}

// buildPage adds the job cards, the events and the interviews to rows, with one query for each.
func (s *Service) buildPage(ctx context.Context, rows []db.Application) (api.ApplicationPage, error) {
	rows, nextCursor := pagination.SplitPage(rows, func(row db.Application) pagination.Key {
		return pagination.Key{Time: row.CreatedAt, ID: row.ID}
	})
	cardsByJobID, err := s.loadJobCards(ctx, rows)
	if err != nil {
		return api.ApplicationPage{}, err
	}
	eventsByApplicationID, err := s.loadEvents(ctx, rows)
	if err != nil {
		return api.ApplicationPage{}, err
	}
	interviewsByApplicationID, err := s.loadInterviews(ctx, rows)
	if err != nil {
		return api.ApplicationPage{}, err
	}
	applications := make([]api.Application, len(rows))
	for index, row := range rows {
		application, err := buildApplication(row, session.GetUserID(ctx))
		if err != nil {
			return api.ApplicationPage{}, err
		}
		application.Job = cardsByJobID[row.JobID]
		application.Events = eventsByApplicationID[row.ID]
		application.Interview = interviewsByApplicationID[row.ID]
		applications[index] = application
	}
	return api.ApplicationPage{Items: applications, NextCursor: nextCursor}, nil
}

func (s *Service) loadJobCards(ctx context.Context, rows []db.Application) (map[uuid.UUID]api.JobCard, error) {
	viewer := job.Viewer{UserID: session.GetUserID(ctx), Now: s.clock.Now()}
	jobIDs := lo.Map(rows, func(row db.Application, _ int) uuid.UUID { return row.JobID })
	cards, err := job.ListCards(ctx, s.database.Queries, viewer, jobIDs)
	return lo.KeyBy(cards, func(card api.JobCard) uuid.UUID { return card.ID }), err
}

func (s *Service) loadEvents(ctx context.Context, rows []db.Application) (map[uuid.UUID][]api.ApplicationEvent, error) {
	events, err := s.database.ListApplicationEvents(ctx, listIDs(rows))
	if err != nil {
		return nil, fmt.Errorf("list application events: %w", err)
	}
	return lo.GroupByMap(events, func(event db.ApplicationEvent) (uuid.UUID, api.ApplicationEvent) {
		return event.ApplicationID, api.ApplicationEvent{Kind: api.ApplicationEventKind(event.Kind), OccurredAt: event.OccurredAt}
	}), nil
}

func (s *Service) loadInterviews(ctx context.Context, rows []db.Application) (map[uuid.UUID]*api.Interview, error) {
	interviews, err := s.database.ListLatestInterviews(ctx, listIDs(rows))
	if err != nil {
		return nil, fmt.Errorf("list latest interviews: %w", err)
	}
	return lo.SliceToMap(interviews, func(row db.ListLatestInterviewsRow) (uuid.UUID, *api.Interview) {
		return row.Interview.ApplicationID, new(chat.BuildInterview(row.Interview, row.Message))
	}), nil
}

func buildApplication(row db.Application, viewerID uuid.UUID) (api.Application, error) {
	application := api.Application{
		ID:          row.ID,
		JobID:       row.JobID,
		SeekerID:    row.SeekerID,
		Stage:       api.Stage(row.Stage),
		Status:      api.ApplicationStatus(row.Status),
		CreatedAt:   row.CreatedAt,
		UpdatedAt:   row.UpdatedAt,
		ViewedAt:    row.ViewedAt,
		WithdrawnAt: row.WithdrawnAt,
	}
	if row.CvSnapshot == nil {
		return application, nil
	}
	var snapshot api.CvSnapshot
	if err := json.Unmarshal(row.CvSnapshot, &snapshot); err != nil {
		return api.Application{}, fmt.Errorf("decode cv_snapshot of application %s: %w", row.ID, err)
	}
	// The employer keeps the name after a withdrawal, to know who will not come to an interview.
	application.SeekerName = &snapshot.FullName
	if row.WithdrawnAt == nil || viewerID == row.SeekerID {
		application.CvSnapshot = &snapshot
		application.Note = row.Note
	}
	return application, nil
}

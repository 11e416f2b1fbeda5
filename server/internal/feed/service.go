// Package feed ranks open jobs for a seeker. The score is compute_feed_score in the migrations.
package feed

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"zanat/server/internal/api"
	"zanat/server/internal/clock"
	"zanat/server/internal/db"
	"zanat/server/internal/job"
	"zanat/server/internal/pagination"
	"zanat/server/internal/postgres"
)

// Service implements the feed operation.
type Service struct {
	database *postgres.Database
	clock    clock.Clock
}

// NewService returns the feed service.
func NewService(database *postgres.Database, clock clock.Clock) *Service {
	return &Service{database: database, clock: clock}
}

// ListFeed returns one page of open jobs, highest score first.
func (s *Service) ListFeed(ctx context.Context, request api.ListFeedRequestObject) (api.ListFeedResponseObject, error) {
	viewer, err := job.LoadViewer(ctx, s.database.Queries, s.clock.Now(), job.NewPoint(request.Params.Lat, request.Params.Lng))
	if err != nil {
		return nil, err
	}
	cursor, err := s.loadCursor(ctx, request.Params.Cursor, viewer)
	if err != nil {
		return nil, fmt.Errorf("load feed cursor: %w", err)
	}
	rows, err := s.rankJobs(ctx, cursor, viewer, request.Params.TradeID)
	if err != nil {
		return nil, fmt.Errorf("rank feed: %w", err)
	}
	rows, nextCursor := pagination.SplitPage(rows, cursor.advanceTo)
	jobIDs := lo.Map(rows, func(row db.RankFeedRow, _ int) uuid.UUID { return row.ID })
	cards, err := job.ListCards(ctx, s.database.Queries, viewer, jobIDs)
	return api.ListFeed200JSONResponse{Items: cards, NextCursor: nextCursor}, err
}

func (s *Service) loadCursor(ctx context.Context, encoded *string, viewer job.Viewer) (rankingCursor, error) {
	if encoded != nil {
		return pagination.DecodeCursor(encoded, rankingCursor{})
	}
	interactionCounts, err := s.database.CountInteractionsByTrade(ctx, db.CountInteractionsByTradeParams{
		UserID: viewer.UserID,
		Since:  viewer.Now.Add(-interactionPeriod),
	})
	if err != nil {
		return rankingCursor{}, err
	}
	return newFirstPageCursor(viewer, ComputeTradeWeights(interactionCounts, viewer.Profile.DesiredTrades)), nil
}

func (s *Service) rankJobs(ctx context.Context, cursor rankingCursor, viewer job.Viewer, tradeID *int) ([]db.RankFeedRow, error) {
	excludedCompanyIDs, err := s.database.ListExcludedCompanyIDs(ctx, viewer.UserID)
	if err != nil {
		return nil, err
	}
	params := db.RankFeedParams{
		TradeMatches:       ComputeTradeMatches(cursor.TradeWeights),
		MinPay:             cursor.MinPay,
		RankedAt:           cursor.RankedAt,
		Now:                viewer.Now,
		TradeID:            tradeID,
		ExcludedCompanyIDs: excludedCompanyIDs,
		CursorScore:        cursor.LastScore,
		CursorTime:         cursor.LastKey.Time,
		CursorID:           cursor.LastKey.ID,
		RowLimit:           pagination.RowLimit,
	}
	if origin := job.NewPoint(cursor.Lat, cursor.Lng); origin != nil {
		params.OriginLat, params.OriginLng = &origin.Lat, &origin.Lng
	}
	return s.database.RankFeed(ctx, params)
}

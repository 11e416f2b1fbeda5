package job

import (
	"context"
	"fmt"
	"math"
	"slices"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"zanat/server/internal/api"
	"zanat/server/internal/db"
	"zanat/server/internal/pagination"
)

const maxNearbyDistanceKm = 3

// ListCards returns the cards of jobIDs, in that order, with one query. Every list selects its job
// ids first and presents them through this function. The caller authorizes the ids.
func ListCards(ctx context.Context, queries *db.Queries, viewer Viewer, jobIDs []uuid.UUID) ([]api.JobCard, error) {
	origin := lo.FromPtr(viewer.GetOrigin())
	rows, err := queries.ListJobCards(ctx, db.ListJobCardsParams{
		JobIDs:    jobIDs,
		ViewerID:  viewer.UserID,
		OriginLat: origin.Lat,
		OriginLng: origin.Lng,
		Now:       viewer.Now,
	})
	if err != nil {
		return nil, fmt.Errorf("list job cards: %w", err)
	}
	cards := make([]api.JobCard, len(rows))
	for index, row := range rows {
		cards[index] = buildCard(row, viewer)
	}
	return cards, nil
}

// BuildCardPage turns the result of a query for pagination.RowLimit job keys into a page of cards.
func BuildCardPage(ctx context.Context, queries *db.Queries, viewer Viewer, keys []pagination.Key) (api.JobCardPage, error) {
	keys, nextCursor := pagination.SplitPage(keys, func(key pagination.Key) pagination.Key { return key })
	jobIDs := lo.Map(keys, func(key pagination.Key, _ int) uuid.UUID { return key.ID })
	cards, err := ListCards(ctx, queries, viewer, jobIDs)
	return api.JobCardPage{Items: cards, NextCursor: nextCursor}, err
}

func buildCard(row db.ListJobCardsRow, viewer Viewer) api.JobCard {
	card := api.JobCard{
		ID:          row.ID,
		TradeID:     row.TradeID,
		Type:        api.JobType(row.Type),
		CityID:      row.CityID,
		Benefits:    []api.Benefit{},
		State:       api.JobState(row.State),
		PublishedAt: row.PublishedAt,
		ExpiresAt:   row.ExpiresAt,
		IsSaved:     row.IsSaved,
		Company: api.CompanySummary{
			ID:               row.CompanyID,
			Name:             row.CompanyName,
			LogoKey:          row.LogoKey,
			RepliesWithinDay: row.RepliesWithinDay,
		},
	}
	if row.ApplicationID != nil {
		card.Application = &api.ApplicationReference{
			ID:     *row.ApplicationID,
			Status: api.ApplicationStatus(*row.ApplicationStatus),
		}
	}
	if row.State == db.JobStateHidden && row.EmployerID != viewer.UserID {
		return card
	}

	card.Title = row.Title
	card.Area = row.Area
	card.PayMin = row.PayMin
	card.PayMax = row.PayMax
	card.Negotiable = row.Negotiable
	card.Benefits = api.ConvertStrings[api.Benefit](row.Benefits)
	card.CoverKey = lo.EmptyableToPtr(row.CoverKey)
	card.DistanceKm = getDisplayedDistance(row, viewer)
	card.MatchReason = getMatchReason(row, viewer)
	return card
}

func getDisplayedDistance(row db.ListJobCardsRow, viewer Viewer) *float64 {
	isSameCityCentre := viewer.DevicePosition == nil && !row.HasMapPoint && row.CityID == viewer.Profile.CityID
	if viewer.GetOrigin() == nil || isSameCityCentre {
		return nil
	}
	return new(math.Round(row.DistanceKm*10) / 10)
}

func getMatchReason(row db.ListJobCardsRow, viewer Viewer) *api.MatchReason {
	switch {
	case viewer.DevicePosition != nil && row.DistanceKm <= maxNearbyDistanceKm:
		return new(api.MatchReasonNearby)
	case slices.Contains(viewer.Profile.DesiredTrades, row.TradeID):
		return new(api.MatchReasonDesiredTrade)
	default:
		return nil
	}
}

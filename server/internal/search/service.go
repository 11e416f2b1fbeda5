// Package search finds open jobs by text and filters. The predicate is match_job in the migrations.
package search

import (
	"context"
	"fmt"

	"github.com/samber/lo"

	"zanat/server/internal/api"
	"zanat/server/internal/apierror"
	"zanat/server/internal/clock"
	"zanat/server/internal/db"
	"zanat/server/internal/job"
	"zanat/server/internal/pagination"
	"zanat/server/internal/postgres"
)

// Service implements the search operation.
type Service struct {
	database *postgres.Database
	clock    clock.Clock
}

// NewService returns the search service.
func NewService(database *postgres.Database, clock clock.Clock) *Service {
	return &Service{database: database, clock: clock}
}

// SearchJobs returns one page of matching open jobs, newest first, and their capped total count.
func (s *Service) SearchJobs(ctx context.Context, request api.SearchJobsRequestObject) (api.SearchJobsResponseObject, error) {
	position := job.NewPoint(request.Params.Lat, request.Params.Lng)
	if err := CheckRadiusCentre(request.Params.RadiusKm, position); err != nil {
		return nil, err
	}
	cursor, err := pagination.DecodeCursor(request.Params.Cursor, pagination.FirstKey)
	if err != nil {
		return nil, err
	}
	viewer, err := job.LoadViewer(ctx, s.database.Queries, s.clock.Now(), position)
	if err != nil {
		return nil, err
	}
	filter := buildFilter(request.Params, viewer)
	if filter.ExcludedCompanyIDs, err = s.database.ListExcludedCompanyIDs(ctx, viewer.UserID); err != nil {
		return nil, fmt.Errorf("list excluded companies: %w", err)
	}

	var matches matchPage
	err = s.database.RunInTransaction(ctx, func(queries *db.Queries) (err error) {
		matches, err = findMatches(ctx, queries, filter, cursor)
		return err
	})
	if err != nil {
		return nil, fmt.Errorf("search jobs: %w", err)
	}
	page, err := job.BuildCardPage(ctx, s.database.Queries, viewer, matches.keys)
	return api.SearchJobs200JSONResponse{
		Items:              page.Items,
		NextCursor:         page.NextCursor,
		TotalCount:         matches.totalCount,
		IsTotalCountCapped: matches.isCapped,
	}, err
}

// CheckRadiusCentre refuses a radius that has no centre.
func CheckRadiusCentre(radiusKm *api.RadiusKm, centre *job.Point) error {
	if radiusKm != nil && centre == nil {
		return apierror.NewInvalidField("radius_km", "requires=lat lng")
	}
	return nil
}

func buildFilter(params api.SearchJobsParams, viewer job.Viewer) jobFilter {
	filter := jobFilter{
		Now:       viewer.Now,
		TextQuery: BuildTextQuery(lo.FromPtr(params.Query)),
		TradeIDs:  lo.CoalesceSliceOrEmpty(lo.FromPtr(params.TradeIDs)),
		CityIDs:   lo.CoalesceSliceOrEmpty(lo.FromPtr(params.CityIDs)),
		Types:     api.ConvertStrings[string](lo.FromPtr(params.Types)),
		Benefits:  api.ConvertStrings[string](lo.FromPtr(params.Benefits)),
		MinPay:    params.MinPay,
		RadiusKm:  (*int)(params.RadiusKm),
	}
	if position := viewer.DevicePosition; position != nil {
		filter.Lat, filter.Lng = &position.Lat, &position.Lng
	}
	return filter
}

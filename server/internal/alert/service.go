// Package alert stores saved searches and notifies their owners of new matching jobs.
package alert

import (
	"context"
	"fmt"

	"github.com/samber/lo"

	"zanat/server/internal/api"
	"zanat/server/internal/apierror"
	"zanat/server/internal/clock"
	"zanat/server/internal/db"
	"zanat/server/internal/job"
	"zanat/server/internal/postgres"
	"zanat/server/internal/search"
	"zanat/server/internal/session"
)

const maxAlertsPerUser = 20

// Service implements the alert operations and tasks.
type Service struct {
	database *postgres.Database
	clock    clock.Clock
}

// NewService returns the alert service.
func NewService(database *postgres.Database, clock clock.Clock) *Service {
	return &Service{database: database, clock: clock}
}

// ListAlerts returns the caller's alerts, newest first. They always fit on one page.
func (s *Service) ListAlerts(ctx context.Context, _ api.ListAlertsRequestObject) (api.ListAlertsResponseObject, error) {
	rows, err := s.database.ListAlerts(ctx, session.GetUserID(ctx))
	if err != nil {
		return nil, fmt.Errorf("list alerts: %w", err)
	}
	alerts := lo.Map(rows, func(row db.Alert, _ int) api.Alert { return buildAlert(row) })
	return api.ListAlerts200JSONResponse{Items: alerts}, nil
}

// SaveAlert creates an alert under the client's id, or replaces the caller's alert with that id.
func (s *Service) SaveAlert(ctx context.Context, request api.SaveAlertRequestObject) (api.SaveAlertResponseObject, error) {
	params, err := buildUpsertParams(*request.Body)
	if err != nil {
		return nil, err
	}
	params.ID, params.UserID, params.Now = request.AlertID, session.GetUserID(ctx), s.clock.Now()

	var row db.Alert
	err = s.database.RunInTransaction(ctx, func(queries *db.Queries) (err error) {
		// Without the lock, concurrent requests would each count one alert too few.
		if _, err := queries.LockExistingUser(ctx, params.UserID); err != nil {
			return err
		}
		if row, err = queries.UpsertAlert(ctx, params); err != nil {
			return err
		}
		alertCount, err := queries.CountAlerts(ctx, params.UserID)
		if err != nil {
			return err
		}
		if alertCount > maxAlertsPerUser {
			return apierror.New(api.ErrorCodeAlertLimitReached, "a user has at most %d alerts", maxAlertsPerUser)
		}
		return nil
	})
	if err != nil {
		return nil, fmt.Errorf("save alert %s: %w", request.AlertID, err)
	}
	return api.SaveAlert200JSONResponse(buildAlert(row)), nil
}

// DeleteAlert deletes the caller's alert and its pending matches, if it exists.
func (s *Service) DeleteAlert(ctx context.Context, request api.DeleteAlertRequestObject) (api.DeleteAlertResponseObject, error) {
	err := s.database.DeleteAlert(ctx, db.DeleteAlertParams{ID: request.AlertID, UserID: session.GetUserID(ctx)})
	if err != nil {
		return nil, fmt.Errorf("delete alert %s: %w", request.AlertID, err)
	}
	return api.DeleteAlert204Response{}, nil
}

// buildUpsertParams keeps the position only if a radius needs it.
func buildUpsertParams(input api.AlertInput) (db.UpsertAlertParams, error) {
	centre := job.NewPoint(input.Lat, input.Lng)
	if err := search.CheckRadiusCentre(input.RadiusKm, centre); err != nil {
		return db.UpsertAlertParams{}, err
	}
	params := db.UpsertAlertParams{
		Query:     input.Query,
		TextQuery: search.BuildTextQuery(input.Query),
		TradeIDs:  input.TradeIDs,
		CityIDs:   input.CityIDs,
		Types:     api.ConvertStrings[string](input.Types),
		Benefits:  api.ConvertStrings[string](input.Benefits),
		MinPay:    input.MinPay,
		Active:    lo.FromPtrOr(input.Active, true),
	}
	if input.RadiusKm != nil {
		params.RadiusKm, params.Lat, params.Lng = (*int)(input.RadiusKm), &centre.Lat, &centre.Lng
	}
	return params, nil
}

func buildAlert(row db.Alert) api.Alert {
	return api.Alert{
		ID:        row.ID,
		Query:     row.Query,
		TradeIDs:  row.TradeIDs,
		CityIDs:   row.CityIDs,
		Types:     api.ConvertStrings[api.JobType](row.Types),
		Benefits:  api.ConvertStrings[api.Benefit](row.Benefits),
		MinPay:    row.MinPay,
		RadiusKm:  (*api.RadiusKm)(row.RadiusKm),
		Lat:       row.Lat,
		Lng:       row.Lng,
		Active:    row.Active,
		LastRunAt: row.LastRunAt,
	}
}

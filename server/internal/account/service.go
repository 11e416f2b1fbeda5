// Package account manages the caller's own account.
package account

import (
	"context"
	"fmt"

	"zanat/server/internal/api"
	"zanat/server/internal/auth"
	"zanat/server/internal/clock"
	"zanat/server/internal/db"
	"zanat/server/internal/postgres"
	"zanat/server/internal/session"
)

// Service implements the account operations.
type Service struct {
	database *postgres.Database
	clock    clock.Clock
}

// NewService returns the account service.
func NewService(database *postgres.Database, clock clock.Clock) *Service {
	return &Service{database: database, clock: clock}
}

// GetCurrentUser returns the caller's account.
func (s *Service) GetCurrentUser(
	ctx context.Context, _ api.GetCurrentUserRequestObject,
) (api.GetCurrentUserResponseObject, error) {
	user, err := s.database.GetUser(ctx, session.GetUserID(ctx))
	if err != nil {
		return nil, fmt.Errorf("get user: %w", err)
	}
	return api.GetCurrentUser200JSONResponse(auth.BuildUser(user)), nil
}

// UpdateCurrentUser changes the fields that the request gives and keeps the others.
func (s *Service) UpdateCurrentUser(
	ctx context.Context, request api.UpdateCurrentUserRequestObject,
) (api.UpdateCurrentUserResponseObject, error) {
	params := db.UpdateUserParams{ID: session.GetUserID(ctx), Locale: (*db.Locale)(request.Body.Locale)}
	if roles := request.Body.Roles; roles != nil {
		params.Roles = api.ConvertStrings[string](*roles)
	}
	if settings := request.Body.NotificationSettings; settings != nil {
		params.NotifyNewJobs = &settings.NewJobs
		params.NotifyApplications = &settings.Applications
		params.NotifyMessages = &settings.Messages
	}
	user, err := s.database.UpdateUser(ctx, params)
	if err != nil {
		return nil, fmt.Errorf("update user: %w", err)
	}
	return api.UpdateCurrentUser200JSONResponse(auth.BuildUser(user)), nil
}

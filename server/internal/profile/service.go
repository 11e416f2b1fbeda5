// Package profile stores the seeker's CV and job preferences.
package profile

import (
	"context"
	"fmt"

	"zanat/server/internal/api"
	"zanat/server/internal/clock"
	"zanat/server/internal/db"
	"zanat/server/internal/media"
	"zanat/server/internal/postgres"
	"zanat/server/internal/session"
)

// Service implements the seeker profile operations.
type Service struct {
	database *postgres.Database
	clock    clock.Clock
}

// NewService returns the profile service.
func NewService(database *postgres.Database, clock clock.Clock) *Service {
	return &Service{database: database, clock: clock}
}

// GetProfile returns the caller's profile.
func (s *Service) GetProfile(ctx context.Context, _ api.GetProfileRequestObject) (api.GetProfileResponseObject, error) {
	profile, err := Load(ctx, s.database.Queries, session.GetUserID(ctx))
	if err != nil {
		return nil, fmt.Errorf("get profile: %w", err)
	}
	return api.GetProfile200JSONResponse(profile), nil
}

// SaveProfile creates or replaces the caller's profile.
func (s *Service) SaveProfile(ctx context.Context, request api.SaveProfileRequestObject) (api.SaveProfileResponseObject, error) {
	if err := checkDates(*request.Body, s.clock.Now()); err != nil {
		return nil, err
	}
	userID := session.GetUserID(ctx)
	var stored api.SeekerProfile
	err := s.database.RunInTransaction(ctx, func(queries *db.Queries) (err error) {
		if _, err := queries.LockExistingUser(ctx, userID); err != nil {
			return err
		}
		if err := media.LockOwnPhoto(ctx, queries, "photo_key", request.Body.PhotoKey); err != nil {
			return err
		}
		if err := storeProfile(ctx, queries, userID, *request.Body); err != nil {
			return err
		}
		stored, err = Load(ctx, queries, userID)
		return err
	})
	if err != nil {
		return nil, fmt.Errorf("save profile: %w", err)
	}
	return api.SaveProfile200JSONResponse(stored), nil
}

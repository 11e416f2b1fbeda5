package account

import (
	"context"
	"encoding/json"
	"errors"
	"fmt"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"zanat/server/internal/api"
	"zanat/server/internal/auth"
	"zanat/server/internal/db"
	"zanat/server/internal/profile"
	"zanat/server/internal/session"
)

// ExportCurrentUser returns a copy of the caller's data.
func (s *Service) ExportCurrentUser(
	ctx context.Context, _ api.ExportCurrentUserRequestObject,
) (api.ExportCurrentUserResponseObject, error) {
	export, err := s.loadExport(ctx, session.GetUserID(ctx))
	if err != nil {
		return nil, fmt.Errorf("export user data: %w", err)
	}
	return api.ExportCurrentUser200JSONResponse(export), nil
}

func (s *Service) loadExport(ctx context.Context, userID uuid.UUID) (api.DataExport, error) {
	user, err := s.database.GetUser(ctx, userID)
	if err != nil {
		return api.DataExport{}, err
	}
	export := api.DataExport{ExportedAt: s.clock.Now(), User: auth.BuildUser(user)}

	seekerProfile, err := profile.Load(ctx, s.database.Queries, userID)
	if err == nil {
		export.Profile = &seekerProfile
	} else if !errors.Is(err, pgx.ErrNoRows) {
		return api.DataExport{}, err
	}

	otherFields, err := s.database.ExportUserData(ctx, db.ExportUserDataParams{UserID: userID, Now: export.ExportedAt})
	if err != nil {
		return api.DataExport{}, err
	}
	err = json.Unmarshal(otherFields, &export)
	return export, err
}

// Package company stores company profiles and computes their reply statistics.
package company

import (
	"context"
	"errors"
	"fmt"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"zanat/server/internal/api"
	"zanat/server/internal/apierror"
	"zanat/server/internal/clock"
	"zanat/server/internal/db"
	"zanat/server/internal/media"
	"zanat/server/internal/postgres"
	"zanat/server/internal/session"
)

// Service implements the company operations.
type Service struct {
	database *postgres.Database
	clock    clock.Clock
}

// NewService returns the company service.
func NewService(database *postgres.Database, clock clock.Clock) *Service {
	return &Service{database: database, clock: clock}
}

// GetCompany returns any company's profile.
func (s *Service) GetCompany(ctx context.Context, request api.GetCompanyRequestObject) (api.GetCompanyResponseObject, error) {
	row, err := s.database.GetCompany(ctx, request.CompanyID)
	if err != nil {
		return nil, fmt.Errorf("get company %s: %w", request.CompanyID, err)
	}
	company, err := s.buildCompany(ctx, row)
	return api.GetCompany200JSONResponse(company), err
}

// GetOwnCompany returns the caller's company.
func (s *Service) GetOwnCompany(ctx context.Context, _ api.GetOwnCompanyRequestObject) (api.GetOwnCompanyResponseObject, error) {
	row, err := s.database.GetCompanyByOwner(ctx, session.GetUserID(ctx))
	if err != nil {
		return nil, fmt.Errorf("get own company: %w", err)
	}
	company, err := s.buildCompany(ctx, row)
	return api.GetOwnCompany200JSONResponse(company), err
}

// SaveCompany creates or replaces the caller's only company.
func (s *Service) SaveCompany(ctx context.Context, request api.SaveCompanyRequestObject) (api.SaveCompanyResponseObject, error) {
	input := request.Body
	var row db.Company
	err := s.database.RunInTransaction(ctx, func(queries *db.Queries) (err error) {
		if _, err := queries.LockExistingUser(ctx, session.GetUserID(ctx)); err != nil {
			return err
		}
		// A rename rewrites the open jobs' search vectors, and jobs precede companies in the lock order.
		if err := queries.LockOpenCompanyJobs(ctx, session.GetUserID(ctx)); err != nil {
			return err
		}
		if err := media.LockOwnPhoto(ctx, queries, "logo_key", input.LogoKey); err != nil {
			return err
		}
		if err := media.LockOwnPhoto(ctx, queries, "cover_key", input.CoverKey); err != nil {
			return err
		}
		row, err = queries.UpsertCompany(ctx, db.UpsertCompanyParams{
			OwnerID:   session.GetUserID(ctx),
			Name:      input.Name,
			LogoKey:   input.LogoKey,
			CoverKey:  input.CoverKey,
			TradeID:   input.TradeID,
			CityID:    input.CityID,
			About:     input.About,
			CreatedAt: s.clock.Now(),
		})
		return err
	})
	if err != nil {
		return nil, fmt.Errorf("save company: %w", err)
	}
	company, err := s.buildCompany(ctx, row)
	return api.SaveCompany200JSONResponse(company), err
}

// RequireOwn returns the caller's company, or a company_required error if they have none.
func RequireOwn(ctx context.Context, queries *db.Queries) (db.Company, error) {
	row, err := queries.GetCompanyByOwner(ctx, session.GetUserID(ctx))
	if errors.Is(err, pgx.ErrNoRows) {
		return db.Company{}, apierror.New(api.ErrorCodeCompanyRequired, "create a company with PUT /me/company first")
	}
	return row, err
}

func (s *Service) buildCompany(ctx context.Context, row db.Company) (api.Company, error) {
	hiredCount, err := s.database.CountCompanyHires(ctx, row.ID)
	if err != nil {
		return api.Company{}, fmt.Errorf("count hires of company %s: %w", row.ID, err)
	}
	statisticsByCompany, err := s.computeReplyStatistics(ctx, []uuid.UUID{row.ID})
	if err != nil {
		return api.Company{}, err
	}
	return api.Company{
		ID:              row.ID,
		OwnerID:         row.OwnerID,
		Name:            row.Name,
		TradeID:         row.TradeID,
		CityID:          row.CityID,
		About:           row.About,
		LogoKey:         row.LogoKey,
		CoverKey:        row.CoverKey,
		CreatedAt:       row.CreatedAt,
		HiredCount:      hiredCount,
		ReplyStatistics: statisticsByCompany[row.ID],
	}, nil
}

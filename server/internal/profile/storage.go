package profile

import (
	"context"
	"strings"

	"github.com/google/uuid"
	"github.com/oapi-codegen/runtime/types"
	"github.com/samber/lo"

	"zanat/server/internal/api"
	"zanat/server/internal/db"
)

// Load returns the profile of userID, or pgx.ErrNoRows before its first save.
func Load(ctx context.Context, queries *db.Queries, userID uuid.UUID) (api.SeekerProfile, error) {
	row, err := queries.GetSeekerProfile(ctx, userID)
	if err != nil {
		return api.SeekerProfile{}, err
	}
	experiences, err := loadExperiences(ctx, queries, userID)
	if err != nil {
		return api.SeekerProfile{}, err
	}
	languages, err := loadLanguages(ctx, queries, userID)
	if err != nil {
		return api.SeekerProfile{}, err
	}
	return api.SeekerProfile{
		FullName:      row.FullName,
		BirthYear:     row.BirthYear,
		CityID:        row.CityID,
		PhotoKey:      row.PhotoKey,
		Experiences:   experiences,
		Skills:        row.Skills,
		Languages:     languages,
		DesiredTrades: row.DesiredTrades,
		DesiredTypes:  api.ConvertStrings[api.JobType](row.DesiredTypes),
		MinPayAll:     row.MinPayAll,
	}, nil
}

func loadExperiences(ctx context.Context, queries *db.Queries, userID uuid.UUID) ([]api.Experience, error) {
	rows, err := queries.ListExperiences(ctx, userID)
	if err != nil {
		return nil, err
	}
	experiences := make([]api.Experience, len(rows))
	for index, row := range rows {
		experiences[index] = api.Experience{
			Title:      row.Title,
			Employer:   row.Employer,
			StartMonth: types.Date{Time: row.StartMonth},
		}
		if row.EndMonth != nil {
			experiences[index].EndMonth = &types.Date{Time: *row.EndMonth}
		}
	}
	return experiences, nil
}

func loadLanguages(ctx context.Context, queries *db.Queries, userID uuid.UUID) ([]api.Language, error) {
	rows, err := queries.ListLanguages(ctx, userID)
	if err != nil {
		return nil, err
	}
	languages := make([]api.Language, len(rows))
	for index, row := range rows {
		languages[index] = api.Language{Code: api.LanguageCode(row.Code), Level: api.LanguageLevel(row.Level)}
	}
	return languages, nil
}

func storeProfile(ctx context.Context, queries *db.Queries, userID uuid.UUID, profile api.SeekerProfile) error {
	err := queries.UpsertSeekerProfile(ctx, db.UpsertSeekerProfileParams{
		UserID:        userID,
		FullName:      profile.FullName,
		BirthYear:     profile.BirthYear,
		CityID:        profile.CityID,
		PhotoKey:      profile.PhotoKey,
		Skills:        lo.UniqBy(profile.Skills, strings.ToLower),
		DesiredTrades: profile.DesiredTrades,
		DesiredTypes:  api.ConvertStrings[string](profile.DesiredTypes),
		MinPayAll:     profile.MinPayAll,
	})
	if err != nil {
		return err
	}
	if err := replaceExperiences(ctx, queries, userID, profile.Experiences); err != nil {
		return err
	}
	return replaceLanguages(ctx, queries, userID, profile.Languages)
}

func replaceExperiences(ctx context.Context, queries *db.Queries, userID uuid.UUID, experiences []api.Experience) error {
	if err := queries.DeleteExperiences(ctx, userID); err != nil {
		return err
	}
	rows := make([]db.CreateExperiencesParams, len(experiences))
	for index, experience := range experiences {
		rows[index] = db.CreateExperiencesParams{
			UserID:     userID,
			SortOrder:  index,
			Title:      experience.Title,
			Employer:   experience.Employer,
			StartMonth: truncateToMonth(experience.StartMonth.Time),
		}
		if experience.EndMonth != nil {
			rows[index].EndMonth = new(truncateToMonth(experience.EndMonth.Time))
		}
	}
	_, err := queries.CreateExperiences(ctx, rows)
	return err
}

func replaceLanguages(ctx context.Context, queries *db.Queries, userID uuid.UUID, languages []api.Language) error {
	if err := queries.DeleteLanguages(ctx, userID); err != nil {
		return err
	}
	rows := make([]db.CreateLanguagesParams, len(languages))
	for index, language := range languages {
		rows[index] = db.CreateLanguagesParams{
			UserID: userID,
			Code:   string(language.Code),
			Level:  db.LanguageLevel(language.Level),
		}
	}
	_, err := queries.CreateLanguages(ctx, rows)
	return err
}

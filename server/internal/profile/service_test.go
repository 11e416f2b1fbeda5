package profile_test

import (
	"testing"
	"time"

	"github.com/oapi-codegen/runtime/types"
	"github.com/stretchr/testify/require"

	"zanat/server/dev/servertest"
	"zanat/server/internal/api"
)

func buildMonth(year int, month time.Month) types.Date {
	return types.Date{Time: time.Date(year, month, 1, 0, 0, 0, 0, time.UTC)}
}

func buildFullProfile() api.SeekerProfile {
	return api.SeekerProfile{
		FullName:  "Arbër Çela",
		BirthYear: new(2002),
		CityID:    servertest.CityVlore,
		Experiences: []api.Experience{
			{Title: "Recepsionist", Employer: "Hotel Bregu", StartMonth: buildMonth(2025, time.May)},
			{Title: "Barist", StartMonth: buildMonth(2023, time.September), EndMonth: new(buildMonth(2025, time.April))},
		},
		Skills:        []string{"Rezervime", "Arkë"},
		Languages:     []api.Language{{Code: api.LanguageCodeIt, Level: api.LanguageLevelFluent}},
		DesiredTrades: []int{servertest.TradeBarista, servertest.TradeHotel},
		DesiredTypes:  []api.JobType{api.JobTypeSeasonal},
		MinPayAll:     new(60_000),
	}
}

func TestProfileIsMissingBeforeFirstSave(t *testing.T) {
	t.Parallel()
	user := servertest.Start(t).CreateUser(t)

	user.Send(t, "GET /me/profile", nil).RequireProblem(t, api.ErrorCodeNotFound)
}

func TestSavedProfileIsReturnedUnchanged(t *testing.T) {
	t.Parallel()
	user := servertest.Start(t).CreateUser(t)
	expected := buildFullProfile()

	user.SaveProfile(t, expected)

	require.Equal(t, expected, servertest.Decode[api.SeekerProfile](t, user.Send(t, "GET /me/profile", nil)))
}

func TestSaveReplacesExperiencesAndLanguages(t *testing.T) {
	t.Parallel()
	user := servertest.Start(t).CreateUser(t)
	user.SaveProfile(t, buildFullProfile())

	actual := user.SaveProfile(t, servertest.BuildProfile())

	require.Empty(t, actual.Experiences)
	require.Empty(t, actual.Languages)
}

func TestCurrentJobIsListedFirst(t *testing.T) {
	t.Parallel()
	user := servertest.Start(t).CreateUser(t)
	profile := servertest.BuildProfile()
	profile.Experiences = []api.Experience{
		{Title: "Ended", StartMonth: buildMonth(2024, time.June), EndMonth: new(buildMonth(2024, time.August))},
		{Title: "Current", StartMonth: buildMonth(2020, time.January)},
	}

	actual := user.SaveProfile(t, profile)

	require.Equal(t, "Current", actual.Experiences[0].Title)
}

func TestRepeatedSkillIsStoredOnce(t *testing.T) {
	t.Parallel()
	user := servertest.Start(t).CreateUser(t)
	profile := servertest.BuildProfile()
	profile.Skills = []string{"Arkë", " ARKË "}

	require.Equal(t, []string{"Arkë"}, user.SaveProfile(t, profile).Skills)
}

func TestInvalidProfileIsRefusedWithItsField(t *testing.T) {
	t.Parallel()
	user := servertest.Start(t).CreateUser(t)
	currentYear := servertest.StartTime.Year()
	invalidateByField := map[string]func(*api.SeekerProfile){
		"full_name":                  func(p *api.SeekerProfile) { p.FullName = "   " },
		"city_id":                    func(p *api.SeekerProfile) { p.CityID = 0 },
		"birth_year":                 func(p *api.SeekerProfile) { p.BirthYear = new(currentYear - 15) },
		"photo_key":                  func(p *api.SeekerProfile) { p.PhotoKey = new("unknown") },
		"min_pay_all":                func(p *api.SeekerProfile) { p.MinPayAll = new(600) },
		"desired_trades[0]":          func(p *api.SeekerProfile) { p.DesiredTrades[0] = 11 },
		"languages":                  func(p *api.SeekerProfile) { p.Languages = append(p.Languages, p.Languages[0]) },
		"languages[0].level":         func(p *api.SeekerProfile) { p.Languages[0].Level = "native" },
		"experiences[0].start_month": func(p *api.SeekerProfile) { p.Experiences[0].StartMonth = buildMonth(currentYear+1, 1) },
		"experiences[1].end_month":   func(p *api.SeekerProfile) { p.Experiences[1].EndMonth = new(buildMonth(2023, 8)) },
	}

	for expectedField, invalidate := range invalidateByField {
		t.Run(expectedField, func(t *testing.T) {
			profile := buildFullProfile()
			invalidate(&profile)

			user.Send(t, "PUT /me/profile", profile).RequireInvalidField(t, expectedField)
		})
	}
}

func TestAgeOfSixteenIsAccepted(t *testing.T) {
	t.Parallel()
	profile := servertest.BuildProfile()
	profile.BirthYear = new(servertest.StartTime.Year() - 16)

	actual := servertest.Start(t).CreateUser(t).SaveProfile(t, profile)

	require.Equal(t, profile.BirthYear, actual.BirthYear)
}

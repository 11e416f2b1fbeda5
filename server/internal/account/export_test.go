package account_test

import (
	"testing"

	"github.com/stretchr/testify/require"

	"zanat/server/dev/servertest"
	"zanat/server/internal/clock"
)

func TestSeekerExportHoldsTheirData(t *testing.T) {
	t.Parallel()
	fixture := servertest.StartWithPersonalData(t)

	actual := fixture.Seeker.ExportData(t)

	require.Equal(t, fixture.Seeker.Phone, actual.User.Phone)
	require.Equal(t, servertest.BuildProfile().FullName, actual.Profile.FullName)
	require.Equal(t, fixture.Application.Note, actual.Applications[0]["note"])
	require.Equal(t, fixture.Alert.Query, actual.Alerts[0]["query"])
	require.Equal(t, fixture.SeekerMessage.Body, actual.Messages[0]["body"])
	require.Equal(t, fixture.Job.ID.String(), actual.SavedJobs[0]["job_id"])
	require.Equal(t, fixture.CvPhotoKey, actual.Uploads[0]["key"])
	require.NotEmpty(t, actual.Interactions)
}

func TestEmployerExportHoldsCompanyAndJobs(t *testing.T) {
	t.Parallel()
	fixture := servertest.StartWithApplication(t)

	actual := fixture.Employer.ExportData(t)

	require.Equal(t, servertest.BuildCompany(), *actual.Company)
	require.Equal(t, fixture.Job.Description, actual.Jobs[0]["description"])
}

func TestExportHoldsNothingOfOtherUser(t *testing.T) {
	t.Parallel()
	fixture := servertest.StartWithPersonalData(t)

	response := fixture.Employer.Send(t, "GET /me/export", nil)

	response.RequireSuccess(t)
	for _, value := range append(fixture.SeekerValues, fixture.SeekerMessage.Body) {
		require.NotContains(t, string(response.Body), value)
	}
}

func TestExpiredJobIsExportedAsClosed(t *testing.T) {
	t.Parallel()
	fixture := servertest.StartWithApplication(t)

	fixture.Server.Clock.Advance(30 * clock.Day)

	require.Equal(t, "closed", fixture.Employer.ExportData(t).Jobs[0]["state"])
}

package moderation_test

import (
	"fmt"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"zanat/server/dev/servertest"
	"zanat/server/internal/api"
)

func startWithReport(t *testing.T) servertest.ApplicationFixture {
	t.Helper()
	fixture := servertest.StartWithApplication(t)
	fixture.Server.AddModerator(t)
	fixture.Seeker.ReportJob(t, fixture.Job.ID)
	return fixture
}

func TestDigestLinksModeratorsToReportedJob(t *testing.T) {
	t.Parallel()
	fixture := startWithReport(t)

	fixture.Server.RunTasks(t)

	actual := fixture.Server.Mailer.ListMessages()[0]
	require.Equal(t, []string{servertest.ModeratorEmail}, actual.Recipients)
	require.Contains(t, actual.Text, fmt.Sprintf("%s/console/jobs/%s", fixture.Server.Settings.Website.PublicURL, fixture.Job.ID))
}

func TestNextDigestWaitsForOneHour(t *testing.T) {
	t.Parallel()
	fixture := startWithReport(t)
	server := fixture.Server
	server.Clock.Freeze()
	server.RunTasks(t)
	server.CreateUser(t).ReportJob(t, fixture.Job.ID)

	server.Clock.Advance(59 * time.Minute)
	server.RunTasks(t)
	require.Len(t, server.Mailer.ListMessages(), 1)

	server.Clock.Advance(time.Minute)
	server.RunTasks(t)
	require.Len(t, server.Mailer.ListMessages(), 2)
}

func TestReportIsInOneDigestOnly(t *testing.T) {
	t.Parallel()
	server := startWithReport(t).Server
	server.RunTasks(t)

	server.Clock.Advance(2 * time.Hour)
	server.RunTasks(t)

	require.Len(t, server.Mailer.ListMessages(), 1)
}

func TestFailedDigestIsSentAgain(t *testing.T) {
	t.Parallel()
	server := startWithReport(t).Server
	server.Mailer.IsUnreachable.Store(true)
	require.Error(t, server.TryTasks(t))
	server.Mailer.IsUnreachable.Store(false)

	server.Clock.Advance(time.Hour)
	server.RunTasks(t)

	require.Len(t, server.Mailer.ListMessages(), 1)
}

func TestDigestEscapesMarkup(t *testing.T) {
	t.Parallel()
	fixture := startWithReport(t)
	fixture.Seeker.ReportJob(t, fixture.Employer.PublishJob(t, api.JobInput{Title: "<b>Barist</b>"}).ID)

	fixture.Server.RunTasks(t)

	require.Contains(t, fixture.Server.Mailer.ListMessages()[0].HTML, "&lt;b&gt;Barist")
}

func TestDigestHoldsNoMessageText(t *testing.T) {
	t.Parallel()
	fixture, _, message := startWithMessage(t)
	fixture.Seeker.ReportMessage(t, message.ID)

	fixture.Server.RunTasks(t)

	require.NotContains(t, fmt.Sprint(fixture.Server.Mailer.ListMessages()[0]), message.Body)
}

package application_test

import (
	"testing"
	"time"

	"github.com/samber/lo"
	"github.com/stretchr/testify/require"

	"zanat/server/dev/servertest"
	"zanat/server/internal/api"
)

func listAnnouncedCounts(t *testing.T, fixture servertest.ApplicationFixture) []int {
	t.Helper()
	payloads := fixture.Server.ListNotifications(t, fixture.Employer, api.NotificationKindNewApplicant)
	return lo.Map(payloads, func(payload api.NotificationPayload, _ int) int { return *payload.Count })
}

func TestJobAnnouncesApplicantsOnceInThirtyMinutes(t *testing.T) {
	t.Parallel()
	fixture := servertest.StartWithApplication(t)
	fixture.Server.RunTasks(t)

	createApplications(t, fixture.Server, fixture.Job.ID, 2)
	fixture.Server.Clock.Advance(30*time.Minute - time.Second)

	require.Equal(t, []int{1}, listAnnouncedCounts(t, fixture))
}

func TestDelayedApplicantsAreAnnouncedTogether(t *testing.T) {
	t.Parallel()
	fixture := servertest.StartWithApplication(t)
	fixture.Server.RunTasks(t)

	createApplications(t, fixture.Server, fixture.Job.ID, 2)
	fixture.Server.Clock.Advance(30 * time.Minute)

	require.Equal(t, []int{1, 2}, listAnnouncedCounts(t, fixture))
}

func TestWithdrawnApplicationIsNotAnnounced(t *testing.T) {
	t.Parallel()
	fixture := servertest.StartWithApplication(t)

	fixture.Seeker.SendWithdrawal(t, fixture.Application.ID).RequireSuccess(t)

	require.Empty(t, listAnnouncedCounts(t, fixture))
}

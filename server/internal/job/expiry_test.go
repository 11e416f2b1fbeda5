package job_test

import (
	"testing"

	"github.com/stretchr/testify/require"

	"zanat/server/dev/servertest"
	"zanat/server/internal/api"
	"zanat/server/internal/clock"
)

func TestExpiredJobIsClosedBeforeTaskRuns(t *testing.T) {
	t.Parallel()
	server, employer, job := startWithOpenJob(t)

	server.Clock.Advance(30 * clock.Day)

	actual := employer.GetJob(t, job.ID)
	require.Equal(t, api.JobStateClosed, actual.State)
	require.Equal(t, new(api.CloseReasonExpired), actual.CloseReason)
}

func TestExpiryNotifiesWaitingApplicant(t *testing.T) {
	t.Parallel()
	fixture := servertest.StartWithApplication(t)

	fixture.Server.Clock.Advance(30 * clock.Day)

	require.Len(t, fixture.Server.ListNotifications(t, fixture.Seeker, api.NotificationKindJobClosed), 1)
}

func TestEmployerGetsOneNoticeFromThreeDaysBeforeExpiry(t *testing.T) {
	t.Parallel()
	server, employer, _ := startWithOpenJob(t)
	server.Clock.Advance(25 * clock.Day)

	var actualCounts []int
	for range 3 {
		server.Clock.Advance(clock.Day)
		actualCounts = append(actualCounts, len(server.ListNotifications(t, employer, api.NotificationKindJobExpiring)))
	}

	require.Equal(t, []int{0, 1, 1}, actualCounts)
}

func TestRenewedJobGetsAnotherExpiryNotice(t *testing.T) {
	t.Parallel()
	server, employer, job := startWithOpenJob(t)
	server.Clock.Advance(28 * clock.Day)
	server.RunTasks(t)

	employer.SendJobAction(t, job.ID, "reopen").RequireSuccess(t)
	server.Clock.Advance(28 * clock.Day)

	require.Len(t, server.ListNotifications(t, employer, api.NotificationKindJobExpiring), 2)
}

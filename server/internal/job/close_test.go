package job_test

import (
	"testing"

	"github.com/stretchr/testify/require"

	"zanat/server/dev/servertest"
	"zanat/server/internal/api"
)

func TestCloseRecordsManualReason(t *testing.T) {
	t.Parallel()
	_, employer, job := startWithOpenJob(t)

	employer.SendJobAction(t, job.ID, "close").RequireSuccess(t)

	actual := employer.GetJob(t, job.ID)
	require.Equal(t, api.JobStateClosed, actual.State)
	require.Equal(t, new(api.CloseReasonManual), actual.CloseReason)
}

func TestClosingClosedJobKeepsItsReason(t *testing.T) {
	t.Parallel()
	fixture := servertest.StartWithApplication(t)
	fixture.Employer.ChangeStage(t, fixture.Application.ID, api.StageHired)

	fixture.Employer.SendJobAction(t, fixture.Job.ID, "close").RequireSuccess(t)

	require.Equal(t, new(api.CloseReasonFilled), fixture.Employer.GetJob(t, fixture.Job.ID).CloseReason)
}

func TestJobThatClosesTwiceNotifiesApplicantOnce(t *testing.T) {
	t.Parallel()
	fixture := servertest.StartWithApplication(t)

	for _, action := range []string{"close", "reopen", "close"} {
		fixture.Employer.SendJobAction(t, fixture.Job.ID, action).RequireSuccess(t)
	}

	require.Len(t, fixture.Server.ListNotifications(t, fixture.Seeker, api.NotificationKindJobClosed), 1)
}

func TestHiredApplicantGetsNoClosingNotice(t *testing.T) {
	t.Parallel()
	fixture := servertest.StartWithApplication(t)

	fixture.Employer.ChangeStage(t, fixture.Application.ID, api.StageHired)

	require.Empty(t, fixture.Server.ListNotifications(t, fixture.Seeker, api.NotificationKindJobClosed))
}

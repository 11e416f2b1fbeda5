package job_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"zanat/server/dev/servertest"
	"zanat/server/internal/api"
	"zanat/server/internal/clock"
)

func reopenAfter(t *testing.T, closedDuration time.Duration) (original, reopened api.Job) {
	t.Helper()
	server, employer, original := startWithOpenJob(t)
	employer.SendJobAction(t, original.ID, "close").RequireSuccess(t)
	server.Clock.Advance(closedDuration)
	employer.SendJobAction(t, original.ID, "reopen").RequireSuccess(t)
	return original, employer.GetJob(t, original.ID)
}

func TestReopenStartsNewPeriod(t *testing.T) {
	t.Parallel()
	original, reopened := reopenAfter(t, 5*clock.Day)

	require.Equal(t, api.JobStateOpen, reopened.State)
	require.WithinDuration(t, original.ExpiresAt.Add(5*clock.Day), *reopened.ExpiresAt, time.Minute)
}

func TestReopenWithinFourteenDaysKeepsPublishedAt(t *testing.T) {
	t.Parallel()
	original, reopened := reopenAfter(t, 13*clock.Day)

	require.Equal(t, original.PublishedAt, reopened.PublishedAt)
}

func TestReopenAfterFourteenDaysRenewsPublishedAt(t *testing.T) {
	t.Parallel()
	original, reopened := reopenAfter(t, 14*clock.Day)

	require.WithinDuration(t, original.PublishedAt.Add(14*clock.Day), *reopened.PublishedAt, time.Minute)
}

func TestReopenRenewsOpenJobInItsLastThreeDays(t *testing.T) {
	t.Parallel()
	server, employer, job := startWithOpenJob(t)
	server.Clock.Advance(27 * clock.Day)

	employer.SendJobAction(t, job.ID, "reopen").RequireSuccess(t)

	require.WithinDuration(t, job.ExpiresAt.Add(27*clock.Day), *employer.GetJob(t, job.ID).ExpiresAt, time.Minute)
}

func TestReopenOfYoungerOpenJobChangesNothing(t *testing.T) {
	t.Parallel()
	server, employer, expected := startWithOpenJob(t)
	server.Clock.Advance(26 * clock.Day)

	employer.SendJobAction(t, expected.ID, "reopen").RequireSuccess(t)

	require.Equal(t, expected, employer.GetJob(t, expected.ID))
}

func TestFilledJobCannotBeReopened(t *testing.T) {
	t.Parallel()
	fixture := servertest.StartWithApplication(t)
	fixture.Employer.ChangeStage(t, fixture.Application.ID, api.StageHired)

	fixture.Employer.SendJobAction(t, fixture.Job.ID, "reopen").RequireProblem(t, api.ErrorCodeOpeningsFilled)
}

func TestFilledJobReopensAfterAddingOpening(t *testing.T) {
	t.Parallel()
	fixture := servertest.StartWithApplication(t)
	fixture.Employer.ChangeStage(t, fixture.Application.ID, api.StageHired)
	fixture.Employer.SaveJob(t, fixture.Job.ID, servertest.BuildJob(api.JobInput{Openings: new(2)})).RequireSuccess(t)

	fixture.Employer.SendJobAction(t, fixture.Job.ID, "reopen").RequireSuccess(t)

	require.Equal(t, api.JobStateOpen, fixture.Employer.GetJob(t, fixture.Job.ID).State)
}

func TestReopenIsRefusedAtFiftyOpenJobs(t *testing.T) {
	t.Parallel()
	_, employer, job := startWithOpenJob(t)
	employer.SendJobAction(t, job.ID, "close").RequireSuccess(t)
	for range 50 {
		employer.PublishJob(t, api.JobInput{})
	}

	employer.SendJobAction(t, job.ID, "reopen").RequireProblem(t, api.ErrorCodeOpenJobLimitReached)
}

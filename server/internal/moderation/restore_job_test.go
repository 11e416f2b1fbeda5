package moderation_test

import (
	"testing"

	"github.com/stretchr/testify/require"

	"zanat/server/dev/servertest"
	"zanat/server/internal/api"
	"zanat/server/internal/clock"
	"zanat/server/internal/db"
)

func TestRestoredJobReturnsToEveryList(t *testing.T) {
	t.Parallel()
	fixture, moderator := startWithHiddenJob(t)

	moderator.ApplyAction(t, db.ModeratorActionRestoreJob, fixture.Job.ID)

	for _, path := range listDiscoveryPaths(fixture.Job) {
		require.Contains(t, fixture.Seeker.ListJobIDs(t, path), fixture.Job.ID, path)
	}
}

func TestClosedJobIsRestoredAsClosed(t *testing.T) {
	t.Parallel()
	fixture := servertest.StartWithApplication(t)
	moderator := fixture.Server.CreateModerator(t)
	fixture.Employer.SendJobAction(t, fixture.Job.ID, "close").RequireSuccess(t)
	moderator.ApplyAction(t, db.ModeratorActionHideJob, fixture.Job.ID)

	moderator.ApplyAction(t, db.ModeratorActionRestoreJob, fixture.Job.ID)

	require.Equal(t, api.JobStateClosed, fixture.Seeker.GetJob(t, fixture.Job.ID).State)
}

func TestJobThatExpiredWhileHiddenIsRestoredAsClosed(t *testing.T) {
	t.Parallel()
	fixture, _ := startWithHiddenJob(t)
	fixture.Server.Clock.Advance(31 * clock.Day)

	fixture.Server.CreateModerator(t).ApplyAction(t, db.ModeratorActionRestoreJob, fixture.Job.ID)

	require.Equal(t, new(api.CloseReasonExpired), fixture.Seeker.GetJob(t, fixture.Job.ID).CloseReason)
}

func TestJobThatWasFilledWhileHiddenIsRestoredAsClosed(t *testing.T) {
	t.Parallel()
	fixture, moderator := startWithHiddenJob(t)
	fixture.Employer.ChangeStage(t, fixture.Application.ID, api.StageHired)

	moderator.ApplyAction(t, db.ModeratorActionRestoreJob, fixture.Job.ID)

	require.Equal(t, new(api.CloseReasonFilled), fixture.Seeker.GetJob(t, fixture.Job.ID).CloseReason)
}

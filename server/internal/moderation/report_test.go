package moderation_test

import (
	"net/http"
	"testing"

	"github.com/samber/lo"
	"github.com/stretchr/testify/require"

	"zanat/server/dev/servertest"
	"zanat/server/internal/api"
	"zanat/server/internal/clock"
	"zanat/server/internal/db"
)

func TestSecondReportOnOpenTargetChangesNothing(t *testing.T) {
	t.Parallel()
	fixture := servertest.StartWithApplication(t)

	fixture.Seeker.ReportJob(t, fixture.Job.ID)
	fixture.Seeker.ReportJob(t, fixture.Job.ID)

	require.Len(t, fixture.Seeker.ExportData(t).Reports, 1)
}

func TestReplayedReportDoesNotReopenDismissedOne(t *testing.T) {
	t.Parallel()
	fixture := servertest.StartWithApplication(t)
	report := servertest.BuildReport(api.ReportTargetKindJob, fixture.Job.ID)
	fixture.Seeker.Send(t, "POST /reports", report).RequireSuccess(t)
	fixture.Server.CreateModerator(t).ApplyAction(t, db.ModeratorActionDismissJobReports, fixture.Job.ID)

	fixture.Seeker.Send(t, "POST /reports", report).RequireSuccess(t)

	require.Len(t, fixture.Seeker.ExportData(t).Reports, 1)
}

func TestTargetCanBeReportedAgainAfterDismissal(t *testing.T) {
	t.Parallel()
	fixture := servertest.StartWithApplication(t)
	fixture.Seeker.ReportJob(t, fixture.Job.ID)
	fixture.Server.CreateModerator(t).ApplyAction(t, db.ModeratorActionDismissJobReports, fixture.Job.ID)

	fixture.Seeker.ReportJob(t, fixture.Job.ID)

	require.Len(t, fixture.Seeker.ExportData(t).Reports, 2)
}

func TestReportIDOfAnotherUserIsRefused(t *testing.T) {
	t.Parallel()
	fixture := servertest.StartWithApplication(t)
	report := servertest.BuildReport(api.ReportTargetKindJob, fixture.Job.ID)
	fixture.Seeker.Send(t, "POST /reports", report).RequireSuccess(t)

	fixture.Server.CreateUser(t).Send(t, "POST /reports", report).RequireProblem(t, api.ErrorCodeIDConflict)
}

func TestOwnJobCannotBeReported(t *testing.T) {
	t.Parallel()
	fixture := servertest.StartWithApplication(t)

	fixture.Employer.SendReport(t, api.ReportTargetKindJob, fixture.Job.ID).RequireProblem(t, api.ErrorCodeOwnJob)
}

func TestOwnMessageCannotBeReported(t *testing.T) {
	t.Parallel()
	fixture := servertest.StartWithApplication(t)
	message := fixture.Seeker.CreateChatMessage(t, fixture.Job.ID, fixture.Seeker.ID, "Përshëndetje!")

	fixture.Seeker.SendReport(t, api.ReportTargetKindMessage, message.ID).RequireProblem(t, api.ErrorCodeNotFound)
}

func TestManyReportsHideNothing(t *testing.T) {
	t.Parallel()
	fixture := servertest.StartWithApplication(t)

	for range 10 {
		fixture.Server.CreateUser(t).ReportJob(t, fixture.Job.ID)
	}
	fixture.Server.RunTasks(t)

	require.Equal(t, api.JobStateOpen, fixture.Seeker.GetJob(t, fixture.Job.ID).State)
}

// reportNewJobs reports jobCount new jobs concurrently, and counts the responses by status.
func reportNewJobs(t *testing.T, fixture servertest.ApplicationFixture, jobCount int) map[int]int {
	t.Helper()
	jobs := lo.Times(jobCount, func(int) api.Job { return fixture.Employer.PublishJob(t, api.JobInput{}) })
	return servertest.SendConcurrently(jobCount, func(index int) servertest.Response {
		return fixture.Seeker.SendReport(t, api.ReportTargetKindJob, jobs[index].ID)
	})
}

func TestUserSendsAtMost20ReportsADay(t *testing.T) {
	t.Parallel()

	actual := reportNewJobs(t, servertest.StartWithApplication(t), 23)

	require.Equal(t, map[int]int{http.StatusNoContent: 20, http.StatusTooManyRequests: 3}, actual)
}

func TestReportLimitEndsAtMidnight(t *testing.T) {
	t.Parallel()
	fixture := servertest.StartWithApplication(t)
	reportNewJobs(t, fixture, 20)

	fixture.Server.Clock.Set(clock.GetDayEnd(servertest.StartTime))

	fixture.Seeker.SendReport(t, api.ReportTargetKindJob, fixture.Job.ID).RequireSuccess(t)
}

func TestDismissalKeepsJobOpen(t *testing.T) {
	t.Parallel()
	fixture := servertest.StartWithApplication(t)
	fixture.Seeker.ReportJob(t, fixture.Job.ID)

	fixture.Server.CreateModerator(t).ApplyAction(t, db.ModeratorActionDismissJobReports, fixture.Job.ID)

	require.Equal(t, api.JobStateOpen, fixture.Seeker.GetJob(t, fixture.Job.ID).State)
}

func TestResolvedReportIsDeletedAfterOneYear(t *testing.T) {
	t.Parallel()
	fixture := servertest.StartWithApplication(t)
	fixture.Seeker.ReportJob(t, fixture.Job.ID)
	fixture.Server.CreateModerator(t).ApplyAction(t, db.ModeratorActionDismissJobReports, fixture.Job.ID)

	fixture.Server.Clock.Advance(366 * clock.Day)
	fixture.Server.RunTasks(t)

	require.Empty(t, fixture.Server.SignIn(t, fixture.Seeker.Phone).ExportData(t).Reports)
}

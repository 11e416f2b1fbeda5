package company_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"zanat/server/dev/servertest"
	"zanat/server/internal/api"
	"zanat/server/internal/clock"
)

type replyHistory struct {
	applicationCount int
	answeredCount    int
	replyDelay       time.Duration
}

func startWithReplyHistory(t *testing.T, history replyHistory) servertest.ApplicationFixture {
	t.Helper()
	fixture := servertest.StartWithApplication(t)
	applications := []api.Application{fixture.Application}
	for len(applications) < history.applicationCount {
		applications = append(applications, fixture.Server.CreateSeeker(t).ApplyToJob(t, fixture.Job.ID))
	}
	fixture.Server.Clock.Advance(history.replyDelay)
	for _, application := range applications[:history.answeredCount] {
		fixture.Employer.ChangeStage(t, application.ID, api.StageShortlisted)
	}
	return fixture
}

func getStatistics(t *testing.T, employer servertest.User) *api.ReplyStatistics {
	t.Helper()
	return servertest.Decode[api.Company](t, employer.Send(t, "GET /me/company", nil)).ReplyStatistics
}

func TestStatisticsAreAbsentBelowFiveDueApplications(t *testing.T) {
	t.Parallel()
	fixture := startWithReplyHistory(t, replyHistory{applicationCount: 6, answeredCount: 4, replyDelay: 2 * clock.Day})

	require.Nil(t, getStatistics(t, fixture.Employer))
}

func TestUnansweredApplicationLowersReplyRateAfterThreeDays(t *testing.T) {
	t.Parallel()
	fixture := startWithReplyHistory(t, replyHistory{applicationCount: 5, answeredCount: 4})

	fixture.Server.Clock.Advance(3 * clock.Day)

	require.InDelta(t, 0.8, getStatistics(t, fixture.Employer).ReplyRate, 1e-9)
}

func TestReplyTimeIsMedianDelayOfAnswers(t *testing.T) {
	t.Parallel()
	fixture := startWithReplyHistory(t, replyHistory{applicationCount: 4, answeredCount: 4, replyDelay: 2 * time.Hour})
	lateApplication := fixture.Server.CreateSeeker(t).ApplyToJob(t, fixture.Job.ID)
	fixture.Server.Clock.Advance(20 * clock.Day)

	fixture.Employer.ChangeStage(t, lateApplication.ID, api.StageRejected)

	require.Equal(t, 2*60*60, *getStatistics(t, fixture.Employer).MedianReplySeconds)
}

func TestStatisticsCoverNinetyDays(t *testing.T) {
	t.Parallel()
	fixture := startWithReplyHistory(t, replyHistory{applicationCount: 5, answeredCount: 5})

	fixture.Server.Clock.Advance(90 * clock.Day)

	require.Nil(t, getStatistics(t, fixture.Server.SignIn(t, fixture.Employer.Phone)))
}

func TestBadgeNeedsHighRateAndFastMedian(t *testing.T) {
	t.Parallel()
	testCases := map[string]struct {
		history  replyHistory
		expected bool
	}{
		"80% within 23 hours": {replyHistory{applicationCount: 5, answeredCount: 4, replyDelay: 23 * time.Hour}, true},
		"60% within 23 hours": {replyHistory{applicationCount: 5, answeredCount: 3, replyDelay: 23 * time.Hour}, false},
		"80% after 25 hours":  {replyHistory{applicationCount: 5, answeredCount: 4, replyDelay: 25 * time.Hour}, false},
	}
	for name, testCase := range testCases {
		t.Run(name, func(t *testing.T) {
			t.Parallel()
			fixture := startWithReplyHistory(t, testCase.history)
			fixture.Server.Clock.Advance(3 * clock.Day)

			fixture.Server.RunTasks(t)

			require.Equal(t, testCase.expected, fixture.Seeker.GetJob(t, fixture.Job.ID).Company.RepliesWithinDay)
		})
	}
}

func TestBadgeIsRemovedWhenReplyRateDrops(t *testing.T) {
	t.Parallel()
	fixture := startWithReplyHistory(t, replyHistory{applicationCount: 8, answeredCount: 5})
	fixture.Server.RunTasks(t)
	require.True(t, fixture.Seeker.GetJob(t, fixture.Job.ID).Company.RepliesWithinDay)

	fixture.Server.Clock.Advance(3 * clock.Day)
	fixture.Server.RunTasks(t)

	require.False(t, fixture.Seeker.GetJob(t, fixture.Job.ID).Company.RepliesWithinDay)
}

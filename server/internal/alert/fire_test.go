package alert_test

import (
	"sync"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"zanat/server/internal/api"
)

func TestSingleMatchNamesTheJob(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	job := f.publishMatchingJob(t)

	expected := []api.NotificationPayload{{
		Kind:       api.NotificationKindAlertMatch,
		Role:       api.RoleSeeker,
		AlertID:    &f.alert.ID,
		Count:      new(1),
		JobID:      &job.ID,
		JobTitle:   &job.Title,
		SenderName: &job.Company.Name,
	}}
	require.Equal(t, expected, f.server.ListNotifications(t, f.seeker, api.NotificationKindAlertMatch))
}

func TestCombinedMatchesNameOnlyTheAlert(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	f.publishMatchingJob(t)
	f.publishMatchingJob(t)

	expected := []api.NotificationPayload{
		{Kind: api.NotificationKindAlertMatch, Role: api.RoleSeeker, AlertID: &f.alert.ID, Count: new(2)},
	}
	require.Equal(t, expected, f.server.ListNotifications(t, f.seeker, api.NotificationKindAlertMatch))
}

func TestFiringSetsLastRunAt(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	f.publishAtHours(t, 9)

	require.WithinDuration(t, f.server.Clock.Now(), *f.seeker.ListAlerts(t)[0].LastRunAt, time.Minute)
}

func TestLaterMatchesWaitForDigest(t *testing.T) {
	t.Parallel()
	testCases := map[string]struct {
		publishHours []int
		digestHour   int
		expected     []int
	}{
		"morning digest":              {[]int{1, 2, 3, 4}, 8, []int{1, 1, 2}},
		"evening digest":              {[]int{9, 10, 11, 12}, 19, []int{1, 1, 2}},
		"after the evening digest":    {[]int{9, 10, 20, 21}, 24 + 8, []int{1, 1, 2}},
		"after the day's last firing": {[]int{1, 2, 3, 8, 9, 10}, 24 + 8, []int{1, 1, 2, 2}},
	}
	for name, testCase := range testCases {
		t.Run(name, func(t *testing.T) {
			t.Parallel()
			f := newFixture(t)
			f.publishAtHours(t, testCase.publishHours...)

			f.setHour(testCase.digestHour - 1)
			require.Len(t, f.listJobCounts(t), len(testCase.expected)-1)

			f.setHour(testCase.digestHour)
			require.Equal(t, testCase.expected, f.listJobCounts(t))
		})
	}
}

func TestFirstFiringOfNextDayTakesPendingMatches(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	f.publishAtHours(t, 20, 21, 23, 24)

	require.Equal(t, []int{1, 1, 2}, f.listJobCounts(t))
}

func TestTwoReplicasAnnounceTenJobsInThreePushesAndNextMorningDigest(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	replica := f.server.StartReplica(t)
	runTasksOnBothReplicas := func() {
		var group sync.WaitGroup
		group.Go(func() { f.server.RunTasks(t) })
		group.Go(func() { replica.RunTasks(t) })
		group.Wait()
	}

	for hour := 14; hour < 24; hour++ {
		f.setHour(hour)
		f.publishMatchingJob(t)
		runTasksOnBothReplicas()
	}
	require.Equal(t, []int{1, 1, 4}, f.listJobCounts(t))

	f.setHour(24 + 8)
	runTasksOnBothReplicas()
	require.Equal(t, []int{1, 1, 4, 4}, f.listJobCounts(t))
}

func TestJobNotifiesUserOnceAcrossAlerts(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.seeker.CreateAlert(t, api.AlertInput{})

	f.publishMatchingJob(t)

	require.Equal(t, []int{1}, f.listJobCounts(t))
}

func TestDigestOmitsJobAnnouncedByAnotherAlert(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.publishAtHours(t, 9, 10)
	f.seeker.CreateAlert(t, api.AlertInput{})
	f.publishAtHours(t, 11)

	f.setHour(19)

	require.Equal(t, []int{1, 1, 1}, f.listJobCounts(t))
}

func TestDigestDropsObsoleteMatch(t *testing.T) {
	t.Parallel()
	testCases := map[string]func(*testing.T, fixture, api.Job){
		"job closed": func(t *testing.T, f fixture, job api.Job) {
			t.Helper()
			f.employer.SendJobAction(t, job.ID, "close").RequireSuccess(t)
		},
		"company blocked": func(t *testing.T, f fixture, _ api.Job) {
			t.Helper()
			f.seeker.SendBlock(t, f.employer.ID).RequireSuccess(t)
		},
		"alert deactivated": func(t *testing.T, f fixture, _ api.Job) {
			t.Helper()
			f.seeker.SaveAlert(t, f.alert.ID, api.AlertInput{Query: f.alert.Query, Active: new(false)}).RequireSuccess(t)
		},
	}
	for name, invalidateMatch := range testCases {
		t.Run(name, func(t *testing.T) {
			t.Parallel()
			f := newFixture(t)
			f.publishAtHours(t, 9, 10)
			pendingJob := f.publishMatchingJob(t)
			f.server.RunTasks(t)

			invalidateMatch(t, f, pendingJob)
			f.setHour(19)

			require.Equal(t, []int{1, 1}, f.listJobCounts(t))
		})
	}
}

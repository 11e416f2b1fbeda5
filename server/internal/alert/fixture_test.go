package alert_test

import (
	"testing"
	"time"

	"github.com/samber/lo"

	"zanat/server/dev/servertest"
	"zanat/server/internal/api"
	"zanat/server/internal/clock"
)

// fixture is a seeker with one alert for "barista", created at the first midnight of the test.
type fixture struct {
	server   *servertest.Server
	employer servertest.User
	seeker   servertest.User
	alert    api.Alert
}

func newFixture(t *testing.T) fixture {
	t.Helper()
	f := fixture{server: servertest.Start(t)}
	f.setHour(0)
	f.employer, f.seeker = f.server.CreateEmployer(t), f.server.CreateSeeker(t)
	f.alert = f.seeker.CreateAlert(t, api.AlertInput{Query: "barista"})
	return f
}

// setHour moves the clock to an hour in Albania. Hours from 24 are on the following days.
func (f fixture) setHour(hour int) {
	f.server.Clock.Set(time.Date(2030, time.June, 3, hour, 0, 0, 0, clock.AlbaniaZone))
}

func (f fixture) publishMatchingJob(t *testing.T) api.Job {
	t.Helper()
	return f.employer.PublishJob(t, api.JobInput{Title: "Bariste", CityID: new(servertest.CityTirana)})
}

func (f fixture) publishAtHours(t *testing.T, hours ...int) {
	t.Helper()
	for _, hour := range hours {
		f.setHour(hour)
		f.publishMatchingJob(t)
		f.server.RunTasks(t)
	}
}

// listJobCounts runs the tasks and returns the number of jobs in each of the seeker's notifications.
func (f fixture) listJobCounts(t *testing.T) []int {
	t.Helper()
	payloads := f.server.ListNotifications(t, f.seeker, api.NotificationKindAlertMatch)
	return lo.Map(payloads, func(payload api.NotificationPayload, _ int) int { return *payload.Count })
}

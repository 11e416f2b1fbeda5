package app

import (
	"context"
	"fmt"
	"time"
)

// task is scheduled work. It finds what is due from the database and the injected clock, so it is
// safe to run at any time and on every replica at once.
type task struct {
	name     string
	interval time.Duration
	run      func(context.Context) error
}

// listTasks orders the tasks so that one pass of RunTasks completes the work that they queue.
func listTasks(services services) []task {
	return []task{
		{"repeat recent erasures", time.Minute, services.RepeatRecentErasures},
		{"close expired jobs", time.Minute, services.CloseExpiredJobs},
		{"announce expiring jobs", 10 * time.Minute, services.AnnounceExpiringJobs},
		{"announce new applicants", 2 * time.Second, services.AnnounceNewApplicants},
		{"send interview reminders", 30 * time.Second, services.SendInterviewReminders},
		{"send report digest", time.Minute, services.SendReportDigest},
		{"delete old reports", time.Hour, services.DeleteOldReports},
		{"refresh alert queries", time.Hour, services.RefreshAlertQueries},
		{"process alerts", 2 * time.Second, services.ProcessAlerts},
		{"refresh reply badges", 15 * time.Minute, services.RefreshReplyBadges},
		{"delete expired sign-in data", time.Hour, services.DeleteExpiredSignInData},
		{"deliver notifications", time.Second, services.DeliverNotifications},
		{"delete stale notifications", time.Hour, services.DeleteStaleNotifications},
		{"delete unused media", time.Hour, services.DeleteUnusedMedia},
	}
}

// RunTasks runs every scheduled task once.
func (a *App) RunTasks(ctx context.Context) error {
	for _, task := range a.tasks {
		if err := task.run(ctx); err != nil {
			return fmt.Errorf("%s: %w", task.name, err)
		}
	}
	return nil
}

package app

import (
	"context"
	"log/slog"
	"sync"
	"time"

	"github.com/robfig/cron/v3"
)

// taskTimeout ends a run that hangs, since a task does not start while its previous run is in progress.
const taskTimeout = 10 * time.Minute

// runScheduler runs each task at start-up and then at its interval, until ctx is done. Without the
// first run, a server that restarts within an interval would never run that task.
func runScheduler(ctx context.Context, tasks []task) {
	logger := cron.PrintfLogger(slog.NewLogLogger(slog.Default().Handler(), slog.LevelError))
	wrappers := cron.NewChain(cron.SkipIfStillRunning(logger), cron.Recover(logger))
	scheduler := cron.New()
	var firstRuns sync.WaitGroup
	for _, task := range tasks {
		cronJob := wrappers.Then(cron.FuncJob(func() { runScheduledTask(ctx, task) }))
		scheduler.Schedule(cron.Every(task.interval), cronJob)
		firstRuns.Go(cronJob.Run)
	}

	scheduler.Start()
	<-ctx.Done()
	<-scheduler.Stop().Done()
	firstRuns.Wait()
}

func runScheduledTask(ctx context.Context, task task) {
	taskContext, cancel := context.WithTimeout(ctx, taskTimeout)
	defer cancel()
	if err := task.run(taskContext); err != nil && ctx.Err() == nil {
		slog.ErrorContext(ctx, "task failed", "task", task.name, "error", err)
	}
}

package app

import (
	"context"
	"sync/atomic"
	"testing"
	"testing/synctest"
	"time"

	"github.com/stretchr/testify/require"
)

// countHourlyRuns returns how often the scheduler starts run within uptime, on simulated time.
func countHourlyRuns(t *testing.T, uptime time.Duration, run func(context.Context)) int {
	t.Helper()
	var runCount atomic.Int64
	hourlyTask := task{name: "hourly", interval: time.Hour, run: func(ctx context.Context) error {
		runCount.Add(1)
		run(ctx)
		return nil
	}}
	synctest.Test(t, func(t *testing.T) {
		ctx, cancel := context.WithTimeout(t.Context(), uptime)
		defer cancel()
		runScheduler(ctx, []task{hourlyTask})
	})
	return int(runCount.Load())
}

func TestHourlyTaskRunsOnServerThatStopsAfterOneMinute(t *testing.T) {
	t.Parallel()

	require.Equal(t, 1, countHourlyRuns(t, time.Minute, func(context.Context) {}))
}

func TestHangingRunDoesNotPreventNextRun(t *testing.T) {
	t.Parallel()

	require.Equal(t, 2, countHourlyRuns(t, 90*time.Minute, func(ctx context.Context) { <-ctx.Done() }))
}

package alert

import (
	"context"
	"fmt"
	"time"

	"zanat/server/internal/clock"
	"zanat/server/internal/db"
)

func matchQueuedJobs(ctx context.Context, queries *db.Queries, now time.Time) (int, error) {
	jobIDs, err := queries.ClaimJobsForAlerts(ctx)
	if err != nil {
		return 0, err
	}
	dayStart, dueTimes := clock.GetDayStart(now), listDueTimes(now)
	for _, jobID := range jobIDs {
		params := db.CreateAlertMatchesParams{JobID: jobID, Now: now, DayStart: dayStart, DueTimes: dueTimes}
		if err := queries.CreateAlertMatches(ctx, params); err != nil {
			return 0, fmt.Errorf("job %s: %w", jobID, err)
		}
	}
	return len(jobIDs), nil
}

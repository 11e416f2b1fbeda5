package alert

import (
	"context"
	"fmt"
	"time"

	"github.com/samber/lo"

	"zanat/server/internal/clock"
	"zanat/server/internal/db"
	"zanat/server/internal/search"
)

// ProcessAlerts matches the newly published jobs against the alerts, then fires the alerts that are due.
func (s *Service) ProcessAlerts(ctx context.Context) error {
	if err := s.runExclusiveBatches(ctx, matchQueuedJobs); err != nil {
		return fmt.Errorf("match jobs: %w", err)
	}
	if err := s.runExclusiveBatches(ctx, fireDueAlerts); err != nil {
		return fmt.Errorf("fire alerts: %w", err)
	}
	return nil
}

// runExclusiveBatches runs one batch at a time across all replicas. The daily limit and the single
// notification per user and job both rely on each batch seeing the result of the previous one.
func (s *Service) runExclusiveBatches(
	ctx context.Context, processBatch func(context.Context, *db.Queries, time.Time) (rowCount int, err error),
) error {
	return s.database.RunInBatches(ctx, func(queries *db.Queries) (int, error) {
		if err := queries.LockAlertProcessing(ctx); err != nil {
			return 0, err
		}
		return processBatch(ctx, queries, s.clock.Now())
	})
}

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

// RefreshAlertQueries compiles every stored query with this release's synonyms and rules, so that
// alerts keep matching like search. It runs at start-up, and then periodically for the alerts that
// an older replica saved during a rolling deployment.
func (s *Service) RefreshAlertQueries(ctx context.Context) error {
	texts, err := s.database.ListDistinctAlertQueries(ctx)
	if err != nil {
		return fmt.Errorf("list alert queries: %w", err)
	}
	textQueries := lo.Map(texts, func(text string, _ int) string { return lo.FromPtr(search.BuildTextQuery(text)) })
	return s.database.RunInTransaction(ctx, func(queries *db.Queries) error {
		if err := queries.LockAlertProcessing(ctx); err != nil {
			return err
		}
		return queries.UpdateAlertTextQueries(ctx, db.UpdateAlertTextQueriesParams{Queries: texts, TextQueries: textQueries})
	})
}

package alert

import (
	"context"
	"fmt"

	"github.com/samber/lo"

	"zanat/server/internal/db"
	"zanat/server/internal/search"
)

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

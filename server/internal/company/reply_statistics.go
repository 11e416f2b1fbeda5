package company

import (
	"context"
	"fmt"
	"slices"

	"github.com/google/uuid"

	"zanat/server/internal/api"
	"zanat/server/internal/clock"
	"zanat/server/internal/db"
)

const (
	statisticsPeriod = 90 * clock.Day
	// An unanswered application counts against the reply rate only after this period.
	replyGracePeriod       = 3 * clock.Day
	minDueApplicationCount = 5

	badgeMinReplyRate    = 0.7
	badgeMaxReplySeconds = 24 * 60 * 60
	badgeBatchSize       = 500
)

// RefreshReplyBadges recomputes the flag behind the "replies in a day" badge on job cards.
func (s *Service) RefreshReplyBadges(ctx context.Context) error {
	allCompanyIDs, err := s.database.ListCompanyIDs(ctx)
	if err != nil {
		return err
	}
	for companyIDs := range slices.Chunk(allCompanyIDs, badgeBatchSize) {
		statisticsByCompany, err := s.computeReplyStatistics(ctx, companyIDs)
		if err != nil {
			return err
		}
		qualifyingIDs := []uuid.UUID{}
		for companyID, statistics := range statisticsByCompany {
			if statistics.ReplyRate >= badgeMinReplyRate && *statistics.MedianReplySeconds <= badgeMaxReplySeconds {
				qualifyingIDs = append(qualifyingIDs, companyID)
			}
		}
		err = s.database.UpdateReplyBadges(ctx, db.UpdateReplyBadgesParams{CompanyIDs: companyIDs, QualifyingIDs: qualifyingIDs})
		if err != nil {
			return err
		}
	}
	return nil
}

// computeReplyStatistics omits the companies that have too few due applications.
func (s *Service) computeReplyStatistics(
	ctx context.Context, companyIDs []uuid.UUID,
) (map[uuid.UUID]*api.ReplyStatistics, error) {
	now := s.clock.Now()
	rows, err := s.database.ListReplyCounts(ctx, db.ListReplyCountsParams{
		CompanyIDs: companyIDs,
		Since:      now.Add(-statisticsPeriod),
		DueBefore:  now.Add(-replyGracePeriod),
	})
	if err != nil {
		return nil, fmt.Errorf("list reply counts: %w", err)
	}
	statisticsByCompany := map[uuid.UUID]*api.ReplyStatistics{}
	for _, row := range rows {
		if row.DueCount < minDueApplicationCount {
			continue
		}
		statistics := &api.ReplyStatistics{ReplyRate: float64(row.AnsweredCount) / float64(row.DueCount)}
		if row.AnsweredCount > 0 {
			statistics.MedianReplySeconds = &row.MedianReplySeconds
		}
		statisticsByCompany[row.CompanyID] = statistics
	}
	return statisticsByCompany, nil
}

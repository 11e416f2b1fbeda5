package feed

import (
	"github.com/samber/lo"

	"zanat/server/internal/clock"
	"zanat/server/internal/db"
	"zanat/server/referencedata"
)

const (
	interactionPeriod      = 60 * clock.Day
	desiredTradeMultiplier = 2
)

// ComputeTradeWeights returns the non-zero weights by trade id. A desired trade with no history
// counts as one interaction, so a new seeker's feed already follows their profile.
func ComputeTradeWeights(interactionCounts []db.CountInteractionsByTradeRow, desiredTradeIDs []int) map[int]int {
	weights := map[int]int{}
	for _, row := range interactionCounts {
		weights[row.TradeID] = row.InteractionCount
	}
	for _, tradeID := range desiredTradeIDs {
		weights[tradeID] = desiredTradeMultiplier * max(weights[tradeID], 1)
	}
	return weights
}

// ComputeTradeMatches returns each trade's share of the total weight, in trade id order.
func ComputeTradeMatches(weights map[int]int) []float64 {
	totalWeight := lo.Sum(lo.Values(weights))
	matches := make([]float64, len(referencedata.Trades))
	for tradeID, weight := range weights {
		matches[tradeID-1] = float64(weight) / float64(totalWeight)
	}
	return matches
}

package feed

import (
	"math"
	"time"

	"zanat/server/internal/db"
	"zanat/server/internal/job"
	"zanat/server/internal/pagination"
)

// rankingCursor freezes every input of the score, so that later pages neither repeat nor skip a job.
type rankingCursor struct {
	RankedAt     time.Time      `json:"ranked_at" validate:"required"`
	TradeWeights map[int]int    `json:"weights" validate:"dive,keys,trade_id,endkeys,min=1,max=1000000000"`
	Lat          *float64       `json:"lat" validate:"omitnil,min=-90,max=90"`
	Lng          *float64       `json:"lng" validate:"omitnil,min=-180,max=180"`
	MinPay       *int           `json:"min_pay" validate:"omitnil,pay"`
	LastScore    float64        `json:"score"`
	LastKey      pagination.Key `json:"key"`
}

func newFirstPageCursor(viewer job.Viewer, tradeWeights map[int]int) rankingCursor {
	cursor := rankingCursor{
		RankedAt:     viewer.Now,
		TradeWeights: tradeWeights,
		MinPay:       viewer.Profile.MinPayAll,
		LastScore:    math.Inf(1),
		LastKey:      pagination.FirstKey,
	}
	if origin := viewer.GetOrigin(); origin != nil {
		cursor.Lat, cursor.Lng = &origin.Lat, &origin.Lng
	}
	return cursor
}

func (c rankingCursor) advanceTo(row db.RankFeedRow) rankingCursor {
	c.LastScore = row.Score
	c.LastKey = pagination.Key{Time: row.PublishedAt, ID: row.ID}
	return c
}

package feed_test

import (
	"bytes"
	"cmp"
	"math"
	"slices"
	"time"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"zanat/server/internal/api"
	"zanat/server/referencedata"
)

func computeTradeMatch(seeker seekerCase, tradeID int) float64 {
	weights := lo.CountValuesBy(seeker.viewedJobs, func(job api.Job) int { return job.TradeID })
	for _, desiredTradeID := range lo.FromPtr(seeker.profile).DesiredTrades {
		weights[desiredTradeID] = 2 * max(weights[desiredTradeID], 1)
	}
	return float64(weights[tradeID]) / float64(max(1, lo.Sum(lo.Values(weights))))
}

func getCityCentre(cityID int) [2]float64 {
	return [2]float64{referencedata.Cities[cityID-1].Lat, referencedata.Cities[cityID-1].Lng}
}

func computeProximity(seeker seekerCase, job api.Job) float64 {
	origin := seeker.position
	if origin == nil && seeker.profile != nil {
		origin = new(getCityCentre(seeker.profile.CityID))
	}
	if origin == nil {
		return 0
	}
	target := getCityCentre(job.CityID)
	if job.Lat != nil {
		target = [2]float64{*job.Lat, *job.Lng}
	}
	distanceKm := 111.195 * math.Hypot(target[0]-origin[0], (target[1]-origin[1])*math.Cos(origin[0]*math.Pi/180))
	return max(0, 1-distanceKm/50)
}

// computeScore is the specification's formula, written without the server's SQL.
func computeScore(seeker seekerCase, job api.Job, now time.Time) float64 {
	freshness := max(0, 1-now.Sub(*job.PublishedAt).Seconds()/(14*24*60*60))
	payFit := 0.0
	if minPay := lo.FromPtr(seeker.profile).MinPayAll; minPay == nil || lo.FromPtr(job.PayMax) >= *minPay {
		payFit = 1
	}
	// The conversions prevent a fused multiply-add, which would round equal scores differently than PostgreSQL.
	return float64(0.4*computeTradeMatch(seeker, job.TradeID)) + 0.25*computeProximity(seeker, job) +
		float64(0.2*freshness) + 0.15*payFit
}

func rankExhaustively(seeker seekerCase, jobs []api.Job, now time.Time) []uuid.UUID {
	visibleJobs := lo.Filter(jobs, func(job api.Job, _ int) bool {
		isInTrade := seeker.tradeID == nil || job.TradeID == *seeker.tradeID
		return isInTrade && !slices.Contains(seeker.blockedEmployerIDs, job.EmployerID)
	})
	slices.SortFunc(visibleJobs, func(first, second api.Job) int {
		return cmp.Or(
			cmp.Compare(computeScore(seeker, second, now), computeScore(seeker, first, now)),
			second.PublishedAt.Compare(*first.PublishedAt),
			bytes.Compare(second.ID[:], first.ID[:]),
		)
	})
	return lo.Map(visibleJobs, func(job api.Job, _ int) uuid.UUID { return job.ID })
}

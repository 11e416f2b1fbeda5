// Package ratelimit computes when a caller who reached a limit may continue.
package ratelimit

import (
	"time"

	"zanat/server/internal/api"
	"zanat/server/internal/apierror"
	"zanat/server/internal/clock"
)

// CheckDailyCount returns a rate_limited error until midnight if count has reached limit. itemName
// is the plural of what count counts, since clock.GetDayStart(now).
func CheckDailyCount(count, limit int, itemName string, now time.Time) error {
	if count < limit {
		return nil
	}
	retryAfter := clock.GetDayEnd(now).Sub(now)
	return apierror.NewRetryable(api.ErrorCodeRateLimited, retryAfter, "the limit is %d %s a day", limit, itemName)
}

// ComputeWindowDelay returns the time until a sliding window holds fewer than limit of eventTimes,
// which are sorted latest first.
func ComputeWindowDelay(eventTimes []time.Time, limit int, window time.Duration, now time.Time) time.Duration {
	if len(eventTimes) < limit {
		return 0
	}
	return max(0, eventTimes[limit-1].Add(window).Sub(now))
}

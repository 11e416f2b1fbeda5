package alert

import (
	"time"

	"zanat/server/internal/clock"
)

const (
	maxImmediateFiringsPerDay = 2
	maxFiringsPerDay          = 3
	morningDigestHour         = 8
	eveningDigestHour         = 19
)

// listDueTimes returns when a match found at now is due, indexed by its alert's firings so far today.
// A firing takes all of an alert's matches, so that count cannot rise while the match waits.
func listDueTimes(now time.Time) []time.Time {
	dueTimes := make([]time.Time, maxFiringsPerDay+1)
	for firingCount := range dueTimes {
		dueTimes[firingCount] = computeDueTime(now, firingCount)
	}
	return dueTimes
}

func computeDueTime(now time.Time, firingCount int) time.Time {
	if firingCount < maxImmediateFiringsPerDay {
		return now
	}
	year, month, day := now.In(clock.AlbaniaZone).Date()
	if firingCount < maxFiringsPerDay {
		for _, hour := range []int{morningDigestHour, eveningDigestHour} {
			if digestTime := time.Date(year, month, day, hour, 0, 0, 0, clock.AlbaniaZone); !digestTime.Before(now) {
				return digestTime
			}
		}
	}
	return time.Date(year, month, day+1, morningDigestHour, 0, 0, 0, clock.AlbaniaZone)
}

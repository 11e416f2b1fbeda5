// Package clock provides the injectable time source and Albania's calendar.
package clock

import (
	"time"
	_ "time/tzdata" // The static binary cannot rely on the host's zone database.

	"github.com/samber/lo"
)

// Day is 24 hours. Use GetDayStart and GetDayEnd for a calendar day.
const Day = 24 * time.Hour

// AlbaniaZone is the time zone of every calendar day and clock time in the product.
var AlbaniaZone = lo.Must(time.LoadLocation("Europe/Tirane"))

// Clock reports the current time.
type Clock interface {
	Now() time.Time
}

// System is the operating system's clock.
type System struct{}

// Now implements Clock.
func (System) Now() time.Time {
	return time.Now()
}

// GetDayStart returns the midnight in Albania that starts the day containing instant.
func GetDayStart(instant time.Time) time.Time {
	year, month, day := instant.In(AlbaniaZone).Date()
	return time.Date(year, month, day, 0, 0, 0, 0, AlbaniaZone)
}

// GetDayEnd returns the midnight in Albania that ends the day containing instant.
func GetDayEnd(instant time.Time) time.Time {
	return GetDayStart(instant).AddDate(0, 0, 1)
}

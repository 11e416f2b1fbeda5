package notification

import (
	"fmt"
	"time"

	"zanat/server/internal/clock"
	"zanat/server/internal/db"
)

var albanianMonthNames = []string{
	"janar", "shkurt", "mars", "prill", "maj", "qershor", "korrik", "gusht", "shtator", "tetor", "nëntor", "dhjetor",
}

// formatDate returns the day of instant in Albania, such as "12 January".
func formatDate(instant time.Time, locale db.Locale) string {
	localTime := instant.In(clock.AlbaniaZone)
	if locale == db.LocaleSq {
		return fmt.Sprintf("%d %s", localTime.Day(), albanianMonthNames[localTime.Month()-1])
	}
	return localTime.Format("2 January")
}

// formatTime returns the clock time of instant in Albania, such as "10:30".
func formatTime(instant time.Time) string {
	return instant.In(clock.AlbaniaZone).Format("15:04")
}

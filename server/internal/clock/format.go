package clock

import (
	"fmt"
	"time"

	"zanat/server/internal/api"
)

var albanianMonthNames = []string{
	"janar", "shkurt", "mars", "prill", "maj", "qershor", "korrik", "gusht", "shtator", "tetor", "nëntor", "dhjetor",
}

// FormatDate returns the day of instant in Albania, such as "12 January".
func FormatDate(instant time.Time, locale api.Locale) string {
	localTime := instant.In(AlbaniaZone)
	if locale == api.LocaleSq {
		return fmt.Sprintf("%d %s", localTime.Day(), albanianMonthNames[localTime.Month()-1])
	}
	return localTime.Format("2 January")
}

// FormatTime returns the clock time of instant in Albania, such as "10:30".
func FormatTime(instant time.Time) string {
	return instant.In(AlbaniaZone).Format("15:04")
}

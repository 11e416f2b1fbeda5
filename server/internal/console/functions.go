package console

import (
	"fmt"
	"html/template"
	"time"

	"zanat/server/internal/clock"
	"zanat/server/internal/db"
	"zanat/server/internal/moderation"
)

var reportReasons = []db.ReportReason{
	db.ReportReasonScam,
	db.ReportReasonAsksForMoney,
	db.ReportReasonDiscrimination,
	db.ReportReasonHarassment,
	db.ReportReasonWrongPay,
	db.ReportReasonAlreadyFilled,
	db.ReportReasonOther,
}

func listFunctions(serverClock clock.Clock) template.FuncMap {
	return template.FuncMap{
		"buildActionForm":   buildActionForm,
		"describeAction":    func(action db.ModeratorAction) actionDescription { return descriptionByAction[action] },
		"formatAge":         func(instant time.Time) string { return formatAge(serverClock.Now().Sub(instant)) },
		"formatCount":       moderation.FormatCount,
		"formatTime":        func(instant time.Time) string { return instant.In(clock.AlbaniaZone).Format("2 Jan 2006, 15:04") },
		"getModeratorEmail": getModeratorEmail,
		"getReasonLabel":    moderation.GetReasonLabel,
		"getResultText":     getResultText,
		"listReasons":       func() []db.ReportReason { return reportReasons },
		"pluralizeNoun":     moderation.PluralizeNoun,
		"parseReason":       func(reason string) db.ReportReason { return db.ReportReason(reason) },
	}
}

func formatAge(age time.Duration) string {
	switch {
	case age < time.Minute:
		return "just now"
	case age < time.Hour:
		return fmt.Sprintf("%d min ago", int(age.Minutes()))
	case age < clock.Day:
		return moderation.FormatCount(int(age.Hours()), "hour") + " ago"
	default:
		return moderation.FormatCount(int(age/clock.Day), "day") + " ago"
	}
}

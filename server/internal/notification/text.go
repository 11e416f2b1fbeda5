package notification

import (
	"strconv"
	"strings"

	"github.com/samber/lo"

	"zanat/server/internal/api"
	"zanat/server/internal/clock"
	"zanat/server/internal/db"
)

// template may contain the placeholders {count}, {date}, {job}, {preview}, {sender} and {time}.
type template struct {
	title string
	body  string
}

// templates is keyed by the notification kind, followed by the variant that getTemplateKey selects.
var templates = map[string]map[db.Locale]template{
	"alert_match": {
		db.LocaleSq: {"Punë e re për ty", "{job} te {sender}"},
		db.LocaleEn: {"New job for you", "{job} at {sender}"},
	},
	"alert_match.plural": {
		db.LocaleSq: {"{count} punë të reja për ty", "Përputhen me kërkimin që ke ruajtur."},
		db.LocaleEn: {"{count} new jobs for you", "They match your saved search."},
	},
	"interview.invited": {
		db.LocaleSq: {"Ftesë për intervistë", "{sender} të fton më {date}, ora {time}, për “{job}”."},
		db.LocaleEn: {"Interview invitation", "{sender} invites you on {date} at {time} for “{job}”."},
	},
	"interview.rescheduled": {
		db.LocaleSq: {"Intervista u ndryshua", "{sender} tani të fton më {date}, ora {time}, për “{job}”."},
		db.LocaleEn: {"Interview changed", "{sender} now invites you on {date} at {time} for “{job}”."},
	},
	"interview.confirmed": {
		db.LocaleSq: {"Intervista u konfirmua", "{sender} vjen më {date}, ora {time}, për “{job}”."},
		db.LocaleEn: {"Interview confirmed", "{sender} is coming on {date} at {time} for “{job}”."},
	},
	"interview.declined": {
		db.LocaleSq: {"Ftesa nuk u pranua", "{sender} nuk vjen dot më {date}, ora {time}, për “{job}”."},
		db.LocaleEn: {"Invitation declined", "{sender} can’t come on {date} at {time} for “{job}”."},
	},
	"interview.reminder": {
		db.LocaleSq: {"Intervista nis në orën {time}", "Ke intervistë me {sender} për “{job}”."},
		db.LocaleEn: {"Your interview is at {time}", "You’re meeting {sender} about “{job}”."},
	},
	"job_closed": {
		db.LocaleSq: {"Puna u mbyll", "{sender} nuk pranon më aplikime për “{job}”."},
		db.LocaleEn: {"Job closed", "{sender} is no longer taking applications for “{job}”."},
	},
	"job_expiring": {
		db.LocaleSq: {"Puna jote skadon së shpejti", "Rinovo “{job}” që të vazhdosh të marrësh aplikime."},
		db.LocaleEn: {"Your job expires soon", "Renew “{job}” to keep receiving applications."},
	},
	"message": {
		db.LocaleSq: {"{sender}", "{preview}"},
		db.LocaleEn: {"{sender}", "{preview}"},
	},
	"message.unnamed": {
		db.LocaleSq: {"Mesazh i ri", "{preview}"},
		db.LocaleEn: {"New message", "{preview}"},
	},
	"new_applicant": {
		db.LocaleSq: {"Kandidat i ri", "Ke një aplikim të ri për “{job}”."},
		db.LocaleEn: {"New applicant", "You have a new application for “{job}”."},
	},
	"new_applicant.plural": {
		db.LocaleSq: {"{count} kandidatë të rinj", "Ke aplikime të reja për “{job}”."},
		db.LocaleEn: {"{count} new applicants", "You have new applications for “{job}”."},
	},
	"stage_change.shortlisted": {
		db.LocaleSq: {"Je në listën e të përzgjedhurve", "{sender} të përzgjodhi për “{job}”."},
		db.LocaleEn: {"You’re on the shortlist", "{sender} shortlisted you for “{job}”."},
	},
	"stage_change.interview": {
		db.LocaleSq: {"Kalove në intervistë", "{sender} dëshiron të të intervistojë për “{job}”."},
		db.LocaleEn: {"You’ve got an interview", "{sender} wants to interview you for “{job}”."},
	},
	"stage_change.hired": {
		db.LocaleSq: {"Urime, u punësove!", "{sender} të zgjodhi për “{job}”."},
		db.LocaleEn: {"Congratulations, you’re hired!", "{sender} chose you for “{job}”."},
	},
	"stage_change.rejected": {
		db.LocaleSq: {"Përgjigje për aplikimin tënd", "{sender} nuk do të vazhdojë me aplikimin tënd për “{job}”."},
		db.LocaleEn: {"An update on your application", "{sender} isn’t moving forward with your application for “{job}”."},
	},
}

var hiddenJobTitleByLocale = map[db.Locale]string{db.LocaleSq: "Punë e hequr", db.LocaleEn: "Removed job"}

func composeText(payload api.NotificationPayload, locale db.Locale) (title, body string) {
	selected := templates[getTemplateKey(payload)][locale]
	startsAt := lo.FromPtr(payload.Interview).StartsAt
	replacer := strings.NewReplacer(
		"{count}", strconv.Itoa(lo.FromPtr(payload.Count)),
		"{date}", clock.FormatDate(startsAt, api.Locale(locale)),
		"{job}", lo.FromPtrOr(payload.JobTitle, hiddenJobTitleByLocale[locale]),
		"{preview}", lo.FromPtr(payload.MessagePreview),
		"{sender}", lo.FromPtr(payload.SenderName),
		"{time}", clock.FormatTime(startsAt),
	)
	return replacer.Replace(selected.title), replacer.Replace(selected.body)
}

func getTemplateKey(payload api.NotificationPayload) string {
	kind := string(payload.Kind)
	switch {
	case payload.Kind == api.NotificationKindStageChange:
		return kind + "." + string(lo.FromPtr(payload.Stage))
	case payload.Kind == api.NotificationKindInterview:
		return kind + "." + string(lo.FromPtr(payload.Interview).Event)
	case payload.Kind == api.NotificationKindMessage && payload.SenderName == nil:
		return kind + ".unnamed"
	case lo.FromPtr(payload.Count) > 1:
		return kind + ".plural"
	default:
		return kind
	}
}

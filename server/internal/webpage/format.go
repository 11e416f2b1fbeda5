package webpage

import (
	"fmt"
	"html/template"
	"regexp"
	"strings"
	"time"
	"unicode/utf16"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"golang.org/x/text/language"
	"golang.org/x/text/message"

	"zanat/server/internal/api"
	"zanat/server/internal/clock"
	"zanat/server/referencedata"
)

var (
	// coverPrefixes is in the order of the trade ids.
	coverPrefixes = []string{
		"restaurant", "cafe", "retail", "delivery", "hotel", "beauty", "construction", "warehouse", "call-centre", "office",
	}
	coverNumbers   = []int{1, 2, 3}
	monogramTones  = []string{"accent", "info", "warning", "danger", "success"}
	initialPattern = regexp.MustCompile(`[\p{L}\p{N}]`)
)

func listFunctions(locale api.Locale, stylesheet string) template.FuncMap {
	return template.FuncMap{
		"getLocale":     func() api.Locale { return locale },
		"getStylesheet": func() template.CSS { return template.CSS(stylesheet) },
		"translate":     func(key string, arguments ...any) string { return Translate(locale, key, arguments...) },
		"formatDate":    func(instant time.Time) string { return formatDate(locale, instant) },
		"formatPay":     func(payMin, payMax *int) string { return FormatPay(locale, payMin, payMax) },
		"getCityName":   func(cityID int) string { return GetCityName(locale, cityID) },
		"getTradeName":  func(tradeID int) string { return getTradeName(locale, tradeID) },
		"getInitials":   getInitials,
		"selectTone":    func(name string) string { return selectByHash(monogramTones, name) },
		"renderIcon":    renderIcon,
	}
}

// FormatPay returns a range such as "60,000–80,000", without the currency, or "" without figures.
func FormatPay(locale api.Locale, payMin, payMax *int) string {
	if payMin == nil || payMax == nil {
		return ""
	}
	printer := message.NewPrinter(language.Make(string(locale)))
	if *payMin == *payMax {
		return printer.Sprintf("%d", *payMin)
	}
	return printer.Sprintf("%d–%d", *payMin, *payMax)
}

// GetCityName returns the name of a city in locale.
func GetCityName(locale api.Locale, cityID int) string {
	city := referencedata.Cities[cityID-1]
	return lo.Ternary(locale == api.LocaleSq, city.NameSq, city.NameEn)
}

// GetTradeCoverPath returns the URL path of the cover that the app shows for a job without a photo.
func GetTradeCoverPath(tradeID int, jobID uuid.UUID) string {
	return fmt.Sprintf("/static/trades/%s-%d.webp", coverPrefixes[tradeID-1], selectByHash(coverNumbers, jobID.String()))
}

func getTradeName(locale api.Locale, tradeID int) string {
	trade := referencedata.Trades[tradeID-1]
	return lo.Ternary(locale == api.LocaleSq, trade.NameSq, trade.NameEn)
}

func formatDate(locale api.Locale, instant time.Time) string {
	return strings.ReplaceAll(clock.FormatDate(instant, locale), " ", "\u00a0")
}

// getInitials skips Albanian linking words, as in "Transporti i Veriut".
func getInitials(name string) string {
	words := lo.Without(strings.Fields(name), "i", "e", "të", "së", "dhe")
	initials := lo.Map(words, func(word string, _ int) string { return initialPattern.FindString(word) })
	return strings.ToUpper(strings.Join(lo.Slice(lo.Compact(initials), 0, 2), ""))
}

// selectByHash must select the same item as selectByHash in the app's lib/text.ts.
func selectByHash[Item any](items []Item, key string) Item {
	var hash uint32
	for _, codeUnit := range utf16.Encode([]rune(key)) {
		hash = hash*31 + uint32(codeUnit)
	}
	return items[hash%uint32(len(items))]
}

func renderIcon(name string) (template.HTML, error) {
	content, err := sharedFiles.ReadFile("icons/" + name + ".svg")
	return template.HTML(content), err
}

package webpage

import (
	"encoding/json"
	"fmt"
	"net/http"

	"github.com/samber/lo"
	"golang.org/x/text/language"

	"zanat/server/internal/api"
)

var textsByLocale = map[api.Locale]map[string]string{
	api.LocaleSq: readTexts("texts/sq.json"),
	api.LocaleEn: readTexts("texts/en.json"),
}

// Translate formats the text with key. It panics on an unknown key.
func Translate(locale api.Locale, key string, arguments ...any) string {
	format, exists := textsByLocale[locale][key]
	if !exists {
		panic(fmt.Sprintf("texts/%s.json has no key %q", locale, key))
	}
	return fmt.Sprintf(format, arguments...)
}

// NegotiateLocale reads the lang parameter, then Accept-Language. A browser that accepts neither
// language gets English. A client that names none, such as a link preview's crawler, gets Albanian.
func NegotiateLocale(request *http.Request) api.Locale {
	if locale := api.Locale(request.URL.Query().Get("lang")); locale.Valid() {
		return locale
	}
	tags, _, err := language.ParseAcceptLanguage(request.Header.Get("Accept-Language"))
	if err != nil || len(tags) == 0 {
		return api.LocaleSq
	}
	for _, tag := range tags {
		base, _ := tag.Base()
		if locale := api.Locale(base.String()); locale.Valid() {
			return locale
		}
	}
	return api.LocaleEn
}

func readTexts(filePath string) (texts map[string]string) {
	lo.Must0(json.Unmarshal(lo.Must(sharedFiles.ReadFile(filePath)), &texts))
	return texts
}

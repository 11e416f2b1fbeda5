package webpage

import (
	"io/fs"
	"net/http"
	"net/http/httptest"
	"testing"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"github.com/stretchr/testify/require"

	"zanat/server/internal/api"
	"zanat/server/referencedata"
)

func TestBothLocalesHaveSameKeys(t *testing.T) {
	t.Parallel()
	require.ElementsMatch(t, lo.Keys(textsByLocale[api.LocaleEn]), lo.Keys(textsByLocale[api.LocaleSq]))
}

func TestLocaleFollowsAcceptLanguage(t *testing.T) {
	t.Parallel()
	expectedByHeader := map[string]api.Locale{
		"":               api.LocaleSq,
		"sq-AL,en;q=0.8": api.LocaleSq,
		"it,sq;q=0.5":    api.LocaleSq,
		"sq;q=0.2,en-GB": api.LocaleEn,
		"it":             api.LocaleEn,
	}
	for header, expected := range expectedByHeader {
		request := httptest.NewRequest(http.MethodGet, "/terms", nil)
		request.Header.Set("Accept-Language", header)

		require.Equal(t, expected, NegotiateLocale(request), header)
	}
}

func TestLangParameterOverridesAcceptLanguage(t *testing.T) {
	t.Parallel()
	request := httptest.NewRequest(http.MethodGet, "/terms?lang=sq", nil)
	request.Header.Set("Accept-Language", "en")

	require.Equal(t, api.LocaleSq, NegotiateLocale(request))
}

func TestPayUsesGroupSeparatorOfLocale(t *testing.T) {
	t.Parallel()
	require.Equal(t, "60,000–80,000", FormatPay(api.LocaleEn, new(60_000), new(80_000)))
	require.Equal(t, "60\u00a0000–80\u00a0000", FormatPay(api.LocaleSq, new(60_000), new(80_000)))
}

func TestFixedPayIsOneFigure(t *testing.T) {
	t.Parallel()
	require.Equal(t, "60,000", FormatPay(api.LocaleEn, new(60_000), new(60_000)))
}

func TestEveryTradeHasCover(t *testing.T) {
	t.Parallel()
	for _, trade := range referencedata.Trades {
		_, err := fs.Stat(sharedFiles, GetTradeCoverPath(trade.ID, uuid.Max)[1:])

		require.NoError(t, err)
	}
}

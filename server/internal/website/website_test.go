package website_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/require"

	"zanat/server/dev/servertest"
)

func TestLegalPagesNameOperator(t *testing.T) {
	t.Parallel()
	environment := map[string]string{"OPERATOR_NAME": "Puna sh.p.k.", "OPERATOR_EMAIL": "info@puna.example"}
	browser := servertest.StartWithEnvironment(t, environment).OpenBrowser()

	for _, path := range []string{"/privacy?lang=sq", "/privacy?lang=en", "/terms?lang=sq", "/terms?lang=en"} {
		actual := browser.GetPage(t, path).Body

		require.Contains(t, actual, "Puna sh.p.k.", path)
		require.Contains(t, actual, "mailto:info@puna.example", path)
	}
}

func TestPagesAllowNoScript(t *testing.T) {
	t.Parallel()
	actual := servertest.Start(t).OpenBrowser().GetPage(t, "/terms").Header.Get("Content-Security-Policy")

	require.Contains(t, actual, "default-src 'none'")
	require.NotContains(t, actual, "script-src")
}

func TestPageOpensWithTrailingSlash(t *testing.T) {
	t.Parallel()

	require.Equal(t, http.StatusOK, servertest.Start(t).OpenBrowser().GetPage(t, "/delete-account/").Status)
}

func TestPageAnswersHeadRequest(t *testing.T) {
	t.Parallel()

	require.Equal(t, http.StatusOK, servertest.Start(t).Anonymous.Send(t, "HEAD /privacy", nil).Status)
}

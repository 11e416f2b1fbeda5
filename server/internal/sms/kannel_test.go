package sms_test

import (
	"net/http"
	"net/http/httptest"
	"net/url"
	"testing"

	"github.com/stretchr/testify/require"

	"zanat/server/internal/config"
	"zanat/server/internal/sms"
)

const phone = "+355692123456"

func startGateway(t *testing.T, status int) (gateway *httptest.Server, queries <-chan url.Values) {
	t.Helper()
	receivedQueries := make(chan url.Values, 1)
	gateway = httptest.NewServer(http.HandlerFunc(func(writer http.ResponseWriter, request *http.Request) {
		receivedQueries <- request.URL.Query()
		writer.WriteHeader(status)
	}))
	t.Cleanup(gateway.Close)
	return gateway, receivedQueries
}

func newSender(gateway *httptest.Server) *sms.KannelSender {
	return sms.NewKannelSender(config.Kannel{URL: gateway.URL, Username: "zanat", Password: "secret&1", Sender: "Zanat"})
}

func TestSenderPassesMessageAsQueryParameters(t *testing.T) {
	t.Parallel()
	gateway, queries := startGateway(t, http.StatusAccepted)
	expected := url.Values{
		"username": {"zanat"},
		"password": {"secret&1"},
		"from":     {"Zanat"},
		"to":       {phone},
		"text":     {"Kodi: 123456"},
		"validity": {"10"},
	}

	require.NoError(t, newSender(gateway).SendSms(t.Context(), phone, "Kodi: 123456"))

	require.Equal(t, expected, <-queries)
}

func TestRefusalIsReportedWithItsStatus(t *testing.T) {
	t.Parallel()
	gateway, _ := startGateway(t, http.StatusForbidden)

	require.ErrorContains(t, newSender(gateway).SendSms(t.Context(), phone, "Kodi"), "403")
}

func TestConnectionErrorOmitsCredentialsAndMessage(t *testing.T) {
	t.Parallel()
	gateway, _ := startGateway(t, http.StatusAccepted)
	gateway.Close()

	err := newSender(gateway).SendSms(t.Context(), phone, "Kodi")

	require.Error(t, err)
	require.NotRegexp(t, "secret|692123456|Kodi", err.Error())
}

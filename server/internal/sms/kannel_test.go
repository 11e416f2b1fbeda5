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

func startGateway(t *testing.T, status int) (gateway *httptest.Server, requestURLs <-chan *url.URL) {
	t.Helper()
	receivedURLs := make(chan *url.URL, 1)
	gateway = httptest.NewServer(http.HandlerFunc(func(writer http.ResponseWriter, request *http.Request) {
		receivedURLs <- request.URL
		writer.WriteHeader(status)
	}))
	t.Cleanup(gateway.Close)
	return gateway, receivedURLs
}

func newSender(gateway *httptest.Server) *sms.KannelSender {
	return sms.NewKannelSender(config.Kannel{URL: gateway.URL, Username: "zanat", Password: "secret&1", Sender: "Zanat"})
}

func TestSenderPassesMessageAsQueryParameters(t *testing.T) {
	t.Parallel()
	gateway, requestURLs := startGateway(t, http.StatusAccepted)
	expected := url.Values{
		"username": {"zanat"},
		"password": {"secret&1"},
		"from":     {"Zanat"},
		"to":       {phone},
		"text":     {"Kodi: 123456"},
		"validity": {"10"},
	}

	require.NoError(t, newSender(gateway).SendSms(t.Context(), phone, "Kodi: 123456"))

	require.Equal(t, expected, (<-requestURLs).Query())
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

func TestTrailingSlashOfGatewayURLIsIgnored(t *testing.T) {
	t.Parallel()
	gateway, requestURLs := startGateway(t, http.StatusAccepted)
	sender := sms.NewKannelSender(config.Kannel{URL: gateway.URL + "/cgi-bin/sendsms/"})

	require.NoError(t, sender.SendSms(t.Context(), phone, "Kodi"))

	require.Equal(t, "/cgi-bin/sendsms", (<-requestURLs).Path)
}

func TestGatewayURLKeepsItsParameters(t *testing.T) {
	t.Parallel()
	gateway, requestURLs := startGateway(t, http.StatusAccepted)
	sender := sms.NewKannelSender(config.Kannel{URL: gateway.URL + "/cgi-bin/sendsms?smsc=carrier"})

	require.NoError(t, sender.SendSms(t.Context(), phone, "Kodi"))

	require.Equal(t, "carrier", (<-requestURLs).Query().Get("smsc"))
}

//go:build faults

package faults

import (
	"io"
	"net"
	"net/http"
	"net/http/httptest"
	"net/netip"
	"sync"
	"sync/atomic"
	"testing"

	"zanat/server/dev/fake"
)

// smsGateway stands in for Kannel's sendsms interface.
type smsGateway struct {
	fake.SmsSender

	url          string
	requestCount atomic.Int64
	hangMutex    sync.RWMutex
}

func startSmsGateway(t *testing.T) *smsGateway {
	t.Helper()
	gateway := &smsGateway{}
	listener := httptest.NewServer(gateway)
	t.Cleanup(listener.Close)
	gateway.url = listener.URL + "/cgi-bin/sendsms"
	return gateway
}

func (g *smsGateway) ServeHTTP(writer http.ResponseWriter, request *http.Request) {
	g.requestCount.Add(1)
	g.hangMutex.RLock()
	defer g.hangMutex.RUnlock()
	ctx, query := request.Context(), request.URL.Query()
	if ctx.Err() != nil || g.SendSms(ctx, query.Get("to"), query.Get("text")) != nil {
		writer.WriteHeader(http.StatusServiceUnavailable)
		return
	}
	writer.WriteHeader(http.StatusAccepted)
}

// blockRequests makes every request hang until unblock is called or the test ends.
func (g *smsGateway) blockRequests(t *testing.T) (unblock func()) {
	t.Helper()
	g.hangMutex.Lock()
	unblock = sync.OnceFunc(g.hangMutex.Unlock)
	t.Cleanup(unblock)
	return unblock
}

// hangingMailRelay accepts SMTP connections and never answers.
type hangingMailRelay struct {
	address netip.AddrPort
	// timeoutCount is the number of connections that the server has given up on.
	timeoutCount atomic.Int64
}

func startHangingMailRelay(t *testing.T) *hangingMailRelay {
	t.Helper()
	relay := &hangingMailRelay{}
	relay.address = startListener(t, func(connection net.Conn) {
		_, _ = io.Copy(io.Discard, connection)
		relay.timeoutCount.Add(1)
	})
	return relay
}

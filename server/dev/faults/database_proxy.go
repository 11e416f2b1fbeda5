// Package faults injects failures into a server's connections. Its tests, which need the build tag
// "faults", are `npm run test:faults`.
package faults

import (
	"bytes"
	"io"
	"net"
	"net/url"
	"sync"
	"sync/atomic"
	"testing"

	"github.com/jackc/pgx/v5/pgconn"
	"github.com/stretchr/testify/require"
)

const maxChunkBytes = 32 << 10

// DatabaseFault reports whether a client loses its connection when it sends chunk. PostgreSQL still
// receives the chunk, so the client cannot know whether its statement ran.
type DatabaseFault func(chunk []byte) bool

// DropNoTraffic is the DatabaseFault of a healthy network.
func DropNoTraffic([]byte) bool { return false }

// DropAllTraffic is the DatabaseFault of an unreachable database.
func DropAllTraffic([]byte) bool { return true }

// DropEveryNthMatch returns a DatabaseFault for every interval-th chunk that contains text.
func DropEveryNthMatch(interval int64, text string) DatabaseFault {
	var matchCount atomic.Int64
	return func(chunk []byte) bool {
		return bytes.Contains(chunk, []byte(text)) && matchCount.Add(1)%interval == 0
	}
}

// DatabaseProxy forwards loopback connections to PostgreSQL. Its faults affect no other connection.
type DatabaseProxy struct {
	// URL leads to the database through the proxy.
	URL string

	upstream *pgconn.Config
	fault    atomic.Pointer[DatabaseFault]
	clients  sync.Map
}

// StartDatabaseProxy runs a proxy for databaseURL until the test ends.
func StartDatabaseProxy(t testing.TB, databaseURL string) *DatabaseProxy {
	t.Helper()
	upstream, err := pgconn.ParseConfig(databaseURL)
	require.NoError(t, err)
	proxyURL, err := url.Parse(databaseURL)
	require.NoError(t, err)
	proxy := &DatabaseProxy{upstream: upstream}
	proxy.SetFault(DropNoTraffic)

	proxyURL.Host = startListener(t, proxy.forwardConnection).String()
	// A DatabaseFault reads the traffic, so it must not be encrypted.
	proxyURL.RawQuery = "sslmode=disable"
	proxy.URL = proxyURL.String()
	return proxy
}

// SetFault applies fault to open and future connections.
func (p *DatabaseProxy) SetFault(fault DatabaseFault) {
	p.fault.Store(&fault)
}

// DropConnections closes every open connection, idle ones included.
func (p *DatabaseProxy) DropConnections() {
	for client := range p.clients.Range {
		client.(net.Conn).Close()
	}
}

func (p *DatabaseProxy) forwardConnection(client net.Conn) {
	network, address := pgconn.NetworkAddress(p.upstream.Host, p.upstream.Port)
	upstream, err := net.Dial(network, address)
	if err != nil {
		return
	}
	defer upstream.Close()
	p.clients.Store(client, nil)
	defer p.clients.Delete(client)
	go func() {
		defer client.Close()
		_, _ = io.Copy(client, upstream)
	}()
	p.forwardRequests(client, upstream)
}

func (p *DatabaseProxy) forwardRequests(client, upstream net.Conn) {
	buffer := make([]byte, maxChunkBytes)
	for {
		byteCount, err := client.Read(buffer)
		if err != nil {
			return
		}
		if shouldDrop := *p.fault.Load(); shouldDrop(buffer[:byteCount]) {
			client.Close()
		}
		if _, err := upstream.Write(buffer[:byteCount]); err != nil {
			return
		}
	}
}

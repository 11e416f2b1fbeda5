package faults

import (
	"net"
	"net/netip"
	"testing"

	"github.com/stretchr/testify/require"
)

// startListener serves a free loopback port until the test ends. It closes a connection when serveConnection returns.
func startListener(t testing.TB, serveConnection func(net.Conn)) netip.AddrPort {
	t.Helper()
	listener, err := net.Listen("tcp", "127.0.0.1:0")
	require.NoError(t, err)
	t.Cleanup(func() { listener.Close() })
	go func() {
		for {
			connection, err := listener.Accept()
			if err != nil {
				return
			}
			go func() {
				defer connection.Close()
				serveConnection(connection)
			}()
		}
	}()
	return netip.MustParseAddrPort(listener.Addr().String())
}

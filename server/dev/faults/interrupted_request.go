package faults

import (
	"bufio"
	"fmt"
	"io"
	"net"
	"net/http"
	"strings"
	"testing"

	"github.com/stretchr/testify/require"

	"zanat/server/dev/apiclient"
)

// SendInterruptedRequest declares the whole length of body, and ends the stream after half of it.
func SendInterruptedRequest(t testing.TB, client apiclient.Client, route string, body apiclient.RawBody) apiclient.Response {
	t.Helper()
	address := strings.TrimPrefix(client.BaseURL, "http://")
	connection, err := net.Dial("tcp", address)
	require.NoError(t, err)
	defer connection.Close()

	_, err = fmt.Fprintf(connection,
		"%s HTTP/1.1\r\nHost: %s\r\nAuthorization: Bearer %s\r\nContent-Type: %s\r\nContent-Length: %d\r\n\r\n%s",
		route, address, client.Token, body.ContentType, len(body.Content), body.Content[:len(body.Content)/2])
	require.NoError(t, err)
	require.NoError(t, connection.(*net.TCPConn).CloseWrite())

	response, err := http.ReadResponse(bufio.NewReader(connection), nil)
	require.NoError(t, err)
	defer response.Body.Close()
	content, err := io.ReadAll(response.Body)
	require.NoError(t, err)
	return apiclient.Response{Status: response.StatusCode, Header: response.Header, Body: content}
}

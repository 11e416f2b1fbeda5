package httpserver

import (
	"bufio"
	"context"
	"errors"
	"fmt"
	"io"
	"net"
	"net/http"
	"testing"
	"testing/synctest"
	"time"

	"github.com/go-chi/chi/v5"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

// pipeListener accepts in-memory connections, whose deadlines follow synctest's simulated time.
type pipeListener chan net.Conn

func (l pipeListener) Accept() (net.Conn, error) {
	if connection, isOpen := <-l; isOpen {
		return connection, nil
	}
	return nil, net.ErrClosed
}

func (l pipeListener) Close() error {
	close(l)
	return nil
}

func (l pipeListener) Addr() net.Addr {
	return &net.TCPAddr{}
}

// slowRequest sends its body one byte at a time, to a handler that then works for processingDuration.
type slowRequest struct {
	path               string
	byteCount          int
	byteInterval       time.Duration
	processingDuration time.Duration
}

func (r slowRequest) ServeHTTP(writer http.ResponseWriter, request *http.Request) {
	if _, err := io.ReadAll(request.Body); err != nil {
		writeError(writer, request, err)
		return
	}
	select {
	case <-time.After(r.processingDuration):
		writer.WriteHeader(http.StatusNoContent)
	case <-request.Context().Done():
		writeError(writer, request, request.Context().Err())
	}
}

func (r slowRequest) writeRequest(ctx context.Context, connection net.Conn) {
	_, err := fmt.Fprintf(connection, "POST %s HTTP/1.1\r\nHost: test\r\nContent-Length: %d\r\n\r\n", r.path, r.byteCount)
	for index := 0; index < r.byteCount && err == nil; index++ {
		select {
		case <-time.After(r.byteInterval):
			_, err = connection.Write([]byte{0})
		case <-ctx.Done():
			return
		}
	}
}

// getResponseStatus sends request, on simulated time, to a server with the production timeouts.
func getResponseStatus(t *testing.T, request slowRequest) (status int) {
	t.Helper()
	router := chi.NewRouter()
	router.With(limitRequest).Method(http.MethodPost, request.path, request)
	synctest.Test(t, func(t *testing.T) {
		clientConnection, serverConnection := net.Pipe()
		server, listener := newServer("", router), make(pipeListener, 1)
		listener <- serverConnection
		go func() { assert.ErrorIs(t, server.Serve(listener), http.ErrServerClosed) }()
		go request.writeRequest(t.Context(), clientConnection)

		response, err := http.ReadResponse(bufio.NewReader(clientConnection), nil)

		require.NoError(t, errors.Join(err, clientConnection.Close(), server.Shutdown(t.Context())))
		defer response.Body.Close()
		status = response.StatusCode
	})
	return status
}

func TestUploadContinuesWhileDataArrives(t *testing.T) {
	t.Parallel()
	request := slowRequest{path: "/media", byteCount: 30, byteInterval: 59 * time.Second}

	require.Equal(t, http.StatusNoContent, getResponseStatus(t, request))
}

func TestUploadThatStallsForOneMinuteTimesOut(t *testing.T) {
	t.Parallel()
	request := slowRequest{path: "/media", byteCount: 1, byteInterval: 61 * time.Second}

	require.Equal(t, http.StatusRequestTimeout, getResponseStatus(t, request))
}

func TestUploadTimesOutAfterThirtyMinutes(t *testing.T) {
	t.Parallel()
	request := slowRequest{path: "/media", byteCount: 31, byteInterval: 59 * time.Second}

	require.Equal(t, http.StatusRequestTimeout, getResponseStatus(t, request))
}

func TestUploadProcessingMayExceedIdleTimeout(t *testing.T) {
	t.Parallel()
	request := slowRequest{path: "/media", byteCount: 1, processingDuration: 5 * time.Minute}

	require.Equal(t, http.StatusNoContent, getResponseStatus(t, request))
}

func TestOtherBodyTimesOutAfterThirtySeconds(t *testing.T) {
	t.Parallel()
	request := slowRequest{path: "/reports", byteCount: 31, byteInterval: time.Second}

	require.Equal(t, http.StatusRequestTimeout, getResponseStatus(t, request))
}

func TestOtherRequestIsCancelledAfterFifteenSeconds(t *testing.T) {
	t.Parallel()
	request := slowRequest{path: "/reports", processingDuration: 16 * time.Second}

	require.Equal(t, http.StatusServiceUnavailable, getResponseStatus(t, request))
}

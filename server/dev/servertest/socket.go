package servertest

import (
	"context"
	"encoding/json"
	"testing"
	"time"

	"github.com/coder/websocket"
	"github.com/coder/websocket/wsjson"
	"github.com/stretchr/testify/require"

	"zanat/server/dev/apiclient"
	"zanat/server/internal/api"
)

const eventTimeout = 30 * time.Second

// Socket is an authenticated WebSocket. The test fails if an awaited event violates openapi.yaml.
type Socket struct {
	API apiclient.Socket
}

// OpenSocket connects the user until the test ends.
func (u User) OpenSocket(t testing.TB) Socket {
	t.Helper()
	socket, err := u.API.OpenSocket(t.Context())
	require.NoError(t, err)
	// The error only reports a socket that is closed already.
	t.Cleanup(func() { _ = socket.Connection.CloseNow() })
	return Socket{API: socket}
}

// WriteFrame sends frame as JSON.
func (s Socket) WriteFrame(t testing.TB, frame any) {
	t.Helper()
	require.NoError(t, wsjson.Write(t.Context(), s.API.Connection, frame))
}

// SendMessage returns the acknowledgement of frame, or its error event.
func (s Socket) SendMessage(t testing.TB, frame api.MessageSendFrame) apiclient.Event {
	t.Helper()
	s.WriteFrame(t, frame)
	return s.WaitForEvent(t, "message:ack", "error")
}

// WaitForEvent returns the next event that has one of eventTypes, and discards those before it.
func (s Socket) WaitForEvent(t testing.TB, eventTypes ...string) apiclient.Event {
	t.Helper()
	ctx, cancel := context.WithTimeout(t.Context(), eventTimeout)
	defer cancel()
	event, err := s.API.WaitForEvent(ctx, eventTypes...)
	require.NoError(t, err, "waiting for %v", eventTypes)

	var value any
	require.NoError(t, json.Unmarshal(event.Content, &value))
	require.NoError(t, LoadContract().Components.Schemas["ServerEvent"].Value.VisitJSON(value))
	return event
}

// WaitForClose discards events until the server closes the socket, and returns the close code.
func (s Socket) WaitForClose(t testing.TB) websocket.StatusCode {
	t.Helper()
	ctx, cancel := context.WithTimeout(t.Context(), eventTimeout)
	defer cancel()
	_, err := s.API.WaitForEvent(ctx)
	require.NoError(t, ctx.Err(), "the socket stayed open")
	return websocket.CloseStatus(err)
}

package servertest

import (
	"testing"

	"github.com/coder/websocket"
	"github.com/coder/websocket/wsjson"
	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"zanat/server/internal/api"
)

// CreateChatMessage sends one message, which must be accepted, on a socket of its own.
func (u User) CreateChatMessage(t testing.TB, jobID, seekerID uuid.UUID, body string) api.Message {
	t.Helper()
	ctx := t.Context()
	connection, response, err := websocket.Dial(ctx, u.API.BaseURL+"/ws", nil)
	require.NoError(t, err)
	if response.Body != nil {
		defer response.Body.Close()
	}
	defer func() { require.NoError(t, connection.CloseNow()) }()
	require.NoError(t, wsjson.Write(ctx, connection, api.AuthenticateFrame{Type: "session:authenticate", Token: u.API.Token}))
	frame := api.MessageSendFrame{Type: "message:send", ID: uuid.New(), JobID: jobID, SeekerID: seekerID, Body: body}
	require.NoError(t, wsjson.Write(ctx, connection, frame))

	var event api.MessageAckEvent
	for event.Type != "message:ack" {
		require.NoError(t, wsjson.Read(ctx, connection, &event))
		require.NotEqual(t, "error", string(event.Type))
	}
	return event.Message
}

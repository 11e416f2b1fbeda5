package apiclient

import (
	"context"
	"encoding/json"
	"errors"
	"slices"

	"github.com/coder/websocket"
	"github.com/coder/websocket/wsjson"
	"github.com/google/uuid"

	"zanat/server/internal/api"
)

// Socket is a client's end of the WebSocket.
type Socket struct {
	Connection *websocket.Conn
}

// Event has the fields of every api.ServerEvent. Those that its type lacks are zero.
type Event struct {
	Type         string               `json:"type"`
	Message      api.Message          `json:"message"`
	Conversation api.Conversation     `json:"conversation"`
	Kind         api.NotificationKind `json:"kind"`
	Problem      api.Problem          `json:"problem"`
	MessageID    uuid.UUID            `json:"message_id"`
	// Content is the frame as it was received.
	Content []byte `json:"-"`
}

// OpenSocket connects, authenticates with the client's token and waits for `session:ready`.
func (c Client) OpenSocket(ctx context.Context) (Socket, error) {
	connection, response, err := websocket.Dial(ctx, c.BaseURL+"/ws", &websocket.DialOptions{HTTPClient: c.HTTPClient})
	if err != nil {
		return Socket{}, err
	}
	if response.Body != nil {
		defer response.Body.Close()
	}
	socket := Socket{Connection: connection}
	frame := api.AuthenticateFrame{Type: api.AuthenticateFrameTypeSessionAuthenticate, Token: c.Token}
	if _, err := socket.ExchangeFrame(ctx, frame, "session:ready"); err != nil {
		return Socket{}, errors.Join(err, connection.CloseNow())
	}
	return socket, nil
}

// WaitForEvent returns the next event that has one of eventTypes, and discards those before it.
func (s Socket) WaitForEvent(ctx context.Context, eventTypes ...string) (Event, error) {
	for {
		_, content, err := s.Connection.Read(ctx)
		if err != nil {
			return Event{}, err
		}
		event := Event{Content: content}
		if err := json.Unmarshal(content, &event); err != nil || slices.Contains(eventTypes, event.Type) {
			return event, err
		}
	}
}

// ExchangeFrame sends frame and returns the next event of replyType, or the next error event.
func (s Socket) ExchangeFrame(ctx context.Context, frame any, replyType string) (Event, error) {
	if err := wsjson.Write(ctx, s.Connection, frame); err != nil {
		return Event{}, err
	}
	return s.WaitForEvent(ctx, replyType, "error")
}

// BuildMessageFrame returns a `message:send` frame with a new id.
func BuildMessageFrame(jobID, seekerID uuid.UUID, body string) api.MessageSendFrame {
	return api.MessageSendFrame{
		Type:     api.MessageSendFrameTypeMessageSend,
		ID:       uuid.New(),
		JobID:    jobID,
		SeekerID: seekerID,
		Body:     body,
	}
}

package realtime

import (
	"context"
	"net/http"
	"sync"

	"github.com/coder/websocket"
	"github.com/jackc/pgx/v5"

	"zanat/server/internal/api"
	"zanat/server/internal/session"
)

// Chat handles the chat frames and builds the chat events. Each context carries the socket's session.
type Chat interface {
	SendMessage(ctx context.Context, frame api.MessageSendFrame) (api.Message, error)
	MarkMessagesRead(ctx context.Context, frame api.MessageReadFrame) error
	LoadChatEvent(ctx context.Context, signal Signal) (any, error)
}

// Options holds what a Hub needs.
type Options struct {
	// ConnectionConfig opens the dedicated LISTEN connection.
	ConnectionConfig *pgx.ConnConfig
	Authenticator    session.Authenticator
	Chat             Chat
}

// Hub holds the sockets of one replica.
type Hub struct {
	options  Options
	registry registry

	// lifetime is the parent context of the listener and of every socket.
	lifetime   context.Context
	cancel     context.CancelCauseFunc
	goroutines sync.WaitGroup
}

// StartHub returns a hub that is listening for signals. The caller must call Close.
func StartHub(ctx context.Context, options Options) (*Hub, error) {
	hub := &Hub{options: options}
	connection, err := hub.openListener(ctx)
	if err != nil {
		return nil, err
	}
	hub.lifetime, hub.cancel = context.WithCancelCause(context.WithoutCancel(ctx))
	hub.goroutines.Go(func() { hub.runListener(hub.lifetime, connection) })
	return hub, nil
}

// Close closes every socket with a close frame and stops listening.
func (h *Hub) Close() {
	h.cancel(errShuttingDown)
	h.goroutines.Wait()
}

// CountSockets returns the number of authenticated sockets.
func (h *Hub) CountSockets() int {
	return h.registry.countSockets()
}

// ServeHTTP upgrades the request to a WebSocket.
func (h *Hub) ServeHTTP(writer http.ResponseWriter, request *http.Request) {
	// Any origin is safe, because the credential is in the first frame and never in a cookie.
	connection, err := websocket.Accept(writer, request, &websocket.AcceptOptions{OriginPatterns: []string{"*"}})
	if err != nil {
		// Accept has written the error response.
		return
	}
	connection.SetReadLimit(maxFrameBytes)
	// Returning now frees the request and the middleware's gzip writer, which is larger than a socket.
	h.goroutines.Go(func() { h.serveSocket(connection) })
}

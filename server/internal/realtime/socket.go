package realtime

import (
	"context"
	"encoding/json"
	"errors"
	"log/slog"
	"runtime/debug"
	"time"

	"github.com/coder/websocket"
	"github.com/coder/websocket/wsjson"

	"zanat/server/internal/api"
	"zanat/server/internal/apierror"
	"zanat/server/internal/session"
)

// StatusUnauthenticated is the close code for a token that is invalid, expired or revoked.
const StatusUnauthenticated websocket.StatusCode = 4401

const (
	// The largest valid frame is a message of 2,000 characters that are all escaped as surrogate pairs.
	maxFrameBytes         = 32 << 10
	maxQueuedSignalCount  = 256
	authenticationTimeout = 15 * time.Second
	idleTimeout           = 75 * time.Second
	writeTimeout          = 15 * time.Second
)

// The reasons for which the server closes a socket.
var (
	errShuttingDown    = websocket.CloseError{Code: websocket.StatusGoingAway, Reason: "the server is shutting down"}
	errSlowClient      = websocket.CloseError{Code: websocket.StatusPolicyViolation, Reason: "the event queue is full"}
	errUnauthenticated = websocket.CloseError{Code: StatusUnauthenticated, Reason: "the token is invalid or revoked"}
	errUnavailable     = websocket.CloseError{Code: websocket.StatusTryAgainLater, Reason: "events are unavailable"}
)

type socket struct {
	connection *websocket.Conn
	session    session.Session
	signals    chan *Signal
	// disconnect closes the socket without blocking. A websocket.CloseError selects the close code.
	disconnect context.CancelCauseFunc
}

// serveSocket writes events on this goroutine and reads frames on a second one, until either fails.
func (h *Hub) serveSocket(connection *websocket.Conn) {
	ctx, disconnect := context.WithCancelCause(h.lifetime)
	client := &socket{connection: connection, signals: make(chan *Signal, maxQueuedSignalCount), disconnect: disconnect}
	closed := make(chan struct{})
	context.AfterFunc(ctx, func() {
		defer close(closed)
		closeError := selectCloseError(context.Cause(ctx))
		connection.Close(closeError.Code, closeError.Reason)
	})

	client.runUntilError(func() error {
		defer h.registry.removeSocket(client)
		if err := h.authenticateSocket(ctx, client); err != nil {
			return err
		}
		ctx := session.NewContext(ctx, client.session)
		h.goroutines.Go(func() { client.runUntilError(func() error { return h.answerFrames(ctx, client) }) })
		return h.forwardSignals(ctx, client)
	})
	<-closed
}

func (h *Hub) authenticateSocket(ctx context.Context, client *socket) error {
	content, err := client.readFrame(authenticationTimeout)
	if err != nil {
		return err
	}
	var frame api.AuthenticateFrame
	if json.Unmarshal(content, &frame) != nil || !frame.Type.Valid() {
		return errUnauthenticated
	}
	if client.session, err = h.options.Authenticator.AuthenticateToken(ctx, frame.Token); err != nil {
		return err
	}
	if err := h.registry.addSocket(client); err != nil {
		return err
	}
	// A revocation between the first check and addSocket reached no socket.
	if _, err := h.options.Authenticator.AuthenticateToken(ctx, frame.Token); err != nil {
		return err
	}
	return client.writeEvent(api.SignalEvent{Type: api.SignalEventTypeSessionReady})
}

func selectCloseError(cause error) websocket.CloseError {
	if closeError, isCloseError := errors.AsType[websocket.CloseError](cause); isCloseError {
		return closeError
	}
	if apierror.BuildProblem(cause).Code == api.ErrorCodeUnauthenticated {
		return errUnauthenticated
	}
	return errUnavailable
}

// runUntilError disconnects the socket when operation returns. It also recovers a panic, because
// the router's middleware does not cover a socket's goroutines.
func (s *socket) runUntilError(operation func() error) {
	defer func() {
		if value := recover(); value != nil {
			slog.Error("socket panicked", "value", value, "stack", string(debug.Stack()))
			s.disconnect(errUnavailable)
		}
	}()
	s.disconnect(operation())
}

func (s *socket) receiveSignal(signal *Signal) {
	if signal.Type == SignalSessionRevoked {
		if signal.SessionID == s.session.ID {
			s.disconnect(errUnauthenticated)
		}
		return
	}
	select {
	case s.signals <- signal:
	default:
		s.disconnect(errSlowClient)
	}
}

// readFrame and writeEvent do not take the socket's context: canceling a read or a write drops the
// connection before the close frame is sent.
func (s *socket) readFrame(timeout time.Duration) ([]byte, error) {
	ctx, cancel := context.WithTimeout(context.Background(), timeout)
	defer cancel()
	_, content, err := s.connection.Read(ctx)
	return content, err
}

func (s *socket) writeEvent(event any) error {
	ctx, cancel := context.WithTimeout(context.Background(), writeTimeout)
	defer cancel()
	return wsjson.Write(ctx, s.connection, event)
}

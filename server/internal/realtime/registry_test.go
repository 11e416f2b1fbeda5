package realtime

import (
	"context"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"zanat/server/internal/session"
)

// addTestSocket registers a socket that nothing drains. The context ends when it is disconnected.
func addTestSocket(t *testing.T, sockets *registry, userID uuid.UUID) (*socket, context.Context) {
	t.Helper()
	ctx, disconnect := context.WithCancelCause(t.Context())
	added := &socket{
		session:    session.Session{UserID: userID},
		signals:    make(chan *Signal, maxQueuedSignalCount),
		disconnect: disconnect,
	}
	require.NoError(t, sockets.addSocket(added))
	return added, ctx
}

func TestSlowClientIsDisconnected(t *testing.T) {
	t.Parallel()
	var sockets registry
	sockets.acceptSockets()
	userID := uuid.New()
	_, slowContext := addTestSocket(t, &sockets, userID)

	for range maxQueuedSignalCount + 1 {
		sockets.dispatchSignal(&Signal{Type: SignalPushQueued, UserIDs: []uuid.UUID{userID}})
	}

	require.ErrorIs(t, context.Cause(slowContext), errSlowClient)
}

func TestSlowClientAffectsNoOtherSocket(t *testing.T) {
	t.Parallel()
	var sockets registry
	sockets.acceptSockets()
	userID := uuid.New()
	addTestSocket(t, &sockets, userID)
	fastSocket, fastContext := addTestSocket(t, &sockets, userID)

	for range maxQueuedSignalCount + 1 {
		sockets.dispatchSignal(&Signal{Type: SignalPushQueued, UserIDs: []uuid.UUID{userID}})
		<-fastSocket.signals
	}

	require.NoError(t, fastContext.Err())
}

func TestSignalSkipsOtherUsers(t *testing.T) {
	t.Parallel()
	var sockets registry
	sockets.acceptSockets()
	otherSocket, _ := addTestSocket(t, &sockets, uuid.New())

	sockets.dispatchSignal(&Signal{Type: SignalPushQueued, UserIDs: []uuid.UUID{uuid.New()}})

	require.Empty(t, otherSocket.signals)
}

func TestSocketIsRefusedWhileListenerIsDisconnected(t *testing.T) {
	t.Parallel()
	var sockets registry
	sockets.acceptSockets()

	sockets.rejectSockets()

	require.ErrorIs(t, sockets.addSocket(&socket{}), errUnavailable)
}

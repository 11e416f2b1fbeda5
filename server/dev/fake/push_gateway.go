package fake

import (
	"context"
	"errors"
	"sync"
	"sync/atomic"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"zanat/server/internal/api"
	"zanat/server/internal/postgres"
	"zanat/server/internal/push"
)

// PushGateway records what the real gateway accepts, so the app receives what the tests inspect.
type PushGateway struct {
	// IsUnreachable makes Send fail.
	IsUnreachable atomic.Bool

	mutex    sync.Mutex
	messages []push.Message
}

// WrapQueueGateway is the app.Dependencies.NewPushGateway of every replica that records here.
func (g *PushGateway) WrapQueueGateway(database *postgres.Database) push.Gateway {
	return recordingGateway{Gateway: push.NewQueueGateway(database), recorder: g}
}

// ListPushes returns everything that was sent to userID, oldest first.
func (g *PushGateway) ListPushes(userID uuid.UUID) []api.Push {
	g.mutex.Lock()
	defer g.mutex.Unlock()
	return lo.FilterMap(g.messages, func(message push.Message, _ int) (api.Push, bool) {
		return message.Content, message.RecipientID == userID
	})
}

type recordingGateway struct {
	push.Gateway

	recorder *PushGateway
}

func (g recordingGateway) Send(ctx context.Context, messages []push.Message) error {
	if g.recorder.IsUnreachable.Load() {
		return errors.New("the fake push gateway is unreachable")
	}
	if err := g.Gateway.Send(ctx, messages); err != nil {
		return err
	}
	g.recorder.mutex.Lock()
	defer g.recorder.mutex.Unlock()
	g.recorder.messages = append(g.recorder.messages, messages...)
	return nil
}

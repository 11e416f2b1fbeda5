package realtime

import (
	"context"
	"encoding/json"
	"errors"
	"fmt"
	"log/slog"
	"time"

	"github.com/jackc/pgx/v5"
)

const (
	listenerRetryDelay   = time.Second
	listenerPingInterval = 15 * time.Second
	listenerTimeout      = 10 * time.Second
)

func (h *Hub) openListener(ctx context.Context) (*pgx.Conn, error) {
	ctx, cancel := context.WithTimeout(ctx, listenerTimeout)
	defer cancel()
	config := h.options.ConnectionConfig.Copy()
	config.RuntimeParams["application_name"] = "zanat_listener"
	connection, err := pgx.ConnectConfig(ctx, config)
	if err != nil {
		return nil, fmt.Errorf("open the LISTEN connection: %w", err)
	}
	if _, err := connection.Exec(ctx, "LISTEN realtime"); err != nil {
		return nil, errors.Join(fmt.Errorf("listen for signals: %w", err), connection.Close(ctx))
	}
	h.registry.acceptSockets()
	return connection, nil
}

// runListener dispatches signals until ctx is done. PostgreSQL keeps no signal for a lost
// connection, so every client is then made to reconnect, which includes its catch-up.
func (h *Hub) runListener(ctx context.Context, connection *pgx.Conn) {
	for connection != nil {
		var err error
		for err == nil {
			err = h.dispatchNextSignal(ctx, connection)
		}
		connection.Close(ctx)
		if ctx.Err() != nil {
			return
		}
		slog.WarnContext(ctx, "LISTEN connection lost", "error", err)
		h.registry.rejectSockets()
		connection = h.reopenListener(ctx)
	}
}

// reopenListener retries until it succeeds. It returns nil when ctx is done.
func (h *Hub) reopenListener(ctx context.Context) *pgx.Conn {
	for {
		if connection, err := h.openListener(ctx); err == nil {
			return connection
		}
		select {
		case <-ctx.Done():
			return nil
		case <-time.After(listenerRetryDelay):
		}
	}
}

func (h *Hub) dispatchNextSignal(ctx context.Context, connection *pgx.Conn) error {
	waitContext, cancel := context.WithTimeout(ctx, listenerPingInterval)
	defer cancel()
	notification, err := connection.WaitForNotification(waitContext)
	if errors.Is(err, context.DeadlineExceeded) {
		return pingListener(ctx, connection)
	}
	if err != nil {
		return err
	}
	var signal Signal
	if err := json.Unmarshal([]byte(notification.Payload), &signal); err != nil {
		return fmt.Errorf("decode signal: %w", err)
	}
	h.registry.dispatchSignal(&signal)
	return nil
}

// pingListener tells an idle connection from a half-open one.
func pingListener(ctx context.Context, connection *pgx.Conn) error {
	ctx, cancel := context.WithTimeout(ctx, listenerTimeout)
	defer cancel()
	return connection.Ping(ctx)
}

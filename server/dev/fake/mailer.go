package fake

import (
	"context"
	"errors"
	"log/slog"
	"slices"
	"sync"
	"sync/atomic"

	"zanat/server/internal/mail"
)

// Mailer records messages instead of sending them.
type Mailer struct {
	// Logger, if set, receives every message.
	Logger *slog.Logger
	// IsUnreachable makes SendMail fail.
	IsUnreachable atomic.Bool

	mutex    sync.Mutex
	messages []mail.Message
}

// SendMail implements mail.Mailer.
func (m *Mailer) SendMail(ctx context.Context, message mail.Message) error {
	if m.IsUnreachable.Load() {
		return errors.New("the fake SMTP relay is unreachable")
	}
	if m.Logger != nil {
		m.Logger.InfoContext(ctx, "fake mail", "to", message.Recipients, "subject", message.Subject)
	}
	m.mutex.Lock()
	defer m.mutex.Unlock()
	m.messages = append(m.messages, message)
	return nil
}

// ListMessages returns the sent messages, oldest first.
func (m *Mailer) ListMessages() []mail.Message {
	m.mutex.Lock()
	defer m.mutex.Unlock()
	return slices.Clone(m.messages)
}

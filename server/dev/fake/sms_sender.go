package fake

import (
	"context"
	"errors"
	"log/slog"
	"regexp"
	"sync"
	"sync/atomic"
)

var codePattern = regexp.MustCompile(`\d{6}`)

// SmsSender records the last text for each number instead of sending it.
type SmsSender struct {
	// Logger, if set, receives every text.
	Logger *slog.Logger
	// IsUnreachable makes SendSms fail.
	IsUnreachable atomic.Bool

	lastTextByPhone sync.Map
}

// SendSms implements auth.SmsSender.
func (s *SmsSender) SendSms(ctx context.Context, phone, text string) error {
	if s.IsUnreachable.Load() {
		return errors.New("the fake SMS gateway is unreachable")
	}
	s.lastTextByPhone.Store(phone, text)
	if s.Logger != nil {
		s.Logger.InfoContext(ctx, "fake SMS", "to", phone, "text", text)
	}
	return nil
}

// GetLastText returns the last text sent to phone, or "".
func (s *SmsSender) GetLastText(phone string) string {
	value, _ := s.lastTextByPhone.Load(phone)
	text, _ := value.(string)
	return text
}

// GetLastCode returns the sign-in code in the last text sent to phone, or "".
func (s *SmsSender) GetLastCode(phone string) string {
	return codePattern.FindString(s.GetLastText(phone))
}

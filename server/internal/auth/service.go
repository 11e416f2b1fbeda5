// Package auth signs users in with a code sent by SMS, and issues and checks their session tokens.
package auth

import (
	"context"
	"crypto/hmac"
	"crypto/sha256"
	"strings"
	"time"

	"github.com/samber/lo"

	"zanat/server/internal/api"
	"zanat/server/internal/clock"
	"zanat/server/internal/config"
	"zanat/server/internal/db"
	"zanat/server/internal/postgres"
)

// The daily limits read one calendar day, which lasts 25 hours when summer time ends.
const signInDataRetention = 25 * time.Hour

// SmsSender delivers a text message to an E.164 number.
type SmsSender interface {
	SendSms(ctx context.Context, phone, text string) error
}

// CodeGenerator returns a 6-digit sign-in code for phone.
type CodeGenerator func(phone string) string

// Service implements the sign-in operations and session.Authenticator.
type Service struct {
	database     *postgres.Database
	clock        clock.Clock
	settings     config.Server
	smsSender    SmsSender
	generateCode CodeGenerator
}

// NewService returns the sign-in service.
func NewService(
	database *postgres.Database, clock clock.Clock, settings config.Server, smsSender SmsSender, generateCode CodeGenerator,
) *Service {
	return &Service{database: database, clock: clock, settings: settings, smsSender: smsSender, generateCode: generateCode}
}

// DeleteExpiredSignInData deletes the codes, send records and sessions that no rule reads any more.
func (s *Service) DeleteExpiredSignInData(ctx context.Context) error {
	now := s.clock.Now()
	return s.database.DeleteExpiredSignInData(ctx, db.DeleteExpiredSignInDataParams{
		Now:    now,
		Cutoff: now.Add(-signInDataRetention),
	})
}

// computeHash is keyed, because codes and IP addresses are few enough to recover from a plain hash.
func (s *Service) computeHash(values ...string) []byte {
	mac := hmac.New(sha256.New, []byte(s.settings.JWTSecret))
	mac.Write([]byte(strings.Join(values, "\n")))
	return mac.Sum(nil)
}

// BuildUser converts a users row to the representation that only that user may receive.
func BuildUser(user db.User) api.User {
	return api.User{
		ID:        user.ID,
		Phone:     lo.FromPtr(user.Phone),
		Roles:     api.ConvertStrings[api.Role](user.Roles),
		Locale:    api.Locale(user.Locale),
		CreatedAt: user.CreatedAt,
		NotificationSettings: api.NotificationSettings{
			NewJobs:      user.NotifyNewJobs,
			Applications: user.NotifyApplications,
			Messages:     user.NotifyMessages,
		},
	}
}

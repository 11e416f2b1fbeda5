// Package session carries the authenticated caller through a request's context.
package session

import (
	"context"

	"github.com/google/uuid"
)

// Session identifies one sign-in of one user.
type Session struct {
	ID     uuid.UUID
	UserID uuid.UUID
}

// Authenticator resolves a bearer token to its session.
type Authenticator interface {
	AuthenticateToken(ctx context.Context, token string) (Session, error)
}

type contextKey struct{}

// NewContext returns a copy of ctx that carries session.
func NewContext(ctx context.Context, session Session) context.Context {
	return context.WithValue(ctx, contextKey{}, session)
}

// FromContext returns the caller's session, or the zero Session for an anonymous caller.
func FromContext(ctx context.Context) Session {
	session, _ := ctx.Value(contextKey{}).(Session)
	return session
}

// GetUserID returns the caller's id, or uuid.Nil, which matches no user, for an anonymous caller.
func GetUserID(ctx context.Context) uuid.UUID {
	return FromContext(ctx).UserID
}

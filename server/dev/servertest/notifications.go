package servertest

import (
	"fmt"
	"testing"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"zanat/server/internal/api"
)

// ListNotifications runs the scheduled tasks and returns every notification of kind that the server
// has sent to user, oldest first.
func (s *Server) ListNotifications(t testing.TB, user User, kind api.NotificationKind) []api.NotificationPayload {
	t.Helper()
	s.RunTasks(t)
	return lo.FilterMap(s.Push.ListPushes(user.ID), func(push api.Push, _ int) (api.NotificationPayload, bool) {
		return push.Payload, push.Payload.Kind == kind
	})
}

// RegisterDevice binds deviceToken to the user's session.
func (u User) RegisterDevice(t testing.TB, deviceToken uuid.UUID) {
	t.Helper()
	u.Send(t, fmt.Sprintf("PUT /me/devices/%s", deviceToken), nil).RequireSuccess(t)
}

// ListQueuedPushes returns the start of the queue of deviceToken, as this user sees it.
func (u User) ListQueuedPushes(t testing.TB, deviceToken uuid.UUID) api.PushList {
	t.Helper()
	return Decode[api.PushList](t, u.Send(t, fmt.Sprintf("GET /me/devices/%s/pushes", deviceToken), nil))
}

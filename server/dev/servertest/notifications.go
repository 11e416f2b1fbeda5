package servertest

import (
	"testing"

	"github.com/jackc/pgx/v5"
	"github.com/stretchr/testify/require"

	"zanat/server/internal/api"
)

// ListNotifications runs the scheduled tasks and returns every notification of kind that the server
// has produced for user, oldest first.
func (s *Server) ListNotifications(t testing.TB, user User, kind api.NotificationKind) []api.NotificationPayload {
	t.Helper()
	s.RunTasks(t)
	rows, err := s.OpenDatabase(t).Pool.Query(t.Context(),
		"SELECT payload FROM notifications WHERE recipient_id = $1 AND payload->>'kind' = $2 ORDER BY created_at", user.ID, kind)
	require.NoError(t, err)
	payloads, err := pgx.CollectRows(rows, pgx.RowTo[api.NotificationPayload])
	require.NoError(t, err)
	return payloads
}

package servertest

import (
	"fmt"
	"testing"

	"github.com/google/uuid"

	"zanat/server/internal/api"
)

// SaveAlert stores input under alertID.
func (u User) SaveAlert(t testing.TB, alertID uuid.UUID, input api.AlertInput) Response {
	t.Helper()
	return u.Send(t, fmt.Sprintf("PUT /me/alerts/%s", alertID), input)
}

// CreateAlert stores input as a new alert.
func (u User) CreateAlert(t testing.TB, input api.AlertInput) api.Alert {
	t.Helper()
	return Decode[api.Alert](t, u.SaveAlert(t, uuid.New(), input))
}

// ListAlerts returns the user's alerts.
func (u User) ListAlerts(t testing.TB) []api.Alert {
	t.Helper()
	return Decode[api.AlertPage](t, u.Send(t, "GET /me/alerts", nil)).Items
}

package servertest

import (
	"fmt"
	"net/http"
	"net/url"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"zanat/server/internal/api"
	"zanat/server/internal/db"
	"zanat/server/internal/moderation"
)

// ModeratorEmail is the address of every moderator that AddModerator adds.
const ModeratorEmail = "moderator@zanat.example"

// Moderator is a browser that is signed in to the console.
type Moderator struct {
	Browser

	Phone string
}

// AddModerator adds a moderator and returns their number.
func (s *Server) AddModerator(t testing.TB) string {
	t.Helper()
	phone := s.GeneratePhone()
	require.NoError(t, moderation.AddModerator(t.Context(), s.OpenDatabase(t).Queries, phone, ModeratorEmail))
	return phone
}

// CreateModerator adds a moderator and signs them in.
func (s *Server) CreateModerator(t testing.TB) Moderator {
	t.Helper()
	moderator := Moderator{Browser: s.OpenBrowser(), Phone: s.AddModerator(t)}
	page := s.CompleteCodeForm(t, moderator.Browser, "/console/sign-in", moderator.Phone)
	require.Equal(t, http.StatusOK, page.Status)
	return moderator
}

// ApplyAction submits action for targetID. A hidden job gets the reason "scam".
func (m Moderator) ApplyAction(t testing.TB, action db.ModeratorAction, targetID uuid.UUID) {
	t.Helper()
	form := url.Values{}
	if action == db.ModeratorActionHideJob {
		form.Set("reason", string(api.ReportReasonScam))
	}
	require.Equal(t, http.StatusOK, m.SubmitForm(t, fmt.Sprintf("/console/actions/%s/%s", action, targetID), form).Status)
}

// BuildReport returns a scam report with a new id.
func BuildReport(kind api.ReportTargetKind, targetID uuid.UUID) api.ReportInput {
	return api.ReportInput{ID: uuid.New(), TargetKind: kind, TargetID: targetID, Reason: api.ReportReasonScam}
}

// SendReport sends BuildReport(kind, targetID).
func (u User) SendReport(t testing.TB, kind api.ReportTargetKind, targetID uuid.UUID) Response {
	t.Helper()
	return u.Send(t, "POST /reports", BuildReport(kind, targetID))
}

// ReportJob is SendReport for a job report that must succeed.
func (u User) ReportJob(t testing.TB, jobID uuid.UUID) {
	t.Helper()
	u.SendReport(t, api.ReportTargetKindJob, jobID).RequireSuccess(t)
}

// ReportMessage is SendReport for a message report that must succeed.
func (u User) ReportMessage(t testing.TB, messageID uuid.UUID) {
	t.Helper()
	u.SendReport(t, api.ReportTargetKindMessage, messageID).RequireSuccess(t)
}

// SendBlock asks to block userID.
func (u User) SendBlock(t testing.TB, userID uuid.UUID) Response {
	t.Helper()
	return u.Send(t, fmt.Sprintf("PUT /me/blocks/%s", userID), nil)
}

// ExportData returns the user's data export.
func (u User) ExportData(t testing.TB) api.DataExport {
	t.Helper()
	return Decode[api.DataExport](t, u.Send(t, "GET /me/export", nil))
}

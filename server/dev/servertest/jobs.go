package servertest

import (
	"cmp"
	"fmt"
	"testing"

	"github.com/google/uuid"

	"zanat/server/internal/api"
)

// BuildJob returns input with defaults for whatever a publishable job still lacks.
func BuildJob(input api.JobInput) api.JobInput {
	input.Title = cmp.Or(input.Title, "Recepsionist/e")
	input.Description = cmp.Or(input.Description, "Turne tetëorëshe, me një ditë pushim çdo javë.")
	input.Negotiable = input.Negotiable || (input.PayMin == nil && input.PayMax == nil)
	return input
}

// SaveJob stores input, unchanged, under jobID.
func (u User) SaveJob(t testing.TB, jobID uuid.UUID, input api.JobInput) Response {
	t.Helper()
	return u.Send(t, fmt.Sprintf("PUT /jobs/%s", jobID), input)
}

// CreateDraft stores input, unchanged, as a new draft.
func (u User) CreateDraft(t testing.TB, input api.JobInput) api.Job {
	t.Helper()
	return Decode[api.Job](t, u.SaveJob(t, uuid.New(), input))
}

// PublishJob publishes BuildJob(input) as a new job.
func (u User) PublishJob(t testing.TB, input api.JobInput) api.Job {
	t.Helper()
	draft := u.CreateDraft(t, BuildJob(input))
	u.SendJobAction(t, draft.ID, "publish").RequireSuccess(t)
	return u.GetJob(t, draft.ID)
}

// SendJobAction posts to the job's publish, close, reopen or views route.
func (u User) SendJobAction(t testing.TB, jobID uuid.UUID, action string) Response {
	t.Helper()
	return u.Send(t, fmt.Sprintf("POST /jobs/%s/%s", jobID, action), nil)
}

// GetJob returns a job as this user sees it.
func (u User) GetJob(t testing.TB, jobID uuid.UUID) api.Job {
	t.Helper()
	return Decode[api.Job](t, u.Send(t, fmt.Sprintf("GET /jobs/%s", jobID), nil))
}

// ListJobCards returns the page of job cards at path, such as "/feed".
func (u User) ListJobCards(t testing.TB, path string) api.JobCardPage {
	t.Helper()
	return Decode[api.JobCardPage](t, u.Send(t, "GET "+path, nil))
}

// ListJobIDs returns the job ids on the page at path.
func (u User) ListJobIDs(t testing.TB, path string) []uuid.UUID {
	t.Helper()
	return GetJobIDs(u.ListJobCards(t, path))
}

// GetJobIDs returns the ids of the jobs on page.
func GetJobIDs(page api.JobCardPage) []uuid.UUID {
	ids := make([]uuid.UUID, len(page.Items))
	for index, card := range page.Items {
		ids[index] = card.ID
	}
	return ids
}

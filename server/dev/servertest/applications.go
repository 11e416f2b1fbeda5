package servertest

import (
	"fmt"
	"testing"

	"github.com/google/uuid"

	"zanat/server/internal/api"
)

// SendApplication applies to a job under a new id.
func (u User) SendApplication(t testing.TB, jobID uuid.UUID) Response {
	t.Helper()
	input := api.ApplicationInput{ID: uuid.New(), Note: "Mund të filloj menjëherë."}
	return u.Send(t, fmt.Sprintf("POST /jobs/%s/applications", jobID), input)
}

// ApplyToJob is SendApplication for an application that must succeed.
func (u User) ApplyToJob(t testing.TB, jobID uuid.UUID) api.Application {
	t.Helper()
	return Decode[api.Application](t, u.SendApplication(t, jobID))
}

// SendStageChange asks to move an application to stage.
func (u User) SendStageChange(t testing.TB, applicationID uuid.UUID, stage api.Stage) Response {
	t.Helper()
	return u.Send(t, fmt.Sprintf("PUT /applications/%s/stage", applicationID), api.StageChange{Stage: stage})
}

// ChangeStage is SendStageChange for a change that must succeed.
func (u User) ChangeStage(t testing.TB, applicationID uuid.UUID, stage api.Stage) {
	t.Helper()
	u.SendStageChange(t, applicationID, stage).RequireSuccess(t)
}

// SendWithdrawal asks to withdraw an application.
func (u User) SendWithdrawal(t testing.TB, applicationID uuid.UUID) Response {
	t.Helper()
	return u.Send(t, fmt.Sprintf("POST /applications/%s/withdraw", applicationID), nil)
}

// GetApplication returns an application as this user sees it.
func (u User) GetApplication(t testing.TB, applicationID uuid.UUID) api.Application {
	t.Helper()
	return Decode[api.Application](t, u.Send(t, fmt.Sprintf("GET /applications/%s", applicationID), nil))
}

// ApplicationFixture is an open job with one opening and one application.
type ApplicationFixture struct {
	Server      *Server
	Employer    User
	Seeker      User
	Job         api.Job
	Application api.Application
}

// StartWithApplication starts a server and creates an ApplicationFixture on it.
func StartWithApplication(t testing.TB) ApplicationFixture {
	t.Helper()
	server := Start(t)
	employer, seeker := server.CreateEmployer(t), server.CreateSeeker(t)
	job := employer.PublishJob(t, api.JobInput{})
	return ApplicationFixture{
		Server:      server,
		Employer:    employer,
		Seeker:      seeker,
		Job:         job,
		Application: seeker.ApplyToJob(t, job.ID),
	}
}

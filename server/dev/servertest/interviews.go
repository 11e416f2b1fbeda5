package servertest

import (
	"fmt"
	"testing"
	"time"

	"github.com/google/uuid"

	"zanat/server/internal/api"
	"zanat/server/internal/clock"
)

// BuildInterview returns a valid invitation for startsAt.
func BuildInterview(startsAt time.Time) api.InterviewInput {
	return api.InterviewInput{StartsAt: startsAt.Truncate(time.Second), Location: "Te recepsioni, kati i parë"}
}

// SendInvitation asks to schedule an application's interview at startsAt.
func (u User) SendInvitation(t testing.TB, applicationID uuid.UUID, startsAt time.Time) Response {
	t.Helper()
	return u.Send(t, fmt.Sprintf("PUT /applications/%s/interview", applicationID), BuildInterview(startsAt))
}

// ScheduleInterview is SendInvitation for an invitation that must succeed.
func (u User) ScheduleInterview(t testing.TB, applicationID uuid.UUID, startsAt time.Time) api.Interview {
	t.Helper()
	return *Decode[api.Application](t, u.SendInvitation(t, applicationID, startsAt)).Interview
}

// SendInterviewAnswer asks to confirm or decline an invitation.
func (u User) SendInterviewAnswer(t testing.TB, interviewID uuid.UUID, answer api.InterviewAnswer) Response {
	t.Helper()
	return u.Send(t, fmt.Sprintf("PUT /interviews/%s/answer", interviewID), api.InterviewAnswerInput{Answer: answer})
}

// InterviewFixture is an application with an unanswered invitation for three days from now.
type InterviewFixture struct {
	ApplicationFixture

	Interview api.Interview
}

// StartWithInterview starts a server and creates an InterviewFixture on it.
func StartWithInterview(t testing.TB) InterviewFixture {
	t.Helper()
	fixture := StartWithApplication(t)
	interview := fixture.Employer.ScheduleInterview(t, fixture.Application.ID, StartTime.Add(3*clock.Day))
	return InterviewFixture{ApplicationFixture: fixture, Interview: interview}
}

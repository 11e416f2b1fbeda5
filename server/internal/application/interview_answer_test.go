package application_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"zanat/server/dev/servertest"
	"zanat/server/internal/api"
)

func confirmInterview(t *testing.T, fixture servertest.InterviewFixture) {
	t.Helper()
	fixture.Seeker.SendInterviewAnswer(t, fixture.Interview.ID, api.InterviewAnswerConfirmed).RequireSuccess(t)
}

func declineInterview(t *testing.T, fixture servertest.InterviewFixture) {
	t.Helper()
	fixture.Seeker.SendInterviewAnswer(t, fixture.Interview.ID, api.InterviewAnswerDeclined).RequireSuccess(t)
}

func TestEmployerSeesAnswer(t *testing.T) {
	t.Parallel()
	fixture := servertest.StartWithInterview(t)

	confirmInterview(t, fixture)

	require.Equal(t, api.InterviewStatusConfirmed, fixture.Employer.GetApplication(t, fixture.Application.ID).Interview.Status)
}

func TestOnlyChangedAnswerNotifiesEmployer(t *testing.T) {
	t.Parallel()
	fixture := servertest.StartWithInterview(t)

	confirmInterview(t, fixture)
	confirmInterview(t, fixture)
	declineInterview(t, fixture)

	expected := []api.InterviewEvent{api.InterviewEventConfirmed, api.InterviewEventDeclined}
	require.Equal(t, expected, listInterviewEvents(t, fixture.Server, fixture.Employer))
}

func TestEmployerCannotAnswer(t *testing.T) {
	t.Parallel()
	fixture := servertest.StartWithInterview(t)

	response := fixture.Employer.SendInterviewAnswer(t, fixture.Interview.ID, api.InterviewAnswerConfirmed)

	response.RequireProblem(t, api.ErrorCodeNotFound)
}

func TestAnswerToSupersededInvitationIsRefused(t *testing.T) {
	t.Parallel()
	fixture := servertest.StartWithInterview(t)
	postponeInterview(t, fixture)

	response := fixture.Seeker.SendInterviewAnswer(t, fixture.Interview.ID, api.InterviewAnswerConfirmed)

	response.RequireProblem(t, api.ErrorCodeInterviewOutdated)
}

func TestAnswerToCancelledInvitationIsRefused(t *testing.T) {
	t.Parallel()
	fixture := servertest.StartWithInterview(t)
	fixture.Employer.ChangeStage(t, fixture.Application.ID, api.StageRejected)

	response := fixture.Seeker.SendInterviewAnswer(t, fixture.Interview.ID, api.InterviewAnswerConfirmed)

	response.RequireProblem(t, api.ErrorCodeInterviewOutdated)
}

func TestAnswerAfterStartIsRefused(t *testing.T) {
	t.Parallel()
	fixture := servertest.StartWithInterview(t)
	fixture.Server.Clock.Set(fixture.Interview.StartsAt.Add(time.Second))

	response := fixture.Seeker.SendInterviewAnswer(t, fixture.Interview.ID, api.InterviewAnswerConfirmed)

	response.RequireProblem(t, api.ErrorCodeInterviewOutdated)
}

func TestContactRestrictionRefusesAnswer(t *testing.T) {
	t.Parallel()
	for expectedCode, restrictContact := range contactRestrictions {
		t.Run(string(expectedCode), func(t *testing.T) {
			t.Parallel()
			fixture := servertest.StartWithInterview(t)
			restrictContact(t, fixture)

			response := fixture.Seeker.SendInterviewAnswer(t, fixture.Interview.ID, api.InterviewAnswerConfirmed)

			response.RequireProblem(t, expectedCode)
		})
	}
}

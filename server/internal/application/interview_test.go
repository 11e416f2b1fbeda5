package application_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"zanat/server/dev/servertest"
	"zanat/server/internal/api"
	"zanat/server/internal/clock"
)

func TestInvitationMovesApplicationToInterview(t *testing.T) {
	t.Parallel()
	fixture := servertest.StartWithInterview(t)

	actual := fixture.Seeker.GetApplication(t, fixture.Application.ID)

	require.Equal(t, api.StageInterview, actual.Stage)
	require.Equal(t, &fixture.Interview, actual.Interview)
}

func TestInvitationIsLastMessageOfConversation(t *testing.T) {
	t.Parallel()
	fixture := servertest.StartWithInterview(t)

	actual := getConversation(t, fixture).LastMessage

	require.Equal(t, api.MessageKindInterview, actual.Kind)
	require.Equal(t, &fixture.Interview, actual.Interview)
}

func TestInvitationSendsOneNotification(t *testing.T) {
	t.Parallel()
	fixture := servertest.StartWithInterview(t)

	fixture.Server.RunTasks(t)

	actual := fixture.Server.Push.ListPushes(fixture.Seeker.ID)
	require.Len(t, actual, 1)
	require.Equal(t, api.InterviewEventInvited, actual[0].Payload.Interview.Event)
}

func TestRepeatedInvitationChangesNothing(t *testing.T) {
	t.Parallel()
	fixture := servertest.StartWithInterview(t)

	actual := fixture.Employer.ScheduleInterview(t, fixture.Application.ID, fixture.Interview.StartsAt)

	require.Equal(t, fixture.Interview, actual)
	require.Len(t, listInterviewEvents(t, fixture.Server, fixture.Seeker), 1)
}

func TestInvitationInPastIsRefused(t *testing.T) {
	t.Parallel()
	fixture := servertest.StartWithApplication(t)

	response := fixture.Employer.SendInvitation(t, fixture.Application.ID, servertest.StartTime.Add(-time.Minute))

	response.RequireProblem(t, api.ErrorCodeInterviewInPast)
}

func TestInvitationBeyondOneYearIsRefused(t *testing.T) {
	t.Parallel()
	fixture := servertest.StartWithApplication(t)

	response := fixture.Employer.SendInvitation(t, fixture.Application.ID, servertest.StartTime.Add(366*clock.Day))

	response.RequireInvalidField(t, "starts_at")
}

func TestRejectedApplicantCannotBeInvited(t *testing.T) {
	t.Parallel()
	fixture := servertest.StartWithApplication(t)
	fixture.Employer.ChangeStage(t, fixture.Application.ID, api.StageRejected)

	response := fixture.Employer.SendInvitation(t, fixture.Application.ID, servertest.StartTime.Add(clock.Day))

	response.RequireProblem(t, api.ErrorCodeInvalidStageChange)
}

func TestRefusedInvitationKeepsStage(t *testing.T) {
	t.Parallel()
	fixture := servertest.StartWithApplication(t)
	fixture.Seeker.SendBlock(t, fixture.Employer.ID).RequireSuccess(t)

	fixture.Employer.SendInvitation(t, fixture.Application.ID, servertest.StartTime.Add(clock.Day)).
		RequireProblem(t, api.ErrorCodeUserBlocked)

	require.Equal(t, api.StageApplied, fixture.Employer.GetApplication(t, fixture.Application.ID).Stage)
}

func TestContactRestrictionRefusesInvitation(t *testing.T) {
	t.Parallel()
	for expectedCode, restrictContact := range contactRestrictions {
		t.Run(string(expectedCode), func(t *testing.T) {
			t.Parallel()
			fixture := servertest.StartWithInterview(t)
			restrictContact(t, fixture)

			response := fixture.Employer.SendInvitation(t, fixture.Application.ID, servertest.StartTime.Add(clock.Day))

			response.RequireProblem(t, expectedCode)
		})
	}
}

func TestReschedulingReplacesAnsweredInvitation(t *testing.T) {
	t.Parallel()
	fixture := servertest.StartWithInterview(t)
	confirmInterview(t, fixture)

	postponeInterview(t, fixture)

	expected := []api.InterviewStatus{api.InterviewStatusSuperseded, api.InterviewStatusPending}
	require.Equal(t, expected, listInvitationStatuses(t, fixture))
}

func TestReschedulingNotifiesSeeker(t *testing.T) {
	t.Parallel()
	fixture := servertest.StartWithInterview(t)

	postponeInterview(t, fixture)

	expected := []api.InterviewEvent{api.InterviewEventInvited, api.InterviewEventRescheduled}
	require.Equal(t, expected, listInterviewEvents(t, fixture.Server, fixture.Seeker))
}

func TestStatusChangeIncrementsConversationRevision(t *testing.T) {
	t.Parallel()
	fixture := servertest.StartWithInterview(t)
	previousRevision := getConversation(t, fixture).Revision

	fixture.Employer.ChangeStage(t, fixture.Application.ID, api.StageRejected)

	require.Greater(t, getConversation(t, fixture).Revision, previousRevision)
}

func TestEndOfApplicationCancelsInvitation(t *testing.T) {
	t.Parallel()
	for name, endApplication := range cancellingActions {
		t.Run(name, func(t *testing.T) {
			t.Parallel()
			fixture := servertest.StartWithInterview(t)

			endApplication(t, fixture)

			require.Equal(t, []api.InterviewStatus{api.InterviewStatusCancelled}, listInvitationStatuses(t, fixture))
		})
	}
}

func TestHiringKeepsStatusOfPastInterview(t *testing.T) {
	t.Parallel()
	fixture := servertest.StartWithInterview(t)
	confirmInterview(t, fixture)
	fixture.Server.Clock.Set(fixture.Interview.StartsAt.Add(time.Hour))

	fixture.Employer.ChangeStage(t, fixture.Application.ID, api.StageHired)

	require.Equal(t, []api.InterviewStatus{api.InterviewStatusConfirmed}, listInvitationStatuses(t, fixture))
}

func TestHiddenInvitationHasNoLocation(t *testing.T) {
	t.Parallel()
	fixture := servertest.StartWithInterview(t)

	hideInvitation(t, fixture)

	require.Empty(t, fixture.Seeker.GetApplication(t, fixture.Application.ID).Interview.Location)
}

func TestExportOfEachParticipantHoldsInterview(t *testing.T) {
	t.Parallel()
	fixture := servertest.StartWithInterview(t)

	for _, user := range []servertest.User{fixture.Seeker, fixture.Employer} {
		require.Equal(t, fixture.Interview.ID.String(), user.ExportData(t).Interviews[0]["id"])
	}
}

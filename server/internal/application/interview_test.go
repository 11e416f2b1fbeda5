package application_test

import (
	"fmt"
	"testing"
	"time"

	"github.com/samber/lo"
	"github.com/stretchr/testify/require"

	"zanat/server/dev/servertest"
	"zanat/server/internal/api"
	"zanat/server/internal/clock"
	"zanat/server/internal/db"
)

type interviewAction func(*testing.T, servertest.InterviewFixture)

var cancellingActions = map[string]interviewAction{
	"rejection": func(t *testing.T, fixture servertest.InterviewFixture) {
		t.Helper()
		fixture.Employer.ChangeStage(t, fixture.Application.ID, api.StageRejected)
	},
	"hiring": func(t *testing.T, fixture servertest.InterviewFixture) {
		t.Helper()
		fixture.Employer.ChangeStage(t, fixture.Application.ID, api.StageHired)
	},
	"withdrawal": func(t *testing.T, fixture servertest.InterviewFixture) {
		t.Helper()
		fixture.Seeker.SendWithdrawal(t, fixture.Application.ID).RequireSuccess(t)
	},
	"employer deletion": func(t *testing.T, fixture servertest.InterviewFixture) {
		t.Helper()
		fixture.Employer.Send(t, "DELETE /me?close_open_jobs=true", nil).RequireSuccess(t)
	},
}

var contactRestrictions = map[api.ErrorCode]interviewAction{
	api.ErrorCodeUserBlocked: func(t *testing.T, fixture servertest.InterviewFixture) {
		t.Helper()
		fixture.Seeker.SendBlock(t, fixture.Employer.ID).RequireSuccess(t)
	},
	api.ErrorCodeConversationClosed: func(t *testing.T, fixture servertest.InterviewFixture) {
		t.Helper()
		fixture.Seeker.ReportMessage(t, fixture.Interview.ID)
		fixture.Server.CreateModerator(t).ApplyAction(t, db.ModeratorActionCloseConversation, getConversation(t, fixture).ID)
	},
	api.ErrorCodeJobUnavailable: func(t *testing.T, fixture servertest.InterviewFixture) {
		t.Helper()
		fixture.Seeker.ReportJob(t, fixture.Job.ID)
		fixture.Server.CreateModerator(t).ApplyAction(t, db.ModeratorActionHideJob, fixture.Job.ID)
	},
}

func getConversation(t *testing.T, fixture servertest.InterviewFixture) api.Conversation {
	t.Helper()
	route := fmt.Sprintf("GET /jobs/%s/conversations/%s", fixture.Job.ID, fixture.Seeker.ID)
	return servertest.Decode[api.Conversation](t, fixture.Seeker.Send(t, route, nil))
}

// listInvitationStatuses returns the status of each invitation in the seeker's chat, oldest first.
func listInvitationStatuses(t *testing.T, fixture servertest.InterviewFixture) []api.InterviewStatus {
	t.Helper()
	route := fmt.Sprintf("GET /conversations/%s/messages", getConversation(t, fixture).ID)
	messages := servertest.Decode[api.MessageList](t, fixture.Seeker.Send(t, route, nil)).Items
	return lo.Map(messages, func(message api.Message, _ int) api.InterviewStatus { return message.Interview.Status })
}

func listInterviewEvents(t *testing.T, server *servertest.Server, user servertest.User) []api.InterviewEvent {
	t.Helper()
	payloads := server.ListNotifications(t, user, api.NotificationKindInterview)
	return lo.Map(payloads, func(payload api.NotificationPayload, _ int) api.InterviewEvent { return payload.Interview.Event })
}

func postponeInterview(t *testing.T, fixture servertest.InterviewFixture) api.Interview {
	t.Helper()
	return fixture.Employer.ScheduleInterview(t, fixture.Application.ID, fixture.Interview.StartsAt.Add(clock.Day))
}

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

func TestContactRestrictionRefusesInvitationAndAnswer(t *testing.T) {
	t.Parallel()
	for expectedCode, restrictContact := range contactRestrictions {
		t.Run(string(expectedCode), func(t *testing.T) {
			t.Parallel()
			fixture := servertest.StartWithInterview(t)

			restrictContact(t, fixture)

			fixture.Employer.SendInvitation(t, fixture.Application.ID, servertest.StartTime.Add(clock.Day)).RequireProblem(t, expectedCode)
			fixture.Seeker.SendInterviewAnswer(t, fixture.Interview.ID, api.InterviewAnswerConfirmed).
				RequireProblem(t, expectedCode)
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
	fixture.Seeker.ReportMessage(t, fixture.Interview.ID)

	fixture.Server.CreateModerator(t).ApplyAction(t, db.ModeratorActionHideMessage, fixture.Interview.ID)

	require.Empty(t, fixture.Seeker.GetApplication(t, fixture.Application.ID).Interview.Location)
}

func TestExportOfEachParticipantHoldsInterview(t *testing.T) {
	t.Parallel()
	fixture := servertest.StartWithInterview(t)

	for _, user := range []servertest.User{fixture.Seeker, fixture.Employer} {
		require.Equal(t, fixture.Interview.ID.String(), user.ExportData(t).Interviews[0]["id"])
	}
}

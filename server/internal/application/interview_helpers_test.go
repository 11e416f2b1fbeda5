package application_test

import (
	"fmt"
	"testing"

	"github.com/samber/lo"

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

func hideInvitation(t *testing.T, fixture servertest.InterviewFixture) {
	t.Helper()
	fixture.Seeker.ReportMessage(t, fixture.Interview.ID)
	fixture.Server.CreateModerator(t).ApplyAction(t, db.ModeratorActionHideMessage, fixture.Interview.ID)
}

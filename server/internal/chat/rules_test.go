package chat_test

import (
	"fmt"
	"testing"

	"github.com/stretchr/testify/require"

	"zanat/server/dev/servertest"
	"zanat/server/internal/api"
	"zanat/server/internal/db"
)

func TestEmployerStartsConversationWithApplicant(t *testing.T) {
	t.Parallel()
	fixture := servertest.StartWithChat(t)
	fixture.Seeker.ApplyToJob(t, fixture.Job.ID)

	require.Empty(t, fixture.Employer.TryMessage(t, greeting).Problem)
}

func TestEmployerCannotReachNonApplicant(t *testing.T) {
	t.Parallel()
	fixture := servertest.StartWithChat(t)

	require.Equal(t, api.ErrorCodeNotFound, fixture.Employer.TryMessage(t, greeting).Problem.Code)
	fixture.Employer.RequestConversation(t).RequireProblem(t, api.ErrorCodeNotFound)
}

func TestEmployerCannotStartConversationAfterWithdrawal(t *testing.T) {
	t.Parallel()
	fixture := servertest.StartWithChat(t)
	fixture.Seeker.SendWithdrawal(t, fixture.Seeker.ApplyToJob(t, fixture.Job.ID).ID).RequireSuccess(t)

	require.Equal(t, api.ErrorCodeApplicationWithdrawn, fixture.Employer.TryMessage(t, greeting).Problem.Code)
}

func TestEmployerRepliesToSeekerWhoHasNotApplied(t *testing.T) {
	t.Parallel()
	fixture := servertest.StartWithChat(t)
	fixture.Seeker.SendMessage(t, greeting)

	require.Empty(t, fixture.Employer.TryMessage(t, greeting).Problem)
}

func TestOwnJobCannotBeMessaged(t *testing.T) {
	t.Parallel()
	fixture := servertest.StartWithChat(t)
	owner := fixture.Employer.OpenChat(t, fixture.Job.ID, fixture.Employer.ID)

	require.Equal(t, api.ErrorCodeOwnJob, owner.TryMessage(t, greeting).Problem.Code)
}

func TestDraftHasNoConversation(t *testing.T) {
	t.Parallel()
	fixture := servertest.StartWithChat(t)
	seeker := fixture.Seeker.OpenChat(t, fixture.Employer.CreateDraft(t, api.JobInput{}).ID, fixture.Seeker.ID)

	seeker.RequestConversation(t).RequireProblem(t, api.ErrorCodeNotFound)
}

func TestClosedJobRefusesNewConversation(t *testing.T) {
	t.Parallel()
	fixture := servertest.StartWithChat(t)
	fixture.Employer.SendJobAction(t, fixture.Job.ID, "close").RequireSuccess(t)

	require.Equal(t, api.ErrorCodeJobClosed, fixture.Seeker.TryMessage(t, greeting).Problem.Code)
}

func TestHiredSeekerStartsConversationOnClosedJob(t *testing.T) {
	t.Parallel()
	fixture := servertest.StartWithChat(t)
	application := fixture.Seeker.ApplyToJob(t, fixture.Job.ID)
	fixture.Employer.ChangeStage(t, application.ID, api.StageHired)
	fixture.Employer.SendJobAction(t, fixture.Job.ID, "close").RequireSuccess(t)

	require.Empty(t, fixture.Seeker.TryMessage(t, greeting).Problem)
}

func TestClosedJobKeepsExistingConversation(t *testing.T) {
	t.Parallel()
	fixture := servertest.StartWithChat(t)
	fixture.Seeker.SendMessage(t, greeting)
	fixture.Employer.SendJobAction(t, fixture.Job.ID, "close").RequireSuccess(t)

	require.Empty(t, fixture.Seeker.TryMessage(t, greeting).Problem)
}

func TestStrangerHasNoAccessToConversation(t *testing.T) {
	t.Parallel()
	fixture := servertest.StartWithChat(t)
	message := fixture.Seeker.SendMessage(t, greeting)
	stranger := fixture.Server.CreateEmployer(t).OpenChat(t, fixture.Job.ID, fixture.Seeker.ID)

	t.Run("send", func(t *testing.T) {
		require.Equal(t, api.ErrorCodeNotFound, stranger.TryMessage(t, greeting).Problem.Code)
	})
	t.Run("mark as read", func(t *testing.T) {
		stranger.MarkRead(t, message)
		require.Equal(t, api.ErrorCodeNotFound, stranger.Socket.WaitForEvent(t, "error").Problem.Code)
	})
	t.Run("get", func(t *testing.T) {
		stranger.RequestConversation(t).RequireProblem(t, api.ErrorCodeNotFound)
	})
	t.Run("list messages", func(t *testing.T) {
		route := fmt.Sprintf("GET /conversations/%s/messages", message.ConversationID)
		stranger.Send(t, route, nil).RequireProblem(t, api.ErrorCodeNotFound)
	})
}

func TestHiddenJobRefusesNewConversationFromEitherSide(t *testing.T) {
	t.Parallel()
	fixture := servertest.StartWithChat(t)
	fixture.Seeker.ApplyToJob(t, fixture.Job.ID)

	fixture.Server.CreateModerator(t).ApplyAction(t, db.ModeratorActionHideJob, fixture.Job.ID)

	require.Equal(t, api.ErrorCodeJobUnavailable, fixture.Seeker.TryMessage(t, greeting).Problem.Code)
	require.Equal(t, api.ErrorCodeJobUnavailable, fixture.Employer.TryMessage(t, greeting).Problem.Code)
}

func TestHiddenJobKeepsExistingConversation(t *testing.T) {
	t.Parallel()
	fixture := servertest.StartWithChat(t)
	fixture.Seeker.SendMessage(t, greeting)

	fixture.Server.CreateModerator(t).ApplyAction(t, db.ModeratorActionHideJob, fixture.Job.ID)

	require.Empty(t, fixture.Employer.TryMessage(t, greeting).Problem)
}

func TestBlockRefusesNewConversationFromEitherSide(t *testing.T) {
	t.Parallel()
	fixture := servertest.StartWithChat(t)
	fixture.Seeker.ApplyToJob(t, fixture.Job.ID)

	blockEmployer(t, fixture)

	require.Equal(t, api.ErrorCodeUserBlocked, fixture.Seeker.TryMessage(t, greeting).Problem.Code)
	require.Equal(t, api.ErrorCodeUserBlocked, fixture.Employer.TryMessage(t, greeting).Problem.Code)
}

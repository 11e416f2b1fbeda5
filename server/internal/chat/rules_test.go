package chat_test

import (
	"fmt"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"zanat/server/dev/servertest"
	"zanat/server/internal/api"
	"zanat/server/internal/clock"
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

func TestSixtyFirstMessageInMinuteIsRateLimited(t *testing.T) {
	t.Parallel()
	fixture := servertest.StartWithChat(t)
	fixture.Server.Clock.Freeze()
	sendMessages(t, fixture.Seeker, 60)
	fixture.Server.Clock.Advance(45 * time.Second)

	actual := fixture.Seeker.TryMessage(t, greeting).Problem

	require.Equal(t, api.ErrorCodeRateLimited, actual.Code)
	require.Equal(t, new(15), actual.RetryAfterSeconds)
}

func TestDailyConversationLimit(t *testing.T) {
	t.Parallel()
	fixture := servertest.StartWithChat(t)
	lastChat := startConversations(t, fixture, 30)

	t.Run("refuses the thirty-first conversation", func(t *testing.T) {
		require.Equal(t, api.ErrorCodeRateLimited, fixture.Seeker.TryMessage(t, greeting).Problem.Code)
	})
	t.Run("leaves existing conversations usable", func(t *testing.T) {
		require.Empty(t, lastChat.TryMessage(t, greeting).Problem)
	})
	t.Run("ends at midnight", func(t *testing.T) {
		fixture.Server.Clock.Set(clock.GetDayEnd(servertest.StartTime))
		require.Empty(t, fixture.Seeker.TryMessage(t, greeting).Problem)
	})
}

// startConversations makes the seeker write about conversationCount new jobs, and returns the last chat.
func startConversations(t *testing.T, fixture servertest.ChatFixture, conversationCount int) servertest.ChatUser {
	t.Helper()
	seeker := fixture.Seeker
	for range conversationCount {
		seeker.JobID = fixture.Employer.PublishJob(t, api.JobInput{}).ID
		seeker.SendMessage(t, greeting)
	}
	return seeker
}

package chat_test

import (
	"strings"
	"sync"
	"testing"
	"time"

	"github.com/samber/lo"
	"github.com/stretchr/testify/require"

	"zanat/server/dev/apiclient"
	"zanat/server/dev/servertest"
	"zanat/server/internal/api"
)

const greeting = "Përshëndetje!"

func TestAcknowledgementCarriesStoredIDAndTime(t *testing.T) {
	t.Parallel()
	fixture := servertest.StartWithChat(t)
	fixture.Server.Clock.Freeze()
	frame := apiclient.BuildMessageFrame(fixture.Job.ID, fixture.Seeker.ID, greeting)

	actual := fixture.Seeker.Socket.SendMessage(t, frame).Message

	require.Equal(t, frame.ID, actual.ID)
	require.WithinDuration(t, fixture.Server.Clock.Now(), actual.SentAt, 0)
}

func TestResendAfterLostAcknowledgementStoresOneMessage(t *testing.T) {
	t.Parallel()
	fixture := servertest.StartWithChat(t)
	frame := apiclient.BuildMessageFrame(fixture.Job.ID, fixture.Seeker.ID, greeting)
	fixture.Seeker.Socket.WriteFrame(t, frame)
	expected := fixture.Employer.Socket.WaitForEvent(t, "message:new").Message

	actual := fixture.Seeker.OpenSocket(t).SendMessage(t, frame).Message

	require.Equal(t, expected, actual)
	require.Len(t, fixture.Employer.ListMessages(t, ""), 1)
}

func TestResendNotifiesOnce(t *testing.T) {
	t.Parallel()
	fixture := servertest.StartWithChat(t)
	frame := apiclient.BuildMessageFrame(fixture.Job.ID, fixture.Seeker.ID, greeting)

	fixture.Seeker.Socket.SendMessage(t, frame)
	fixture.Seeker.Socket.SendMessage(t, frame)

	require.Len(t, fixture.Server.ListNotifications(t, fixture.Employer.User, api.NotificationKindMessage), 1)
}

func TestResendIsAcknowledgedAfterConversationWasClosed(t *testing.T) {
	t.Parallel()
	fixture := servertest.StartWithChat(t)
	frame := apiclient.BuildMessageFrame(fixture.Job.ID, fixture.Seeker.ID, greeting)
	expected := fixture.Seeker.Socket.SendMessage(t, frame).Message
	fixture.Server.ExecuteSQL(t, "UPDATE conversations SET closed_at = now()")

	actual := fixture.Seeker.Socket.SendMessage(t, frame).Message

	require.Equal(t, expected, actual)
}

func TestIDOfAnotherUsersMessageIsRefused(t *testing.T) {
	t.Parallel()
	fixture := servertest.StartWithChat(t)
	frame := apiclient.BuildMessageFrame(fixture.Job.ID, fixture.Seeker.ID, greeting)
	fixture.Seeker.Socket.SendMessage(t, frame)

	actual := fixture.Employer.Socket.SendMessage(t, frame)

	require.Equal(t, api.ErrorCodeIDConflict, actual.Problem.Code)
}

func TestConcurrentMessagesGetConsecutiveSequenceNumbers(t *testing.T) {
	t.Parallel()
	fixture := servertest.StartWithChat(t)
	fixture.Seeker.ApplyToJob(t, fixture.Job.ID)

	var senders sync.WaitGroup
	senders.Go(func() { sendMessages(t, fixture.Seeker, 10) })
	senders.Go(func() { sendMessages(t, fixture.Employer, 10) })
	senders.Wait()

	require.Equal(t, lo.RangeFrom(1, 20), getSequenceNumbers(fixture.Seeker.ListMessages(t, "")))
}

func TestReplyIsNotDatedBeforeItsQuestion(t *testing.T) {
	t.Parallel()
	fixture := servertest.StartWithChat(t)
	question := fixture.Seeker.SendMessage(t, greeting)
	fixture.Server.Clock.Advance(-time.Minute)

	reply := fixture.Employer.SendMessage(t, greeting)

	require.False(t, reply.SentAt.Before(question.SentAt))
}

func TestMessageOfTwoThousandEmojiIsDelivered(t *testing.T) {
	t.Parallel()
	fixture := servertest.StartWithChat(t)
	expected := strings.Repeat("😀", 2000)

	fixture.Seeker.SendMessage(t, expected)

	require.Equal(t, expected, fixture.Employer.Socket.WaitForEvent(t, "message:new").Message.Body)
}

func TestInvalidBodyGetsErrorEventWithMessageID(t *testing.T) {
	t.Parallel()
	fixture := servertest.StartWithChat(t)

	for name, body := range map[string]string{"2,001 characters": strings.Repeat("a", 2001), "blank": " \n ", "NUL": "a\x00b"} {
		t.Run(name, func(t *testing.T) {
			frame := apiclient.BuildMessageFrame(fixture.Job.ID, fixture.Seeker.ID, body)

			actual := fixture.Seeker.Socket.SendMessage(t, frame)

			require.Equal(t, api.ErrorCodeValidationFailed, actual.Problem.Code)
			require.Equal(t, frame.ID, actual.MessageID)
		})
	}
}

func TestNotificationPreviewIsShortened(t *testing.T) {
	t.Parallel()
	fixture := servertest.StartWithChat(t)

	fixture.Seeker.SendMessage(t, strings.Repeat("ë", 141))

	actual := fixture.Server.ListNotifications(t, fixture.Employer.User, api.NotificationKindMessage)[0]
	require.Equal(t, strings.Repeat("ë", 140)+"…", *actual.MessagePreview)
}

func TestFirstEmployerMessageAnswersApplication(t *testing.T) {
	t.Parallel()
	fixture := servertest.StartWithChat(t)
	fixture.Seeker.ApplyToJob(t, fixture.Job.ID)
	fixture.Seeker.SendMessage(t, greeting)

	expected := fixture.Employer.SendMessage(t, greeting).SentAt
	fixture.Employer.SendMessage(t, greeting)

	var actual time.Time
	row := fixture.Server.OpenDatabase(t).Pool.QueryRow(t.Context(), "SELECT answered_at FROM applications")
	require.NoError(t, row.Scan(&actual))
	require.WithinDuration(t, expected, actual, 0)
}

func sendMessages(t *testing.T, sender servertest.ChatUser, messageCount int) {
	t.Helper()
	for range messageCount {
		sender.SendMessage(t, greeting)
	}
}

func getSequenceNumbers(messages []api.Message) []int {
	return lo.Map(messages, func(message api.Message, _ int) int { return message.SequenceNumber })
}

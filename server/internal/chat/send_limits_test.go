package chat_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"zanat/server/dev/servertest"
	"zanat/server/internal/api"
	"zanat/server/internal/clock"
)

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

func TestThirtyFirstConversationInDayIsRateLimited(t *testing.T) {
	t.Parallel()
	fixture := servertest.StartWithChat(t)

	startConversations(t, fixture, 30)

	require.Equal(t, api.ErrorCodeRateLimited, fixture.Seeker.TryMessage(t, greeting).Problem.Code)
}

func TestConversationLimitKeepsExistingConversationsUsable(t *testing.T) {
	t.Parallel()
	fixture := servertest.StartWithChat(t)

	lastChat := startConversations(t, fixture, 30)

	require.Empty(t, lastChat.TryMessage(t, greeting).Problem)
}

func TestConversationLimitEndsAtMidnight(t *testing.T) {
	t.Parallel()
	fixture := servertest.StartWithChat(t)
	startConversations(t, fixture, 30)

	fixture.Server.Clock.Set(clock.GetDayEnd(servertest.StartTime))

	require.Empty(t, fixture.Seeker.TryMessage(t, greeting).Problem)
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

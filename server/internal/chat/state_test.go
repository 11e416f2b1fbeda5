package chat_test

import (
	"fmt"
	"testing"

	"github.com/stretchr/testify/require"

	"zanat/server/dev/servertest"
	"zanat/server/internal/api"
)

func startWithMessage(t *testing.T) servertest.ChatFixture {
	t.Helper()
	fixture := servertest.StartWithChat(t)
	fixture.Seeker.SendMessage(t, greeting)
	return fixture
}

func waitForUpdate(t *testing.T, user servertest.ChatUser) api.Conversation {
	t.Helper()
	return user.Socket.WaitForEvent(t, "conversation:updated").Conversation
}

func blockEmployer(t *testing.T, fixture servertest.ChatFixture) {
	t.Helper()
	fixture.Seeker.SendBlock(t, fixture.Employer.ID).RequireSuccess(t)
}

func TestBlockStopsMessagesInBothDirections(t *testing.T) {
	t.Parallel()
	fixture := startWithMessage(t)

	blockEmployer(t, fixture)

	require.Equal(t, api.ErrorCodeUserBlocked, fixture.Seeker.TryMessage(t, greeting).Problem.Code)
	require.Equal(t, api.ErrorCodeUserBlocked, fixture.Employer.TryMessage(t, greeting).Problem.Code)
}

func TestBlockIsReportedToBothParticipants(t *testing.T) {
	t.Parallel()
	fixture := startWithMessage(t)

	blockEmployer(t, fixture)

	require.Equal(t, api.ConversationStateBlockedByCaller, waitForUpdate(t, fixture.Seeker).State)
	require.Equal(t, api.ConversationStateBlockedByCounterpart, waitForUpdate(t, fixture.Employer).State)
}

func TestUnblockingReopensConversation(t *testing.T) {
	t.Parallel()
	fixture := startWithMessage(t)
	blockEmployer(t, fixture)
	waitForUpdate(t, fixture.Employer)

	fixture.Seeker.Send(t, fmt.Sprintf("DELETE /me/blocks/%s", fixture.Employer.ID), nil).RequireSuccess(t)

	require.Equal(t, api.ConversationStateOpen, waitForUpdate(t, fixture.Employer).State)
}

func TestClosingConversationIsReportedToParticipant(t *testing.T) {
	t.Parallel()
	fixture := startWithMessage(t)

	fixture.Server.ExecuteSQL(t, "UPDATE conversations SET closed_at = now()")

	require.Equal(t, api.ConversationStateClosed, waitForUpdate(t, fixture.Seeker).State)
}

func TestClosedConversationRefusesMessages(t *testing.T) {
	t.Parallel()
	fixture := startWithMessage(t)

	fixture.Server.ExecuteSQL(t, "UPDATE conversations SET closed_at = now()")

	require.Equal(t, api.ErrorCodeConversationClosed, fixture.Seeker.TryMessage(t, greeting).Problem.Code)
}

func TestHiddenMessageIsServedWithoutBody(t *testing.T) {
	t.Parallel()
	fixture := startWithMessage(t)

	fixture.Server.ExecuteSQL(t, "UPDATE messages SET hidden_at = now()")

	for _, actual := range []api.Message{fixture.Employer.ListMessages(t, "")[0], *fixture.Employer.GetConversation(t).LastMessage} {
		require.True(t, actual.IsHidden)
		require.Empty(t, actual.Body)
	}
}

func TestHidingMessageIncrementsRevision(t *testing.T) {
	t.Parallel()
	fixture := startWithMessage(t)

	fixture.Server.ExecuteSQL(t, "UPDATE messages SET hidden_at = now()")

	require.Equal(t, 1, waitForUpdate(t, fixture.Employer).Revision)
}

func TestHiddenJobHasNoTitle(t *testing.T) {
	t.Parallel()
	fixture := startWithMessage(t)

	fixture.Server.ExecuteSQL(t, "UPDATE jobs SET state = 'hidden', hidden_reason = 'scam'")

	require.Nil(t, waitForUpdate(t, fixture.Seeker).JobTitle)
}

func TestDeletedCounterpartHasNoName(t *testing.T) {
	t.Parallel()
	fixture := startWithMessage(t)

	fixture.Seeker.Send(t, "DELETE /me", nil).RequireSuccess(t)

	expected := api.Counterpart{UserID: fixture.Seeker.ID, IsDeleted: true}
	require.Equal(t, expected, waitForUpdate(t, fixture.Employer).Counterpart)
}

func TestDeletedCounterpartCannotBeMessaged(t *testing.T) {
	t.Parallel()
	fixture := startWithMessage(t)

	fixture.Seeker.Send(t, "DELETE /me", nil).RequireSuccess(t)

	require.Equal(t, api.ErrorCodeConversationClosed, fixture.Employer.TryMessage(t, greeting).Problem.Code)
}

package moderation_test

import (
	"fmt"
	"testing"

	"github.com/stretchr/testify/require"

	"zanat/server/dev/servertest"
	"zanat/server/internal/api"
	"zanat/server/internal/db"
)

func getConversation(t *testing.T, fixture servertest.ApplicationFixture, viewer servertest.User) api.Conversation {
	t.Helper()
	route := fmt.Sprintf("GET /jobs/%s/conversations/%s", fixture.Job.ID, fixture.Seeker.ID)
	return servertest.Decode[api.Conversation](t, viewer.Send(t, route, nil))
}

func startWithMessage(t *testing.T) (servertest.ApplicationFixture, servertest.Moderator, api.Message) {
	t.Helper()
	fixture := servertest.StartWithApplication(t)
	message := fixture.Employer.CreateChatMessage(t, fixture.Job.ID, fixture.Seeker.ID, "Dërgo 5000 lekë për uniformën.")
	return fixture, fixture.Server.CreateModerator(t), message
}

func TestHiddenMessageLosesItsText(t *testing.T) {
	t.Parallel()
	fixture, moderator, message := startWithMessage(t)
	fixture.Seeker.ReportMessage(t, message.ID)

	moderator.ApplyAction(t, db.ModeratorActionHideMessage, message.ID)

	require.Empty(t, getConversation(t, fixture, fixture.Seeker).LastMessage.Body)
}

func TestRestoredMessageHasItsText(t *testing.T) {
	t.Parallel()
	fixture, moderator, message := startWithMessage(t)
	fixture.Seeker.ReportMessage(t, message.ID)
	moderator.ApplyAction(t, db.ModeratorActionHideMessage, message.ID)

	moderator.ApplyAction(t, db.ModeratorActionRestoreMessage, message.ID)

	require.Equal(t, message.Body, getConversation(t, fixture, fixture.Seeker).LastMessage.Body)
}

func TestReportedConversationClosesForBothSides(t *testing.T) {
	t.Parallel()
	fixture, moderator, message := startWithMessage(t)
	fixture.Seeker.ReportMessage(t, message.ID)

	moderator.ApplyAction(t, db.ModeratorActionCloseConversation, message.ConversationID)

	require.Equal(t, api.ConversationStateClosed, getConversation(t, fixture, fixture.Seeker).State)
	require.Equal(t, api.ConversationStateClosed, getConversation(t, fixture, fixture.Employer).State)
}

func TestBlockedConversationCanBeClosed(t *testing.T) {
	t.Parallel()
	fixture, moderator, message := startWithMessage(t)
	fixture.Seeker.SendBlock(t, fixture.Employer.ID).RequireSuccess(t)

	moderator.ApplyAction(t, db.ModeratorActionCloseConversation, message.ConversationID)

	require.Equal(t, api.ConversationStateClosed, getConversation(t, fixture, fixture.Employer).State)
}

func TestConversationWithoutReportOrBlockStaysOpen(t *testing.T) {
	t.Parallel()
	fixture, moderator, message := startWithMessage(t)

	moderator.ApplyAction(t, db.ModeratorActionCloseConversation, message.ConversationID)

	require.Equal(t, api.ConversationStateOpen, getConversation(t, fixture, fixture.Seeker).State)
}

func TestUnreportedMessageCannotBeHidden(t *testing.T) {
	t.Parallel()
	fixture, moderator, message := startWithMessage(t)

	moderator.ApplyAction(t, db.ModeratorActionHideMessage, message.ID)

	require.Equal(t, message.Body, getConversation(t, fixture, fixture.Seeker).LastMessage.Body)
}

func TestHidingMessageResolvesItsReports(t *testing.T) {
	t.Parallel()
	fixture, moderator, message := startWithMessage(t)
	fixture.Seeker.ReportMessage(t, message.ID)

	moderator.ApplyAction(t, db.ModeratorActionHideMessage, message.ID)

	require.NotNil(t, fixture.Seeker.ExportData(t).Reports[0]["resolved_at"])
}

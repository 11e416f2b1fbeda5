package chat_test

import (
	"testing"
	"time"

	"github.com/samber/lo"
	"github.com/stretchr/testify/require"

	"zanat/server/dev/servertest"
	"zanat/server/internal/api"
)

func listInbox(t *testing.T, user servertest.ChatUser, query string) api.ConversationPage {
	t.Helper()
	return servertest.Decode[api.ConversationPage](t, user.Send(t, "GET /conversations?"+query, nil))
}

func TestEachRoleHasItsOwnInbox(t *testing.T) {
	t.Parallel()
	fixture := startWithMessage(t)

	require.Len(t, listInbox(t, fixture.Employer, "role=employer").Items, 1)
	require.Empty(t, listInbox(t, fixture.Employer, "role=seeker").Items)
}

func TestInboxStartsWithLatestMessage(t *testing.T) {
	t.Parallel()
	fixture := startWithMessage(t)
	startConversations(t, fixture, 2)

	expected := fixture.Employer.SendMessage(t, greeting)

	require.Equal(t, &expected, listInbox(t, fixture.Seeker, "role=seeker").Items[0].LastMessage)
}

func TestInboxContinuesOnNextPage(t *testing.T) {
	t.Parallel()
	fixture := startWithMessage(t)
	startConversations(t, fixture, 20)
	cursor := *listInbox(t, fixture.Seeker, "role=seeker").NextCursor

	actual := listInbox(t, fixture.Seeker, "role=seeker&cursor="+cursor).Items

	require.Len(t, actual, 1)
	require.Equal(t, fixture.Job.ID, actual[0].JobID)
}

func TestCounterpartIsCompanyOrSeeker(t *testing.T) {
	t.Parallel()
	fixture := startWithMessage(t)

	require.Equal(t, new("Hotel Vala"), fixture.Seeker.GetConversation(t).Counterpart.Name)
	require.Equal(t, new("Elira Hoxha"), fixture.Employer.GetConversation(t).Counterpart.Name)
}

func TestConversationNamesLaterApplication(t *testing.T) {
	t.Parallel()
	fixture := startWithMessage(t)

	expected := fixture.Seeker.ApplyToJob(t, fixture.Job.ID).ID

	require.Equal(t, &expected, fixture.Employer.GetConversation(t).ApplicationID)
}

func TestUnreadCountsCountConversationsByRole(t *testing.T) {
	t.Parallel()
	fixture := servertest.StartWithChat(t)
	sendMessages(t, fixture.Seeker, 3)

	actual := servertest.Decode[api.UnreadCounts](t, fixture.Employer.Send(t, "GET /me/unread-counts", nil))

	require.Equal(t, api.UnreadCounts{Employer: 1}, actual)
}

func TestReadReceiptLeavesLaterMessagesUnread(t *testing.T) {
	t.Parallel()
	fixture := servertest.StartWithChat(t)
	first := fixture.Seeker.SendMessage(t, greeting)
	sendMessages(t, fixture.Seeker, 2)

	fixture.Employer.MarkRead(t, first)

	require.Equal(t, 2, fixture.Employer.Socket.WaitForEvent(t, "message:read").Conversation.UnreadCount)
}

func TestReadReceiptReachesSender(t *testing.T) {
	t.Parallel()
	fixture := startWithMessage(t)

	fixture.Employer.MarkRead(t, fixture.Seeker.SendMessage(t, greeting))

	require.Equal(t, 2, fixture.Seeker.Socket.WaitForEvent(t, "message:read").Conversation.CounterpartReadSequenceNumber)
}

func TestReadReceiptSkipsOwnMessages(t *testing.T) {
	t.Parallel()
	fixture := startWithMessage(t)

	fixture.Employer.MarkRead(t, fixture.Employer.SendMessage(t, greeting))

	require.Equal(t, 1, fixture.Seeker.Socket.WaitForEvent(t, "message:read").Conversation.UnreadCount)
}

func TestHistoryPagesInBothDirections(t *testing.T) {
	t.Parallel()
	fixture := servertest.StartWithChat(t)
	sendMessages(t, fixture.Seeker, 60)
	fixture.Server.Clock.Advance(time.Minute)
	sendMessages(t, fixture.Seeker, 60)

	for query, expected := range map[string][]int{
		"":          lo.RangeFrom(71, 50),
		"before=71": lo.RangeFrom(21, 50),
		"before=21": lo.RangeFrom(1, 20),
		"after=0":   lo.RangeFrom(1, 50),
		"after=100": lo.RangeFrom(101, 20),
		"after=120": {},
	} {
		require.Equal(t, expected, getSequenceNumbers(fixture.Employer.ListMessages(t, query)), "query %q", query)
	}
}

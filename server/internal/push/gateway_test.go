package push_test

import (
	"fmt"
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"zanat/server/dev/servertest"
	"zanat/server/internal/api"
	"zanat/server/internal/clock"
)

// queueFixture is an employer's device with one message from a seeker in its queue.
type queueFixture struct {
	servertest.ChatFixture

	deviceToken uuid.UUID
	message     api.Message
}

func startWithQueuedPush(t *testing.T) queueFixture {
	t.Helper()
	fixture := queueFixture{ChatFixture: servertest.StartWithChat(t), deviceToken: uuid.New()}
	fixture.Employer.RegisterDevice(t, fixture.deviceToken)
	fixture.message = fixture.queueMessage(t)
	require.Len(t, fixture.listQueue(t), 1)
	return fixture
}

func (f queueFixture) queueMessage(t *testing.T) api.Message {
	t.Helper()
	message := f.Seeker.SendMessage(t, "Përshëndetje!")
	f.Server.RunTasks(t)
	return message
}

func (f queueFixture) listQueue(t *testing.T) []api.Push {
	t.Helper()
	return f.Employer.ListQueuedPushes(t, f.deviceToken).Items
}

func (f queueFixture) acknowledgePush(t *testing.T, user servertest.User, push api.Push) {
	t.Helper()
	route := fmt.Sprintf("POST /me/devices/%s/acknowledgements", f.deviceToken)
	user.Send(t, route, api.PushAcknowledgement{IDs: []uuid.UUID{push.ID}}).RequireSuccess(t)
}

func TestQueuedPushSignalsRecipientsSocket(t *testing.T) {
	t.Parallel()

	fixture := startWithQueuedPush(t)

	fixture.Employer.Socket.WaitForEvent(t, "push:queued")
}

func TestAcknowledgementRemovesPushFromThatDeviceOnly(t *testing.T) {
	t.Parallel()
	fixture := startWithQueuedPush(t)
	otherSession, otherToken := fixture.Server.SignIn(t, fixture.Employer.Phone), uuid.New()
	otherSession.RegisterDevice(t, otherToken)
	fixture.queueMessage(t)
	push := fixture.listQueue(t)[1]

	fixture.acknowledgePush(t, fixture.Employer.User, push)

	require.NotContains(t, fixture.listQueue(t), push)
	require.Contains(t, otherSession.ListQueuedPushes(t, otherToken).Items, push)
}

func TestAnotherUserCannotReadQueue(t *testing.T) {
	t.Parallel()
	fixture := startWithQueuedPush(t)

	require.Empty(t, fixture.Seeker.ListQueuedPushes(t, fixture.deviceToken).Items)
}

func TestAnotherUserCannotAcknowledgePush(t *testing.T) {
	t.Parallel()
	fixture := startWithQueuedPush(t)

	fixture.acknowledgePush(t, fixture.Seeker.User, fixture.listQueue(t)[0])

	require.Len(t, fixture.listQueue(t), 1)
}

func TestRepeatedRegistrationKeepsQueue(t *testing.T) {
	t.Parallel()
	fixture := startWithQueuedPush(t)

	fixture.Employer.RegisterDevice(t, fixture.deviceToken)

	require.Len(t, fixture.listQueue(t), 1)
}

func TestTokenRegisteredByAnotherUserGetsNothingOfFirstUser(t *testing.T) {
	t.Parallel()
	fixture := startWithQueuedPush(t)
	nextUser := fixture.Server.CreateUser(t)

	nextUser.RegisterDevice(t, fixture.deviceToken)
	fixture.queueMessage(t)

	require.Empty(t, nextUser.ListQueuedPushes(t, fixture.deviceToken).Items)
	require.Empty(t, fixture.listQueue(t))
}

func TestSignOutRemovesDeviceToken(t *testing.T) {
	t.Parallel()
	fixture := startWithQueuedPush(t)

	fixture.Employer.Send(t, "DELETE /auth/session", nil).RequireSuccess(t)
	fixture.queueMessage(t)

	require.Empty(t, fixture.Server.SignIn(t, fixture.Employer.Phone).ListQueuedPushes(t, fixture.deviceToken).Items)
}

func TestReadingMessageRemovesItsPush(t *testing.T) {
	t.Parallel()
	fixture := startWithQueuedPush(t)

	fixture.Employer.MarkRead(t, fixture.message)
	fixture.Employer.Socket.WaitForEvent(t, "message:read")

	require.Empty(t, fixture.listQueue(t))
}

func TestHidingMessageRemovesItsPush(t *testing.T) {
	t.Parallel()
	fixture := startWithQueuedPush(t)

	fixture.Server.ExecuteSQL(t, "UPDATE messages SET hidden_at = now()")

	require.Empty(t, fixture.listQueue(t))
}

func TestDeletingSendersAccountRemovesPush(t *testing.T) {
	t.Parallel()
	fixture := startWithQueuedPush(t)

	fixture.Seeker.Send(t, "DELETE /me", nil).RequireSuccess(t)

	require.Empty(t, fixture.listQueue(t))
}

func TestPushIsDeletedAfterThreeDays(t *testing.T) {
	t.Parallel()
	fixture := startWithQueuedPush(t)

	fixture.Server.Clock.Advance(3*clock.Day + time.Minute)
	fixture.Server.RunTasks(t)

	require.Empty(t, fixture.listQueue(t))
}

func TestConcurrentRegistrationsOfOneSessionSucceed(t *testing.T) {
	t.Parallel()
	user := servertest.Start(t).CreateUser(t)

	actual := servertest.SendConcurrently(20, func(int) servertest.Response {
		return user.Send(t, fmt.Sprintf("PUT /me/devices/%s", uuid.New()), nil)
	})

	require.Equal(t, map[int]int{http.StatusNoContent: 20}, actual)
}

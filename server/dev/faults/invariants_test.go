//go:build faults

package faults

import (
	"fmt"
	"slices"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"zanat/server/internal/api"
	"zanat/server/internal/clock"
)

const maxDailyFiringCount = 3

// outcome is the state after the workload has stopped and the server has delivered everything.
type outcome struct {
	faultRun

	pushesByKind map[api.NotificationKind][]api.Push
}

func (r faultRun) checkInvariants(t *testing.T) {
	t.Helper()
	r.waitForDelivery(t)
	pushes := lo.FlatMap(slices.Concat(r.employers, r.seekers), func(device *client, _ int) []api.Push {
		return device.takePushes(t)
	})
	t.Logf("acknowledged %d jobs, %d applications, %d hires and %d messages; received %d notifications; failed attempts: %v",
		len(r.history.publishedJobIDs.listItems()), len(r.history.applicationIDs.listItems()),
		len(r.history.hiredApplicationIDs.listItems()), len(r.history.messages.listItems()),
		len(pushes), r.history.countFailuresByCode())
	o := outcome{r, lo.GroupBy(pushes, func(push api.Push) api.NotificationKind { return push.Payload.Kind })}

	t.Run("no response is a 500", o.testNoInternalError)
	t.Run("every acknowledged job exists once", o.testJobs)
	t.Run("every acknowledged application exists once", o.testApplications)
	t.Run("every acknowledged hire exists once", o.testHires)
	t.Run("every acknowledged message exists once", o.testMessages)
	t.Run("no conversation has a gap", o.testSequenceNumbers)
	t.Run("no job is overfilled", o.testOpenings)
	t.Run("no alert fired more than 3 times a day", o.testAlertLimit)
	t.Run("every alert match is announced or pending", o.testAlertMatches)
	t.Run("every message is notified once", o.testMessageNotifications)
	t.Run("every hire is notified once", o.testHireNotifications)
	t.Run("every waiting applicant is notified once of the closed job", o.testClosureNotifications)
}

func (r faultRun) waitForDelivery(t *testing.T) {
	t.Helper()
	require.EventuallyWithT(t, func(collector *assert.CollectT) {
		assert.Empty(collector, queryColumn[string](collector, r.cluster, `
			SELECT 'notifications' FROM notifications
			UNION SELECT 'alert_job_queue' FROM alert_job_queue
			UNION SELECT 'alert_matches' FROM alert_matches WHERE due_at <= $1`, time.Now()))
	}, stepTimeout, pollInterval)
}

// takePushes fetches and acknowledges the device's whole queue.
func (c *client) takePushes(t *testing.T) []api.Push {
	t.Helper()
	devicePath := "/me/devices/" + c.deviceToken.String()
	var pushes []api.Push
	for {
		var page api.PushList
		require.NoError(t, c.sendRequest(t.Context(), "GET "+devicePath+"/pushes", nil, &page))
		receipt := api.PushAcknowledgement{IDs: lo.Map(page.Items, func(push api.Push, _ int) uuid.UUID { return push.ID })}
		require.NoError(t, c.sendRequest(t.Context(), "POST "+devicePath+"/acknowledgements", receipt, nil))
		pushes = append(pushes, page.Items...)
		if !page.HasMore {
			return pushes
		}
	}
}

// requireSameElements is require.ElementsMatch for long lists: it prints only the differences.
func requireSameElements[Element comparable](t *testing.T, expected, actual []Element) {
	t.Helper()
	require.NotEmpty(t, expected, "the workload produced nothing to compare")
	missing, unexpected := lo.Difference(expected, actual)
	require.Empty(t, missing, "missing elements")
	require.Empty(t, unexpected, "unexpected elements")
	require.Empty(t, lo.FindDuplicates(actual), "duplicate elements")
}

func (o outcome) testNoInternalError(t *testing.T) {
	require.Zero(t, o.history.countFailuresByCode()[api.ErrorCodeInternalError])
}

func (o outcome) testJobs(t *testing.T) {
	actual := queryColumn[uuid.UUID](t, o.cluster, "SELECT id FROM jobs WHERE published_at IS NOT NULL")

	requireSameElements(t, o.history.publishedJobIDs.listItems(), actual)
}

func (o outcome) testApplications(t *testing.T) {
	actual := queryColumn[uuid.UUID](t, o.cluster, "SELECT id FROM applications")

	requireSameElements(t, o.history.applicationIDs.listItems(), actual)
}

func (o outcome) testHires(t *testing.T) {
	actual := queryColumn[uuid.UUID](t, o.cluster, "SELECT id FROM applications WHERE stage = 'hired'")

	requireSameElements(t, o.history.hiredApplicationIDs.listItems(), actual)
}

func (o outcome) testMessages(t *testing.T) {
	expected := lo.Map(o.history.messages.listItems(), func(message api.Message, _ int) string {
		return fmt.Sprintf("%s %s %d", message.ID, message.ConversationID, message.SequenceNumber)
	})

	actual := queryColumn[string](t, o.cluster, "SELECT concat_ws(' ', id, conversation_id, sequence_number) FROM messages")

	requireSameElements(t, expected, actual)
}

func (o outcome) testSequenceNumbers(t *testing.T) {
	require.Empty(t, queryColumn[uuid.UUID](t, o.cluster, `
		SELECT id FROM conversations
		WHERE ARRAY(SELECT sequence_number FROM messages WHERE conversation_id = conversations.id ORDER BY 1)
		   <> ARRAY(SELECT generate_series(1, last_sequence_number))`))
}

func (o outcome) testOpenings(t *testing.T) {
	require.Empty(t, queryColumn[uuid.UUID](t, o.cluster, `
		SELECT id FROM jobs
		WHERE openings < (SELECT count(*) FROM applications WHERE job_id = jobs.id AND stage = 'hired')`))
}

func (o outcome) testAlertLimit(t *testing.T) {
	firingCounts := lo.CountValuesBy(o.pushesByKind[api.NotificationKindAlertMatch], func(push api.Push) string {
		return push.Payload.AlertID.String() + " " + push.CreatedAt.In(clock.AlbaniaZone).Format(time.DateOnly)
	})

	require.NotEmpty(t, firingCounts)
	require.LessOrEqual(t, slices.Max(lo.Values(firingCounts)), maxDailyFiringCount)
}

func (o outcome) testAlertMatches(t *testing.T) {
	jobCount := queryColumn[int](t, o.cluster, "SELECT count(*) FROM jobs WHERE trade_id = $1", alertTradeID)[0]

	pendingCount := queryColumn[int](t, o.cluster, "SELECT count(*) FROM alert_matches")[0]
	announcedCount := lo.SumBy(o.pushesByKind[api.NotificationKindAlertMatch], func(push api.Push) int {
		return *push.Payload.Count
	})

	require.Equal(t, jobCount*len(o.seekers), announcedCount+pendingCount)
}

func (o outcome) testMessageNotifications(t *testing.T) {
	expected := lo.Map(o.history.messages.listItems(), func(message api.Message, _ int) uuid.UUID { return message.ID })

	actual := lo.Map(o.pushesByKind[api.NotificationKindMessage], func(push api.Push, _ int) uuid.UUID {
		return *push.Payload.MessageID
	})

	requireSameElements(t, expected, actual)
}

func (o outcome) testHireNotifications(t *testing.T) {
	expected := o.history.hiredApplicationIDs.listItems()

	requireSameElements(t, expected, o.listNotifiedApplicationIDs(api.NotificationKindStageChange))
}

func (o outcome) testClosureNotifications(t *testing.T) {
	expected := lo.Without(o.history.applicationIDs.listItems(), o.history.hiredApplicationIDs.listItems()...)

	requireSameElements(t, expected, o.listNotifiedApplicationIDs(api.NotificationKindJobClosed))
}

func (o outcome) listNotifiedApplicationIDs(kind api.NotificationKind) []uuid.UUID {
	return lo.Map(o.pushesByKind[kind], func(push api.Push, _ int) uuid.UUID { return *push.Payload.ApplicationID })
}

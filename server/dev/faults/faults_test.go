//go:build faults

package faults

import (
	"net/http"
	"syscall"
	"testing"
	"time"

	"github.com/coder/websocket"
	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"zanat/server/dev/apiclient"
	"zanat/server/internal/api"
)

const (
	// Covers the slowest steps: the mail digest after 1 minute, and a notification's retries after 30, 60 and 120 s.
	stepTimeout     = 4 * time.Minute
	progressTimeout = time.Minute
	pollInterval    = 100 * time.Millisecond
	// A fault lasts until the clients have met it this often.
	failureCountPerFault = 30
	// The clients have recovered from a fault when this many more messages are acknowledged.
	recoveryMessageCount = 40
)

// faultRun is a cluster under a workload. Only the second replica is ever stopped.
type faultRun struct {
	*cluster
	*workload
}

func TestFaultRun(t *testing.T) {
	cluster := startCluster(t)
	run := faultRun{cluster, startWorkload(t, cluster)}
	run.waitForProgress(t)

	t.Run("clients continue while a killed replica restarts", run.testKilledReplica)
	t.Run("connection lost during a commit gives 503", run.testLostCommits)
	t.Run("connection lost during any statement gives 503", run.testLostStatements)
	t.Run("readyz fails without the database and recovers", run.testDatabaseOutage)
	run.createReport(t)
	t.Run("sign-in recovers from a hanging SMS gateway", run.testHangingSmsGateway)
	t.Run("interrupted body is not refused", run.testInterruptedBody)
	t.Run("SIGTERM drains requests", run.testShutdownDrainsRequests)
	t.Run("SIGTERM closes sockets with a close frame", run.testShutdownClosesSockets)
	t.Run("hanging mail relay loses no report", run.testHangingMailRelay)
	t.Run("every write is acknowledged in the end", func(t *testing.T) { require.NoError(t, run.finishRounds()) })

	run.checkInvariants(t)
}

func (r faultRun) testKilledReplica(t *testing.T) {
	target := r.replicas[1]
	require.Eventually(t, func() bool { return target.activeRequestCount.Load() > 0 }, stepTimeout, time.Millisecond)

	require.NoError(t, target.command.Process.Kill())
	require.ErrorContains(t, target.command.Wait(), "killed")

	r.waitForProgress(t)
	r.restartReplica(t, target)
}

// testLostCommits makes clients repeat writes that are stored already.
func (r faultRun) testLostCommits(t *testing.T) {
	r.injectDatabaseFault(t, DropEveryNthMatch(3, "commit"))
}

func (r faultRun) testLostStatements(t *testing.T) {
	r.injectDatabaseFault(t, DropEveryNthMatch(50, ""))
}

func (r faultRun) testDatabaseOutage(t *testing.T) {
	r.proxy.SetFault(DropAllTraffic)
	r.proxy.DropConnections()

	r.waitForReadinessStatus(t, http.StatusServiceUnavailable)
	assert.Equal(t, http.StatusNoContent, r.replicas[0].getProbeStatus(t.Context(), "/healthz"))
	waitForIncrease(t, employerCount, "503 responses", r.countUnavailableResponses)

	r.proxy.SetFault(DropNoTraffic)
	r.waitForReadinessStatus(t, http.StatusNoContent)
	r.waitForProgress(t)
}

func (r faultRun) testHangingSmsGateway(t *testing.T) {
	anonymous, phone := r.replicas[0].anonymous, r.generatePhone()
	unblockGateway := r.sms.blockRequests(t)

	_, errDuringHang := anonymous.SignIn(t.Context(), phone, r.sms.GetLastCode)
	unblockGateway()
	_, errAfterHang := anonymous.SignIn(t.Context(), phone, r.sms.GetLastCode)

	require.ErrorContains(t, errDuringHang, string(api.ErrorCodeSmsUnavailable))
	require.NoError(t, errAfterHang)
}

func (r faultRun) testInterruptedBody(t *testing.T) {
	body := apiclient.RawBody{ContentType: "application/json", Content: []byte(`{"title":"Kamarier"}`)}

	actual := SendInterruptedRequest(t, r.employers[0].buildAPIClient(r.replicas[0]), "PUT /jobs/"+uuid.NewString(), body)

	require.Equal(t, http.StatusRequestTimeout, actual.Status)
}

func (r faultRun) testShutdownDrainsRequests(t *testing.T) {
	target, request := r.replicas[1], api.CodeRequest{Phone: r.generatePhone()}
	unblockGateway, initialCount := r.sms.blockRequests(t), r.sms.requestCount.Load()
	requestError := make(chan error, 1)
	go func() { requestError <- target.anonymous.Call(t.Context(), "POST /auth/code", request, nil) }()
	require.Eventually(t, func() bool { return r.sms.requestCount.Load() > initialCount }, stepTimeout, pollInterval)

	require.NoError(t, target.command.Process.Signal(syscall.SIGTERM))
	target.waitForReadinessStatus(t, statusNoResponse)
	unblockGateway()

	require.NoError(t, <-requestError)
	require.NoError(t, target.command.Wait())
	r.restartReplica(t, target)
}

func (r faultRun) testShutdownClosesSockets(t *testing.T) {
	target := r.replicas[1]
	socket, err := r.createClient(t).buildAPIClient(target).OpenSocket(t.Context())
	require.NoError(t, err)

	require.NoError(t, target.command.Process.Signal(syscall.SIGTERM))

	_, err = socket.WaitForEvent(t.Context())
	require.Equal(t, websocket.StatusGoingAway, websocket.CloseStatus(err))
	require.NoError(t, target.command.Wait())
	r.restartReplica(t, target)
}

// createReport makes a replica contact the mail relay within a minute, while the next steps run.
func (r faultRun) createReport(t *testing.T) {
	t.Helper()
	output, err := r.buildCommand("moderator", "add", "+355692123456", "moderator@zanat.example").CombinedOutput()
	require.NoError(t, err, "%s", output)
	require.NoError(t, r.seekers[0].sendRequest(t.Context(), "POST /reports", api.ReportInput{
		ID:         uuid.New(),
		TargetKind: api.ReportTargetKindJob,
		TargetID:   r.history.publishedJobIDs.listItems()[0],
		Reason:     api.ReportReasonScam,
	}, nil))
}

func (r faultRun) testHangingMailRelay(t *testing.T) {
	hasTimedOut := func() bool { return r.mailRelay.timeoutCount.Load() > 0 }

	require.Eventually(t, hasTimedOut, stepTimeout, pollInterval, "the server closed no connection to the relay")

	require.Equal(t, []bool{false}, queryColumn[bool](t, r.cluster, "SELECT is_announced FROM reports"))
}

func (r faultRun) restartReplica(t *testing.T, target *replica) {
	t.Helper()
	target.startProcess(t, r.buildCommand("serve"))
	target.waitForReadinessStatus(t, http.StatusNoContent)
	r.waitForProgress(t)
}

func (r faultRun) injectDatabaseFault(t *testing.T, fault DatabaseFault) {
	t.Helper()
	r.proxy.SetFault(fault)
	waitForIncrease(t, failureCountPerFault, "503 responses", r.countUnavailableResponses)
	r.proxy.SetFault(DropNoTraffic)
	r.waitForProgress(t)
}

func (r faultRun) countUnavailableResponses() int {
	return r.history.countFailuresByCode()[api.ErrorCodeServiceUnavailable]
}

func (r faultRun) waitForProgress(t *testing.T) {
	t.Helper()
	waitForIncrease(t, recoveryMessageCount, "acknowledgements", func() int { return len(r.history.messages.listItems()) })
}

func waitForIncrease(t *testing.T, increase int, subject string, getCount func() int) {
	t.Helper()
	expectedCount := getCount() + increase
	hasIncreased := func() bool { return getCount() >= expectedCount }
	assert.Eventually(t, hasIncreased, progressTimeout, pollInterval, "the clients did not get %d more %s", increase, subject)
}

//go:build faults

package faults

import (
	"context"
	"net"
	"net/http"
	"os"
	"os/exec"
	"path/filepath"
	"slices"
	"sync/atomic"
	"testing"

	"github.com/stretchr/testify/require"

	"zanat/server/dev/apiclient"
)

const statusNoResponse = 0

// replica is one process of the production binary. It keeps its address across restarts.
type replica struct {
	address   string
	anonymous apiclient.Client
	logFile   *os.File
	command   *exec.Cmd
	// activeRequestCount is the number of client requests in progress.
	activeRequestCount atomic.Int64
}

func newReplica(t *testing.T) *replica {
	t.Helper()
	listener, err := net.Listen("tcp", "127.0.0.1:0")
	require.NoError(t, err)
	require.NoError(t, listener.Close())
	address := listener.Addr().String()
	return &replica{
		address:   address,
		anonymous: apiclient.Client{HTTPClient: &http.Client{Timeout: requestTimeout}, BaseURL: "http://" + address},
		logFile:   createLogFile(t),
	}
}

// createLogFile returns a file that is printed if the test fails.
func createLogFile(t *testing.T) *os.File {
	t.Helper()
	file, err := os.Create(filepath.Join(t.TempDir(), "server.log"))
	require.NoError(t, err)
	t.Cleanup(func() {
		require.NoError(t, file.Close())
		if content, err := os.ReadFile(file.Name()); err == nil && t.Failed() {
			t.Logf("server log:\n%s", content)
		}
	})
	return file
}

func (r *replica) startProcess(t *testing.T, command *exec.Cmd) {
	t.Helper()
	r.command = command
	command.Env = slices.Concat(command.Env, []string{"HTTP_ADDRESS=" + r.address})
	command.Stderr = r.logFile
	require.NoError(t, command.Start())
}

// getProbeStatus returns statusNoResponse if the replica does not answer.
func (r *replica) getProbeStatus(ctx context.Context, path string) int {
	response, _ := r.anonymous.Send(ctx, "GET "+path, nil)
	return response.Status
}

func (r *replica) waitForReadinessStatus(t *testing.T, expectedStatus int) {
	t.Helper()
	hasStatus := func() bool { return r.getProbeStatus(t.Context(), "/readyz") == expectedStatus }
	require.Eventually(t, hasStatus, stepTimeout, pollInterval, "/readyz did not answer %d", expectedStatus)
}

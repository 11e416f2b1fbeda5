//go:build faults

package faults

import (
	"context"
	"crypto/rand"
	"maps"
	"net/http"
	"os"
	"os/exec"
	"path/filepath"
	"strconv"
	"strings"
	"testing"

	"github.com/jackc/pgx/v5"
	"github.com/samber/lo"
	"github.com/stretchr/testify/require"

	"zanat/server/dev/devconfig"
	"zanat/server/internal/postgres"
)

// cluster is two replicas of the production binary on one new database.
type cluster struct {
	replicas  []*replica
	proxy     *DatabaseProxy
	sms       *smsGateway
	mailRelay *hangingMailRelay
	// database bypasses the proxy.
	database *postgres.Database
	history  history
	// buildCommand returns a command of the binary that is killed when the cluster's test ends.
	buildCommand func(arguments ...string) *exec.Cmd
}

func startCluster(t *testing.T) *cluster {
	t.Helper()
	binaryPath, databaseURL := buildBinary(t), createDatabase(t)
	database, err := postgres.Open(t.Context(), databaseURL)
	require.NoError(t, err)
	t.Cleanup(database.Close)
	c := &cluster{
		replicas:  []*replica{newReplica(t), newReplica(t)},
		proxy:     StartDatabaseProxy(t, databaseURL),
		sms:       startSmsGateway(t),
		mailRelay: startHangingMailRelay(t),
		database:  database,
	}
	environment := c.buildEnvironment(t.TempDir())
	c.buildCommand = func(arguments ...string) *exec.Cmd {
		command := exec.CommandContext(t.Context(), binaryPath, arguments...)
		command.Env = environment
		return command
	}

	// Both replicas migrate the empty database at once.
	for _, replica := range c.replicas {
		replica.startProcess(t, c.buildCommand("serve"))
	}
	c.waitForReadinessStatus(t, http.StatusNoContent)
	return c
}

func buildBinary(t *testing.T) (binaryPath string) {
	t.Helper()
	binaryPath = filepath.Join(t.TempDir(), "zanat-server")
	command := exec.CommandContext(t.Context(), "go", "build", "-o", binaryPath, "zanat/server/cmd/server")
	command.Env = append(os.Environ(), "CGO_ENABLED=0")
	output, err := command.CombinedOutput()
	require.NoError(t, err, "%s", output)
	return binaryPath
}

func createDatabase(t *testing.T) (databaseURL string) {
	t.Helper()
	name := "zanat_faults_" + strings.ToLower(rand.Text())
	databaseURL, err := devconfig.ReplaceDatabaseName(devconfig.GetEnvironment()["DATABASE_URL"], name)
	require.NoError(t, err)
	require.NoError(t, devconfig.CreateDatabase(t.Context(), databaseURL, devconfig.EmptyTemplate))
	t.Cleanup(func() { require.NoError(t, devconfig.DropDatabase(context.Background(), databaseURL)) })
	return databaseURL
}

func (c *cluster) buildEnvironment(mediaDirectory string) []string {
	variables := devconfig.GetEnvironment()
	maps.Copy(variables, map[string]string{
		"DATABASE_URL":     c.proxy.URL,
		"MEDIA_BUCKET_URL": "file://" + mediaDirectory,
		"METRICS_ADDRESS":  "127.0.0.1:0",
		"KANNEL_URL":       c.sms.url,
		"KANNEL_USERNAME":  "zanat",
		"KANNEL_PASSWORD":  "password",
		"SMTP_HOST":        c.mailRelay.address.Addr().String(),
		"SMTP_PORT":        strconv.Itoa(int(c.mailRelay.address.Port())),
		"SMTP_SECURITY":    "none",
		"SMTP_SENDER":      "reports@zanat.example",
	})
	return lo.MapToSlice(variables, func(name, value string) string { return name + "=" + value })
}

func (c *cluster) waitForReadinessStatus(t *testing.T, expectedStatus int) {
	t.Helper()
	for _, replica := range c.replicas {
		replica.waitForReadinessStatus(t, expectedStatus)
	}
}

// queryColumn returns the values of a query with one column.
func queryColumn[Value any](t require.TestingT, c *cluster, query string, arguments ...any) []Value {
	rows, err := c.database.Pool.Query(context.Background(), query, arguments...)
	require.NoError(t, err)
	values, err := pgx.CollectRows(rows, pgx.RowTo[Value])
	require.NoError(t, err)
	return values
}

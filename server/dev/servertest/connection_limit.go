package servertest

import (
	"context"
	"net/url"
	"strconv"
	"sync"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"zanat/server/dev/devconfig"
)

// A test uses about 7 connections: the pool, the listener, the slot and one of its own. With one
// more for each waiting package, the suite stays below PostgreSQL's default max_connections of 100.
const (
	serverSlotCount    = 8
	maxPoolConnections = 4
	slotPollInterval   = 20 * time.Millisecond
)

// slotMutex lets one test of a process wait at a time, since waiting takes a connection.
var slotMutex sync.Mutex

// acquireServerSlot waits until fewer than serverSlotCount tests, over all processes, have a server.
// A slot is an advisory lock, which the test holds until it ends.
func acquireServerSlot(t testing.TB) {
	t.Helper()
	slotMutex.Lock()
	defer slotMutex.Unlock()
	connection, _, err := devconfig.OpenMaintenanceConnection(t.Context(), baseDatabaseURL)
	require.NoError(t, err)
	t.Cleanup(func() { connection.Close(context.Background()) })

	const lockQuery = `SELECT EXISTS (
		SELECT FROM generate_series(1, $1::int) AS slot WHERE pg_try_advisory_lock(hashtext('zanat test server'), slot))`
	for {
		var isAcquired bool
		require.NoError(t, connection.QueryRow(t.Context(), lockQuery, serverSlotCount).Scan(&isAcquired))
		if isAcquired {
			return
		}
		time.Sleep(slotPollInterval)
	}
}

// addPoolParameters replaces the default pool size of databaseURL, which is the number of cores. It
// also spares each commit the wait for the disk.
func addPoolParameters(t testing.TB, databaseURL string) string {
	t.Helper()
	parsedURL, err := url.Parse(databaseURL)
	require.NoError(t, err)
	query := parsedURL.Query()
	query.Set("pool_max_conns", strconv.Itoa(maxPoolConnections))
	query.Set("synchronous_commit", "off")
	parsedURL.RawQuery = query.Encode()
	return parsedURL.String()
}

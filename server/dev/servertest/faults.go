package servertest

import (
	"testing"

	"zanat/server/dev/faults"
)

// StartWithDatabaseProxy starts a server that reaches its database through the returned proxy.
func StartWithDatabaseProxy(t testing.TB) (*Server, *faults.DatabaseProxy) {
	t.Helper()
	proxy := faults.StartDatabaseProxy(t, CreateMigratedDatabase(t))
	return StartWithEnvironment(t, map[string]string{"DATABASE_URL": proxy.URL}), proxy
}

package apierror

import (
	"fmt"
	"net"
	"net/http"
	"syscall"
	"testing"

	"github.com/jackc/pgerrcode"
	"github.com/jackc/pgx/v5/pgconn"
	"github.com/stretchr/testify/require"
)

func TestLostConnectionIsServiceUnavailable(t *testing.T) {
	t.Parallel()
	for _, err := range []error{
		&pgconn.PgError{Code: pgerrcode.AdminShutdown},
		&pgconn.PgError{Code: pgerrcode.ConnectionFailure},
		&net.OpError{Op: "write", Err: syscall.EPIPE},
		pgconn.ErrConnClosed,
	} {
		require.Equal(t, http.StatusServiceUnavailable, BuildProblem(fmt.Errorf("save job: %w", err)).Status, "%v", err)
	}
}

func TestRejectedStatementIsInternalError(t *testing.T) {
	t.Parallel()
	require.Equal(t, http.StatusInternalServerError, BuildProblem(&pgconn.PgError{Code: pgerrcode.UniqueViolation}).Status)
}

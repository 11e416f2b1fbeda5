package apierror

import (
	"context"
	"errors"
	"io"
	"net"
	"slices"

	"github.com/jackc/pgerrcode"
	"github.com/jackc/pgx/v5/pgconn"
)

// Depending on the moment, pgx reports a lost connection as one of the last three.
var transientErrors = []error{context.Canceled, context.DeadlineExceeded, io.EOF, io.ErrUnexpectedEOF, pgconn.ErrConnClosed}

// isTransient reports whether err is a timeout, or a lost connection to the database or the bucket.
func isTransient(err error) bool {
	var connectError *pgconn.ConnectError
	var networkError *net.OpError
	var databaseError *pgconn.PgError
	switch {
	case errors.As(err, &connectError), errors.As(err, &networkError):
		return true
	case errors.As(err, &databaseError):
		// PostgreSQL sends these before it closes a connection, as on a restart or a failover.
		return pgerrcode.IsConnectionException(databaseError.Code) || pgerrcode.IsOperatorIntervention(databaseError.Code)
	default:
		return slices.ContainsFunc(transientErrors, func(target error) bool { return errors.Is(err, target) })
	}
}

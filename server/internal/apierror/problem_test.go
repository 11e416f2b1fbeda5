package apierror_test

import (
	"errors"
	"fmt"
	"net/http"
	"testing"

	"github.com/stretchr/testify/require"

	"zanat/server/dev/servertest"
	"zanat/server/internal/api"
	"zanat/server/internal/apierror"
)

func TestEveryErrorCodeHasStatus(t *testing.T) {
	t.Parallel()
	for _, code := range servertest.LoadContract().Components.Schemas["ErrorCode"].Value.Enum {
		actual := apierror.BuildProblem(apierror.New(api.ErrorCode(fmt.Sprint(code)), "detail"))

		require.GreaterOrEqual(t, actual.Status, http.StatusBadRequest, code)
	}
}

func TestUnexpectedErrorIsNotRevealed(t *testing.T) {
	t.Parallel()
	actual := apierror.BuildProblem(errors.New("secret connection string"))

	require.Equal(t, http.StatusInternalServerError, actual.Status)
	require.NotContains(t, actual.Detail, "secret")
}

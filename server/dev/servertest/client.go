package servertest

import (
	"encoding/json"
	"net/http"
	"sync"
	"testing"

	"github.com/samber/lo"
	"github.com/stretchr/testify/require"

	"zanat/server/dev/apiclient"
	"zanat/server/internal/api"
)

// Client calls a test server.
type Client struct {
	API apiclient.Client
}

// Response is a response of any status.
type Response apiclient.Response

// Send requests route, such as "GET /feed?trade_id=1". body is nil, an apiclient.RawBody, or a
// value to encode as JSON.
func (c Client) Send(t testing.TB, route string, body any) Response {
	t.Helper()
	response, err := c.API.Send(t.Context(), route, body)
	require.NoError(t, err)
	assertMatchesContract(t, route, Response(response))
	return Response(response)
}

// RequireSuccess fails the test unless the status is below 400.
func (r Response) RequireSuccess(t testing.TB) {
	t.Helper()
	require.Less(t, r.Status, http.StatusBadRequest, "response body: %s", r.Body)
}

// RequireProblem fails the test unless the response is an error with expectedCode.
func (r Response) RequireProblem(t testing.TB, expectedCode api.ErrorCode) api.Problem {
	t.Helper()
	require.GreaterOrEqual(t, r.Status, http.StatusBadRequest, "response body: %s", r.Body)
	var problem api.Problem
	require.NoError(t, json.Unmarshal(r.Body, &problem))
	require.Equal(t, expectedCode, problem.Code, "detail: %s", problem.Detail)
	return problem
}

// RequireInvalidField fails the test unless the response is a validation error of expectedField alone.
func (r Response) RequireInvalidField(t testing.TB, expectedField string) {
	t.Helper()
	fieldErrors := *r.RequireProblem(t, api.ErrorCodeValidationFailed).FieldErrors
	require.Len(t, fieldErrors, 1)
	require.Equal(t, expectedField, fieldErrors[0].Field)
}

// Decode returns the body of a successful response.
func Decode[Body any](t testing.TB, response Response) Body {
	t.Helper()
	response.RequireSuccess(t)
	var body Body
	require.NoError(t, json.Unmarshal(response.Body, &body))
	return body
}

// SendConcurrently calls send requestCount times in parallel and counts the responses by status.
func SendConcurrently(requestCount int, send func(index int) Response) map[int]int {
	statuses := make([]int, requestCount)
	var group sync.WaitGroup
	for index := range requestCount {
		group.Go(func() { statuses[index] = send(index).Status })
	}
	group.Wait()
	return lo.CountValues(statuses)
}

package httpserver_test

import (
	"encoding/base64"
	"fmt"
	"strings"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"zanat/server/dev/apiclient"
	"zanat/server/dev/servertest"
	"zanat/server/internal/api"
)

func buildJSONBody(content string) apiclient.RawBody {
	return apiclient.RawBody{ContentType: "application/json", Content: []byte(content)}
}

func TestBadRequestLineGetsItsErrorCode(t *testing.T) {
	t.Parallel()
	user := servertest.Start(t).CreateUser(t)
	encodeCursor := func(content string) string { return base64.RawURLEncoding.EncodeToString([]byte(content)) }
	const instant = `"2027-01-01T00:00:00Z"`
	unknownTradeCursor := encodeCursor(`{"ranked_at":` + instant + `,"weights":{"99":1},"key":{"time":` + instant + `}}`)
	expectedCodeByRoute := map[string]api.ErrorCode{
		"GET /unknown":                                      api.ErrorCodeNotFound,
		"GET /jobs/" + uuid.Max.String():                    api.ErrorCodeNotFound,
		"GET /jobs/not-a-uuid":                              api.ErrorCodeMalformedRequest,
		"POST /feed":                                        api.ErrorCodeMethodNotAllowed,
		"GET /feed?lat=north&lng=19":                        api.ErrorCodeMalformedRequest,
		"GET /feed?lat=NaN&lng=19":                          api.ErrorCodeValidationFailed,
		"GET /feed?lat=41.3":                                api.ErrorCodeValidationFailed,
		"GET /feed?trade_id=99999999999":                    api.ErrorCodeValidationFailed,
		"GET /me/jobs?state=archived":                       api.ErrorCodeValidationFailed,
		"GET /feed?cursor=%00":                              api.ErrorCodeValidationFailed,
		"GET /feed?cursor=damaged!":                         api.ErrorCodeInvalidCursor,
		"GET /feed?cursor=" + unknownTradeCursor:            api.ErrorCodeInvalidCursor,
		"GET /me/applications?cursor=" + encodeCursor(`{}`): api.ErrorCodeInvalidCursor,
	}
	for route, expectedCode := range expectedCodeByRoute {
		t.Run(route, func(t *testing.T) {
			user.Send(t, route, nil).RequireProblem(t, expectedCode)
		})
	}
}

func TestBadBodyGetsItsErrorCode(t *testing.T) {
	t.Parallel()
	employer := servertest.Start(t).CreateEmployer(t)
	testCases := map[string]struct {
		content      string
		expectedCode api.ErrorCode
	}{
		"empty":      {``, api.ErrorCodeMalformedRequest},
		"truncated":  {`{"title":`, api.ErrorCodeMalformedRequest},
		"wrong type": {`{"pay_min":"60.000"}`, api.ErrorCodeMalformedRequest},
		"NUL":        {`{"title":"a\u0000b"}`, api.ErrorCodeValidationFailed},
		"oversized":  {`{"title":"` + strings.Repeat("a", 300<<10) + `"}`, api.ErrorCodeBodyTooLarge},
	}
	for name, testCase := range testCases {
		t.Run(name, func(t *testing.T) {
			response := employer.Send(t, fmt.Sprintf("PUT /jobs/%s", uuid.New()), buildJSONBody(testCase.content))

			response.RequireProblem(t, testCase.expectedCode)
		})
	}
}

func TestCoordinatesNearZeroDoNotUnderflow(t *testing.T) {
	t.Parallel()
	fixture := servertest.StartWithApplication(t)

	require.Len(t, fixture.Seeker.ListJobIDs(t, "/feed?lat=5e-324&lng=5e-324"), 1)
}

func TestTimeWithLargestOffsetIsAccepted(t *testing.T) {
	t.Parallel()
	fixture := servertest.StartWithApplication(t)
	startsAt := fixture.Server.Clock.Now().AddDate(0, 0, 3).Format(time.DateOnly) + "T12:00:00+24:00"
	route := fmt.Sprintf("PUT /applications/%s/interview", fixture.Application.ID)

	fixture.Employer.Send(t, route, map[string]string{"starts_at": startsAt, "location": "Te recepsioni"}).RequireSuccess(t)
}

func TestTextIsTrimmedAndNormalized(t *testing.T) {
	t.Parallel()
	employer := servertest.Start(t).CreateEmployer(t)

	actual := employer.CreateDraft(t, api.JobInput{Description: "\u00a0 Shite\u0308se\r\nbutiku\n"})

	require.Equal(t, "Shitëse\nbutiku", actual.Description)
}

func TestSingleLineFieldCollapsesWhiteSpace(t *testing.T) {
	t.Parallel()
	employer := servertest.Start(t).CreateEmployer(t)

	actual := employer.CreateDraft(t, api.JobInput{Title: "Shitëse \r\nnë  butik"})

	require.Equal(t, "Shitëse në butik", actual.Title)
}

func TestInvisibleTextDoesNotFillRequiredField(t *testing.T) {
	t.Parallel()
	user := servertest.Start(t).CreateUser(t)

	response := user.Send(t, "PUT /me/profile", api.SeekerProfile{FullName: "\u200b \u200d", CityID: servertest.CityTirana})

	response.RequireInvalidField(t, "full_name")
}

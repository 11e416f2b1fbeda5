package job_test

import (
	"net/http"
	"strings"
	"testing"

	"github.com/stretchr/testify/require"

	"zanat/server/dev/servertest"
	"zanat/server/internal/api"
	"zanat/server/internal/clock"
)

func startWithOpenJob(t *testing.T) (server *servertest.Server, employer servertest.User, job api.Job) {
	t.Helper()
	server = servertest.Start(t)
	employer = server.CreateEmployer(t)
	return server, employer, employer.PublishJob(t, api.JobInput{})
}

func TestPublishOpensJobForThirtyDays(t *testing.T) {
	t.Parallel()
	_, _, actual := startWithOpenJob(t)

	require.Equal(t, api.JobStateOpen, actual.State)
	require.Equal(t, 30*clock.Day, actual.ExpiresAt.Sub(*actual.PublishedAt))
}

func TestRepeatedPublishChangesNothing(t *testing.T) {
	t.Parallel()
	server, employer, expected := startWithOpenJob(t)
	server.Clock.Advance(20 * clock.Day)

	employer.SendJobAction(t, expected.ID, "publish").RequireSuccess(t)

	require.Equal(t, expected, employer.GetJob(t, expected.ID))
}

func TestIncompleteDraftCannotBePublished(t *testing.T) {
	t.Parallel()
	employer := servertest.Start(t).CreateEmployer(t)
	inputByField := map[string]api.JobInput{
		"title":       {Title: "ëç"},
		"description": {Description: strings.Repeat("ë", 29) + "   "},
		"pay_max":     {PayMin: new(60_000)},
		"pay_min":     {PayMax: new(60_000), Negotiable: true},
	}
	for expectedField, input := range inputByField {
		t.Run(expectedField, func(t *testing.T) {
			draft := employer.CreateDraft(t, servertest.BuildJob(input))

			employer.SendJobAction(t, draft.ID, "publish").RequireInvalidField(t, expectedField)
		})
	}
}

func TestPublishNeedsPayOrNegotiable(t *testing.T) {
	t.Parallel()
	employer := servertest.Start(t).CreateEmployer(t)
	input := servertest.BuildJob(api.JobInput{})
	input.Negotiable = false
	draft := employer.CreateDraft(t, input)

	employer.SendJobAction(t, draft.ID, "publish").RequireProblem(t, api.ErrorCodeValidationFailed)
}

func TestPayMayBeBothStatedAndNegotiable(t *testing.T) {
	t.Parallel()
	employer := servertest.Start(t).CreateEmployer(t)

	actual := employer.PublishJob(t, api.JobInput{PayMin: new(10_000), PayMax: new(2_000_000), Negotiable: true})

	require.Equal(t, api.JobStateOpen, actual.State)
}

func TestConcurrentPublishesStopAtFiftyOpenJobs(t *testing.T) {
	t.Parallel()
	employer := servertest.Start(t).CreateEmployer(t)

	actual := servertest.SendConcurrently(55, func(int) servertest.Response {
		return employer.SendJobAction(t, employer.CreateDraft(t, servertest.BuildJob(api.JobInput{})).ID, "publish")
	})

	require.Equal(t, map[int]int{http.StatusNoContent: 50, http.StatusConflict: 5}, actual)
}

func TestOnlyOwnerChangesState(t *testing.T) {
	t.Parallel()
	server, _, job := startWithOpenJob(t)
	otherEmployer := server.CreateEmployer(t)

	for _, action := range []string{"publish", "close", "reopen"} {
		otherEmployer.SendJobAction(t, job.ID, action).RequireProblem(t, api.ErrorCodeNotFound)
	}
}

func TestDraftCannotBeClosedOrReopened(t *testing.T) {
	t.Parallel()
	employer := servertest.Start(t).CreateEmployer(t)
	draft := employer.CreateDraft(t, api.JobInput{})

	for _, action := range []string{"close", "reopen"} {
		employer.SendJobAction(t, draft.ID, action).RequireProblem(t, api.ErrorCodeInvalidJobState)
	}
}

func TestClosedJobCannotBePublished(t *testing.T) {
	t.Parallel()
	_, employer, job := startWithOpenJob(t)

	employer.SendJobAction(t, job.ID, "close").RequireSuccess(t)

	employer.SendJobAction(t, job.ID, "publish").RequireProblem(t, api.ErrorCodeInvalidJobState)
}

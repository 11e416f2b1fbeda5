package app_test

import (
	"fmt"
	"net/http"
	"slices"
	"strings"
	"testing"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/google/uuid"
	"github.com/samber/lo"
	"github.com/stretchr/testify/require"

	"zanat/server/dev/apiclient"
	"zanat/server/dev/servertest"
	"zanat/server/dev/testmedia"
	"zanat/server/internal/api"
)

// accessCase is one operation, called by an unrelated user with the ids of other users' data.
type accessCase struct {
	route          string
	body           any
	expectedStatus int
}

// listAccessCases returns the cases by operationId.
func listAccessCases(f servertest.PersonalDataFixture, pushID uuid.UUID) map[string]accessCase {
	const notFound, ok, noContent = http.StatusNotFound, http.StatusOK, http.StatusNoContent
	var (
		job         = fmt.Sprintf("/jobs/%s", f.Job.ID)
		draft       = fmt.Sprintf("/jobs/%s", f.Draft.ID)
		company     = fmt.Sprintf("/companies/%s", f.Job.Company.ID)
		application = fmt.Sprintf("/applications/%s", f.Application.ID)
		alert       = fmt.Sprintf("/me/alerts/%s", f.Alert.ID)
		device      = fmt.Sprintf("/me/devices/%s", f.DeviceToken)
		block       = fmt.Sprintf("/me/blocks/%s", f.Seeker.ID)
		bulkChange  = api.BulkStageChange{ApplicationIDs: []uuid.UUID{f.Application.ID}, Stage: api.StageRejected}
		report      = servertest.BuildReport(api.ReportTargetKindMessage, f.SeekerMessage.ID)
		upload      = apiclient.BuildUploadBody(uuid.New(), api.MediaKindPhoto, testmedia.BuildJPEG(8, 8))
	)
	return map[string]accessCase{
		"getCompany":      {"GET " + company, nil, ok},
		"listCompanyJobs": {"GET " + company + "/jobs", nil, ok},

		"getJob":         {"GET " + draft, nil, notFound},
		"saveJob":        {"PUT " + job, servertest.BuildJob(api.JobInput{Title: "Titull tjetër"}), notFound},
		"deleteJob":      {"DELETE " + draft, nil, notFound},
		"publishJob":     {"POST " + draft + "/publish", nil, notFound},
		"closeJob":       {"POST " + job + "/close", nil, notFound},
		"reopenJob":      {"POST " + job + "/reopen", nil, notFound},
		"recordJobView":  {"POST " + draft + "/views", nil, notFound},
		"addSavedJob":    {fmt.Sprintf("PUT /me/saved-jobs/%s", f.Draft.ID), nil, notFound},
		"removeSavedJob": {fmt.Sprintf("DELETE /me/saved-jobs/%s", f.Job.ID), nil, noContent},

		"createApplication": {
			"POST " + job + "/applications",
			api.ApplicationInput{ID: f.Application.ID},
			http.StatusConflict,
		},
		"listJobApplications":     {"GET " + job + "/applications", nil, notFound},
		"changeApplicationStages": {"PUT " + job + "/applications/stage", bulkChange, notFound},
		"getApplication":          {"GET " + application, nil, notFound},
		"changeApplicationStage":  {"PUT " + application + "/stage", api.StageChange{Stage: api.StageRejected}, notFound},
		"recordApplicationView":   {"POST " + application + "/views", nil, notFound},
		"withdrawApplication":     {"POST " + application + "/withdraw", nil, notFound},

		"scheduleInterview": {"PUT " + application + "/interview", servertest.BuildInterview(f.Interview.StartsAt), notFound},
		"answerInterview": {
			fmt.Sprintf("PUT /interviews/%s/answer", f.Interview.ID),
			api.InterviewAnswerInput{Answer: api.InterviewAnswerDeclined},
			notFound,
		},

		"saveAlert":   {"PUT " + alert, api.AlertInput{Query: "shofer"}, notFound},
		"deleteAlert": {"DELETE " + alert, nil, noContent},

		"getConversation": {fmt.Sprintf("GET %s/conversations/%s", job, f.Seeker.ID), nil, notFound},
		"listMessages":    {fmt.Sprintf("GET /conversations/%s/messages", f.SeekerMessage.ConversationID), nil, notFound},

		// A device token is a secret that belongs to whoever registered it last, so this case uses a new one.
		"registerDevice": {fmt.Sprintf("PUT /me/devices/%s", uuid.New()), nil, noContent},
		"listPushes":     {"GET " + device + "/pushes", nil, ok},
		"acknowledgePushes": {
			"POST " + device + "/acknowledgements",
			api.PushAcknowledgement{IDs: []uuid.UUID{pushID}},
			noContent,
		},

		"uploadMedia":   {"POST /media", upload, ok},
		"downloadMedia": {"GET /media/" + f.CvPhotoKey, nil, notFound},

		"createReport": {"POST /reports", report, notFound},
		"addBlock":     {"PUT " + block, nil, notFound},
		"removeBlock":  {"DELETE " + block, nil, noContent},
	}
}

// hasIDInput reports whether an operation has a path parameter, or an id among its other inputs.
func hasIDInput(path string, operation *openapi3.Operation) bool {
	var schemas []*openapi3.SchemaRef
	for _, parameter := range operation.Parameters {
		schemas = append(schemas, parameter.Value.Schema)
	}
	if operation.RequestBody != nil {
		for _, content := range operation.RequestBody.Value.Content {
			schemas = append(schemas, content.Schema)
		}
	}
	return strings.Contains(path, "{") || slices.ContainsFunc(schemas, containsUUID)
}

func containsUUID(reference *openapi3.SchemaRef) bool {
	if reference == nil {
		return false
	}
	schema := reference.Value
	children := slices.Concat(lo.Values(schema.Properties), schema.AllOf, []*openapi3.SchemaRef{schema.Items})
	return schema.Format == "uuid" || slices.ContainsFunc(children, containsUUID)
}

// listOtherUsersRows returns the rows of every table that do not refer to userID.
func listOtherUsersRows(t *testing.T, server *servertest.Server, userID uuid.UUID) map[string][]string {
	t.Helper()
	return lo.MapValues(server.DumpDatabase(t), func(content, _ string) []string {
		return slices.DeleteFunc(strings.Split(content, "\n"), func(row string) bool {
			return row == "" || strings.Contains(row, userID.String())
		})
	})
}

func TestEveryOperationWithIDHasAccessCase(t *testing.T) {
	t.Parallel()
	var expected []string
	for path, pathItem := range servertest.LoadContract().Paths.Map() {
		for _, operation := range pathItem.Operations() {
			if hasIDInput(path, operation) {
				expected = append(expected, operation.OperationID)
			}
		}
	}

	actual := lo.Keys(listAccessCases(servertest.PersonalDataFixture{}, uuid.Nil))

	require.ElementsMatch(t, expected, actual)
}

func TestUnrelatedUserReadsAndChangesNoPrivateData(t *testing.T) {
	t.Parallel()
	fixture := servertest.StartWithPersonalData(t)
	fixture.Employer.SendBlock(t, fixture.Seeker.ID).RequireSuccess(t)
	pushID := fixture.Seeker.ListQueuedPushes(t, fixture.DeviceToken).Items[0].ID
	privateValues := slices.Concat(fixture.SeekerValues, []string{
		fixture.Employer.Phone, fixture.Draft.Title, fixture.SeekerMessage.Body, fixture.EmployerMessage.Body,
		fixture.Interview.Location,
	})
	// With both a CV and a company, no request fails for the lack of either.
	stranger := fixture.Server.CreateEmployer(t)
	stranger.SaveProfile(t, api.SeekerProfile{FullName: "Gent Marku", CityID: servertest.CityVlore})
	expectedRows := listOtherUsersRows(t, fixture.Server, stranger.ID)

	for operationID, accessCase := range listAccessCases(fixture, pushID) {
		t.Run(operationID, func(t *testing.T) {
			response := stranger.Send(t, accessCase.route, accessCase.body)

			require.Equal(t, accessCase.expectedStatus, response.Status, "response body: %s", response.Body)
			require.NotContains(t, string(response.Body), "no route matches")
			for _, value := range privateValues {
				require.NotContains(t, string(response.Body), value)
			}
			require.Equal(t, expectedRows, listOtherUsersRows(t, fixture.Server, stranger.ID))
		})
	}
}

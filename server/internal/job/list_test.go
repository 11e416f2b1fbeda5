package job_test

import (
	"fmt"
	"slices"
	"testing"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"github.com/stretchr/testify/require"

	"zanat/server/dev/servertest"
	"zanat/server/internal/api"
	"zanat/server/internal/clock"
)

func listEmployerJobs(t *testing.T, employer servertest.User, query string) api.EmployerJobPage {
	t.Helper()
	return servertest.Decode[api.EmployerJobPage](t, employer.Send(t, "GET /me/jobs?"+query, nil))
}

func getEmployerJobIDs(jobs []api.EmployerJob) []uuid.UUID {
	return lo.Map(jobs, func(job api.EmployerJob, _ int) uuid.UUID { return job.ID })
}

func TestEmployerJobsPageThroughOpenJobsThenDrafts(t *testing.T) {
	t.Parallel()
	employer := servertest.Start(t).CreateEmployer(t)
	var openIDs, draftIDs []uuid.UUID
	for range 12 {
		openIDs = slices.Insert(openIDs, 0, employer.PublishJob(t, api.JobInput{}).ID)
		draftIDs = slices.Insert(draftIDs, 0, employer.CreateDraft(t, api.JobInput{}).ID)
	}

	firstPage := listEmployerJobs(t, employer, "")
	secondPage := listEmployerJobs(t, employer, "cursor="+*firstPage.NextCursor)

	require.Equal(t, slices.Concat(openIDs, draftIDs), getEmployerJobIDs(slices.Concat(firstPage.Items, secondPage.Items)))
}

func TestClosedFilterIncludesExpiredJob(t *testing.T) {
	t.Parallel()
	server, employer, expiredJob := startWithOpenJob(t)
	server.Clock.Advance(30 * clock.Day)
	employer.PublishJob(t, api.JobInput{})

	actual := listEmployerJobs(t, employer, "state=closed").Items

	require.Equal(t, []uuid.UUID{expiredJob.ID}, getEmployerJobIDs(actual))
}

func TestEmployerJobCountsApplicants(t *testing.T) {
	t.Parallel()
	fixture := servertest.StartWithApplication(t)
	fixture.Seeker.SendWithdrawal(t, fixture.Application.ID).RequireSuccess(t)
	fixture.Server.CreateSeeker(t).ApplyToJob(t, fixture.Job.ID)
	fixture.Server.CreateSeeker(t).ApplyToJob(t, fixture.Job.ID)
	fixture.Employer.ChangeStage(t, fixture.Server.CreateSeeker(t).ApplyToJob(t, fixture.Job.ID).ID, api.StageHired)

	actual := listEmployerJobs(t, fixture.Employer, "").Items[0]

	require.Equal(t, 3, actual.ApplicantCount)
	require.Equal(t, 2, actual.NewApplicantCount)
	require.Equal(t, 1, actual.HiredCount)
}

func TestViewCountIsDistinctUsersOtherThanOwner(t *testing.T) {
	t.Parallel()
	server, employer, job := startWithOpenJob(t)
	seeker := server.CreateSeeker(t)

	for _, viewer := range []servertest.User{seeker, seeker, employer} {
		viewer.SendJobAction(t, job.ID, "views").RequireSuccess(t)
	}

	require.Equal(t, 1, listEmployerJobs(t, employer, "").Items[0].ViewCount)
}

func TestCompanyJobsListsOnlyItsOpenJobs(t *testing.T) {
	t.Parallel()
	server, employer, openJob := startWithOpenJob(t)
	employer.CreateDraft(t, api.JobInput{})
	employer.SendJobAction(t, employer.PublishJob(t, api.JobInput{}).ID, "close").RequireSuccess(t)
	server.CreateEmployer(t).PublishJob(t, api.JobInput{})

	actual := server.CreateSeeker(t).ListJobIDs(t, fmt.Sprintf("/companies/%s/jobs", openJob.Company.ID))

	require.Equal(t, []uuid.UUID{openJob.ID}, actual)
}

package application_test

import (
	"fmt"
	"testing"

	"github.com/samber/lo"
	"github.com/stretchr/testify/require"

	"zanat/server/dev/servertest"
	"zanat/server/internal/api"
)

func TestEventsRecordEachStepOnceInOrder(t *testing.T) {
	t.Parallel()
	fixture := servertest.StartWithApplication(t)
	for range 2 {
		fixture.Employer.Send(t, fmt.Sprintf("POST /applications/%s/views", fixture.Application.ID), nil).RequireSuccess(t)
		fixture.Employer.ChangeStage(t, fixture.Application.ID, api.StageShortlisted)
	}

	events := fixture.Seeker.GetApplication(t, fixture.Application.ID).Events

	actual := lo.Map(events, func(event api.ApplicationEvent, _ int) string { return string(event.Kind) })
	require.Equal(t, []string{"applied", "viewed", "shortlisted"}, actual)
}

func TestSeekerCannotMarkOwnCvViewed(t *testing.T) {
	t.Parallel()
	fixture := servertest.StartWithApplication(t)

	response := fixture.Seeker.Send(t, fmt.Sprintf("POST /applications/%s/views", fixture.Application.ID), nil)

	response.RequireProblem(t, api.ErrorCodeNotFound)
}

func TestWithdrawalRemovesEmployersAccessToCv(t *testing.T) {
	t.Parallel()
	fixture := servertest.StartWithApplication(t)

	fixture.Seeker.SendWithdrawal(t, fixture.Application.ID).RequireSuccess(t)

	actual := fixture.Employer.GetApplication(t, fixture.Application.ID)
	require.Nil(t, actual.CvSnapshot)
	require.Empty(t, actual.Note)
}

func TestSeekerKeepsSentCvAfterWithdrawal(t *testing.T) {
	t.Parallel()
	fixture := servertest.StartWithApplication(t)

	actual := servertest.Decode[api.Application](t, fixture.Seeker.SendWithdrawal(t, fixture.Application.ID))

	require.Equal(t, fixture.Application.CvSnapshot, actual.CvSnapshot)
}

func TestRepeatedWithdrawalChangesNothing(t *testing.T) {
	t.Parallel()
	fixture := servertest.StartWithApplication(t)
	expected := servertest.Decode[api.Application](t, fixture.Seeker.SendWithdrawal(t, fixture.Application.ID))

	actual := servertest.Decode[api.Application](t, fixture.Seeker.SendWithdrawal(t, fixture.Application.ID))

	require.Equal(t, expected, actual)
}

func TestWithdrawalIsFinal(t *testing.T) {
	t.Parallel()
	fixture := servertest.StartWithApplication(t)
	fixture.Seeker.SendWithdrawal(t, fixture.Application.ID).RequireSuccess(t)

	require.Equal(t, api.ApplicationStatusWithdrawn, fixture.Seeker.ApplyToJob(t, fixture.Job.ID).Status)
}

func TestWithdrawnApplicationCannotChangeStage(t *testing.T) {
	t.Parallel()
	fixture := servertest.StartWithApplication(t)
	fixture.Seeker.SendWithdrawal(t, fixture.Application.ID).RequireSuccess(t)

	response := fixture.Employer.SendStageChange(t, fixture.Application.ID, api.StageHired)

	response.RequireProblem(t, api.ErrorCodeApplicationWithdrawn)
}

func TestDecidedApplicationCannotBeWithdrawn(t *testing.T) {
	t.Parallel()
	fixture := servertest.StartWithApplication(t)

	for _, stage := range []api.Stage{api.StageHired, api.StageRejected} {
		fixture.Employer.ChangeStage(t, fixture.Application.ID, stage)

		fixture.Seeker.SendWithdrawal(t, fixture.Application.ID).RequireProblem(t, api.ErrorCodeInvalidStageChange)
	}
}

func TestEmployerCannotWithdrawApplication(t *testing.T) {
	t.Parallel()
	fixture := servertest.StartWithApplication(t)

	fixture.Employer.SendWithdrawal(t, fixture.Application.ID).RequireProblem(t, api.ErrorCodeNotFound)
}

func TestOpeningCvRefreshesSeekersScreens(t *testing.T) {
	t.Parallel()
	fixture := servertest.StartWithApplication(t)
	socket := fixture.Seeker.OpenSocket(t)

	fixture.Employer.Send(t, fmt.Sprintf("POST /applications/%s/views", fixture.Application.ID), nil).RequireSuccess(t)

	require.Equal(t, api.NotificationKindStageChange, socket.WaitForEvent(t, "refresh").Kind)
}

func TestWithdrawalRefreshesEmployersBoard(t *testing.T) {
	t.Parallel()
	fixture := servertest.StartWithApplication(t)
	socket := fixture.Employer.OpenSocket(t)

	fixture.Seeker.SendWithdrawal(t, fixture.Application.ID).RequireSuccess(t)

	require.Equal(t, api.NotificationKindNewApplicant, socket.WaitForEvent(t, "refresh").Kind)
}

package console_test

import (
	"net/http"
	"net/url"
	"strings"
	"testing"

	"github.com/stretchr/testify/require"

	"zanat/server/dev/servertest"
	"zanat/server/internal/db"
)

func TestHidingResolvesReports(t *testing.T) {
	t.Parallel()
	fixture := servertest.StartWithApplication(t)
	fixture.Seeker.ReportJob(t, fixture.Job.ID)
	moderator := fixture.Server.CreateModerator(t)

	moderator.ApplyAction(t, db.ModeratorActionHideJob, fixture.Job.ID)

	require.Contains(t, moderator.GetPage(t, "/console").Body, "Nothing to review")
}

func TestHidingJobNeedsReason(t *testing.T) {
	t.Parallel()
	fixture := servertest.StartWithApplication(t)
	moderator := fixture.Server.CreateModerator(t)

	for _, reason := range []string{"", "unknown"} {
		page := moderator.SubmitForm(t, "/console/actions/hide_job/"+fixture.Job.ID.String(), url.Values{"reason": {reason}})

		require.Equal(t, http.StatusUnprocessableEntity, page.Status, reason)
	}
}

func TestEveryActionIsAudited(t *testing.T) {
	t.Parallel()
	fixture := servertest.StartWithPersonalData(t)
	moderator := fixture.Server.CreateModerator(t)

	moderator.ApplyAction(t, db.ModeratorActionDismissJobReports, fixture.Job.ID)
	moderator.ApplyAction(t, db.ModeratorActionHideJob, fixture.Job.ID)
	moderator.ApplyAction(t, db.ModeratorActionRestoreJob, fixture.Job.ID)
	moderator.ApplyAction(t, db.ModeratorActionDismissMessageReports, fixture.SeekerMessage.ID)
	moderator.ApplyAction(t, db.ModeratorActionHideMessage, fixture.SeekerMessage.ID)
	moderator.ApplyAction(t, db.ModeratorActionRestoreMessage, fixture.SeekerMessage.ID)
	moderator.ApplyAction(t, db.ModeratorActionCloseConversation, fixture.SeekerMessage.ConversationID)
	moderator.ApplyAction(t, db.ModeratorActionSuspendAccount, fixture.Seeker.ID)
	moderator.ApplyAction(t, db.ModeratorActionReinstateAccount, fixture.Seeker.ID)

	require.Equal(t, 9, strings.Count(moderator.GetPage(t, "/console/audit").Body, servertest.ModeratorEmail+"&nbsp;·"))
}

func TestRepeatedActionIsAuditedOnce(t *testing.T) {
	t.Parallel()
	fixture := servertest.StartWithApplication(t)
	moderator := fixture.Server.CreateModerator(t)

	moderator.ApplyAction(t, db.ModeratorActionHideJob, fixture.Job.ID)
	moderator.ApplyAction(t, db.ModeratorActionHideJob, fixture.Job.ID)

	require.Equal(t, 1, strings.Count(moderator.GetPage(t, "/console/audit").Body, "Job hidden"))
}

func TestActionWithoutEffectSaysSo(t *testing.T) {
	t.Parallel()
	fixture := servertest.StartWithApplication(t)

	page := fixture.Server.CreateModerator(t).SubmitForm(t, "/console/actions/restore_job/"+fixture.Job.ID.String(), nil)

	require.Contains(t, page.Body, "Nothing changed")
}

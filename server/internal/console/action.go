package console

import (
	"net/http"

	"github.com/go-chi/chi/v5"
	"github.com/google/uuid"
	"github.com/samber/lo"

	"zanat/server/internal/api"
	"zanat/server/internal/db"
	"zanat/server/internal/moderation"
	"zanat/server/internal/webpage"
)

// actionDescription is how the console presents a moderator action.
type actionDescription struct {
	Label         string
	Effect        string
	Result        string
	Icon          string
	IsDestructive bool
	// PathPrefix precedes the target's id in the path of its page. It is "" if the target has none.
	PathPrefix string
}

var descriptionByAction = map[db.ModeratorAction]actionDescription{
	db.ModeratorActionHideJob: {
		Label: "Hide job", Result: "Job hidden", Icon: "briefcase", IsDestructive: true, PathPrefix: "/console/jobs/",
		Effect: "The job and its media disappear for everyone but its owner, who sees the reason. Its reports are resolved.",
	},
	db.ModeratorActionRestoreJob: {
		Label: "Restore job", Result: "Job restored", Icon: "briefcase", PathPrefix: "/console/jobs/",
		Effect: "The job returns to its previous state. It closes if it has expired, is filled, or exceeds the open job limit.",
	},
	db.ModeratorActionDismissJobReports: {
		Label: "Dismiss reports", Result: "Reports dismissed", Icon: "flag", PathPrefix: "/console/jobs/",
		Effect: "The open reports leave the queue, and the job stays as it is.",
	},
	db.ModeratorActionHideMessage: {
		Label: "Hide message", Result: "Message hidden", Icon: "chatbubble-ellipses", IsDestructive: true,
		PathPrefix: "/console/messages/", Effect: "Neither side can read the message any more. Its reports are resolved.",
	},
	db.ModeratorActionRestoreMessage: {
		Label: "Restore message", Result: "Message restored", Icon: "chatbubble-ellipses", PathPrefix: "/console/messages/",
		Effect: "Both sides can read the message again.",
	},
	db.ModeratorActionDismissMessageReports: {
		Label: "Dismiss reports", Result: "Reports dismissed", Icon: "flag", PathPrefix: "/console/messages/",
		Effect: "The open reports leave the queue, and the message stays as it is.",
	},
	db.ModeratorActionCloseConversation: {
		Label: "Close conversation", Result: "Conversation closed", Icon: "lock-closed", IsDestructive: true,
		Effect: "Neither side can write in this conversation again. This can’t be undone.",
	},
	db.ModeratorActionSuspendAccount: {
		Label: "Suspend account", Result: "Account suspended", Icon: "person-remove", IsDestructive: true,
		Effect: "The user is signed out and can’t sign in. Their company and jobs are hidden until you reinstate them.",
	},
	db.ModeratorActionReinstateAccount: {
		Label: "Reinstate account", Result: "Account reinstated", Icon: "checkmark-circle",
		Effect: "The user can sign in again. Their jobs return, except those that a moderator hid.",
	},
}

// actionForm is the value of the "action" template.
type actionForm struct {
	Description actionDescription
	Action      db.ModeratorAction
	TargetID    uuid.UUID
	ReturnPath  string
}

func buildActionForm(request *http.Request, action db.ModeratorAction, targetID uuid.UUID) actionForm {
	return actionForm{Description: descriptionByAction[action], Action: action, TargetID: targetID, ReturnPath: request.URL.Path}
}

// getResultText describes the action after which submitAction redirected to this page, if any.
func getResultText(request *http.Request) string {
	return descriptionByAction[db.ModeratorAction(request.URL.Query().Get("applied"))].Result
}

func (c console) submitAction(writer http.ResponseWriter, request *http.Request) error {
	targetID, err := webpage.ParsePathID(request)
	if err != nil {
		return err
	}
	action := chi.URLParam(request, "action")
	isApplied, err := c.Moderation.ApplyDecision(request.Context(), moderation.Decision{
		ModeratorEmail: getModeratorEmail(request),
		Action:         db.ModeratorAction(action),
		TargetID:       targetID,
		Reason:         lo.EmptyableToPtr(api.ReportReason(request.PostFormValue("reason"))),
		Note:           request.PostFormValue("note"),
	})
	if err != nil {
		return err
	}
	query := lo.Ternary(isApplied, "?applied="+action, "?unchanged")
	http.Redirect(writer, request, getReturnPath(request)+query, http.StatusSeeOther)
	return nil
}

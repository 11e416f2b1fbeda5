package job

import (
	"github.com/google/uuid"

	"zanat/server/internal/api"
	"zanat/server/internal/db"
	"zanat/server/internal/notification"
)

// BuildApplicantNotification returns a notification from job's employer to one of its applicants.
// It omits the title of a hidden job.
func BuildApplicantNotification(
	kind api.NotificationKind, job db.LockJobRow, applicationID, seekerID uuid.UUID,
) notification.Notification {
	payload := api.NotificationPayload{
		Kind:          kind,
		Role:          api.RoleSeeker,
		JobID:         &job.ID,
		SenderName:    &job.CompanyName,
		ApplicationID: &applicationID,
	}
	if job.State != db.JobStateHidden {
		payload.JobTitle = &job.Title
	}
	return notification.Notification{RecipientID: seekerID, SenderID: &job.EmployerID, Payload: payload}
}

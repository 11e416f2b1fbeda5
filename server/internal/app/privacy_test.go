package app_test

import (
	"fmt"
	"testing"

	"github.com/stretchr/testify/require"

	"zanat/server/dev/servertest"
)

func TestCounterpartReceivesNoPhoneNumberOrPosition(t *testing.T) {
	t.Parallel()
	f := servertest.StartWithPersonalData(t)
	privateValuesByReader := map[*servertest.User][]string{
		&f.Seeker:   {f.Employer.Phone},
		&f.Employer: {f.Seeker.Phone, fmt.Sprint(*f.Alert.Lat)},
	}
	paths := []string{
		"/feed", "/jobs", "/me/saved-jobs", "/me/applications", "/me/applicants", "/me/export",
		"/conversations?role=seeker", "/conversations?role=employer",
		fmt.Sprintf("/jobs/%s", f.Job.ID),
		fmt.Sprintf("/companies/%s", f.Job.Company.ID),
		fmt.Sprintf("/applications/%s", f.Application.ID),
		fmt.Sprintf("/conversations/%s/messages", f.SeekerMessage.ConversationID),
	}

	for reader, privateValues := range privateValuesByReader {
		for _, path := range paths {
			response := reader.Send(t, "GET "+path, nil)

			response.RequireSuccess(t)
			for _, value := range privateValues {
				require.NotContains(t, string(response.Body), value, path)
			}
		}
	}
}

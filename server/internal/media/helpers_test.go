package media_test

import (
	"bytes"
	"fmt"
	"image"
	"image/jpeg"
	"io"
	"net/http"
	"testing"

	"github.com/stretchr/testify/require"

	"zanat/server/dev/servertest"
	"zanat/server/dev/testmedia"
	"zanat/server/internal/api"
	"zanat/server/internal/media"
)

// buildVideo returns a 64×48 H.264 clip.
func buildVideo(t *testing.T, durationS float64, outputArguments ...string) []byte {
	t.Helper()
	source := fmt.Sprintf("testsrc=size=64x48:rate=10:duration=%g", durationS)
	arguments := append([]string{"-f", "lavfi", "-i", source, "-preset", "ultrafast"}, outputArguments...)
	video, err := testmedia.EncodeVideo(t.Context(), media.RequireFFmpeg(t), arguments...)
	require.NoError(t, err)
	return video
}

func downloadImage(t *testing.T, user servertest.User, key string, variant api.MediaVariant) image.Image {
	t.Helper()
	response := user.Send(t, fmt.Sprintf("GET /media/%s?variant=%s", key, variant), nil)
	response.RequireSuccess(t)
	decoded, err := jpeg.Decode(bytes.NewReader(response.Body))
	require.NoError(t, err)
	return decoded
}

func downloadWithHeader(t *testing.T, user servertest.User, key, headerName, headerValue string) servertest.Response {
	t.Helper()
	request, err := http.NewRequestWithContext(t.Context(), http.MethodGet, user.API.BaseURL+"/media/"+key, nil)
	require.NoError(t, err)
	request.Header.Set("Authorization", "Bearer "+user.API.Token)
	request.Header.Set(headerName, headerValue)
	response, err := user.API.HTTPClient.Do(request)
	require.NoError(t, err)
	defer response.Body.Close()
	body, err := io.ReadAll(response.Body)
	require.NoError(t, err)
	return servertest.Response{Status: response.StatusCode, Header: response.Header, Body: body}
}

func markAccountDeleted(t *testing.T, server *servertest.Server, user servertest.User) {
	t.Helper()
	server.ExecuteSQL(t, "UPDATE users SET deleted_at = $2, phone = NULL WHERE id = $1", user.ID, server.Clock.Now())
}

// saveNewCvPhoto sets a new photo on the seeker's CV and returns its key.
func saveNewCvPhoto(t *testing.T, seeker servertest.User) string {
	t.Helper()
	profile := servertest.BuildProfile()
	profile.PhotoKey = new(seeker.UploadPhoto(t))
	return *seeker.SaveProfile(t, profile).PhotoKey
}

package servertest

import (
	"path/filepath"
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"zanat/server/dev/apiclient"
	"zanat/server/dev/testmedia"
	"zanat/server/internal/api"
)

// SendUpload uploads content under a new id.
func (u User) SendUpload(t testing.TB, kind api.MediaKind, content []byte) Response {
	t.Helper()
	return u.Send(t, "POST /media", apiclient.BuildUploadBody(uuid.New(), kind, content))
}

// UploadMedia is SendUpload for an upload that must succeed.
func (u User) UploadMedia(t testing.TB, kind api.MediaKind, content []byte) api.Media {
	t.Helper()
	return Decode[api.Media](t, u.SendUpload(t, kind, content))
}

// UploadPhoto uploads a small photo and returns its key.
func (u User) UploadPhoto(t testing.TB) string {
	t.Helper()
	return u.UploadMedia(t, api.MediaKindPhoto, testmedia.BuildJPEG(64, 48)).Key
}

// DownloadMedia requests the full variant of key.
func (c Client) DownloadMedia(t testing.TB, key string) Response {
	t.Helper()
	return c.Send(t, "GET /media/"+key, nil)
}

// ListBucketFiles returns the paths of the files in the server's media bucket.
func (s *Server) ListBucketFiles(t testing.TB) []string {
	t.Helper()
	paths, err := filepath.Glob(filepath.Join(strings.TrimPrefix(s.Settings.Media.BucketURL, "file://"), "*", "*"))
	require.NoError(t, err)
	return paths
}

package media

import (
	"os"
	"testing"

	"github.com/stretchr/testify/require"

	"zanat/server/dev/devconfig"
	"zanat/server/internal/config"
)

// RequireFFmpeg returns the path of ffmpeg. Without ffmpeg it skips the test, or fails it in CI.
func RequireFFmpeg(t *testing.T) string {
	t.Helper()
	settings, err := config.Load[config.Media](devconfig.GetEnvironment())
	require.NoError(t, err)
	err = CheckVideoTools(settings)
	if err != nil && os.Getenv("CI") != "true" {
		t.Skip(err)
	}
	require.NoError(t, err)
	return settings.FFmpegPath
}

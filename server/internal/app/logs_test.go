package app_test

import (
	"log/slog"
	"os"
	"path/filepath"
	"regexp"
	"slices"
	"testing"

	"github.com/stretchr/testify/require"

	"zanat/server/dev/servertest"
	"zanat/server/internal/api"
)

// timingPattern matches the fields whose digits could equal a code or a coordinate by chance.
var timingPattern = regexp.MustCompile(`"(time|duration)":[^,}]+`)

// captureLogs writes the default logger's output, at debug level, to the returned file.
func captureLogs(t *testing.T) (filePath string) {
	t.Helper()
	file, err := os.Create(filepath.Join(t.TempDir(), "server.log"))
	require.NoError(t, err)
	previousLogger := slog.Default()
	slog.SetDefault(slog.New(slog.NewJSONHandler(file, &slog.HandlerOptions{Level: slog.LevelDebug})))
	t.Cleanup(func() {
		slog.SetDefault(previousLogger)
		file.Close()
	})
	return file.Name()
}

// This test is not parallel, because it replaces the process's logger.
func TestDebugLogsHoldNoPersonalData(t *testing.T) {
	logPath := captureLogs(t)
	fixture := servertest.StartWithPersonalData(t)
	server, seeker := fixture.Server, fixture.Seeker
	moderator := server.CreateModerator(t)

	seeker.ListJobIDs(t, "/jobs?query=floktare&radius_km=5&lat=41.32765&lng=19.81876")
	moderator.GetPage(t, "/console/messages/"+fixture.SeekerMessage.ID.String())
	server.Sms.IsUnreachable.Store(true)
	server.Anonymous.Send(t, "POST /auth/code", api.CodeRequest{Phone: seeker.Phone}).
		RequireProblem(t, api.ErrorCodeSmsUnavailable)
	// PostgreSQL reports the whole row with a constraint violation.
	server.ExecuteSQL(t, "ALTER TABLE seeker_profiles ADD CHECK (false) NOT VALID")
	seeker.Send(t, "PUT /me/profile", servertest.BuildProfile()).RequireProblem(t, api.ErrorCodeInternalError)

	content, err := os.ReadFile(logPath)
	require.NoError(t, err)
	logs := timingPattern.ReplaceAllString(string(content), "")
	require.Contains(t, logs, `"level":"DEBUG"`)
	require.Contains(t, logs, "violates check constraint")
	for _, value := range slices.Concat(fixture.SeekerValues, fixture.EmployerValues, []string{
		seeker.API.Token, server.Sms.GetLastCode(seeker.Phone), fixture.SeekerMessage.Body, moderator.Phone,
	}) {
		require.NotContains(t, logs, value)
	}
}

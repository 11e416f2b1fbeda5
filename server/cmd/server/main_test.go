package main

import (
	"os/exec"
	"testing"

	"github.com/stretchr/testify/require"
)

func TestServeNamesEveryMissingSetting(t *testing.T) {
	t.Parallel()
	err := runCommand(t.Context(), []string{"serve"}, map[string]string{})

	for _, name := range []string{"DATABASE_URL", "JWT_SECRET", "KANNEL_URL", "KANNEL_USERNAME", "KANNEL_PASSWORD"} {
		require.ErrorContains(t, err, name)
	}
}

func TestServeRefusesShortJWTSecret(t *testing.T) {
	t.Parallel()
	err := runCommand(t.Context(), []string{"serve"}, map[string]string{"JWT_SECRET": "short"})

	require.ErrorContains(t, err, `JWT_SECRET violates the rule "min=32"`)
}

func TestServeRefusesToStartWithoutFFmpeg(t *testing.T) {
	t.Parallel()
	err := runCommand(t.Context(), []string{"serve"}, map[string]string{"FFMPEG_PATH": "missing-ffmpeg"})

	require.ErrorContains(t, err, "video needs ffmpeg")
}

func TestUnknownCommandPrintsUsage(t *testing.T) {
	t.Parallel()
	require.ErrorIs(t, runCommand(t.Context(), []string{"start"}, nil), errUsage)
}

func TestProductionBinaryImportsNoDevPackage(t *testing.T) {
	t.Parallel()
	output, err := exec.CommandContext(t.Context(), "go", "list", "-deps", ".").Output()

	require.NoError(t, err)
	require.NotContains(t, string(output), "zanat/server/dev")
}

package app_test

import (
	"go/build"
	"path/filepath"
	"slices"
	"strings"
	"testing"

	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

// packageLayers lists the packages of internal/ from the top. Each imports only from lower layers.
var packageLayers = [][]string{
	{"app"},
	{"console", "httpserver", "metrics", "website"},
	{"account", "alert", "application", "moderation", "webpage"},
	{"chat", "feed", "search"},
	{"job"},
	{"auth", "company", "profile"},
	{"media", "notification"},
	{"mail", "push", "sms"},
	{"pagination", "realtime"},
	{"postgres", "ratelimit", "validation"},
	{"apierror", "clock", "config", "session"},
	{"api", "db"},
}

func findLayerIndex(packageName string) int {
	return slices.IndexFunc(packageLayers, func(layer []string) bool { return slices.Contains(layer, packageName) })
}

func TestPackagesImportOnlyFromLowerLayers(t *testing.T) {
	t.Parallel()
	directories, err := filepath.Glob("../[a-z]*")
	require.NoError(t, err)
	require.ElementsMatch(t, slices.Concat(packageLayers...), lo.Map(directories, func(path string, _ int) string {
		return filepath.Base(path)
	}))

	for _, directory := range directories {
		source, err := build.ImportDir(directory, 0)
		require.NoError(t, err)
		for _, importPath := range source.Imports {
			if name, isInternal := strings.CutPrefix(importPath, "zanat/server/internal/"); isInternal {
				assert.Greater(t, findLayerIndex(name), findLayerIndex(source.Name), "%s must not import %s", source.Name, name)
			}
		}
	}
}

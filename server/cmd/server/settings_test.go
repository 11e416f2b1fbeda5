package main

import (
	"os"
	"regexp"
	"testing"

	"github.com/caarlos0/env/v11"
	"github.com/samber/lo"
	"github.com/stretchr/testify/require"
)

var settingRowPattern = regexp.MustCompile("(?m)^\\| `([A-Z0-9_]+)` +\\|")

func TestDeploymentPageListsEverySetting(t *testing.T) {
	t.Parallel()
	fields, err := env.GetFieldParams(&productionSettings{})
	require.NoError(t, err)
	expected := lo.Map(fields, func(field env.FieldParams, _ int) string { return field.Key })
	page, err := os.ReadFile("../../../docs/deployment.md")
	require.NoError(t, err)

	rows := settingRowPattern.FindAllStringSubmatch(string(page), -1)
	actual := lo.Map(rows, func(row []string, _ int) string { return row[1] })

	require.ElementsMatch(t, expected, actual)
}

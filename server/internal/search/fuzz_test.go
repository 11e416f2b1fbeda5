package search_test

import (
	"testing"

	"github.com/stretchr/testify/require"

	"zanat/server/dev/servertest"
	"zanat/server/internal/api"
	"zanat/server/internal/postgres"
	"zanat/server/internal/search"
	"zanat/server/internal/validation"
)

// FuzzBuildTextQuery checks that PostgreSQL parses the tsquery of any text that the API accepts.
func FuzzBuildTextQuery(f *testing.F) {
	for _, text := range []string{"kamarier/e në Vlorë", "ndihmëskuzhinier", "shofer dhe korrier", `a' & !(\ :* <->`, "\ufdfaʼ１"} {
		f.Add(text)
	}
	database, err := postgres.Open(f.Context(), servertest.CreateMigratedDatabase(f))
	require.NoError(f, err)
	f.Cleanup(database.Close)

	f.Fuzz(func(t *testing.T, text string) {
		filter := api.SearchFilter{Query: text}
		if validation.CheckInput(&filter) != nil {
			return
		}

		_, err := database.Pool.Exec(t.Context(), "SELECT $1::text::tsquery", search.BuildTextQuery(filter.Query))

		require.NoError(t, err)
	})
}

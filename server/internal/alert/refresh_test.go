package alert_test

import (
	"testing"

	"github.com/stretchr/testify/require"

	"zanat/server/internal/api"
)

func TestAlertCompiledByEarlierReleaseMatchesByCurrentRules(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.server.ExecuteSQL(t, "UPDATE alerts SET text_query = 'barista'")

	f.employer.PublishJob(t, api.JobInput{Title: "Banakiere"})

	require.Equal(t, []int{1}, f.listJobCounts(t))
}

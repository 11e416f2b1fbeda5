package pagination_test

import (
	"encoding/base64"
	"testing"

	"github.com/stretchr/testify/require"

	"zanat/server/internal/api"
	"zanat/server/internal/apierror"
	"zanat/server/internal/pagination"
)

// FuzzDecodeCursor checks that a cursor is refused, or else can be encoded again. The feed copies
// fields of one cursor into the next.
func FuzzDecodeCursor(f *testing.F) {
	f.Add([]byte(`{"time":"2027-01-09T08:00:00.123456+01:00","id":"0b6f4f0e-5d0c-4a53-9f6b-0d1f6f1d2c3a"}`))
	f.Add([]byte(`{"time":"2027-01-09T08:00:00+24:00"}`))
	f.Add([]byte(`{"time":"9999-12-31T23:59:59-01:00"}`))
	f.Add([]byte(`{"time":null,"id":1}`))
	f.Fuzz(func(t *testing.T, content []byte) {
		expected, err := pagination.DecodeCursor(new(base64.RawURLEncoding.EncodeToString(content)), pagination.FirstKey)
		if err != nil {
			require.Equal(t, api.ErrorCodeInvalidCursor, apierror.BuildProblem(err).Code)
			return
		}

		_, encoded := pagination.SplitPage(make([]int, pagination.RowLimit), func(int) pagination.Key { return expected })
		actual, err := pagination.DecodeCursor(encoded, pagination.FirstKey)

		require.NoError(t, err)
		require.Equal(t, expected.ID, actual.ID)
		require.WithinDuration(t, expected.Time, actual.Time, 0)
	})
}

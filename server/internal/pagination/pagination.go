// Package pagination implements keyset pagination with opaque cursors.
package pagination

import (
	"encoding/base64"
	"encoding/json"
	"time"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"zanat/server/internal/api"
	"zanat/server/internal/apierror"
	"zanat/server/internal/validation"
)

const (
	// PageSize is the number of items in a full page.
	PageSize = 20
	// RowLimit is the LIMIT of a page query. The extra row shows whether another page follows.
	RowLimit = PageSize + 1
)

// Key is the sort key of a list that is ordered by time and then id, both descending.
type Key struct {
	Time time.Time `json:"time" validate:"required"`
	ID   uuid.UUID `json:"id"`
}

// FirstKey precedes every stored row.
var FirstKey = Key{Time: time.Date(9999, time.January, 1, 0, 0, 0, 0, time.UTC), ID: uuid.Max}

// DecodeCursor returns the value that SplitPage encoded, or firstPage if encoded is nil.
func DecodeCursor[Cursor any](encoded *string, firstPage Cursor) (Cursor, error) {
	if encoded == nil {
		return firstPage, nil
	}
	var cursor Cursor
	content, err := base64.RawURLEncoding.DecodeString(*encoded)
	if err != nil || json.Unmarshal(content, &cursor) != nil || validation.CheckInput(&cursor) != nil || !isEncodable(cursor) {
		return cursor, apierror.New(api.ErrorCodeInvalidCursor, "cursor is not a next_cursor of this list")
	}
	return cursor, nil
}

// isEncodable is false for a time that Go parses but does not encode, such as one that is in the year 10000 in UTC.
func isEncodable(cursor any) bool {
	_, err := json.Marshal(cursor)
	return err == nil
}

// SplitPage takes the result of a query with RowLimit. It returns the rows of the page and the
// encoded cursor of the next page, which is nil after the last one.
func SplitPage[Row, Cursor any](rows []Row, getCursor func(Row) Cursor) ([]Row, *string) {
	if len(rows) <= PageSize {
		return rows, nil
	}
	content := lo.Must(json.Marshal(getCursor(rows[PageSize-1])))
	return rows[:PageSize], new(base64.RawURLEncoding.EncodeToString(content))
}

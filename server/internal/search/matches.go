package search

import (
	"bytes"
	"cmp"
	"context"
	"slices"

	"github.com/samber/lo"

	"zanat/server/internal/db"
	"zanat/server/internal/pagination"
)

const maxTotalCount = 1000

type jobFilter = db.ListUnorderedMatchKeysParams

type matchPage struct {
	// keys are the matches after the cursor, newest first: all of them, or at least pagination.RowLimit.
	keys       []pagination.Key
	totalCount int
	isCapped   bool
}

// findMatches bounds the work for rare and for frequent matches alike. Counting reads up to
// maxTotalCount of them. If that is all of them, it remains to sort them. Otherwise they are frequent
// enough that reading jobs from the newest fills a page early.
//
// queries must belong to a transaction, which limits the planner settings to this search.
func findMatches(ctx context.Context, queries *db.Queries, filter jobFilter, cursor pagination.Key) (matchPage, error) {
	keys, err := listUnorderedKeys(ctx, queries, filter)
	if err != nil {
		return matchPage{}, err
	}
	if len(keys) <= maxTotalCount {
		return matchPage{keys: sortKeysAfter(keys, cursor), totalCount: len(keys)}, nil
	}
	keys, err = listNewestKeys(ctx, queries, filter, cursor)
	return matchPage{keys: keys, totalCount: maxTotalCount, isCapped: true}, err
}

// listUnorderedKeys returns every match, or any maxTotalCount+1 of them.
func listUnorderedKeys(ctx context.Context, queries *db.Queries, filter jobFilter) ([]pagination.Key, error) {
	if err := queries.PlanUnorderedSearch(ctx, filter.TextQuery != nil); err != nil {
		return nil, err
	}
	var keys []pagination.Key
	for _, segment := range listSearchSegments(filter) {
		filter.SearchSegment, filter.RowLimit = segment, maxTotalCount+1-len(keys)
		rows, err := queries.ListUnorderedMatchKeys(ctx, filter)
		if err != nil {
			return nil, err
		}
		for _, row := range rows {
			keys = append(keys, pagination.Key(row))
		}
		if len(keys) > maxTotalCount {
			break
		}
	}
	return keys, nil
}

// listSearchSegments returns the values of jobs.search_segment to read in turn, the smallest segment
// first. Only the text index has segments, so any other search reads all jobs at once, with nil.
func listSearchSegments(filter jobFilter) []*int {
	if filter.TextQuery == nil {
		return []*int{nil}
	}
	return []*int{new(0), new(1), new(2)}
}

func listNewestKeys(ctx context.Context, queries *db.Queries, filter jobFilter, cursor pagination.Key) ([]pagination.Key, error) {
	if err := queries.PlanNewestFirstSearch(ctx); err != nil {
		return nil, err
	}
	rows, err := queries.ListNewestMatchKeys(ctx, db.ListNewestMatchKeysParams{
		Now:                filter.Now,
		TextQuery:          filter.TextQuery,
		TradeIDs:           filter.TradeIDs,
		CityIDs:            filter.CityIDs,
		Types:              filter.Types,
		Benefits:           filter.Benefits,
		MinPay:             filter.MinPay,
		RadiusKm:           filter.RadiusKm,
		Lat:                filter.Lat,
		Lng:                filter.Lng,
		ExcludedCompanyIDs: filter.ExcludedCompanyIDs,
		CursorTime:         cursor.Time,
		CursorID:           cursor.ID,
		RowLimit:           pagination.RowLimit,
	})
	return lo.Map(rows, func(row db.ListNewestMatchKeysRow, _ int) pagination.Key { return pagination.Key(row) }), err
}

func sortKeysAfter(keys []pagination.Key, cursor pagination.Key) []pagination.Key {
	remainingKeys := lo.Filter(keys, func(key pagination.Key, _ int) bool { return compareNewestFirst(key, cursor) > 0 })
	slices.SortFunc(remainingKeys, compareNewestFirst)
	return remainingKeys
}

// compareNewestFirst is ORDER BY time DESC, id DESC.
func compareNewestFirst(first, second pagination.Key) int {
	return cmp.Or(second.Time.Compare(first.Time), bytes.Compare(second.ID[:], first.ID[:]))
}

package console

import (
	"fmt"
	"net/http"
	"strconv"

	"github.com/samber/lo"

	"zanat/server/internal/db"
	"zanat/server/internal/pagination"
	"zanat/server/internal/validation"
)

// listPage is one page of a list. A URL is "" if there is no such page.
type listPage[Row any] struct {
	Rows        []Row
	PreviousURL string
	NextURL     string
}

type queueFilter struct {
	Status string
	Kind   string
	Reason string
}

type queuePage struct {
	Filter queueFilter
	Counts db.CountOpenReportsRow
	Groups listPage[db.ListReportGroupsRow]
}

func (c console) showQueue(writer http.ResponseWriter, request *http.Request) error {
	query := request.URL.Query()
	filter := queueFilter{Status: query.Get("status"), Kind: query.Get("kind"), Reason: query.Get("reason")}
	if err := validation.CheckInput(&filter); err != nil {
		return err
	}
	rows, err := c.Database.ListReportGroups(request.Context(), db.ListReportGroupsParams{
		IsOpen:     filter.Status != "resolved",
		TargetKind: filter.Kind,
		Reason:     filter.Reason,
		RowOffset:  getOffset(request),
		RowLimit:   pagination.RowLimit,
	})
	if err != nil {
		return fmt.Errorf("list report groups: %w", err)
	}
	counts, err := c.Database.CountOpenReports(request.Context())
	if err != nil {
		return fmt.Errorf("count open reports: %w", err)
	}
	page := queuePage{Filter: filter, Counts: counts, Groups: buildListPage(request, rows)}
	return c.site.Render(writer, request, http.StatusOK, "queue", page)
}

func (c console) showBlocks(writer http.ResponseWriter, request *http.Request) error {
	params := db.ListBlockedConversationsParams{RowOffset: getOffset(request), RowLimit: pagination.RowLimit}
	rows, err := c.Database.ListBlockedConversations(request.Context(), params)
	if err != nil {
		return fmt.Errorf("list blocked conversations: %w", err)
	}
	return c.site.Render(writer, request, http.StatusOK, "blocks", buildListPage(request, rows))
}

func (c console) showSuspensions(writer http.ResponseWriter, request *http.Request) error {
	params := db.ListSuspendedAccountsParams{RowOffset: getOffset(request), RowLimit: pagination.RowLimit}
	rows, err := c.Database.ListSuspendedAccounts(request.Context(), params)
	if err != nil {
		return fmt.Errorf("list suspended accounts: %w", err)
	}
	return c.site.Render(writer, request, http.StatusOK, "suspensions", buildListPage(request, rows))
}

func (c console) showAuditLog(writer http.ResponseWriter, request *http.Request) error {
	params := db.ListAuditEntriesParams{RowOffset: getOffset(request), RowLimit: pagination.RowLimit}
	rows, err := c.Database.ListAuditEntries(request.Context(), params)
	if err != nil {
		return fmt.Errorf("list audit entries: %w", err)
	}
	return c.site.Render(writer, request, http.StatusOK, "audit", buildListPage(request, rows))
}

// getOffset returns 0 for a missing or invalid offset parameter.
func getOffset(request *http.Request) int {
	offset, err := strconv.ParseInt(request.URL.Query().Get("offset"), 10, 32)
	if err != nil {
		return 0
	}
	return max(0, int(offset))
}

// buildListPage takes the result of a query with pagination.RowLimit.
func buildListPage[Row any](request *http.Request, rows []Row) listPage[Row] {
	offset := getOffset(request)
	page := listPage[Row]{Rows: lo.Slice(rows, 0, pagination.PageSize)}
	if offset > 0 {
		page.PreviousURL = buildOffsetURL(request, max(0, offset-pagination.PageSize))
	}
	if len(rows) > pagination.PageSize {
		page.NextURL = buildOffsetURL(request, offset+pagination.PageSize)
	}
	return page
}

func buildOffsetURL(request *http.Request, offset int) string {
	query := lo.OmitByKeys(request.URL.Query(), []string{"applied", "unchanged"})
	query.Set("offset", strconv.Itoa(offset))
	return "?" + query.Encode()
}

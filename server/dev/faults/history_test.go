//go:build faults

package faults

import (
	"errors"
	"slices"
	"sync"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"zanat/server/internal/api"
)

// history holds what the server told the clients.
type history struct {
	publishedJobIDs     concurrentList[uuid.UUID]
	applicationIDs      concurrentList[uuid.UUID]
	hiredApplicationIDs concurrentList[uuid.UUID]
	messages            concurrentList[api.Message]
	// failures has the error of every failed attempt.
	failures concurrentList[error]
}

const connectionErrorCode api.ErrorCode = "connection_error"

func getErrorCode(err error) api.ErrorCode {
	if problem, isProblem := errors.AsType[problemError](err); isProblem {
		return problem.Code
	}
	return connectionErrorCode
}

func (h *history) countFailuresByCode() map[api.ErrorCode]int {
	return lo.CountValuesBy(h.failures.listItems(), getErrorCode)
}

type concurrentList[Item any] struct {
	mutex sync.Mutex
	items []Item
}

func (l *concurrentList[Item]) addItem(item Item) {
	l.mutex.Lock()
	defer l.mutex.Unlock()
	l.items = append(l.items, item)
}

func (l *concurrentList[Item]) listItems() []Item {
	l.mutex.Lock()
	defer l.mutex.Unlock()
	return slices.Clone(l.items)
}

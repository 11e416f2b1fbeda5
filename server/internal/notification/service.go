// Package notification queues notifications inside the transactions that cause them, composes their
// text and hands them to the push gateway.
package notification

import (
	"context"
	"encoding/json"
	"fmt"

	"zanat/server/internal/api"
	"zanat/server/internal/clock"
	"zanat/server/internal/db"
	"zanat/server/internal/postgres"
	"zanat/server/internal/push"
	"zanat/server/internal/session"
)

const pushPageSize = 100

// Service implements the device operations and the delivery tasks.
type Service struct {
	database *postgres.Database
	clock    clock.Clock
	gateway  push.Gateway
}

// NewService returns the notification service.
func NewService(database *postgres.Database, clock clock.Clock, gateway push.Gateway) *Service {
	return &Service{database: database, clock: clock, gateway: gateway}
}

// RegisterDevice binds a device token to the caller's session.
func (s *Service) RegisterDevice(
	ctx context.Context, request api.RegisterDeviceRequestObject,
) (api.RegisterDeviceResponseObject, error) {
	if err := s.gateway.Register(ctx, request.DeviceToken, session.FromContext(ctx)); err != nil {
		return nil, fmt.Errorf("register device: %w", err)
	}
	return api.RegisterDevice204Response{}, nil
}

// ListPushes returns the caller's oldest notifications in a device's queue.
func (s *Service) ListPushes(ctx context.Context, request api.ListPushesRequestObject) (api.ListPushesResponseObject, error) {
	contents, err := s.database.ListQueuedPushes(ctx, db.ListQueuedPushesParams{
		DeviceToken: request.DeviceToken,
		RecipientID: session.GetUserID(ctx),
		RowLimit:    pushPageSize + 1,
	})
	if err != nil {
		return nil, fmt.Errorf("list queued pushes: %w", err)
	}
	pushes := make([]api.Push, min(len(contents), pushPageSize))
	for index := range pushes {
		if err := json.Unmarshal(contents[index], &pushes[index]); err != nil {
			return nil, fmt.Errorf("decode queued push: %w", err)
		}
	}
	return api.ListPushes200JSONResponse{Items: pushes, HasMore: len(contents) > pushPageSize}, nil
}

// AcknowledgePushes removes the caller's notifications from a device's queue.
func (s *Service) AcknowledgePushes(
	ctx context.Context, request api.AcknowledgePushesRequestObject,
) (api.AcknowledgePushesResponseObject, error) {
	err := s.database.DeleteQueuedPushes(ctx, db.DeleteQueuedPushesParams{
		DeviceToken: request.DeviceToken,
		RecipientID: session.GetUserID(ctx),
		IDs:         request.Body.IDs,
	})
	if err != nil {
		return nil, fmt.Errorf("delete queued pushes: %w", err)
	}
	return api.AcknowledgePushes204Response{}, nil
}

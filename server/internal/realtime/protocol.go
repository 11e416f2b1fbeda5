package realtime

import (
	"context"
	"encoding/json"
	"errors"
	"log/slog"
	"net/http"
	"time"

	"github.com/google/uuid"

	"zanat/server/internal/api"
	"zanat/server/internal/apierror"
	"zanat/server/internal/validation"
)

const operationTimeout = 15 * time.Second

// frameHeader holds the fields that route a frame and that its error event refers to.
type frameHeader struct {
	Type string     `json:"type"`
	ID   *uuid.UUID `json:"id"`
}

// answerFrames handles the client's frames one at a time, which keeps its messages in order.
func (h *Hub) answerFrames(ctx context.Context, client *socket) error {
	for {
		content, err := client.readFrame(idleTimeout)
		if err != nil {
			return err
		}
		if reply := h.buildReply(ctx, content); reply != nil {
			if err := client.writeEvent(reply); err != nil {
				return err
			}
		}
	}
}

// buildReply returns nil for a frame that needs no reply.
func (h *Hub) buildReply(ctx context.Context, content []byte) any {
	header, err := decodeFrame[frameHeader](content)
	if err != nil {
		return buildProblemEvent(ctx, nil, err)
	}
	reply, err := h.handleFrame(ctx, header.Type, content)
	if err != nil {
		return buildProblemEvent(ctx, header.ID, err)
	}
	return reply
}

func (h *Hub) handleFrame(ctx context.Context, frameType string, content []byte) (any, error) {
	ctx, cancel := context.WithTimeout(ctx, operationTimeout)
	defer cancel()
	switch frameType {
	case string(api.PingFrameTypePing):
		return api.SignalEvent{Type: api.SignalEventTypePong}, nil
	case string(api.MessageSendFrameTypeMessageSend):
		frame, err := decodeFrame[api.MessageSendFrame](content)
		if err != nil {
			return nil, err
		}
		message, err := h.options.Chat.SendMessage(ctx, frame)
		return api.MessageAckEvent{Type: api.MessageAckEventTypeMessageAck, Message: message}, err
	case string(api.MessageReadFrameTypeMessageRead):
		frame, err := decodeFrame[api.MessageReadFrame](content)
		if err != nil {
			return nil, err
		}
		return nil, h.options.Chat.MarkMessagesRead(ctx, frame)
	default:
		return nil, apierror.New(api.ErrorCodeMalformedRequest, "type is not ping, message:send or message:read")
	}
}

func decodeFrame[Frame any](content []byte) (Frame, error) {
	var frame Frame
	if err := json.Unmarshal(content, &frame); err != nil {
		return frame, apierror.New(api.ErrorCodeMalformedRequest, "%v", err)
	}
	err := validation.CheckInput(&frame)
	return frame, err
}

func buildProblemEvent(ctx context.Context, messageID *uuid.UUID, err error) api.ProblemEvent {
	logUnexpectedError(ctx, err)
	return api.ProblemEvent{Type: api.ProblemEventTypeError, MessageID: messageID, Problem: apierror.BuildProblem(err)}
}

func logUnexpectedError(ctx context.Context, err error) {
	if apierror.BuildProblem(err).Status >= http.StatusInternalServerError && !errors.Is(err, context.Canceled) {
		slog.ErrorContext(ctx, "socket operation failed", "error", err)
	}
}

// forwardSignals loads each event just before it is written, so a later event on a socket never
// carries an older state.
func (h *Hub) forwardSignals(ctx context.Context, client *socket) error {
	for {
		select {
		case <-ctx.Done():
			return ctx.Err()
		case signal := <-client.signals:
			event, err := h.loadEvent(ctx, *signal)
			if err != nil {
				logUnexpectedError(ctx, err)
				return err
			}
			if err := client.writeEvent(event); err != nil {
				return err
			}
		}
	}
}

func (h *Hub) loadEvent(ctx context.Context, signal Signal) (any, error) {
	switch signal.Type {
	case SignalPushQueued:
		return api.SignalEvent{Type: api.SignalEventTypePushQueued}, nil
	case SignalRefresh:
		return api.RefreshEvent{Type: api.RefreshEventTypeRefresh, Kind: signal.Kind}, nil
	default:
		ctx, cancel := context.WithTimeout(ctx, operationTimeout)
		defer cancel()
		return h.options.Chat.LoadChatEvent(ctx, signal)
	}
}

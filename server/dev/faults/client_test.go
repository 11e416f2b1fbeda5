//go:build faults

package faults

import (
	"context"
	"encoding/json"
	"errors"
	"fmt"
	"math/rand/v2"
	"net/http"
	"sync"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"github.com/stretchr/testify/require"

	"zanat/server/dev/apiclient"
	"zanat/server/internal/api"
)

// The app's values, from its api/client.ts and lib/backoff.ts.
const (
	requestTimeout      = 15 * time.Second
	initialBackoffDelay = time.Second
	maxBackoffDelay     = time.Minute
)

// problemError is an error response or an error event.
type problemError struct {
	api.Problem
}

func (e problemError) Error() string {
	return fmt.Sprintf("status %d, %s: %s", e.Status, e.Code, e.Detail)
}

func (e problemError) isRefusal() bool {
	isRetryable := e.Status == http.StatusRequestTimeout || e.Status == http.StatusTooManyRequests
	return e.Status < http.StatusInternalServerError && !isRetryable
}

// client is a user's device. It retries as the app's outbox does, and each attempt reaches a random replica.
type client struct {
	cluster     *cluster
	userID      uuid.UUID
	token       string
	deviceToken uuid.UUID

	socketMutex sync.Mutex
	// socket is nil while the client is disconnected.
	socket *apiclient.Socket
}

func (c *cluster) createClient(t *testing.T) *client {
	t.Helper()
	apiClient := c.replicas[0].anonymous
	user, err := apiClient.SignIn(t.Context(), c.generatePhone(), c.sms.GetLastCode)
	require.NoError(t, err)
	created := &client{cluster: c, userID: user.ID, token: apiClient.Token, deviceToken: uuid.New()}
	require.NoError(t, created.sendRequest(t.Context(), fmt.Sprintf("PUT /me/devices/%s", created.deviceToken), nil, nil))
	return created
}

// generatePhone returns a number that has not requested a code.
func (c *cluster) generatePhone() string {
	return fmt.Sprintf("+35568%07d", c.sms.requestCount.Load())
}

func (c *client) buildAPIClient(target *replica) apiclient.Client {
	apiClient := target.anonymous
	apiClient.Token = c.token
	return apiClient
}

// sendRequest decodes the response into result, unless that is nil.
func (c *client) sendRequest(ctx context.Context, route string, body, result any) error {
	return c.retryOperation(ctx, route, func(ctx context.Context, target *replica) error {
		target.activeRequestCount.Add(1)
		defer target.activeRequestCount.Add(-1)
		response, err := c.buildAPIClient(target).Send(ctx, route, body)
		if err != nil {
			return err
		}
		return decodeResponse(response, result)
	})
}

func decodeResponse(response apiclient.Response, result any) error {
	if response.Status >= http.StatusBadRequest {
		var problem problemError
		if err := json.Unmarshal(response.Body, &problem); err != nil {
			return err
		}
		return problem
	}
	if result == nil {
		return nil
	}
	return json.Unmarshal(response.Body, result)
}

func (c *client) sendMessage(ctx context.Context, frame api.MessageSendFrame) error {
	c.socketMutex.Lock()
	defer c.socketMutex.Unlock()
	return c.retryOperation(ctx, string(frame.Type), func(ctx context.Context, target *replica) error {
		reply, err := c.exchangeFrame(ctx, target, frame)
		if err != nil {
			return err
		}
		if reply.Type == string(api.ProblemEventTypeError) {
			return problemError{reply.Problem}
		}
		c.cluster.history.messages.addItem(reply.Message)
		return nil
	})
}

// exchangeFrame connects to target if the client has no socket, and discards a socket that fails.
func (c *client) exchangeFrame(ctx context.Context, target *replica, frame api.MessageSendFrame) (apiclient.Event, error) {
	if c.socket == nil {
		socket, err := c.buildAPIClient(target).OpenSocket(ctx)
		if err != nil {
			return apiclient.Event{}, err
		}
		c.socket = &socket
	}
	reply, err := c.socket.ExchangeFrame(ctx, frame, string(api.MessageAckEventTypeMessageAck))
	if err != nil {
		err = errors.Join(err, c.socket.Connection.CloseNow())
		c.socket = nil
	}
	return reply, err
}

// retryOperation returns when an attempt succeeds, the server refuses it, or ctx is done.
func (c *client) retryOperation(ctx context.Context, name string, attempt func(context.Context, *replica) error) error {
	for backoffDelay := initialBackoffDelay; ; backoffDelay = min(2*backoffDelay, maxBackoffDelay) {
		attemptContext, cancel := context.WithTimeout(ctx, requestTimeout)
		err := attempt(attemptContext, lo.Sample(c.cluster.replicas))
		cancel()
		if err == nil {
			return nil
		}
		c.cluster.history.failures.addItem(err)
		problem, isProblem := errors.AsType[problemError](err)
		if isProblem && problem.isRefusal() {
			return fmt.Errorf("%s was refused: %w", name, err)
		}
		retryAfter := time.Duration(lo.FromPtr(problem.RetryAfterSeconds)) * time.Second
		select {
		case <-ctx.Done():
			return fmt.Errorf("%s did not succeed before the timeout: %w", name, err)
		case <-time.After(max(retryAfter, backoffDelay/2+rand.N(backoffDelay/2))):
		}
	}
}

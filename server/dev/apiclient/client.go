// Package apiclient is the JSON client that the seed, the tests and the load tools call the API with.
package apiclient

import (
	"bytes"
	"context"
	"encoding/json"
	"fmt"
	"io"
	"net/http"
	"strings"

	"zanat/server/internal/api"
)

// Client calls one server as one user.
type Client struct {
	HTTPClient *http.Client
	BaseURL    string
	// Token is empty for an anonymous client.
	Token string
}

// RawBody is a request body that Send transmits unchanged instead of encoding it as JSON.
type RawBody struct {
	ContentType string
	Content     []byte
}

// Response is a response of any status, read to its end.
type Response struct {
	Status int
	Header http.Header
	Body   []byte
}

// Send requests route, such as "GET /feed?trade_id=1", with an optional body.
func (c Client) Send(ctx context.Context, route string, body any) (Response, error) {
	rawBody, err := encodeBody(body)
	if err != nil {
		return Response{}, err
	}
	method, path, _ := strings.Cut(route, " ")
	request, err := http.NewRequestWithContext(ctx, method, c.BaseURL+path, bytes.NewReader(rawBody.Content))
	if err != nil {
		return Response{}, err
	}
	request.Header.Set("Content-Type", rawBody.ContentType)
	if c.Token != "" {
		request.Header.Set("Authorization", "Bearer "+c.Token)
	}

	response, err := c.HTTPClient.Do(request)
	if err != nil {
		return Response{}, err
	}
	defer response.Body.Close()
	content, err := io.ReadAll(response.Body)
	return Response{Status: response.StatusCode, Header: response.Header, Body: content}, err
}

// Call is Send for a request that must succeed. It decodes the response into result, unless that is nil.
func (c Client) Call(ctx context.Context, route string, body, result any) error {
	response, err := c.Send(ctx, route, body)
	if err != nil {
		return err
	}
	if response.Status >= http.StatusBadRequest {
		return fmt.Errorf("%s: status %d: %s", route, response.Status, response.Body)
	}
	if result == nil {
		return nil
	}
	return json.Unmarshal(response.Body, result)
}

// SignIn requests a code for phone, verifies the one that getCode reports, and stores the token.
func (c *Client) SignIn(ctx context.Context, phone string, getCode func(phone string) string) (api.User, error) {
	if err := c.Call(ctx, "POST /auth/code", api.CodeRequest{Phone: phone}, nil); err != nil {
		return api.User{}, err
	}
	var session api.Session
	err := c.Call(ctx, "POST /auth/verify", api.CodeVerification{Phone: phone, Code: getCode(phone)}, &session)
	c.Token = session.Token
	return session.User, err
}

func encodeBody(body any) (RawBody, error) {
	if rawBody, isRaw := body.(RawBody); isRaw || body == nil {
		return rawBody, nil
	}
	content, err := json.Marshal(body)
	return RawBody{ContentType: "application/json", Content: content}, err
}

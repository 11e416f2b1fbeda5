// Package sms sends text messages through the operator's Kannel gateway.
package sms

import (
	"context"
	"errors"
	"fmt"
	"maps"
	"net/http"
	"net/url"
	"strings"
	"time"

	"zanat/server/internal/config"
)

const (
	requestTimeout = 8 * time.Second
	// A sign-in code is useless after its lifetime, so the gateway may then drop the message.
	validityMinutes = "10"
)

// KannelSender implements auth.SmsSender on Kannel's sendsms HTTP interface.
type KannelSender struct {
	settings config.Kannel
	client   *http.Client
}

// NewKannelSender returns a sender for the gateway in settings.
func NewKannelSender(settings config.Kannel) *KannelSender {
	return &KannelSender{settings: settings, client: &http.Client{Timeout: requestTimeout}}
}

// SendSms returns nil once the gateway has accepted or queued text for phone.
func (k *KannelSender) SendSms(ctx context.Context, phone, text string) error {
	request, err := http.NewRequestWithContext(ctx, http.MethodGet, k.settings.URL, nil)
	if err != nil {
		return fmt.Errorf("build Kannel request: %w", err)
	}
	query := request.URL.Query()
	maps.Copy(query, url.Values{
		"username": {k.settings.Username},
		"password": {k.settings.Password},
		"from":     {k.settings.Sender},
		"to":       {phone},
		"text":     {text},
		"validity": {validityMinutes},
	})
	request.URL.RawQuery = query.Encode()
	request.URL.Path = strings.TrimRight(request.URL.Path, "/")

	response, err := k.client.Do(request)
	if err != nil {
		// The outer *url.Error prints the query, which holds the password, the number and the code.
		return fmt.Errorf("call Kannel: %w", errors.Unwrap(err))
	}
	defer response.Body.Close()
	if response.StatusCode != http.StatusAccepted {
		return fmt.Errorf("call Kannel: status %d, expected %d", response.StatusCode, http.StatusAccepted)
	}
	return nil
}

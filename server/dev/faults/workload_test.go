//go:build faults

package faults

import (
	"context"
	"fmt"
	"math/rand/v2"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"github.com/stretchr/testify/require"
	"golang.org/x/sync/errgroup"

	"zanat/server/dev/apiclient"
	"zanat/server/internal/api"
)

const (
	employerCount          = 6
	seekerCountPerEmployer = 3
	// Each job gets one more hire request than it has openings.
	openingCount = seekerCountPerEmployer - 1
	// A seeker may start 30 conversations a day.
	maxRoundCount   = 30
	maxRoundDelay   = 5 * time.Second
	workloadTimeout = 8 * time.Minute

	cityID = 1
	// The jobs of hiringTradeID get filled. Those of alertTradeID stay open, and match every seeker's alert.
	hiringTradeID = 1
	alertTradeID  = 2
)

// workload is the clients that post, apply, chat and hire during the faults.
type workload struct {
	employers []*client
	seekers   []*client
	stopped   chan struct{}
	group     errgroup.Group
}

func startWorkload(t *testing.T, c *cluster) *workload {
	t.Helper()
	ctx, cancel := context.WithTimeout(t.Context(), workloadTimeout)
	t.Cleanup(cancel)
	// Every alert must exist before the first job is published.
	w := &workload{
		employers: lo.Times(employerCount, func(int) *client { return createEmployer(t, c) }),
		seekers:   lo.Times(employerCount*seekerCountPerEmployer, func(int) *client { return createSeeker(t, c) }),
		stopped:   make(chan struct{}),
	}
	for index, seekers := range lo.Chunk(w.seekers, seekerCountPerEmployer) {
		w.group.Go(func() error { return w.runRounds(ctx, w.employers[index], seekers) })
	}
	return w
}

// finishRounds starts no further round, and waits for those in progress.
func (w *workload) finishRounds() error {
	close(w.stopped)
	return w.group.Wait()
}

func createEmployer(t *testing.T, c *cluster) *client {
	t.Helper()
	employer := c.createClient(t)
	company := api.CompanyInput{Name: "Restorant Vala", TradeID: hiringTradeID, CityID: cityID}
	require.NoError(t, employer.sendRequest(t.Context(), "PUT /me/company", company, nil))
	return employer
}

func createSeeker(t *testing.T, c *cluster) *client {
	t.Helper()
	seeker := c.createClient(t)
	profile := api.SeekerProfile{FullName: "Elira Hoxha", CityID: cityID}
	require.NoError(t, seeker.sendRequest(t.Context(), "PUT /me/profile", profile, nil))
	alert := api.AlertInput{TradeIDs: []int{alertTradeID}}
	require.NoError(t, seeker.sendRequest(t.Context(), "PUT /me/alerts/"+uuid.NewString(), alert, nil))
	return seeker
}

func (w *workload) runRounds(ctx context.Context, employer *client, seekers []*client) error {
	for range maxRoundCount {
		if err := runRound(ctx, employer, seekers); err != nil {
			return err
		}
		select {
		case <-w.stopped:
			return nil
		case <-time.After(rand.N(maxRoundDelay)):
		}
	}
	return nil
}

// runRound posts two jobs. Every seeker applies to one of them and chats, and then all are hired at once.
func runRound(ctx context.Context, employer *client, seekers []*client) error {
	if err := employer.postJob(ctx, uuid.New(), alertTradeID); err != nil {
		return err
	}
	jobID := uuid.New()
	if err := employer.postJob(ctx, jobID, hiringTradeID); err != nil {
		return err
	}

	applicationIDs := make([]uuid.UUID, len(seekers))
	var applications, hires errgroup.Group
	for index, seeker := range seekers {
		applicationIDs[index] = uuid.New()
		applications.Go(func() error { return seeker.applyAndChat(ctx, employer, jobID, applicationIDs[index]) })
	}
	if err := applications.Wait(); err != nil {
		return err
	}
	for _, applicationID := range applicationIDs {
		hires.Go(func() error { return employer.hireApplicant(ctx, applicationID) })
	}
	return hires.Wait()
}

func (c *client) postJob(ctx context.Context, jobID uuid.UUID, tradeID int) error {
	input := api.JobInput{
		Title:       "Kamarier/e",
		Description: "Turne tetëorëshe, me një ditë pushim çdo javë.",
		TradeID:     &tradeID,
		Openings:    new(openingCount),
		Negotiable:  true,
	}
	if err := c.sendRequest(ctx, fmt.Sprintf("PUT /jobs/%s", jobID), input, nil); err != nil {
		return err
	}
	if err := c.sendRequest(ctx, fmt.Sprintf("POST /jobs/%s/publish", jobID), nil, nil); err != nil {
		return err
	}
	c.cluster.history.publishedJobIDs.addItem(jobID)
	return nil
}

// applyAndChat applies, and then has both sides write at once.
func (c *client) applyAndChat(ctx context.Context, employer *client, jobID, applicationID uuid.UUID) error {
	route := fmt.Sprintf("POST /jobs/%s/applications", jobID)
	if err := c.sendRequest(ctx, route, api.ApplicationInput{ID: applicationID}, nil); err != nil {
		return err
	}
	c.cluster.history.applicationIDs.addItem(applicationID)

	var messages errgroup.Group
	for _, sender := range []*client{c, employer, c} {
		frame := apiclient.BuildMessageFrame(jobID, c.userID, "Përshëndetje")
		messages.Go(func() error { return sender.sendMessage(ctx, frame) })
	}
	return messages.Wait()
}

func (c *client) hireApplicant(ctx context.Context, applicationID uuid.UUID) error {
	route := fmt.Sprintf("PUT /applications/%s/stage", applicationID)
	switch err := c.sendRequest(ctx, route, api.StageChange{Stage: api.StageHired}, nil); {
	case err == nil:
		c.cluster.history.hiredApplicationIDs.addItem(applicationID)
		return nil
	case getErrorCode(err) == api.ErrorCodeOpeningsFilled:
		return nil
	default:
		return err
	}
}

package chat

import (
	"context"
	"time"

	"zanat/server/internal/api"
	"zanat/server/internal/apierror"
	"zanat/server/internal/clock"
	"zanat/server/internal/db"
	"zanat/server/internal/ratelimit"
	"zanat/server/internal/session"
)

const (
	maxMessageCountPerMinute  = 60
	maxDailyConversationCount = 30
)

func checkConversationLimit(ctx context.Context, queries *db.Queries, now time.Time) error {
	conversationCount, err := queries.CountRecentConversations(ctx, db.CountRecentConversationsParams{
		CreatorID: session.GetUserID(ctx),
		Since:     clock.GetDayStart(now),
	})
	if err != nil {
		return err
	}
	return ratelimit.CheckDailyCount(conversationCount, maxDailyConversationCount, "new conversations", now)
}

func checkMessageLimit(ctx context.Context, queries *db.Queries, now time.Time) error {
	sendTimes, err := queries.ListRecentMessageTimes(ctx, db.ListRecentMessageTimesParams{
		SenderID: session.GetUserID(ctx),
		Since:    now.Add(-time.Minute),
	})
	if err != nil {
		return err
	}
	if delay := ratelimit.ComputeWindowDelay(sendTimes, maxMessageCountPerMinute, time.Minute, now); delay > 0 {
		return apierror.NewRetryable(api.ErrorCodeRateLimited, delay,
			"the limit is %d messages a minute", maxMessageCountPerMinute)
	}
	return nil
}

package auth

import (
	"context"
	"net/netip"
	"time"

	"github.com/go-chi/chi/v5/middleware"

	"zanat/server/internal/api"
	"zanat/server/internal/apierror"
	"zanat/server/internal/clock"
	"zanat/server/internal/db"
	"zanat/server/internal/ratelimit"
)

const (
	resendInterval          = time.Minute
	maxHourlySendsPerNumber = 5
	maxDailySendsPerNumber  = 10
	// One subscriber controls a whole IPv6 /64.
	maxNetworkPrefixBits = 64
)

// reserveSend records a send to phone if every limit allows it, and returns the record's id.
func (s *Service) reserveSend(ctx context.Context, phone string) (sendID int64, err error) {
	now := s.clock.Now()
	networkHash := s.computeHash(getClientNetwork(ctx).String())
	err = s.database.RunInTransaction(ctx, func(queries *db.Queries) error {
		signInCode, err := queries.LockOrCreateSignInCode(ctx, db.LockOrCreateSignInCodeParams{Phone: phone, Now: now})
		if err != nil {
			return err
		}
		if err := checkLockout(signInCode, now); err != nil {
			return err
		}
		if err := checkNumberLimits(ctx, queries, phone, now); err != nil {
			return err
		}
		if err := queries.LockSmsSends(ctx); err != nil {
			return err
		}
		if err := s.checkNetworkLimit(ctx, queries, networkHash, now); err != nil {
			return err
		}
		if err := s.checkDailyBudget(ctx, queries, now); err != nil {
			return err
		}
		sendID, err = queries.CreateSmsSend(ctx, db.CreateSmsSendParams{Phone: phone, NetworkHash: networkHash, SentAt: now})
		return err
	})
	return sendID, err
}

func getClientNetwork(ctx context.Context) netip.Prefix {
	address := middleware.GetClientIPAddr(ctx)
	return netip.PrefixFrom(address, min(address.BitLen(), maxNetworkPrefixBits)).Masked()
}

func checkNumberLimits(ctx context.Context, queries *db.Queries, phone string, now time.Time) error {
	sendTimes, err := queries.ListSendTimesByPhone(ctx, phone)
	if err != nil {
		return err
	}
	delay := max(
		ratelimit.ComputeWindowDelay(sendTimes, 1, resendInterval, now),
		ratelimit.ComputeWindowDelay(sendTimes, maxHourlySendsPerNumber, time.Hour, now),
	)
	if len(sendTimes) >= maxDailySendsPerNumber && !sendTimes[maxDailySendsPerNumber-1].Before(clock.GetDayStart(now)) {
		delay = max(delay, clock.GetDayEnd(now).Sub(now))
	}
	if delay > 0 {
		return apierror.NewRetryable(api.ErrorCodeRateLimited, delay, "too many codes were sent to this number")
	}
	return nil
}

func (s *Service) checkNetworkLimit(ctx context.Context, queries *db.Queries, networkHash []byte, now time.Time) error {
	sendTimes, err := queries.ListSendTimesByNetwork(ctx, db.ListSendTimesByNetworkParams{
		NetworkHash: networkHash,
		Since:       now.Add(-time.Hour),
	})
	if err != nil {
		return err
	}
	if delay := ratelimit.ComputeWindowDelay(sendTimes, s.settings.SmsHourlyLimitPerIP, time.Hour, now); delay > 0 {
		return apierror.NewRetryable(api.ErrorCodeRateLimited, delay, "too many codes were requested from this IP address")
	}
	return nil
}

func (s *Service) checkDailyBudget(ctx context.Context, queries *db.Queries, now time.Time) error {
	sendCount, err := queries.CountRecentSmsSends(ctx, clock.GetDayStart(now))
	if err != nil {
		return err
	}
	if sendCount >= s.settings.SmsDailyBudget {
		return apierror.New(api.ErrorCodeSmsUnavailable, "the daily SMS budget is exhausted")
	}
	return nil
}

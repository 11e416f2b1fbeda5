package auth

import (
	"context"
	"crypto/rand"
	"errors"
	"fmt"
	"math/big"
	"time"

	"github.com/samber/lo"

	"zanat/server/internal/api"
	"zanat/server/internal/apierror"
	"zanat/server/internal/db"
)

const codeLifetime = 10 * time.Minute

// The texts are ASCII, because the GSM 7-bit alphabet has no "ë".
var smsFormatByLocale = map[api.Locale]string{
	api.LocaleSq: "Kodi yt Zanat: %s. Mos ia jep askujt.",
	api.LocaleEn: "Your Zanat code: %s. Do not share it.",
}

// GenerateRandomCode is the production CodeGenerator.
func GenerateRandomCode(string) string {
	return fmt.Sprintf("%06d", lo.Must(rand.Int(rand.Reader, big.NewInt(1_000_000))))
}

// RequestSignInCode sends a code. The response is the same for known and unknown numbers.
func (s *Service) RequestSignInCode(
	ctx context.Context, request api.RequestSignInCodeRequestObject,
) (api.RequestSignInCodeResponseObject, error) {
	if err := s.SendCode(ctx, request.Body.Phone, lo.FromPtrOr(request.Body.Locale, api.LocaleSq)); err != nil {
		return nil, fmt.Errorf("send sign-in code: %w", err)
	}
	return api.RequestSignInCode200JSONResponse{ResendAfterSeconds: int(resendInterval.Seconds())}, nil
}

// SendCode sends a new code to phone, replacing the previous one. If the gateway fails, the previous
// code stays valid and the attempt counts against no limit.
func (s *Service) SendCode(ctx context.Context, phone string, locale api.Locale) error {
	sendID, err := s.reserveSend(ctx, phone)
	if err != nil {
		return err
	}

	// The SMS may arrive although the client has disconnected, so its code must still be stored.
	ctx = context.WithoutCancel(ctx)
	code := s.generateCode(phone)
	if err := s.smsSender.SendSms(ctx, phone, fmt.Sprintf(smsFormatByLocale[locale], code)); err != nil {
		unavailable := apierror.New(api.ErrorCodeSmsUnavailable, "the SMS gateway did not accept the message")
		return errors.Join(unavailable, err, s.database.DeleteSmsSend(ctx, sendID))
	}
	return s.database.StoreSignInCode(ctx, db.StoreSignInCodeParams{
		Phone:     phone,
		CodeHash:  s.computeHash(phone, code),
		ExpiresAt: s.clock.Now().Add(codeLifetime),
	})
}

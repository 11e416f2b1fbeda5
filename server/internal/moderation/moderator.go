package moderation

import (
	"context"
	"fmt"
	"net/mail"

	"zanat/server/internal/db"
	"zanat/server/internal/validation"
)

// AddModerator lets typedPhone sign in to the console. For an existing moderator it replaces the email address.
func AddModerator(ctx context.Context, queries *db.Queries, typedPhone, email string) error {
	phone, err := parseModeratorPhone(typedPhone)
	if err != nil {
		return err
	}
	address, err := mail.ParseAddress(validation.NormalizeText(email))
	if err != nil {
		return fmt.Errorf("email %q is invalid: %w", email, err)
	}
	return queries.UpsertModerator(ctx, db.UpsertModeratorParams{Phone: phone, Email: address.Address})
}

// RemoveModerator removes the moderator with typedPhone and ends their console sessions.
func RemoveModerator(ctx context.Context, queries *db.Queries, typedPhone string) error {
	phone, err := parseModeratorPhone(typedPhone)
	if err != nil {
		return err
	}
	rowCount, err := queries.DeleteModerator(ctx, phone)
	if err == nil && rowCount == 0 {
		return fmt.Errorf("no moderator has the phone %q", typedPhone)
	}
	return err
}

func parseModeratorPhone(typedPhone string) (string, error) {
	phone, isValid := validation.ParsePhone(typedPhone)
	if !isValid {
		return "", fmt.Errorf("phone %q is not an Albanian mobile number", typedPhone)
	}
	return phone, nil
}

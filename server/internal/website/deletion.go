package website

import (
	"errors"
	"fmt"
	"net/http"

	"github.com/jackc/pgx/v5"

	"zanat/server/internal/webpage"
)

func (w website) showDeletionForm(writer http.ResponseWriter, request *http.Request) error {
	return w.site.Render(writer, request, http.StatusOK, "deletion", webpage.CodeForm{})
}

// submitDeletionForm tells whether a number has an account only after its code is verified.
func (w website) submitDeletionForm(writer http.ResponseWriter, request *http.Request) error {
	form, err := webpage.SubmitCodeForm(request, w.Auth, webpage.NegotiateLocale(request))
	if err != nil {
		return err
	}
	if !form.IsVerified {
		return w.site.Render(writer, request, form.Status, "deletion", form)
	}
	err = w.Accounts.DeleteAccountByPhone(request.Context(), form.Phone)
	if errors.Is(err, pgx.ErrNoRows) {
		return w.site.Render(writer, request, http.StatusOK, "deletion-no-account", nil)
	}
	if err != nil {
		return fmt.Errorf("delete account: %w", err)
	}
	return w.site.Render(writer, request, http.StatusOK, "deletion-done", nil)
}

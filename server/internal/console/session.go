package console

import (
	"context"
	"crypto/rand"
	"crypto/sha256"
	"errors"
	"fmt"
	"net/http"
	"net/url"
	"regexp"
	"time"

	"github.com/jackc/pgx/v5"

	"zanat/server/internal/api"
	"zanat/server/internal/db"
	"zanat/server/internal/webpage"
)

const (
	cookieName      = "zanat_console"
	sessionLifetime = 12 * time.Hour
)

var consolePathPattern = regexp.MustCompile(`^/console(/[a-z0-9-]+)*$`)

type moderatorEmailKey struct{}

// getModeratorEmail returns "" before sign-in.
func getModeratorEmail(request *http.Request) string {
	email, _ := request.Context().Value(moderatorEmailKey{}).(string)
	return email
}

func (c console) requireModerator(next http.Handler) http.Handler {
	return c.site.Handle(func(writer http.ResponseWriter, request *http.Request) error {
		ctx := request.Context()
		params := db.GetSessionModeratorEmailParams{TokenHash: readTokenHash(request), Now: c.Clock.Now()}
		email, err := c.Database.GetSessionModeratorEmail(ctx, params)
		if errors.Is(err, pgx.ErrNoRows) {
			redirectToSignIn(writer, request)
			return nil
		}
		if err != nil {
			return fmt.Errorf("get moderator session: %w", err)
		}
		next.ServeHTTP(writer, request.WithContext(context.WithValue(ctx, moderatorEmailKey{}, email)))
		return nil
	})
}

func (c console) showSignIn(writer http.ResponseWriter, request *http.Request) error {
	return c.site.Render(writer, request, http.StatusOK, "sign-in", webpage.CodeForm{})
}

// submitSignIn sends a code to any number, so only a number's owner learns whether it is a moderator's.
func (c console) submitSignIn(writer http.ResponseWriter, request *http.Request) error {
	form, err := webpage.SubmitCodeForm(request, c.Auth, api.LocaleEn)
	if err != nil {
		return err
	}
	if !form.IsVerified {
		return c.site.Render(writer, request, form.Status, "sign-in", form)
	}
	token, now := rand.Text(), c.Clock.Now()
	rowCount, err := c.Database.CreateModeratorSession(request.Context(), db.CreateModeratorSessionParams{
		TokenHash: hashToken(token),
		Phone:     form.Phone,
		ExpiresAt: now.Add(sessionLifetime),
		Now:       now,
	})
	if err != nil {
		return fmt.Errorf("create moderator session: %w", err)
	}
	if rowCount == 0 {
		refusal := webpage.CodeForm{Phone: form.Phone, ErrorText: "This number has no access. Ask the operator to add it."}
		return c.site.Render(writer, request, http.StatusForbidden, "sign-in", refusal)
	}
	c.setCookie(writer, token, sessionLifetime)
	http.Redirect(writer, request, getReturnPath(request), http.StatusSeeOther)
	return nil
}

func (c console) submitSignOut(writer http.ResponseWriter, request *http.Request) error {
	if err := c.Database.DeleteModeratorSession(request.Context(), readTokenHash(request)); err != nil {
		return fmt.Errorf("delete moderator session: %w", err)
	}
	c.setCookie(writer, "", -time.Second)
	http.Redirect(writer, request, signInPath, http.StatusSeeOther)
	return nil
}

// setCookie deletes the cookie if lifetime is negative. SameSite is Lax so that the digest's links open signed in.
func (c console) setCookie(writer http.ResponseWriter, token string, lifetime time.Duration) {
	http.SetCookie(writer, &http.Cookie{
		Name:     cookieName,
		Value:    token,
		Path:     rootPath,
		MaxAge:   int(lifetime.Seconds()),
		HttpOnly: true,
		Secure:   c.Settings.UsesHTTPS(),
		SameSite: http.SameSiteLaxMode,
	})
}

func redirectToSignIn(writer http.ResponseWriter, request *http.Request) {
	returnPath := request.URL.Path
	if request.Method == http.MethodPost {
		returnPath = getReturnPath(request)
	}
	http.Redirect(writer, request, signInPath+"?return_path="+url.QueryEscape(returnPath), http.StatusSeeOther)
}

// getReturnPath returns the request's return_path if that is a console page, and rootPath otherwise.
func getReturnPath(request *http.Request) string {
	if path := request.FormValue("return_path"); consolePathPattern.MatchString(path) {
		return path
	}
	return rootPath
}

func readTokenHash(request *http.Request) []byte {
	cookie, err := request.Cookie(cookieName)
	if err != nil {
		return nil
	}
	return hashToken(cookie.Value)
}

func hashToken(token string) []byte {
	hash := sha256.Sum256([]byte(token))
	return hash[:]
}

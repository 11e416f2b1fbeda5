// Package website serves the pages that need no sign-in: shared jobs, the legal texts and account deletion.
package website

import (
	"embed"
	"html/template"
	"net/http"

	"github.com/go-chi/chi/v5"

	"zanat/server/internal/account"
	"zanat/server/internal/auth"
	"zanat/server/internal/clock"
	"zanat/server/internal/config"
	"zanat/server/internal/postgres"
	"zanat/server/internal/webpage"
)

//go:embed pages styles templates
var files embed.FS

// Options holds what the pages read and call.
type Options struct {
	Database *postgres.Database
	Clock    clock.Clock
	Settings config.Website
	Auth     *auth.Service
	Accounts *account.Service
}

type website struct {
	Options

	site *webpage.Site
}

// MountRoutes adds the public pages and the static files to router.
func MountRoutes(router chi.Router, options Options) {
	site := webpage.NewSite(webpage.Options{
		Files:        files,
		Functions:    template.FuncMap{"getBenefitIcon": func(benefit string) string { return iconByBenefit[benefit] }},
		SelectLocale: webpage.NegotiateLocale,
		Settings:     options.Settings,
	})
	w := website{Options: options, site: site}

	router.Get("/static/*", webpage.ServeStaticFile)
	router.Get("/j/{id}", site.Handle(w.showJob))
	router.Get("/privacy", w.handleDocument("privacy"))
	router.Get("/terms", w.handleDocument("terms"))
	router.Get("/delete-account", site.Handle(w.showDeletionForm))
	router.Post("/delete-account", site.Handle(w.submitDeletionForm))
}

// handleDocument serves a long text that has one page file for each locale.
func (w website) handleDocument(name string) http.HandlerFunc {
	return w.site.Handle(func(writer http.ResponseWriter, request *http.Request) error {
		return w.site.Render(writer, request, http.StatusOK, name+"-"+string(webpage.NegotiateLocale(request)), nil)
	})
}

// Package console serves the pages on which moderators review reports.
package console

import (
	"embed"
	"net/http"

	"github.com/go-chi/chi/v5"

	"zanat/server/internal/api"
	"zanat/server/internal/apierror"
	"zanat/server/internal/auth"
	"zanat/server/internal/clock"
	"zanat/server/internal/config"
	"zanat/server/internal/media"
	"zanat/server/internal/moderation"
	"zanat/server/internal/postgres"
	"zanat/server/internal/webpage"
)

const (
	rootPath   = "/console"
	signInPath = "/console/sign-in"
)

//go:embed pages styles templates
var files embed.FS

// Options holds what the pages read and call.
type Options struct {
	Database   *postgres.Database
	Clock      clock.Clock
	Settings   config.Website
	Auth       *auth.Service
	Media      *media.Service
	Moderation *moderation.Service
}

type console struct {
	Options

	site *webpage.Site
}

// MountRoutes adds the console to router.
func MountRoutes(router chi.Router, options Options) {
	site := webpage.NewSite(webpage.Options{
		Files:        files,
		Functions:    listFunctions(options.Clock),
		SelectLocale: func(*http.Request) api.Locale { return api.LocaleEn },
		Settings:     options.Settings,
	})
	c := console{Options: options, site: site}

	router.Get(signInPath, site.Handle(c.showSignIn))
	router.Post(signInPath, site.Handle(c.submitSignIn))
	router.Group(func(private chi.Router) {
		private.Use(c.requireModerator)
		private.Get(rootPath, site.Handle(c.showQueue))
		private.Get("/console/jobs/{id}", site.Handle(c.showJob))
		private.Get("/console/messages/{id}", site.Handle(c.showMessage))
		private.Get("/console/blocks", site.Handle(c.showBlocks))
		private.Get("/console/suspensions", site.Handle(c.showSuspensions))
		private.Get("/console/audit", site.Handle(c.showAuditLog))
		private.Get("/console/media/{key}", site.Handle(c.serveMedia))
		private.Post("/console/actions/{action}/{id}", site.Handle(c.submitAction))
		private.Post("/console/sign-out", site.Handle(c.submitSignOut))
		private.Get("/console/*", site.Handle(func(http.ResponseWriter, *http.Request) error { return apierror.ErrNotFound }))
	})
}

func (c console) serveMedia(writer http.ResponseWriter, request *http.Request) error {
	return c.Media.ServeMediaToModerator(writer, request, chi.URLParam(request, "key"))
}

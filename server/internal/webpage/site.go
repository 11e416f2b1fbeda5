// Package webpage renders the HTML pages of the public website and of the moderator console, and
// holds the styles, texts and forms that both share.
package webpage

import (
	"bytes"
	"context"
	"crypto/sha256"
	"embed"
	"encoding/base64"
	"errors"
	"fmt"
	"html/template"
	"io/fs"
	"log/slog"
	"net/http"
	"path"
	"strings"

	"github.com/go-chi/chi/v5"
	"github.com/google/uuid"
	"github.com/samber/lo"

	"zanat/server/internal/api"
	"zanat/server/internal/apierror"
	"zanat/server/internal/config"
)

const policyFormat = "default-src 'none'; style-src 'sha256-%s'; img-src 'self'; media-src 'self'; font-src 'self'; " +
	"form-action 'self'; base-uri 'none'; frame-ancestors 'none'"

//go:embed icons static styles templates texts
var sharedFiles embed.FS

// Options describes a Site.
type Options struct {
	// Files holds styles/*.css, templates/*.html, which define "body", and one file in pages/ for each page.
	Files        fs.FS
	Functions    template.FuncMap
	SelectLocale func(*http.Request) api.Locale
	Settings     config.Website
}

// Site is a set of pages with one layout and one stylesheet.
type Site struct {
	options               Options
	templates             map[pageKey]*template.Template
	contentSecurityPolicy string
	originProtection      http.CrossOriginProtection
}

type pageKey struct {
	name   string
	locale api.Locale
}

// view is the root value of every template.
type view struct {
	Data     any
	Request  *http.Request
	Settings config.Website
}

// NewSite parses the templates. It panics if one is invalid, since they are part of the binary.
func NewSite(options Options) *Site {
	// The stylesheet is inlined, so that a page renders after one round trip.
	stylesheet := readStyles(sharedFiles) + readStyles(options.Files)
	stylesheetHash := sha256.Sum256([]byte(stylesheet))
	site := &Site{
		options:               options,
		templates:             map[pageKey]*template.Template{},
		contentSecurityPolicy: fmt.Sprintf(policyFormat, base64.StdEncoding.EncodeToString(stylesheetHash[:])),
	}
	for locale := range textsByLocale {
		layout := template.New("document.html").Funcs(listFunctions(locale, stylesheet)).Funcs(options.Functions)
		template.Must(layout.ParseFS(sharedFiles, "templates/*.html"))
		template.Must(layout.ParseFS(options.Files, "templates/*.html"))
		for _, filePath := range lo.Must(fs.Glob(options.Files, "pages/*.html")) {
			key := pageKey{name: strings.TrimSuffix(path.Base(filePath), ".html"), locale: locale}
			site.templates[key] = template.Must(template.Must(layout.Clone()).ParseFS(options.Files, filePath))
		}
	}
	return site
}

// Handle sets the security headers, refuses cross-origin form submissions, and responds with the
// page named "error" if handler fails.
func (s *Site) Handle(handler func(http.ResponseWriter, *http.Request) error) http.HandlerFunc {
	return func(writer http.ResponseWriter, request *http.Request) {
		writer.Header().Set("Content-Security-Policy", s.contentSecurityPolicy)
		writer.Header().Set("Referrer-Policy", "same-origin")
		writer.Header().Set("Cache-Control", "no-store")
		if s.originProtection.Check(request) != nil {
			s.renderError(writer, request, http.StatusForbidden)
			return
		}
		err := handler(writer, request)
		if err == nil || errors.Is(err, context.Canceled) {
			return
		}
		status := apierror.BuildProblem(err).Status
		if status >= http.StatusInternalServerError {
			logFailure(request, err)
		}
		s.renderError(writer, request, status)
	}
}

// Render responds with the page of pages/<name>.html. It writes nothing if it returns an error.
func (s *Site) Render(writer http.ResponseWriter, request *http.Request, status int, name string, data any) error {
	var content bytes.Buffer
	page := s.templates[pageKey{name: name, locale: s.options.SelectLocale(request)}]
	if err := page.Execute(&content, view{Data: data, Request: request, Settings: s.options.Settings}); err != nil {
		return fmt.Errorf("render page %s: %w", name, err)
	}
	writer.Header().Set("Content-Type", "text/html; charset=utf-8")
	writer.WriteHeader(status)
	// A write fails only when the client has disconnected.
	_, _ = content.WriteTo(writer)
	return nil
}

// ParsePathID returns the route's {id}, or apierror.ErrNotFound if it is not a UUID.
func ParsePathID(request *http.Request) (uuid.UUID, error) {
	id, err := uuid.Parse(chi.URLParam(request, "id"))
	if err != nil {
		return uuid.Nil, apierror.ErrNotFound
	}
	return id, nil
}

// ServeStaticFile serves the fonts and images under /static/.
func ServeStaticFile(writer http.ResponseWriter, request *http.Request) {
	filePath := strings.TrimPrefix(request.URL.Path, "/")
	if info, err := fs.Stat(sharedFiles, filePath); err != nil || info.IsDir() {
		http.NotFound(writer, request)
		return
	}
	writer.Header().Set("Cache-Control", "public, max-age=2592000")
	http.ServeFileFS(writer, request, sharedFiles, filePath)
}

func (s *Site) renderError(writer http.ResponseWriter, request *http.Request, status int) {
	if err := s.Render(writer, request, status, "error", status); err != nil {
		logFailure(request, err)
		http.Error(writer, http.StatusText(status), status)
	}
}

func logFailure(request *http.Request, err error) {
	slog.ErrorContext(request.Context(), "page failed", "route", chi.RouteContext(request.Context()).RoutePattern(), "error", err)
}

func readStyles(files fs.FS) string {
	var styles strings.Builder
	for _, filePath := range lo.Must(fs.Glob(files, "styles/*.css")) {
		styles.Write(lo.Must(fs.ReadFile(files, filePath)))
	}
	return strings.Join(strings.Fields(styles.String()), " ")
}

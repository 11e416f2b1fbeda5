package servertest

import (
	"io"
	"net/http"
	"net/http/cookiejar"
	"net/url"
	"strings"
	"testing"

	"github.com/samber/lo"
	"github.com/stretchr/testify/require"
)

// Browser requests HTML pages. It keeps cookies and follows redirects.
type Browser struct {
	// Header is sent with every request.
	Header http.Header

	client  *http.Client
	baseURL string
}

// Page is the response at the end of the redirects.
type Page struct {
	Status int
	Path   string
	Header http.Header
	Body   string
	// Cookies holds what the last redirect set.
	Cookies []*http.Cookie
}

// OpenBrowser returns a browser that prefers English and has no cookies.
func (s *Server) OpenBrowser() Browser {
	return Browser{
		Header:  http.Header{"Accept-Language": {"en"}},
		client:  &http.Client{Transport: s.Anonymous.API.HTTPClient.Transport, Jar: lo.Must(cookiejar.New(nil))},
		baseURL: s.Anonymous.API.BaseURL,
	}
}

// GetPage requests path.
func (b Browser) GetPage(t testing.TB, path string) Page {
	t.Helper()
	return b.sendRequest(t, http.MethodGet, path, nil)
}

// SubmitForm posts form to path.
func (b Browser) SubmitForm(t testing.TB, path string, form url.Values) Page {
	t.Helper()
	return b.sendRequest(t, http.MethodPost, path, form)
}

// CompleteCodeForm submits phone to the form at path, and then the code that phone received.
func (s *Server) CompleteCodeForm(t testing.TB, browser Browser, path, phone string) Page {
	t.Helper()
	browser.SubmitForm(t, path, url.Values{"phone": {phone}})
	return browser.SubmitForm(t, path, url.Values{"phone": {phone}, "code": {s.Sms.GetLastCode(phone)}})
}

func (b Browser) sendRequest(t testing.TB, method, path string, form url.Values) Page {
	t.Helper()
	request, err := http.NewRequestWithContext(t.Context(), method, b.baseURL+path, strings.NewReader(form.Encode()))
	require.NoError(t, err)
	request.Header = b.Header.Clone()
	request.Header.Set("Content-Type", "application/x-www-form-urlencoded")
	response, err := b.client.Do(request)
	require.NoError(t, err)
	defer response.Body.Close()
	body, err := io.ReadAll(response.Body)
	require.NoError(t, err)

	page := Page{Status: response.StatusCode, Path: response.Request.URL.Path, Header: response.Header, Body: string(body)}
	if redirect := response.Request.Response; redirect != nil {
		page.Cookies = redirect.Cookies()
	}
	return page
}

package servertest

import (
	"bytes"
	"io"
	"net/http/httptest"
	"strings"
	"sync"
	"testing"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/getkin/kin-openapi/openapi3filter"
	"github.com/getkin/kin-openapi/routers"
	"github.com/getkin/kin-openapi/routers/gorillamux"
	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"

	"zanat/server"
)

// LoadContract returns the parsed openapi.yaml.
var LoadContract = sync.OnceValue(func() *openapi3.T {
	return lo.Must(openapi3.NewLoader().LoadFromData(server.OpenAPIDocument))
})

var loadContractRouter = sync.OnceValue(func() routers.Router {
	return lo.Must(gorillamux.NewRouter(LoadContract()))
})

// assertMatchesContract checks response against the operation of route, if openapi.yaml declares one.
func assertMatchesContract(t testing.TB, route string, response Response) {
	t.Helper()
	method, path, _ := strings.Cut(route, " ")
	request := httptest.NewRequestWithContext(t.Context(), method, path, nil)
	operation, _, err := loadContractRouter().FindRoute(request)
	if err != nil {
		return
	}
	err = openapi3filter.ValidateResponse(t.Context(), &openapi3filter.ResponseValidationInput{
		RequestValidationInput: &openapi3filter.RequestValidationInput{Request: request, Route: operation},
		Status:                 response.Status,
		Header:                 response.Header,
		Body:                   io.NopCloser(bytes.NewReader(response.Body)),
	})
	assert.NoError(t, err, "the response of %s violates openapi.yaml", route)
}

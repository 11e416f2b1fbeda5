package app_test

import (
	"bytes"
	"fmt"
	"maps"
	"math"
	"math/rand/v2"
	"mime/multipart"
	"net/url"
	"slices"
	"strings"
	"time"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/google/uuid"
	"github.com/samber/lo"

	"zanat/server/dev/apiclient"
	"zanat/server/dev/servertest"
)

const (
	maxGeneratedItemCount = 3
	// These apply where a schema sets no upper limit.
	defaultMaxLength   = 40
	defaultNumberRange = 9
)

var (
	textCharacters = []rune("abekrZëÇİß09 \n\t'\"\\%_&|!:*()<>{},\u0308\u200b\u202e\ufdfa😀")
	// invalidValues replace a value of any type.
	invalidValues = []any{
		nil, true, []any{}, []any{nil}, []any{1, 1}, []any{map[string]any{}}, map[string]any{},
		-1, 0, 0.5, math.MaxInt32 + 1, math.MaxInt64, math.MinInt64, math.MaxFloat64, math.SmallestNonzeroFloat64,
		"", " ", "unknown", "NaN", "a\x00b", "\xff", strings.Repeat("a", 6000), uuid.Nil, uuid.Max,
		"0000-01-01", "9999-12-31", "0000-01-01T00:00:00Z", "9999-12-31T23:59:59-24:00",
	}
)

// requestGenerator builds one request from the schemas in openapi.yaml.
type requestGenerator struct {
	random *rand.Rand
	// fixtureValues has the values to choose from, by parameter or property name.
	fixtureValues map[string][]any
	valueCount    int
	// invalidValueNumber counts from 1. It is 0 for a valid request.
	invalidValueNumber int
}

type generatedRequest struct {
	route      string
	body       any
	valueCount int
}

func generateRequest(target operation, fixtureValues map[string][]any, seed uint64, invalidValueNumber int) generatedRequest {
	generator := requestGenerator{random: newRandom(seed), fixtureValues: fixtureValues, invalidValueNumber: invalidValueNumber}
	route := generator.generateRoute(target)
	body := generator.generateBody(target.RequestBody)
	return generatedRequest{route: route, body: body, valueCount: generator.valueCount}
}

func newRandom(seed uint64) *rand.Rand {
	return rand.New(rand.NewPCG(seed, 0))
}

func (g *requestGenerator) generateRoute(target operation) string {
	path, query := target.path, url.Values{}
	for _, reference := range target.parameters {
		parameter := reference.Value
		if !parameter.Required && g.generateBoolean() {
			continue
		}
		value := g.generateValue(parameter.Name, parameter.Schema.Value)
		if parameter.In == openapi3.ParameterInPath {
			path = strings.Replace(path, "{"+parameter.Name+"}", url.PathEscape(fmt.Sprint(value)), 1)
		} else {
			query[parameter.Name] = formatQueryValues(value)
		}
	}
	return target.method + " " + path + "?" + query.Encode()
}

func formatQueryValues(value any) []string {
	if items, isArray := value.([]any); isArray {
		return lo.Map(items, func(item any, _ int) string { return fmt.Sprint(item) })
	}
	return []string{fmt.Sprint(value)}
}

func (g *requestGenerator) generateBody(reference *openapi3.RequestBodyRef) any {
	if reference == nil {
		return nil
	}
	if form := reference.Value.Content.Get("multipart/form-data"); form != nil {
		return encodeMultipartBody(g.generateObject(form.Schema.Value))
	}
	return g.generateValue("", reference.Value.Content.Get("application/json").Schema.Value)
}

func encodeMultipartBody(fields map[string]any) apiclient.RawBody {
	var body bytes.Buffer
	writer := multipart.NewWriter(&body)
	for _, name := range slices.Sorted(maps.Keys(fields)) {
		lo.Must0(writer.WriteField(name, fmt.Sprint(fields[name])))
	}
	lo.Must0(writer.Close())
	return apiclient.RawBody{ContentType: writer.FormDataContentType(), Content: body.Bytes()}
}

func (g *requestGenerator) generateValue(name string, schema *openapi3.Schema) any {
	g.valueCount++
	if g.valueCount == g.invalidValueNumber {
		return lo.SampleBy(invalidValues, g.random.IntN)
	}
	return g.generateValidValue(name, schema)
}

func (g *requestGenerator) generateValidValue(name string, schema *openapi3.Schema) any {
	switch {
	case len(schema.AllOf) == 1:
		return g.generateValidValue(name, schema.AllOf[0].Value)
	case schema.Type.Is(openapi3.TypeArray):
		return g.generateArray(name, schema)
	case len(g.fixtureValues[name]) > 0:
		return lo.SampleBy(g.fixtureValues[name], g.random.IntN)
	case len(schema.Enum) > 0:
		return lo.SampleBy(schema.Enum, g.random.IntN)
	case schema.Type.Is(openapi3.TypeBoolean):
		return g.generateBoolean()
	case schema.Type.Is(openapi3.TypeInteger):
		minimum := lo.FromPtr(schema.Min)
		return int(g.generateNumber(minimum, lo.FromPtrOr(schema.Max, minimum+defaultNumberRange)))
	case schema.Type.Is(openapi3.TypeNumber):
		return g.generateNumber(lo.FromPtr(schema.Min), lo.FromPtr(schema.Max))
	case schema.Type.Is(openapi3.TypeString):
		return g.generateString(schema)
	default:
		return g.generateObject(schema)
	}
}

func (g *requestGenerator) generateObject(schema *openapi3.Schema) map[string]any {
	object := map[string]any{}
	for _, part := range schema.AllOf {
		maps.Copy(object, g.generateObject(part.Value))
	}
	for _, name := range slices.Sorted(maps.Keys(schema.Properties)) {
		if slices.Contains(schema.Required, name) || g.generateBoolean() {
			object[name] = g.generateValue(name, schema.Properties[name].Value)
		}
	}
	return object
}

func (g *requestGenerator) generateArray(name string, schema *openapi3.Schema) []any {
	itemCount := int(g.generateNumber(float64(schema.MinItems), maxGeneratedItemCount))
	items := lo.Times(itemCount, func(int) any { return g.generateValue(name, schema.Items.Value) })
	if schema.UniqueItems {
		return lo.UniqBy(items, func(item any) string { return fmt.Sprint(item) })
	}
	return items
}

func (g *requestGenerator) generateString(schema *openapi3.Schema) string {
	switch schema.Format {
	case "uuid":
		return uuid.NewString()
	case "date":
		return servertest.StartTime.AddDate(0, -g.random.IntN(240), 0).Format(time.DateOnly)
	case "date-time":
		return servertest.StartTime.AddDate(0, 0, g.random.IntN(400)).Format(time.RFC3339)
	default:
		length := g.generateNumber(float64(schema.MinLength), float64(lo.FromPtrOr(schema.MaxLength, defaultMaxLength)))
		return string(lo.Times(int(length), func(int) rune { return lo.SampleBy(textCharacters, g.random.IntN) }))
	}
}

// generateNumber returns each limit as often as a value between them.
func (g *requestGenerator) generateNumber(minimum, maximum float64) float64 {
	return lo.SampleBy([]float64{minimum, maximum, minimum + g.random.Float64()*(maximum-minimum)}, g.random.IntN)
}

func (g *requestGenerator) generateBoolean() bool {
	return g.random.IntN(2) == 0
}

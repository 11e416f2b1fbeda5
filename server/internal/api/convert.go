// Package api holds the types and the server interface generated from openapi.yaml.
package api

// ConvertStrings converts between text arrays and the API's enum arrays. The result is never nil,
// so it encodes as an empty array in both JSON and SQL.
func ConvertStrings[To, From ~string](values []From) []To {
	converted := make([]To, len(values))
	for index, value := range values {
		converted[index] = To(value)
	}
	return converted
}

package validation

import (
	"reflect"
	"strings"
	"time"
	"unicode/utf8"

	"golang.org/x/text/unicode/norm"

	"zanat/server/internal/apierror"
)

// normalizeValue normalizes every string and time reachable from value, and turns each omitted
// array into an empty one, which SQL does not read as NULL.
func normalizeValue(value reflect.Value, fieldName string) error {
	switch value.Kind() {
	case reflect.String:
		return normalizeString(value, fieldName)
	case reflect.Pointer:
		return normalizeValue(value.Elem(), fieldName)
	case reflect.Slice:
		if value.IsNil() {
			value.Set(reflect.MakeSlice(value.Type(), 0, 0))
		}
		for index := range value.Len() {
			if err := normalizeValue(value.Index(index), fieldName); err != nil {
				return err
			}
		}
	case reflect.Struct:
		return normalizeStruct(value)
	default:
	}
	return nil
}

func normalizeStruct(value reflect.Value) error {
	// Go decodes a time with the offset +24:00 but refuses to encode it.
	if instant, isTime := reflect.TypeAssert[time.Time](value); isTime {
		value.Set(reflect.ValueOf(instant.UTC()))
		return nil
	}
	for field, fieldValue := range value.Fields() {
		if !field.IsExported() {
			continue
		}
		if err := normalizeValue(fieldValue, getJSONName(field)); err != nil {
			return err
		}
	}
	return nil
}

// normalizeString refuses text that PostgreSQL cannot store, which would otherwise fail later with
// a 500 that the app's outbox retries forever.
func normalizeString(value reflect.Value, fieldName string) error {
	text := value.String()
	if strings.ContainsRune(text, 0) {
		return apierror.NewInvalidField(fieldName, "no_nul_character")
	}
	if !utf8.ValidString(text) {
		return apierror.NewInvalidField(fieldName, "utf8")
	}
	text = strings.ReplaceAll(text, "\r\n", "\n")
	value.SetString(norm.NFC.String(strings.TrimSpace(text)))
	return nil
}

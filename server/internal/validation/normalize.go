package validation

import (
	"reflect"
	"strings"
	"time"
	"unicode/utf8"

	"zanat/server/internal/apierror"
)

// normalizeValue normalizes every string and time reachable from value, and turns each omitted
// array into an empty one, which SQL does not read as NULL. field is the struct field that holds value.
func normalizeValue(value reflect.Value, field reflect.StructField) error {
	switch value.Kind() {
	case reflect.String:
		return normalizeString(value, field)
	case reflect.Pointer:
		return normalizeValue(value.Elem(), field)
	case reflect.Slice:
		if value.IsNil() {
			value.Set(reflect.MakeSlice(value.Type(), 0, 0))
		}
		for index := range value.Len() {
			if err := normalizeValue(value.Index(index), field); err != nil {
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
		if err := normalizeValue(fieldValue, field); err != nil {
			return err
		}
	}
	return nil
}

// normalizeString refuses text that PostgreSQL cannot store, which would otherwise fail later with
// a 500 that the app's outbox retries forever. The tag normalize:"line" collapses all white space.
func normalizeString(value reflect.Value, field reflect.StructField) error {
	text := value.String()
	if strings.ContainsRune(text, 0) {
		return apierror.NewInvalidField(getJSONName(field), "no_nul_character")
	}
	if !utf8.ValidString(text) {
		return apierror.NewInvalidField(getJSONName(field), "utf8")
	}
	text = NormalizeText(text)
	if field.Tag.Get("normalize") == "line" {
		text = strings.Join(strings.Fields(text), " ")
	}
	value.SetString(text)
	return nil
}

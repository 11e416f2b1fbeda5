// Package validation normalizes and checks input against the tags that openapi.yaml generates.
package validation

import (
	"errors"
	"fmt"
	"reflect"
	"regexp"
	"strings"

	"github.com/go-playground/validator/v10"
	"github.com/samber/lo"

	"zanat/server/internal/api"
	"zanat/server/internal/apierror"
	"zanat/server/referencedata"
)

var (
	albanianMobilePattern = regexp.MustCompile(`^\+3556[0-9]{8}$`)
	// Matches the Go names, such as "SaveJobRequestObject.Body.", that precede a JSON path.
	goNamespacePattern = regexp.MustCompile(`^\w+\.([A-Z]\w*\.)*`)
	validate           = newValidator()
)

func newValidator() *validator.Validate {
	instance := validator.New(validator.WithRequiredStructEnabled())
	instance.RegisterTagNameFunc(getJSONName)
	instance.RegisterAlias("city_id", fmt.Sprintf("min=1,max=%d", len(referencedata.Cities)))
	instance.RegisterAlias("trade_id", fmt.Sprintf("min=1,max=%d", len(referencedata.Trades)))
	instance.RegisterAlias("pay", "min=10000,max=2000000")
	lo.Must0(instance.RegisterValidation("albanian_mobile", func(field validator.FieldLevel) bool {
		return albanianMobilePattern.MatchString(field.Field().String())
	}))
	return instance
}

// CheckInput trims and normalizes every string in the struct that pointer refers to, then checks
// the struct's validate tags.
func CheckInput(pointer any) error {
	if err := normalizeValue(reflect.ValueOf(pointer), reflect.StructField{}); err != nil {
		return err
	}
	var violations validator.ValidationErrors
	if err := validate.Struct(pointer); !errors.As(err, &violations) {
		return err
	}
	fieldErrors := make([]api.FieldError, len(violations))
	for index, violation := range violations {
		fieldErrors[index] = api.FieldError{
			Field: goNamespacePattern.ReplaceAllString(violation.Namespace(), ""),
			Rule:  formatRule(violation),
		}
	}
	return apierror.JoinFieldErrors(fieldErrors)
}

func formatRule(violation validator.FieldError) string {
	if violation.ActualTag() == "validateFn" {
		return "enum"
	}
	return strings.TrimSuffix(violation.ActualTag()+"="+violation.Param(), "=")
}

func getJSONName(field reflect.StructField) string {
	name, _, _ := strings.Cut(field.Tag.Get("json"), ",")
	return name
}

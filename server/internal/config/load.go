package config

import (
	"errors"
	"fmt"
	"maps"
	"reflect"
	"slices"
	"strings"

	"github.com/caarlos0/env/v11"
	"github.com/go-playground/validator/v10"
	"github.com/samber/lo"
)

// Load reads Settings from environment. The error names the variables that are missing or invalid.
func Load[Settings any](environment map[string]string) (Settings, error) {
	settings, err := parseSettings[Settings](environment)
	if err != nil {
		return settings, describeParseErrors[Settings](environment)
	}
	return settings, validateSettings(settings)
}

// parseSettings ignores white space around a value and around each item of a list.
func parseSettings[Settings any](environment map[string]string) (Settings, error) {
	parseString := func(value string) (any, error) { return strings.TrimSpace(value), nil }
	return env.ParseAsWithOptions[Settings](env.Options{
		Environment: lo.MapValues(environment, func(value, _ string) string { return strings.TrimSpace(value) }),
		FuncMap:     map[reflect.Type]env.ParserFunc{reflect.TypeFor[string](): parseString},
	})
}

// describeParseErrors parses each variable alone, because env's error names only the struct field.
func describeParseErrors[Settings any](environment map[string]string) error {
	var errs []error
	for _, name := range slices.Sorted(maps.Keys(environment)) {
		if _, err := parseSettings[Settings](map[string]string{name: environment[name]}); err != nil {
			errs = append(errs, fmt.Errorf("environment variable %s is invalid: %w", name, err))
		}
	}
	return errors.Join(errs...)
}

func validateSettings(settings any) error {
	validate := validator.New()
	validate.RegisterTagNameFunc(func(field reflect.StructField) string { return field.Tag.Get("env") })

	var violations validator.ValidationErrors
	if err := validate.Struct(settings); !errors.As(err, &violations) {
		return err
	}
	errs := make([]error, len(violations))
	for index, violation := range violations {
		rule := violation.Tag()
		if violation.Param() != "" {
			rule += "=" + violation.Param()
		}
		errs[index] = fmt.Errorf("environment variable %s violates the rule %q", violation.Field(), rule)
	}
	return errors.Join(errs...)
}

package config_test

import (
	"maps"
	"strings"
	"testing"

	"github.com/stretchr/testify/require"

	"zanat/server/internal/config"
)

func loadServerSettings(overrides map[string]string) (config.Server, error) {
	environment := map[string]string{
		"DATABASE_URL":     "postgres://zanat@localhost/zanat",
		"JWT_SECRET":       strings.Repeat("a", 32),
		"PUBLIC_URL":       "https://zanat.example",
		"OPERATOR_NAME":    "Puna sh.p.k.",
		"OPERATOR_EMAIL":   "info@puna.example",
		"SMS_DAILY_BUDGET": "500",
		"TRUSTED_PROXIES":  "10.0.0.0/8,127.0.0.1/32",
	}
	maps.Copy(environment, overrides)
	return config.Load[config.Server](environment)
}

func TestWhiteSpaceAroundValuesIsIgnored(t *testing.T) {
	t.Parallel()
	expected, err := loadServerSettings(nil)
	require.NoError(t, err)

	actual, err := loadServerSettings(map[string]string{
		"PUBLIC_URL":       " https://zanat.example\r",
		"SMS_DAILY_BUDGET": "500\u00a0",
		"TRUSTED_PROXIES":  "10.0.0.0/8, 127.0.0.1/32",
		"FFMPEG_PATH":      " ",
	})

	require.NoError(t, err)
	require.Equal(t, expected, actual)
}

func TestErrorNamesInvalidVariable(t *testing.T) {
	t.Parallel()
	valueByName := map[string]string{
		"SMS_DAILY_BUDGET": "10,000",
		"PUBLIC_URL":       "zanat.example",
		"OPERATOR_NAME":    " ",
		"TRUSTED_PROXIES":  "127.0.0.1",
	}

	for name, value := range valueByName {
		_, err := loadServerSettings(map[string]string{name: value})

		require.ErrorContains(t, err, "environment variable "+name)
	}
}

func TestTrailingSlashOfPublicURLIsIgnored(t *testing.T) {
	t.Parallel()
	website := config.Website{PublicURL: "https://zanat.example/"}

	require.Equal(t, "https://zanat.example/terms", website.BuildURL("/terms"))
}

func TestHTTPSIsRecognizedInAnyCase(t *testing.T) {
	t.Parallel()

	require.True(t, config.Website{PublicURL: "Https://zanat.example"}.UsesHTTPS())
}

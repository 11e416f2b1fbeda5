// Package devconfig provides the settings and the databases that development and tests run on.
package devconfig

import (
	"maps"
	"os"

	"github.com/caarlos0/env/v11"
)

// DefaultDatabaseURL applies when DATABASE_URL is not set.
const DefaultDatabaseURL = "postgres://postgres@localhost:5432/zanat_dev"

// GetEnvironment returns the process environment over the development defaults.
func GetEnvironment() map[string]string {
	environment := map[string]string{
		"DATABASE_URL":            DefaultDatabaseURL,
		"JWT_SECRET":              "development-secret-that-production-never-uses",
		"MEDIA_BUCKET_URL":        "file://./.media",
		"METRICS_ADDRESS":         "127.0.0.1:0",
		"PUBLIC_URL":              "http://localhost:8080",
		"OPERATOR_NAME":           "Zanat Development",
		"OPERATOR_EMAIL":          "contact@zanat.example",
		"SMS_HOURLY_LIMIT_PER_IP": "1000000",
		"SMS_DAILY_BUDGET":        "1000000",
	}
	maps.Copy(environment, env.ToMap(os.Environ()))
	return environment
}

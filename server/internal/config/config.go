// Package config declares the server's settings and reads them from the environment.
package config

import (
	"strings"
)

// Database holds the settings of commands that only open PostgreSQL.
type Database struct {
	URL string `env:"DATABASE_URL" validate:"required"`
}

// Media holds the settings of photo and video storage.
type Media struct {
	BucketURL   string `env:"MEDIA_BUCKET_URL" envDefault:"file://./media"`
	FFmpegPath  string `env:"FFMPEG_PATH" envDefault:"ffmpeg"`
	FFprobePath string `env:"FFPROBE_PATH" envDefault:"ffprobe"`
}

// Website holds what the web pages and emails say about this installation.
type Website struct {
	PublicURL     string `env:"PUBLIC_URL" validate:"required,http_url"`
	OperatorName  string `env:"OPERATOR_NAME" validate:"required"`
	OperatorEmail string `env:"OPERATOR_EMAIL" validate:"required,email"`
	PlayStoreURL  string `env:"PLAY_STORE_URL" validate:"omitempty,http_url"`
	AppStoreURL   string `env:"APP_STORE_URL" validate:"omitempty,http_url"`
}

// BuildURL returns the public URL of path, which starts with a slash.
func (w Website) BuildURL(path string) string {
	return strings.TrimRight(w.PublicURL, "/") + path
}

// UsesHTTPS reports whether browsers reach the server over TLS.
func (w Website) UsesHTTPS() bool {
	return strings.HasPrefix(strings.ToLower(w.PublicURL), "https:")
}

// Server holds the settings that app.New needs.
type Server struct {
	Database            Database
	Media               Media
	Website             Website
	HTTPAddress         string   `env:"HTTP_ADDRESS" envDefault:":8080"`
	MetricsAddress      string   `env:"METRICS_ADDRESS" envDefault:"127.0.0.1:9464"`
	JWTSecret           string   `env:"JWT_SECRET" validate:"required,min=32"`
	TrustedProxies      []string `env:"TRUSTED_PROXIES" validate:"dive,cidr"`
	SmsHourlyLimitPerIP int      `env:"SMS_HOURLY_LIMIT_PER_IP" envDefault:"60" validate:"min=1"`
	SmsDailyBudget      int      `env:"SMS_DAILY_BUDGET" envDefault:"10000" validate:"min=1"`
}

// Kannel holds the settings of the SMS gateway.
type Kannel struct {
	URL      string `env:"KANNEL_URL" validate:"required,http_url"`
	Username string `env:"KANNEL_USERNAME" validate:"required"`
	Password string `env:"KANNEL_PASSWORD" validate:"required"`
	Sender   string `env:"KANNEL_SENDER" envDefault:"Zanat"`
}

// SMTP holds the settings of the mail relay.
type SMTP struct {
	Host     string `env:"SMTP_HOST" validate:"required"`
	Port     int    `env:"SMTP_PORT" envDefault:"587" validate:"min=1,max=65535"`
	Security string `env:"SMTP_SECURITY" envDefault:"starttls" validate:"oneof=starttls tls none"`
	Username string `env:"SMTP_USERNAME"`
	Password string `env:"SMTP_PASSWORD" validate:"required_with=Username"`
	Sender   string `env:"SMTP_SENDER" validate:"required,email"`
}

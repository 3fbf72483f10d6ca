// Package config reads the server's settings from environment variables.
package config

import (
	"fmt"
	"log/slog"
	"time"

	"github.com/caarlos0/env/v11"
)

const (
	minSecretLength        = 32
	minSecretDistinctBytes = 12
)

// Config holds every setting. docs/operating.md describes them.
type Config struct {
	Port           int        `env:"PORT" envDefault:"8080"`
	LogLevel       slog.Level `env:"LOG_LEVEL" envDefault:"info"`
	TrustedProxies []string   `env:"TRUSTED_PROXIES"`
	SecretKey      string     `env:"SECRET_KEY,notEmpty"`

	DatabaseURL      string `env:"DATABASE_URL,notEmpty"`
	DatabasePoolSize int    `env:"DATABASE_POOL_SIZE" envDefault:"16"`

	RedisURL       string `env:"REDIS_URL,notEmpty"`
	RedisNamespace string `env:"REDIS_NAMESPACE" envDefault:"spindrift"`

	// MediaDirectory is validated by media.CheckDirectory.
	MediaDirectory string `env:"MEDIA_DIRECTORY"`

	SignInCodesPerEmail int `env:"SIGN_IN_CODES_PER_EMAIL" envDefault:"10"`
	SignInCodesPerIP    int `env:"SIGN_IN_CODES_PER_IP" envDefault:"100"`
	CrewJoinsPerIP      int `env:"CREW_JOINS_PER_IP" envDefault:"300"`
	WritesPerUser       int `env:"WRITES_PER_USER" envDefault:"3000"`

	AppleClientIDs  []string `env:"APPLE_CLIENT_IDS"`
	GoogleClientIDs []string `env:"GOOGLE_CLIENT_IDS"`

	Apple       Apple       `envPrefix:"APPLE_"`
	SMTP        SMTP        `envPrefix:"SMTP_"`
	Forecast    Forecast    `envPrefix:"FORECAST_"`
	PushGateway PushGateway `envPrefix:"PUSH_GATEWAY_"`
}

// Apple holds the key for the Sign in with Apple REST API. socialsignin.NewAppleClient validates it.
type Apple struct {
	TeamID string `env:"TEAM_ID"`
	KeyID  string `env:"KEY_ID"`
	// PrivateKey is the content of the file.
	PrivateKey string `env:"PRIVATE_KEY_FILE,file"`
}

// SMTP holds the settings of the mail relay. mail.NewSMTPSender validates them.
type SMTP struct {
	Host     string `env:"HOST"`
	Port     int    `env:"PORT" envDefault:"587"`
	Username string `env:"USERNAME"`
	Password string `env:"PASSWORD"`
	From     string `env:"FROM"`
}

// Forecast holds the settings of the operator's feed. conditions.NewFeedClient validates them.
type Forecast struct {
	URL     string        `env:"URL"`
	Token   string        `env:"TOKEN"`
	Timeout time.Duration `env:"TIMEOUT" envDefault:"8s"`
}

// PushGateway holds the settings of the operator's gateway. push.NewGatewayClient validates them.
type PushGateway struct {
	URL   string `env:"URL"`
	Token string `env:"TOKEN"`
}

// Parse builds a Config from environment variables and validates it.
func Parse(environment map[string]string) (Config, error) {
	config, err := env.ParseAsWithOptions[Config](env.Options{Environment: environment})
	if err != nil {
		return Config{}, fmt.Errorf("parse configuration: %w", err)
	}
	if isWeakSecret(config.SecretKey) {
		return Config{}, fmt.Errorf(
			"SECRET_KEY must have at least %d random characters; generate it with `openssl rand -base64 48`",
			minSecretLength)
	}
	if config.DatabasePoolSize < 2 {
		return Config{}, fmt.Errorf("DATABASE_POOL_SIZE must be at least 2, but is %d", config.DatabasePoolSize)
	}
	return config, nil
}

func isWeakSecret(secret string) bool {
	distinctBytes := map[byte]bool{}
	for index := range len(secret) {
		distinctBytes[secret[index]] = true
	}
	return len(secret) < minSecretLength || len(distinctBytes) < minSecretDistinctBytes
}

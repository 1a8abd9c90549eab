package main

import (
	"fmt"
	"net/netip"

	"github.com/caarlos0/env/v11"
)

const minJWTSecretBytes = 32

type config struct {
	DatabaseURL        string         `env:"DATABASE_URL,notEmpty"`
	JWTSecret          string         `env:"JWT_SECRET,notEmpty"`
	ListenAddress      string         `env:"LISTEN_ADDRESS" envDefault:":8080"`
	CORSAllowedOrigins []string       `env:"CORS_ALLOWED_ORIGINS"`
	TrustedProxies     []netip.Prefix `env:"TRUSTED_PROXIES"`
}

func parseConfig(environment map[string]string) (config, error) {
	parsed, err := env.ParseAsWithOptions[config](env.Options{Environment: environment})
	if err != nil {
		return config{}, err
	}
	if len(parsed.JWTSecret) < minJWTSecretBytes {
		return config{}, fmt.Errorf("JWT_SECRET has %d bytes, expected at least %d", len(parsed.JWTSecret), minJWTSecretBytes)
	}
	return parsed, nil
}

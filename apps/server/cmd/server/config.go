package main

import (
	"cmp"
	"context"
	"errors"
	"fmt"
	"net/netip"

	"github.com/caarlos0/env/v11"

	"gravelnote/server/internal/store"
)

// config holds the settings that .env.example describes.
type config struct {
	DatabaseURL       string   `env:"DATABASE_URL"`
	Host              string   `env:"HOST"`
	Port              uint16   `env:"PORT" envDefault:"8080"`
	MediaDirectory    string   `env:"MEDIA_DIRECTORY" envDefault:"media"`
	AllowedOrigins    []string `env:"CORS_ALLOWED_ORIGINS"`
	TrustedProxyCIDRs []string `env:"TRUSTED_PROXY_CIDRS"`
}

func loadConfig(environment map[string]string) (config, error) {
	loaded, err := env.ParseAsWithOptions[config](env.Options{Environment: environment})
	if err != nil {
		return loaded, err
	}
	loaded.DatabaseURL = cmp.Or(loaded.DatabaseURL, store.DefaultDatabaseURL)
	for _, cidr := range loaded.TrustedProxyCIDRs {
		if _, err := netip.ParsePrefix(cidr); err != nil {
			return loaded, fmt.Errorf("TRUSTED_PROXY_CIDRS must hold ranges such as 10.0.0.0/8, got %q", cidr)
		}
	}
	return loaded, nil
}

// withDatabase opens and migrates the configured database for the duration of use.
func withDatabase(ctx context.Context, config config, use func(*store.Store) error) error {
	database, err := store.Open(ctx, config.DatabaseURL)
	if err != nil {
		return err
	}
	return errors.Join(use(database), database.Close())
}

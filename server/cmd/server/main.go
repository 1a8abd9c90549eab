// Command server runs the Tallyberry API. docs/server.md describes its configuration.
package main

import (
	"context"
	"fmt"
	"log/slog"
	"net"
	"os"
	"os/signal"
	"syscall"
	"time"

	"github.com/caarlos0/env/v11"

	"tallyberry/server/internal/app"
)

const bcryptCost = 12

func main() {
	configureGarbageCollector()
	logger := slog.New(slog.NewJSONHandler(os.Stdout, nil))
	if err := runServer(logger); err != nil {
		fmt.Fprintln(os.Stderr, "server:", err)
		os.Exit(1)
	}
}

func runServer(logger *slog.Logger) error {
	ctx, stop := signal.NotifyContext(context.Background(), os.Interrupt, syscall.SIGTERM)
	defer stop()
	// Restoring the default handlers lets a second signal end the process at once.
	context.AfterFunc(ctx, stop)

	config, err := parseConfig(env.ToMap(os.Environ()))
	if err != nil {
		return err
	}
	listener, err := new(net.ListenConfig).Listen(ctx, "tcp", config.ListenAddress)
	if err != nil {
		return err
	}
	return app.Run(ctx, listener, app.Options{
		DatabaseURL:        config.DatabaseURL,
		JWTSecret:          []byte(config.JWTSecret),
		CORSAllowedOrigins: config.CORSAllowedOrigins,
		TrustedProxies:     config.TrustedProxies,
		BcryptCost:         bcryptCost,
		Now:                time.Now,
		Logger:             logger,
	})
}

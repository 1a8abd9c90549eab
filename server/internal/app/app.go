// Package app connects the server's packages and runs them. The command and the integration tests share it.
package app

import (
	"context"
	"log/slog"
	"net"
	"net/http"
	"net/netip"
	"sync"
	"time"

	"tallyberry/server/internal/auth"
	"tallyberry/server/internal/family"
	"tallyberry/server/internal/httpapi"
	"tallyberry/server/internal/postgres"
	"tallyberry/server/internal/syncer"
)

const (
	readHeaderTimeout = 10 * time.Second
	readTimeout       = 20 * time.Second
	writeTimeout      = httpapi.RequestTimeout + 20*time.Second
	idleTimeout       = 2 * time.Minute
	shutdownTimeout   = 20 * time.Second
	maxHeaderBytes    = 16 << 10
)

// Options holds the settings and dependencies of a server.
type Options struct {
	DatabaseURL        string
	JWTSecret          []byte
	CORSAllowedOrigins []string
	TrustedProxies     []netip.Prefix
	BcryptCost         int
	// Now is the clock of sessions and throttles.
	Now    func() time.Time
	Logger *slog.Logger
}

// Run migrates the database and serves the API on listener. When ctx ends, it releases long polls, waits for running
// requests and returns.
func Run(ctx context.Context, listener net.Listener, options Options) error {
	store, err := postgres.Open(ctx, options.DatabaseURL)
	if err != nil {
		return err
	}
	defer store.Close()

	notifier := postgres.NewNotifier(store, options.Logger)
	services, err := newServices(ctx, store, notifier, options)
	if err != nil {
		return err
	}
	handler, err := httpapi.NewHandler(services, httpapi.Options{
		Logger: options.Logger, CORSAllowedOrigins: options.CORSAllowedOrigins, TrustedProxies: options.TrustedProxies,
	})
	if err != nil {
		return err
	}

	var workers sync.WaitGroup
	defer workers.Wait()
	workerContext, stopWorkers := context.WithCancel(ctx)
	defer stopWorkers()
	workers.Go(func() { notifier.Listen(workerContext) })
	workers.Go(func() { services.Auth.RunSessionCleanup(workerContext) })

	return serveHTTP(ctx, listener, handler, options.Logger)
}

func newServices(
	ctx context.Context, store *postgres.Store, notifier *postgres.Notifier, options Options,
) (httpapi.Services, error) {
	authService, err := auth.NewService(store, notifier, auth.Options{
		JWTSecret: options.JWTSecret, BcryptCost: options.BcryptCost, Now: options.Now, Logger: options.Logger,
	})
	if err != nil {
		return httpapi.Services{}, err
	}
	syncService, err := syncer.NewService(store, notifier, options.Logger, ctx.Done())
	if err != nil {
		return httpapi.Services{}, err
	}
	return httpapi.Services{
		Auth:         authService,
		Family:       family.NewService(store, notifier, options.Now),
		Sync:         syncService,
		PingDatabase: store.Ping,
	}, nil
}

func serveHTTP(ctx context.Context, listener net.Listener, handler http.Handler, logger *slog.Logger) error {
	server := &http.Server{
		Handler:           handler,
		ReadHeaderTimeout: readHeaderTimeout,
		ReadTimeout:       readTimeout,
		WriteTimeout:      writeTimeout,
		IdleTimeout:       idleTimeout,
		MaxHeaderBytes:    maxHeaderBytes,
		ErrorLog:          slog.NewLogLogger(logger.Handler(), slog.LevelWarn),
	}
	serveErrors := make(chan error, 1)
	go func() { serveErrors <- server.Serve(listener) }()
	logger.InfoContext(ctx, "listening", "address", listener.Addr().String())

	select {
	case err := <-serveErrors:
		return err
	case <-ctx.Done():
	}
	logger.InfoContext(ctx, "shutting down")
	shutdownContext, cancel := context.WithTimeout(context.WithoutCancel(ctx), shutdownTimeout)
	defer cancel()
	return server.Shutdown(shutdownContext)
}

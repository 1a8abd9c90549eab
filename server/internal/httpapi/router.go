// Package httpapi serves the routes of the OpenAPI document.
package httpapi

import (
	"context"
	"log/slog"
	"net/http"
	"net/netip"

	"github.com/go-chi/chi/v5"
	"github.com/go-chi/chi/v5/middleware"
	"github.com/klauspost/compress/gzhttp"

	"tallyberry/server/api"
	"tallyberry/server/internal/auth"
	"tallyberry/server/internal/family"
	"tallyberry/server/internal/problem"
	"tallyberry/server/internal/syncer"
)

// minCompressedBytes leaves the response to a typical push or live update uncompressed.
const minCompressedBytes = 4096

// Services are what the handlers call.
type Services struct {
	Auth         *auth.Service
	Family       *family.Service
	Sync         *syncer.Service
	PingDatabase func(context.Context) error
}

// Options configures the middleware.
type Options struct {
	Logger *slog.Logger
	// CORSAllowedOrigins turns CORS on if it is not empty.
	CORSAllowedOrigins []string
	// TrustedProxies are the peers whose X-Forwarded-For header is used.
	TrustedProxies []netip.Prefix
}

// handlers implements [api.StrictServerInterface].
type handlers struct {
	Services
}

// NewHandler returns the handler of the whole API.
func NewHandler(services Services, options Options) (http.Handler, error) {
	contract, err := newContract(services.Auth)
	if err != nil {
		return nil, err
	}
	compress, err := gzhttp.NewWrapper(gzhttp.MinSize(minCompressedBytes), gzhttp.EnableZstd(false))
	if err != nil {
		return nil, err
	}

	router := chi.NewRouter()
	router.Use(logRequests(options.Logger), recoverPanics, limitDuration)
	router.Use(middleware.SetHeader("Cache-Control", "no-store"))
	if len(options.CORSAllowedOrigins) > 0 {
		router.Use(allowOrigins(options.CORSAllowedOrigins))
	}
	router.Use(resolveClientAddress(options.TrustedProxies), normalizeQuery)
	router.NotFound(respondWithError(problem.New(api.ErrorCodeNotFound, "no route has this path")))
	router.MethodNotAllowed(respondWithError(problem.New(api.ErrorCodeMethodNotAllowed, "the route has no such method")))

	server := api.NewStrictHandlerWithOptions(handlers{services}, nil, api.StrictHTTPServerOptions{
		RequestErrorHandlerFunc:  writeError,
		ResponseErrorHandlerFunc: writeError,
	})
	return compress(api.HandlerWithOptions(server, api.ChiServerOptions{
		BaseRouter:       router,
		Middlewares:      []api.MiddlewareFunc{limitSignUps(), contract.authenticateRequests, contract.validateRequests},
		ErrorHandlerFunc: writeParameterError,
	})), nil
}

package httpapi

import (
	"context"
	"fmt"
	"net/http"
	"net/netip"
	"runtime/debug"
	"time"

	"github.com/go-chi/chi/v5"
	"github.com/go-chi/chi/v5/middleware"
	"github.com/go-chi/cors"
	"github.com/go-chi/httprate"

	"tallyberry/server/api"
	"tallyberry/server/internal/problem"
)

const (
	// RequestTimeout bounds the work of one request. It exceeds the longest long poll by 10 seconds.
	RequestTimeout = 25 * time.Second

	signUpsPerHour  = 600
	preflightMaxAge = 2 * time.Hour
)

func limitDuration(next http.Handler) http.Handler {
	return http.HandlerFunc(func(w http.ResponseWriter, r *http.Request) {
		ctx, cancel := context.WithTimeout(r.Context(), RequestTimeout)
		defer cancel()
		next.ServeHTTP(w, r.WithContext(ctx))
	})
}

func recoverPanics(next http.Handler) http.Handler {
	return http.HandlerFunc(func(w http.ResponseWriter, r *http.Request) {
		defer func() {
			if value := recover(); value != nil {
				writeError(w, r, fmt.Errorf("panic: %v\n%s", value, debug.Stack()))
			}
		}()
		next.ServeHTTP(w, r)
	})
}

func allowOrigins(origins []string) func(http.Handler) http.Handler {
	return cors.Handler(cors.Options{
		AllowedOrigins: origins,
		AllowedMethods: []string{http.MethodGet, http.MethodPost, http.MethodPatch, http.MethodDelete},
		AllowedHeaders: []string{"Authorization", "Content-Type"},
		ExposedHeaders: []string{"Renewed-Token", "Retry-After", requestIDHeader},
		MaxAge:         int(preflightMaxAge.Seconds()),
	})
}

func resolveClientAddress(trustedProxies []netip.Prefix) func(http.Handler) http.Handler {
	if len(trustedProxies) == 0 {
		return middleware.ClientIPFromRemoteAddr
	}
	prefixes := make([]string, len(trustedProxies))
	for index, prefix := range trustedProxies {
		prefixes[index] = prefix.String()
	}
	return middleware.ClientIPFromXFF(prefixes...)
}

func limitSignUps() func(http.Handler) http.Handler {
	limit := httprate.LimitBy(signUpsPerHour, time.Hour,
		func(r *http.Request) (string, error) { return getClientAddress(r.Context()), nil },
		httprate.WithResponseHeaders(httprate.ResponseHeaders{RetryAfter: "Retry-After"}),
		httprate.WithLimitHandler(respondWithError(problem.New(api.ErrorCodeRateLimited, "too many sign-ups"))),
	)
	return middleware.Maybe(limit, func(r *http.Request) bool { return getRoutePattern(r) == "/auth/signup" })
}

// getClientAddress returns the client's IPv4 address or IPv6 /64 prefix.
func getClientAddress(ctx context.Context) string {
	return httprate.CanonicalizeIP(middleware.GetClientIP(ctx))
}

// getRoutePattern returns the matched path of the OpenAPI document, or "" if there is none.
func getRoutePattern(r *http.Request) string {
	return chi.RouteContext(r.Context()).RoutePattern()
}

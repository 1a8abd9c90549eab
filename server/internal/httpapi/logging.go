package httpapi

import (
	"context"
	"log/slog"
	"net/http"
	"time"

	"github.com/go-chi/chi/v5/middleware"
	"github.com/google/uuid"
)

const requestIDHeader = "X-Request-Id"

type logAttributesKey struct{}

// logRequests writes one entry per request. It logs the route pattern instead of the URL, and no header or body, so
// that an entry holds no secret or name.
func logRequests(logger *slog.Logger) func(http.Handler) http.Handler {
	return func(next http.Handler) http.Handler {
		return http.HandlerFunc(func(w http.ResponseWriter, r *http.Request) {
			startedAt := time.Now()
			requestID := uuid.NewString()
			w.Header().Set(requestIDHeader, requestID)
			attributes := []slog.Attr{slog.String("request_id", requestID)}
			ctx := context.WithValue(r.Context(), logAttributesKey{}, &attributes)
			recorder := middleware.NewWrapResponseWriter(w, r.ProtoMajor)

			next.ServeHTTP(recorder, r.WithContext(ctx))

			level := slog.LevelInfo
			if recorder.Status() >= http.StatusInternalServerError {
				level = slog.LevelError
			}
			logger.LogAttrs(ctx, level, "request", append(attributes,
				slog.String("method", r.Method),
				slog.String("route", getRoutePattern(r)),
				slog.Int("status", recorder.Status()),
				slog.Int64("duration_ms", time.Since(startedAt).Milliseconds()),
			)...)
		})
	}
}

// addLogAttribute adds a field to the log entry of the current request.
func addLogAttribute(ctx context.Context, key, value string) {
	attributes := ctx.Value(logAttributesKey{}).(*[]slog.Attr)
	*attributes = append(*attributes, slog.String(key, value))
}

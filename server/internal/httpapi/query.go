package httpapi

import (
	"maps"
	"net/http"
	"strings"
	"time"
)

// isoLayouts are the ISO 8601 forms of `since`. One with seconds also accepts a fraction.
var isoLayouts = []string{
	time.RFC3339,
	"2006-01-02T15:04:05Z0700",
	"2006-01-02T15:04:05Z07",
	"2006-01-02T15:04:05",
	"2006-01-02T15:04Z07:00",
	"2006-01-02T15:04",
	"20060102T150405Z0700",
	time.DateOnly,
}

// normalizeQuery removes empty parameters and converts `since` to RFC 3339, before the generated router parses them.
func normalizeQuery(next http.Handler) http.Handler {
	return http.HandlerFunc(func(w http.ResponseWriter, r *http.Request) {
		query := r.URL.Query()
		maps.DeleteFunc(query, func(name string, _ []string) bool { return query.Get(name) == "" })
		if since, ok := parseISOTime(query.Get("since")); ok {
			query.Set("since", since.Format(time.RFC3339Nano))
		}
		r.URL.RawQuery = query.Encode()
		next.ServeHTTP(w, r)
	})
}

func parseISOTime(text string) (time.Time, bool) {
	if text == "" {
		return time.Time{}, false
	}
	// Query decoding turns the unescaped plus sign of an offset into a space.
	text = strings.ReplaceAll(strings.ToUpper(text), " ", "+")
	for _, layout := range isoLayouts {
		if parsed, err := time.Parse(layout, text); err == nil {
			return parsed, true
		}
	}
	return time.Time{}, false
}

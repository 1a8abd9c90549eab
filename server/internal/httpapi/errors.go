package httpapi

import (
	"context"
	"encoding/json"
	"errors"
	"math"
	"net/http"
	"strconv"

	"tallyberry/server/api"
	"tallyberry/server/internal/postgres"
	"tallyberry/server/internal/problem"
)

// statusClientClosedRequest is nginx's status for a request that its client canceled. Only the log shows it.
const statusClientClosedRequest = 499

// writeError responds with a problem document. The text of an error without a code is logged and not sent.
func writeError(w http.ResponseWriter, r *http.Request, err error) {
	ctx := r.Context()
	coded, hasCode := errors.AsType[*problem.Error](err)
	if !hasCode {
		addLogAttribute(ctx, "error", err.Error())
		if errors.Is(ctx.Err(), context.Canceled) {
			w.WriteHeader(statusClientClosedRequest)
			return
		}
		coded = classifyError(err)
	}
	addLogAttribute(ctx, "code", string(coded.Code))

	if coded.RetryAfter > 0 {
		w.Header().Set("Retry-After", strconv.Itoa(int(math.Ceil(coded.RetryAfter.Seconds()))))
	}
	if coded.Status() == http.StatusUnauthorized {
		w.Header().Set("WWW-Authenticate", "Bearer")
	}
	w.Header().Set("Content-Type", "application/problem+json")
	w.WriteHeader(coded.Status())
	err = json.NewEncoder(w).Encode(api.Problem{
		Type:   "about:blank",
		Title:  http.StatusText(coded.Status()),
		Status: coded.Status(),
		Code:   coded.Code,
		Detail: coded.Detail,
	})
	if err != nil {
		addLogAttribute(ctx, "write_error", err.Error())
	}
}

func classifyError(err error) *problem.Error {
	if errors.Is(err, context.DeadlineExceeded) || postgres.IsUnavailable(err) {
		return problem.New(api.ErrorCodeUnavailable, "the database is unavailable")
	}
	return problem.New(api.ErrorCodeInternalError, "the cause is logged under this response's %s", requestIDHeader)
}

// writeParameterError responds to a path or query parameter that the generated router could not parse.
func writeParameterError(w http.ResponseWriter, r *http.Request, err error) {
	name := "parameter"
	if formatError, ok := errors.AsType[*api.InvalidParamFormatError](err); ok {
		name = formatError.ParamName
	}
	writeError(w, r, problem.NewInvalidField(name, "has an invalid format"))
}

func respondWithError(err error) http.HandlerFunc {
	return func(w http.ResponseWriter, r *http.Request) { writeError(w, r, err) }
}

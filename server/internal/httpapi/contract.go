package httpapi

import (
	"bytes"
	"context"
	"errors"
	"io"
	"net/http"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/getkin/kin-openapi/openapi3filter"
	jwtrequest "github.com/golang-jwt/jwt/v5/request"

	"tallyberry/server/api"
	"tallyberry/server/internal/auth"
	"tallyberry/server/internal/problem"
	"tallyberry/server/internal/schema"
)

const maxBodyBytes = 1 << 20

type identityKey struct{}

// contract enforces the security requirements and schemas of the OpenAPI document on routed requests.
type contract struct {
	document *openapi3.T
	auth     *auth.Service
}

func newContract(authService *auth.Service) (*contract, error) {
	document, err := schema.LoadDocument()
	if err != nil {
		return nil, err
	}
	// Only the envelope of a push is validated here, so that a malformed change gets a result of its own.
	document.Components.Schemas["PushRequest"].Value.Properties["changes"].Value.Items = nil
	return &contract{document: document, auth: authService}, nil
}

// authenticateRequests requires a bearer token unless the operation declares `security: []`.
func (c *contract) authenticateRequests(next http.Handler) http.Handler {
	return http.HandlerFunc(func(w http.ResponseWriter, r *http.Request) {
		if security := c.findOperation(r).Security; security != nil && len(*security) == 0 {
			next.ServeHTTP(w, r)
			return
		}
		token, err := jwtrequest.BearerExtractor{}.ExtractToken(r)
		if err != nil {
			writeError(w, r, problem.ErrUnauthenticated)
			return
		}
		identity, err := c.auth.Authenticate(r.Context(), token)
		if err != nil {
			writeError(w, r, err)
			return
		}
		addLogAttribute(r.Context(), "parent_uid", identity.ParentUID.String())
		next.ServeHTTP(w, r.WithContext(context.WithValue(r.Context(), identityKey{}, identity)))
	})
}

// validateRequests checks the query and the body, and replaces the body with its normalized form.
func (c *contract) validateRequests(next http.Handler) http.Handler {
	return http.HandlerFunc(func(w http.ResponseWriter, r *http.Request) {
		operation := c.findOperation(r)
		if err := validateQuery(r, operation); err != nil {
			writeError(w, r, err)
			return
		}
		if operation.RequestBody != nil {
			body, err := readValidBody(w, r, operation.RequestBody.Value.Content.Get("application/json").Schema.Value)
			if err != nil {
				writeError(w, r, err)
				return
			}
			r.Body = io.NopCloser(bytes.NewReader(body))
		}
		next.ServeHTTP(w, r)
	})
}

func (c *contract) findOperation(r *http.Request) *openapi3.Operation {
	return c.document.Paths.Value(getRoutePattern(r)).GetOperation(r.Method)
}

func validateQuery(r *http.Request, operation *openapi3.Operation) error {
	options := &openapi3filter.Options{SkipSettingDefaults: true}
	input := &openapi3filter.RequestValidationInput{Request: r, Options: options}
	for _, parameter := range operation.Parameters {
		if parameter.Value.In != openapi3.ParameterInQuery {
			continue
		}
		err := openapi3filter.ValidateParameter(r.Context(), input, parameter.Value)
		if violation, ok := errors.AsType[*openapi3.SchemaError](err); ok {
			return problem.NewInvalidField(parameter.Value.Name, "%s", violation.Reason)
		}
		if err != nil {
			return problem.NewInvalidField(parameter.Value.Name, "has an invalid format")
		}
	}
	return nil
}

func readValidBody(w http.ResponseWriter, r *http.Request, definition *openapi3.Schema) ([]byte, error) {
	body, err := io.ReadAll(http.MaxBytesReader(w, r.Body, maxBodyBytes))
	if _, isTooLarge := errors.AsType[*http.MaxBytesError](err); isTooLarge {
		return nil, problem.New(api.ErrorCodeRequestTooLarge, "body: must be at most %d bytes", maxBodyBytes)
	}
	if err != nil {
		// Not 400, on which a device would mark its changes as failed instead of retrying them.
		return nil, problem.New(api.ErrorCodeUnavailable, "body: the upload was interrupted or timed out")
	}
	value, err := schema.ParseJSON(body)
	if err != nil {
		return nil, err
	}
	return schema.Validate(definition, value)
}

// getIdentity returns the identity of a request whose operation requires a bearer token.
func getIdentity(ctx context.Context) auth.Identity {
	return ctx.Value(identityKey{}).(auth.Identity)
}

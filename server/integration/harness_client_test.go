package integration

import (
	"encoding/json"
	"fmt"
	"io"
	"net/http"
	"strings"
	"sync"
	"sync/atomic"
	"testing"

	"github.com/getkin/kin-openapi/openapi3filter"
	"github.com/getkin/kin-openapi/routers"
	"github.com/getkin/kin-openapi/routers/legacy"
	"github.com/stretchr/testify/assert"

	"tallyberry/server/api"
	"tallyberry/server/internal/schema"
)

// outcome is the status and error code of a response or of one change.
type outcome struct {
	status int
	code   api.ErrorCode
}

var (
	outcomeOK                 = outcome{status: http.StatusOK}
	outcomeCreated            = outcome{status: http.StatusCreated}
	outcomeNoContent          = outcome{status: http.StatusNoContent}
	outcomeInvalidRequest     = outcome{http.StatusBadRequest, api.ErrorCodeInvalidRequest}
	outcomeUnauthenticated    = outcome{http.StatusUnauthorized, api.ErrorCodeUnauthenticated}
	outcomeInvalidCredentials = outcome{http.StatusUnauthorized, api.ErrorCodeInvalidCredentials}
	outcomeNotFamilyMember    = outcome{http.StatusForbidden, api.ErrorCodeNotFamilyMember}
	outcomeNotFound           = outcome{http.StatusNotFound, api.ErrorCodeNotFound}
	outcomeLastParent         = outcome{http.StatusConflict, api.ErrorCodeLastParent}
	outcomeLimitExceeded      = outcome{http.StatusConflict, api.ErrorCodeLimitExceeded}
	outcomeRateLimited        = outcome{http.StatusTooManyRequests, api.ErrorCodeRateLimited}
)

var loadContractRouter = sync.OnceValues(func() (routers.Router, error) {
	document, err := schema.LoadDocument()
	if err != nil {
		return nil, err
	}
	return legacy.NewRouter(document)
})

var clientCount atomic.Int32

// client is one device. Each has its own forwarded address, so that tests do not share a throttle.
type client struct {
	t      *testing.T
	server *testServer
	header http.Header
	parent api.Parent
	family api.Family
}

type response struct {
	outcome
	detail        string
	header        http.Header
	body          []byte
	wasCompressed bool
}

func newClient(t *testing.T, server *testServer) *client {
	address := fmt.Sprintf("2001:db8:%x::1", clientCount.Add(1))
	return &client{t: t, server: server, header: http.Header{"X-Forwarded-For": {address}}}
}

func (c *client) setToken(token string) {
	c.header.Set("Authorization", "Bearer "+token)
}

// send encodes body as JSON, unless it is nil or a string, and checks the response against the OpenAPI document.
// Any goroutine may call it.
func (c *client) send(method, path string, body any) response {
	c.t.Helper()
	text, isText := body.(string)
	if !isText && body != nil {
		text = encodeJSON(c.t, body)
	}
	received, err := c.roundTrip(method, path, text)
	// The end of a test cancels its open long polls.
	if c.t.Context().Err() == nil {
		assert.NoError(c.t, err)
	}
	if received.status >= http.StatusBadRequest {
		document := decodeBody[api.Problem](c.t, received)
		received.code, received.detail = document.Code, document.Detail
	}
	return received
}

func (c *client) roundTrip(method, path, body string) (response, error) {
	request, err := http.NewRequestWithContext(c.t.Context(), method, c.server.baseURL+path, strings.NewReader(body))
	if err != nil {
		return response{}, err
	}
	request.Header = c.header.Clone()
	request.Header.Set("Content-Type", "application/json")
	raw, err := c.server.client.Do(request)
	if err != nil {
		return response{}, err
	}
	defer raw.Body.Close()

	received := response{outcome: outcome{status: raw.StatusCode}, header: raw.Header, wasCompressed: raw.Uncompressed}
	if received.body, err = io.ReadAll(raw.Body); err != nil {
		return response{}, err
	}
	return received, validateResponse(request, received)
}

func validateResponse(request *http.Request, received response) error {
	router, err := loadContractRouter()
	if err != nil {
		return err
	}
	route, _, _ := router.FindRoute(request)
	if route == nil {
		return nil
	}
	input := &openapi3filter.ResponseValidationInput{
		RequestValidationInput: &openapi3filter.RequestValidationInput{Request: request, Route: route},
		Status:                 received.status,
		Header:                 received.header,
		Options:                &openapi3filter.Options{IncludeResponseStatus: true},
	}
	return openapi3filter.ValidateResponse(request.Context(), input.SetBodyBytes(received.body))
}

func decodeBody[Body any](t *testing.T, received response) Body {
	t.Helper()
	var body Body
	assert.NoError(t, json.Unmarshal(received.body, &body))
	return body
}

// decodeSuccess fails the test unless the response has a 2xx status.
func decodeSuccess[Body any](t *testing.T, received response) Body {
	t.Helper()
	assert.Less(t, received.status, http.StatusMultipleChoices, received.detail)
	return decodeBody[Body](t, received)
}

func encodeJSON(t *testing.T, value any) string {
	t.Helper()
	data, err := json.Marshal(value)
	assert.NoError(t, err)
	return string(data)
}

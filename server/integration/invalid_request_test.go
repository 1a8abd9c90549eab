package integration

import (
	"net/http"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"

	"tallyberry/server/api"
)

func TestInvalidRequestNamesTheField(t *testing.T) {
	t.Parallel()
	credentials := object{"email": newEmail(), "password": password}
	family := newFamilyRequest()
	overlongPassword := strings.Repeat("é", 37)
	cases := map[string]struct {
		route string
		body  any
		field string
	}{
		"empty body":             {"POST /auth/signup", "", "body"},
		"malformed JSON":         {"POST /auth/signup", `{"email":`, "body"},
		"data after the JSON":    {"POST /sync/push", `{"changes": []} {}`, "body"},
		"array body":             {"POST /auth/signin", "[]", "body"},
		"null body":              {"POST /auth/signin", "null", "body"},
		"deep nesting":           {"POST /sync/push", strings.Repeat("[", 100_000), "body"},
		"missing field":          {"POST /auth/signup", credentials.without("email"), "email"},
		"wrong type":             {"POST /auth/signin", credentials.with("password", 12345678), "password"},
		"NUL":                    {"POST /auth/signin", credentials.with("email", "a\x00@example.com"), "email"},
		"email without a domain": {"POST /auth/signup", credentials.with("email", "amara@"), "email"},
		"short password":         {"POST /auth/signup", credentials.with("password", "1234567"), "password"},
		"password over 72 bytes": {"POST /auth/signup", credentials.with("password", overlongPassword), "password"},
		"long display name":      {"PATCH /account", object{"displayName": strings.Repeat("a", 31)}, "displayName"},
		"blank name":             {"POST /families", family.with("name", "   "), "name"},
		"unknown theme":          {"POST /families", family.with("theme", "plaid"), "theme"},
		"unknown time zone":      {"POST /families", family.with("timeZone", "Mars/Olympus"), "timeZone"},
		"host's time zone":       {"POST /families", family.with("timeZone", "Local"), "timeZone"},
		"path id":                {"DELETE /families/7", nil, "id"},
		"changes not an array":   {"POST /sync/push", object{"changes": object{}}, "changes"},
		"over 200 changes":       {"POST /sync/push", object{"changes": make([]any, 201)}, "changes"},
		"family id":              {"GET /sync/pull?familyId=7", nil, "familyId"},
		"cursor":                 {"GET /sync/pull?since=yesterday", nil, "since"},
		"long timeout":           {"GET /sync/pull?timeoutSeconds=16", nil, "timeoutSeconds"},
		"negative timeout":       {"GET /sync/pull?timeoutSeconds=-1", nil, "timeoutSeconds"},
	}
	for name, testCase := range cases {
		t.Run(name, func(t *testing.T) {
			t.Parallel()
			method, path, _ := strings.Cut(testCase.route, " ")

			actual := newOwner(t, sharedServer).send(method, path, testCase.body)

			assert.Equal(t, outcomeInvalidRequest, actual.outcome)
			assert.Regexp(t, "^"+testCase.field+": ", actual.detail)
		})
	}
}

func TestBodyOverOneMebibyteIsRefused(t *testing.T) {
	t.Parallel()
	actual := newOwner(t, sharedServer).sendPush(strings.Repeat("a", 1<<20))

	assert.Equal(t, outcome{http.StatusRequestEntityTooLarge, api.ErrorCodeRequestTooLarge}, actual.outcome)
}

func TestUnknownPathIsAProblemDocument(t *testing.T) {
	t.Parallel()
	actual := newClient(t, sharedServer).send(http.MethodGet, "/children", nil)

	assert.Equal(t, outcomeNotFound, actual.outcome)
}

func TestUnknownMethodIsAProblemDocument(t *testing.T) {
	t.Parallel()
	actual := newClient(t, sharedServer).send(http.MethodPut, "/sync/push", nil)

	assert.Equal(t, outcome{http.StatusMethodNotAllowed, api.ErrorCodeMethodNotAllowed}, actual.outcome)
}

package integration

import (
	"net/http"
	"slices"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tallyberry/server/internal/app"
)

const previewOrigin = "http://localhost:8081"

func TestReplicasCanMigrateAnEmptyDatabaseAtOnce(t *testing.T) {
	t.Parallel()
	database := newDatabase(t)

	replicas := []*testServer{newServer(t, database), newServer(t, database), newServer(t, database)}

	for _, replica := range replicas {
		assert.Equal(t, outcomeCreated, newClient(t, replica).signUp(newEmail(), password).outcome)
	}
}

func TestShutdownReleasesLongPolls(t *testing.T) {
	t.Parallel()
	owner := newOwner(t, newServer(t, sharedServer.database))
	awaitResponse := owner.startLongPoll()
	startedAt := time.Now()

	require.NoError(t, owner.server.stop())

	assert.Equal(t, outcomeOK, awaitResponse().outcome)
	assert.Less(t, time.Since(startedAt), waitTimeout)
}

func TestSessionsAndRecordsSurviveARestart(t *testing.T) {
	t.Parallel()
	owner := newOwner(t, newServer(t, sharedServer.database))
	owner.addChild(5)

	require.NoError(t, owner.server.stop())
	owner.server = newServer(t, sharedServer.database)

	assert.Equal(t, 5, owner.pullBalance())
}

// waitForLogEntry returns the log line that has the request id of received.
func (c *client) waitForLogEntry(received response) string {
	requestID := received.header.Get("X-Request-Id")
	require.NotEmpty(c.t, requestID)
	waitUntil(c.t, func() bool { return strings.Contains(c.server.logs.String(), requestID) })
	lines := strings.Split(c.server.logs.String(), "\n")
	return lines[slices.IndexFunc(lines, func(line string) bool { return strings.Contains(line, requestID) })]
}

func TestRequestIsLoggedUnderTheIDOfItsResponse(t *testing.T) {
	t.Parallel()
	owner := newOwner(t, sharedServer)

	actual := owner.waitForLogEntry(owner.deleteFamily())

	assert.Contains(t, actual, `"method":"DELETE","route":"/families/{id}","status":204`)
}

func TestLogsHoldNoSecretsNamesOrQueryStrings(t *testing.T) {
	t.Parallel()
	owner := newOwner(t, newServer(t, sharedServer.database))
	owner.addChild(5)
	owner.signIn(owner.parent.Email, wrongPassword)
	recoveryCode := owner.createRecoveryCode()
	owner.send(http.MethodGet, "/Amara", nil)
	owner.waitForLogEntry(owner.sendPull("since=Amara"))

	actual := owner.server.logs.String()

	token := strings.TrimPrefix(owner.header.Get("Authorization"), "Bearer ")
	for _, text := range []string{
		token, password, wrongPassword, recoveryCode, owner.family.InviteCode, owner.parent.Email,
		"Okafor", "Amara", "familyId=",
	} {
		assert.NotContains(t, actual, text)
	}
}

func newBrowserClient(t *testing.T, origin string) *client {
	browser := newClient(t, newServer(t, sharedServer.database, func(options *app.Options) {
		options.CORSAllowedOrigins = []string{previewOrigin}
	}))
	browser.header.Set("Origin", origin)
	return browser
}

func TestCORSIsOffUnlessConfigured(t *testing.T) {
	t.Parallel()
	browser := newClient(t, sharedServer)
	browser.header.Set("Origin", previewOrigin)

	assert.Empty(t, browser.getAccount().header.Get("Access-Control-Allow-Origin"))
}

func TestCORSRefusesAnUnlistedOrigin(t *testing.T) {
	t.Parallel()
	actual := newBrowserClient(t, "http://localhost:9999").getAccount().header

	assert.Empty(t, actual.Get("Access-Control-Allow-Origin"))
}

func TestCORSExposesTheHeadersThatTheAppReads(t *testing.T) {
	t.Parallel()
	actual := newBrowserClient(t, previewOrigin).getAccount().header.Get("Access-Control-Expose-Headers")

	assert.Equal(t, "Renewed-Token, Retry-After, X-Request-Id", actual)
}

func TestCORSPreflightIsCacheable(t *testing.T) {
	t.Parallel()
	browser := newBrowserClient(t, previewOrigin)
	browser.header.Set("Access-Control-Request-Method", http.MethodPatch)
	browser.header.Set("Access-Control-Request-Headers", "authorization,content-type")

	actual := browser.send(http.MethodOptions, "/account", nil).header

	assert.Equal(t, previewOrigin, actual.Get("Access-Control-Allow-Origin"))
	assert.Equal(t, "7200", actual.Get("Access-Control-Max-Age"))
}

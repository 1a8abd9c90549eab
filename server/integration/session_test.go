package integration

import (
	"strings"
	"testing"
	"time"

	"github.com/golang-jwt/jwt/v5"
	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tallyberry/server/api"
	"tallyberry/server/internal/app"
	"tallyberry/server/internal/schema"
)

const day = 24 * time.Hour

func TestOnlyThePublicRoutesAnswerWithoutAToken(t *testing.T) {
	t.Parallel()
	document, err := schema.LoadDocument()
	require.NoError(t, err)
	device := newClient(t, sharedServer)
	parameters := strings.NewReplacer("{id}", uuid.NewString(), "{uid}", uuid.NewString())

	var actual []string
	for path, item := range document.Paths.Map() {
		for method := range item.Operations() {
			if device.send(method, parameters.Replace(path), nil).outcome != outcomeUnauthenticated {
				actual = append(actual, path)
			}
		}
	}

	expected := []string{"/auth/signup", "/auth/signin", "/auth/verify", "/auth/recover", "/healthz", "/readyz"}
	assert.ElementsMatch(t, expected, actual)
}

func TestTokenNeedsThePinnedAlgorithmAndTheSecret(t *testing.T) {
	t.Parallel()
	cases := map[string]struct {
		method   jwt.SigningMethod
		key      any
		expected outcome
	}{
		"HS256 with the secret":     {jwt.SigningMethodHS256, []byte(jwtSecret), outcomeOK},
		"HS256 with another secret": {jwt.SigningMethodHS256, []byte(jwtSecret + "x"), outcomeUnauthenticated},
		"HS512 with the secret":     {jwt.SigningMethodHS512, []byte(jwtSecret), outcomeUnauthenticated},
		"unsigned":                  {jwt.SigningMethodNone, jwt.UnsafeAllowNoneSignatureType, outcomeUnauthenticated},
	}
	for name, testCase := range cases {
		t.Run(name, func(t *testing.T) {
			t.Parallel()
			device, claims := newClient(t, sharedServer), jwt.MapClaims{}
			session := decodeSuccess[api.Session](t, device.signUp(newEmail(), password))
			_, _, err := jwt.NewParser().ParseUnverified(session.Token, claims)
			require.NoError(t, err)
			token, err := jwt.NewWithClaims(testCase.method, claims).SignedString(testCase.key)
			require.NoError(t, err)

			device.setToken(token)

			assert.Equal(t, testCase.expected, device.getAccount().outcome)
		})
	}
}

func TestSignOutRevokesOnlyItsOwnSession(t *testing.T) {
	t.Parallel()
	phone := newParent(t, sharedServer)
	tablet := newSession(phone)

	require.Equal(t, outcomeNoContent, phone.signOut().outcome)

	assert.Equal(t, outcomeUnauthenticated, phone.getAccount().outcome)
	assert.Equal(t, outcomeOK, tablet.getAccount().outcome)
}

func TestTokenExpiresAfter90Days(t *testing.T) {
	t.Parallel()
	parent := newParent(t, newServer(t, newDatabase(t)))

	parent.server.advanceClock(90 * day)

	assert.Equal(t, outcomeUnauthenticated, parent.getAccount().outcome)
}

func TestPullDoesNotRenewARecentToken(t *testing.T) {
	t.Parallel()
	actual := newOwner(t, sharedServer).sendPull("").header.Values("Renewed-Token")

	assert.Empty(t, actual)
}

func TestRenewedTokenOutlivesTheOriginal(t *testing.T) {
	t.Parallel()
	owner := newOwner(t, newServer(t, newDatabase(t)))
	owner.server.advanceClock(60 * day)

	owner.setToken(owner.sendPull("").header.Get("Renewed-Token"))
	owner.server.advanceClock(60 * day)

	assert.Equal(t, outcomeOK, owner.getAccount().outcome)
}

func TestPreviousTokenStaysValidAfterRenewal(t *testing.T) {
	t.Parallel()
	owner := newOwner(t, newServer(t, sharedServer.database))
	owner.server.advanceClock(2 * day)

	require.NotEmpty(t, owner.sendPull("").header.Get("Renewed-Token"))

	assert.Equal(t, outcomeOK, owner.getAccount().outcome)
}

func TestSignOutRevokesTheRenewedTokenToo(t *testing.T) {
	t.Parallel()
	owner := newOwner(t, newServer(t, sharedServer.database))
	owner.server.advanceClock(2 * day)
	renewedToken := owner.sendPull("").header.Get("Renewed-Token")
	require.NotEmpty(t, renewedToken)

	owner.signOut()

	owner.setToken(renewedToken)
	assert.Equal(t, outcomeUnauthenticated, owner.getAccount().outcome)
}

func TestCleanupDeletesExpiredSessionsAndKeepsRenewedOnes(t *testing.T) {
	t.Parallel()
	database := newDatabase(t)
	tablet := newOwner(t, newServer(t, database))
	newSession(tablet)
	tablet.server.advanceClock(60 * day)
	tablet.setToken(tablet.sendPull("").header.Get("Renewed-Token"))

	tablet.server = newServer(t, database, func(options *app.Options) {
		options.Now = func() time.Time { return time.Now().Add(100 * day) }
	})

	connection := database.connect(t)
	waitUntil(t, func() bool { return queryValue[int](t, connection, "SELECT count(*) FROM sessions") < 2 })
	assert.Equal(t, outcomeOK, tablet.getAccount().outcome)
}

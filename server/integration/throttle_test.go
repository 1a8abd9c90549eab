package integration

import (
	"net/netip"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tallyberry/server/internal/app"
	"tallyberry/server/internal/throttle"
)

// failingAttempts holds one attempt with a wrong secret for each throttled route.
var failingAttempts = map[string]func(*client) response{
	"sign in":              func(c *client) response { return c.signIn(c.parent.Email, wrongPassword) },
	"verify password":      func(c *client) response { return c.verifyPassword(c.parent.Email, wrongPassword) },
	"recover account":      func(c *client) response { return c.recoverAccount(c.parent.Email, "WRONG") },
	"change password":      func(c *client) response { return c.changePassword(wrongPassword) },
	"create recovery code": func(c *client) response { return c.requestRecoveryCode(wrongPassword) },
	"delete account":       func(c *client) response { return c.deleteAccount(wrongPassword) },
	"join family":          func(c *client) response { return c.joinFamily("WRONG") },
}

func exhaustSignInAttempts(parent *client) {
	for range throttle.AccountLimit {
		require.Equal(parent.t, outcomeInvalidCredentials, parent.signIn(parent.parent.Email, wrongPassword).outcome)
	}
}

func TestParallelFailuresFromManyAddressesStopAtTheAccountLimit(t *testing.T) {
	t.Parallel()
	for name, attempt := range failingAttempts {
		t.Run(name, func(t *testing.T) {
			t.Parallel()
			parent := newParent(t, sharedServer)
			devices := runConcurrently(throttle.AccountLimit+5, func(int) *client { return newSession(parent) })

			actual := runConcurrently(len(devices), func(index int) outcome { return attempt(devices[index]).outcome })

			assert.Equal(t, 5, countValues(actual)[outcomeRateLimited])
		})
	}
}

func TestParallelFailuresOnManyAccountsStopAtTheAddressLimit(t *testing.T) {
	t.Parallel()
	for name, attempt := range failingAttempts {
		t.Run(name, func(t *testing.T) {
			t.Parallel()
			address := newClient(t, sharedServer).header.Get("X-Forwarded-For")

			actual := runConcurrently(throttle.AddressLimit+5, func(int) outcome {
				parent := newParent(t, sharedServer)
				parent.header.Set("X-Forwarded-For", address)
				return attempt(parent).outcome
			})

			assert.Equal(t, 5, countValues(actual)[outcomeRateLimited])
		})
	}
}

func TestSuccessfulSignInsAreNeverThrottled(t *testing.T) {
	t.Parallel()
	parent := newParent(t, sharedServer)
	const count = 2 * throttle.AddressLimit

	actual := runConcurrently(count, func(int) outcome { return parent.signIn(parent.parent.Email, password).outcome })

	assert.Equal(t, map[outcome]int{outcomeOK: count}, countValues(actual))
}

func TestVerifySharesTheCountersOfSignIn(t *testing.T) {
	t.Parallel()
	parent := newParent(t, sharedServer)
	exhaustSignInAttempts(parent)

	actual := parent.verifyPassword(parent.parent.Email, password)

	assert.Equal(t, outcomeRateLimited, actual.outcome)
}

func TestRetryAfterIsTheRemainderOfTheWindow(t *testing.T) {
	t.Parallel()
	parent := newParent(t, newServer(t, sharedServer.database))
	exhaustSignInAttempts(parent)
	parent.server.advanceClock(throttle.Window - time.Minute)

	actual := parent.signIn(parent.parent.Email, password).header.Get("Retry-After")

	assert.Equal(t, "60", actual)
}

func TestSignInWorksAgainAfterTheWindow(t *testing.T) {
	t.Parallel()
	parent := newParent(t, newServer(t, sharedServer.database))
	exhaustSignInAttempts(parent)

	parent.server.advanceClock(throttle.Window)

	assert.Equal(t, outcomeOK, parent.signIn(parent.parent.Email, password).outcome)
}

func TestRecoveryResetsTheSignInThrottle(t *testing.T) {
	t.Parallel()
	parent := newParent(t, sharedServer)
	code := parent.createRecoveryCode()
	exhaustSignInAttempts(parent)

	parent.recoverAccount(parent.parent.Email, code)

	assert.Equal(t, outcomeOK, parent.signIn(parent.parent.Email, newPassword).outcome)
}

func TestFailedSignInsDoNotBlockAPasswordChange(t *testing.T) {
	t.Parallel()
	parent := newParent(t, sharedServer)
	exhaustSignInAttempts(parent)

	actual := parent.changePassword(password)

	assert.Equal(t, outcomeNoContent, actual.outcome)
}

func TestForwardedAddressFromAnUntrustedPeerIsIgnored(t *testing.T) {
	t.Parallel()
	cases := map[string][]netip.Prefix{"no proxy": nil, "another proxy": {netip.MustParsePrefix("127.0.0.2/32")}}
	for name, proxies := range cases {
		t.Run(name, func(t *testing.T) {
			t.Parallel()
			server := newServer(t, sharedServer.database, func(options *app.Options) { options.TrustedProxies = proxies })
			for range throttle.AddressLimit {
				newClient(t, server).signIn(newEmail(), password)
			}

			actual := newClient(t, server).signIn(newEmail(), password)

			assert.Equal(t, outcomeRateLimited, actual.outcome)
		})
	}
}

func TestSignUpIsLimitedPerAddress(t *testing.T) {
	t.Parallel()
	device := newClient(t, sharedServer)

	actual := 0
	for actual < 1_000 && device.signUp("", "").outcome != outcomeRateLimited {
		actual++
	}

	// The sliding window admits a few more if the hour changes during the test.
	assert.InDelta(t, 600, actual, 10)
}

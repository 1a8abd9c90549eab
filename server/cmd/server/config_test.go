package main

import (
	"net/netip"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

func newEnvironment(name, value string) map[string]string {
	environment := map[string]string{
		"DATABASE_URL": "postgres://localhost/tallyberry",
		"JWT_SECRET":   strings.Repeat("s", minJWTSecretBytes),
	}
	environment[name] = value
	return environment
}

func TestConfigNamesAMissingVariable(t *testing.T) {
	t.Parallel()
	for _, name := range []string{"DATABASE_URL", "JWT_SECRET"} {
		_, err := parseConfig(newEnvironment(name, ""))

		assert.ErrorContains(t, err, name)
	}
}

func TestConfigRefusesAShortSecret(t *testing.T) {
	t.Parallel()
	_, err := parseConfig(newEnvironment("JWT_SECRET", strings.Repeat("s", 31)))

	assert.EqualError(t, err, "JWT_SECRET has 31 bytes, expected at least 32")
}

func TestConfigParsesTrustedProxies(t *testing.T) {
	t.Parallel()
	actual, err := parseConfig(newEnvironment("TRUSTED_PROXIES", "127.0.0.0/8,::1/128"))

	require.NoError(t, err)
	expected := []netip.Prefix{netip.MustParsePrefix("127.0.0.0/8"), netip.MustParsePrefix("::1/128")}
	assert.Equal(t, expected, actual.TrustedProxies)
}

func TestConfigRefusesAProxyThatIsNotACIDRPrefix(t *testing.T) {
	t.Parallel()
	_, err := parseConfig(newEnvironment("TRUSTED_PROXIES", "localhost"))

	assert.ErrorContains(t, err, "TrustedProxies")
}

package integration

import (
	"net/http"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"

	"tallyberry/server/api"
)

func TestSignUpReturnsAParentWithoutAFamily(t *testing.T) {
	t.Parallel()
	email := newEmail()

	actual := decodeSuccess[api.Session](t, newClient(t, sharedServer).signUp(email, password)).Parent

	expected := api.Parent{UID: actual.UID, Email: email, CreatedAt: actual.CreatedAt}
	assert.Equal(t, expected, actual)
}

func TestSignUpRefusesATakenEmailInAnyCase(t *testing.T) {
	t.Parallel()
	parent := newParent(t, sharedServer)

	actual := parent.signUp(strings.ToUpper(parent.parent.Email), password)

	assert.Equal(t, outcome{http.StatusConflict, api.ErrorCodeEmailTaken}, actual.outcome)
}

func TestSignInIgnoresEmailCaseAndOuterWhitespace(t *testing.T) {
	t.Parallel()
	parent := newParent(t, sharedServer)

	actual := parent.signIn(" "+strings.ToUpper(parent.parent.Email)+"\n", password)

	assert.Equal(t, outcomeOK, actual.outcome)
}

func TestSignInReturnsTheFamilyAndRole(t *testing.T) {
	t.Parallel()
	owner := newOwner(t, sharedServer)

	actual := newSession(owner).parent

	assert.Equal(t, &owner.family.ID, actual.FamilyID)
	assert.Equal(t, new(api.RoleOwner), actual.Role)
}

func TestSignInAnswersAnUnknownEmailLikeAWrongPassword(t *testing.T) {
	t.Parallel()
	parent := newParent(t, sharedServer)
	expected := parent.signIn(parent.parent.Email, wrongPassword)

	actual := parent.signIn(newEmail(), password)

	assert.Equal(t, outcomeInvalidCredentials, actual.outcome)
	assert.Equal(t, expected.body, actual.body)
}

func TestPasswordOf72BytesIsAccepted(t *testing.T) {
	t.Parallel()
	device, email, longestPassword := newClient(t, sharedServer), newEmail(), strings.Repeat("é", 36)
	device.useSession(device.signUp(email, longestPassword))

	actual := device.signIn(email, longestPassword)

	assert.Equal(t, outcomeOK, actual.outcome)
}

func TestPasswordIsNeverTruncated(t *testing.T) {
	t.Parallel()
	device, email, longestPassword := newClient(t, sharedServer), newEmail(), strings.Repeat("a", 72)
	device.useSession(device.signUp(email, longestPassword))

	actual := device.signIn(email, longestPassword+"b")

	assert.Equal(t, outcomeInvalidCredentials, actual.outcome)
}

func TestPasswordIsNeverTrimmed(t *testing.T) {
	t.Parallel()
	parent := newParent(t, sharedServer)

	actual := parent.signIn(parent.parent.Email, password+" ")

	assert.Equal(t, outcomeInvalidCredentials, actual.outcome)
}

func TestVerifyAcceptsThePasswordWithoutAToken(t *testing.T) {
	t.Parallel()
	email := newParent(t, sharedServer).parent.Email

	actual := newClient(t, sharedServer).verifyPassword(email, password)

	assert.Equal(t, outcomeNoContent, actual.outcome)
}

func TestVerifyRefusesAWrongPassword(t *testing.T) {
	t.Parallel()
	parent := newParent(t, sharedServer)

	actual := parent.verifyPassword(parent.parent.Email, wrongPassword)

	assert.Equal(t, outcomeInvalidCredentials, actual.outcome)
}

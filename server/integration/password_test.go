package integration

import (
	"net/http"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"

	"tallyberry/server/api"
)

var outcomeInvalidRecoveryCode = outcome{http.StatusUnauthorized, api.ErrorCodeInvalidRecoveryCode}

func TestAccountChangesRefuseAWrongPassword(t *testing.T) {
	t.Parallel()
	actions := map[string]func(*client, string) response{
		"change password":      (*client).changePassword,
		"create recovery code": (*client).requestRecoveryCode,
		"delete account":       (*client).deleteAccount,
	}
	for name, action := range actions {
		t.Run(name, func(t *testing.T) {
			t.Parallel()
			actual := action(newParent(t, sharedServer), wrongPassword)

			assert.Equal(t, outcome{http.StatusForbidden, api.ErrorCodeWrongPassword}, actual.outcome)
		})
	}
}

func TestChangedPasswordReplacesTheOldOne(t *testing.T) {
	t.Parallel()
	parent := newParent(t, sharedServer)

	parent.changePassword(password)

	assert.Equal(t, outcomeInvalidCredentials, parent.signIn(parent.parent.Email, password).outcome)
	assert.Equal(t, outcomeOK, parent.signIn(parent.parent.Email, newPassword).outcome)
}

func TestChangingThePasswordRevokesEveryOtherSession(t *testing.T) {
	t.Parallel()
	phone := newParent(t, sharedServer)
	lostPhone := newSession(phone)

	phone.changePassword(password)

	assert.Equal(t, outcomeUnauthenticated, lostPhone.getAccount().outcome)
	assert.Equal(t, outcomeOK, phone.getAccount().outcome)
}

func TestSignInThatOverlapsAPasswordChangeGetsNoSession(t *testing.T) {
	t.Parallel()
	parent := newParent(t, sharedServer)
	commitChange := sharedServer.database.holdLocks(t,
		"UPDATE parents SET password_hash = 'changed' WHERE uid = $1", parent.parent.UID)
	actual := make(chan outcome, 1)

	go func() { actual <- parent.signIn(parent.parent.Email, password).outcome }()
	commitChange()

	assert.Equal(t, outcomeInvalidCredentials, <-actual)
}

func TestRecoveryCodeHasFourGroupsOfFiveCharacters(t *testing.T) {
	t.Parallel()
	actual := newParent(t, sharedServer).createRecoveryCode()

	assert.Regexp(t, `^[2-9A-Z]{5}(-[2-9A-Z]{5}){3}$`, actual)
}

func TestAccountReportsThatItHasARecoveryCode(t *testing.T) {
	t.Parallel()
	parent := newParent(t, sharedServer)

	parent.createRecoveryCode()

	assert.True(t, parent.getParent().HasRecoveryCode)
}

func TestRecoverySetsTheNewPassword(t *testing.T) {
	t.Parallel()
	parent := newParent(t, sharedServer)

	parent.recoverAccount(parent.parent.Email, parent.createRecoveryCode())

	assert.Equal(t, outcomeOK, parent.signIn(parent.parent.Email, newPassword).outcome)
}

func TestRecoveryReplacesEverySessionWithANewOne(t *testing.T) {
	t.Parallel()
	lostPhone, newPhone := newParent(t, sharedServer), newClient(t, sharedServer)

	newPhone.useSession(newPhone.recoverAccount(lostPhone.parent.Email, lostPhone.createRecoveryCode()))

	assert.Equal(t, outcomeUnauthenticated, lostPhone.getAccount().outcome)
	assert.Equal(t, outcomeOK, newPhone.getAccount().outcome)
}

func TestRecoveryCodeIgnoresCaseSpacesAndHyphens(t *testing.T) {
	t.Parallel()
	parent := newParent(t, sharedServer)
	typedCode := strings.ToLower(strings.ReplaceAll(parent.createRecoveryCode(), "-", " "))

	actual := parent.recoverAccount(parent.parent.Email, typedCode)

	assert.Equal(t, outcomeOK, actual.outcome)
}

func TestRecoveryCodeWorksOnceEvenInParallel(t *testing.T) {
	t.Parallel()
	parent := newParent(t, sharedServer)
	code := parent.createRecoveryCode()

	actual := runConcurrently(4, func(int) outcome { return parent.recoverAccount(parent.parent.Email, code).outcome })

	assert.Equal(t, map[outcome]int{outcomeOK: 1, outcomeInvalidRecoveryCode: 3}, countValues(actual))
}

func TestNewRecoveryCodeReplacesThePreviousOne(t *testing.T) {
	t.Parallel()
	parent := newParent(t, sharedServer)
	previousCode := parent.createRecoveryCode()
	parent.createRecoveryCode()

	actual := parent.recoverAccount(parent.parent.Email, previousCode)

	assert.Equal(t, outcomeInvalidRecoveryCode, actual.outcome)
}

func TestRecoveryCodeDoesNotWorkForAnotherAccount(t *testing.T) {
	t.Parallel()
	parent, otherParent := newParent(t, sharedServer), newParent(t, sharedServer)

	actual := parent.recoverAccount(otherParent.parent.Email, parent.createRecoveryCode())

	assert.Equal(t, outcomeInvalidRecoveryCode, actual.outcome)
}

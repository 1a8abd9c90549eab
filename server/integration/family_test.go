package integration

import (
	"net/http"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"

	"tallyberry/server/api"
)

var (
	outcomeAlreadyInFamily   = outcome{http.StatusConflict, api.ErrorCodeAlreadyInFamily}
	outcomeInvalidInviteCode = outcome{http.StatusNotFound, api.ErrorCodeInvalidInviteCode}
)

func TestCreateFamilyStoresTrimmedNames(t *testing.T) {
	t.Parallel()
	request := newFamilyRequest().with("name", "  The Okafors ").with("currencySingular", " star")

	actual := decodeSuccess[api.FamilyEnvelope](t, newParent(t, sharedServer).createFamily(request)).Family

	expected := api.Family{
		Name: "The Okafors", CurrencyName: "stars", CurrencySingular: new("star"), Theme: api.ThemeNameBerry,
		TimeZone: "America/New_York", ParentPinHash: "parent hash", ParentPinSalt: "parent salt",
		ID: actual.ID, InviteCode: actual.InviteCode, CreatedAt: actual.CreatedAt, UpdatedAt: actual.CreatedAt,
	}
	assert.Equal(t, expected, actual)
}

func TestParallelRequestsCreateOneFamily(t *testing.T) {
	t.Parallel()
	parent := newParent(t, sharedServer)

	actual := runConcurrently(4, func(int) outcome { return parent.createFamily(newFamilyRequest()).outcome })

	assert.Equal(t, map[outcome]int{outcomeCreated: 1, outcomeAlreadyInFamily: 3}, countValues(actual))
}

func TestInviteCodeHasEightCharacters(t *testing.T) {
	t.Parallel()
	assert.Len(t, newOwner(t, sharedServer).family.InviteCode, 8)
}

func TestCoparentSeesTheSameBalance(t *testing.T) {
	t.Parallel()
	owner := newOwner(t, sharedServer)
	owner.addChild(12)

	actual := newCoparent(owner).pullBalance()

	assert.Equal(t, 12, actual)
}

func TestInviteCodeIgnoresCaseSpacesAndHyphens(t *testing.T) {
	t.Parallel()
	code := strings.ToLower(newOwner(t, sharedServer).family.InviteCode)

	actual := newParent(t, sharedServer).joinFamily(" " + code[:4] + " - " + code[4:])

	assert.Equal(t, outcomeOK, actual.outcome)
}

func TestJoiningTheSameFamilyAgainSucceeds(t *testing.T) {
	t.Parallel()
	coparent := newCoparent(newOwner(t, sharedServer))

	actual := coparent.joinFamily(coparent.family.InviteCode)

	assert.Equal(t, outcomeOK, actual.outcome)
}

func TestJoiningASecondFamilyIsRefused(t *testing.T) {
	t.Parallel()
	owner, otherOwner := newOwner(t, sharedServer), newOwner(t, sharedServer)

	actual := owner.joinFamily(otherOwner.family.InviteCode)

	assert.Equal(t, outcomeAlreadyInFamily, actual.outcome)
}

func TestParallelJoinsStopAtTenParents(t *testing.T) {
	t.Parallel()
	code := newOwner(t, sharedServer).family.InviteCode

	actual := runConcurrently(12, func(int) outcome { return newParent(t, sharedServer).joinFamily(code).outcome })

	assert.Equal(t, map[outcome]int{outcomeOK: 9, outcomeLimitExceeded: 3}, countValues(actual))
}

func TestRegeneratedInviteCodeReplacesThePreviousOne(t *testing.T) {
	t.Parallel()
	owner, parent := newOwner(t, sharedServer), newParent(t, sharedServer)

	newCode := decodeSuccess[api.FamilyEnvelope](t, owner.regenerateInviteCode()).Family.InviteCode

	assert.Equal(t, outcomeInvalidInviteCode, parent.joinFamily(owner.family.InviteCode).outcome)
	assert.Equal(t, outcomeOK, parent.joinFamily(newCode).outcome)
}

func TestRegeneratedInviteCodeReachesOtherDevices(t *testing.T) {
	t.Parallel()
	owner := newOwner(t, sharedServer)
	cursor := owner.pullFirstPage().Cursor
	expected := decodeSuccess[api.FamilyEnvelope](t, newCoparent(owner).regenerateInviteCode()).Family

	actual := owner.pullSince(cursor).Records.Family

	assert.Equal(t, &expected, actual)
}

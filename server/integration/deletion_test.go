package integration

import (
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tallyberry/server/api"
)

func TestDeletingAFamilyLeavesOnlyAccountsAndSessions(t *testing.T) {
	t.Parallel()
	database := newDatabase(t)
	owner := newOwner(t, newServer(t, database))
	owner.applyChanges(createTransaction(newBonus(owner.addChild(5))))
	owner.applyChanges(saveTask(newTask()), saveReward(newReward()), saveHouseRule(newHouseRule()))

	newCoparent(owner).deleteFamily()

	assert.Equal(t, []string{"parents", "sessions"}, listNonEmptyTables(t, database.connect(t)))
}

func TestDeletingAFamilyKeepsOtherFamilies(t *testing.T) {
	t.Parallel()
	otherOwner := newOwner(t, sharedServer)
	otherOwner.addChild(5)
	expected := otherOwner.pullFirstPage()

	require.Equal(t, outcomeNoContent, newOwner(t, sharedServer).deleteFamily().outcome)

	assert.Equal(t, expected, otherOwner.pullFirstPage())
}

func TestDeviceOfADeletedFamilyCannotPushIntoTheParentsNewFamily(t *testing.T) {
	t.Parallel()
	phone := newOwner(t, sharedServer)
	tablet := newSession(phone)
	phone.deleteFamily()
	require.Equal(t, outcomeCreated, phone.createFamily(newFamilyRequest()).outcome)

	actual := tablet.sendPush(saveChild(newChild()))

	assert.Equal(t, outcomeNotFamilyMember, actual.outcome)
}

func TestDeletingTheFamilyAndThenTheAccountLeavesNoRows(t *testing.T) {
	t.Parallel()
	database := newDatabase(t)
	owner := newOwner(t, newServer(t, database))
	owner.applyChanges(createTransaction(newBonus(owner.addChild(0))))

	owner.deleteFamily()
	owner.deleteAccount(password)

	assert.Empty(t, listNonEmptyTables(t, database.connect(t)))
}

func TestLastParentCannotDeleteTheAccount(t *testing.T) {
	t.Parallel()
	actual := newOwner(t, sharedServer).deleteAccount(password)

	assert.Equal(t, outcomeLastParent, actual.outcome)
}

func TestDeletedAccountLeavesTheMemberList(t *testing.T) {
	t.Parallel()
	owner := newOwner(t, sharedServer)
	coparent := newCoparent(owner)
	cursor := coparent.pullFirstPage().Cursor
	owner.deleteAccount(password)

	actual := mapRolesByUID(coparent.pullSince(cursor).Records.Members)

	assert.Equal(t, map[uuid.UUID]api.Role{coparent.parent.UID: api.RoleOwner}, actual)
}

func TestDevicesPullADeletedAccountsTransactionsOnceWithoutItsUID(t *testing.T) {
	t.Parallel()
	owner := newOwner(t, sharedServer)
	coparent, child := newCoparent(owner), owner.addChild(5)
	coparent.applyChanges(createTransaction(newBonus(child)), createTransaction(newBonus(child)))
	cursor := owner.pullFirstPage().Cursor
	coparent.deleteAccount(password)

	actual := owner.pullSince(cursor)

	require.Len(t, actual.Records.Transactions, 2)
	assert.NotContains(t, encodeJSON(t, actual), coparent.parent.UID.String())
	assert.Empty(t, owner.pullSince(actual.Cursor).Records.Transactions)
}

func TestDeletingAnAccountClearsItsUIDInAFormerFamily(t *testing.T) {
	t.Parallel()
	owner := newOwner(t, sharedServer)
	coparent := newCoparent(owner)
	coparent.applyChanges(createTransaction(newBonus(owner.addChild(0))))
	owner.removeMember(coparent)
	cursor := owner.pullFirstPage().Cursor
	coparent.deleteAccount(password)

	actual := owner.pullSince(cursor).Records.Transactions

	require.Len(t, actual, 1)
	assert.Nil(t, actual[0].ParentUID)
}

package integration

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"tallyberry/server/api"
)

// familyRecords holds one stored record of each type.
type familyRecords struct {
	family, child, task, reward, houseRule, transaction object
}

func addFamilyRecords(owner *client) familyRecords {
	records := familyRecords{
		family: newFamilyRecord(owner.family.ID), child: owner.addChild(50),
		task: newTask(), reward: newReward(), houseRule: newHouseRule(),
	}
	records.transaction = newRedemption(records.child, 5).with("status", "pending")
	owner.applyChanges(
		saveTask(records.task), saveReward(records.reward), saveHouseRule(records.houseRule),
		createTransaction(records.transaction),
	)
	return records
}

func TestRouteRefusesAnotherFamilysID(t *testing.T) {
	t.Parallel()
	requests := map[string]func(outsider, owner *client) response{
		"pull":                   func(outsider, _ *client) response { return outsider.sendPull("") },
		"push":                   func(outsider, _ *client) response { return outsider.sendPush(saveTask(newTask())) },
		"regenerate invite code": func(outsider, _ *client) response { return outsider.regenerateInviteCode() },
		"delete family":          func(outsider, _ *client) response { return outsider.deleteFamily() },
		"remove member":          (*client).removeMember,
	}
	for name, request := range requests {
		t.Run(name, func(t *testing.T) {
			t.Parallel()
			owner, outsider := newOwner(t, sharedServer), newOwner(t, sharedServer)
			expected := newCoparent(owner).pullFirstPage()
			outsider.family = owner.family

			actual := request(outsider, owner)

			assert.Equal(t, outcomeNotFamilyMember, actual.outcome)
			assert.Equal(t, expected, owner.pullFirstPage())
		})
	}
}

func TestRemoveMemberRefusesAnotherFamilysParent(t *testing.T) {
	t.Parallel()
	coparent := newCoparent(newOwner(t, sharedServer))

	actual := newOwner(t, sharedServer).removeMember(coparent)

	assert.Equal(t, outcomeNotFound, actual.outcome)
	assert.Equal(t, outcomeOK, coparent.sendPull("").outcome)
}

func TestPullWithoutAFamilyIDReturnsOnlyTheParentsFamily(t *testing.T) {
	t.Parallel()
	outsider := newOwner(t, sharedServer)
	expected := outsider.pullFirstPage()
	addFamilyRecords(newOwner(t, sharedServer))

	actual := decodeSuccess[api.PullResponse](t, outsider.send(http.MethodGet, "/sync/pull", nil))

	assert.Equal(t, expected, actual)
}

func TestParentWithoutAFamilyCannotSync(t *testing.T) {
	t.Parallel()
	parent := newParent(t, sharedServer)

	assert.Equal(t, outcomeNotFamilyMember, parent.send(http.MethodGet, "/sync/pull", nil).outcome)
	assert.Equal(t, outcomeNotFamilyMember, parent.send(http.MethodPost, "/sync/push", `{"changes": []}`).outcome)
}

func TestChangeCanNeitherReadNorWriteAnotherFamilysRecord(t *testing.T) {
	t.Parallel()
	owner, outsider := newOwner(t, sharedServer), newOwner(t, sharedServer)
	foreign, ownChild := addFamilyRecords(owner), outsider.addChild(50)
	foreignChildIDs := []any{foreign.child.getID()}
	changes := map[string]object{
		"family id":        saveFamily(foreign.family.editedAt(1)),
		"child id":         saveChild(foreign.child.editedAt(1)),
		"task id":          saveTask(foreign.task.editedAt(1)),
		"reward id":        saveReward(foreign.reward.editedAt(1)),
		"house rule id":    saveHouseRule(foreign.houseRule.editedAt(1)),
		"id of other type": saveTask(newTask().with("id", foreign.child.getID())),
		"goalRewardId":     saveChild(newChild().with("goalRewardId", foreign.reward.getID())),
		"task childIds":    saveTask(newTask().with("childIds", foreignChildIDs)),
		"reward childIds":  saveReward(newReward().with("childIds", foreignChildIDs)),
		"transaction id":   createTransaction(newEarning(ownChild, 1).with("id", foreign.transaction.getID())),
		"childId":          createTransaction(newEarning(foreign.child, 1)),
		"task refId":       createTransaction(newEarning(ownChild, 1).with("refId", foreign.task.getID())),
		"reward refId":     createTransaction(newRedemption(ownChild, 1).with("refId", foreign.reward.getID())),
		"house rule refId": createTransaction(newDeduction(ownChild, 1).with("refId", foreign.houseRule.getID())),
		"approve":          decideTransaction(foreign.transaction, "approve"),
		"reject":           decideTransaction(foreign.transaction, "reject"),
		"undo":             decideTransaction(foreign.transaction, "undo"),
		"fulfill":          decideTransaction(foreign.transaction, "fulfill"),
	}
	expectedForOwner, expectedForOutsider := owner.pullFirstPage(), outsider.pullFirstPage()

	for name, change := range changes {
		actual := outsider.pushChanges(change)

		assert.Equal(t, []outcome{outcomeNotFound}, listOutcomes(actual), name)
		assert.NotContains(t, encodeJSON(t, actual.Records), owner.family.ID.String(), name)
	}
	assert.Equal(t, expectedForOwner, owner.pullFirstPage())
	assert.Equal(t, expectedForOutsider, outsider.pullFirstPage())
}

func TestMalformedChangeCannotReadAnotherFamilysRecord(t *testing.T) {
	t.Parallel()
	owner := newOwner(t, sharedServer)
	foreign := addFamilyRecords(owner)

	actual := newOwner(t, sharedServer).pushChanges(
		createTransaction(foreign.family), createTransaction(foreign.child), createTransaction(foreign.task),
		createTransaction(foreign.reward), createTransaction(foreign.houseRule), saveTask(foreign.transaction),
	)

	assert.NotContains(t, encodeJSON(t, actual.Records), owner.family.ID.String())
}

func TestChangeIDIsScopedToTheFamily(t *testing.T) {
	t.Parallel()
	refusedChange := saveTask(newTask().with("value", 0))
	newOwner(t, sharedServer).pushChanges(refusedChange)

	actual := newOwner(t, sharedServer).applyChanges(refusedChange.with("record", newTask()))

	assert.Len(t, actual.Tasks, 1)
}

func TestLimitKeyIsScopedToTheFamily(t *testing.T) {
	t.Parallel()
	owner, otherOwner := newOwner(t, sharedServer), newOwner(t, sharedServer)
	otherOwner.applyChanges(createTransaction(newDailyCompletion(otherOwner.addChild(0))))

	owner.applyChanges(createTransaction(newDailyCompletion(owner.addChild(0))))

	assert.Equal(t, 5, owner.pullBalance())
}

func TestFamilyCanBeSavedAfterAnotherFamilyUsesItsIDForARecord(t *testing.T) {
	t.Parallel()
	owner := newOwner(t, sharedServer)
	newOwner(t, sharedServer).pushChanges(saveTask(newTask().with("id", owner.family.ID)))

	actual := listOutcomes(owner.pushChanges(saveFamily(newFamilyRecord(owner.family.ID))))

	assert.Equal(t, []outcome{outcomeOK}, actual)
}

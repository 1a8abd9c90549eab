package integration

import (
	"testing"

	"github.com/stretchr/testify/assert"
)

// runInBothOrders runs test twice. Its pushBoth applies two changes in separate pushes, reversed in the second run.
func runInBothOrders(t *testing.T, test func(t *testing.T, owner *client, pushBoth func(first, second object))) {
	t.Helper()
	for name, isReversed := range map[string]bool{"in order": false, "reversed": true} {
		t.Run(name, func(t *testing.T) {
			t.Parallel()
			owner := newOwner(t, sharedServer)
			test(t, owner, func(first, second object) {
				if isReversed {
					first, second = second, first
				}
				owner.applyChanges(first)
				owner.applyChanges(second)
			})
		})
	}
}

func TestLatestEditOfAFieldWins(t *testing.T) {
	t.Parallel()
	runInBothOrders(t, func(t *testing.T, owner *client, pushBoth func(first, second object)) {
		task := owner.addTask()

		pushBoth(saveTask(task.with("value", 6).editedAt(1)), saveTask(task.with("value", 7).editedAt(2)))

		assert.Equal(t, 7, owner.pullFirstPage().Records.Tasks[0].Value)
	})
}

func TestEditsOfDifferentFieldsAreMergedUnderTheLatestUpdatedAt(t *testing.T) {
	t.Parallel()
	runInBothOrders(t, func(t *testing.T, owner *client, pushBoth func(first, second object)) {
		task := owner.addTask()

		pushBoth(
			saveTask(task.with("value", 9).editedAt(1)).withChangedFields("value"),
			saveTask(task.with("sortIndex", 4).editedAt(2)).withChangedFields("sortIndex"),
		)

		actual := owner.pullFirstPage().Records.Tasks[0]
		assert.Equal(t, 9, actual.Value)
		assert.Equal(t, 4, actual.SortIndex)
		assert.Equal(t, encodeJSON(t, formatMinute(2)), encodeJSON(t, actual.UpdatedAt))
	})
}

func TestThemeChangeDoesNotRestoreAnOldParentPIN(t *testing.T) {
	t.Parallel()
	runInBothOrders(t, func(t *testing.T, owner *client, pushBoth func(first, second object)) {
		family := newFamilyRecord(owner.family.ID)

		pushBoth(
			saveFamily(family.with("parentPinHash", "new hash").editedAt(1)).withChangedFields("parentPinHash"),
			saveFamily(family.with("theme", "ocean").editedAt(2)).withChangedFields("theme"),
		)

		assert.Equal(t, "new hash", owner.pullFirstPage().Records.Family.ParentPinHash)
	})
}

func TestFamilyEditWithoutASaltKeepsTheStoredSalt(t *testing.T) {
	t.Parallel()
	owner := newOwner(t, sharedServer)
	edit := newFamilyRecord(owner.family.ID).without("parentPinSalt")

	actual := owner.applyChanges(saveFamily(edit)).Family.ParentPinSalt

	assert.Equal(t, "parent salt", actual)
}

func TestAgeRangeIsMergedAsOneField(t *testing.T) {
	t.Parallel()
	runInBothOrders(t, func(t *testing.T, owner *client, pushBoth func(first, second object)) {
		task := owner.addTask()

		pushBoth(
			saveTask(task.with("minAge", 12).editedAt(1)).withChangedFields("minAge"),
			saveTask(task.with("maxAge", 8).editedAt(2)).withChangedFields("maxAge"),
		)

		actual := owner.pullFirstPage().Records.Tasks[0]
		assert.Equal(t, []*int{nil, new(8)}, []*int{actual.MinAge, actual.MaxAge})
	})
}

func TestPINHashIsMergedWithItsSalt(t *testing.T) {
	t.Parallel()
	owner := newOwner(t, sharedServer)
	edit := owner.addChild(0).with("pinHash", "new hash").with("pinSalt", "new salt").editedAt(1)

	actual := owner.applyChanges(saveChild(edit).withChangedFields("pinHash")).Children[0].PinSalt

	assert.Equal(t, "new salt", actual)
}

func TestStoredValueStaysOnATie(t *testing.T) {
	t.Parallel()
	owner := newOwner(t, sharedServer)

	actual := owner.applyChanges(saveTask(owner.addTask().with("value", 9))).Tasks[0].Value

	assert.Equal(t, 5, actual)
}

func TestEmptyChangedFieldsChangesNothing(t *testing.T) {
	t.Parallel()
	owner, task := newOwner(t, sharedServer), newTask()
	expected := owner.applyChanges(saveTask(task))

	actual := owner.applyChanges(saveTask(task.with("value", 9).editedAt(1)).withChangedFields())

	assert.Equal(t, expected, actual)
}

func TestUnknownRecordIsInsertedWholeDespiteChangedFields(t *testing.T) {
	t.Parallel()
	change := saveTask(newTask().with("value", 9)).withChangedFields("title")

	actual := newOwner(t, sharedServer).applyChanges(change).Tasks[0].Value

	assert.Equal(t, 9, actual)
}

func TestRecordWithoutTransactionsIsMarkedDeleted(t *testing.T) {
	t.Parallel()
	owner := newOwner(t, sharedServer)
	owner.addChild(5)
	deletion := saveTask(owner.addTask().with("deleted", true).editedAt(1)).withChangedFields("deleted")

	actual := owner.applyChanges(deletion).Tasks[0]

	assert.True(t, actual.Deleted)
}

func TestChildWithATransactionIsArchivedInsteadOfDeleted(t *testing.T) {
	t.Parallel()
	runInBothOrders(t, func(t *testing.T, owner *client, pushBoth func(first, second object)) {
		child := owner.addChild(0)

		pushBoth(createTransaction(newEarning(child, 5)), saveChild(child.with("deleted", true).editedAt(1)))

		actual := owner.pullFirstPage().Records.Children[0]
		assert.False(t, actual.Deleted)
		assert.True(t, actual.Archived)
	})
}

func TestTaskWithATransactionIsDeactivatedInsteadOfDeleted(t *testing.T) {
	t.Parallel()
	runInBothOrders(t, func(t *testing.T, owner *client, pushBoth func(first, second object)) {
		task := owner.addTask()
		completion := newEarning(owner.addChild(0), 5).with("refId", task.getID())

		pushBoth(createTransaction(completion), saveTask(task.with("deleted", true).editedAt(1)))

		actual := owner.pullFirstPage().Records.Tasks[0]
		assert.False(t, actual.Deleted)
		assert.False(t, actual.Active)
	})
}

func TestRewardWithATransactionIsDeactivatedInsteadOfDeleted(t *testing.T) {
	t.Parallel()
	runInBothOrders(t, func(t *testing.T, owner *client, pushBoth func(first, second object)) {
		reward := newReward()
		owner.applyChanges(saveReward(reward))
		redemption := newRedemption(owner.addChild(5), 5).with("refId", reward.getID())

		pushBoth(createTransaction(redemption), saveReward(reward.with("deleted", true).editedAt(1)))

		actual := owner.pullFirstPage().Records.Rewards[0]
		assert.False(t, actual.Deleted)
		assert.False(t, actual.Active)
	})
}

func TestDeletionSeesATransactionOfTheSamePush(t *testing.T) {
	t.Parallel()
	child := newChild()

	actual := newOwner(t, sharedServer).applyChanges(
		saveChild(child), createTransaction(newEarning(child, 5)), saveChild(child.with("deleted", true).editedAt(1)),
	).Children[0]

	assert.True(t, actual.Archived)
}

func TestEditOlderThanADeletionDoesNotRestoreTheArchivedChild(t *testing.T) {
	t.Parallel()
	owner := newOwner(t, sharedServer)
	child := owner.addChild(5)
	owner.applyChanges(saveChild(child.with("deleted", true).editedAt(2)).withChangedFields("deleted"))

	actual := owner.applyChanges(saveChild(child.editedAt(1))).Children[0]

	assert.True(t, actual.Archived)
}

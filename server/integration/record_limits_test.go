package integration

import (
	"testing"

	"github.com/stretchr/testify/assert"
)

func TestFamilyHoldsTenTimesTheAppsLimitOfRecords(t *testing.T) {
	t.Parallel()
	cases := map[string]struct {
		limit       int
		buildChange func() object
	}{
		"children":    {200, func() object { return saveChild(newChild()) }},
		"tasks":       {2_000, func() object { return saveTask(newTask()) }},
		"rewards":     {2_000, func() object { return saveReward(newReward()) }},
		"house rules": {1_000, func() object { return saveHouseRule(newHouseRule()) }},
	}
	for name, testCase := range cases {
		t.Run(name, func(t *testing.T) {
			t.Parallel()
			owner := newOwner(t, sharedServer)
			owner.applyChanges(buildChanges(testCase.limit-1, testCase.buildChange)...)

			actual := listOutcomes(owner.pushChanges(buildChanges(2, testCase.buildChange)...))

			assert.Equal(t, []outcome{outcomeOK, outcomeLimitExceeded}, actual)
		})
	}
}

// addChildrenUpToTheLimit returns one of the children.
func addChildrenUpToTheLimit(owner *client) object {
	owner.applyChanges(buildChanges(199, func() object { return saveChild(newChild()) })...)
	return owner.addChild(0)
}

func TestRecordCanBeEditedAtTheLimit(t *testing.T) {
	t.Parallel()
	owner := newOwner(t, sharedServer)
	child := addChildrenUpToTheLimit(owner)

	actual := listOutcomes(owner.pushChanges(saveChild(child.editedAt(1))))

	assert.Equal(t, []outcome{outcomeOK}, actual)
}

func TestDeletedRecordDoesNotCountTowardTheLimit(t *testing.T) {
	t.Parallel()
	owner := newOwner(t, sharedServer)
	owner.applyChanges(saveChild(addChildrenUpToTheLimit(owner).with("deleted", true).editedAt(1)))

	actual := listOutcomes(owner.pushChanges(saveChild(newChild())))

	assert.Equal(t, []outcome{outcomeOK}, actual)
}

package integration

import (
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tallyberry/server/api"
)

func TestPushRepeatedAfterALostResponseChangesNothing(t *testing.T) {
	t.Parallel()
	owner := newOwner(t, sharedServer)
	change := createTransaction(newDailyCompletion(owner.addChild(0)))
	expected := owner.pushChanges(change)
	expectedPage := owner.pullFirstPage()

	actual := owner.pushChanges(change)

	assert.Equal(t, expected, actual)
	assert.Equal(t, expectedPage, owner.pullFirstPage())
}

func TestPushRepeatedInParallelStoresOneTransaction(t *testing.T) {
	t.Parallel()
	owner := newOwner(t, sharedServer)
	change := createTransaction(newEarning(owner.addChild(0), 5))

	runConcurrently(8, func(int) api.Records { return owner.applyChanges(change) })

	assert.Equal(t, 5, owner.pullBalance())
}

func TestChangeIDRepeatedInOnePushIsAppliedOnce(t *testing.T) {
	t.Parallel()
	change := saveTask(newTask())

	actual := newOwner(t, sharedServer).applyChanges(change, change.with("record", newTask())).Tasks

	assert.Len(t, actual, 1)
}

func TestTransactionRepeatedUnderANewChangeIDKeepsItsFirstVersion(t *testing.T) {
	t.Parallel()
	owner := newOwner(t, sharedServer)
	earning := owner.addTransaction(newEarning(owner.addChild(0), 5))

	owner.applyChanges(createTransaction(earning.with("amount", 900).with("status", "rejected")))

	assert.Equal(t, 5, owner.pullBalance())
}

// refuseApprovalThenAddCredits returns an approval that was refused and that the balance now covers.
func refuseApprovalThenAddCredits(owner *client) object {
	child := owner.addChild(0)
	approval := decideTransaction(owner.addTransaction(newRedemption(child, 5)), "approve")
	require.Equal(owner.t, []outcome{outcomeInsufficientBalance}, listOutcomes(owner.pushChanges(approval)))
	owner.addTransaction(newEarning(child, 5))
	return approval
}

func TestRefusedChangeKeepsItsResultWhenRepeated(t *testing.T) {
	t.Parallel()
	owner := newOwner(t, sharedServer)
	approval := refuseApprovalThenAddCredits(owner)

	actual := listOutcomes(owner.pushChanges(approval))

	assert.Equal(t, []outcome{outcomeInsufficientBalance}, actual)
}

func TestRefusedChangeCanBeRetriedUnderANewChangeID(t *testing.T) {
	t.Parallel()
	owner := newOwner(t, sharedServer)
	approval := refuseApprovalThenAddCredits(owner)

	actual := listOutcomes(owner.pushChanges(approval.with("changeId", uuid.New())))

	assert.Equal(t, []outcome{outcomeOK}, actual)
}

func TestResultsEchoTheChangeIDsInOrder(t *testing.T) {
	t.Parallel()
	validID := uuid.NewString()
	change := saveTask(newTask())

	results := newOwner(t, sharedServer).pushChanges(
		change.with("changeId", "not a UUID"), change.with("changeId", validID), change.without("changeId"),
	).Results

	actual := []string{results[0].ChangeID, results[1].ChangeID, results[2].ChangeID}
	assert.Equal(t, []string{"not a UUID", validID, ""}, actual)
}

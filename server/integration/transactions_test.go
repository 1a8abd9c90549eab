package integration

import (
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tallyberry/server/api"
)

// resolution is what the server decided about a transaction.
type resolution struct {
	status api.TransactionStatus
	reason api.StatusReason
	amount int
}

// resolveChange applies a change that names one transaction, and returns its stored resolution.
func (c *client) resolveChange(change object) resolution {
	c.t.Helper()
	cursor := c.pullFirstPage().Cursor
	pushed := c.applyChanges(change).Transactions
	require.Equal(c.t, c.pullSince(cursor).Records.Transactions, pushed)

	stored := resolution{status: pushed[0].Status, amount: pushed[0].Amount}
	if pushed[0].StatusReason != nil {
		stored.reason = *pushed[0].StatusReason
	}
	return stored
}

func TestTotalsCountOnlyApprovedTransactions(t *testing.T) {
	t.Parallel()
	owner := newOwner(t, sharedServer)
	child := owner.addChild(100)

	actual := owner.applyChanges(
		createTransaction(newEarning(child, 7).with("status", "pending")),
		createTransaction(newRedemption(child, 20)),
		createTransaction(newRedemption(child, 9).with("status", "pending")),
		createTransaction(newDeduction(child, 3)),
		createTransaction(newBonus(child).with("kind", "adjust").with("amount", 40)),
	).Children[0]

	assert.Equal(t, 100-20-3+40, actual.Balance)
	assert.Equal(t, 100, actual.LifetimeEarned)
}

func TestSecondCompletionOfADailyTaskIsADuplicate(t *testing.T) {
	t.Parallel()
	owner := newOwner(t, sharedServer)
	child := owner.addChild(0)
	owner.applyChanges(createTransaction(newDailyCompletion(child).with("status", "pending")))

	actual := owner.resolveChange(createTransaction(newDailyCompletion(child)))

	assert.Equal(t, resolution{"rejected", "duplicate", 5}, actual)
}

func TestParallelCompletionsOfADailyTaskAreCreditedOnce(t *testing.T) {
	t.Parallel()
	owner := newOwner(t, sharedServer)
	child := owner.addChild(0)

	runConcurrently(8, func(int) api.Records { return owner.applyChanges(createTransaction(newDailyCompletion(child))) })

	assert.Equal(t, 5, owner.pullBalance())
}

func TestFirstComeTaskCreditsOnlyTheFirstChild(t *testing.T) {
	t.Parallel()
	owner := newOwner(t, sharedServer)
	owner.applyChanges(createTransaction(newDailyCompletion(owner.addChild(0))))

	actual := owner.resolveChange(createTransaction(newDailyCompletion(owner.addChild(0))))

	assert.Equal(t, resolution{"rejected", "duplicate", 5}, actual)
}

func TestRedemptionBeyondTheStockWaitsForAParent(t *testing.T) {
	t.Parallel()
	owner := newOwner(t, sharedServer)
	redemption := newRedemption(owner.addChild(50), 5).with("limitKey", "movie/2100-W01").with("limitCount", 1)
	owner.applyChanges(createTransaction(redemption))

	actual := owner.resolveChange(createTransaction(redemption.with("id", uuid.New())))

	assert.Equal(t, resolution{"pending", "out_of_stock", -5}, actual)
}

func TestRedemptionOfCreditsThatAPendingOneReservesWaitsForAParent(t *testing.T) {
	t.Parallel()
	owner := newOwner(t, sharedServer)
	child := owner.addChild(10)
	owner.applyChanges(createTransaction(newRedemption(child, 6).with("status", "pending")))

	actual := owner.resolveChange(createTransaction(newRedemption(child, 5)))

	assert.Equal(t, resolution{"pending", "insufficient_balance", -5}, actual)
}

func TestParallelRedemptionsNeverOverspend(t *testing.T) {
	t.Parallel()
	owner := newOwner(t, sharedServer)
	child := owner.addChild(35)

	runConcurrently(8, func(int) api.Records { return owner.applyChanges(createTransaction(newRedemption(child, 10))) })

	assert.Equal(t, 5, owner.pullBalance())
}

func TestDeductionIsCappedAtTheBalance(t *testing.T) {
	t.Parallel()
	owner := newOwner(t, sharedServer)

	actual := owner.resolveChange(createTransaction(newDeduction(owner.addChild(3), 10)))

	assert.Equal(t, resolution{"approved", "capped", -3}, actual)
}

func TestTransactionOfAnUnknownChildIsRefused(t *testing.T) {
	t.Parallel()
	actual := newOwner(t, sharedServer).pushChanges(createTransaction(newEarning(newChild(), 5)))

	assert.Equal(t, []outcome{outcomeNotFound}, listOutcomes(actual))
}

func TestCompletionOfATaskWhoseSaveFailedIsCredited(t *testing.T) {
	t.Parallel()
	owner, task := newOwner(t, sharedServer), newTask().with("title", "")
	completion := newEarning(owner.addChild(0), 5).with("refId", task.getID())

	owner.pushChanges(saveTask(task), createTransaction(completion))

	assert.Equal(t, 5, owner.pullBalance())
}

func TestParentUIDIsStoredOnlyForAMemberOfTheFamily(t *testing.T) {
	t.Parallel()
	owner := newOwner(t, sharedServer)
	child := owner.addChild(0)
	coparentUID, outsiderUID := newCoparent(owner).parent.UID, newOwner(t, sharedServer).parent.UID
	cases := map[string]struct {
		transaction object
		expected    *uuid.UUID
	}{
		"omitted":             {newBonus(child), &owner.parent.UID},
		"another member":      {newBonus(child).with("parentUid", coparentUID), &coparentUID},
		"not a member":        {newBonus(child).with("parentUid", outsiderUID), nil},
		"child's transaction": {newEarning(child, 1).with("parentUid", coparentUID), nil},
	}
	for name, testCase := range cases {
		actual := owner.applyChanges(createTransaction(testCase.transaction)).Transactions[0].ParentUID

		assert.Equal(t, testCase.expected, actual, name)
	}
}

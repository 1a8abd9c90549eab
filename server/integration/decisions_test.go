package integration

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"tallyberry/server/api"
)

var outcomeInsufficientBalance = outcome{http.StatusConflict, api.ErrorCodeInsufficientBalance}

func TestCompletionThatBothParentsApproveIsCreditedOnce(t *testing.T) {
	t.Parallel()
	owner := newOwner(t, sharedServer)
	completion := owner.addTransaction(newEarning(owner.addChild(0), 15).with("status", "pending"))

	owner.applyChanges(decideTransaction(completion, "approve"))
	newCoparent(owner).applyChanges(decideTransaction(completion, "approve"))

	assert.Equal(t, 15, owner.pullBalance())
}

func TestFirstOfTwoOppositeDecisionsStands(t *testing.T) {
	t.Parallel()
	owner := newOwner(t, sharedServer)
	completion := owner.addTransaction(newEarning(owner.addChild(0), 15).with("status", "pending"))
	decisions := []object{decideTransaction(completion, "approve"), decideTransaction(completion, "reject")}

	actual := runConcurrently(2, func(index int) []outcome { return listOutcomes(owner.pushChanges(decisions[index])) })

	expected := [][]outcome{{outcomeOK}, {{http.StatusConflict, api.ErrorCodeAlreadyDecided}}}
	assert.ElementsMatch(t, expected, actual)
}

func TestRejectionStoresItsTimeAndNote(t *testing.T) {
	t.Parallel()
	owner := newOwner(t, sharedServer)
	completion := owner.addTransaction(newEarning(owner.addChild(0), 5).with("status", "pending"))
	owner.applyChanges(decideTransaction(completion, "reject").with("rejectionNote", " Not finished "))

	actual := owner.pullFirstPage().Records.Transactions[0]

	assert.Equal(t, new("Not finished"), actual.RejectionNote)
	assert.Equal(t, encodeJSON(t, formatMinute(1)), encodeJSON(t, actual.DecidedAt))
}

func TestChildsRejectionIsAWithdrawal(t *testing.T) {
	t.Parallel()
	owner := newOwner(t, sharedServer)
	request := owner.addTransaction(newRedemption(owner.addChild(5), 5).with("status", "pending"))

	actual := owner.resolveChange(decideTransaction(request, "reject").with("actor", "child"))

	assert.Equal(t, resolution{"rejected", "withdrawn", -5}, actual)
}

func TestRejectedRedemptionReleasesItsCredits(t *testing.T) {
	t.Parallel()
	owner := newOwner(t, sharedServer)
	child := owner.addChild(5)
	request := owner.addTransaction(newRedemption(child, 5).with("status", "pending"))
	owner.applyChanges(decideTransaction(request, "reject"))

	actual := owner.resolveChange(createTransaction(newRedemption(child, 5)))

	assert.Equal(t, resolution{status: "approved", amount: -5}, actual)
}

func TestApprovingARedemptionBeyondTheStockClearsItsReason(t *testing.T) {
	t.Parallel()
	owner := newOwner(t, sharedServer)
	first := owner.addTransaction(newRedemption(owner.addChild(10), 5).with("limitKey", "movie").with("limitCount", 1))
	second := owner.addTransaction(first.with("id", uuid.New()))

	actual := owner.resolveChange(decideTransaction(second, "approve"))

	assert.Equal(t, resolution{status: "approved", amount: -5}, actual)
}

func TestSpentCreditsCannotBeUndone(t *testing.T) {
	t.Parallel()
	owner := newOwner(t, sharedServer)
	child := owner.addChild(0)
	earning := owner.addTransaction(newEarning(child, 5))
	owner.addTransaction(newRedemption(child, 1))

	actual := listOutcomes(owner.pushChanges(decideTransaction(earning, "undo")))

	assert.Equal(t, []outcome{outcomeInsufficientBalance}, actual)
}

func TestUndoneTaskCanBeCompletedAgainInTheSamePush(t *testing.T) {
	t.Parallel()
	owner := newOwner(t, sharedServer)
	child := owner.addChild(0)
	completion := owner.addTransaction(newDailyCompletion(child))

	owner.applyChanges(decideTransaction(completion, "undo"), createTransaction(newDailyCompletion(child)))

	assert.Equal(t, 5, owner.pullBalance())
}

func TestUndoingAnOriginalFreesTheLimitWithoutCreditingItsDuplicate(t *testing.T) {
	t.Parallel()
	owner := newOwner(t, sharedServer)
	child := owner.addChild(0)
	original := owner.addTransaction(newDailyCompletion(child))
	owner.addTransaction(newDailyCompletion(child))
	owner.applyChanges(decideTransaction(original, "undo"))

	owner.addTransaction(newDailyCompletion(child).with("amount", 7))

	assert.Equal(t, 7, owner.pullBalance())
}

func TestFulfillmentKeepsItsFirstTime(t *testing.T) {
	t.Parallel()
	owner := newOwner(t, sharedServer)
	redemption := owner.addTransaction(newRedemption(owner.addChild(5), 5))
	owner.applyChanges(decideTransaction(redemption, "fulfill").with("decidedAt", formatMinute(3)))

	actual := owner.applyChanges(decideTransaction(redemption, "fulfill")).Transactions[0].FulfilledAt

	assert.Equal(t, encodeJSON(t, formatMinute(3)), encodeJSON(t, actual))
}

package ledger

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tallyberry/server/api"
)

var (
	approval        = Decision{Action: api.DecisionActionApprove}
	rejection       = Decision{Action: api.DecisionActionReject}
	undo            = Decision{Action: api.DecisionActionUndo}
	fulfillment     = Decision{Action: api.DecisionActionFulfill}
	parentRejection = Decision{Action: api.DecisionActionReject, Actor: api.ActorParent}
	withdrawal      = Decision{Action: api.DecisionActionReject, Actor: api.ActorChild}
	childUndo       = Decision{Action: api.DecisionActionUndo, Actor: api.ActorChild}
	childApproval   = Decision{Action: api.DecisionActionApprove, Actor: api.ActorChild}

	pendingRedemption   = newTransaction(redeem, -5, withStatus(pending), withReason("out_of_stock"))
	fulfilledRedemption = newTransaction(redeem, -5, withStatus(pending), withFulfillment)
	approvedRedemption  = newTransaction(redeem, -5)
	rejectedRedemption  = newTransaction(redeem, -5, withStatus(rejected))
	duplicateEarning    = newTransaction(earn, 5, withStatus(rejected), withReason("duplicate"))
)

func TestDecisionChangesTheStatus(t *testing.T) {
	t.Parallel()
	cases := map[string]struct {
		stored   api.Transaction
		decision Decision
		expected string
	}{
		"approve pending":           {pendingRedemption, approval, "approved"},
		"reject pending":            {pendingRedemption, rejection, "rejected"},
		"parent rejects fulfilled":  {fulfilledRedemption, parentRejection, "rejected"},
		"withdraw pending":          {pendingRedemption, withdrawal, "rejected/withdrawn"},
		"undo pending":              {pendingRedemption, undo, "rejected/undone"},
		"undo approved":             {approvedRedemption, undo, "rejected/undone"},
		"child undoes a completion": {newTransaction(earn, 5), childUndo, "rejected/undone"},
	}
	for name, testCase := range cases {
		t.Run(name, func(t *testing.T) {
			t.Parallel()
			actual, err := newLedger(Account{Balance: 5, PendingCost: 9}).Decide(testCase.stored, testCase.decision)

			require.NoError(t, err)
			assert.Equal(t, testCase.expected, formatStatus(actual))
		})
	}
}

func TestDecisionIsAcceptedWithoutEffect(t *testing.T) {
	t.Parallel()
	cases := map[string]struct {
		stored   api.Transaction
		decision Decision
	}{
		"approve approved":  {approvedRedemption, approval},
		"reject rejected":   {rejectedRedemption, rejection},
		"undo rejected":     {rejectedRedemption, undo},
		"fulfill fulfilled": {fulfilledRedemption, fulfillment},
		"approve duplicate": {duplicateEarning, approval},
		"undo duplicate":    {duplicateEarning, undo},
	}
	for name, testCase := range cases {
		t.Run(name, func(t *testing.T) {
			t.Parallel()
			actual, err := New().Decide(testCase.stored, testCase.decision)

			require.NoError(t, err)
			assert.Equal(t, testCase.stored, actual)
		})
	}
}

func TestDecisionIsRefusedAndLeavesTheTotals(t *testing.T) {
	t.Parallel()
	cases := map[string]struct {
		stored   api.Transaction
		decision Decision
		expected api.ErrorCode
	}{
		"approve rejected":          {rejectedRedemption, approval, "already_decided"},
		"reject approved":           {approvedRedemption, rejection, "already_decided"},
		"withdraw approved":         {approvedRedemption, withdrawal, "already_decided"},
		"approve above the balance": {pendingRedemption, approval, "insufficient_balance"},
		"undo spent earning":        {newTransaction(earn, 5), undo, "insufficient_balance"},
		"withdraw fulfilled":        {fulfilledRedemption, withdrawal, "invalid_transition"},
		"withdraw without an actor": {fulfilledRedemption, rejection, "invalid_transition"},
		"child undoes fulfilled":    {fulfilledRedemption, childUndo, "invalid_transition"},
		"child approves":            {pendingRedemption, childApproval, "invalid_transition"},
		"fulfill rejected":          {rejectedRedemption, fulfillment, "invalid_transition"},
		"fulfill earning":           {newTransaction(earn, 5), fulfillment, "invalid_transition"},
	}
	for name, testCase := range cases {
		t.Run(name, func(t *testing.T) {
			t.Parallel()
			ledger := newLedger(Account{Balance: 4})

			_, err := ledger.Decide(testCase.stored, testCase.decision)

			assert.ErrorContains(t, err, string(testCase.expected))
			assert.Equal(t, newLedger(Account{Balance: 4}), ledger)
		})
	}
}

func TestApprovalMovesAPendingCostToTheBalance(t *testing.T) {
	t.Parallel()
	ledger := newLedger(Account{Balance: 8, PendingCost: 5})

	_, err := ledger.Decide(pendingRedemption, approval)

	require.NoError(t, err)
	assert.Equal(t, Account{Balance: 3}, ledger.Accounts[childID])
}

func TestUndoingACappedDeductionReturnsOnlyWhatItTook(t *testing.T) {
	t.Parallel()
	ledger := newLedger(Account{Balance: 3})

	_, err := ledger.Decide(ledger.Append(newTransaction(deduct, -10)), undo)

	require.NoError(t, err)
	assert.Equal(t, Account{Balance: 3}, ledger.Accounts[childID])
}

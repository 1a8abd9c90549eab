package ledger

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"tallyberry/server/api"
)

func TestAppendResolvesAConflictWithStoredTransactions(t *testing.T) {
	t.Parallel()
	cases := map[string]struct {
		transaction    api.Transaction
		expectedStatus string
		expectedAmount int
	}{
		"earning without a limit":      {newTransaction(earn, 5), "approved", 5},
		"earning below its limit":      {newTransaction(earn, 5, withLimit(2)), "approved", 5},
		"earning at its limit":         {newTransaction(earn, 5, withLimit(1)), "rejected/duplicate", 5},
		"redemption of all unreserved": {newTransaction(redeem, -6), "approved", -6},
		"redemption of reserved":       {newTransaction(redeem, -7), "pending/insufficient_balance", -7},
		"redemption at its limit":      {newTransaction(redeem, -7, withLimit(1)), "pending/out_of_stock", -7},
		"pending redemption":           {newTransaction(redeem, -6, withStatus(pending)), "pending", -6},
		"rejected redemption":          {newTransaction(redeem, -99, withStatus(rejected)), "rejected", -99},
		"deduction of the balance":     {newTransaction(deduct, -10), "approved", -10},
		"deduction above the balance":  {newTransaction(deduct, -11), "approved/capped", -10},
		"deduction capped by a device": {newTransaction(deduct, -3, withReason("capped")), "approved/capped", -3},
		"adjustment above the balance": {newTransaction(adjust, -11), "approved/capped", -10},
		"positive adjustment":          {newTransaction(adjust, 11), "approved", 11},
	}
	for name, testCase := range cases {
		t.Run(name, func(t *testing.T) {
			t.Parallel()
			ledger := newLedger(Account{Balance: 10, PendingCost: 4})
			ledger.LimitUses[limitKey] = 1

			actual := ledger.Append(testCase.transaction)

			assert.Equal(t, testCase.expectedStatus, formatStatus(actual))
			assert.Equal(t, testCase.expectedAmount, actual.Amount)
		})
	}
}

func TestDeductionFromAnEmptyBalanceIsCappedToZero(t *testing.T) {
	t.Parallel()
	actual := New().Append(newTransaction(deduct, -5))

	assert.Equal(t, newTransaction(deduct, 0, withReason("capped")), actual)
}

func TestAppendUpdatesTheAccount(t *testing.T) {
	t.Parallel()
	ledger := New()

	ledger.Append(newTransaction(earn, 20))
	ledger.Append(newTransaction(earn, 7, withStatus(pending)))
	ledger.Append(newTransaction(redeem, -5))
	ledger.Append(newTransaction(redeem, -3, withStatus(pending)))

	assert.Equal(t, Account{Balance: 15, PendingCost: 3}, ledger.Accounts[childID])
}

func TestOnlyTransactionsThatAreNotRejectedUseALimit(t *testing.T) {
	t.Parallel()
	ledger := New()

	for _, status := range []api.TransactionStatus{pending, approved, rejected} {
		ledger.Append(newTransaction(earn, 5, withLimit(9), withStatus(status)))
	}

	assert.Equal(t, 2, ledger.LimitUses[limitKey])
}

package ledger

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"tallyberry/server/api"
)

func TestValidationAcceptsTheBoundsOfEachKind(t *testing.T) {
	t.Parallel()
	for _, transaction := range []api.Transaction{
		newTransaction(earn, 1, withChildActor), newTransaction(earn, 1_000),
		newTransaction(redeem, -1, withChildActor), newTransaction(redeem, -10_000, withFulfillment),
		newTransaction(deduct, 0, withReason("capped")), newTransaction(deduct, -1_000),
		newTransaction(adjust, -100_000), newTransaction(adjust, 100_000),
	} {
		assert.NoError(t, ValidateTransaction(transaction))
	}
}

func TestValidationNamesTheInvalidField(t *testing.T) {
	t.Parallel()
	withoutLimitKey := func(transaction *api.Transaction) { transaction.LimitKey = nil }
	transactionsByField := map[string][]api.Transaction{
		"record.amount": {
			newTransaction(earn, 0), newTransaction(earn, 1_001),
			newTransaction(redeem, 0), newTransaction(redeem, -10_001),
			newTransaction(deduct, 1), newTransaction(deduct, 0), newTransaction(deduct, -1_001),
			newTransaction(adjust, 0),
		},
		"record.actor":       {newTransaction(deduct, -1, withChildActor), newTransaction(adjust, 1, withChildActor)},
		"record.status":      {newTransaction(deduct, -1, withStatus(pending))},
		"record.fulfilledAt": {newTransaction(earn, 1, withFulfillment)},
		"record.limitKey":    {newTransaction(earn, 1, withLimit(1), withoutLimitKey)},
	}
	for field, transactions := range transactionsByField {
		for _, transaction := range transactions {
			assert.ErrorContains(t, ValidateTransaction(transaction), field, "%s of %d", transaction.Kind, transaction.Amount)
		}
	}
}

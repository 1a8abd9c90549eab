package ledger

import (
	"fmt"

	"github.com/google/uuid"

	"tallyberry/server/api"
)

const (
	limitKey = "reading/2100-01-01"

	earn   = api.TransactionKindEarn
	redeem = api.TransactionKindRedeem
	deduct = api.TransactionKindDeduct
	adjust = api.TransactionKindAdjust

	pending  = api.TransactionStatusPending
	approved = api.TransactionStatusApproved
	rejected = api.TransactionStatusRejected
)

var childID = uuid.New()

type option func(*api.Transaction)

func newLedger(account Account) *Ledger {
	ledger := New()
	ledger.Accounts[childID] = account
	return ledger
}

// newTransaction returns an approved transaction by a parent.
func newTransaction(kind api.TransactionKind, amount int, options ...option) api.Transaction {
	transaction := api.Transaction{ChildID: childID, Kind: kind, Amount: amount, Status: approved, Actor: api.ActorParent}
	for _, apply := range options {
		apply(&transaction)
	}
	return transaction
}

func withStatus(status api.TransactionStatus) option {
	return func(transaction *api.Transaction) { transaction.Status = status }
}

func withReason(reason api.StatusReason) option {
	return func(transaction *api.Transaction) { transaction.StatusReason = &reason }
}

func withLimit(count int) option {
	return func(transaction *api.Transaction) {
		transaction.LimitKey, transaction.LimitCount = new(limitKey), &count
	}
}

func withChildActor(transaction *api.Transaction) {
	transaction.Actor = api.ActorChild
}

func withFulfillment(transaction *api.Transaction) {
	transaction.FulfilledAt = &api.Timestamp{}
}

// formatStatus returns the status and any reason, as in "pending/out_of_stock".
func formatStatus(transaction api.Transaction) string {
	if transaction.StatusReason == nil {
		return string(transaction.Status)
	}
	return fmt.Sprintf("%s/%s", transaction.Status, *transaction.StatusReason)
}

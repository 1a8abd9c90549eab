package ledger

import (
	"tallyberry/server/api"
	"tallyberry/server/internal/problem"
)

var errFulfilled = problem.New(api.ErrorCodeInvalidTransition, `only actor "parent" reverses a fulfilled redemption`)

// Decision is an action on a stored transaction.
type Decision struct {
	Action api.DecisionAction
	// Actor is empty if the device did not name one.
	Actor         api.Actor
	DecidedAt     api.Timestamp
	RejectionNote *string
}

// Decide returns stored after decision. The result equals stored if the decision is accepted but has no effect.
func (l *Ledger) Decide(stored api.Transaction, decision Decision) (api.Transaction, error) {
	decided, err := applyDecision(stored, decision)
	if err != nil {
		return stored, err
	}
	balance := l.Accounts[stored.ChildID].Balance
	if decrease := getApprovedAmount(stored) - getApprovedAmount(decided); decrease > balance {
		return stored, problem.New(api.ErrorCodeInsufficientBalance,
			"action %q would subtract %d from a balance of %d", decision.Action, decrease, balance)
	}
	l.addToTotals(stored, -1)
	l.addToTotals(decided, 1)
	return decided, nil
}

func applyDecision(transaction api.Transaction, decision Decision) (api.Transaction, error) {
	switch {
	case hasReason(transaction, api.StatusReasonDuplicate) && transaction.Status == api.TransactionStatusRejected:
		return transaction, nil
	case decision.Action == api.DecisionActionReject:
		return rejectTransaction(transaction, decision)
	case decision.Action == api.DecisionActionUndo:
		return undoTransaction(transaction, decision)
	case decision.Actor == api.ActorChild:
		return transaction, problem.New(api.ErrorCodeInvalidTransition, "a child cannot %s", decision.Action)
	case decision.Action == api.DecisionActionApprove:
		return approveTransaction(transaction, decision)
	default:
		return fulfillTransaction(transaction, decision)
	}
}

func approveTransaction(transaction api.Transaction, decision Decision) (api.Transaction, error) {
	switch transaction.Status {
	case api.TransactionStatusApproved:
		return transaction, nil
	case api.TransactionStatusRejected:
		return transaction, problem.New(api.ErrorCodeAlreadyDecided, "the transaction is already rejected")
	default:
		return setStatus(transaction, api.TransactionStatusApproved, nil, decision), nil
	}
}

func rejectTransaction(transaction api.Transaction, decision Decision) (api.Transaction, error) {
	switch {
	case transaction.Status == api.TransactionStatusRejected:
		return transaction, nil
	case transaction.Status == api.TransactionStatusApproved:
		return transaction, problem.New(api.ErrorCodeAlreadyDecided, "the transaction is already approved")
	case decision.Actor != api.ActorParent && transaction.FulfilledAt != nil:
		// A rejection without an actor can be a child's withdrawal.
		return transaction, errFulfilled
	case decision.Actor == api.ActorChild:
		return setStatus(transaction, api.TransactionStatusRejected, new(api.StatusReasonWithdrawn), decision), nil
	default:
		transaction.RejectionNote = decision.RejectionNote
		return setStatus(transaction, api.TransactionStatusRejected, nil, decision), nil
	}
}

func undoTransaction(transaction api.Transaction, decision Decision) (api.Transaction, error) {
	switch {
	case transaction.Status == api.TransactionStatusRejected:
		return transaction, nil
	case decision.Actor == api.ActorChild && transaction.FulfilledAt != nil:
		return transaction, errFulfilled
	default:
		return setStatus(transaction, api.TransactionStatusRejected, new(api.StatusReasonUndone), decision), nil
	}
}

func fulfillTransaction(transaction api.Transaction, decision Decision) (api.Transaction, error) {
	if transaction.Kind != api.TransactionKindRedeem || transaction.Status == api.TransactionStatusRejected {
		return transaction, problem.New(api.ErrorCodeInvalidTransition,
			"cannot fulfill a transaction with kind %q and status %q", transaction.Kind, transaction.Status)
	}
	if transaction.FulfilledAt == nil {
		transaction.FulfilledAt = &decision.DecidedAt
	}
	return transaction, nil
}

// setStatus always replaces the reason, because a reason explains the current status: an approved redemption is no
// longer out of stock.
func setStatus(
	transaction api.Transaction, status api.TransactionStatus, reason *api.StatusReason, decision Decision,
) api.Transaction {
	transaction.Status = status
	transaction.StatusReason = reason
	transaction.DecidedAt = &decision.DecidedAt
	return transaction
}

func getApprovedAmount(transaction api.Transaction) int {
	if transaction.Status != api.TransactionStatusApproved {
		return 0
	}
	return transaction.Amount
}

// Package ledger holds the rules of transactions: which are valid, how conflicts between devices are resolved and
// which decisions apply. It does no I/O.
package ledger

import (
	"cmp"

	"github.com/google/uuid"

	"tallyberry/server/api"
)

// Account holds the totals of one child.
type Account struct {
	// Balance is the sum of the approved amounts. It is never negative.
	Balance int
	// PendingCost is the total cost of the pending redemptions. It can exceed Balance.
	PendingCost int
}

// Ledger holds the totals of a family's transactions that the rules depend on. Its methods keep them current.
type Ledger struct {
	// Accounts is keyed by child id.
	Accounts map[uuid.UUID]Account
	// LimitUses counts the transactions that are not rejected, by limit key.
	LimitUses map[string]int
}

// New returns a Ledger without transactions.
func New() *Ledger {
	return &Ledger{Accounts: map[uuid.UUID]Account{}, LimitUses: map[string]int{}}
}

// Append adds a transaction that passed [ValidateTransaction] and returns it as it must be stored. A conflict changes
// its status or amount and never refuses it, because the device has already shown it to succeed.
func (l *Ledger) Append(transaction api.Transaction) api.Transaction {
	resolved := l.resolveConflict(transaction)
	l.addToTotals(resolved, 1)
	return resolved
}

func (l *Ledger) resolveConflict(transaction api.Transaction) api.Transaction {
	if transaction.Status == api.TransactionStatusRejected {
		return transaction
	}
	account := l.Accounts[transaction.ChildID]

	switch transaction.Kind {
	case api.TransactionKindEarn:
		if l.isLimitReached(transaction) {
			transaction.Status = api.TransactionStatusRejected
			transaction.StatusReason = new(api.StatusReasonDuplicate)
			transaction.DecidedAt = cmp.Or(transaction.DecidedAt, new(transaction.CreatedAt))
		}
	case api.TransactionKindRedeem:
		if l.isLimitReached(transaction) {
			return requireApproval(transaction, api.StatusReasonOutOfStock)
		}
		if -transaction.Amount > account.Balance-account.PendingCost {
			return requireApproval(transaction, api.StatusReasonInsufficientBalance)
		}
	case api.TransactionKindDeduct, api.TransactionKindAdjust:
		if -transaction.Amount > account.Balance {
			transaction.Amount = -account.Balance
			transaction.StatusReason = new(api.StatusReasonCapped)
		}
	}
	return transaction
}

func requireApproval(redemption api.Transaction, reason api.StatusReason) api.Transaction {
	redemption.Status = api.TransactionStatusPending
	redemption.StatusReason = &reason
	redemption.DecidedAt = nil
	return redemption
}

func (l *Ledger) isLimitReached(transaction api.Transaction) bool {
	return transaction.LimitCount != nil && l.LimitUses[*transaction.LimitKey] >= *transaction.LimitCount
}

// addToTotals adds the effect of transaction when sign is 1, and removes it when sign is -1.
func (l *Ledger) addToTotals(transaction api.Transaction, sign int) {
	if transaction.Status == api.TransactionStatusRejected {
		return
	}
	if transaction.LimitKey != nil {
		l.LimitUses[*transaction.LimitKey] += sign
	}
	account := l.Accounts[transaction.ChildID]
	if transaction.Status == api.TransactionStatusApproved {
		account.Balance += sign * transaction.Amount
	} else if transaction.Kind == api.TransactionKindRedeem {
		account.PendingCost -= sign * transaction.Amount
	}
	l.Accounts[transaction.ChildID] = account
}

func hasReason(transaction api.Transaction, reason api.StatusReason) bool {
	return transaction.StatusReason != nil && *transaction.StatusReason == reason
}

package ledger

import (
	"tallyberry/server/api"
	"tallyberry/server/internal/problem"
)

var amountRangeByKind = map[api.TransactionKind]struct{ minimum, maximum int }{
	api.TransactionKindEarn:   {1, 1_000},
	api.TransactionKindRedeem: {-10_000, -1},
	api.TransactionKindDeduct: {-1_000, 0},
	api.TransactionKindAdjust: {-100_000, 100_000},
}

// ValidateTransaction checks the rules that span several fields of a new transaction.
func ValidateTransaction(transaction api.Transaction) error {
	kind := transaction.Kind
	amountRange := amountRangeByKind[kind]
	isParentOnly := kind == api.TransactionKindDeduct || kind == api.TransactionKindAdjust

	switch {
	case transaction.Amount < amountRange.minimum || transaction.Amount > amountRange.maximum:
		return problem.NewInvalidField("record.amount", "must be from %d to %d for kind %q",
			amountRange.minimum, amountRange.maximum, kind)
	case transaction.Amount == 0 && !hasReason(transaction, api.StatusReasonCapped):
		return problem.NewInvalidField("record.amount", `must not be 0 unless statusReason is "capped"`)
	case isParentOnly && transaction.Actor != api.ActorParent:
		return problem.NewInvalidField("record.actor", `must be "parent" for kind %q`, kind)
	case isParentOnly && transaction.Status == api.TransactionStatusPending:
		return problem.NewInvalidField("record.status", `must not be "pending" for kind %q`, kind)
	case transaction.FulfilledAt != nil && kind != api.TransactionKindRedeem:
		return problem.NewInvalidField("record.fulfilledAt", "must be null for kind %q", kind)
	case transaction.LimitCount != nil && transaction.LimitKey == nil:
		return problem.NewInvalidField("record.limitKey", "is required with limitCount")
	default:
		return nil
	}
}

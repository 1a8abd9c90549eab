package syncer

import (
	"context"
	"encoding/json"

	"github.com/google/uuid"

	"tallyberry/server/api"
	"tallyberry/server/internal/ledger"
	"tallyberry/server/internal/postgres"
)

type decideTransaction struct {
	transactionID uuid.UUID
	decision      ledger.Decision
}

func parseDecideTransaction(validJSON []byte) (operation, error) {
	var body api.DecideTransactionChange
	if err := json.Unmarshal(validJSON, &body); err != nil {
		return nil, err
	}
	decision := ledger.Decision{Action: body.Action, DecidedAt: body.DecidedAt, RejectionNote: body.RejectionNote}
	if body.Actor != nil {
		decision.Actor = *body.Actor
	}
	return decideTransaction{transactionID: body.TransactionID, decision: decision}, nil
}

func (d decideTransaction) extendScope(scope *postgres.PushScope) {
	scope.TransactionIDs = append(scope.TransactionIDs, d.transactionID)
}

func (d decideTransaction) apply(ctx context.Context, push *postgres.Push, _ uuid.UUID) error {
	stored, exists := push.Transactions[d.transactionID]
	if !exists {
		return newNotFoundError("transactionId", d.transactionID)
	}
	decided, err := push.Ledger.Decide(stored, d.decision)
	if err != nil || decided == stored {
		return err
	}
	return push.PutTransaction(ctx, decided)
}

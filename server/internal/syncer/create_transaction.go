package syncer

import (
	"context"
	"encoding/json"
	"errors"

	"github.com/google/uuid"

	"tallyberry/server/api"
	"tallyberry/server/internal/ledger"
	"tallyberry/server/internal/postgres"
)

type createTransaction struct {
	record api.Transaction
}

func parseCreateTransaction(validJSON []byte) (operation, error) {
	var body api.CreateTransactionChange
	if err := json.Unmarshal(validJSON, &body); err != nil {
		return nil, err
	}
	return createTransaction{record: body.Record}, ledger.ValidateTransaction(body.Record)
}

func (c createTransaction) extendScope(scope *postgres.PushScope) {
	addReferencesToScope(scope, c.listReferences())
	scope.TransactionIDs = append(scope.TransactionIDs, c.record.ID)
	if c.record.LimitCount != nil {
		scope.LimitKeys = append(scope.LimitKeys, *c.record.LimitKey)
	}
}

func (c createTransaction) apply(ctx context.Context, push *postgres.Push, pusherUID uuid.UUID) error {
	transaction := c.record
	if _, isStored := push.Transactions[transaction.ID]; isStored {
		return nil
	}
	if push.ForeignTransactionIDs[transaction.ID] {
		return newNotFoundError("record.id", transaction.ID)
	}
	if _, exists := push.Children.Get(transaction.ChildID); !exists {
		return newNotFoundError("record.childId", transaction.ChildID)
	}
	if err := checkReferences(push, c.listReferences()); err != nil {
		return err
	}

	transaction.FamilyID = push.Row.ID
	transaction.ParentUID = c.resolveParentUID(push, pusherUID)
	if err := push.PutTransaction(ctx, push.Ledger.Append(transaction)); err != nil {
		return err
	}
	return c.archiveDeletedReferences(ctx, push)
}

func (c createTransaction) listReferences() []reference {
	return append(newOptionalReference("record.refId", c.record.RefID), reference{"record.childId", c.record.ChildID})
}

// resolveParentUID accepts any member's uid, because a device keeps its queue when another parent signs in on it.
func (c createTransaction) resolveParentUID(push *postgres.Push, pusherUID uuid.UUID) *uuid.UUID {
	switch {
	case c.record.Actor == api.ActorChild:
		return nil
	case c.record.ParentUID == nil:
		return &pusherUID
	case push.HasMember(*c.record.ParentUID):
		return c.record.ParentUID
	default:
		return nil
	}
}

func (c createTransaction) archiveDeletedReferences(ctx context.Context, push *postgres.Push) error {
	if err := childType.archiveIfDeleted(ctx, push, c.record.ChildID); err != nil || c.record.RefID == nil {
		return err
	}
	return errors.Join(
		taskType.archiveIfDeleted(ctx, push, *c.record.RefID),
		rewardType.archiveIfDeleted(ctx, push, *c.record.RefID),
	)
}

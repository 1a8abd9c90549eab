package postgres

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"tallyberry/server/api"
	"tallyberry/server/internal/ledger"
)

// Push is the unit of work of one push. One round trip locks the family and loads a [PushScope]. Writes then update
// the loaded copy and are queued, and a second round trip sends them.
type Push struct {
	// LockedFamily has no members if the family does not exist.
	LockedFamily

	Families     *Table[api.Family]
	Children     *Table[api.Child]
	Tasks        *Table[api.Task]
	Rewards      *Table[api.Reward]
	HouseRules   *Table[api.HouseRule]
	Transactions map[uuid.UUID]api.Transaction
	Results      map[uuid.UUID]ChangeResult
	Ledger       *ledger.Ledger

	// ForeignRecordIDs and ForeignTransactionIDs hold the ids of the scope that belong to another family.
	ForeignRecordIDs      map[uuid.UUID]bool
	ForeignTransactionIDs map[uuid.UUID]bool
	// IDsWithHistory holds the ids in [PushScope.DeletedIDs] that a transaction refers to.
	IDsWithHistory map[uuid.UUID]bool

	writes           *writeBatch
	affectedChildIDs map[uuid.UUID]bool
}

// RunPush calls apply with the loaded scope, and commits its writes unless it returns an error.
func (s *Store) RunPush(ctx context.Context, scope PushScope, apply func(*Push) error) (*Push, error) {
	var push *Push
	err := pgx.BeginTxFunc(ctx, s.pool, readCommitted, func(tx pgx.Tx) error {
		push = newPush(tx)
		if err := tx.SendBatch(ctx, push.buildLoadBatch(scope)).Close(); err != nil {
			return fmt.Errorf("load push scope: %w", err)
		}
		if err := apply(push); err != nil {
			return err
		}
		push.queueTotals()
		if err := tx.SendBatch(ctx, &push.writes.batch).Close(); err != nil {
			return fmt.Errorf("write push: %w", err)
		}
		return nil
	})
	return push, err
}

func newPush(tx pgx.Tx) *Push {
	push := &Push{
		Transactions:          map[uuid.UUID]api.Transaction{},
		Results:               map[uuid.UUID]ChangeResult{},
		Ledger:                ledger.New(),
		ForeignRecordIDs:      map[uuid.UUID]bool{},
		ForeignTransactionIDs: map[uuid.UUID]bool{},
		IDsWithHistory:        map[uuid.UUID]bool{},
		writes:                &writeBatch{DBTX: tx},
		affectedChildIDs:      map[uuid.UUID]bool{},
	}
	push.queries = New(push.writes)
	push.Families = newTable(push.writeFamily)
	push.Children = newTable(push.writeChild)
	push.Tasks = newTable(push.writeTask)
	push.Rewards = newTable(push.writeReward)
	push.HouseRules = newTable(push.writeHouseRule)
	return push
}

// PutTransaction inserts a transaction, or updates its decision fields.
func (p *Push) PutTransaction(ctx context.Context, transaction api.Transaction) error {
	p.Transactions[transaction.ID] = transaction
	p.affectedChildIDs[transaction.ChildID] = true
	p.IDsWithHistory[transaction.ChildID] = true
	if transaction.RefID != nil {
		p.IDsWithHistory[*transaction.RefID] = true
	}
	return p.writeTransaction(ctx, transaction)
}

// InsertResult stores the result of a change.
func (p *Push) InsertResult(ctx context.Context, result ChangeResult) error {
	p.Results[result.ChangeID] = result
	return p.queries.CreateChangeResult(ctx, CreateChangeResultParams(result))
}

// queueTotals recomputes the balance of each child whose transactions changed, and stores last_changed_at.
func (p *Push) queueTotals() {
	batch := &p.writes.batch
	for childID := range p.affectedChildIDs {
		onEachRow(batch.Queue(recomputeBalance, p.allocateChangedAt(), childID, p.Row.ID), p.cacheChild)
	}
	batch.Queue(setLastChangedAt, p.Row.ID, p.Row.LastChangedAt)
}

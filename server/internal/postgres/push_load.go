package postgres

import (
	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"tallyberry/server/internal/ledger"
)

// PushScope lists everything that the changes of a push read.
type PushScope struct {
	FamilyID  uuid.UUID
	ChangeIDs []uuid.UUID
	// RecordIDs are looked up among children, tasks, rewards and house rules.
	RecordIDs []uuid.UUID
	// TransactionIDs are loaded together with their children.
	TransactionIDs []uuid.UUID
	// DeletedIDs are the records that the push marks as deleted.
	DeletedIDs        []uuid.UUID
	LimitKeys         []string
	NeedsRecordCounts bool
}

// buildLoadBatch returns the queries that fill p. They run in order, so all but the first run under the family lock.
func (p *Push) buildLoadBatch(scope PushScope) *pgx.Batch {
	batch := &pgx.Batch{}
	familyID := scope.FamilyID

	onEachRow(batch.Queue(getFamilyForUpdate, familyID), p.cacheFamily)
	onEachValue(batch.Queue(listMemberUIDs, familyID), func(uid uuid.UUID) { p.MemberUIDs = append(p.MemberUIDs, uid) })
	onEachRow(batch.Queue(listChildrenByID, scope.RecordIDs, scope.TransactionIDs), p.cacheChild)
	onEachRow(batch.Queue(listTasksByID, scope.RecordIDs), p.cacheTask)
	onEachRow(batch.Queue(listRewardsByID, scope.RecordIDs), p.cacheReward)
	onEachRow(batch.Queue(listHouseRulesByID, scope.RecordIDs), p.cacheHouseRule)
	onEachRow(batch.Queue(listTransactionsByID, scope.TransactionIDs), p.cacheTransaction)

	for _, changeID := range scope.ChangeIDs {
		onEachRow(batch.Queue(getChangeResult, familyID, changeID), func(row ChangeResult) { p.Results[changeID] = row })
	}
	for _, key := range scope.LimitKeys {
		onEachValue(batch.Queue(countLimitUses, familyID, key), func(count int) { p.Ledger.LimitUses[key] = count })
	}
	if len(scope.DeletedIDs) > 0 {
		query := batch.Queue(listIDsWithHistory, familyID, scope.DeletedIDs)
		onEachValue(query, func(id uuid.UUID) { p.IDsWithHistory[id] = true })
	}
	if scope.NeedsRecordCounts {
		onEachRow(batch.Queue(countOtherRecords, familyID, scope.RecordIDs), p.cacheRecordCounts)
	}
	return batch
}

func (p *Push) cacheFamily(row Family) {
	p.Row = row
	p.Families.cacheRow(row.ID, row.ToRecord(), row.FieldUpdatedAt)
}

func (p *Push) cacheChild(row Child) {
	if row.FamilyID != p.Row.ID {
		p.ForeignRecordIDs[row.ID] = true
		return
	}
	p.Children.cacheRow(row.ID, row.ToRecord(), row.FieldUpdatedAt)
	p.Ledger.Accounts[row.ID] = ledger.Account{Balance: row.Balance, PendingCost: row.PendingCost}
}

func (p *Push) cacheTask(row Task) {
	if row.FamilyID != p.Row.ID {
		p.ForeignRecordIDs[row.ID] = true
		return
	}
	p.Tasks.cacheRow(row.ID, row.ToRecord(), row.FieldUpdatedAt)
}

func (p *Push) cacheReward(row Reward) {
	if row.FamilyID != p.Row.ID {
		p.ForeignRecordIDs[row.ID] = true
		return
	}
	p.Rewards.cacheRow(row.ID, row.ToRecord(), row.FieldUpdatedAt)
}

func (p *Push) cacheHouseRule(row HouseRule) {
	if row.FamilyID != p.Row.ID {
		p.ForeignRecordIDs[row.ID] = true
		return
	}
	p.HouseRules.cacheRow(row.ID, row.ToRecord(), row.FieldUpdatedAt)
}

func (p *Push) cacheTransaction(row Transaction) {
	if row.FamilyID != p.Row.ID {
		p.ForeignTransactionIDs[row.ID] = true
		return
	}
	p.Transactions[row.ID] = row.ToRecord()
}

func (p *Push) cacheRecordCounts(row CountOtherRecordsRow) {
	p.Children.UnloadedCount = row.ChildCount
	p.Tasks.UnloadedCount = row.TaskCount
	p.Rewards.UnloadedCount = row.RewardCount
	p.HouseRules.UnloadedCount = row.HouseRuleCount
}

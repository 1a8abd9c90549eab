package syncer

import (
	"context"
	"time"

	"github.com/google/uuid"

	"tallyberry/server/api"
	"tallyberry/server/internal/postgres"
)

const maxPageSize = 1_000

// pageReader reads the records of a family that changed after since, from one snapshot.
type pageReader struct {
	queries  *postgres.Queries
	familyID uuid.UUID
	since    time.Time
}

func (s *Service) readPage(ctx context.Context, request PullRequest) (api.PullResponse, error) {
	var page api.PullResponse
	err := s.store.ReadSnapshot(ctx, func(queries *postgres.Queries) error {
		cursor, err := checkAccess(ctx, queries, request)
		if err != nil {
			return err
		}
		reader := pageReader{queries: queries, familyID: request.FamilyID}
		if request.Since != nil {
			reader.since = *request.Since
		}
		transactions, hasMore, err := reader.readTransactions(ctx)
		if err != nil {
			return err
		}
		if hasMore {
			cursor = transactions[len(transactions)-1].ChangedAt
		}
		page = newEmptyPage(cursor)
		page.HasMore = hasMore
		page.Records.Transactions = toRecords(transactions)

		if request.Since == nil {
			remainingCount, err := queries.CountChangedTransactions(ctx, request.FamilyID, cursor)
			if err != nil {
				return err
			}
			page.RemainingCount = &remainingCount
		}
		if err := reader.readFamily(ctx, &page.Records); err != nil {
			return err
		}
		return reader.readEditableRecords(ctx, &page.Records)
	})
	return page, err
}

func (r pageReader) readTransactions(ctx context.Context) (rows []postgres.Transaction, hasMore bool, err error) {
	rows, err = r.queries.ListChangedTransactions(ctx, postgres.ListChangedTransactionsParams{
		FamilyID: r.familyID, Since: r.since, RowCount: maxPageSize + 1,
	})
	if len(rows) > maxPageSize {
		return rows[:maxPageSize], true, err
	}
	return rows, false, err
}

func (r pageReader) readFamily(ctx context.Context, records *api.Records) error {
	family, err := r.queries.GetFamily(ctx, r.familyID)
	if err != nil {
		return err
	}
	if family.ChangedAt.After(r.since) {
		records.Family = new(family.ToRecord())
	}
	if !family.MembersChangedAt.After(r.since) {
		return nil
	}
	members, err := r.queries.ListMembers(ctx, r.familyID)
	records.Members = toRecords(members)
	return err
}

// readEditableRecords is not paged, so that no transaction arrives before its child.
func (r pageReader) readEditableRecords(ctx context.Context, records *api.Records) error {
	children, err := r.queries.ListChangedChildren(ctx, r.familyID, r.since)
	if err != nil {
		return err
	}
	tasks, err := r.queries.ListChangedTasks(ctx, r.familyID, r.since)
	if err != nil {
		return err
	}
	rewards, err := r.queries.ListChangedRewards(ctx, r.familyID, r.since)
	if err != nil {
		return err
	}
	houseRules, err := r.queries.ListChangedHouseRules(ctx, r.familyID, r.since)
	if err != nil {
		return err
	}
	records.Children = toRecords(children)
	records.Tasks = toRecords(tasks)
	records.Rewards = toRecords(rewards)
	records.HouseRules = toRecords(houseRules)
	return nil
}

func toRecords[Row interface{ ToRecord() Record }, Record any](rows []Row) []Record {
	records := make([]Record, len(rows))
	for index, row := range rows {
		records[index] = row.ToRecord()
	}
	return records
}

package syncer

import (
	"context"
	"encoding/json"
	"errors"
	"slices"

	"github.com/google/uuid"

	"tallyberry/server/api"
	"tallyberry/server/internal/postgres"
	"tallyberry/server/internal/problem"
)

// saveRecord is the operation of the five save changes.
type saveRecord[Record any] struct {
	recordType *recordType[Record]
	id         uuid.UUID
	record     Record
	// changedFields is nil if every field changed.
	changedFields []string
}

func (t *recordType[Record]) parseSave(validJSON []byte) (operation, error) {
	var body struct {
		Record        Record   `json:"record"`
		ChangedFields []string `json:"changedFields"`
	}
	// Go cannot read a field through a type parameter, so the id is decoded separately.
	var header struct {
		Record struct {
			ID uuid.UUID `json:"id"`
		} `json:"record"`
	}
	if err := errors.Join(json.Unmarshal(validJSON, &body), json.Unmarshal(validJSON, &header)); err != nil {
		return nil, err
	}
	if t.validate != nil {
		if err := t.validate(body.Record); err != nil {
			return nil, err
		}
	}
	return saveRecord[Record]{
		recordType: t, id: header.Record.ID, record: body.Record, changedFields: body.ChangedFields,
	}, nil
}

func (s saveRecord[Record]) extendScope(scope *postgres.PushScope) {
	addReferencesToScope(scope, s.listReferences())
	scope.NeedsRecordCounts = true
	if s.recordType.archive != nil && s.recordType.isDeleted(s.record) {
		scope.DeletedIDs = append(scope.DeletedIDs, s.id)
	}
}

func (s saveRecord[Record]) apply(ctx context.Context, push *postgres.Push, _ uuid.UUID) error {
	if err := checkReferences(push, s.listReferences()); err != nil {
		return err
	}
	table := s.recordType.getTable(push)
	stored, exists := table.Get(s.id)
	if !exists && s.recordType.maxCount == 0 {
		return newNotFoundError("record.id", s.id)
	}

	var saved postgres.Versioned[Record]
	var err error
	if exists {
		saved, err = s.mergeEdit(stored)
	} else {
		saved, err = newFamilyRecord(s.record, push.Row.ID)
	}
	if err != nil {
		return err
	}

	wasCounted := exists && !s.recordType.isDeleted(stored.Record)
	if !wasCounted && !s.recordType.isDeleted(saved.Record) {
		if err := s.recordType.checkCapacity(table); err != nil {
			return err
		}
	}
	if err := table.Put(ctx, s.id, saved); err != nil {
		return err
	}
	if push.IDsWithHistory[s.id] {
		return s.recordType.archiveIfDeleted(ctx, push, s.id)
	}
	return nil
}

func (s saveRecord[Record]) mergeEdit(stored postgres.Versioned[Record]) (postgres.Versioned[Record], error) {
	edit := s.record
	if s.recordType.completeEdit != nil {
		edit = s.recordType.completeEdit(stored.Record, edit)
	}
	return mergeRecord(stored, edit, s.changedFields)
}

func (s saveRecord[Record]) listReferences() []reference {
	references := newReferences("record.id", s.id)
	if s.recordType.listReferences != nil {
		references = append(references, s.recordType.listReferences(s.record)...)
	}
	return references
}

func (t *recordType[Record]) checkCapacity(table *postgres.Table[Record]) error {
	loadedCount := len(slices.DeleteFunc(table.ListRecords(), t.isDeleted))
	if table.UnloadedCount+loadedCount >= t.maxCount {
		return problem.New(api.ErrorCodeLimitExceeded, "a family has at most %d records of this type", t.maxCount)
	}
	return nil
}

// archiveIfDeleted turns the deletion of a record that has transactions into archiving. The archiving takes the time
// of the deletion, so that an older edit cannot reverse it.
func (t *recordType[Record]) archiveIfDeleted(ctx context.Context, push *postgres.Push, id uuid.UUID) error {
	table := t.getTable(push)
	row, exists := table.Get(id)
	if !exists || t.archive == nil || !t.isDeleted(row.Record) {
		return nil
	}
	t.archive(&row.Record)
	if deletedAt := row.FieldTimes["deleted"]; deletedAt.After(row.FieldTimes[t.archiveField]) {
		row.FieldTimes[t.archiveField] = deletedAt
	}
	return table.Put(ctx, id, row)
}

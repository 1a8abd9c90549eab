package postgres

import (
	"context"
	"time"

	"github.com/google/uuid"
)

// FieldTimes holds the time of the latest edit of each field, by JSON name. A field that is absent was last edited
// at the record's updatedAt.
type FieldTimes map[string]time.Time

// Versioned is an editable record with its edit times.
type Versioned[Record any] struct {
	Record     Record
	FieldTimes FieldTimes
}

// Table holds the editable records of one type that a push has loaded or written.
type Table[Record any] struct {
	// UnloadedCount is the number of the family's other records of this type, excluding deleted ones. It is set only
	// if [PushScope.NeedsRecordCounts] is.
	UnloadedCount int

	rows  map[uuid.UUID]Versioned[Record]
	write func(context.Context, Record, FieldTimes) error
}

func newTable[Record any](write func(context.Context, Record, FieldTimes) error) *Table[Record] {
	return &Table[Record]{rows: map[uuid.UUID]Versioned[Record]{}, write: write}
}

// Get returns the family's record with this id.
func (t *Table[Record]) Get(id uuid.UUID) (row Versioned[Record], exists bool) {
	row, exists = t.rows[id]
	return row, exists
}

// Put inserts or replaces the record with this id.
func (t *Table[Record]) Put(ctx context.Context, id uuid.UUID, row Versioned[Record]) error {
	t.rows[id] = row
	return t.write(ctx, row.Record, row.FieldTimes)
}

// ListRecords returns the table's records, in no particular order.
func (t *Table[Record]) ListRecords() []Record {
	records := make([]Record, 0, len(t.rows))
	for _, row := range t.rows {
		records = append(records, row.Record)
	}
	return records
}

func (t *Table[Record]) cacheRow(id uuid.UUID, record Record, fieldTimes FieldTimes) {
	t.rows[id] = Versioned[Record]{Record: record, FieldTimes: fieldTimes}
}

package postgres

import (
	"context"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgconn"
)

// writeBatch is a [DBTX] that queues the `:exec` queries run on it, so that one round trip sends them all.
type writeBatch struct {
	DBTX
	batch pgx.Batch
}

// Exec queues the statement. Its error, if any, is returned when the batch is sent.
func (w *writeBatch) Exec(_ context.Context, statement string, arguments ...any) (pgconn.CommandTag, error) {
	w.batch.Queue(statement, arguments...)
	return pgconn.CommandTag{}, nil
}

// onEachRow makes query call visit with each of its rows, scanned by position into the struct Row.
func onEachRow[Row any](query *pgx.QueuedQuery, visit func(Row)) {
	visitResults(query, pgx.RowToStructByPos[Row], visit)
}

// onEachValue makes a single-column query call visit with each of its values.
func onEachValue[Value any](query *pgx.QueuedQuery, visit func(Value)) {
	visitResults(query, pgx.RowTo[Value], visit)
}

func visitResults[T any](query *pgx.QueuedQuery, scan pgx.RowToFunc[T], visit func(T)) {
	query.Query(func(rows pgx.Rows) error {
		results, err := pgx.CollectRows(rows, scan)
		for _, result := range results {
			visit(result)
		}
		return err
	})
}

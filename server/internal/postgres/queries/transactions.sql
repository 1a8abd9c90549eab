-- name: UpsertTransaction :exec
-- UpsertTransaction changes only the decision fields of a stored transaction.
INSERT INTO transactions (
    id, family_id, child_id, kind, ref_id, title, amount, status, status_reason, actor, parent_uid, created_at,
    local_date, decided_at, fulfilled_at, rejection_note, limit_key, limit_count, device_id, changed_at
) VALUES (
    $1, $2, $3, $4, $5, $6, $7, $8, $9, $10, $11, $12, $13, $14, $15, $16, $17, $18, $19, $20
)
ON CONFLICT (id, family_id) DO UPDATE SET
    status = excluded.status, status_reason = excluded.status_reason, decided_at = excluded.decided_at,
    fulfilled_at = excluded.fulfilled_at, rejection_note = excluded.rejection_note, changed_at = excluded.changed_at;

-- name: ListTransactionsByID :many
SELECT * FROM transactions WHERE id = ANY(@ids::uuid[]);

-- name: ListChangedTransactions :many
SELECT * FROM transactions WHERE family_id = @family_id AND changed_at > @since
ORDER BY changed_at LIMIT @row_count::integer;

-- name: CountChangedTransactions :one
SELECT count(*) FROM transactions WHERE family_id = @family_id AND changed_at > @since;

-- name: CountLimitUses :one
SELECT count(*) FROM transactions
WHERE family_id = @family_id AND limit_key = @limit_key::text AND status <> 'rejected';

-- name: ListIDsWithHistory :many
-- ListIDsWithHistory returns the elements of IDs that are the child_id or ref_id of a transaction.
SELECT child_id AS id FROM transactions
WHERE transactions.family_id = @family_id AND child_id = ANY(@ids::uuid[])
UNION
SELECT ref_id FROM transactions
WHERE transactions.family_id = @family_id AND ref_id = ANY(@ids::uuid[]);

-- name: ClearParentUID :execrows
-- ClearParentUID gives its rows consecutive changed_at values after ChangedAfter.
UPDATE transactions SET
    parent_uid = NULL,
    changed_at = sqlc.arg(changed_after)::timestamptz + numbered.position * interval '1 microsecond'
FROM (
    SELECT family_id, changed_at, row_number() OVER (ORDER BY changed_at) AS position
    FROM transactions WHERE transactions.family_id = @family_id AND transactions.parent_uid = @parent_uid::uuid
) AS numbered
WHERE transactions.family_id = numbered.family_id AND transactions.changed_at = numbered.changed_at;

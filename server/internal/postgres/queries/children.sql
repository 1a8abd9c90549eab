-- name: ListChildrenByID :many
-- ListChildrenByID also returns the children of the transactions in TransactionIDs.
SELECT * FROM children
WHERE id = ANY(sqlc.arg(ids)::uuid[] || ARRAY(
    SELECT child_id FROM transactions WHERE transactions.id = ANY(@transaction_ids::uuid[])
));

-- name: ListChangedChildren :many
SELECT * FROM children WHERE family_id = @family_id AND changed_at > @since ORDER BY changed_at;

-- name: UpsertChild :exec
INSERT INTO children (
    id, family_id, name, birth_year, avatar_id, color, pin_hash, pin_salt, archived, sort_index, display_mode,
    goal_reward_id, earned_badge_ids, last_celebrated_at, pauses, deleted, updated_at, field_updated_at, changed_at
) VALUES (
    $1, $2, $3, $4, $5, $6, $7, $8, $9, $10, $11, $12, $13, $14, $15, $16, $17, $18, $19
)
ON CONFLICT (id, family_id) DO UPDATE SET
    name = excluded.name, birth_year = excluded.birth_year, avatar_id = excluded.avatar_id, color = excluded.color,
    pin_hash = excluded.pin_hash, pin_salt = excluded.pin_salt, archived = excluded.archived,
    sort_index = excluded.sort_index, display_mode = excluded.display_mode,
    goal_reward_id = excluded.goal_reward_id, earned_badge_ids = excluded.earned_badge_ids,
    last_celebrated_at = excluded.last_celebrated_at, pauses = excluded.pauses, deleted = excluded.deleted,
    updated_at = excluded.updated_at, field_updated_at = excluded.field_updated_at, changed_at = excluded.changed_at;

-- name: RecomputeBalance :one
UPDATE children SET
    balance = totals.balance, lifetime_earned = totals.lifetime_earned, pending_cost = totals.pending_cost,
    changed_at = @changed_at
FROM (
    SELECT
        coalesce(sum(amount) FILTER (WHERE status = 'approved'), 0) AS balance,
        coalesce(sum(amount) FILTER (WHERE status = 'approved' AND kind = 'earn'), 0) AS lifetime_earned,
        coalesce(-sum(amount) FILTER (WHERE status = 'pending' AND kind = 'redeem'), 0) AS pending_cost
    FROM transactions WHERE transactions.child_id = @id AND transactions.family_id = @family_id
) AS totals
WHERE children.id = @id AND children.family_id = @family_id
RETURNING children.*;

-- name: ListRewardsByID :many
SELECT * FROM rewards WHERE id = ANY(@ids::uuid[]);

-- name: ListChangedRewards :many
SELECT * FROM rewards WHERE family_id = @family_id AND changed_at > @since ORDER BY changed_at;

-- name: UpsertReward :exec
INSERT INTO rewards (
    id, family_id, title, icon, cost, weekly_stock, stock_per_child, child_ids, needs_approval, sort_index, active,
    template_id, deleted, updated_at, field_updated_at, changed_at
) VALUES (
    $1, $2, $3, $4, $5, $6, $7, $8, $9, $10, $11, $12, $13, $14, $15, $16
)
ON CONFLICT (id, family_id) DO UPDATE SET
    title = excluded.title, icon = excluded.icon, cost = excluded.cost, weekly_stock = excluded.weekly_stock,
    stock_per_child = excluded.stock_per_child, child_ids = excluded.child_ids,
    needs_approval = excluded.needs_approval, sort_index = excluded.sort_index, active = excluded.active,
    template_id = excluded.template_id, deleted = excluded.deleted, updated_at = excluded.updated_at,
    field_updated_at = excluded.field_updated_at, changed_at = excluded.changed_at;

-- name: ListHouseRulesByID :many
SELECT * FROM house_rules WHERE id = ANY(@ids::uuid[]);

-- name: ListChangedHouseRules :many
SELECT * FROM house_rules WHERE family_id = @family_id AND changed_at > @since ORDER BY changed_at;

-- name: UpsertHouseRule :exec
INSERT INTO house_rules (
    id, family_id, title, icon, amount, sort_index, deleted, updated_at, field_updated_at, changed_at
) VALUES (
    $1, $2, $3, $4, $5, $6, $7, $8, $9, $10
)
ON CONFLICT (id, family_id) DO UPDATE SET
    title = excluded.title, icon = excluded.icon, amount = excluded.amount, sort_index = excluded.sort_index,
    deleted = excluded.deleted, updated_at = excluded.updated_at, field_updated_at = excluded.field_updated_at,
    changed_at = excluded.changed_at;

-- name: CreateFamily :one
INSERT INTO families (
    name, currency_name, currency_singular, theme, time_zone, invite_code, parent_pin_hash, parent_pin_salt
) VALUES ($1, $2, $3, $4, $5, $6, $7, $8)
RETURNING *;

-- name: GetFamily :one
SELECT * FROM families WHERE id = $1;

-- name: GetFamilyForUpdate :one
SELECT * FROM families WHERE id = $1 FOR UPDATE;

-- name: GetFamilyIDByInviteCode :one
SELECT id FROM families WHERE invite_code = $1;

-- name: ListFamilyIDsReferencingParent :many
-- ListFamilyIDsReferencingParent is ordered, so that concurrent callers lock families in the same order.
SELECT members.family_id FROM members WHERE members.parent_uid = @parent_uid
UNION
SELECT transactions.family_id FROM transactions WHERE transactions.parent_uid = @parent_uid
ORDER BY family_id;

-- name: CountOtherRecords :one
-- CountOtherRecords counts the family's records that are neither deleted nor in IDs.
SELECT
    (
        SELECT count(*) FROM children
        WHERE children.family_id = @family_id AND NOT deleted AND children.id <> ALL(@ids::uuid[])
    ) AS child_count,
    (
        SELECT count(*) FROM tasks
        WHERE tasks.family_id = @family_id AND NOT deleted AND tasks.id <> ALL(@ids::uuid[])
    ) AS task_count,
    (
        SELECT count(*) FROM rewards
        WHERE rewards.family_id = @family_id AND NOT deleted AND rewards.id <> ALL(@ids::uuid[])
    ) AS reward_count,
    (
        SELECT count(*) FROM house_rules
        WHERE house_rules.family_id = @family_id AND NOT deleted AND house_rules.id <> ALL(@ids::uuid[])
    ) AS house_rule_count;

-- name: UpdateFamily :exec
UPDATE families SET
    name = $2, currency_name = $3, currency_singular = $4, theme = $5, time_zone = $6, parent_pin_hash = $7,
    parent_pin_salt = $8, kiosk_enabled = $9, updated_at = $10, field_updated_at = $11, changed_at = $12
WHERE id = $1;

-- name: SetInviteCode :one
UPDATE families SET invite_code = $2, changed_at = $3, last_changed_at = $3 WHERE id = $1
RETURNING *;

-- name: SetMembersChangedAt :exec
UPDATE families SET members_changed_at = $2, last_changed_at = $2 WHERE id = $1;

-- name: SetLastChangedAt :exec
UPDATE families SET last_changed_at = $2 WHERE id = $1;

-- name: DeleteFamily :exec
DELETE FROM families WHERE id = $1;

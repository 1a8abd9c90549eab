-- name: CreateMember :exec
INSERT INTO members (parent_uid, family_id, role) VALUES ($1, $2, $3);

-- name: ListMemberUIDs :many
SELECT parent_uid FROM members WHERE family_id = $1 ORDER BY joined_at, parent_uid;

-- name: ListMembers :many
SELECT members.*, parents.email, parents.display_name
FROM members JOIN parents ON parents.uid = members.parent_uid
WHERE members.family_id = $1
ORDER BY members.joined_at, members.parent_uid;

-- name: PromoteToOwner :exec
UPDATE members SET role = 'owner' WHERE parent_uid = $1;

-- name: DeleteMember :exec
DELETE FROM members WHERE parent_uid = $1;

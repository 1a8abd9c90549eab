-- name: CreateParent :one
-- CreateParent returns no row if the email is taken.
INSERT INTO parents (email, password_hash) VALUES ($1, $2)
ON CONFLICT (email) DO NOTHING
RETURNING *;

-- name: GetParent :one
SELECT * FROM parents WHERE uid = $1;

-- name: GetParentByEmail :one
SELECT * FROM parents WHERE email = $1;

-- name: GetAccount :one
SELECT sqlc.embed(parents), members.family_id, members.role
FROM parents LEFT JOIN members ON members.parent_uid = parents.uid
WHERE parents.uid = $1;

-- name: LockParent :exec
SELECT uid FROM parents WHERE uid = $1 FOR NO KEY UPDATE;

-- name: SetDisplayName :exec
UPDATE parents SET display_name = $2 WHERE uid = $1;

-- name: ReplacePasswordHash :execrows
UPDATE parents SET password_hash = @new_password_hash WHERE uid = @uid AND password_hash = @password_hash;

-- name: SetRecoveryCodeHash :execrows
UPDATE parents SET recovery_code_hash = $3 WHERE uid = $1 AND password_hash = $2;

-- name: ConsumeRecoveryCode :one
UPDATE parents SET password_hash = @new_password_hash, recovery_code_hash = NULL
WHERE email = @email AND recovery_code_hash = @recovery_code_hash
RETURNING *;

-- name: DeleteParent :exec
DELETE FROM parents WHERE uid = $1;

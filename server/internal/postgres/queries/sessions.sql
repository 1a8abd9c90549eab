-- name: CreateSession :one
-- CreateSession returns no row if the password has changed since PasswordHash was verified.
INSERT INTO sessions (parent_uid, expires_at)
SELECT uid, @expires_at::timestamptz FROM parents WHERE uid = @uid AND password_hash = @password_hash FOR SHARE
RETURNING id;

-- name: GetSessionAccess :one
-- GetSessionAccess returns no row for a revoked session, and null columns for a parent without a family.
SELECT sessions.parent_uid, members.family_id, families.last_changed_at
FROM sessions
LEFT JOIN members ON members.parent_uid = sessions.parent_uid
LEFT JOIN families ON families.id = members.family_id
WHERE sessions.id = $1;

-- name: ExtendSession :exec
UPDATE sessions SET expires_at = $2 WHERE id = $1;

-- name: DeleteSession :exec
DELETE FROM sessions WHERE id = $1;

-- name: DeleteParentSessions :exec
DELETE FROM sessions WHERE parent_uid = @parent_uid AND id IS DISTINCT FROM sqlc.narg(except_id)::uuid;

-- name: DeleteExpiredSessions :exec
DELETE FROM sessions WHERE expires_at <= @now;

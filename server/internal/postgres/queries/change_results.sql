-- name: CreateChangeResult :exec
INSERT INTO change_results (change_id, family_id, status, code, detail) VALUES ($1, $2, $3, $4, $5);

-- name: GetChangeResult :one
SELECT * FROM change_results WHERE family_id = $1 AND change_id = $2;

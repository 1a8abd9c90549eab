-- name: ListTasksByID :many
SELECT * FROM tasks WHERE id = ANY(@ids::uuid[]);

-- name: ListChangedTasks :many
SELECT * FROM tasks WHERE family_id = @family_id AND changed_at > @since ORDER BY changed_at;

-- name: UpsertTask :exec
INSERT INTO tasks (
    id, family_id, title, icon, value, frequency, child_ids, needs_approval, min_age, max_age, sort_index, active,
    template_id, weekdays, alternate_week_start, is_one_time, time_of_day, assignment_mode, created_date, deleted,
    updated_at, field_updated_at, changed_at
) VALUES (
    $1, $2, $3, $4, $5, $6, $7, $8, $9, $10, $11, $12, $13, $14, $15, $16, $17, $18, $19, $20, $21, $22, $23
)
ON CONFLICT (id, family_id) DO UPDATE SET
    title = excluded.title, icon = excluded.icon, value = excluded.value, frequency = excluded.frequency,
    child_ids = excluded.child_ids, needs_approval = excluded.needs_approval, min_age = excluded.min_age,
    max_age = excluded.max_age, sort_index = excluded.sort_index, active = excluded.active,
    template_id = excluded.template_id, weekdays = excluded.weekdays,
    alternate_week_start = excluded.alternate_week_start, is_one_time = excluded.is_one_time,
    time_of_day = excluded.time_of_day, assignment_mode = excluded.assignment_mode,
    created_date = excluded.created_date, deleted = excluded.deleted, updated_at = excluded.updated_at,
    field_updated_at = excluded.field_updated_at, changed_at = excluded.changed_at;

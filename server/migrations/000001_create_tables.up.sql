CREATE TABLE parents (
    uid uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    email text NOT NULL UNIQUE,
    display_name text NOT NULL DEFAULT '',
    password_hash text NOT NULL,
    recovery_code_hash bytea,
    created_at timestamptz NOT NULL DEFAULT now()
);

CREATE TABLE sessions (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    parent_uid uuid NOT NULL REFERENCES parents ON DELETE CASCADE,
    expires_at timestamptz NOT NULL
);
CREATE INDEX sessions_parent_uid_idx ON sessions (parent_uid);

-- Columns that the synced tables share:
--   updated_at        the latest edit, by the editing device's clock
--   field_updated_at  the latest edit of each field; an absent field has updated_at
--   changed_at        the row's position in the family's commit order, which pulls compare with their cursor
CREATE TABLE families (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    name text NOT NULL,
    currency_name text NOT NULL,
    currency_singular text,
    theme text NOT NULL,
    time_zone text NOT NULL,
    invite_code text NOT NULL UNIQUE,
    parent_pin_hash text NOT NULL,
    parent_pin_salt text NOT NULL,
    kiosk_enabled boolean NOT NULL DEFAULT false,
    created_at timestamptz NOT NULL DEFAULT now(),
    updated_at timestamptz NOT NULL DEFAULT now(),
    field_updated_at jsonb NOT NULL DEFAULT '{}',
    changed_at timestamptz NOT NULL DEFAULT now(),
    -- The changed_at of the member list as a whole.
    members_changed_at timestamptz NOT NULL DEFAULT now(),
    -- The greatest changed_at of any row of the family.
    last_changed_at timestamptz NOT NULL DEFAULT now()
);

CREATE TABLE members (
    parent_uid uuid PRIMARY KEY REFERENCES parents ON DELETE CASCADE,
    family_id uuid NOT NULL REFERENCES families ON DELETE CASCADE,
    role text NOT NULL CHECK (role IN ('owner', 'coparent')),
    joined_at timestamptz NOT NULL DEFAULT now()
);
CREATE INDEX members_family_id_idx ON members (family_id);

-- Devices choose the ids below. family_id is part of each primary key, so that no upsert or foreign key can reach
-- another family's row.
CREATE TABLE children (
    id uuid NOT NULL,
    family_id uuid NOT NULL REFERENCES families ON DELETE CASCADE,
    name text NOT NULL,
    birth_year integer NOT NULL,
    avatar_id text NOT NULL,
    color text NOT NULL,
    pin_hash text NOT NULL,
    pin_salt text NOT NULL,
    archived boolean NOT NULL,
    balance bigint NOT NULL DEFAULT 0 CHECK (balance >= 0),
    lifetime_earned bigint NOT NULL DEFAULT 0,
    -- The total cost of the child's pending redemptions.
    pending_cost bigint NOT NULL DEFAULT 0,
    sort_index integer NOT NULL,
    display_mode text,
    goal_reward_id uuid,
    earned_badge_ids text[] NOT NULL,
    last_celebrated_at timestamptz,
    pauses jsonb NOT NULL,
    deleted boolean NOT NULL,
    updated_at timestamptz NOT NULL,
    field_updated_at jsonb NOT NULL,
    changed_at timestamptz NOT NULL,
    PRIMARY KEY (id, family_id)
);
CREATE INDEX children_family_id_idx ON children (family_id);

CREATE TABLE tasks (
    id uuid NOT NULL,
    family_id uuid NOT NULL REFERENCES families ON DELETE CASCADE,
    title text NOT NULL,
    icon text NOT NULL,
    value integer NOT NULL,
    frequency text NOT NULL,
    child_ids uuid[] NOT NULL,
    needs_approval boolean NOT NULL,
    min_age integer,
    max_age integer,
    sort_index integer NOT NULL,
    active boolean NOT NULL,
    template_id text,
    weekdays integer[] NOT NULL,
    alternate_week_start date,
    is_one_time boolean NOT NULL,
    time_of_day text NOT NULL,
    assignment_mode text NOT NULL,
    created_date date,
    deleted boolean NOT NULL,
    updated_at timestamptz NOT NULL,
    field_updated_at jsonb NOT NULL,
    changed_at timestamptz NOT NULL,
    PRIMARY KEY (id, family_id)
);
CREATE INDEX tasks_family_id_idx ON tasks (family_id);

CREATE TABLE rewards (
    id uuid NOT NULL,
    family_id uuid NOT NULL REFERENCES families ON DELETE CASCADE,
    title text NOT NULL,
    icon text NOT NULL,
    cost integer NOT NULL,
    weekly_stock integer,
    stock_per_child boolean NOT NULL,
    child_ids uuid[] NOT NULL,
    needs_approval boolean NOT NULL,
    sort_index integer NOT NULL,
    active boolean NOT NULL,
    template_id text,
    deleted boolean NOT NULL,
    updated_at timestamptz NOT NULL,
    field_updated_at jsonb NOT NULL,
    changed_at timestamptz NOT NULL,
    PRIMARY KEY (id, family_id)
);
CREATE INDEX rewards_family_id_idx ON rewards (family_id);

CREATE TABLE house_rules (
    id uuid NOT NULL,
    family_id uuid NOT NULL REFERENCES families ON DELETE CASCADE,
    title text NOT NULL,
    icon text NOT NULL,
    amount integer NOT NULL,
    sort_index integer NOT NULL,
    deleted boolean NOT NULL,
    updated_at timestamptz NOT NULL,
    field_updated_at jsonb NOT NULL,
    changed_at timestamptz NOT NULL,
    PRIMARY KEY (id, family_id)
);
CREATE INDEX house_rules_family_id_idx ON house_rules (family_id);

CREATE TABLE transactions (
    id uuid NOT NULL,
    family_id uuid NOT NULL,
    child_id uuid NOT NULL,
    kind text NOT NULL CHECK (kind IN ('earn', 'redeem', 'deduct', 'adjust')),
    ref_id uuid,
    title text NOT NULL,
    amount integer NOT NULL,
    status text NOT NULL CHECK (status IN ('pending', 'approved', 'rejected')),
    status_reason text,
    actor text NOT NULL,
    parent_uid uuid REFERENCES parents,
    created_at timestamptz NOT NULL,
    local_date date NOT NULL,
    decided_at timestamptz,
    fulfilled_at timestamptz,
    rejection_note text,
    limit_key text,
    limit_count integer,
    device_id text NOT NULL,
    changed_at timestamptz NOT NULL,
    PRIMARY KEY (id, family_id),
    FOREIGN KEY (child_id, family_id) REFERENCES children ON DELETE CASCADE
);
-- Unique, because a page of a pull ends at a transaction's changed_at.
CREATE UNIQUE INDEX transactions_cursor_idx ON transactions (family_id, changed_at);
CREATE INDEX transactions_balance_idx ON transactions (child_id, family_id) INCLUDE (status, kind, amount);
CREATE INDEX transactions_limit_idx ON transactions (family_id, limit_key)
    WHERE status <> 'rejected' AND limit_key IS NOT NULL;
CREATE INDEX transactions_parent_uid_idx ON transactions (parent_uid) WHERE parent_uid IS NOT NULL;

-- The result of every pushed change, returned again when a device repeats the change.
CREATE TABLE change_results (
    change_id uuid NOT NULL,
    family_id uuid NOT NULL REFERENCES families ON DELETE CASCADE,
    status integer NOT NULL,
    code text,
    detail text,
    PRIMARY KEY (family_id, change_id)
);

export const accountsSql = `
  CREATE TABLE users (
    id uuid PRIMARY KEY,
    email text NOT NULL UNIQUE,
    display_name text NOT NULL,
    is_onboarded boolean NOT NULL DEFAULT false,
    reminder_time text NOT NULL DEFAULT '07:00',
    timezone text NOT NULL DEFAULT 'UTC',
    weight_unit text NOT NULL DEFAULT 'kg' CHECK (weight_unit IN ('kg', 'lb')),
    has_assistant_consent boolean NOT NULL DEFAULT false,
    created_at timestamptz NOT NULL DEFAULT now()
  );

  CREATE TABLE sign_in_codes (
    email text PRIMARY KEY,
    code_hash text NOT NULL,
    remaining_attempts integer NOT NULL,
    expires_at timestamptz NOT NULL
  );

  CREATE TABLE sessions (
    token_hash text PRIMARY KEY,
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    expires_at timestamptz NOT NULL
  );
  CREATE INDEX ON sessions (user_id);

  -- The column order and names are fixed by rate-limiter-flexible.
  CREATE TABLE rate_limits (
    key varchar(255) PRIMARY KEY,
    points integer NOT NULL DEFAULT 0,
    expire bigint
  );

  CREATE TABLE groups (
    id uuid PRIMARY KEY,
    name text NOT NULL,
    type text NOT NULL CHECK (type IN ('household', 'farm', 'rescue')),
    owner_id uuid NOT NULL,
    owner_role text NOT NULL DEFAULT 'owner' CHECK (owner_role = 'owner'),
    sync_version integer NOT NULL DEFAULT 1,
    sync_epoch uuid NOT NULL DEFAULT gen_random_uuid(),
    created_at timestamptz NOT NULL DEFAULT now()
  );

  CREATE TABLE memberships (
    id uuid PRIMARY KEY,
    group_id uuid NOT NULL REFERENCES groups ON DELETE CASCADE,
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    role text NOT NULL CHECK (role IN ('owner', 'coordinator', 'editor', 'viewer', 'volunteer')),
    status text NOT NULL CHECK (status IN ('pending', 'active', 'rejected', 'removed')),
    calendar_token text UNIQUE,
    joined_at timestamptz NOT NULL DEFAULT now(),
    left_at timestamptz,
    UNIQUE (user_id, group_id),
    UNIQUE (group_id, user_id, role),
    CHECK (role <> 'owner' OR status = 'active')
  );

  -- Exactly one owner: the index allows at most one, and the foreign key requires one at commit.
  CREATE UNIQUE INDEX ON memberships (group_id) WHERE role = 'owner';
  ALTER TABLE groups ADD FOREIGN KEY (id, owner_id, owner_role)
    REFERENCES memberships (group_id, user_id, role) DEFERRABLE INITIALLY DEFERRED;

  CREATE TABLE invites (
    id uuid PRIMARY KEY,
    group_id uuid NOT NULL REFERENCES groups ON DELETE CASCADE,
    code text NOT NULL UNIQUE,
    role text NOT NULL CHECK (role IN ('coordinator', 'editor', 'viewer', 'volunteer')),
    expires_at timestamptz NOT NULL,
    created_by uuid REFERENCES users ON DELETE SET NULL,
    used_by uuid REFERENCES users ON DELETE SET NULL,
    used_at timestamptz
  );
  CREATE INDEX ON invites (group_id);

  CREATE TABLE push_messages (
    id uuid PRIMARY KEY,
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    title text NOT NULL,
    body text NOT NULL,
    deliver_at timestamptz NOT NULL,
    group_id uuid REFERENCES groups ON DELETE CASCADE,
    shift_id uuid
  );
  CREATE INDEX ON push_messages (user_id, deliver_at);
`;

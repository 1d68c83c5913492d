export const shiftsSql = `
  CREATE TABLE shifts (
    id uuid PRIMARY KEY,
    group_id uuid NOT NULL REFERENCES groups ON DELETE CASCADE,
    title text,
    start_at timestamptz NOT NULL,
    end_at timestamptz NOT NULL CHECK (end_at > start_at),
    slots_needed integer NOT NULL CHECK (slots_needed BETWEEN 1 AND 50),
    checklist text[] NOT NULL DEFAULT '{}',
    notes text NOT NULL DEFAULT '',
    cancelled_at timestamptz,
    UNIQUE (id, group_id)
  );
  CREATE INDEX ON shifts (group_id, start_at);
  CALL enable_sync('shifts', 'shifts');

  CREATE TABLE shift_signups (
    id uuid PRIMARY KEY,
    group_id uuid NOT NULL,
    shift_id uuid NOT NULL,
    user_id uuid REFERENCES users ON DELETE SET NULL,
    cancelled_at timestamptz,
    attendance text CHECK (attendance IN ('attended', 'noShow')),
    submitted_at timestamptz,
    submitted_checklist text[] NOT NULL DEFAULT '{}',
    checklist_done boolean[] NOT NULL DEFAULT '{}',
    note text NOT NULL DEFAULT '',
    reminder_message_ids text[] NOT NULL DEFAULT '{}',
    UNIQUE (shift_id, user_id),
    FOREIGN KEY (shift_id, group_id) REFERENCES shifts (id, group_id) ON DELETE CASCADE
  );
  CREATE INDEX ON shift_signups (user_id);
  CALL enable_sync('shift_signups', 'shiftSignups');

  CREATE TABLE volunteer_notes (
    id uuid PRIMARY KEY,
    group_id uuid NOT NULL,
    volunteer_id uuid NOT NULL,
    author_id uuid REFERENCES users ON DELETE SET NULL,
    text text NOT NULL,
    created_at timestamptz NOT NULL DEFAULT now(),
    FOREIGN KEY (volunteer_id, group_id) REFERENCES memberships (user_id, group_id) ON DELETE CASCADE
  );
  CALL enable_sync('volunteer_notes', 'volunteerNotes');
`;

export const routinesSql = `
  CREATE TABLE routines (
    id uuid PRIMARY KEY,
    group_id uuid NOT NULL REFERENCES groups ON DELETE CASCADE,
    start_date date NOT NULL,
    deleted_at timestamptz,
    UNIQUE (id, group_id)
  );
  CALL enable_sync('routines', 'routines');
  CALL enable_role_check('routines');

  CREATE TABLE routine_revisions (
    id uuid PRIMARY KEY,
    group_id uuid NOT NULL,
    routine_id uuid NOT NULL,
    sequence integer NOT NULL,
    effective_date date NOT NULL,
    title text NOT NULL,
    instructions text NOT NULL,
    checklist text[] NOT NULL,
    recurrence text NOT NULL CHECK (recurrence IN ('daily', 'weekly', 'everyNDays', 'monthly')),
    weekdays integer[] NOT NULL,
    interval_days integer,
    anchor_date date,
    time_slots jsonb NOT NULL,
    end_date date,
    active boolean NOT NULL,
    resume_date date,
    UNIQUE (routine_id, sequence),
    UNIQUE (id, routine_id, group_id),
    FOREIGN KEY (routine_id, group_id) REFERENCES routines (id, group_id) ON DELETE CASCADE
  );
  CALL enable_sync('routine_revisions', 'routineRevisions');
  CALL enable_role_check('routine_revisions');

  CREATE TABLE routine_assignments (
    id uuid PRIMARY KEY,
    group_id uuid NOT NULL,
    routine_id uuid NOT NULL,
    animal_id uuid NOT NULL,
    start_date date,
    end_date date,
    FOREIGN KEY (routine_id, group_id) REFERENCES routines (id, group_id) ON DELETE CASCADE,
    FOREIGN KEY (animal_id, group_id) REFERENCES animals (id, group_id) ON DELETE CASCADE
  );
  CREATE INDEX ON routine_assignments (animal_id);
  CREATE INDEX ON routine_assignments (routine_id);
  CREATE UNIQUE INDEX ON routine_assignments (routine_id, animal_id) WHERE end_date IS NULL;
  CALL enable_sync('routine_assignments', 'routineAssignments');
  CALL enable_role_check('routine_assignments');

  CREATE TABLE completions (
    id uuid PRIMARY KEY,
    group_id uuid NOT NULL,
    animal_id uuid NOT NULL,
    routine_id uuid,
    revision_id uuid,
    time_slot_id uuid,
    health_entry_id uuid,
    due_date date NOT NULL,
    status text NOT NULL CHECK (status IN ('done', 'skipped')),
    note text NOT NULL DEFAULT '',
    checklist_done boolean[] NOT NULL DEFAULT '{}',
    completed_at timestamptz NOT NULL,
    completed_by uuid REFERENCES users ON DELETE SET NULL,
    CHECK (num_nonnulls(routine_id, revision_id, time_slot_id) = CASE WHEN health_entry_id IS NULL THEN 3 ELSE 0 END),
    UNIQUE (animal_id, due_date, routine_id, time_slot_id),
    FOREIGN KEY (animal_id, group_id) REFERENCES animals (id, group_id) ON DELETE CASCADE,
    FOREIGN KEY (revision_id, routine_id, group_id)
      REFERENCES routine_revisions (id, routine_id, group_id) ON DELETE CASCADE,
    FOREIGN KEY (animal_id, health_entry_id) REFERENCES health_entries (animal_id, id) ON DELETE CASCADE
  );
  CREATE UNIQUE INDEX ON completions (health_entry_id, due_date) WHERE health_entry_id IS NOT NULL;
  CREATE INDEX ON completions (routine_id);
  CALL enable_sync('completions', 'completions');
  CALL enable_role_check('completions');
`;

/** Foreign keys include `group_id`, so that no row can reference another group's record. */
export const animalsSql = `
  CREATE TABLE animals (
    id uuid PRIMARY KEY,
    group_id uuid NOT NULL REFERENCES groups ON DELETE CASCADE,
    name text NOT NULL,
    species text NOT NULL,
    breed text,
    sex text NOT NULL DEFAULT 'unknown' CHECK (sex IN ('male', 'female', 'unknown')),
    birth_date date,
    tag_id text,
    location text,
    photo_ids uuid[] NOT NULL DEFAULT '{}',
    notes text NOT NULL DEFAULT '',
    created_at timestamptz NOT NULL DEFAULT now(),
    updated_at timestamptz NOT NULL DEFAULT now(),
    updated_by uuid REFERENCES users ON DELETE SET NULL,
    UNIQUE (id, group_id)
  );
  CALL enable_sync('animals', 'animals');
  CALL enable_role_check('animals');

  -- Lets the exclusion constraint compare UUIDs. The extension is trusted, so it needs no superuser.
  CREATE EXTENSION IF NOT EXISTS btree_gist;

  CREATE TABLE archive_periods (
    id uuid PRIMARY KEY,
    group_id uuid NOT NULL,
    animal_id uuid NOT NULL,
    start_date date NOT NULL,
    end_date date CHECK (end_date >= start_date),
    reason text CHECK (reason IN ('adopted', 'rehomed', 'sold', 'transferred', 'died', 'lost', 'other')),
    note text NOT NULL DEFAULT '',
    created_at timestamptz NOT NULL DEFAULT now(),
    archived_by uuid REFERENCES users ON DELETE SET NULL,
    unarchived_by uuid REFERENCES users ON DELETE SET NULL,
    EXCLUDE USING gist (animal_id WITH =, daterange(start_date, end_date) WITH &&),
    FOREIGN KEY (animal_id, group_id) REFERENCES animals (id, group_id) ON DELETE CASCADE
  );
  CREATE INDEX ON archive_periods (animal_id);
  CALL enable_sync('archive_periods', 'archivePeriods');
  CALL enable_role_check('archive_periods');

  CREATE TABLE animal_notes (
    id uuid PRIMARY KEY,
    group_id uuid NOT NULL,
    animal_id uuid NOT NULL,
    date date NOT NULL,
    text text NOT NULL,
    created_at timestamptz NOT NULL DEFAULT now(),
    updated_at timestamptz NOT NULL DEFAULT now(),
    created_by uuid REFERENCES users ON DELETE SET NULL,
    FOREIGN KEY (animal_id, group_id) REFERENCES animals (id, group_id) ON DELETE CASCADE
  );
  CREATE INDEX ON animal_notes (animal_id);
  CALL enable_sync('animal_notes', 'animalNotes');
  CALL enable_role_check('animal_notes');
`;

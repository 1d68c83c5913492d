export const healthSql = `
  CREATE TABLE health_entries (
    id uuid PRIMARY KEY,
    group_id uuid NOT NULL,
    animal_id uuid NOT NULL,
    type text NOT NULL CHECK (type IN ('vaccine', 'treatment', 'medication', 'vetVisit', 'weight')),
    date date NOT NULL,
    title text NOT NULL DEFAULT '',
    dose text,
    weight_kg double precision CHECK (weight_kg BETWEEN 0.001 AND 2000),
    next_due_date date,
    vet_name text,
    notes text NOT NULL DEFAULT '',
    created_at timestamptz NOT NULL DEFAULT now(),
    created_by uuid REFERENCES users ON DELETE SET NULL,
    UNIQUE (animal_id, id),
    FOREIGN KEY (animal_id, group_id) REFERENCES animals (id, group_id) ON DELETE CASCADE
  );
  CALL enable_sync('health_entries', 'healthEntries');
  CALL enable_role_check('health_entries');

  CREATE TABLE documents (
    id uuid PRIMARY KEY,
    group_id uuid NOT NULL,
    animal_id uuid NOT NULL,
    file_id uuid NOT NULL,
    file_name text NOT NULL,
    mime_type text NOT NULL,
    size_bytes integer NOT NULL,
    kind text NOT NULL CHECK (kind IN ('vet', 'adoption', 'other')),
    uploaded_at timestamptz NOT NULL DEFAULT now(),
    uploaded_by uuid REFERENCES users ON DELETE SET NULL,
    FOREIGN KEY (animal_id, group_id) REFERENCES animals (id, group_id) ON DELETE CASCADE
  );
  CREATE INDEX ON documents (animal_id);
  CALL enable_sync('documents', 'documents');
  CALL enable_role_check('documents');
`;

export const assistantSql = `
  CREATE TABLE assistant_messages (
    id uuid PRIMARY KEY,
    group_id uuid NOT NULL REFERENCES groups ON DELETE CASCADE,
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    question text NOT NULL,
    answer text NOT NULL,
    cited_record_ids uuid[] NOT NULL,
    created_at timestamptz NOT NULL DEFAULT now()
  );
  CREATE INDEX ON assistant_messages (user_id, group_id, created_at);
`;

/** Deleting an account clears its author references, which would otherwise scan every group's rows. */
export const authorIndexesSql = `
  CREATE INDEX ON completions (completed_by);
  CREATE INDEX ON health_entries (created_by);
`;

import type { QueryResult } from 'pg';
import type { Sequelize } from 'sequelize';

/**
 * Runs two or more statements in one round trip, and returns the first row of each. Every statement
 * still sees what was committed before it started. They take `:name` replacements, because
 * PostgreSQL allows bind parameters for a single statement only.
 */
export async function queryFirstRows<Rows extends unknown[]>(
  sequelize: Sequelize,
  statements: { [Index in keyof Rows]: string },
  replacements: Record<string, string | null>,
): Promise<Partial<Rows>> {
  const [, results] = await sequelize.query(statements.join(';\n'), { replacements });
  return (results as QueryResult[]).map(({ rows }): unknown => rows[0]) as Partial<Rows>;
}

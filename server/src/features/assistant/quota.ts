import { QueryTypes } from 'sequelize';

import { ASSISTANT_LIMITS } from '../../domain/assistant.ts';
import { HttpError } from '../../http/HttpError.ts';
import type { UserContext } from '../../http/route.ts';

const { dailyQuestionCount } = ASSISTANT_LIMITS;

function queryUsage({ dependencies, user, today }: UserContext, sql: string): Promise<{ count: number }[]> {
  return dependencies.sequelize.query(sql, { bind: { userId: user.id, today }, type: QueryTypes.SELECT });
}

export async function countRemainingQuestions(context: UserContext): Promise<number> {
  const [usage] = await queryUsage(
    context,
    'SELECT question_count AS count FROM assistant_usage WHERE user_id = $userId AND date = $today',
  );
  return dailyQuestionCount - (usage?.count ?? 0);
}

/**
 * Reserves one of today's questions, runs `task` and refunds the question if it throws.
 * The reservation is one atomic statement, so `task` runs without a lock or a connection.
 */
export async function runWithQuota<Result>(
  context: UserContext,
  task: () => Promise<Result>,
): Promise<Result> {
  const [reservation] = await queryUsage(
    context,
    `INSERT INTO assistant_usage (user_id, date, question_count) VALUES ($userId, $today, 1)
     ON CONFLICT (user_id, date) DO UPDATE SET question_count = assistant_usage.question_count + 1
     WHERE assistant_usage.question_count < ${dailyQuestionCount}
     RETURNING question_count AS count`,
  );
  if (!reservation) {
    throw new HttpError(
      429,
      'question_limit_reached',
      `A user can ask ${dailyQuestionCount} questions a day`,
    );
  }
  try {
    return await task();
  } catch (error) {
    await queryUsage(
      context,
      'UPDATE assistant_usage SET question_count = question_count - 1 WHERE user_id = $userId AND date = $today',
    );
    throw error;
  }
}

import type { Sequelize } from 'sequelize';
import { Op, QueryTypes } from 'sequelize';

import type { DateString } from '../../domain/dates.ts';
import { addMonths } from '../../domain/dates.ts';
import type { MonthString } from '../../domain/months.ts';
import { getFirstDate, getMonth } from '../../domain/months.ts';
import type { Completion } from '../../domain/records/index.ts';
import { CompletionModel } from '../completions/model.ts';
import type { GroupAccess } from '../groups/access.ts';
import { listRecords } from '../sync/recordSources.ts';

type HistoryPage = { completions: Completion[]; nextCursor: MonthString | null };
type CareTotals = { doneCount: number; skippedCount: number; firstDate: DateString | null };

const IS_ROUTINE_COMPLETION = { routineId: { [Op.not]: null } };

async function findLatestMonth(animalId: string, beforeDate?: DateString): Promise<MonthString | null> {
  const completion = await CompletionModel.findOne({
    where: { animalId, ...IS_ROUTINE_COMPLETION, ...(beforeDate && { dueDate: { [Op.lt]: beforeDate } }) },
    attributes: ['dueDate'],
    order: [['dueDate', 'DESC']],
    raw: true,
  });
  return completion && getMonth(completion.dueDate);
}

/**
 * A page is one calendar month, so that its cache key on the phone never changes. Every query is a
 * range of the (animal_id, due_date) index, so the cost does not depend on the other months.
 */
export async function readHistoryPage(
  access: GroupAccess,
  animalId: string,
  cursor: MonthString | undefined,
): Promise<HistoryPage> {
  const month = cursor ?? (await findLatestMonth(animalId));
  if (!month) return { completions: [], nextCursor: null };
  const firstDate = getFirstDate(month);
  const [completions, nextCursor] = await Promise.all([
    listRecords(access, 'completions', {
      where: {
        animalId,
        ...IS_ROUTINE_COMPLETION,
        dueDate: { [Op.gte]: firstDate, [Op.lt]: addMonths(firstDate, 1) },
      },
      order: [
        ['dueDate', 'DESC'],
        ['completedAt', 'DESC'],
      ],
    }),
    findLatestMonth(animalId, firstDate),
  ]);
  return { completions, nextCursor };
}

/** Counts the routine completions, or only those due before `beforeDate`. */
export async function readCareTotals(
  sequelize: Sequelize,
  animalId: string,
  beforeDate: DateString | undefined,
): Promise<CareTotals> {
  const totals = await sequelize.query<CareTotals>(
    `SELECT count(*) FILTER (WHERE status = 'done')::integer AS "doneCount",
       count(*) FILTER (WHERE status = 'skipped')::integer AS "skippedCount",
       min(due_date) AS "firstDate"
     FROM completions
     WHERE animal_id = $animalId AND routine_id IS NOT NULL AND due_date < $beforeDate`,
    { bind: { animalId, beforeDate: beforeDate ?? 'infinity' }, type: QueryTypes.SELECT, plain: true },
  );
  // An aggregate without GROUP BY always yields one row.
  return totals as CareTotals;
}

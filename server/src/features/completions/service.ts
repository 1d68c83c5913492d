import { createGroupRecords, getMemberName } from '../../domain/groupRecords.ts';
import { HttpError } from '../../http/HttpError.ts';
import type { UserContext } from '../../http/route.ts';
import { requireGroupAccess } from '../groups/access.ts';
import { runGroupWrite } from '../sync/groupWrite.ts';
import { listRecords } from '../sync/recordSources.ts';
import type { CompletionCreation, CompletionResult } from './schemas.ts';
import type { StoredResult } from './storeCompletions.ts';
import { storeCompletions } from './storeCompletions.ts';

const STATUS_BY_REJECTION_CODE: Record<string, number> = { not_found: 404, already_exists: 409 };

async function resolveWinnerNames(
  context: UserContext,
  groupId: string,
  results: StoredResult[],
): Promise<CompletionResult[]> {
  const hasDuplicates = results.some(({ outcome }) => outcome === 'duplicate');
  const memberships = hasDuplicates
    ? await listRecords(await requireGroupAccess(context, groupId, 'readRecords'), 'memberships')
    : [];
  const records = createGroupRecords({ memberships });
  return results.map((result) => {
    if (result.outcome !== 'duplicate') return result;
    const { membershipId, ...duplicate } = result;
    return {
      ...duplicate,
      completedByName: getMemberName(records, records.memberships.get(membershipId ?? '')?.userId ?? null),
    };
  });
}

/** Stores every valid completion that is first for its item, and returns one result per completion. */
export async function createCompletions(
  context: UserContext,
  groupId: string,
  completions: CompletionCreation[],
): Promise<{ syncVersion: number; results: CompletionResult[] }> {
  const { syncVersion, results } = await runGroupWrite(
    context,
    { groupId, permission: 'editRecords' },
    async (access) => ({
      results: await storeCompletions(context, access, completions),
    }),
  );
  return { syncVersion, results: await resolveWinnerNames(context, groupId, results) };
}

function throwIfRejected(result: StoredResult): void {
  if (result.outcome !== 'rejected') return;
  const { code, field, message } = result;
  throw new HttpError(STATUS_BY_REJECTION_CODE[code] ?? 422, code, `${field}: ${message}`, {
    errors: [{ field, message }],
  });
}

/**
 * A rejection rolls the transaction back. A duplicate throws 409 after the commit, which keeps its
 * follow-up entry and its idempotency key.
 */
export async function createCompletion(
  context: UserContext,
  groupId: string,
  completion: CompletionCreation,
): Promise<{ id: string; syncVersion: number }> {
  const { syncVersion, results } = await runGroupWrite(
    context,
    { groupId, permission: 'editRecords' },
    async (access) => {
      const storedResults = await storeCompletions(context, access, [completion]);
      storedResults.forEach(throwIfRejected);
      return { results: storedResults };
    },
  );
  const [result] = await resolveWinnerNames(context, groupId, results);
  if (result?.outcome === 'duplicate') {
    const { completedByName, completedAt } = result;
    throw new HttpError(409, 'already_completed', 'The item already has a completion', {
      completedByName,
      completedAt,
    });
  }
  return { id: completion.id, syncVersion };
}

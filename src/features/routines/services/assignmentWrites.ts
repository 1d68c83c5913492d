import type { Write } from '@/services/sync/writes';

/** The writes that move one animal from `previousRoutineIds` to `nextRoutineIds`. */
export function buildAssignmentWrites(
  animalId: string,
  previousRoutineIds: string[],
  nextRoutineIds: string[],
  createId: () => string,
): Write[] {
  const buildWrite = (id: string, field: 'addAnimalIds' | 'removeAnimalIds'): Write => ({
    kind: 'updateRoutine',
    payload: { id, changes: { revisionId: createId(), [field]: [animalId] } },
  });
  return [
    ...nextRoutineIds
      .filter((id) => !previousRoutineIds.includes(id))
      .map((id) => buildWrite(id, 'addAnimalIds')),
    ...previousRoutineIds
      .filter((id) => !nextRoutineIds.includes(id))
      .map((id) => buildWrite(id, 'removeAnimalIds')),
  ];
}

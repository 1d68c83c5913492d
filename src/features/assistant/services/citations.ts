import type { DateString } from '@domain/dates';
import type { GroupRecords } from '@domain/groupRecords';
import type { Animal, WeightUnit } from '@domain/records';
import { getRoutinesById } from '@domain/schedule';
import { joinDetails } from '@domain/text';
import type { IconName } from '@/components/common/Icon';
import type { Tone } from '@/constants';
import type { AnimalTabName } from '@/features/animals/screens/AnimalDetailScreen';
import { describeAnimals } from '@/features/animals/services/animalLabels';
import { HEALTH_TYPE_DETAILS } from '@/features/health/healthEntryTypes';
import { getEntryTitle } from '@/features/health/services/entryLabels';
import { listActiveAssignedAnimals } from '@/features/routines/services/routineLabels';
import { formatDate } from '@/utils/dateFormat';

export type CitationTarget =
  | { screen: 'HealthEntryDetail'; entryId: string }
  | { screen: 'AnimalDetail'; animalId: string; tab: AnimalTabName }
  | { screen: 'RoutineDetail'; routineId: string };

export type Citation = {
  id: string;
  title: string;
  subtitle?: string;
  picture: { animal: Animal } | { icon: IconName; tone: Tone };
  /** Null when the record was deleted. */
  target: CitationTarget | null;
};

type CitationContext = { records: GroupRecords; today: DateString; weightUnit: WeightUnit };

function resolveHealthEntry(
  id: string,
  { records, today, weightUnit }: CitationContext,
): Citation | undefined {
  const entry = records.healthEntries.get(id);
  if (!entry) return undefined;
  const { icon, tone } = HEALTH_TYPE_DETAILS[entry.type];
  return {
    id,
    title: getEntryTitle(entry, weightUnit),
    subtitle: joinDetails([records.animals.get(entry.animalId)?.name, formatDate(entry.date, today)]),
    picture: { icon, tone },
    target: { screen: 'HealthEntryDetail', entryId: id },
  };
}

function resolveNote(id: string, { records, today }: CitationContext): Citation | undefined {
  const note = records.animalNotes.get(id);
  if (!note) return undefined;
  return {
    id,
    title: note.text,
    subtitle: joinDetails([records.animals.get(note.animalId)?.name, formatDate(note.date, today)]),
    picture: { icon: 'create-outline', tone: 'medication' },
    target: { screen: 'AnimalDetail', animalId: note.animalId, tab: 'Notes' },
  };
}

function resolveAnimal(id: string, { records }: CitationContext): Citation | undefined {
  const animal = records.animals.get(id);
  if (!animal) return undefined;
  return {
    id,
    title: animal.name,
    subtitle: joinDetails([animal.species, animal.tagId && `Tag ${animal.tagId}`]),
    picture: { animal },
    target: { screen: 'AnimalDetail', animalId: id, tab: 'Profile' },
  };
}

function resolveRoutine(id: string, { records }: CitationContext): Citation | undefined {
  const details = getRoutinesById(records).get(id);
  if (!details) return undefined;
  return {
    id,
    title: details.latestRevision.title,
    subtitle: joinDetails(['Routine', describeAnimals(listActiveAssignedAnimals(records, details))]),
    picture: { icon: 'repeat', tone: 'action' },
    target: { screen: 'RoutineDetail', routineId: id },
  };
}

export function resolveCitations(citedIds: readonly string[], context: CitationContext): Citation[] {
  return citedIds.map(
    (id) =>
      resolveHealthEntry(id, context) ??
      resolveNote(id, context) ??
      resolveAnimal(id, context) ??
      resolveRoutine(id, context) ?? {
        id,
        title: 'This record was deleted',
        picture: { icon: 'trash-outline', tone: 'neutral' },
        target: null,
      },
  );
}

import type { DateString } from '@domain/dates';
import type { GroupRecords } from '@domain/groupRecords';
import type { Animal, WeightUnit } from '@domain/records';
import { getRoutinesById } from '@domain/schedule';
import { joinDetails } from '@domain/text';
import type { IconName } from '@/components/common/Icon';
import type { Tone } from '@/constants';
import type { AnimalTabName } from '@/features/animals/screens/AnimalDetailScreen';
import { HEALTH_TYPE_DETAILS } from '@/features/health/healthEntryTypes';
import { getEntryTitle } from '@/features/health/services/entryLabels';
import { formatDate } from '@/utils/dateFormat';

export type CitationTarget =
  | { screen: 'HealthEntryDetail'; entryId: string }
  | { screen: 'AnimalDetail'; animalId: string; tab: AnimalTabName }
  | { screen: 'RoutineList' };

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

/** Opens the Care tab when the citation concerns one animal: the only one cited with it, or its only one. */
function resolveRoutine(
  id: string,
  citedIds: readonly string[],
  { records }: CitationContext,
): Citation | undefined {
  const details = getRoutinesById(records).get(id);
  if (!details) return undefined;
  const assignedIds = details.assignments.filter(({ endDate }) => !endDate).map(({ animalId }) => animalId);
  const citedAnimalIds = assignedIds.filter((animalId) => citedIds.includes(animalId));
  const [animalId, ...otherIds] = citedAnimalIds.length > 0 ? citedAnimalIds : assignedIds;
  const animal = animalId && otherIds.length === 0 ? records.animals.get(animalId) : undefined;
  return {
    id,
    title: details.latestRevision.title,
    subtitle: joinDetails([animal?.name, 'Routine']),
    picture: { icon: 'repeat', tone: 'action' },
    target: animal ? { screen: 'AnimalDetail', animalId: animal.id, tab: 'Care' } : { screen: 'RoutineList' },
  };
}

export function resolveCitations(citedIds: readonly string[], context: CitationContext): Citation[] {
  return citedIds.map(
    (id) =>
      resolveHealthEntry(id, context) ??
      resolveNote(id, context) ??
      resolveAnimal(id, context) ??
      resolveRoutine(id, citedIds, context) ?? {
        id,
        title: 'This record was deleted',
        picture: { icon: 'trash-outline', tone: 'neutral' },
        target: null,
      },
  );
}

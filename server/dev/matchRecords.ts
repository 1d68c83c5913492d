import { NOT_FOUND_ANSWER } from '../src/domain/assistant.ts';
import type { DateString } from '../src/domain/dates.ts';
import { addDays, compareAscending } from '../src/domain/dates.ts';
import { getSpeciesPlural } from '../src/domain/species.ts';
import { formatCount, joinWithAnd } from '../src/domain/text.ts';
import type {
  ContextRecord,
  HealthRecord,
  ModelInput,
  RoutineRecord,
} from '../src/features/assistant/context/contextRecords.ts';
import { extractKeywords } from '../src/features/assistant/context/keywords.ts';
import type { ModelReply } from '../src/features/assistant/modelClient.ts';

const MAX_STATEMENT_COUNT = 3;
const DAY_COUNTS_BY_PERIOD = { week: 14, month: 62, year: 366 };

/** A sentence from one record. `topics` holds further words that the sentence answers. */
type Statement = { text: string; topics: string; citedIds: string[]; date?: DateString };

const dateFormatter = new Intl.DateTimeFormat('en-GB', { dateStyle: 'long', timeZone: 'UTC' });
const formatDate = (date: DateString): string => dateFormatter.format(new Date(date));
const getName = (animalLabel: string): string => animalLabel.slice(0, animalLabel.lastIndexOf(' ('));

function listHealthStatements(record: HealthRecord): Statement[] {
  const { id, animal, type, date, title, dose, nextDueDate, nextDueStatus } = record;
  const name = getName(animal);
  const topics = [animal, type, record.notes, record.vetName].join(' ');
  let event = `was given ${dose ? `${dose} of ` : ''}${title}`;
  if (type === 'weight') event = `weighed ${record.weight}`;
  if (type === 'vetVisit') event = `had a vet visit (${title})`;
  const statements: Statement[] = [
    { text: `${name} ${event} on ${formatDate(date)}.`, topics, citedIds: [id], date },
  ];
  if (nextDueDate && (nextDueStatus === 'due' || nextDueStatus === 'overdue')) {
    statements.push({
      text: `${name}'s ${title} is ${nextDueStatus === 'due' ? 'due on' : 'overdue since'} ${formatDate(nextDueDate)}.`,
      topics: `${topics} due`,
      citedIds: [id],
    });
  }
  return statements;
}

function listRoutineStatements(record: RoutineRecord): Statement[] {
  const { id, title, animals = 'no animals', schedule, today = [], overdueCount, overdueFor } = record;
  const texts = [
    `${title} is a routine for ${animals}: ${schedule}.`,
    ...today.map(
      ({ time, notDoneFor }) => notDoneFor && `${title} is due today at ${time} for ${notDoneFor}.`,
    ),
    overdueFor && `${title} is overdue for ${overdueFor} (${formatCount(overdueCount, 'item')}).`,
  ];
  return texts.filter(Boolean).map((text) => ({ text, topics: 'care', citedIds: [id] }));
}

function listStatements(record: ContextRecord): Statement[] {
  switch (record.kind) {
    case 'healthEntry':
      return listHealthStatements(record);
    case 'routine':
      return listRoutineStatements(record);
    case 'animal': {
      const details = [
        record.breed,
        record.birthDate && `born on ${formatDate(record.birthDate)}`,
        record.location && `kept in ${record.location}`,
        record.archivePeriods?.find(({ endDate }) => !endDate)?.reason,
      ].filter((detail) => typeof detail === 'string');
      const text = `${[record.animal, joinWithAnd(details)].filter(Boolean).join(': ')}. ${record.notes ?? ''}`;
      return [{ text: text.trim(), topics: 'old age breed live', citedIds: [record.id] }];
    }
    case 'note': {
      const text = `On ${formatDate(record.date)}, ${record.author} wrote about ${getName(record.animal)}: ${record.text}`;
      return [{ text, topics: `${record.animal} note`, citedIds: [record.id], date: record.date }];
    }
    case 'careSummary': {
      const counts = `done ${formatCount(record.doneCount, 'time')} and skipped ${formatCount(record.skippedCount, 'time')}`;
      const text = `${getName(record.animal)}'s ${record.title} was ${counts} in the last 12 months.`;
      return [{ text, topics: `${record.animal} often`, citedIds: [record.routineId, record.animalId] }];
    }
    case 'animalCount': {
      const text = `${getSpeciesPlural(record.species)}: ${record.activeCount} active, ${record.archivedCount} archived.`;
      return [{ text, topics: '', citedIds: record.exampleAnimalIds }];
    }
    case 'careNote':
      return [];
  }
}

/** Answers with the newest statements that contain every keyword of the question and fall in its period. */
export function matchRecords({ question, records, today }: ModelInput): ModelReply {
  const keywords = extractKeywords(question);
  const [period, dayCount] = Object.entries(DAY_COUNTS_BY_PERIOD).find(([word]) => keywords.has(word)) ?? [];
  if (period) keywords.delete(period);
  const startDate = dayCount && addDays(today, -dayCount);
  const isCountQuestion = /how many/i.test(question);

  const statements = records
    .filter(({ kind }) =>
      isCountQuestion ? kind === 'animalCount' || kind === 'careSummary' : kind !== 'animalCount',
    )
    .flatMap(listStatements)
    .filter(({ text, topics, date }) => {
      const statementKeywords = extractKeywords(`${text} ${topics}`);
      const isInPeriod = !startDate || (date !== undefined && date >= startDate);
      return isInPeriod && [...keywords].every((keyword) => statementKeywords.has(keyword));
    })
    .sort((first, second) => compareAscending(second.date ?? today, first.date ?? today))
    .slice(0, MAX_STATEMENT_COUNT);
  if (keywords.size === 0 || statements.length === 0) return { answer: NOT_FOUND_ANSWER, citedRecordIds: [] };
  return {
    answer: statements.map(({ text }) => text).join(' '),
    citedRecordIds: statements.flatMap(({ citedIds }) => citedIds),
  };
}

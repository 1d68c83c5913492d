import { getOpenArchivePeriod } from '../../../domain/animals.ts';
import { splitIntoChunks, sumBy } from '../../../domain/collections.ts';
import type { WeightUnit } from '../../../domain/records/index.ts';
import { capitalizeText, joinDetails } from '../../../domain/text.ts';
import { listWeightEntries } from '../../../domain/weightChart.ts';
import { formatWeight } from '../../../domain/weights.ts';
import type { AnimalRecord } from './animalRecord.ts';
import { formatArchiveReason, formatDate } from './labels.ts';
import type { RecordDocument } from './RecordDocument.ts';
import { toPrintableText } from './RecordDocument.ts';
import { PAGE, PDF_PALETTE } from './theme.ts';

const PHOTO_SIZE = 104;
const PANEL_PADDING = 16;
const FACT_COLUMN_COUNT = 3;
const FACT_LABEL_HEIGHT = 12;
const LONG_NAME_LENGTH = 24;

function drawPhoto(document: RecordDocument, { animal, photo }: AnimalRecord): void {
  document.save().roundedRect(PAGE.left, PAGE.top, PHOTO_SIZE, PHOTO_SIZE, 18);
  if (photo) document.clip().image(photo, PAGE.left, PAGE.top, { width: PHOTO_SIZE });
  else {
    const [initial = ''] = toPrintableText(animal.name).toUpperCase();
    document.fill(PDF_PALETTE.cream);
    document.drawText(initial, 'monogram', {
      x: PAGE.left,
      y: PAGE.top + 24,
      width: PHOTO_SIZE,
      align: 'center',
    });
  }
  document.restore();
}

function drawIdentity(document: RecordDocument, { animal, groupName, today }: AnimalRecord): void {
  const box = { x: PAGE.left + PHOTO_SIZE + 20, width: PAGE.width - PHOTO_SIZE - 20 };
  const titleStyle = animal.name.length > LONG_NAME_LENGTH ? 'longTitle' : 'title';
  document.drawText('Health and care record', 'accent', { ...box, y: PAGE.top + 8 });
  document.drawText(animal.name, titleStyle, { ...box, y: document.y });
  document.drawText(joinDetails([animal.species, animal.breed]), 'subtitle', { ...box, y: document.y });
  document.drawText(`From the records of ${groupName}, ${formatDate(today)}`, 'detail', {
    ...box,
    y: document.y + 6,
  });
  document.y = Math.max(document.y, PAGE.top + PHOTO_SIZE);
}

function listFacts(
  { animal, records }: AnimalRecord,
  weightUnit: WeightUnit,
): [string, string | null | undefined][] {
  const period = getOpenArchivePeriod(records, animal.id);
  const weight = listWeightEntries(records.healthEntries.values()).at(-1);
  return [
    ['Sex', capitalizeText(animal.sex)],
    ['Born', animal.birthDate && formatDate(animal.birthDate)],
    ['ID or tag', animal.tagId],
    ['Latest weight', weight && `${formatWeight(weight.weightKg, weightUnit)}, ${formatDate(weight.date)}`],
    ['Location', animal.location],
    ['Status', period ? `${formatArchiveReason(period)}, ${formatDate(period.startDate)}` : 'In our care'],
  ];
}

function drawFacts(document: RecordDocument, facts: ReturnType<typeof listFacts>): void {
  const columnWidth = (PAGE.width - PANEL_PADDING) / FACT_COLUMN_COUNT;
  const width = columnWidth - PANEL_PADDING;
  const rows = splitIntoChunks(facts, FACT_COLUMN_COUNT).map((cells) => {
    const textHeight = Math.max(
      ...cells.map(([, text]) => document.measureText(text || '–', 'strong', width)),
    );
    return { cells, height: FACT_LABEL_HEIGHT + textHeight + PANEL_PADDING };
  });
  const panelY = document.y + 18;
  document.roundedRect(
    PAGE.left,
    panelY,
    PAGE.width,
    PANEL_PADDING + sumBy(rows, ({ height }) => height),
    14,
  );
  document.fill(PDF_PALETTE.panel);

  let y = panelY + PANEL_PADDING;
  for (const { cells, height } of rows) {
    for (const [index, [label, text]] of cells.entries()) {
      const x = PAGE.left + PANEL_PADDING + index * columnWidth;
      document.drawText(label, 'caption', { x, y, width });
      document.drawText(text || '–', 'strong', { x, y: y + FACT_LABEL_HEIGHT, width });
    }
    y += height;
  }
  document.y = y;
}

export function drawProfile(document: RecordDocument, record: AnimalRecord, weightUnit: WeightUnit): void {
  drawPhoto(document, record);
  drawIdentity(document, record);
  drawFacts(document, listFacts(record, weightUnit));
  if (record.animal.notes) {
    document.drawHeading('About', 0);
    document.drawText(record.animal.notes, 'body', { x: PAGE.left, y: document.y, width: PAGE.width });
  }
}

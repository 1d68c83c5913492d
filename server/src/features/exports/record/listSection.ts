import { sumBy } from '../../../domain/collections.ts';
import type { RecordDocument } from './RecordDocument.ts';
import type { TextStyleName } from './theme.ts';
import { PAGE } from './theme.ts';

type StyledText = { text: string; style: TextStyleName };

/** `label` and `status` are short texts to the left and right of the title. */
export type ListItem = {
  label: string;
  title: string;
  details?: string;
  notes?: string;
  status?: StyledText;
};
export type ListSection = { title: string; items: ListItem[]; emptyText?: string };

const LABEL_WIDTH = 96;
const STATUS_WIDTH = 130;
const PADDING = 7;
/** A taller item may break across pages. */
const MAX_UNBROKEN_HEIGHT = 160;

function listParagraphs({ title, details, notes, status }: ListItem): (StyledText & { width: number })[] {
  const width = PAGE.width - LABEL_WIDTH;
  const paragraphs = [
    { text: title, style: 'strong', width: status ? width - STATUS_WIDTH - PADDING : width },
    { text: details ?? '', style: 'detail', width },
    { text: notes ?? '', style: 'body', width },
  ] as const;
  return paragraphs.filter(({ text }) => text);
}

function measureItem(document: RecordDocument, item: ListItem): number {
  const height = sumBy(listParagraphs(item), ({ text, style, width }) =>
    document.measureText(text, style, width),
  );
  return Math.min(height + 2 * PADDING, MAX_UNBROKEN_HEIGHT);
}

function drawItem(document: RecordDocument, item: ListItem): void {
  document.drawRule(document.y);
  const y = document.y + PADDING;
  document.drawText(item.label, 'detail', { x: PAGE.left, y: y + 0.5, width: LABEL_WIDTH });
  if (item.status) {
    const x = PAGE.left + PAGE.width - STATUS_WIDTH;
    document.drawText(item.status.text, item.status.style, {
      x,
      y: y + 0.5,
      width: STATUS_WIDTH,
      align: 'right',
    });
  }
  document.y = y;
  for (const { text, style, width } of listParagraphs(item)) {
    document.drawText(text, style, { x: PAGE.left + LABEL_WIDTH, y: document.y, width });
  }
  document.y += PADDING;
}

/** A section with neither items nor `emptyText` is left out. */
export function drawListSection(document: RecordDocument, { title, items, emptyText }: ListSection): void {
  if (items[0]) document.drawHeading(title, measureItem(document, items[0]));
  else if (emptyText) {
    document.drawHeading(title, document.measureText(emptyText, 'detail', PAGE.width));
    document.drawText(emptyText, 'detail', { x: PAGE.left, y: document.y, width: PAGE.width });
  }
  for (const item of items) {
    const height = measureItem(document, item);
    if (!document.hasRoomFor(height)) {
      document.addPage();
      document.drawHeading(`${title} (continued)`, height);
    }
    drawItem(document, item);
  }
}

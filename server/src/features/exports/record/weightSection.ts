import { splitIntoChunks } from '../../../domain/collections.ts';
import type { WeightUnit } from '../../../domain/records/index.ts';
import type { WeightChart } from '../../../domain/weightChart.ts';
import { buildWeightChart } from '../../../domain/weightChart.ts';
import { formatWeight } from '../../../domain/weights.ts';
import type { AnimalRecord } from './animalRecord.ts';
import { formatDate } from './labels.ts';
import { drawListSection } from './listSection.ts';
import type { RecordDocument } from './RecordDocument.ts';
import { PAGE, PDF_PALETTE } from './theme.ts';

const PLOT = { left: PAGE.left + 64, width: PAGE.width - 88, height: 120 };
const CHART_HEIGHT = PLOT.height + 40;
const DATE_TICK_FORMATS = { day: 'D MMM', month: 'MMM YYYY', year: 'YYYY' };
/** More markers than this would hide the line. */
const MAX_MARKER_COUNT = 40;
const TABLE_COLUMN_COUNT = 3;
const TABLE_ROW_HEIGHT = 22;

function drawChart(document: RecordDocument, chart: WeightChart): void {
  const top = document.y + 8;
  const toPageX = (x: number): number => PLOT.left + x * PLOT.width;
  const toPageY = (y: number): number => top + y * PLOT.height;

  for (const { value, y } of chart.valueTicks) {
    document.drawRule(toPageY(y), PLOT.left - 12);
    document.drawText(`${value} ${chart.axisUnit}`, 'caption', {
      x: PAGE.left,
      y: toPageY(y) - 6,
      width: 48,
    });
  }
  for (const { date, x } of chart.dateTicks) {
    const box = { x: toPageX(x) - 30, y: toPageY(1) + 6, width: 60, align: 'center' } as const;
    document.drawText(formatDate(date, DATE_TICK_FORMATS[chart.dateTickUnit]), 'caption', box);
  }

  const points = chart.points.map(({ x, y }) => [toPageX(x), toPageY(y)] as const);
  const linePath = `M${points.map(([x, y]) => `${x.toFixed(2)} ${y.toFixed(2)}`).join('L')}`;
  document.path(linePath).lineWidth(1.5).lineJoin('round').stroke(PDF_PALETTE.action);
  if (points.length <= MAX_MARKER_COUNT) {
    for (const [x, y] of points)
      document.circle(x, y, 2.75).fillAndStroke(PDF_PALETTE.paper, PDF_PALETTE.action);
  }
  document.y = top - 8 + CHART_HEIGHT;
}

function drawTable(document: RecordDocument, chart: WeightChart, unit: WeightUnit): void {
  const columnWidth = PAGE.width / TABLE_COLUMN_COUNT;
  for (const points of splitIntoChunks(chart.points.toReversed(), TABLE_COLUMN_COUNT)) {
    if (!document.hasRoomFor(TABLE_ROW_HEIGHT)) {
      document.addPage();
      document.drawHeading('Weight (continued)', TABLE_ROW_HEIGHT);
    }
    const { y } = document;
    document.drawRule(y);
    for (const [index, { entry }] of points.entries()) {
      const box = { x: PAGE.left + index * columnWidth, y: y + 4, width: columnWidth / 2 };
      document.drawText(formatDate(entry.date), 'detail', { ...box, y: box.y + 0.5 });
      document.drawText(formatWeight(entry.weightKg, unit), 'strong', { ...box, x: box.x + 68 });
    }
    document.y = y + TABLE_ROW_HEIGHT;
  }
}

export function drawWeightSection(
  document: RecordDocument,
  { records }: AnimalRecord,
  unit: WeightUnit,
): void {
  const chart = buildWeightChart(records.healthEntries.values(), unit);
  if (!chart) {
    drawListSection(document, { title: 'Weight', items: [], emptyText: 'None recorded.' });
    return;
  }
  document.drawHeading('Weight', CHART_HEIGHT + TABLE_ROW_HEIGHT);
  drawChart(document, chart);
  drawTable(document, chart, unit);
}

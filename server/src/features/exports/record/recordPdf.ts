import { buffer } from 'node:stream/consumers';

import type { WeightUnit } from '../../../domain/records/index.ts';
import { joinDetails } from '../../../domain/text.ts';
import type { AnimalRecord } from './animalRecord.ts';
import { formatDate } from './labels.ts';
import { drawListSection } from './listSection.ts';
import { drawProfile } from './profile.ts';
import { RecordDocument } from './RecordDocument.ts';
import { listCareSections, listHealthSections } from './sections.ts';
import { drawWeightSection } from './weightSection.ts';

export function renderRecordPdf(record: AnimalRecord, weightUnit: WeightUnit): Promise<Buffer> {
  const { animal, today } = record;
  const document = new RecordDocument(`${animal.name}: health and care record`);
  drawProfile(document, record, weightUnit);
  for (const section of listHealthSections(record)) drawListSection(document, section);
  drawWeightSection(document, record, weightUnit);
  for (const section of listCareSections(record)) drawListSection(document, section);
  document.drawFooters(joinDetails([animal.name, `Made with Tendfold on ${formatDate(today)}`]));
  document.end();
  return buffer(document);
}

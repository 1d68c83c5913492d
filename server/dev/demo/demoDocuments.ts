import { randomUUID } from 'node:crypto';
import { buffer } from 'node:stream/consumers';

import PDFDocument from 'pdfkit';

import type { DocumentKind } from '../../src/domain/records/index.ts';
import { DocumentModel } from '../../src/features/documents/model.ts';
import type { GroupSeeder } from './GroupSeeder.ts';

type DocumentSeed = { animalId: string; title: string; text: string; kind: DocumentKind; daysAgo: number };

export function renderTextPdf(title: string, text: string): Promise<Buffer> {
  const pdf = new PDFDocument({ size: 'A4' });
  pdf.fontSize(22).text(title).moveDown().fontSize(12).text(text).end();
  return buffer(pdf);
}

export async function seedDocument(
  seeder: GroupSeeder,
  { animalId, title, text, kind, daysAgo }: DocumentSeed,
): Promise<void> {
  const { groupId, ownerId, dependencies } = seeder;
  const content = await renderTextPdf(title, `${text}\n\nThis is a fictional sample document.`);
  const fileId = randomUUID();
  await dependencies.fileStore.saveFile({ groupId, animalId, fileName: fileId }, content);
  await DocumentModel.create({
    groupId,
    animalId,
    fileId,
    fileName: `${title}.pdf`,
    mimeType: 'application/pdf',
    sizeBytes: content.length,
    kind,
    uploadedAt: seeder.getInstant(-daysAgo, '16:00'),
    uploadedBy: ownerId,
  });
}

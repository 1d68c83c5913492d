import { z } from 'zod';

import { hasPermission } from '../../domain/permissions.ts';
import type { AnimalDocument } from '../../domain/records/index.ts';
import { DOCUMENT_KINDS } from '../../domain/records/index.ts';
import { idSchema, timestampSchema } from '../../http/schemas.ts';
import type { RecordSource } from '../sync/recordSource.ts';
import { DocumentModel } from './model.ts';

export const documentSource: RecordSource<AnimalDocument> = {
  model: DocumentModel,
  schema: z
    .object({
      id: idSchema,
      animalId: idSchema,
      fileId: idSchema,
      fileName: z.string(),
      mimeType: z.string(),
      sizeBytes: z.int(),
      kind: z.enum(DOCUMENT_KINDS),
      uploadedAt: timestampSchema,
      uploadedBy: idSchema.nullable(),
    })
    .meta({ id: 'AnimalDocument' }),
  redact: (document, { role }) =>
    document.kind !== 'adoption' || hasPermission(role, 'readAdopterDetails') ? document : null,
};

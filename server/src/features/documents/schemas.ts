import { z } from 'zod';

import { DOCUMENT_KINDS } from '../../domain/records/index.ts';
import { idSchema, titleSchema } from '../../http/schemas.ts';

const documentFieldsSchema = z.strictObject({ fileName: titleSchema, kind: z.enum(DOCUMENT_KINDS) });

export const documentCreationSchema = documentFieldsSchema.extend({ id: idSchema });
export const documentUpdateSchema = documentFieldsSchema.partial().meta({ id: 'DocumentUpdate' });

export type DocumentCreation = z.infer<typeof documentCreationSchema>;

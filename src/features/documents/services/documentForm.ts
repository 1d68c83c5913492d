import { z } from 'zod';

import { LIMITS } from '@domain/limits';
import type { DocumentKind } from '@domain/records';
import { DOCUMENT_KINDS } from '@domain/records';
import { UPLOAD_MESSAGES } from '@/features/files/services/fileMessages';
import type { LocalFile } from '@/services/device/fileTransfer';
import { createTextSchema } from '@/utils/formSchemas';

export const DOCUMENT_KIND_LABELS: Record<DocumentKind, string> = {
  vet: 'Vet papers',
  adoption: 'Adoption',
  other: 'Other',
};

export const documentFormSchema = z.object({
  fileName: createTextSchema(LIMITS.titleLength, 'Give the document a name.'),
  kind: z.enum(DOCUMENT_KINDS),
});

export type DocumentFormValues = z.infer<typeof documentFormSchema>;

/** Saves an upload that the server would refuse. A file of unknown size is left to the server. */
export function describeSizeProblem({ sizeBytes }: LocalFile): string | null {
  if (sizeBytes === 0) return UPLOAD_MESSAGES.file_empty;
  return sizeBytes !== null && sizeBytes > LIMITS.documentBytes ? UPLOAD_MESSAGES.file_too_large : null;
}

import { randomUUID } from 'node:crypto';

import { getDownloadName } from '../../domain/fileTypes.ts';
import { createNotFoundError } from '../../http/HttpError.ts';
import type { UserContext } from '../../http/route.ts';
import { encodeImage, IMAGE_MIME_TYPES, requireCompletePdf, requireMimeType } from '../files/fileContent.ts';
import { deleteFiles, requireUploadPermission, runFileWrite, streamFile } from '../files/service.ts';
import { requireGroupAccess } from '../groups/access.ts';
import { findGroupId, runGroupWrite } from '../sync/groupWrite.ts';
import { listRecords } from '../sync/recordSources.ts';
import { DocumentModel } from './model.ts';
import type { DocumentCreation } from './schemas.ts';

/** A PDF is stored unchanged. An image keeps its format and resolution, and loses its metadata. */
async function prepareContent(upload: Buffer): Promise<{ content: Buffer; mimeType: string }> {
  const mimeType = await requireMimeType(upload, ['application/pdf', ...IMAGE_MIME_TYPES]);
  if (mimeType !== 'application/pdf')
    return { content: await encodeImage(upload, (image) => image), mimeType };
  requireCompletePdf(upload);
  return { content: upload, mimeType };
}

/** Repeating an upload with the same `id` stores nothing more, so a phone can retry after a lost response. */
export async function addDocument(
  context: UserContext,
  animalId: string,
  creation: DocumentCreation,
  upload: Buffer,
): Promise<{ id: string; syncVersion: number }> {
  const { id } = creation;
  await requireUploadPermission(context, animalId);
  const { content, mimeType } = await prepareContent(upload);
  return runFileWrite(context, animalId, async (_animal, { groupId, userId }, saveFile) => {
    if (await DocumentModel.findOne({ where: { id, animalId } })) return { id };
    const file = { fileId: randomUUID(), mimeType, sizeBytes: content.length };
    const origin = { uploadedAt: context.dependencies.getNow(), uploadedBy: userId };
    await DocumentModel.create({ ...creation, ...file, ...origin, groupId, animalId });
    await saveFile(file.fileId, content);
    return { id };
  });
}

/** Deleting a document that is already deleted succeeds. */
export async function deleteDocument(context: UserContext, id: string): Promise<{ syncVersion: number }> {
  const groupId = await findGroupId(DocumentModel, id);
  const { syncVersion, keys } = await runGroupWrite(
    context,
    { groupId, permission: 'editRecords' },
    async () => {
      const document = await DocumentModel.findOne({ where: { id, groupId } });
      await document?.destroy();
      return { keys: document ? [{ groupId, animalId: document.animalId, fileName: document.fileId }] : [] };
    },
  );
  await deleteFiles(context, keys);
  return { syncVersion };
}

/** A document that is hidden from the member's role is not found, as in sync. */
export async function streamDocument(context: UserContext, id: string): Promise<void> {
  const access = await requireGroupAccess(context, await findGroupId(DocumentModel, id), 'readRecords');
  const [document] = await listRecords(access, 'documents', { where: { id } });
  if (!document) throw createNotFoundError('Document', id);
  context.response.attachment(getDownloadName(document));
  const key = { groupId: access.groupId, animalId: document.animalId, fileName: document.fileId };
  await streamFile(context, key, document.mimeType);
}

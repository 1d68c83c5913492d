import { randomUUID } from 'node:crypto';

import { LIMITS } from '../../domain/limits.ts';
import { createNotFoundError, HttpError } from '../../http/HttpError.ts';
import type { UserContext } from '../../http/route.ts';
import { AnimalModel } from '../animals/model.ts';
import { encodeImage, IMAGE_MIME_TYPES, requireMimeType } from '../files/fileContent.ts';
import { deleteFiles, requireUploadPermission, runFileWrite, streamFile } from '../files/service.ts';
import { requireGroupAccess } from '../groups/access.ts';
import { findGroupId, requireRecord, runRecordWrite } from '../sync/groupWrite.ts';

export const PHOTO_SIZES = ['full', 'thumbnail'] as const;

type PhotoSize = (typeof PHOTO_SIZES)[number];
type PhotoParams = { id: string; photoId: string };
type WriteResult = { syncVersion: number };

const RESIZE_OPTIONS = {
  full: { width: 2048, height: 2048, fit: 'inside', withoutEnlargement: true },
  thumbnail: { width: 360, height: 360, fit: 'cover' },
} as const;

function getFileName(photoId: string, size: PhotoSize): string {
  return size === 'full' ? photoId : `${photoId}-thumbnail`;
}

function encodePhoto(content: Buffer, size: PhotoSize): Promise<Buffer> {
  return encodeImage(content, (image) =>
    image.resize(RESIZE_OPTIONS[size]).flatten({ background: 'white' }).jpeg({ quality: 82 }),
  );
}

function requirePhoto(animal: AnimalModel, photoId: string): void {
  if (!animal.photoIds.includes(photoId)) throw createNotFoundError('Photo', photoId);
}

async function setPhotoIds(
  { dependencies, user }: UserContext,
  animal: AnimalModel,
  photoIds: string[],
): Promise<void> {
  await animal.update({ photoIds, updatedAt: dependencies.getNow(), updatedBy: user.id });
}

export async function addPhoto(
  context: UserContext,
  animalId: string,
  content: Buffer,
): Promise<WriteResult & { id: string }> {
  await requireUploadPermission(context, animalId);
  await requireMimeType(content, IMAGE_MIME_TYPES);
  const photo = await encodePhoto(content, 'full');
  const thumbnail = await encodePhoto(photo, 'thumbnail');
  return runFileWrite(context, animalId, async (animal, _access, saveFile) => {
    if (animal.photoIds.length >= LIMITS.photoCount)
      throw new HttpError(422, 'photo_limit_reached', `An animal has at most ${LIMITS.photoCount} photos`);
    const id = randomUUID();
    await setPhotoIds(context, animal, [...animal.photoIds, id]);
    await saveFile(getFileName(id, 'full'), photo);
    await saveFile(getFileName(id, 'thumbnail'), thumbnail);
    return { id };
  });
}

export function setCoverPhoto(context: UserContext, { id, photoId }: PhotoParams): Promise<WriteResult> {
  return runRecordWrite(context, { model: AnimalModel, id, permission: 'editRecords' }, (animal) => {
    requirePhoto(animal, photoId);
    return setPhotoIds(context, animal, [...new Set([photoId, ...animal.photoIds])]);
  });
}

/** Deleting a photo that is already deleted succeeds. */
export async function deletePhoto(context: UserContext, { id, photoId }: PhotoParams): Promise<WriteResult> {
  const { syncVersion, keys } = await runRecordWrite(
    context,
    { model: AnimalModel, id, permission: 'editRecords' },
    async (animal, { groupId }) => {
      // An ID that is not a photo's could name the file of a document.
      if (!animal.photoIds.includes(photoId)) return { keys: [] };
      const remainingIds = animal.photoIds.filter((otherId) => otherId !== photoId);
      await setPhotoIds(context, animal, remainingIds);
      return {
        keys: PHOTO_SIZES.map((size) => ({ groupId, animalId: id, fileName: getFileName(photoId, size) })),
      };
    },
  );
  await deleteFiles(context, keys);
  return { syncVersion };
}

export async function streamPhoto(
  context: UserContext,
  { id, photoId }: PhotoParams,
  size: PhotoSize,
): Promise<void> {
  const { groupId } = await requireGroupAccess(context, await findGroupId(AnimalModel, id), 'readRecords');
  requirePhoto(await requireRecord(AnimalModel, groupId, id), photoId);
  await streamFile(context, { groupId, animalId: id, fileName: getFileName(photoId, size) }, 'image/jpeg');
}

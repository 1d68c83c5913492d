import path from 'node:path';

import type { Animal, AnimalDocument } from '../../domain/records/index.ts';

export const ANIMALS_FILE_NAME = 'animals.csv';

const MAX_SEGMENT_LENGTH = 50;

/** Returns one path segment that Windows, macOS and Linux accept. */
export function toSafeFileName(text: string): string {
  const safeText = text.replace(/[\p{Cc}/\\:*?"<>|]/gu, '_').replace(/^[.\s]+/, '');
  return [...safeText].slice(0, MAX_SEGMENT_LENGTH).join('');
}

/** The start of the ID keeps equal names apart. */
function appendId(name: string, id: string): string {
  return `${toSafeFileName(name)} (${id.slice(0, 8)})`;
}

export function getPhotoPath(animal: Pick<Animal, 'id' | 'name'>, photoIndex: number): string {
  return `photos/${appendId(animal.name, animal.id)}/${photoIndex + 1}.jpg`;
}

export function getDocumentPath(animalName: string, { id, animalId, fileName }: AnimalDocument): string {
  const extension = /\.[a-z\d]{1,5}$/i.exec(fileName)?.[0] ?? '';
  const baseName = fileName.slice(0, fileName.length - extension.length);
  return path.posix.join('documents', appendId(animalName, animalId), appendId(baseName, id) + extension);
}

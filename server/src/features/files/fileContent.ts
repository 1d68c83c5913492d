import { fileTypeFromBuffer } from 'file-type';
import type { Sharp } from 'sharp';
import sharp from 'sharp';

import type { StoredMimeType } from '../../domain/fileTypes.ts';
import { LIMITS } from '../../domain/limits.ts';
import { createFieldError, HttpError } from '../../http/HttpError.ts';

export const IMAGE_MIME_TYPES = ['image/jpeg', 'image/png', 'image/webp'] as const;

/** PDF readers look for the end-of-file marker in this many final bytes. */
const PDF_TRAILER_BYTES = 1024;

function throwCorruptFileError(): never {
  throw createFieldError('file', 'is truncated or cannot be decoded', 'file_corrupt');
}

/** Detects the type from the bytes, and throws 415 unless it is one of `mimeTypes`. */
export async function requireMimeType<MimeType extends StoredMimeType>(
  content: Buffer,
  mimeTypes: readonly MimeType[],
): Promise<MimeType> {
  const detectedType = await fileTypeFromBuffer(content).catch(throwCorruptFileError);
  const mimeType = mimeTypes.find((candidate) => candidate === detectedType?.mime);
  if (mimeType) return mimeType;
  throw new HttpError(
    415,
    'unsupported_file_type',
    `file: must be one of ${mimeTypes.join(', ')}, detected ${detectedType?.mime ?? 'no known type'}`,
  );
}

export function requireCompletePdf(content: Buffer): void {
  if (!content.subarray(-PDF_TRAILER_BYTES).includes('%%EOF')) throwCorruptFileError();
}

/** Encodes the image upright. sharp writes no metadata by default, which removes the GPS position. */
export async function encodeImage(content: Buffer, transform: (image: Sharp) => Sharp): Promise<Buffer> {
  const { width, height } = await sharp(content, { limitInputPixels: false })
    .metadata()
    .catch(throwCorruptFileError);
  if (width * height > LIMITS.imagePixels) {
    const message = `must not exceed ${LIMITS.imagePixels} pixels, received ${width} x ${height}`;
    throw createFieldError('file', message, 'image_too_large');
  }
  // The default, `warning`, refuses the valid photos of some phone cameras.
  return transform(sharp(content, { autoOrient: true, failOn: 'error' }))
    .toBuffer()
    .catch(throwCorruptFileError);
}

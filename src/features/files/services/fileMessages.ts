import { LIMITS } from '@domain/limits';
import type { ErrorMessages } from '@/services/api/errorMessages';

const BYTES_PER_KILOBYTE = 1024;
const BYTES_PER_MEGABYTE = 1024 * BYTES_PER_KILOBYTE;

/** "412 KB" or "2.4 MB". */
export function formatFileSize(sizeBytes: number): string {
  return sizeBytes < BYTES_PER_MEGABYTE
    ? `${Math.ceil(sizeBytes / BYTES_PER_KILOBYTE)}\u00a0KB`
    : `${Number((sizeBytes / BYTES_PER_MEGABYTE).toFixed(1))}\u00a0MB`;
}

export const UPLOAD_MESSAGES = {
  offline: 'Uploading needs a connection. Try again when you have signal.',
  file_too_large: `This file is over ${formatFileSize(LIMITS.documentBytes)}. Choose a smaller one.`,
  file_empty: 'This file is empty. Choose another one.',
  file_corrupt: 'This file is damaged or cut off. Get a new copy and try again.',
  unsupported_file_type: "This kind of file can't be added. Choose a PDF or a JPEG, PNG or WebP image.",
  image_too_large: `This image is over ${LIMITS.imagePixels / 1e6} megapixels. Choose a smaller one.`,
  upload_incomplete: 'The upload was cut off. Please try again.',
  storage_unavailable: "The server couldn't store the file, so nothing was saved. Try again later.",
} as const satisfies ErrorMessages;

export const PHOTO_MESSAGES: ErrorMessages = {
  ...UPLOAD_MESSAGES,
  offline: 'Photos need a connection.',
  unsupported_file_type: "This kind of file can't be used as a photo.",
  photo_limit_reached: `An animal can have up to ${LIMITS.photoCount} photos. Delete one to make room.`,
};

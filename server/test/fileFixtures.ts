import { readdir } from 'node:fs/promises';
import path from 'node:path';

import sharp from 'sharp';

import { renderTextPdf } from '../dev/demo/demoDocuments.ts';
import { filesDirectory } from './testServer.ts';

export const PDF = await renderTextPdf('Blood test', 'All values are normal.');

export function createImage(width = 400, height = 200) {
  const noise = { type: 'gaussian', mean: 128, sigma: 30 };
  return sharp({ create: { width, height, channels: 3, background: 'gray', noise } });
}

/** As a phone camera writes it: 400 x 200 pixels, a tag that rotates it to portrait, and a GPS position. */
export const CAMERA_JPEG = await createImage()
  .withMetadata({ orientation: 6 })
  .withExifMerge({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '51/1 30/1 0/1' } })
  .jpeg()
  .toBuffer();

export const truncateContent = (content) => content.subarray(0, Math.floor(content.length / 2));

export async function listStoredFiles(group) {
  const entries = await readdir(filesDirectory, { recursive: true, withFileTypes: true });
  return entries
    .filter((entry) => entry.isFile() && entry.parentPath.startsWith(path.join(filesDirectory, group.id)))
    .map(({ name }) => name);
}

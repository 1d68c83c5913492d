import { once } from 'node:events';
import type { Writable } from 'node:stream';
import { Readable } from 'node:stream';
import { finished, pipeline } from 'node:stream/promises';

import { ZipArchive } from 'archiver';
import { stringify } from 'csv-stringify/sync';

import type { FileKey, FileStore } from '../files/fileStore.ts';
import type { CsvFile } from './csvFiles.ts';
import { listCsvFiles } from './csvFiles.ts';
import type { ExportContext } from './exportContext.ts';
import { getDocumentPath, getPhotoPath } from './filePaths.ts';
import { readRecordPages } from './recordPages.ts';
import { openFileIfPresent } from './storedFiles.ts';

type ZipEntry = { name: string; content: Readable; isCompressed?: boolean };

/** The library quotes only commas and CRLF. Spreadsheets also split on a bare line break, and some on semicolons and tabs. */
const CSV_OPTIONS = {
  escape_formulas: true,
  quoted_match: /[\r\n;\t]/,
  record_delimiter: 'windows',
} as const;

/** The byte order mark makes Excel read the file as UTF-8. */
async function* formatCsv({ headers, pages }: CsvFile): AsyncGenerator<string> {
  yield stringify([headers], { ...CSV_OPTIONS, bom: true });
  for await (const rows of pages) yield stringify(rows, CSV_OPTIONS);
}

async function* listStoredFiles({
  access,
  animalsById,
}: ExportContext): AsyncGenerator<FileKey & { name: string }> {
  const { groupId } = access;
  for (const animal of animalsById.values()) {
    for (const [index, fileName] of animal.photoIds.entries()) {
      yield { groupId, animalId: animal.id, fileName, name: getPhotoPath(animal, index) };
    }
  }
  for await (const documents of readRecordPages(access, 'documents')) {
    for (const document of documents) {
      const { animalId, fileId } = document;
      const name = getDocumentPath(animalsById.get(animalId)?.name ?? '', document);
      yield { groupId, animalId, fileName: fileId, name };
    }
  }
}

async function* listEntries(context: ExportContext, fileStore: FileStore): AsyncGenerator<ZipEntry> {
  for (const file of listCsvFiles(context)) {
    yield { name: file.name, content: Readable.from(formatCsv(file), { objectMode: false }) };
  }
  const missingPaths: string[] = [];
  for await (const { name, ...key } of listStoredFiles(context)) {
    const content = await openFileIfPresent(fileStore, key);
    if (content) yield { name, content, isCompressed: true };
    else missingPaths.push(name);
  }
  if (missingPaths.length > 0) {
    yield { name: 'missing-files.txt', content: Readable.from(missingPaths.join('\r\n')) };
  }
}

/** Appends one entry at a time, so that one page or one open file is held at most. */
async function appendEntries(
  zip: ZipArchive,
  entries: AsyncIterable<ZipEntry>,
  signal: AbortSignal,
): Promise<void> {
  for await (const { name, content, isCompressed } of entries) {
    try {
      signal.throwIfAborted();
      zip.append(content, { name, store: isCompressed });
      await Promise.all([once(zip, 'entry', { signal }), finished(content)]);
    } finally {
      content.destroy();
    }
  }
  await zip.finalize();
}

/** Streams at the pace of `destination`, and stops reading when it closes. */
export async function writeGroupZip(
  context: ExportContext,
  fileStore: FileStore,
  destination: Writable,
): Promise<void> {
  const zip = new ZipArchive();
  const abortController = new AbortController();
  try {
    await Promise.all([
      pipeline(zip, destination),
      appendEntries(zip, listEntries(context, fileStore), abortController.signal),
    ]);
  } catch (error) {
    // A cancelled download is not a server fault.
    if ((error as NodeJS.ErrnoException).code !== 'ERR_STREAM_PREMATURE_CLOSE') throw error;
  } finally {
    abortController.abort();
  }
}

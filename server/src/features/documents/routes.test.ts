import { randomUUID } from 'node:crypto';
import { rm, writeFile } from 'node:fs/promises';
import path from 'node:path';

import sharp from 'sharp';
import { describe, expect, test } from 'vitest';

import { addMember, createAnimal, createGroup, fetchRecords } from '../../../test/factories.ts';
import {
  CAMERA_JPEG,
  createImage,
  listStoredFiles,
  PDF,
  truncateContent,
} from '../../../test/fileFixtures.ts';
import { filesDirectory } from '../../../test/testServer.ts';
import { LIMITS } from '../../domain/limits.ts';

const PNG = await createImage().png().toBuffer();
const padPdf = (sizeBytes) => Buffer.concat([PDF, Buffer.alloc(sizeBytes - 2 * PDF.length, ' '), PDF]);

async function createRescueAnimal() {
  const group = await createGroup({ type: 'rescue' });
  const animal = await createAnimal(group);
  const uploadPath = `/animals/${animal.id}/documents`;
  const uploadDocument = (content = PDF, fields = {}, user = group.owner) =>
    user.client
      .post(uploadPath)
      .field({ id: randomUUID(), fileName: 'Blood test.pdf', kind: 'vet', ...fields })
      .attach('file', content, 'upload.pdf');
  const addDocument = async (content?, fields?) =>
    (await uploadDocument(content, fields).expect(201)).body.id;
  return { group, animal, client: group.owner.client, uploadPath, uploadDocument, addDocument };
}

const fetchDocuments = async (group) => [...(await fetchRecords(group)).documents.values()];
const downloadDocument = (client, id) => client.get(`/documents/${id}/file`).responseType('blob');

async function expectNothingStored(group) {
  expect(await fetchDocuments(group)).toEqual([]);
  expect(await listStoredFiles(group)).toEqual([]);
}

describe('POST /animals/:id/documents', () => {
  test('a PDF downloads unchanged', async () => {
    const { client, addDocument } = await createRescueAnimal();
    const { body, type } = await downloadDocument(client, await addDocument()).expect(200);
    expect(type).toBe('application/pdf');
    expect(body.equals(PDF)).toBe(true);
  });

  test('a non-ASCII name survives in the record and the download', async () => {
    const { group, client, addDocument } = await createRescueAnimal();
    const fileName = 'Szczepienie Żółć 猫 🐐.pdf';
    const { headers } = await downloadDocument(client, await addDocument(PDF, { fileName }));
    expect(await fetchDocuments(group)).toMatchObject([{ fileName }]);
    expect(headers['content-disposition']).toContain(`filename*=UTF-8''${encodeURIComponent(fileName)}`);
  });

  test.each(['a"b\r\nc: d', '../../notes', '100%', '/'])(
    'a document named %j downloads',
    async (fileName) => {
      const { client, addDocument } = await createRescueAnimal();
      const { headers } = await downloadDocument(client, await addDocument(PDF, { fileName })).expect(200);
      expect(headers['content-disposition']).toMatch(/^attachment; filename=.*\.pdf"?$/);
    },
  );

  test('the type comes from the bytes, not the name', async () => {
    const { group, addDocument } = await createRescueAnimal();
    await addDocument(PNG);
    expect(await fetchDocuments(group)).toMatchObject([{ mimeType: 'image/png' }]);
  });

  test('an image is stored upright and without its GPS metadata', async () => {
    const { client, addDocument } = await createRescueAnimal();
    const { body } = await downloadDocument(client, await addDocument(CAMERA_JPEG));
    const { width, height, exif } = await sharp(body).metadata();
    expect({ width, height, exif }).toEqual({ width: 200, height: 400 });
  });

  test('accepts exactly 20 MiB', async () => {
    const { group, addDocument } = await createRescueAnimal();
    await addDocument(padPdf(LIMITS.documentBytes));
    expect(await fetchDocuments(group)).toMatchObject([{ sizeBytes: LIMITS.documentBytes }]);
  });

  test.each([
    ['one byte over 20 MiB', 413, 'file_too_large', padPdf(LIMITS.documentBytes + 1)],
    ['HTML', 415, 'unsupported_file_type', Buffer.from('<html>Hello</html>')],
    ['an empty file', 422, 'file_empty', Buffer.alloc(0)],
    ['a truncated PDF', 422, 'file_corrupt', truncateContent(PDF)],
    ['a truncated PNG', 422, 'file_corrupt', truncateContent(PNG)],
  ])('refuses %s with %d %s', async (_description, expectedStatus, expectedCode, content) => {
    const { group, uploadDocument } = await createRescueAnimal();
    expect((await uploadDocument(content).expect(expectedStatus)).body.code).toBe(expectedCode);
    await expectNothingStored(group);
  });

  test('refuses a multipart body that ends inside the file', async () => {
    const { group, client, uploadPath } = await createRescueAnimal();
    const { body } = await client
      .post(uploadPath)
      .type('multipart/form-data; boundary=part')
      .send('--part\r\nContent-Disposition: form-data; name="file"; filename="a.pdf"\r\n\r\n%PDF-1.7')
      .expect(400);
    expect(body.code).toBe('upload_incomplete');
    await expectNothingStored(group);
  });

  test('refuses a request without a file', async () => {
    const { client, uploadPath } = await createRescueAnimal();
    const fields = { id: randomUUID(), fileName: 'Scan', kind: 'vet' };
    expect((await client.post(uploadPath).send(fields).expect(422)).body.code).toBe('file_missing');
  });

  test('an unwritable directory gives 507 and leaves no record', async () => {
    const { group, uploadDocument } = await createRescueAnimal();
    // A file in place of the group's directory fails for every user, including root.
    await writeFile(path.join(filesDirectory, group.id), '');
    expect((await uploadDocument().expect(507)).body.code).toBe('storage_unavailable');
    await expectNothingStored(group);
  });

  test('a retry with the same id stores one file', async () => {
    const { group, addDocument } = await createRescueAnimal();
    await addDocument(PDF, { id: await addDocument() });
    expect(await listStoredFiles(group)).toHaveLength(1);
  });
});

describe('GET /documents/:id/file', () => {
  test.each(['pending', 'removed'])('refuses a %s member', async (status) => {
    const { group, addDocument } = await createRescueAnimal();
    const { client } = await addMember(group, 'volunteer', { status });
    expect((await downloadDocument(client, await addDocument())).status).toBe(403);
  });

  test("refuses another group's owner", async () => {
    const { addDocument } = await createRescueAnimal();
    expect((await downloadDocument((await createGroup()).owner.client, await addDocument())).status).toBe(
      403,
    );
  });

  test.each([
    ['volunteer', 'vet', 200],
    ['volunteer', 'adoption', 404],
    ['viewer', 'adoption', 200],
  ])('a %s requesting a document of kind %s gets %d', async (role, kind, expectedStatus) => {
    const { group, addDocument } = await createRescueAnimal();
    const { client } = await addMember(group, role);
    expect((await downloadDocument(client, await addDocument(PDF, { kind }))).status).toBe(expectedStatus);
  });

  test('a file that is missing from disk gives 404', async () => {
    const { group, client, addDocument } = await createRescueAnimal();
    const id = await addDocument();
    await rm(path.join(filesDirectory, group.id), { recursive: true });
    expect((await client.get(`/documents/${id}/file`).expect(404)).body.code).toBe('file_not_found');
  });
});

test("the photo routes neither serve nor delete a document's file", async () => {
  const { group, animal, client, addDocument } = await createRescueAnimal();
  await addDocument();
  const [{ fileId }] = await fetchDocuments(group);
  await client.get(`/animals/${animal.id}/photos/${fileId}`).expect(404);
  await client.delete(`/animals/${animal.id}/photos/${fileId}`).expect(200);
  expect(await listStoredFiles(group)).toEqual([fileId]);
});

test('a renamed document downloads with the extension of its type', async () => {
  const { client, addDocument } = await createRescueAnimal();
  const id = await addDocument();
  await client.patch(`/documents/${id}`).send({ fileName: 'Results' }).expect(200);
  expect((await downloadDocument(client, id)).headers['content-disposition']).toContain('Results.pdf');
});

test('deleting a document deletes its file, and can be repeated', async () => {
  const { group, client, addDocument } = await createRescueAnimal();
  const id = await addDocument();
  await client.delete(`/documents/${id}`).expect(200);
  await client.delete(`/documents/${id}`).expect(200);
  await expectNothingStored(group);
});

test('a viewer cannot add, rename or delete a document', async () => {
  const { group, addDocument, uploadDocument } = await createRescueAnimal();
  const id = await addDocument();
  const viewer = await addMember(group, 'viewer');
  await uploadDocument(PDF, {}, viewer).expect(403);
  await viewer.client.patch(`/documents/${id}`).send({ fileName: 'Other' }).expect(403);
  await viewer.client.delete(`/documents/${id}`).expect(403);
  expect(await listStoredFiles(group)).toHaveLength(1);
});

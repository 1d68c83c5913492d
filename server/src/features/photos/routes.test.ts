import { randomUUID } from 'node:crypto';

import sharp from 'sharp';
import { afterEach, describe, expect, test, vi } from 'vitest';

import { addMember, createAnimal, createGroup, fetchRecords } from '../../../test/factories.ts';
import {
  CAMERA_JPEG,
  createImage,
  listStoredFiles,
  PDF,
  truncateContent,
} from '../../../test/fileFixtures.ts';
import { createClient, dependencies } from '../../../test/testServer.ts';

async function createAlbum() {
  const group = await createGroup();
  const animal = await createAnimal(group);
  const { client } = group.owner;
  const path = `/animals/${animal.id}/photos`;
  const uploadPhoto = (content = CAMERA_JPEG, user = group.owner) =>
    user.client.post(path).attach('file', content, 'photo.jpg');
  return {
    group,
    client,
    path,
    uploadPhoto,
    addPhoto: async (content?) => (await uploadPhoto(content).expect(201)).body.id,
    fetchPhotoIds: async () => (await fetchRecords(group)).animals.get(animal.id).photoIds,
  };
}

afterEach(() => vi.restoreAllMocks());

describe('POST /animals/:id/photos', () => {
  test('stores the photo upright and without its GPS metadata', async () => {
    const { client, path, addPhoto } = await createAlbum();
    expect(await sharp(CAMERA_JPEG).metadata()).toMatchObject({ orientation: 6, exif: expect.any(Buffer) });
    const { body } = await client.get(`${path}/${await addPhoto()}`).expect(200);
    const { width, height, exif, orientation } = await sharp(body).metadata();
    expect({ width, height, exif, orientation }).toEqual({ width: 200, height: 400 });
  });

  test('makes a square JPEG thumbnail of a PNG', async () => {
    const { client, path, addPhoto } = await createAlbum();
    const photoId = await addPhoto(await createImage().png().toBuffer());
    const { body } = await client.get(`${path}/${photoId}?size=thumbnail`).expect(200);
    expect(await sharp(body).metadata()).toMatchObject({ format: 'jpeg', width: 360, height: 360 });
  });

  test('a retry with the same idempotency key stores one photo', async () => {
    const { uploadPhoto, fetchPhotoIds } = await createAlbum();
    const key = randomUUID();
    await uploadPhoto().set('Idempotency-Key', key).expect(201);
    await uploadPhoto().set('Idempotency-Key', key).expect(201);
    expect(await fetchPhotoIds()).toHaveLength(1);
  });

  test('of 11 concurrent photos, stores 10', async () => {
    const { group, uploadPhoto, fetchPhotoIds } = await createAlbum();
    const responses = await Promise.all(Array.from({ length: 11 }, () => uploadPhoto()));
    expect(responses.flatMap(({ body }) => body.code ?? [])).toEqual(['photo_limit_reached']);
    expect(await fetchPhotoIds()).toHaveLength(10);
    expect(await listStoredFiles(group)).toHaveLength(20);
  });

  test.each([
    ['a PDF', PDF, 'unsupported_file_type'],
    ['a truncated JPEG', truncateContent(CAMERA_JPEG), 'file_corrupt'],
  ])('refuses %s and stores nothing', async (_description, content, expectedCode) => {
    const { group, uploadPhoto } = await createAlbum();
    expect((await uploadPhoto(content)).body.code).toBe(expectedCode);
    expect(await listStoredFiles(group)).toEqual([]);
  });

  test('refuses an image of more than 100 megapixels', async () => {
    const { uploadPhoto } = await createAlbum();
    const create = { width: 10_001, height: 10_000, channels: 3, background: 'white' };
    const content = await sharp({ create }).jpeg({ optimiseCoding: false }).toBuffer();
    expect((await uploadPhoto(content)).body.code).toBe('image_too_large');
  });

  test('a disk that fills up before the thumbnail leaves no record or file', async () => {
    const { group, uploadPhoto, fetchPhotoIds } = await createAlbum();
    const { saveFile } = dependencies.fileStore;
    vi.spyOn(dependencies.fileStore, 'saveFile')
      .mockImplementationOnce(saveFile)
      .mockRejectedValueOnce(Object.assign(new Error('No space left on device'), { code: 'ENOSPC' }));
    expect((await uploadPhoto().expect(507)).body.code).toBe('storage_unavailable');
    expect(await fetchPhotoIds()).toEqual([]);
    expect(await listStoredFiles(group)).toEqual([]);
  });
});

test('setting the cover moves the photo to the front', async () => {
  const { client, path, addPhoto, fetchPhotoIds } = await createAlbum();
  const [firstId, secondId, thirdId] = [await addPhoto(), await addPhoto(), await addPhoto()];
  await client.post(`${path}/${thirdId}/cover`).expect(200);
  expect(await fetchPhotoIds()).toEqual([thirdId, firstId, secondId]);
});

test('deleting a photo deletes its files, and can be repeated', async () => {
  const { group, client, path, addPhoto, fetchPhotoIds } = await createAlbum();
  const photoId = await addPhoto();
  await client.delete(`${path}/${photoId}`).expect(200);
  await client.delete(`${path}/${photoId}`).expect(200);
  expect(await fetchPhotoIds()).toEqual([]);
  expect(await listStoredFiles(group)).toEqual([]);
});

test('a viewer can download a photo but change none', async () => {
  const { group, path, addPhoto, uploadPhoto } = await createAlbum();
  const photoPath = `${path}/${await addPhoto()}`;
  const viewer = await addMember(group, 'viewer');
  await viewer.client.get(photoPath).expect(200);
  await viewer.client.post(`${photoPath}/cover`).expect(403);
  await viewer.client.delete(photoPath).expect(403);
  expect((await uploadPhoto(CAMERA_JPEG, viewer)).status).toBe(403);
});

test('only members can download a photo', async () => {
  const { path, addPhoto } = await createAlbum();
  const photoPath = `${path}/${await addPhoto()}`;
  expect((await (await createGroup()).owner.client.get(photoPath)).status).toBe(403);
  expect((await createClient().get(photoPath)).status).toBe(401);
});

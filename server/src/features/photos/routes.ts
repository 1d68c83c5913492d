import { z } from 'zod';

import { LIMITS } from '../../domain/limits.ts';
import type { Route } from '../../http/route.ts';
import { defineRoute } from '../../http/route.ts';
import { creationResultSchema, idParamsSchema, idSchema, writeResultSchema } from '../../http/schemas.ts';
import { createUploadParser, requireUploadedFile } from '../files/upload.ts';
import { addPhoto, deletePhoto, PHOTO_SIZES, setCoverPhoto, streamPhoto } from './service.ts';

const photoParamsSchema = idParamsSchema.extend({ photoId: idSchema });

export const photoRoutes: Route[] = [
  defineRoute({
    method: 'post',
    path: '/animals/:id/photos',
    operationId: 'addPhoto',
    summary: 'Adds a JPEG, PNG or WebP photo, stored upright and without metadata',
    params: idParamsSchema,
    parseUpload: createUploadParser(LIMITS.documentBytes),
    response: { status: 201, schema: creationResultSchema },
    handle: ({ params }, context) =>
      addPhoto(context, params.id, requireUploadedFile(context.request).buffer),
  }),
  defineRoute({
    method: 'get',
    path: '/animals/:id/photos/:photoId',
    operationId: 'downloadPhoto',
    summary: 'Downloads a photo or its square thumbnail',
    params: photoParamsSchema,
    query: z.object({ size: z.enum(PHOTO_SIZES).default('full') }),
    response: { status: 200, contentType: 'image/jpeg' },
    handle: ({ params, query }, context) => streamPhoto(context, params, query.size),
  }),
  defineRoute({
    method: 'post',
    path: '/animals/:id/photos/:photoId/cover',
    operationId: 'setCoverPhoto',
    summary: 'Moves a photo to the first position, which is the cover',
    params: photoParamsSchema,
    response: { status: 200, schema: writeResultSchema },
    handle: ({ params }, context) => setCoverPhoto(context, params),
  }),
  defineRoute({
    method: 'delete',
    path: '/animals/:id/photos/:photoId',
    operationId: 'deletePhoto',
    summary: 'Deletes a photo and its files',
    params: photoParamsSchema,
    response: { status: 200, schema: writeResultSchema },
    handle: ({ params }, context) => deletePhoto(context, params),
  }),
];

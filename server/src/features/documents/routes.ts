import { LIMITS } from '../../domain/limits.ts';
import type { Route } from '../../http/route.ts';
import { defineRoute } from '../../http/route.ts';
import { creationResultSchema, idParamsSchema, writeResultSchema } from '../../http/schemas.ts';
import { createUploadParser, requireUploadedFile } from '../files/upload.ts';
import { runRecordWrite } from '../sync/groupWrite.ts';
import { DocumentModel } from './model.ts';
import { documentCreationSchema, documentUpdateSchema } from './schemas.ts';
import { addDocument, deleteDocument, streamDocument } from './service.ts';

export const documentRoutes: Route[] = [
  defineRoute({
    method: 'post',
    path: '/animals/:id/documents',
    operationId: 'addDocument',
    summary: 'Attaches a PDF, JPEG, PNG or WebP file of up to 20 MiB',
    params: idParamsSchema,
    parseUpload: createUploadParser(LIMITS.documentBytes),
    body: documentCreationSchema,
    response: { status: 201, schema: creationResultSchema },
    handle: ({ params, body }, context) =>
      addDocument(context, params.id, body, requireUploadedFile(context.request).buffer),
  }),
  defineRoute({
    method: 'get',
    path: '/documents/:id/file',
    operationId: 'downloadDocument',
    summary: "Downloads a document's file",
    params: idParamsSchema,
    response: { status: 200, contentType: '*/*' },
    handle: ({ params }, context) => streamDocument(context, params.id),
  }),
  defineRoute({
    method: 'patch',
    path: '/documents/:id',
    operationId: 'updateDocument',
    summary: "Changes a document's name or kind",
    params: idParamsSchema,
    body: documentUpdateSchema,
    response: { status: 200, schema: writeResultSchema },
    handle: ({ params, body }, context) =>
      runRecordWrite(
        context,
        { model: DocumentModel, id: params.id, permission: 'editRecords' },
        async (document) => {
          await document.update(body);
        },
      ),
  }),
  defineRoute({
    method: 'delete',
    path: '/documents/:id',
    operationId: 'deleteDocument',
    summary: 'Deletes a document and its file',
    params: idParamsSchema,
    response: { status: 200, schema: writeResultSchema },
    handle: ({ params }, context) => deleteDocument(context, params.id),
  }),
];

import { IMPORT_LIMITS } from '../../domain/imports.ts';
import type { RateLimit } from '../../http/rateLimit.ts';
import { consumeRateLimit } from '../../http/rateLimit.ts';
import type { Route, UserContext } from '../../http/route.ts';
import { defineRoute } from '../../http/route.ts';
import { groupParamsSchema } from '../../http/schemas.ts';
import { createUploadParser, requireUploadedFile } from '../files/upload.ts';
import { requireGroupAccess } from '../groups/access.ts';
import { runGroupWrite } from '../sync/groupWrite.ts';
import type { ParsedFile } from './parseFile.ts';
import { parseFile } from './parseFile.ts';
import type { PreviewOptions } from './schemas.ts';
import { importOptionsSchema, importResultSchema, previewOptionsSchema, previewSchema } from './schemas.ts';
import { compareWithGroup, importAnimals, requireImportableRows } from './service.ts';

const IMPORT_RATE_LIMIT: RateLimit = { name: 'import', requestCount: 200, windowSeconds: 600 };
const parseUpload = createUploadParser(IMPORT_LIMITS.fileBytes);

/** Authorizes first, because parsing is the expensive step. */
async function parseUploadedFile(
  context: UserContext,
  groupId: string,
  options: PreviewOptions,
): Promise<ParsedFile> {
  await requireGroupAccess(context, groupId, 'editRecords');
  await consumeRateLimit(context, IMPORT_RATE_LIMIT, context.user.id);
  return parseFile(requireUploadedFile(context.request).buffer, options, context.today);
}

export const importRoutes: Route[] = [
  defineRoute({
    method: 'post',
    path: '/groups/:groupId/imports/preview',
    operationId: 'previewImport',
    summary: 'Shows what importing a CSV or XLSX file would add, and writes nothing',
    params: groupParamsSchema,
    parseUpload,
    body: previewOptionsSchema,
    response: { status: 200, schema: previewSchema },
    async handle({ params, body }, context) {
      const file = await parseUploadedFile(context, params.groupId, body);
      return { ...file, rows: await compareWithGroup(params.groupId, file) };
    },
  }),
  defineRoute({
    method: 'post',
    path: '/groups/:groupId/imports',
    operationId: 'importAnimals',
    summary: 'Adds the new animals of a CSV or XLSX file in one transaction',
    params: groupParamsSchema,
    parseUpload,
    body: importOptionsSchema,
    response: { status: 201, schema: importResultSchema },
    async handle({ params: { groupId }, body }, context) {
      const file = await parseUploadedFile(context, groupId, body);
      requireImportableRows(file, body.skipInvalidRows === 'true');
      return runGroupWrite(context, { groupId, permission: 'editRecords' }, (access) =>
        importAnimals(access, file, context.dependencies.getNow()),
      );
    },
  }),
];

import type { RateLimit } from '../../http/rateLimit.ts';
import { consumeRateLimit } from '../../http/rateLimit.ts';
import type { Route } from '../../http/route.ts';
import { defineRoute } from '../../http/route.ts';
import { groupParamsSchema, idParamsSchema } from '../../http/schemas.ts';
import { AnimalModel } from '../animals/model.ts';
import { requireGroupAccess } from '../groups/access.ts';
import { findGroupId } from '../sync/groupWrite.ts';
import { loadExportContext } from './exportContext.ts';
import { toSafeFileName } from './filePaths.ts';
import { writeGroupZip } from './groupZip.ts';
import { loadAnimalRecord } from './record/animalRecord.ts';
import { renderRecordPdf } from './record/recordPdf.ts';

const EXPORT_RATE_LIMIT: RateLimit = { name: 'export', requestCount: 30, windowSeconds: 3600 };

export const exportRoutes: Route[] = [
  defineRoute({
    method: 'get',
    path: '/groups/:groupId/export',
    operationId: 'exportGroup',
    summary: "Streams the group's records as a ZIP of CSV files, photos and documents",
    params: groupParamsSchema,
    response: { status: 200, contentType: 'application/zip' },
    async handle({ params }, context) {
      const { dependencies, response, user, today } = context;
      const access = await requireGroupAccess(context, params.groupId, 'manageGroup');
      await consumeRateLimit(context, EXPORT_RATE_LIMIT, user.id);
      const exportContext = await loadExportContext(access, user.timezone);
      response.attachment(`${toSafeFileName(access.groupName)} ${today}.zip`);
      await writeGroupZip(exportContext, dependencies.fileStore, response);
    },
  }),
  defineRoute({
    method: 'get',
    path: '/animals/:id/record.pdf',
    operationId: 'getAnimalRecord',
    summary: "Returns an animal's health and care record, without dated notes, archive notes or documents",
    params: idParamsSchema,
    response: { status: 200, contentType: 'application/pdf' },
    async handle({ params }, context) {
      const groupId = await findGroupId(AnimalModel, params.id);
      const access = await requireGroupAccess(context, groupId, 'readRecords');
      const record = await loadAnimalRecord(context.dependencies, access, params.id);
      const pdf = await renderRecordPdf(record, context.user.weightUnit);
      context.response.attachment(`${toSafeFileName(record.animal.name)} record.pdf`).send(pdf);
    },
  }),
];

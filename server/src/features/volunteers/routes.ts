import { z } from 'zod';

import type { Route } from '../../http/route.ts';
import { defineRoute } from '../../http/route.ts';
import {
  creationResultSchema,
  idParamsSchema,
  idSchema,
  noteSchema,
  writeResultSchema,
} from '../../http/schemas.ts';
import { MembershipModel } from '../groups/model.ts';
import { runMailingWrite } from '../shifts/mailingWrite.ts';
import { runGroupWrite, runRecordDeletion, runRecordWrite } from '../sync/groupWrite.ts';
import { decideApplication } from './applications.ts';
import { VolunteerNoteModel } from './model.ts';

const permission = 'coordinateVolunteers';

const noteUpdateSchema = z.strictObject({ text: noteSchema.min(1) });
const noteCreationSchema = noteUpdateSchema
  .extend({ id: idSchema, groupId: idSchema, volunteerId: idSchema.describe("The volunteer's user ID") })
  .meta({ id: 'VolunteerNoteCreation' });

export const volunteerRoutes: Route[] = [
  defineRoute({
    method: 'post',
    path: '/memberships/:id/approve',
    operationId: 'approveVolunteer',
    summary: 'Approves a pending or rejected applicant',
    params: idParamsSchema,
    response: { status: 200, schema: writeResultSchema },
    handle: ({ params }, context) =>
      runMailingWrite(context, { model: MembershipModel, id: params.id, permission }, (membership, access) =>
        decideApplication(access, membership, 'active'),
      ),
  }),
  defineRoute({
    method: 'post',
    path: '/memberships/:id/reject',
    operationId: 'rejectVolunteer',
    summary: 'Rejects a pending applicant',
    params: idParamsSchema,
    response: { status: 200, schema: writeResultSchema },
    handle: ({ params }, context) =>
      runMailingWrite(context, { model: MembershipModel, id: params.id, permission }, (membership, access) =>
        decideApplication(access, membership, 'rejected'),
      ),
  }),
  defineRoute({
    method: 'post',
    path: '/volunteer-notes',
    operationId: 'createVolunteerNote',
    summary: 'Adds a note about a volunteer that only coordinators receive',
    body: noteCreationSchema,
    response: { status: 201, schema: creationResultSchema },
    handle: ({ body }, context) =>
      runGroupWrite(context, { groupId: body.groupId, permission }, async ({ userId }) => {
        await VolunteerNoteModel.create({
          ...body,
          authorId: userId,
          createdAt: context.dependencies.getNow(),
        });
        return { id: body.id };
      }),
  }),
  defineRoute({
    method: 'patch',
    path: '/volunteer-notes/:id',
    operationId: 'updateVolunteerNote',
    summary: 'Replaces the text of a volunteer note',
    params: idParamsSchema,
    body: noteUpdateSchema,
    response: { status: 200, schema: writeResultSchema },
    handle: ({ params, body }, context) =>
      runRecordWrite(context, { model: VolunteerNoteModel, id: params.id, permission }, async (note) => {
        await note.update(body);
      }),
  }),
  defineRoute({
    method: 'delete',
    path: '/volunteer-notes/:id',
    operationId: 'deleteVolunteerNote',
    summary: 'Deletes a volunteer note',
    params: idParamsSchema,
    response: { status: 200, schema: writeResultSchema },
    handle: ({ params }, context) =>
      runRecordDeletion(context, { model: VolunteerNoteModel, id: params.id, permission }),
  }),
];

import { z } from 'zod';

import { requireNonFutureDate } from '../../http/requireNonFutureDate.ts';
import type { Route } from '../../http/route.ts';
import { defineRoute } from '../../http/route.ts';
import {
  creationResultSchema,
  dateSchema,
  idParamsSchema,
  idSchema,
  noteSchema,
  writeResultSchema,
} from '../../http/schemas.ts';
import { AnimalModel } from '../animals/model.ts';
import { runRecordDeletion, runRecordWrite } from '../sync/groupWrite.ts';
import { AnimalNoteModel } from './model.ts';

const noteFieldsSchema = z.strictObject({ date: dateSchema, text: noteSchema.min(1) });

export const noteRoutes: Route[] = [
  defineRoute({
    method: 'post',
    path: '/animal-notes',
    operationId: 'createAnimalNote',
    summary: 'Adds a dated note to an animal',
    body: noteFieldsSchema.extend({ id: idSchema, animalId: idSchema }).meta({ id: 'AnimalNoteCreation' }),
    response: { status: 201, schema: creationResultSchema },
    handle: ({ body }, context) =>
      runRecordWrite(
        context,
        { model: AnimalModel, id: body.animalId, permission: 'editRecords' },
        async (_animal, { groupId, userId, today }) => {
          requireNonFutureDate('date', body.date, today);
          const now = context.dependencies.getNow();
          await AnimalNoteModel.create({
            ...body,
            groupId,
            createdAt: now,
            updatedAt: now,
            createdBy: userId,
          });
          return { id: body.id };
        },
      ),
  }),
  defineRoute({
    method: 'patch',
    path: '/animal-notes/:id',
    operationId: 'updateAnimalNote',
    summary: "Changes a note's date or text",
    params: idParamsSchema,
    body: noteFieldsSchema.partial().meta({ id: 'AnimalNoteUpdate' }),
    response: { status: 200, schema: writeResultSchema },
    handle: ({ params, body }, context) =>
      runRecordWrite(
        context,
        { model: AnimalNoteModel, id: params.id, permission: 'editRecords' },
        async (note, { today }) => {
          requireNonFutureDate('date', body.date, today);
          await note.update({ ...body, updatedAt: context.dependencies.getNow() });
        },
      ),
  }),
  defineRoute({
    method: 'delete',
    path: '/animal-notes/:id',
    operationId: 'deleteAnimalNote',
    summary: 'Deletes a note',
    params: idParamsSchema,
    response: { status: 200, schema: writeResultSchema },
    handle: ({ params }, context) =>
      runRecordDeletion(context, { model: AnimalNoteModel, id: params.id, permission: 'editRecords' }),
  }),
];

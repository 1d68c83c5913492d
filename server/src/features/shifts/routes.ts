import type { Route } from '../../http/route.ts';
import { defineRoute } from '../../http/route.ts';
import { creationResultSchema, idParamsSchema, writeResultSchema } from '../../http/schemas.ts';
import { runGroupWrite, runRecordWrite } from '../sync/groupWrite.ts';
import { runMailingWrite } from './mailingWrite.ts';
import { ShiftModel, ShiftSignupModel } from './model.ts';
import {
  attendanceUpdateSchema,
  checklistSubmissionSchema,
  shiftCreationSchema,
  shiftUpdateSchema,
} from './schemas.ts';
import { cancelShift, createShifts, updateShift } from './shiftService.ts';
import { cancelSignup, createSignup, markAttendance, submitChecklist } from './signupService.ts';

export const shiftRoutes: Route[] = [
  defineRoute({
    method: 'post',
    path: '/shifts',
    operationId: 'createShift',
    summary: 'Adds a shift to a rescue, optionally repeated weekly',
    body: shiftCreationSchema,
    response: { status: 201, schema: creationResultSchema },
    handle: ({ body }, context) =>
      runGroupWrite(
        context,
        { groupId: body.groupId, permission: 'coordinateVolunteers' },
        async (access) => {
          await createShifts(access, body, context.user.timezone);
          return { id: body.id };
        },
      ),
  }),
  defineRoute({
    method: 'patch',
    path: '/shifts/:id',
    operationId: 'updateShift',
    summary: 'Changes the given fields of a shift, and tells its volunteers of a new time',
    params: idParamsSchema,
    body: shiftUpdateSchema,
    response: { status: 200, schema: writeResultSchema },
    handle: ({ params, body }, context) =>
      runMailingWrite(
        context,
        { model: ShiftModel, id: params.id, permission: 'coordinateVolunteers' },
        (shift, access) => updateShift(context.dependencies, access, shift, body),
      ),
  }),
  defineRoute({
    method: 'post',
    path: '/shifts/:id/cancel',
    operationId: 'cancelShift',
    summary: 'Cancels a shift and tells its volunteers',
    params: idParamsSchema,
    response: { status: 200, schema: writeResultSchema },
    handle: ({ params }, context) =>
      runMailingWrite(
        context,
        { model: ShiftModel, id: params.id, permission: 'coordinateVolunteers' },
        (shift, access) => cancelShift(context.dependencies, access, shift),
      ),
  }),
  defineRoute({
    method: 'put',
    path: '/shifts/:id/attendance',
    operationId: 'markAttendance',
    summary: 'Sets or clears the attendance of signups once their shift has ended',
    params: idParamsSchema,
    body: attendanceUpdateSchema,
    response: { status: 200, schema: writeResultSchema },
    handle: ({ params, body }, context) =>
      runRecordWrite(
        context,
        { model: ShiftModel, id: params.id, permission: 'coordinateVolunteers' },
        (shift) => markAttendance(shift, body, context.dependencies.getNow()),
      ),
  }),
  defineRoute({
    method: 'post',
    path: '/shifts/:id/signups',
    operationId: 'createSignup',
    summary: 'Signs the user up for a shift that has a free slot',
    params: idParamsSchema,
    response: { status: 201, schema: creationResultSchema },
    handle: ({ params }, context) =>
      runRecordWrite(
        context,
        { model: ShiftModel, id: params.id, permission: 'joinShifts' },
        async (shift, access) => ({ id: await createSignup(context.dependencies, access, shift) }),
      ),
  }),
  defineRoute({
    method: 'post',
    path: '/signups/:id/cancel',
    operationId: 'cancelSignup',
    summary: "Cancels the user's signup until 2 hours before the start, or any signup for a coordinator",
    params: idParamsSchema,
    response: { status: 200, schema: writeResultSchema },
    handle: ({ params }, context) =>
      runMailingWrite(
        context,
        { model: ShiftSignupModel, id: params.id, permission: 'joinShifts' },
        (signup, access) => cancelSignup(context.dependencies, access, signup),
      ),
  }),
  defineRoute({
    method: 'put',
    path: '/signups/:id/checklist',
    operationId: 'submitChecklist',
    summary: "Submits the user's checklist and note, which completes the signup",
    params: idParamsSchema,
    body: checklistSubmissionSchema,
    response: { status: 200, schema: writeResultSchema },
    handle: ({ params, body }, context) =>
      runRecordWrite(
        context,
        { model: ShiftSignupModel, id: params.id, permission: 'joinShifts' },
        (signup, access) => submitChecklist(access, signup, body, context.dependencies.getNow()),
      ),
  }),
];

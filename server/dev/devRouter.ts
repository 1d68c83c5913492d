import express, { Router } from 'express';
import { z } from 'zod';

import type { Dependencies } from '../src/dependencies.ts';
import { createSession } from '../src/features/auth/sessions.ts';
import { findOrCreateUser } from '../src/features/users/service.ts';
import { TEST_EMAIL_DOMAIN, TEST_LOGINS } from './demo/testLogins.ts';
import type { SmtpSink } from './smtpSink.ts';

const testEmailSchema = z.object({ email: z.string().endsWith(`@${TEST_EMAIL_DOMAIN}`) });

/** Test logins and the mailbox, for addresses in the reserved test domain only. */
export function createDevRouter(dependencies: Dependencies, smtpSink: SmtpSink): Router {
  const router = Router();
  router.get('/logins', (_request, response) => {
    response.json(TEST_LOGINS);
  });
  router.post('/sessions', express.json(), async (request, response) => {
    const user = await findOrCreateUser(testEmailSchema.parse(request.body).email);
    response.json({ userId: user.id, token: await createSession(user.id, dependencies.getNow()) });
  });
  router.get('/mail', (request, response) => {
    response.json(smtpSink.listMessages(testEmailSchema.parse(request.query).email));
  });
  return router;
}

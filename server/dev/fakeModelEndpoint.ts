import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import type { AddressInfo } from 'node:net';

import type { Request, Response } from 'express';
import express from 'express';
import { z } from 'zod';

import { matchRecords } from './matchRecords.ts';

const requestSchema = z.looseObject({
  model: z.string(),
  messages: z.array(z.object({ role: z.string(), content: z.string() })).min(1),
});

type CompletionHandler = (request: Request, response: Response) => void | Promise<void>;

type FakeModelEndpoint = { url: string; stop: () => Promise<void> };

export function sendCompletion(response: Response, content: string, finishReason = 'stop'): void {
  response.json({
    id: `chatcmpl-${randomUUID()}`,
    object: 'chat.completion',
    created: Math.floor(Date.now() / 1000),
    model: 'keyword-matcher',
    choices: [{ index: 0, finish_reason: finishReason, message: { role: 'assistant', content } }],
  });
}

export function sendMatchedAnswer(request: Request, response: Response): void {
  const input = requestSchema.parse(request.body).messages.at(-1)?.content ?? '';
  sendCompletion(response, JSON.stringify(matchRecords(JSON.parse(input))));
}

/**
 * A loopback server for the OpenAI chat completions protocol. It is not a language model: it matches
 * keywords over the records that it is sent. Tests pass `handleCompletion` to inspect or fail requests.
 */
export async function startFakeModelEndpoint(
  handleCompletion: CompletionHandler = sendMatchedAnswer,
): Promise<FakeModelEndpoint> {
  const server = express()
    .post('/v1/chat/completions', express.json({ limit: '20mb' }), handleCompletion)
    .listen(0, '127.0.0.1');
  await once(server, 'listening');
  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}/v1`,
    async stop() {
      const closed = once(server.close(), 'close');
      server.closeAllConnections();
      await closed;
    },
  };
}

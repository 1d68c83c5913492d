import OpenAI from 'openai';
import { zodResponseFormat } from 'openai/helpers/zod';
import { z } from 'zod';

import type { Configuration } from '../../configuration.ts';
import { HttpError } from '../../http/HttpError.ts';
import { createTextSchema } from '../../http/schemas.ts';

const MAX_ANSWER_LENGTH = 4_000;

// Endpoints reject length keywords in a strict schema, so the answer's limits are checked afterwards.
const replySchema = z.object({ answer: z.string(), citedRecordIds: z.array(z.string()) });
const validatedReplySchema = replySchema.extend({ answer: createTextSchema(MAX_ANSWER_LENGTH) });

export type ModelRequest = { instructions: string; input: string };
export type ModelReply = z.infer<typeof replySchema>;
type ModelClient = { requestReply: (request: ModelRequest) => Promise<ModelReply> };

/** Names the failure in `code`, because the logger omits messages. */
function createModelError(cause: unknown): HttpError {
  const error = new HttpError(503, 'assistant_failed', 'The model endpoint returned no valid reply in time');
  const status = cause instanceof OpenAI.APIError ? cause.status : undefined;
  const code = status ? `model_status_${status}` : (cause as object).constructor.name;
  error.cause = Object.assign(new Error('The model request failed', { cause }), { code });
  return error;
}

/** Returns null unless the operator has configured an endpoint. */
export function createModelClient(configuration: Configuration): ModelClient | null {
  const { ASSISTANT_BASE_URL, ASSISTANT_MODEL, ASSISTANT_API_KEY, ASSISTANT_TIMEOUT_MS } = configuration;
  if (!ASSISTANT_BASE_URL || !ASSISTANT_MODEL) return null;

  // An omitted option would fall back to an OPENAI_* environment variable.
  const client = new OpenAI({
    baseURL: ASSISTANT_BASE_URL,
    // The constructor requires a key. The null header keeps the substitute out of requests.
    apiKey: ASSISTANT_API_KEY ?? 'unset',
    defaultHeaders: ASSISTANT_API_KEY ? {} : { Authorization: null },
    adminAPIKey: null,
    organization: null,
    project: null,
    webhookSecret: null,
    logLevel: 'off',
    maxRetries: 0,
    // A redirect would send the records to a host that the operator did not name.
    fetchOptions: { redirect: 'error' },
  });

  return {
    async requestReply({ instructions, input }) {
      try {
        // `parse` throws on a truncated reply and on one that does not match the schema.
        const completion = await client.chat.completions.parse(
          {
            model: ASSISTANT_MODEL,
            messages: [
              { role: 'system', content: instructions },
              { role: 'user', content: input },
            ],
            response_format: zodResponseFormat(replySchema, 'cited_answer'),
          },
          // Unlike the `timeout` option, a signal also covers the response body.
          { signal: AbortSignal.timeout(ASSISTANT_TIMEOUT_MS) },
        );
        return validatedReplySchema.parse(completion.choices[0]?.message.parsed);
      } catch (cause) {
        throw createModelError(cause);
      }
    },
  };
}

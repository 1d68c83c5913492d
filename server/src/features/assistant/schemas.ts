import { z } from 'zod';

import { ASSISTANT_LIMITS } from '../../domain/assistant.ts';
import { createTextSchema, idSchema, timestampSchema } from '../../http/schemas.ts';

export const questionSchema = z
  .strictObject({
    id: idSchema
      .optional()
      .describe('Repeating the ID of an answered question returns its answer at no cost'),
    groupId: idSchema,
    question: createTextSchema(ASSISTANT_LIMITS.questionLength).min(1),
  })
  .meta({ id: 'AssistantQuestion' });

const messageSchema = z
  .object({
    id: idSchema,
    question: z.string(),
    answer: z.string(),
    citedRecordIds: z.array(idSchema).describe('IDs of animals, health entries, notes and routines'),
    hasOmittedRecords: z.boolean().describe('True when the context could not hold every record in full'),
    createdAt: timestampSchema,
  })
  .meta({ id: 'AssistantMessage' });

export const answerSchema = messageSchema
  .extend({ remainingQuestionCount: z.int() })
  .meta({ id: 'AssistantAnswer' });

export const conversationQuerySchema = z.object({
  before: idSchema.optional().describe('Returns the messages that precede the message with this ID'),
});

export const conversationSchema = z
  .object({
    isConfigured: z.boolean().describe('False when the server has no model endpoint'),
    timeoutMs: z.int().describe('How long the server waits for the model'),
    remainingQuestionCount: z.int(),
    messages: z.array(messageSchema).describe('Newest first'),
    hasMore: z.boolean(),
  })
  .meta({ id: 'AssistantConversation' });

export type Question = z.infer<typeof questionSchema>;
export type Message = z.infer<typeof messageSchema>;
export type Answer = z.infer<typeof answerSchema>;
export type Conversation = z.infer<typeof conversationSchema>;

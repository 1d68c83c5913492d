import { Op } from 'sequelize';

import { NOT_FOUND_ANSWER } from '../../domain/assistant.ts';
import { createNotFoundError, HttpError } from '../../http/HttpError.ts';
import type { RateLimit } from '../../http/rateLimit.ts';
import { consumeRateLimit } from '../../http/rateLimit.ts';
import type { UserContext } from '../../http/route.ts';
import type { GroupAccess } from '../groups/access.ts';
import { requireGroupAccess } from '../groups/access.ts';
import { buildPrompt } from './context/buildPrompt.ts';
import { loadContextSource } from './context/contextSource.ts';
import { AssistantMessageModel } from './model.ts';
import type { ModelReply } from './modelClient.ts';
import { createModelClient } from './modelClient.ts';
import { countRemainingQuestions, runWithQuota } from './quota.ts';
import type { Answer, Conversation, Message, Question } from './schemas.ts';

const PAGE_SIZE = 30;
/** Failed calls cost no quota, so this bounds what they cost the operator. */
const ATTEMPT_RATE_LIMIT: RateLimit = { name: 'assistant_attempts', requestCount: 100, windowSeconds: 3_600 };

function presentMessage(message: AssistantMessageModel): Message {
  const { id, question, answer, citedRecordIds, hasOmittedRecords, createdAt } = message;
  return { id, question, answer, citedRecordIds, hasOmittedRecords, createdAt: createdAt.toISOString() };
}

/** Drops the IDs that the prompt did not supply. An answer without a citation is not trusted. */
function verifyCitations(reply: ModelReply, citableIds: ReadonlySet<string>): ModelReply {
  const distinctIds = new Set(reply.citedRecordIds.map((id) => id.toLowerCase()));
  const citedRecordIds = [...distinctIds].filter((id) => citableIds.has(id));
  return reply.answer && citedRecordIds.length > 0
    ? { answer: reply.answer, citedRecordIds }
    : { answer: NOT_FOUND_ANSWER, citedRecordIds: [] };
}

async function createMessage(
  context: UserContext,
  access: GroupAccess,
  { id, groupId, question }: Question,
): Promise<AssistantMessageModel> {
  const { user, dependencies } = context;
  const modelClient = createModelClient(dependencies.configuration);
  if (!modelClient) throw new HttpError(503, 'assistant_not_configured', 'ASSISTANT_BASE_URL is not set');
  if (!user.hasAssistantConsent) {
    throw new HttpError(403, 'assistant_consent_required', 'hasAssistantConsent must be true');
  }
  await consumeRateLimit(context, ATTEMPT_RATE_LIMIT, user.id);

  return runWithQuota(context, async () => {
    const source = await loadContextSource(context, access, question);
    const prompt = buildPrompt(source, dependencies.configuration.ASSISTANT_CONTEXT_CHARACTERS);
    const reply = await modelClient.requestReply(prompt);
    // The user may have been removed during the model call.
    await requireGroupAccess(context, groupId, 'readRecords');
    return AssistantMessageModel.create({
      id,
      groupId,
      userId: user.id,
      question,
      ...verifyCitations(reply, prompt.citableIds),
      hasOmittedRecords: prompt.hasOmittedRecords,
      createdAt: dependencies.getNow(),
    });
  });
}

function findOwnMessage({ groupId, userId }: GroupAccess, id: string): Promise<AssistantMessageModel | null> {
  return AssistantMessageModel.findOne({ where: { id, groupId, userId } });
}

export async function answerQuestion(context: UserContext, question: Question): Promise<Answer> {
  const access = await requireGroupAccess(context, question.groupId, 'readRecords');
  const storedMessage = question.id ? await findOwnMessage(access, question.id) : null;
  const message = storedMessage ?? (await createMessage(context, access, question));
  return { ...presentMessage(message), remainingQuestionCount: await countRemainingQuestions(context) };
}

export async function getConversation(
  context: UserContext,
  groupId: string,
  beforeId?: string,
): Promise<Conversation> {
  const { configuration } = context.dependencies;
  const access = await requireGroupAccess(context, groupId, 'readRecords');
  const cursorMessage = beforeId ? await findOwnMessage(access, beforeId) : null;
  if (beforeId && !cursorMessage) throw createNotFoundError('Assistant message', beforeId);

  const messages = await AssistantMessageModel.findAll({
    where: {
      groupId,
      userId: access.userId,
      ...(cursorMessage && { sequence: { [Op.lt]: cursorMessage.sequence } }),
    },
    order: [['sequence', 'DESC']],
    limit: PAGE_SIZE + 1,
  });
  return {
    isConfigured: configuration.ASSISTANT_BASE_URL !== undefined,
    timeoutMs: configuration.ASSISTANT_TIMEOUT_MS,
    remainingQuestionCount: await countRemainingQuestions(context),
    messages: messages.slice(0, PAGE_SIZE).map(presentMessage),
    hasMore: messages.length > PAGE_SIZE,
  };
}

export async function deleteConversation(context: UserContext, groupId: string): Promise<void> {
  const { userId } = await requireGroupAccess(context, groupId, 'readRecords');
  await AssistantMessageModel.destroy({ where: { groupId, userId } });
}

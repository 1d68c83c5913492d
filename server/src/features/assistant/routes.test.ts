import { randomUUID } from 'node:crypto';

import { afterEach, describe, expect, test, vi } from 'vitest';

import { sendCompletion, sendMatchedAnswer } from '../../../dev/fakeModelEndpoint.ts';
import {
  askQuestion,
  configureAssistant,
  createConsentingGroup,
  getLastModelRequest,
  handleCompletion,
  insertHealthEntry,
} from '../../../test/assistantSetup.ts';
import { addMember, createAnimal, createGroup, createUser, writeDirectly } from '../../../test/factories.ts';
import { createClient, dependencies, setNow } from '../../../test/testServer.ts';
import { GroupModel, MembershipModel } from '../groups/model.ts';
import { AssistantMessageModel } from './model.ts';

const NOT_FOUND = { answer: "I can't find that in your records", citedRecordIds: [] };
const VALID_CONTENT = JSON.stringify({ answer: 'Yes.', citedRecordIds: [] });

async function getConversation(group, user = group.owner, query = {}) {
  return (await user.client.get(`/groups/${group.id}/assistant`).query(query).expect(200)).body;
}

function setNextReply(reply) {
  handleCompletion.mockImplementationOnce((_request, response) =>
    sendCompletion(response, JSON.stringify(reply)),
  );
}

async function askRepeatedly(group, questionCount) {
  const responses = await Promise.all(
    Array.from({ length: questionCount }, () => askQuestion(group, 'Hello')),
  );
  return responses.map(({ status }) => status);
}

afterEach(() => vi.unstubAllEnvs());

describe('answers', () => {
  test('names and cites the medication of last week', async () => {
    const group = await createConsentingGroup();
    const duke = await createAnimal(group, { name: 'Duke' });
    const entry = await insertHealthEntry(group, duke, {
      title: 'Carprofen',
      dose: '75 mg',
      date: '2027-01-10',
    });
    await insertHealthEntry(group, duke, { title: 'Meloxicam', date: '2026-10-01' });

    const { body } = await askQuestion(group, 'What was Duke given last week?').expect(200);

    expect(body).toMatchObject({
      answer: 'Duke was given 75 mg of Carprofen on 10 January 2027.',
      citedRecordIds: [entry.id],
      hasOmittedRecords: false,
      remainingQuestionCount: 29,
    });
  });

  test('finds nothing about an unknown animal', async () => {
    const group = await createConsentingGroup();
    await insertHealthEntry(group, await createAnimal(group), { title: 'Carprofen' });

    expect((await askQuestion(group, 'What was Rex given last week?')).body).toMatchObject(NOT_FOUND);
  });

  test('drops invented, repeated and foreign citations', async () => {
    const group = await createConsentingGroup();
    const animal = await createAnimal(group);
    const foreignAnimal = await createAnimal(await createGroup());
    setNextReply({
      answer: 'Pip is a rabbit.',
      citedRecordIds: [randomUUID(), 'record 1', foreignAnimal.id, animal.id.toUpperCase(), animal.id],
    });

    expect((await askQuestion(group, 'Who is Pip?')).body.citedRecordIds).toEqual([animal.id]);
  });

  test('replaces an answer that has no valid citation', async () => {
    const group = await createConsentingGroup();
    setNextReply({ answer: 'Give Rex 500 mg.', citedRecordIds: [randomUUID()] });

    expect((await askQuestion(group, 'What does Rex need?')).body).toMatchObject(NOT_FOUND);
  });

  test('returns the stored answer when a question ID is repeated', async () => {
    const group = await createConsentingGroup();
    const question = { id: randomUUID(), groupId: group.id, question: 'Hello' };

    const first = await group.owner.client.post('/assistant').send(question).expect(200);
    const second = await group.owner.client.post('/assistant').send(question).expect(200);

    expect(second.body).toEqual(first.body);
    expect(handleCompletion).toHaveBeenCalledOnce();
  });
});

describe('the model request', () => {
  test('carries the configured model and key, and a response schema', async () => {
    configureAssistant({ ASSISTANT_API_KEY: 'operator-key' });
    await askQuestion(await createConsentingGroup(), 'Hello').expect(200);

    expect(getLastModelRequest().headers.authorization).toBe('Bearer operator-key');
    expect(getLastModelRequest().body).toMatchObject({
      model: 'test-model',
      response_format: {
        type: 'json_schema',
        json_schema: { schema: { required: ['answer', 'citedRecordIds'] } },
      },
    });
  });

  test('carries no credentials from OPENAI_* variables', async () => {
    for (const name of ['OPENAI_API_KEY', 'OPENAI_ADMIN_KEY', 'OPENAI_ORG_ID', 'OPENAI_PROJECT_ID'])
      vi.stubEnv(name, 'unrelated-value');
    await askQuestion(await createConsentingGroup(), 'Hello').expect(200);

    const { headers } = getLastModelRequest();
    expect(headers.authorization).toBeUndefined();
    expect(JSON.stringify(headers)).not.toContain('unrelated-value');
  });

  test('runs while no database connection is in use', async () => {
    const group = await createConsentingGroup();
    let connectionCount;
    handleCompletion.mockImplementationOnce((request, response) => {
      connectionCount = dependencies.sequelize.connectionManager.pool.using;
      sendMatchedAnswer(request, response);
    });

    await askQuestion(group, 'Hello').expect(200);

    expect(connectionCount).toBe(0);
  });
});

describe('model failures', () => {
  test.each([
    ['prose instead of JSON', (response) => sendCompletion(response, 'Duke is fine.')],
    ['JSON of another shape', (response) => sendCompletion(response, '{"answer": 1}')],
    ['a NUL character', (response) => sendCompletion(response, '{"answer":"\\u0000","citedRecordIds":[]}')],
    ['a truncated reply', (response) => sendCompletion(response, VALID_CONTENT, 'length')],
    ['no choices', (response) => response.json({ choices: [] })],
    ['an HTML page', (response) => response.send('<h1>Gateway</h1>')],
    ['no response in time', () => undefined],
    ['a body that never ends', (response) => response.type('json').write('{"choices":')],
    ['a closed connection', (response) => response.destroy()],
    ['a redirect', (response) => response.redirect(307, '/v1/chat/completions')],
    ['status 429', (response) => response.status(429).json({ error: { message: 'Quota exceeded' } })],
    ['status 500', (response) => response.status(500).json({ error: { message: 'Internal error' } })],
  ])('%s gives 503 and costs no quota', async (_name, respond) => {
    const group = await createConsentingGroup();
    configureAssistant({ ASSISTANT_TIMEOUT_MS: 2_000 });
    handleCompletion.mockImplementationOnce((_request, response) => void respond(response));

    const { body } = await askQuestion(group, 'Hello').expect(503);

    expect(body.code).toBe('assistant_failed');
    expect(await getConversation(group)).toMatchObject({ remainingQuestionCount: 30, messages: [] });
  });
});

describe('the daily quota', () => {
  test('admits exactly 30 of 40 concurrent questions', async () => {
    const statuses = await askRepeatedly(await createConsentingGroup(), 40);

    expect(statuses.sort()).toEqual([...Array(30).fill(200), ...Array(10).fill(429)]);
    expect(handleCompletion).toHaveBeenCalledTimes(30);
  });

  test("resets at midnight in the user's time zone", async () => {
    const group = await createConsentingGroup();
    await group.owner.client.patch('/me').send({ timezone: 'Europe/Rome' }).expect(200);
    await askRepeatedly(group, 30);

    setNow('2027-01-13T22:59:00Z');
    expect((await askQuestion(group, 'Hello').expect(429)).body.code).toBe('question_limit_reached');
    setNow('2027-01-13T23:00:00Z');
    expect((await askQuestion(group, 'Hello').expect(200)).body.remainingQuestionCount).toBe(29);
  });

  test('spans groups and survives the deletion of one', async () => {
    const deletedGroup = await createConsentingGroup();
    const group = { id: randomUUID(), owner: deletedGroup.owner };
    await group.owner.client.post('/groups').send({ id: group.id, name: 'Farm', type: 'farm' }).expect(201);
    await askQuestion(deletedGroup, 'Hello').expect(200);

    await writeDirectly(deletedGroup, () => GroupModel.destroy({ where: { id: deletedGroup.id } }));

    expect((await getConversation(group)).remainingQuestionCount).toBe(29);
  });

  test('survives clearing the history', async () => {
    const group = await createConsentingGroup();
    await askQuestion(group, 'Hello').expect(200);

    await group.owner.client.delete(`/groups/${group.id}/assistant`).expect(204);

    expect(await getConversation(group)).toMatchObject({ remainingQuestionCount: 29, messages: [] });
  });
});

describe('the history', () => {
  test('is read and cleared per user', async () => {
    const group = await createConsentingGroup();
    const viewer = await addMember(group, 'viewer', { hasAssistantConsent: true });
    await askQuestion(group, 'From the owner').expect(200);
    await askQuestion(group, 'From the viewer', viewer).expect(200);

    await group.owner.client.delete(`/groups/${group.id}/assistant`).expect(204);

    expect((await getConversation(group)).messages).toEqual([]);
    expect((await getConversation(group, viewer)).messages).toMatchObject([{ question: 'From the viewer' }]);
  });

  test('is paged, newest first', async () => {
    const group = await createConsentingGroup();
    const questions = Array.from({ length: 35 }, (_, index) => `Question ${index}`);
    await AssistantMessageModel.bulkCreate(
      questions.map((question) => ({ groupId: group.id, userId: group.owner.id, question, ...NOT_FOUND })),
    );

    const firstPage = await getConversation(group);
    const secondPage = await getConversation(group, group.owner, { before: firstPage.messages.at(-1).id });

    expect([firstPage.hasMore, secondPage.hasMore]).toEqual([true, false]);
    expect([...firstPage.messages, ...secondPage.messages].map(({ question }) => question)).toEqual(
      questions.reverse(),
    );
  });
});

describe('refusals', () => {
  test('reports a server without a model endpoint', async () => {
    const group = await createConsentingGroup();
    configureAssistant({ ASSISTANT_BASE_URL: undefined });

    expect((await getConversation(group)).isConfigured).toBe(false);
    expect((await askQuestion(group, 'Hello').expect(503)).body.code).toBe('assistant_not_configured');
  });

  test('sends nothing before consent', async () => {
    const { body } = await askQuestion(await createGroup(), 'Hello').expect(403);

    expect(body.code).toBe('assistant_consent_required');
    expect(handleCompletion).not.toHaveBeenCalled();
  });

  test('refuses everyone but active members', async () => {
    const group = await createConsentingGroup({ type: 'rescue' });
    const applicant = await addMember(group, 'volunteer', { status: 'pending', hasAssistantConsent: true });

    await askQuestion(group, 'Hello', applicant).expect(403);
    await askQuestion(group, 'Hello', await createUser({ hasAssistantConsent: true })).expect(403);
    await askQuestion(group, 'Hello', { client: createClient() }).expect(401);
    expect(handleCompletion).not.toHaveBeenCalled();
  });

  test('withholds the answer from a member removed during the model call', async () => {
    const group = await createConsentingGroup();
    const viewer = await addMember(group, 'viewer', { hasAssistantConsent: true });
    handleCompletion.mockImplementationOnce(async (request, response) => {
      await writeDirectly(group, () =>
        MembershipModel.update({ status: 'removed' }, { where: { id: viewer.membershipId } }),
      );
      sendMatchedAnswer(request, response);
    });

    expect((await askQuestion(group, 'Hello', viewer).expect(403)).body.code).toBe('not_a_member');
  });

  test.each([
    ['blank', '  '],
    ['over 1,000 characters', 'a'.repeat(1_001)],
    ['with a control character', 'Duke\u0000'],
    ['not a string', 42],
  ])('rejects a question that is %s', async (_name, question) => {
    const { body } = await askQuestion(await createConsentingGroup(), question).expect(422);

    expect(body.errors).toMatchObject([{ field: 'question' }]);
  });
});

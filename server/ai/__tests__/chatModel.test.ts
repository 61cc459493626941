import { startTestServer, type TestServer } from '../../../test/support/server';
import { userWithTrade } from '../../../test/support/serverClient';
import {
  completion,
  startChatEndpoint,
  type ChatEndpoint,
  type ScriptedReply,
} from '../../../test/support/serverSockets';
import { createChatModel } from '../chatModel';

const CRITIQUE = { score: 80, strengths: ['Held to the plan.'], weaknesses: [], suggestions: [] };

let chat: ChatEndpoint;
let server: TestServer;

const modelAt = (apiKey?: string) =>
  createChatModel({ baseUrl: chat.url, model: 'configured-model', apiKey });
const answer = (changes = {}, choice = {}) => ({
  body: completion(JSON.stringify({ ...CRITIQUE, ...changes }), choice),
});

beforeAll(async () => {
  chat = await startChatEndpoint();
  server = await startTestServer({ ai: modelAt() });
});
beforeEach(() => {
  chat.requests.length = 0;
});
afterAll(() => Promise.all([server.close(), chat.stop()]));

async function analyzeWith(script: ScriptedReply[], on = server) {
  const { user, closed } = await userWithTrade(on);
  chat.script.push(...script);
  const { body } = await user.analyze(closed.id);
  const { analyses, profile } = await user.pull();
  return { ...body, code: body.error?.code, status: analyses[0]?.status, balance: profile.creditBalance };
}

describe('the AI endpoint', () => {
  it('is sent the model, two messages and a strict flat schema, and no key unless one is set', async () => {
    expect(await analyzeWith([answer()])).toMatchObject({ ...CRITIQUE, model: 'loopback-model', balance: 9 });
    const list = { type: 'array', items: { type: 'string' }, maxItems: 5 };
    const [request] = chat.requests;
    expect(request?.path).toBe('/v1/chat/completions');
    expect(request?.headers.authorization).toBeUndefined();
    expect(request?.body).toEqual({
      model: 'configured-model',
      messages: [
        { role: 'system', content: expect.stringContaining('Score the process, not the luck') },
        { role: 'user', content: expect.stringContaining('"netPnl":"498.00"') },
      ],
      response_format: {
        type: 'json_schema',
        json_schema: {
          name: 'analysis',
          strict: true,
          schema: {
            type: 'object',
            properties: {
              score: { type: 'integer', minimum: 0, maximum: 100 },
              strengths: list,
              weaknesses: list,
              suggestions: list,
            },
            required: ['score', 'strengths', 'weaknesses', 'suggestions'],
            additionalProperties: false,
          },
        },
      },
    });
  });

  it('is sent the key as a bearer token when one is set', async () => {
    chat.script.push(answer());
    const request = { instructions: '', facts: '', format: { name: 'analysis', schema: {} } };
    await modelAt('a-key').complete(request, new AbortController().signal);
    expect(chat.requests[0]?.headers.authorization).toBe('Bearer a-key');
  });

  it.each<[string, ScriptedReply]>([
    ['malformed JSON', { body: completion('{"score": 80,') }],
    ['JSON in a code fence', { body: completion(`\`\`\`json\n${JSON.stringify(CRITIQUE)}\n\`\`\``) }],
    ['empty content', { body: completion('') }],
    ['no choices', { body: { choices: [] } }],
    ['a refusal', answer({}, { message: { content: JSON.stringify(CRITIQUE), refusal: 'No.' } })],
    ['an answer cut short', answer({}, { finish_reason: 'length' })],
    ['a filtered answer', answer({}, { finish_reason: 'content_filter' })],
    ['a score of 101', answer({ score: 101 })],
    ['a score of 7.5', answer({ score: 7.5 })],
    ['six strengths', answer({ strengths: [...'abcdef'] })],
    ['a blank point', answer({ weaknesses: [' '] })],
    ['three empty lists', answer({ strengths: [] })],
  ])('fails the analysis with %s, which is refunded and not retried', async (_what, reply) => {
    expect(await analyzeWith([reply])).toMatchObject({
      code: 'ai_invalid_output',
      status: 'failed',
      balance: 10,
    });
    expect(chat.requests).toHaveLength(1);
  });

  it('may answer with text that PostgreSQL would refuse', async () => {
    expect(await analyzeWith([answer({ strengths: ['a\0b \ud83d'] })])).toMatchObject({
      status: 'done',
      strengths: ['a\ufffdb \ufffd'],
    });
  });

  it.each([
    [[429], 2, 'done'],
    [[503, 500], 2, 'failed'],
    [[401], 1, 'failed'],
  ])(
    'after answering %j has been asked %i times, and the analysis is %s',
    async (statuses, asked, status) => {
      const result = await analyzeWith(statuses.map((each) => ({ status: each, body: {} })));
      expect(result).toMatchObject(
        status === 'done' ? { status, balance: 9 } : { status, balance: 10, code: 'ai_unavailable' },
      );
      expect(chat.requests).toHaveLength(asked);
    },
  );

  it('is given up on at the deadline, whether it is silent or stalls mid-answer', async () => {
    const hasty = await startTestServer({
      ai: modelAt(),
      databaseUrl: server.databaseUrl,
      policy: { aiTimeoutMs: 500 },
    });
    chat.ai.hold();
    const results = [await analyzeWith([], hasty), await analyzeWith(['stall'], hasty)];
    await hasty.close();
    chat.ai.reset();
    chat.script.length = 0;
    for (const result of results)
      expect(result).toMatchObject({ code: 'ai_timeout', status: 'failed', balance: 10 });
  });

  it('may go away and come back', async () => {
    await chat.stop();
    expect(await analyzeWith([])).toMatchObject({ code: 'ai_unavailable', status: 'failed', balance: 10 });
    await chat.resume();
    expect(await analyzeWith([])).toMatchObject({ status: 'done', balance: 9 });
  });
});

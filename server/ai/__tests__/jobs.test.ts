import { DAY_MS, HOUR_MS } from '@domain/time/zone';
import { executionsHash } from '@domain/trades/fingerprint';
import { closedTrade, remove, save, until, userWithTrade } from '../../../test/support/serverClient';
import { dumpTables, ledgerOf, serverForSuite } from '../../../test/support/serverSuite';
import { leg, open, trade } from '../../../test/support/trades';
import { tidyUp } from '../../housekeeping';

const suite = serverForSuite({ policy: { aiAttemptsPerHour: 12 } });

const modelIsAsked = () => until(() => suite.server.ai.requests.length > 0);

const jobHasKey = (key: string) =>
  until(
    async () =>
      (await suite.server.pool.query('SELECT 1 FROM ai_jobs WHERE $1 = ANY(idempotency_keys)', [key]))
        .rowCount,
  );

describe('an analysis', () => {
  it('costs one credit, earns 15 XP and reaches other devices by pull', async () => {
    const { user, closed } = await userWithTrade(suite.server);
    const { cursor } = await user.pull();
    const { balance, ...card } = (await user.analyze(closed.id)).body;
    expect(balance).toBe(9);
    expect(card.strengths.join()).toContain('498.00');
    expect(await user.pull(cursor)).toMatchObject({
      analyses: [{ ...card, tradeId: closed.id, status: 'done', executionsHash: executionsHash(closed) }],
      xpEvents: [{ reason: 'analysis', cause: card.id, amount: 15 }],
      profile: { creditBalance: 9, xp: 15 },
    });
  });

  it('stays readable after the trade is analyzed again', async () => {
    const { user, closed, revision } = await userWithTrade(suite.server);
    const { balance, ...earlierAnalysis } = (await user.analyze(closed.id)).body;
    await user.push(save({ ...closed, plannedStop: '48' }, revision));
    await user.analyze(closed.id);

    const { analyses } = await user.pull();
    expect(analyses).toHaveLength(2);
    expect(analyses).toContainEqual(expect.objectContaining(earlierAnalysis));
  });

  it('is marked failed and refunded when the answer is malformed, and the earlier one stays', async () => {
    const { user, closed } = await userWithTrade(suite.server);
    await user.analyze(closed.id);
    suite.server.ai.set({ mode: 'malformed' });
    expect(await user.analyze(closed.id)).toMatchObject({
      status: 502,
      body: { error: { code: 'ai_invalid_output' } },
    });

    const { analyses, profile } = await user.pull();
    expect(analyses.map(({ status }) => status).sort()).toEqual(['done', 'failed']);
    expect(profile).toMatchObject({ creditBalance: 9, xp: 15 });
    expect(await ledgerOf(suite.server.pool, user.userId)).toEqual({
      weekly_grant: 10,
      analysis: -2,
      refund: 1,
    });
  });

  it('is refused free of charge for a trade that is open, deleted or unknown', async () => {
    const { user, closed, revision } = await userWithTrade(suite.server);
    const stillOpen = trade([leg('buy stock', open(100, 50))]);
    await user.push(save(stillOpen), remove(closed, revision));
    const replies = await Promise.all([stillOpen, closed, closedTrade()].map(({ id }) => user.analyze(id)));
    expect(replies.map(({ body }) => body.error?.code)).toEqual(['trade_open', 'not_found', 'not_found']);
    expect(await user.pull()).toMatchObject({ analyses: [], profile: { creditBalance: 10 } });
  });

  it('is refused once the credits are spent', async () => {
    const { user, closed } = await userWithTrade(suite.server);
    for (let spent = 0; spent < 10; spent += 1) await user.analyze(closed.id);
    expect(await user.analyze(closed.id)).toMatchObject({
      status: 402,
      body: { error: { code: 'insufficient_credits' } },
    });
    expect((await user.pull()).analyses).toHaveLength(10);
  });

  it("can't be tried without end while it fails, even by deleting its trade", async () => {
    const { user, closed, revision } = await userWithTrade(suite.server);
    suite.server.ai.set({ mode: 'malformed' });
    for (let tried = 0; tried < 12; tried += 1) await user.analyze(closed.id);
    const another = closedTrade();
    await user.push(remove(closed, revision), save(another));

    const refused = await user.analyze(another.id);
    expect([refused.status, refused.headers.get('Retry-After')]).toEqual([429, '3600']);
    expect(suite.server.ai.requests).toHaveLength(12);
    suite.advance(HOUR_MS);
    expect((await user.analyze(another.id)).status).toBe(502);
  });
});

describe('a repeated request', () => {
  it('gets the first result for one debit when it has the same key', async () => {
    const { user, closed } = await userWithTrade(suite.server);
    const replies = await Promise.all([1, 2, 3].map(() => user.analyze(closed.id, 'tap')));
    const { body } = await user.analyze(closed.id, 'tap');
    expect(replies.map((reply) => reply.body)).toEqual([body, body, body]);
    expect(body.balance).toBe(9);
    expect((await user.analyze(closed.id, 'another tap')).body.balance).toBe(8);
  });

  it('joins the job under way from a second device, and finds it again on a retry', async () => {
    const { user, closed } = await userWithTrade(suite.server);
    const release = suite.server.ai.hold();
    const both = Promise.all([user.analyze(closed.id, 'phone'), user.analyze(closed.id, 'tablet')]);
    await Promise.all([jobHasKey('phone'), jobHasKey('tablet')]);
    release();

    const [phone, tablet] = await both;
    expect(tablet.body).toEqual(phone.body);
    for (const key of ['phone', 'tablet'])
      expect((await user.analyze(closed.id, key)).body).toEqual(phone.body);
    expect(suite.server.ai.requests).toHaveLength(1);
    expect(await ledgerOf(suite.server.pool, user.userId)).toEqual({ weekly_grant: 10, analysis: -1 });
  });

  it("never gets another trade's result by reusing its key", async () => {
    const { user, closed } = await userWithTrade(suite.server);
    const another = closedTrade();
    await user.push(save(another));
    await user.analyze(closed.id, 'same');
    expect((await user.analyze(another.id, 'same')).body.balance).toBe(8);
  });
});

describe('while the model works', () => {
  it('no database connection is held', async () => {
    const { user, closed } = await userWithTrade(suite.server);
    const release = suite.server.ai.hold();
    const analysis = user.analyze(closed.id);
    await modelIsAsked();
    expect(suite.server.pool.idleCount).toBe(suite.server.pool.totalCount);
    release();
    await analysis;
  });

  it('the app may close, and gets the result by pull', async () => {
    const { user, closed } = await userWithTrade(suite.server);
    const release = suite.server.ai.hold();
    const app = new AbortController();
    const request = user.send(`POST /trades/${closed.id}/analyze`, { signal: app.signal });
    await modelIsAsked();
    app.abort();
    await expect(request).rejects.toMatchObject({ name: 'AbortError' });
    const { analyses, cursor } = await user.pull();
    expect(analyses).toMatchObject([{ status: 'pending', score: null }]);

    release();
    await until(async () => (await user.pull(cursor)).analyses.length);
    expect(await user.pull(cursor)).toMatchObject({
      analyses: [{ status: 'done' }],
      profile: { creditBalance: 9 },
    });
  });

  it('deleting the trade refunds the credit and leaves no analysis, but keeps XP already earned', async () => {
    const { user, closed, revision } = await userWithTrade(suite.server);
    await user.analyze(closed.id);
    suite.server.ai.reset();
    const release = suite.server.ai.hold();
    const analysis = user.analyze(closed.id);
    await modelIsAsked();
    const deletion = remove(closed, revision);
    await user.push(deletion, save(closed, deletion.id));
    release();

    expect((await analysis).status).toBe(404);
    expect(await user.pull()).toMatchObject({ analyses: [], profile: { creditBalance: 9, xp: 15 } });
    expect(String((await dumpTables(suite.server.pool)).ai_jobs)).not.toContain(closed.id);
  });

  it('a job past its deadline is refunded once, and its late answer is dropped', async () => {
    const { user, closed } = await userWithTrade(suite.server);
    const release = suite.server.ai.hold();
    const first = user.analyze(closed.id);
    await modelIsAsked();
    const second = user.analyze(closed.id, 'waiting');
    await jobHasKey('waiting');
    suite.advance(65_000);
    expect((await second).body.error?.code).toBe('ai_timeout');
    release();

    expect((await first).body.error?.code).toBe('ai_timeout');
    expect(await user.pull()).toMatchObject({ analyses: [{ status: 'failed', score: null }], xpEvents: [] });
    expect(await ledgerOf(suite.server.pool, user.userId)).toEqual({
      weekly_grant: 10,
      analysis: -1,
      refund: 1,
    });
  });
});

describe('housekeeping', () => {
  it('refunds an overdue job whose user never returns, and later drops only what has expired', async () => {
    const { user, closed } = await userWithTrade(suite.server);
    await user.send('POST /auth/code', { body: { email: user.email } });
    const release = suite.server.ai.hold();
    const analysis = user.analyze(closed.id);
    await modelIsAsked();
    suite.advance(65_000);
    await tidyUp(suite.server.services);
    expect(await ledgerOf(suite.server.pool, user.userId)).toMatchObject({ refund: 1 });
    release();
    await analysis;

    const before = await dumpTables(suite.server.pool);
    const expired = { ai_jobs: [], sessions: [], sign_in_codes: [] };
    for (const table of Object.keys(expired)) expect(before[table]).not.toEqual([]);
    suite.advance(181 * DAY_MS);
    await tidyUp(suite.server.services);
    expect(await dumpTables(suite.server.pool)).toEqual({
      ...before,
      ...expired,
      rate_limits: expect.any(Array),
    });
  });
});

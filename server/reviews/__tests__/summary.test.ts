import { summaryPrompt, type PeriodFacts } from '@domain/ai/summaryPrompt';
import { periodAround, periodBefore, withinDays } from '@domain/time/periods';
import { namedZone } from '@domain/time/zone';
import { newestFirst, toEntry } from '@domain/trades/entry';
import type { Execution } from '@domain/trades/schema';
import { generateJournal } from '../../../bench/generate';
import { startTestServer } from '../../../test/support/server';
import { newUser, userWithTrade } from '../../../test/support/serverClient';
import { ledgerOf, serverForSuite } from '../../../test/support/serverSuite';
import { close, leg, open, trade } from '../../../test/support/trades';

const suite = serverForSuite();

const lastFacts = () => JSON.parse(suite.server.ai.requests.at(-1)?.facts ?? '') as PeriodFacts;

/** 100 shares bought at 50 in January. */
const soldAt = (price: number, executedAt: string, more: Partial<Execution> = {}) =>
  trade([
    leg(
      'buy stock',
      open(100, 50, { executedAt: '2026-01-05T15:00:00Z' }),
      close(100, price, { executedAt, ...more }),
    ),
  ]);

describe('a review summary', () => {
  it('costs two credits, once for a retry, and reaches other devices by pull', async () => {
    const { user } = await userWithTrade(suite.server);
    const { body } = await user.summarize('month/2026-03-01', 'UTC', 'tap');
    expect(body).toMatchObject({ summary: expect.stringContaining('498.00'), balance: 8 });
    expect((await user.summarize('month/2026-03-01', 'UTC', 'tap')).body).toEqual(body);
    expect((await user.pull()).reviews).toMatchObject([
      {
        period: 'month',
        periodStart: '2026-03-01',
        status: 'done',
        aiSummary: body.summary,
        model: body.model,
      },
    ]);
  });

  it('is refunded when it fails, and the earlier text stays', async () => {
    const { user } = await userWithTrade(suite.server);
    const { summary } = (await user.summarize('week/2026-03-02')).body;
    const { cursor } = await user.pull();
    suite.server.ai.set({ mode: 'malformed' });
    expect((await user.summarize('week/2026-03-02')).body.error?.code).toBe('ai_invalid_output');
    expect((await user.pull(cursor)).reviews).toMatchObject([{ status: 'failed', aiSummary: summary }]);
    expect(await ledgerOf(suite.server.pool, user.userId)).toEqual({
      weekly_grant: 10,
      review_summary: -4,
      refund: 2,
    });
  });

  it('is refunded when the model exceeds the timeout', async () => {
    const server = await startTestServer({
      databaseUrl: suite.server.databaseUrl,
      policy: { aiTimeoutMs: 50 },
    });
    server.ai.set({ mode: 'delay' });
    const { user } = await userWithTrade(server);
    const response = await user.summarize('week/2026-03-02').finally(server.close);

    expect(response).toMatchObject({ status: 504, body: { error: { code: 'ai_timeout' } } });
    expect(await ledgerOf(suite.server.pool, user.userId)).toEqual({
      weekly_grant: 10,
      review_summary: -2,
      refund: 2,
    });
  });

  it('is refused for an empty period, with no debit and no model call', async () => {
    const user = await newUser(suite.server);
    const response = await user.summarize('month/2026-03-01');

    expect(response).toMatchObject({ status: 409, body: { error: { code: 'empty_period' } } });
    expect(await ledgerOf(suite.server.pool, user.userId)).toEqual({ weekly_grant: 10 });
    expect(suite.server.ai.requests).toEqual([]);
  });

  it('is refused with one credit left', async () => {
    const { user, closed } = await userWithTrade(suite.server);
    for (let spent = 0; spent < 9; spent += 1) await user.analyze(closed.id);
    expect((await user.summarize('week/2026-03-02')).body.error).toEqual({
      code: 'insufficient_credits',
      message: 'Not enough credits: this takes 2 and you have 1',
    });
  });

  it.each([
    ['a period with only an open trade', 'week/2026-03-02', 'UTC', 'No trades in this period'],
    ['a week that starts on a Tuesday', 'week/2026-03-03', 'UTC', 'That week starts on 2026-03-02'],
    [
      'an unknown time zone',
      'week/2026-03-02',
      'Mars/Olympus',
      'timeZone: Use a known time zone, such as Europe/Paris',
    ],
  ])('is refused free of charge for %s', async (_what, period, timeZone, message) => {
    const { user } = await userWithTrade(suite.server, trade([leg('buy stock', open(100, 50))]));
    expect((await user.summarize(period, timeZone)).body.error?.message).toBe(message);
    expect(await user.pull()).toMatchObject({ reviews: [], profile: { creditBalance: 10 } });
  });

  it('is refused free of charge for a period too large to read, which the next period then leaves out', async () => {
    const { user, closed } = await userWithTrade(suite.server);
    await user.saveAll([soldAt(51, '2026-03-10T15:00:00Z')]);
    await suite.server.pool.query('UPDATE trades SET bytes = 30000001 WHERE id = $1', [closed.id]);
    expect((await user.summarize('week/2026-03-02')).body.error?.code).toBe('too_large');
    expect((await user.summarize('week/2026-03-09')).body.balance).toBe(8);
    expect(lastFacts().previousPeriod).toBeNull();
  });

  it.each([
    ['Europe/Paris', {}, '2026-03-30', '2026-03-23'],
    ['America/New_York', {}, '2026-03-23', '2026-03-30'],
    ['Pacific/Auckland', { tradeDate: '2026-03-29' }, '2026-03-23', '2026-03-30'],
  ])(
    "in %s counts Sunday's 22:00 UTC close with %j in the week of %s",
    async (timeZone, dated, week, otherWeek) => {
      const { user } = await userWithTrade(suite.server, soldAt(51, '2026-03-29T22:00:00Z', dated));
      expect((await user.summarize(`week/${otherWeek}`, timeZone)).body.error?.code).toBe('empty_period');
      await user.summarize(`week/${week}`, timeZone);
      expect(lastFacts().figures.trades).toBe(1);
    },
  );

  it("is made from the period's figures, the previous period's, its habits and recurring weaknesses", async () => {
    const user = await newUser(suite.server);
    const [win, loss] = [soldAt(53, '2026-03-03T15:00:00Z'), soldAt(49, '2026-03-04T15:00:00Z')];
    await user.saveAll([win, loss, soldAt(48, '2026-02-27T15:00:00Z'), soldAt(90, '2026-04-01T15:00:00Z')]);
    const [first, second] = [await user.analyze(win.id), await user.analyze(loss.id)];
    await user.summarize('month/2026-03-01');

    expect(lastFacts()).toMatchObject({
      from: '2026-03-01',
      to: '2026-03-31',
      figures: {
        trades: 2,
        winRate: '50%',
        netPnl: '200.00',
        profitFactor: 3,
        maxDrawdown: '100.00',
        averageScore: Math.round((first.body.score + second.body.score) / 2),
      },
      previousPeriod: { trades: 1, winRate: '0%', netPnl: '-200.00', averageScore: null },
      bestTrade: { netPnl: '300.00' },
      worstTrade: { netPnl: '-100.00' },
      habits: [
        { habit: 'traded with no stop or defined risk', trades: 2, netPnl: '200.00', averagePnl: null },
      ],
    });
    expect(lastFacts().quoted.weaknessesInCritiques[0]).toEqual({
      text: 'You traded with no stop or defined risk.',
      times: 2,
    });
    expect(suite.server.ai.requests.at(-1)?.instructions).toContain('One thing to work on:');
  });

  it('has the same facts from its bounded read as the whole journal would give', async () => {
    const user = await newUser(suite.server);
    const { trades } = generateJournal(1500, 3, new Date('2026-04-01T00:00:00Z'));
    await user.saveAll(trades);
    const zone = namedZone('Asia/Tokyo');
    const journal = trades.map((each) => toEntry(each, zone)).sort(newestFirst);

    for (const [period, start] of [
      ['week', '2025-12-29'],
      ['week', '2026-03-09'],
      ['month', '2026-02-01'],
    ] as const) {
      await user.summarize(`${period}/${start}`, 'Asia/Tokyo');
      const range = periodAround(period, start);
      const [entries, previous] = [
        withinDays(journal, range),
        withinDays(journal, periodBefore(period, range)),
      ];
      const whole = summaryPrompt({ period, range, zone, entries, previous, journal, weaknesses: [] });
      expect(lastFacts()).toEqual(JSON.parse(whole.facts));
    }
  });
});

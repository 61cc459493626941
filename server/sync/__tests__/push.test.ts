import { randomUUID } from 'node:crypto';
import { Client } from 'pg';
import { LIMITS } from '@domain/limits';
import { DAY_MS } from '@domain/time/zone';
import { derivedFields } from '@domain/trades/result';
import {
  closedTrade,
  createMaximalTrade,
  item,
  newUser,
  remove,
  save,
} from '../../../test/support/serverClient';
import { serverForSuite } from '../../../test/support/serverSuite';
import { close, leg, open, trade } from '../../../test/support/trades';

const suite = serverForSuite();

const xpClaim = (reason: string, cause: string, more = {}) =>
  item('xpEvent', 'upsert', randomUUID(), { reason, cause, createdAt: suite.now(), ...more });

describe('a pushed trade', () => {
  it('comes back exactly as it was sent, in its own order, with every optional field', async () => {
    const user = await newUser(suite.server);
    const sent = trade(
      [
        leg(
          'sell put 4.5 2025-10-07',
          open(7, '0.4005', {
            sourceKey: 'ibkr:1',
            priceAllocated: true,
            executedAt: '2025-10-01T13:31:27.123Z',
          }),
          close(7, 0, { event: 'expiry', tradeDate: '2025-10-07', executedAt: '2025-10-07T20:00:00Z' }),
        ),
        leg('buy stock', open('0.00000001', '999999999999.99999999', { fees: '0.12345678' })),
      ],
      {
        ticker: 'BRK.B',
        plannedStop: '0',
        plannedTarget: '1.25',
        notes: 'Two\nlines 📈',
        tags: ['b', 'NULL', 'a,"{}\\'],
        origin: 'import',
        needsAttention: true,
      },
    );
    const pushed = save(sent);
    expect(await user.push(pushed)).toEqual([{ id: pushed.id, status: 'applied' }]);
    expect((await user.pull()).trades).toEqual([
      { ...sent, ...derivedFields(sent), deleted: false, revision: pushed.id, lastDeletedAt: null },
    ]);
    expect(await user.push(save(sent))).toMatchObject([{ status: 'applied' }]);
  });

  it('has its status, outcome and P&L worked out by the server, whatever it claims', async () => {
    const user = await newUser(suite.server);
    const sent = closedTrade();
    await user.push(
      item('trade', 'upsert', sent.id, { ...sent, status: 'open', outcome: 'loss', realizedPnl: '1' }),
    );
    expect((await user.pull()).trades).toMatchObject([
      { status: 'closed', outcome: 'win', realizedPnl: '498' },
    ]);
  });

  it('loses the legs and executions that an edit removed', async () => {
    const user = await newUser(suite.server);
    const original = trade([leg('buy call 100', open(1, 3), close(1, 4)), leg('sell call 105', open(1, 1))]);
    const edited = { ...original, legs: [leg('buy call 100', open(2, 3))] };
    const first = save(original);
    await user.push(first);
    await user.push(save(edited, first.id));
    expect((await user.pull()).trades.map(({ legs }) => legs)).toEqual([edited.legs]);
  });

  it('is rejected with its reason, holds up no other, and applies once it is mended', async () => {
    const user = await newUser(suite.server);
    const bad = save(trade([leg('buy stock', open(100, 10), close(150, 11))]));
    expect(await user.push(bad, save(closedTrade()))).toMatchObject([
      { status: 'rejected', message: 'Close exceeds open quantity' },
      { status: 'applied' },
    ]);
    expect(await user.push({ ...save(closedTrade({ id: bad.entityId })), id: bad.id })).toMatchObject([
      { status: 'applied' },
    ]);
    expect((await user.pull()).trades).toHaveLength(2);
  });

  it.each([
    ['a NUL', 'a\0b', 'a\ufffdb'],
    ['half an emoji', 'cut \ud83d', 'cut \ufffd'],
    ['an escaped NUL', '\\u0000', '\\u0000'],
    ['SQL', "'); DROP TABLE trades; -- $1", "'); DROP TABLE trades; -- $1"],
    ['HTML', '<script>alert(1)</script>', '<script>alert(1)</script>'],
  ])('syncs with %s in its notes and tags, also as the loser of a conflict', async (_what, typed, kept) => {
    const user = await newUser(suite.server);
    const sent = { ...closedTrade(), notes: typed, tags: [typed] };
    await user.push(save(sent));
    expect((await user.pull()).trades).toMatchObject([{ notes: kept, tags: [kept] }]);
    await user.push(save({ ...sent, notes: 'newer', updatedAt: suite.now() }));
    expect((await user.pull()).conflicts).toMatchObject([{ version: { notes: kept, tags: [kept] } }]);
  });

  it('is accepted at every limit of the form at once', async () => {
    const user = await newUser(suite.server);
    const sent = createMaximalTrade();
    expect(await user.push(save(sent))).toMatchObject([{ status: 'applied' }]);
    expect((await user.pull()).trades).toMatchObject([sent]);
  });

  it('changes nothing when it is replayed after a later edit, or many times at once', async () => {
    const user = await newUser(suite.server);
    const original = closedTrade();
    const first = save(original);
    await Promise.all([1, 2, 3, 4].map(() => user.push(first)));
    await user.push(save({ ...original, notes: 'edited' }, first.id));
    const { cursor } = await user.pull();

    expect(await user.push(first)).toEqual([{ id: first.id, status: 'applied' }]);
    expect(await user.pull(cursor)).toMatchObject({ trades: [{ notes: 'edited' }], conflicts: [] });
  });

  it('leaves a tombstone with its content when it is deleted', async () => {
    const user = await newUser(suite.server);
    const sent = closedTrade();
    const first = save(sent);
    await user.push(first, remove(sent, first.id));
    expect((await user.pull()).trades).toMatchObject([
      { ...sent, deleted: true, lastDeletedAt: expect.any(String) },
    ]);
  });
});

describe('a conflict', () => {
  it('reaches every device with both versions, until one settles it', async () => {
    const user = await newUser(suite.server);
    const original = closedTrade();
    const first = save(original);
    await user.push(
      first,
      save({ ...original, notes: 'newer', updatedAt: '2026-04-03T00:00:00.000Z' }, first.id),
    );
    const before = await user.pull();

    const older = save({ ...original, notes: 'older', updatedAt: '2026-04-02T00:00:00.000Z' }, first.id);
    expect(await user.push(older)).toEqual([{ id: older.id, status: 'conflict' }]);
    const during = await user.pull(before.cursor);
    expect(during).toMatchObject({
      trades: [{ notes: 'newer' }],
      conflicts: [{ id: older.id, tradeId: original.id, version: { notes: 'older', deleted: false } }],
    });

    await user.push(item('conflict', 'delete', older.id));
    expect(await user.push(older)).toEqual([{ id: older.id, status: 'conflict' }]);
    expect((await user.pull(during.cursor)).conflicts).toMatchObject([{ id: older.id, version: null }]);
    expect((await user.pull()).conflicts).toEqual([]);
  });
});

describe('progress and settings', () => {
  it('count each cause of XP once, at the amount of its reason', async () => {
    const user = await newUser(suite.server);
    const tradeIds = Array.from({ length: 10 }, () => randomUUID());
    const claims = () =>
      tradeIds.flatMap((id) => [xpClaim('log_trade', id, { amount: 9999 }), xpClaim('close_trade', id)]);
    await Promise.all([user.push(...claims(), ...claims()), user.push(...claims())]);
    const { profile, xpEvents } = await user.pull();
    expect(profile).toMatchObject({ xp: 200, level: 2 });
    expect(xpEvents.map(({ amount }) => amount)).toEqual(Array(20).fill(10));
  });

  it('show a streak from Monday to Wednesday as 3 on Thursday and 0 on Friday', async () => {
    const user = await newUser(suite.server);
    for (const day of ['2026-04-08', '2026-04-06', '2026-04-07', '2026-04-07'])
      await user.push(item('journalDay', 'upsert', day));
    suite.advance(DAY_MS);
    expect((await user.pull()).profile).toMatchObject({
      currentStreak: 3,
      longestStreak: 3,
      lastJournalDate: '2026-04-08',
    });
    suite.advance(DAY_MS);
    const { profile, journalDays } = await user.pull();
    expect(profile).toMatchObject({ currentStreak: 0, longestStreak: 3 });
    expect(journalDays.sort()).toEqual(['2026-04-06', '2026-04-07', '2026-04-08']);
  });

  it('keep the newest value of each setting', async () => {
    const user = await newUser(suite.server);
    const change = (values: object) => user.push(item('profile', 'upsert', user.userId, values));
    await change({
      theme: 'adventurer',
      contactEmail: 'help@example.com',
      updatedAt: '2026-04-03T00:00:00Z',
    });
    await change({ theme: 'trader', currencySymbol: '€', updatedAt: '2026-04-02T00:00:00Z' });
    await change({ contactEmail: null, updatedAt: '2026-04-04T00:00:00Z' });
    expect((await user.pull()).profile).toMatchObject({
      theme: 'adventurer',
      currencySymbol: '€',
      contactEmail: null,
    });
  });

  it('give a push no way to set credits, analyses, summaries or XP', async () => {
    const user = await newUser(suite.server);
    const results = await user.push(
      item('profile', 'upsert', user.userId, {
        creditBalance: 30,
        xp: 500,
        level: 9,
        updatedAt: suite.now(),
      }),
      item('creditLedger', 'upsert', randomUUID(), { delta: 20, reason: 'refund' }),
      item('analysis', 'upsert', randomUUID(), { tradeId: randomUUID(), score: 100, status: 'done' }),
      item('review', 'upsert', randomUUID(), {
        period: 'week',
        periodStart: '2026-03-02',
        aiSummary: 'Mine',
      }),
      xpClaim('analysis', randomUUID()),
    );
    expect(results.map(({ status }) => status)).toEqual(['applied', ...Array(4).fill('rejected')]);
    expect(await user.pull()).toMatchObject({
      analyses: [],
      reviews: [],
      xpEvents: [],
      profile: { creditBalance: 10, xp: 0, level: 1 },
    });
  });
});

describe('a push', () => {
  it('runs as many statements for 200 trades as for one', async () => {
    const user = await newUser(suite.server);
    const query = jest.spyOn(Client.prototype, 'query');
    const counts = [];
    for (const length of [1, LIMITS.itemsPerPush]) {
      query.mockClear();
      await user.push(...Array.from({ length }, () => save(closedTrade())));
      counts.push(query.mock.calls.length);
    }
    query.mockRestore();
    expect(counts).toEqual([9, 9]);
  });

  it('is refused whole, with the limit named, past 200 items or 5 MB', async () => {
    const user = await newUser(suite.server);
    const send = (items: unknown[]) => user.send('POST /sync/push', { body: { items } });
    expect(await send(Array.from({ length: 201 }, () => save(closedTrade())))).toMatchObject({
      status: 400,
      body: { error: { message: 'items: A push holds at most 200 items' } },
    });
    expect(await send([save(closedTrade()), 'x'.repeat(LIMITS.bodyBytes)])).toMatchObject({
      status: 413,
      body: { error: { code: 'too_large', message: 'This request holds at most 5000000 bytes' } },
    });
    expect((await user.pull()).trades).toEqual([]);
  });
});

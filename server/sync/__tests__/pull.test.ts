import { Client } from 'pg';
import { LIMITS } from '@domain/limits';
import { DAY_MS } from '@domain/time/zone';
import { closedTrade, item, newUser, pullPages, save } from '../../../test/support/serverClient';
import { serverForSuite } from '../../../test/support/serverSuite';
import { leg, open, trade } from '../../../test/support/trades';

const suite = serverForSuite();

const saves = (length: number, notes = '') => Array.from({ length }, () => save(closedTrade({ notes })));

describe('a pull', () => {
  it('returns only what changed since the cursor, even when the server clock went back', async () => {
    const user = await newUser(suite.server);
    await user.push(...saves(1, 'first'));
    const { cursor } = await user.pull();
    suite.advance(-DAY_MS);
    await user.push(...saves(1, 'second'));
    expect((await user.pull(cursor)).trades).toMatchObject([{ notes: 'second' }]);
  });

  it('with nothing new runs one statement, and still carries the profile', async () => {
    const user = await newUser(suite.server);
    await user.push(...saves(3));
    const first = await user.pull();
    const query = jest.spyOn(Client.prototype, 'query');
    expect(await user.pull(first.cursor)).toEqual({ ...first, trades: [] });
    expect(query).toHaveBeenCalledTimes(1);
    query.mockRestore();
  });

  it('pages a long journal between pushes, and counts the trades still to come', async () => {
    const user = await newUser(suite.server);
    for (let push = 0; push < 7; push += 1) await user.push(...saves(180));
    const pages = await pullPages(user);
    expect(
      pages.map(({ trades, remainingTrades, hasMore }) => [trades.length, remainingTrades, hasMore]),
    ).toEqual([
      [900, 360, true],
      [360, 0, false],
    ]);
    expect(new Set(pages.flatMap(({ trades }) => trades.map(({ id }) => id))).size).toBe(1260);
  });

  it('ends a page sooner when its trades are large', async () => {
    const user = await newUser(suite.server);
    for (let push = 0; push < 3; push += 1) await user.push(...saves(30, '語'.repeat(LIMITS.notesLength)));
    expect((await pullPages(user)).map(({ trades }) => trades.length)).toEqual([60, 30]);
  });

  it('stays bounded when one small push touches more than a request could hold', async () => {
    const user = await newUser(suite.server);
    const fill = () => open(1, 1, { sourceKey: '\u0001'.repeat(LIMITS.sourceKeyLength) });
    const heavy = Array.from({ length: 10 }, () =>
      trade([leg('buy stock', ...Array.from({ length: 500 }, fill))]),
    );
    for (const each of heavy) await user.push(save(each));
    await user.push(...heavy.map(({ id }) => item('trade', 'delete', id)));

    const pages = await pullPages(user);
    expect(pages.flatMap(({ trades }) => trades.map(({ deleted }) => deleted))).toEqual(Array(10).fill(true));
    for (const page of pages) expect(JSON.stringify(page).length).toBeLessThan(LIMITS.bodyBytes);
    await user.push(...saves(1));
    expect((await user.pull(pages.at(-1)?.cursor)).trades).toHaveLength(1);
  });

  it('misses nothing while four devices write at once', async () => {
    const user = await newUser(suite.server);
    let isWriting = true;
    const writers = Promise.all(
      [1, 2, 3, 4].map(async () => {
        for (const each of saves(50)) await user.push(each);
      }),
    ).finally(() => (isWriting = false));

    const seen: string[] = [];
    let cursor: string | undefined;
    for (let isLast = false; !isLast;) {
      isLast = !isWriting;
      const page = await user.pull(cursor);
      seen.push(...page.trades.map(({ id }) => id));
      cursor = page.cursor;
    }
    await writers;
    expect([seen.length, new Set(seen).size]).toEqual([200, 200]);
  });

  it('refuses a cursor that is no instant', async () => {
    const user = await newUser(suite.server);
    expect(await user.send('GET /sync/pull?since=yesterday')).toMatchObject({
      status: 400,
      body: { error: { message: 'since: Use an ISO 8601 date and time with a zone' } },
    });
  });
});

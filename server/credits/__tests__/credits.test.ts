import { DAY_MS, HOUR_MS } from '@domain/time/zone';
import { newUser, remove, until, userWithTrade } from '../../../test/support/serverClient';
import { ledgerOf, serverForSuite } from '../../../test/support/serverSuite';

const suite = serverForSuite();

const UNTIL_MONDAY_MS = 4 * DAY_MS + 12 * HOUR_MS;

describe('credits', () => {
  it('are granted at Monday 00:00 UTC, once however many requests arrive', async () => {
    const user = await newUser(suite.server);
    suite.advance(UNTIL_MONDAY_MS - 1);
    expect(await user.balance()).toBe(10);
    suite.advance(1);
    expect(await Promise.all([1, 2, 3, 4].map(user.balance))).toEqual([20, 20, 20, 20]);
    expect(await ledgerOf(suite.server.pool, user.userId)).toEqual({ weekly_grant: 20 });
  });

  it('go from 3 to 23 after two Mondays and then stop at 30, in a pull with nothing else new', async () => {
    const { user, closed } = await userWithTrade(suite.server);
    for (let spent = 0; spent < 7; spent += 1) await user.analyze(closed.id);
    const { cursor, profile } = await user.pull();
    expect(profile.creditBalance).toBe(3);

    suite.advance(14 * DAY_MS);
    expect((await user.pull(cursor)).profile).toMatchObject({
      creditBalance: 23,
      creditsRefreshedAt: suite.now(),
    });
    suite.advance(7 * DAY_MS);
    expect(await user.balance()).toBe(30);
    expect(await ledgerOf(suite.server.pool, user.userId)).toEqual({ weekly_grant: 37, analysis: -7 });
  });

  it('are not owed later for a Monday that passed at the maximum', async () => {
    const { user, closed } = await userWithTrade(suite.server);
    suite.advance(70 * DAY_MS);
    await user.analyze(closed.id);
    expect(await user.balance()).toBe(29);
  });

  it('stay at 30 when a refund follows a grant', async () => {
    const { user, closed, revision } = await userWithTrade(suite.server);
    suite.advance(14 * DAY_MS + UNTIL_MONDAY_MS - 1);
    const release = suite.server.ai.hold();
    const analysis = user.analyze(closed.id);
    await until(async () => (await user.balance()) === 29);

    suite.advance(1);
    expect(await user.balance()).toBe(30);
    await user.push(remove(closed, revision));
    expect(await ledgerOf(suite.server.pool, user.userId)).toEqual({
      weekly_grant: 31,
      analysis: -1,
      refund: 0,
    });
    release();
    await analysis;
  });
});

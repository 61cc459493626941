import { randomUUID } from 'node:crypto';
import { HOUR_MS } from '@domain/time/zone';
import { deliver, unreachable } from '../../../test/support/device';
import { closedTrade, shown } from '../../../test/support/deviceCopy';
import { serverForDevices, watchRequests } from '../../../test/support/deviceServer';
import { newAddress, until } from '../../../test/support/serverClient';

const { device, server } = serverForDevices();

const saved = closedTrade();
const asked = () => ({ idempotencyKey: randomUUID(), timeZone: 'Europe/Paris' });

async function withUnsentTrade(clockOffsetMs = 0) {
  const phone = await device(newAddress(), clockOffsetMs);
  phone.network = unreachable;
  await phone.journal.commit({ save: [saved] });
  await phone.session.sync.syncNow();
  phone.network = deliver;
  return phone;
}

afterEach(() => server().ai.reset());

describe('an analysis', () => {
  test('pushes the trade first, and stores the result, its XP and the balance in the journal', async () => {
    const phone = await withUnsentTrade();

    const { score } = await phone.session.analyze(saved.id, asked());

    expect(phone.journal.snapshot()).toMatchObject({ entries: [{ score }], xp: 35, credits: { balance: 9 } });
  });

  test('is readable offline after a restart', async () => {
    const phone = await withUnsentTrade();
    const { score } = await phone.session.analyze(saved.id, asked());

    phone.setOnline(false);
    await phone.restart();
    await phone.journal.load();
    expect(phone.journal.analyses(saved.id)).toMatchObject([{ status: 'done', score }]);
  });

  test('with malformed output shows as failed, and the balance stays 10', async () => {
    const phone = await withUnsentTrade();
    server().ai.set({ mode: 'malformed' });

    await expect(phone.session.analyze(saved.id, asked())).rejects.toMatchObject({
      code: 'ai_invalid_output',
    });

    expect(phone.journal.analyses(saved.id)).toMatchObject([{ status: 'failed' }]);
    expect(phone.journal.snapshot()).toMatchObject({ xp: 20, credits: { balance: 10 } });
  });

  test("isn't asked for when the pending changes don't get through", async () => {
    const phone = await withUnsentTrade();
    const { urls } = watchRequests(phone, unreachable);

    await expect(phone.session.analyze(saved.id, asked())).rejects.toMatchObject({ code: 'unreachable' });

    expect(urls()).toEqual(['/sync/push']);
  });

  test('is not requested for a stale version when the server rejected the edit', async () => {
    const phone = await withUnsentTrade(HOUR_MS);
    const { legs } = closedTrade({}, phone.clock.now().toISOString());
    await phone.journal.commit({ save: [{ ...shown(phone, saved), legs }] });

    await expect(phone.session.analyze(saved.id, asked())).rejects.toMatchObject({ code: 'invalid_request' });

    expect(server().ai.requests).toEqual([]);
    expect(phone.journal.snapshot().credits?.balance).toBe(10);
  });

  test('whose reply was lost still arrives, and asking again with its key costs nothing', async () => {
    const phone = await withUnsentTrade();
    const options = asked();
    phone.network = (request) =>
      deliver(request).then((reply) => (request.url?.endsWith('/analyze') ? unreachable() : reply));
    await expect(phone.session.analyze(saved.id, options)).rejects.toMatchObject({ code: 'unreachable' });
    expect(phone.journal.analyses(saved.id)).toMatchObject([{ status: 'done' }]);

    phone.network = deliver;
    await phone.session.analyze(saved.id, options);

    expect(phone.journal.snapshot()).toMatchObject({ xp: 35, credits: { balance: 9 } });
  });

  test('reaches an app that was closed during it, by pull', async () => {
    const phone = await withUnsentTrade();
    server().ai.set({ mode: 'delay', delayMs: 200 });
    const inClosedApp = phone.session.analyze(saved.id, asked());
    await until(() => server().ai.requests.length > 0);

    await phone.restart();
    await inClosedApp;
    await phone.sync();

    expect(phone.journal.analyses(saved.id)).toMatchObject([{ status: 'done' }]);
  });

  test('goes with its trade when that is deleted, on every device, and its XP stays', async () => {
    const phone = await withUnsentTrade();
    await phone.session.analyze(saved.id, asked());
    const tablet = await device(phone.email);

    await phone.journal.commit({ remove: [saved] });
    await phone.journal.commit({ save: [saved] });

    for (const each of [phone, tablet]) {
      await each.sync();
      expect(each.journal.analyses(saved.id)).toEqual([]);
      expect(each.journal.snapshot()).toMatchObject({ entries: [{ score: null }], xp: 35 });
    }
  });
});

describe("a review's summary", () => {
  test('covers an unsent trade, costs 2 credits and replaces the one before', async () => {
    const phone = await withUnsentTrade();

    await phone.session.summarize('month', '2026-03-01', asked());
    const { summary } = await phone.session.summarize('month', '2026-03-01', asked());

    expect(phone.journal.snapshot()).toMatchObject({
      reviews: [{ period: 'month', periodStart: '2026-03-01', status: 'done', aiSummary: summary }],
      credits: { balance: 6 },
    });
  });

  test('is readable offline after a restart', async () => {
    const phone = await withUnsentTrade();
    const { summary } = await phone.session.summarize('month', '2026-03-01', asked());

    phone.setOnline(false);
    await phone.restart();
    await phone.journal.load();
    expect(phone.journal.snapshot().reviews).toMatchObject([{ aiSummary: summary }]);
  });
});

import { inspect } from 'node:util';
import { deliver, replyWith, unreachable } from '../../../test/support/device';
import { closedTrade, page, pulled } from '../../../test/support/deviceCopy';
import { notesOn, serverForDevices, watchRequests } from '../../../test/support/deviceServer';
import { until } from '../../../test/support/serverClient';

const { device } = serverForDevices();

describe('sync runs', () => {
  test('after a save, unasked', async () => {
    const phone = await device();
    await phone.journal.commit({ save: [closedTrade({ notes: 'Sent' })] });

    await until(() => phone.journal.snapshot().pendingCount === 0);

    expect(notesOn(await device(phone.email))).toEqual(['Sent']);
  });

  test('on reconnection and not before, and the trade then shows on a second device', async () => {
    const phone = await device();
    const tablet = await device(phone.email);
    const { requests } = watchRequests(phone);
    phone.setOnline(false);

    await phone.journal.commit({ save: [closedTrade({ notes: 'In the air' })] });
    await phone.clock.advance(60_000);
    expect(await phone.session.sync.syncNow()).toBe(false);
    expect(phone.session.sync.status().phase).toBe('offline');
    expect(requests).toEqual([]);

    phone.setOnline(true);
    await until(() => phone.session.sync.status().phase === 'idle');
    await tablet.clock.advance(15_000);

    for (const { journal } of [phone, tablet]) {
      expect(journal.snapshot()).toMatchObject({
        entries: [{ syncState: 'synced' }],
        xp: 20,
        pendingCount: 0,
      });
    }
  });

  test('every 15 s in the foreground, never in the background, and at once on return', async () => {
    const phone = await device();
    const { requests } = watchRequests(phone);

    await phone.clock.advance(45_000);
    phone.session.sync.setActive(false);
    await phone.clock.advance(3_600_000);
    expect(requests).toHaveLength(3);

    phone.session.sync.setActive(true);
    await until(() => phone.clock.waits().length > 0);
    expect(requests).toHaveLength(4);
  });

  test('one round at a time, and a save made during a round goes out in the next', async () => {
    const phone = await device();
    let release = () => {};
    const gate = new Promise<void>((resolve) => (release = resolve));
    const { urls } = watchRequests(phone, (request) => gate.then(() => deliver(request)));
    const first = phone.sync();
    await until(() => urls().length === 1);

    await phone.journal.commit({ save: [closedTrade()] });
    const others = [phone.sync(), phone.sync()];
    release();
    await Promise.all([first, ...others]);

    expect(urls()).toEqual(['/sync/pull', '/sync/push', '/sync/pull']);
  });

  test('without a change to the snapshot, or more than the time written, when nothing is new', async () => {
    const phone = await device();
    await phone.journal.commit({ save: [closedTrade()] });
    await phone.sync();
    await phone.sync();
    const [snapshot, bytes] = [phone.journal.snapshot(), phone.disk.bytesWritten];

    await phone.clock.advance(60_000);

    expect(phone.journal.snapshot()).toBe(snapshot);
    expect(phone.disk.bytesWritten - bytes).toBeLessThan(200);
  });
});

describe('a failed sync', () => {
  test('backs off from 1 s to 5 minutes, raises attempts and is reported', async () => {
    const phone = await device();
    phone.network = (request) => replyWith(request, 503, '');
    await phone.journal.changeSettings({ theme: 'adventurer' });
    await until(() => phone.session.sync.status().phase === 'failed');

    const seconds: number[] = [];
    while (seconds.length < 11) {
      const [wait = 0] = phone.clock.waits();
      seconds.push(wait / 1000);
      await phone.clock.advance(wait);
    }

    expect(seconds).toEqual([1, 2, 4, 8, 16, 32, 64, 128, 256, 300, 300]);
    expect([...phone.disk.values.values()].join()).toContain('"attempts":12');
    expect(phone.reports[0]).toMatchObject({ during: 'sync', error: { code: 'unavailable', status: 503 } });

    phone.network = deliver;
    await phone.clock.advance(300_000);
    expect(phone.journal.snapshot().pendingCount).toBe(0);
    expect(phone.clock.waits()).toEqual([15_000]);
  });

  test('starts its backoff afresh on reconnection', async () => {
    const phone = await device();
    phone.network = unreachable;
    await phone.clock.advance(600_000);

    phone.setOnline(false);
    phone.setOnline(true);
    await until(() => phone.clock.waits().length > 0);

    expect(phone.clock.waits()).toEqual([1000]);
  });

  test("doesn't wait for a request that hung when the connection went, nor report it", async () => {
    const phone = await device();
    const { requests } = watchRequests(
      phone,
      ({ signal }) =>
        new Promise((resolve) => signal?.addEventListener?.('abort', () => resolve(unreachable()))),
    );
    await phone.journal.commit({ save: [closedTrade()] });
    await until(() => requests.length === 1);

    phone.setOnline(false);
    phone.network = deliver;
    phone.setOnline(true);
    await until(() => phone.session.sync.status().phase === 'idle');

    expect(phone.journal.snapshot().pendingCount).toBe(0);
    expect(phone.reports).toEqual([]);
  });

  test('whose reply was lost is sent again without a conflict or doubled XP, also under a later edit', async () => {
    const phone = await device();
    const saved = closedTrade({ notes: 'First' });
    phone.network = (request) => deliver(request).then(unreachable);
    await phone.journal.commit({ save: [saved] });
    await phone.session.sync.syncNow();
    await phone.restart();

    phone.network = deliver;
    await phone.journal.commit({ save: [{ ...saved, notes: 'Second' }] });
    await phone.sync();

    const tablet = await device(phone.email);
    expect(notesOn(tablet)).toEqual(['Second']);
    expect(tablet.journal.snapshot()).toMatchObject({ conflicts: [], xp: 20 });
  });

  test('on a full disk keeps its place, and catches up once there is room', async () => {
    const phone = await device();
    const tablet = await device(phone.email);
    await phone.journal.commit({ save: [closedTrade({ notes: 'New' })] });
    await phone.sync();

    tablet.disk.refuses = (call) => call === 'write';
    expect(await tablet.session.sync.syncNow()).toBe(false);
    tablet.disk.refuses = () => false;
    await tablet.sync();

    expect(notesOn(tablet)).toEqual(['New']);
  });

  test('that has an unforeseen cause is reported without the value that caused it', async () => {
    const phone = await device();
    const mangled = JSON.stringify(page({ trades: [pulled(closedTrade())] })).replace('"55"', '"SECRET"');
    phone.network = (request) => replyWith(request, 200, mangled);

    expect(await phone.session.sync.syncNow()).toBe(false);

    expect(phone.reports).toMatchObject([{ during: 'sync', error: { message: 'Sync failed unexpectedly' } }]);
    expect(inspect(phone.reports, { depth: null })).not.toContain('SECRET');
  });
});

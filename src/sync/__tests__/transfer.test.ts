import { LIMITS } from '@domain/limits';
import { HOUR_MS, MINUTE_MS } from '@domain/time/zone';
import { deliver, replyWith, unreachable, type Device } from '../../../test/support/device';
import { closedTrade, openTrade, shown } from '../../../test/support/deviceCopy';
import { notesOn, serverForDevices, watchRequests } from '../../../test/support/deviceServer';
import { newAddress, until } from '../../../test/support/serverClient';
import type { SyncStatus } from '../types';

const { device, time } = serverForDevices();

const many = (count: number, notes = '') => Array.from({ length: count }, () => openTrade({ notes }));

function watchProgress({ session: { sync } }: Device) {
  const seen = new Set<SyncStatus['progress']>();
  sync.subscribe(() => sync.status().progress && seen.add(sync.status().progress));
  return seen;
}

describe('a long sync', () => {
  test('goes in pages with progress, and resumes after a kill, in both directions', async () => {
    const phone = await device();
    const tablet = await device(phone.email);
    const sending = watchProgress(phone);
    const cut = watchRequests(phone, (request) =>
      cut.requests.length > 2 ? unreachable() : deliver(request),
    );
    await phone.journal.commitMany({ save: many(1300) });
    await until(() => phone.session.sync.status().phase === 'failed');
    expect([...sending]).toEqual([0, 200, 400].map((done) => ({ direction: 'push', done, total: 1300 })));

    await phone.restart();
    const resumed = watchRequests(phone);
    await phone.sync();
    expect(resumed.pushes().flat()).toHaveLength(900);

    const fetching = watchProgress(tablet);
    const first = watchRequests(tablet, (request) =>
      first.requests.length > 1 ? unreachable() : deliver(request),
    );
    await tablet.session.sync.syncNow();
    expect([...fetching]).toEqual([{ direction: 'pull', done: 1000, total: 1300 }]);

    await tablet.restart();
    const rest = watchRequests(tablet);
    await tablet.sync();
    expect(rest.requests).toHaveLength(1);
    expect(tablet.journal.snapshot().entries).toHaveLength(1300);
    expect(tablet.session.sync.status().progress).toBeNull();
  });
});

describe('a push', () => {
  test('ends early rather than splitting a group', async () => {
    const phone = await device();
    const { pushes } = watchRequests(phone);
    phone.setOnline(false);
    await phone.journal.commitMany({ save: many(LIMITS.itemsPerPush - 1) });
    await phone.journal.commit({ remove: many(2) });

    phone.setOnline(true);
    await phone.sync();

    expect(pushes().map((items) => items.length)).toEqual([LIMITS.itemsPerPush - 1, 2]);
  });

  test('shrinks to fit a stricter proxy, and holds up only what can never fit', async () => {
    const phone = await device();
    const huge = openTrade({ notes: '株'.repeat(4000) });
    phone.network = (request) =>
      Buffer.byteLength(request.data ?? '') > 10_000
        ? replyWith(request, 413, 'Too large')
        : deliver(request);

    await phone.journal.commitMany({ save: [...many(20), huge, ...many(20)] });
    await phone.sync();

    expect(phone.journal.snapshot().pendingCount).toBe(1);
    expect(phone.journal.entry(huge.id)?.rejection).toBe('Too large for the server');
  });
});

describe('a trade that the server rejects', () => {
  async function withFastClock() {
    const phone = await device(newAddress(), HOUR_MS);
    const early = closedTrade({ notes: 'Early' }, phone.clock.now().toISOString());
    await phone.journal.commit({ save: [early] });
    await phone.sync();
    return { phone, early };
  }

  test('shows its reason and holds up no other', async () => {
    const { phone, early } = await withFastClock();

    await phone.journal.commit({ save: [closedTrade({ notes: 'Fine' })] });
    await phone.sync();

    expect(phone.journal.entry(early.id)?.rejection).toBe("The time can't be in the future");
    expect(notesOn(await device(phone.email))).toEqual(['Fine']);
  });

  test('is tried again every five minutes, and gets through once it is valid', async () => {
    const { phone, early } = await withFastClock();
    const { pushes } = watchRequests(phone);

    await phone.clock.advance(11 * MINUTE_MS);
    expect(pushes()).toHaveLength(2);

    time.ms += HOUR_MS;
    await phone.clock.advance(15_000);
    expect(phone.journal.entry(early.id)).toMatchObject({ syncState: 'synced', rejection: null });
  });

  test('is replaced at once by a save that mends it, with no conflict', async () => {
    const { phone, early } = await withFastClock();

    await phone.journal.commit({
      save: [{ ...shown(phone, early), notes: 'Mended', legs: closedTrade().legs }],
    });
    await until(() => phone.journal.snapshot().pendingCount === 0);

    const tablet = await device(phone.email);
    expect(notesOn(tablet)).toEqual(['Mended']);
    expect(tablet.journal.snapshot().conflicts).toEqual([]);
  });

  test('stops holding anything up when it is deleted', async () => {
    const { phone, early } = await withFastClock();

    await phone.journal.commit({ remove: [shown(phone, early)] });
    await phone.sync();

    expect(phone.journal.snapshot()).toMatchObject({ entries: [], conflicts: [], pendingCount: 0 });
  });
});

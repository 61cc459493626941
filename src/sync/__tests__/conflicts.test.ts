import { DAY_MS } from '@domain/time/zone';
import type { Trade } from '@domain/trades/schema';
import type { Device } from '../../../test/support/device';
import { shown } from '../../../test/support/deviceCopy';
import { notesOn, serverForDevices } from '../../../test/support/deviceServer';
import { newAddress } from '../../../test/support/serverClient';
import { close, leg, open, trade } from '../../../test/support/trades';

const { device } = serverForDevices();

const original = trade([leg('buy stock', open(100, 50, { sourceKey: 'buy' }))], { notes: 'Original' });

type Act = (on: Device) => Promise<unknown>;
const edit =
  (notes: string, more: Partial<Trade> = {}): Act =>
  (on) =>
    on.journal.commit({ save: [{ ...shown(on, original), notes, ...more }] });
const remove: Act = (on) => on.journal.commit({ remove: [shown(on, original)] });

async function syncAll(...devices: Device[]): Promise<void> {
  for (const each of [...devices, ...devices]) {
    each.setOnline(true);
    await each.sync();
    each.setOnline(false);
  }
}

/** Both hold the original, and are offline except during `syncAll`. */
async function twoDevices(clockOffsetMs = 0) {
  const phone = await device(newAddress(), clockOffsetMs);
  const tablet = await device(phone.email, -clockOffsetMs);
  await phone.journal.commit({ save: [original] });
  await syncAll(phone, tablet);
  return { phone, tablet };
}

async function inConflict(earlier: Act, later: Act) {
  const { phone, tablet } = await twoDevices();
  await earlier(phone);
  await later(tablet);
  await syncAll(tablet, phone);
  return { phone, tablet, id: phone.journal.snapshot().conflicts[0]?.id ?? '' };
}

function conflictsOn({ journal }: Device): string[][] {
  return journal
    .snapshot()
    .conflicts.map(({ current, other }) =>
      [current, other].map((each) => (each.deleted ? 'deleted' : each.trade.notes)),
    );
}

describe('edits made apart', () => {
  test('leave the newest showing and the other kept, flagged on both devices', async () => {
    const { phone, tablet } = await inConflict(edit('Older'), edit('Newer'));
    for (const each of [phone, tablet]) {
      expect(conflictsOn(each)).toEqual([['Newer', 'Older']]);
      expect(each.journal.entry(original.id)?.syncState).toBe('conflict');
    }
  });

  test('are no conflict when they say the same', async () => {
    const { phone, tablet } = await inConflict(edit('Same'), edit('Same'));
    await edit('Next')(tablet);
    await syncAll(tablet, phone);
    expect([notesOn(phone), conflictsOn(phone)]).toEqual([['Next'], []]);
  });

  test.each([
    ['an edit and a newer edit', 'current', ['Newer'], edit('Older'), edit('Newer')],
    ['an edit and a newer edit', 'other', ['Older'], edit('Older'), edit('Newer')],
    ['an edit and a newer edit', 'both', ['Newer', 'Older'], edit('Older'), edit('Newer')],
    ['an edit and a newer delete', 'current', [], edit('Older'), remove],
    ['an edit and a newer delete', 'other', ['Older'], edit('Older'), remove],
    ['an edit and a newer delete', 'both', ['Older'], edit('Older'), remove],
    ['a delete and a newer edit', 'current', ['Newer'], remove, edit('Newer')],
    ['a delete and a newer edit', 'other', [], remove, edit('Newer')],
    ['a delete and a newer edit', 'both', ['Newer'], remove, edit('Newer')],
  ] as const)('%s, settled offline by keeping %s, leave %j', async (_name, keep, left, earlier, later) => {
    const { phone, tablet, id } = await inConflict(earlier, later);
    expect(conflictsOn(phone)).toHaveLength(1);

    await Promise.all([phone.journal.settleConflict(id, keep), phone.journal.settleConflict(id, keep)]);
    expect([notesOn(phone), conflictsOn(phone)]).toEqual([left, []]);
    expect(phone.journal.snapshot().pendingCount).toBe(1);

    await phone.restart();
    await syncAll(phone, tablet);
    for (const each of [phone, tablet]) {
      expect([notesOn(each), conflictsOn(each)]).toEqual([left, []]);
      expect(each.journal.snapshot()).toMatchObject({ xp: 10, pendingCount: 0 });
    }
  });

  test('kept as both on two devices make one copy, which shares no source key with the first', async () => {
    const sold = leg('buy stock', open(100, 50, { sourceKey: 'buy' }), close(100, 55, { sourceKey: 'sale' }));
    const { phone, tablet, id } = await inConflict(edit('Older', { legs: [sold] }), edit('Newer'));

    for (const each of [phone, tablet]) await each.journal.settleConflict(id, 'both');
    await syncAll(phone, tablet);

    const fills = tablet.journal
      .versions()
      .flatMap((each) => each.trade.legs.flatMap(({ executions }) => executions));
    expect([notesOn(tablet), conflictsOn(tablet)]).toEqual([['Newer', 'Older'], []]);
    expect(fills.map(({ sourceKey }) => sourceKey).sort()).toEqual(['buy', 'sale', undefined]);
  });
});

describe('edits made one after another', () => {
  test('are never a conflict, even on clocks two days apart', async () => {
    const { phone, tablet } = await twoDevices(DAY_MS);
    for (const [index, each] of [tablet, phone, tablet, tablet, phone, tablet].entries()) {
      await edit('Draft')(each);
      await edit(`Edit ${index}`)(each);
      await syncAll(phone, tablet);
    }
    expect([notesOn(phone), conflictsOn(phone)]).toEqual([['Edit 5'], []]);
  });

  test.each([
    ['an edit', edit('Mistake')],
    ['a delete', remove],
  ])('include undoing %s that has already synced', async (_name, act) => {
    const { phone, tablet } = await twoDevices(DAY_MS);
    for (const each of [phone, tablet]) {
      const before = shown(each, original);
      await act(each);
      await syncAll(each);
      await each.journal.commit({ save: [before] });
      await syncAll(phone, tablet);
    }
    expect([notesOn(phone), conflictsOn(phone)]).toEqual([['Original'], []]);
  });

  test('include importing a trade afresh after another device undid its import', async () => {
    const { phone, tablet } = await twoDevices();
    await remove(phone);
    await syncAll(phone, tablet);

    await tablet.journal.commitMany({ save: [original] });
    await syncAll(tablet, phone);

    expect([notesOn(phone), conflictsOn(phone)]).toEqual([['Original'], []]);
  });
});

describe.each([
  ['Theirs', edit('Theirs')],
  ['deleted', remove],
])('a pull that changes a trade (to "%s") under its form', (theirs, act) => {
  test.each([
    ['the form is saved', async () => {}],
    ['its draft is saved after a restart', (phone: Device) => phone.restart()],
  ])('is kept as a conflict when %s', async (_name, meanwhile) => {
    const phone = await device(newAddress(), 5000);
    phone.setOnline(false);
    await phone.journal.commit({ save: [original] });
    const form = shown(phone, original);
    await syncAll(phone);
    const tablet = await device(phone.email);
    await act(tablet);
    await syncAll(tablet, phone);

    await meanwhile(phone);
    await phone.journal.commit({ save: [{ ...form, notes: 'Mine' }] });
    await syncAll(phone);

    expect(conflictsOn(phone)).toEqual([['Mine', theirs]]);
  });
});

import fc from 'fast-check';
import type { Trade } from '@domain/trades/schema';
import { closedTrade, shown } from '../../../test/support/deviceCopy';
import { serverForDevices } from '../../../test/support/deviceServer';
import { createMaximalTrade } from '../../../test/support/serverClient';

const { device } = serverForDevices();

/** Saves `trades` on one device, and returns them as a second device receives them. */
async function syncToSecondDevice(trades: Trade[]) {
  const phone = await device();
  for (const trade of trades) await phone.journal.commit({ save: [trade] });
  await phone.sync();
  expect(phone.journal.snapshot().pendingCount).toBe(0);

  const tablet = await device(phone.email);
  return trades.map((trade) => shown(tablet, trade));
}

describe('the outbox drains', () => {
  test.each([
    ['NUL', 'a\0b', 'a\ufffdb'],
    ['an unpaired surrogate', 'cut \ud83d', 'cut \ufffd'],
    ['SQL', "'); DROP TABLE trades; --", "'); DROP TABLE trades; --"],
    ['HTML', '<script>alert(1)</script>', '<script>alert(1)</script>'],
  ])('with %s in the notes', async (_description, notes, expected) => {
    expect(await syncToSecondDevice([{ ...closedTrade(), notes }])).toMatchObject([{ notes: expected }]);
  });

  test('with arbitrary Unicode in the notes', async () => {
    const texts = fc.sample(fc.string({ unit: 'binary', maxLength: 200, size: 'max' }), {
      seed: 1,
      numRuns: 40,
    });
    const trades = texts.map((text) => closedTrade({ notes: text }));

    const received = await syncToSecondDevice(trades);

    expect(received.map(({ notes }) => notes)).toEqual(trades.map(({ notes }) => notes));
  });

  test('with a trade at every validation limit', async () => {
    const trade = createMaximalTrade();
    expect(await syncToSecondDevice([trade])).toEqual([{ ...trade, updatedAt: expect.any(String) }]);
  });
});

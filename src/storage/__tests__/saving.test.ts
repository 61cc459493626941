import { amountText } from '@domain/money/decimal';
import { streaksOf } from '@domain/progress/streak';
import { DAY_MS, namedZone } from '@domain/time/zone';
import {
  answerAll,
  closedTrade,
  openCopy,
  openTrade,
  page,
  pulled,
  restarted,
  shown,
  stateOf,
} from '../../../test/support/deviceCopy';
import { close, leg, open, trade } from '../../../test/support/trades';
import { InvalidChangeError } from '../invalidChangeError';

const reasons = (events: readonly { reason: string }[]) => events.map(({ reason }) => reason);

describe('saving a trade', () => {
  test('a closed trade shows its P&L as pending, earns 20 XP and counts as one change', async () => {
    const copy = await openCopy();
    const saved = closedTrade();

    const earned = await copy.journal.commit({ save: [saved] });

    expect(reasons(earned)).toEqual(['log_trade', 'close_trade']);
    expect(amountText(copy.journal.entry(saved.id)?.result.pnl ?? 0n)).toBe('498');
    expect(copy.journal.snapshot()).toMatchObject({
      entries: [{ syncState: 'pending', rejection: null }],
      xp: 20,
      journalDays: ['2026-04-15'],
      pendingCount: 1,
    });
    expect(copy.outbox().map(({ entity }) => entity)).toEqual(['trade', 'xpEvent', 'xpEvent', 'journalDay']);
    expect(stateOf(await restarted(copy))).toEqual(stateOf(copy));
  });

  test('logging and closing each earn XP once, however often the trade is reopened or restored', async () => {
    const { journal } = await openCopy();
    const opened = openTrade();
    const closed = closedTrade({ id: opened.id });

    expect(reasons(await journal.commit({ save: [opened] }))).toEqual(['log_trade']);
    expect(reasons(await journal.commit({ save: [closed] }))).toEqual(['close_trade']);
    await journal.commit({ save: [opened] });
    await journal.commit({ remove: [opened] });
    await journal.commit({ save: [closed] });

    expect(journal.snapshot().xp).toBe(20);
  });

  test('editing an imported trade earns no XP but counts for the streak', async () => {
    const { journal } = await openCopy();
    await journal.commit({ save: [closedTrade({ origin: 'import' })] });
    expect(journal.snapshot()).toMatchObject({ xp: 0, journalDays: ['2026-04-15'] });
  });

  test('the seventh day in a row earns the bonus once', async () => {
    const { journal, time } = await openCopy();
    const bonusDays: number[] = [];
    for (let day = 1; day <= 8; day++, time.ms += DAY_MS) {
      for (const saved of [openTrade(), openTrade()]) {
        if (reasons(await journal.commit({ save: [saved] })).includes('streak_bonus')) bonusDays.push(day);
      }
    }
    expect(bonusDays).toEqual([7]);
    expect(streaksOf(journal.snapshot().journalDays, '2026-04-22').current).toBe(8);
  });

  test.each([
    ['Close exceeds open quantity', trade([leg('buy stock', open(100, 10), close(150, 11))])],
    ["The time can't be in the future", closedTrade({}, '2026-04-16T00:00:00Z')],
    ['Enter a ticker', { ...openTrade(), ticker: '' }],
  ])('nothing of a change is stored when part of it fails with "%s"', async (message, invalid) => {
    const copy = await openCopy();
    const save = [openTrade(), invalid];

    await expect(copy.journal.commit({ save })).rejects.toEqual(new InvalidChangeError(message));
    await expect(copy.journal.commitMany({ save })).rejects.toEqual(new InvalidChangeError(message));

    expect(stateOf(await restarted(copy))).toMatchObject({ versions: [], outbox: [], xp: 0 });
  });

  test('a change that names a trade twice, or is too large for one push, is refused', async () => {
    const { journal } = await openCopy();
    const twice = openTrade();
    const save = Array.from({ length: 201 }, () => openTrade());

    await expect(journal.commit({ save: [twice], remove: [twice] })).rejects.toThrow(InvalidChangeError);
    await expect(journal.commit({ save })).rejects.toThrow(InvalidChangeError);
  });

  test("a device whose clock is behind can still edit another device's newest trade", async () => {
    const copy = await openCopy();
    const ahead = closedTrade({}, '2026-04-16T09:00:00Z');
    await copy.replica.applyPage(page({ trades: [pulled(ahead)] }));

    await copy.journal.commit({ save: [{ ...ahead, notes: 'Edited' }] });

    expect(shown(copy, ahead).notes).toBe('Edited');
  });

  test('NUL and half an emoji are replaced before they reach the outbox', async () => {
    const copy = await openCopy();
    await copy.journal.commit({ save: [{ ...openTrade(), notes: 'a\0b\ud83d\nc 🙂' }] });
    expect((await restarted(copy)).outbox()[0]?.payload).toMatchObject({ notes: 'a\ufffdb\ufffd\nc 🙂' });
  });

  test('a deleted trade keeps its content and XP, and saving it again restores it', async () => {
    const { journal } = await openCopy();
    const saved = closedTrade();
    await journal.commit({ save: [saved] });

    await journal.commit({ remove: [saved] });
    expect(journal.snapshot()).toMatchObject({ entries: [], xp: 20 });
    expect(journal.versions()).toMatchObject([{ deleted: true, trade: { legs: saved.legs } }]);

    await journal.commit({ save: [saved] });
    expect(journal.snapshot().entries).toHaveLength(1);
  });

  test('saves made at the same moment are all kept, in the order given', async () => {
    const copy = await openCopy();
    const saved = openTrade();
    await Promise.all(['a', 'b', 'c'].map((notes) => copy.journal.commit({ save: [{ ...saved, notes }] })));

    const [first, second, third] = copy.outbox().filter((item) => item.entity === 'trade');
    expect([first, second, third].map((item) => item?.baseRevision)).toEqual([null, first?.id, second?.id]);
    expect(shown(copy, saved).notes).toBe('c');
  });

  test('an import queues each trade by itself, with progress and no XP', async () => {
    const copy = await openCopy();
    const onProgress = jest.fn();

    await copy.journal.commitMany({ save: Array.from({ length: 250 }, () => closedTrade()) }, onProgress);

    expect(onProgress).toHaveBeenLastCalledWith(250, 250);
    expect(copy.journal.snapshot()).toMatchObject({ xp: 0, journalDays: [], pendingCount: 250 });
    expect(copy.outbox().filter(({ group }) => group)).toEqual([]);
  });
});

describe('the snapshot', () => {
  test('a save leaves every part and entry that it did not change as it was', async () => {
    const copy = await openCopy();
    const [edited, untouched] = [closedTrade(), closedTrade()];
    await copy.journal.commit({ save: [edited, untouched] });
    const before = copy.journal.snapshot();
    const [entry, xpEvents] = [copy.journal.entry(untouched.id), copy.journal.xpEvents()];

    await copy.journal.commit({ save: [{ ...edited, notes: 'Edited' }] });

    const after = copy.journal.snapshot();
    const changed = Object.entries(before).filter(([part, value]) => after[part as 'xp'] !== value);
    expect(changed.map(([part]) => part)).toEqual(['entries', 'pendingCount']);
    expect(after.entries).toContain(entry);
    expect(copy.journal.xpEvents()).toBe(xpEvents);
  });

  test('a new time zone moves trades to their new local days', async () => {
    const { journal } = await openCopy();
    await journal.commit({ save: [closedTrade({}, '2026-04-12T22:30:00Z')] });
    expect(journal.snapshot().entries).toMatchObject([{ day: '2026-04-12' }]);

    journal.setZone(namedZone('Europe/Paris'));

    expect(journal.snapshot().entries).toMatchObject([{ day: '2026-04-13', syncState: 'pending' }]);
  });
});

describe('settings, reviews and local values', () => {
  test('a change of settings sends only what changed, and no pull undoes it while it is pending', async () => {
    const copy = await openCopy();
    await copy.journal.changeSettings({ theme: 'adventurer' });
    await copy.replica.applyPage(page({ profile: { ...page().profile, currencySymbol: '€' } }));

    const expected = { theme: 'adventurer', currencySymbol: '€', contactEmail: null };
    expect(copy.outbox()[0]?.payload).toEqual({ theme: 'adventurer', updatedAt: expect.any(String) });
    expect(copy.journal.snapshot().settings).toEqual(expected);

    await answerAll(copy);
    expect(copy.journal.snapshot()).toMatchObject({ settings: expected, pendingCount: 0 });
  });

  test('an invalid contact address is refused', async () => {
    const { journal } = await openCopy();
    await expect(journal.changeSettings({ contactEmail: 'nobody' })).rejects.toThrow('valid e-mail address');
  });

  test('reading a review earns 5 XP once', async () => {
    const { journal } = await openCopy();
    expect(await journal.markReviewRead('week', '2026-04-06')).toMatchObject([{ amount: 5 }]);
    expect(await journal.markReviewRead('week', '2026-04-06')).toEqual([]);
  });

  test('a local value survives a restart, is never queued, and null removes it', async () => {
    const first = await openCopy();
    await first.journal.writeLocal('draft', { ticker: 'KO' });

    const { journal, outbox } = await restarted(first);
    expect(await journal.readLocal('draft')).toEqual({ ticker: 'KO' });
    expect(outbox()).toEqual([]);

    await journal.writeLocal('draft', null);
    expect(await journal.readLocal('draft')).toBeNull();
  });
});

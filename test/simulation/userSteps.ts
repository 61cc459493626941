import { InvalidChangeError } from '@/storage/invalidChangeError';
import { StorageError } from '@/storage/storageError';
import type { TradeVersion } from '@/storage/types';
import { LIMITS } from '@domain/limits';
import { THEME_NAMES } from '@domain/settings';
import type { Execution, Trade } from '@domain/trades/schema';
import { close, leg, open, trade } from '../support/trades';
import type { Trader, Version, World } from './world';

export type Step = (world: World, trader: Trader) => Promise<void> | void;

interface Intent extends TradeVersion {
  isDraft?: boolean;
}

const LONG_AGO = '2026-03-02T15:00:00.000Z';

export const logTrade: Step = (world, trader) => {
  const { random } = world;
  // On a clock that is a day ahead, "now" is a fill that the server refuses until tomorrow.
  const executedAt = random.next() < 0.5 ? LONG_AGO : trader.device.clock.now().toISOString();
  const legs = [{ ...leg('buy stock', open(10, 50, { id: random.id(), executedAt })), id: random.id() }];
  return save(world, trader, [{ trade: trade(legs, { id: random.id() }), deleted: false }]);
};

/** Edits a trade, or restores a deleted one. */
export const editTrade: Step = async (world, trader) => {
  const version = pickVersion(world, trader);
  if (version) await save(world, trader, [{ trade: altered(world, version.trade), deleted: false }]);
};

export const deleteTrade: Step = async (world, trader) => {
  const version = pickVersion(world, trader);
  if (version && !version.deleted) await save(world, trader, [{ ...version, deleted: true }]);
};

/** One change to two trades, as a merge is. */
export const mergeTrades: Step = async (world, trader) => {
  const [kept, absorbed] = [pickVersion(world, trader), pickVersion(world, trader)];
  if (!kept || !absorbed || kept.trade.id === absorbed.trade.id || absorbed.deleted) return;
  await save(world, trader, [
    { ...kept, deleted: false },
    { ...absorbed, deleted: true },
  ]);
};

/** Opens a form, or saves the one that has been open while other things happened. */
export const openOrSaveForm: Step = async (world, trader) => {
  const { form } = trader;
  const version = pickVersion(world, trader);
  trader.form = !form && version && !version.deleted ? { trade: version.trade, isDraft: false } : null;
  if (form) await save(world, trader, [{ ...form, deleted: false }]);
};

export const settleConflict: Step = async ({ random, history, count }, trader) => {
  const { journal } = trader.device;
  if (journal.snapshot().conflicts.length === 0) return;
  const { id, current, other } = random.pick(journal.snapshot().conflicts);
  const keep = random.pick(['current', 'other', 'both'] as const);
  if ((await confirmed(journal.settleConflict(id, keep))) === null) return;

  count('conflicts settled');
  if (keep === 'current' || (keep === 'both' && other.deleted)) {
    history.discarded.add(other.trade.notes);
    return;
  }
  if (keep === 'other' || current.deleted) history.discarded.add(current.trade.notes);
  const chosen = history.versions.get(other.trade.notes);
  if (chosen) Object.assign(chosen, { mayRecur: true, authors: chosen.authors.add(trader) });
};

export const changeTheme: Step = async ({ random }, { device }) => {
  await confirmed(device.journal.changeSettings({ theme: random.pick(THEME_NAMES) }));
};

async function save(world: World, trader: Trader, intents: Intent[]): Promise<void> {
  const { history } = world;
  const { journal, clock } = trader.device;
  const marked = intents.map((intent, index) => ({
    ...intent,
    version: describe(world, trader, intent, intents.length > 1),
    trade: { ...intent.trade, notes: `v${history.versions.size + index}` },
  }));
  const tradesThatAre = (deleted: boolean) =>
    marked.flatMap((each) => (each.deleted === deleted ? each.trade : []));

  const earned = await confirmed(journal.commit({ save: tradesThatAre(false), remove: tradesThatAre(true) }));
  if (!earned) return;
  world.count('confirmed saves');
  for (const each of marked) history.versions.set(each.trade.notes, each.version);
  for (const { reason, cause } of earned) history.xpCauses.add(`${reason} ${cause}`);
  if (tradesThatAre(false).length > 0)
    history.days.add(journal.snapshot().zone.dayOf(clock.now().toISOString()));
}

function describe({ history, time }: World, trader: Trader, intent: Intent, isInGroup: boolean): Version {
  const { id, notes, legs } = intent.trade;
  const shownNow = trader.device.journal.versions().find((each) => each.trade.id === id)?.trade.notes ?? '';
  const isFuture = ({ executedAt }: Execution) => Date.parse(executedAt) > time.ms + LIMITS.clockSkewMs;
  return {
    tradeId: id,
    deleted: intent.deleted,
    editOf: notes,
    alsoReplaces: history.versions.get(shownNow)?.authors.has(trader) ? shownNow : '',
    mayClashWithBase: isInGroup || !!intent.isDraft,
    authors: new Set([trader]),
    mayRecur: legs.some(({ executions }) => executions.some(isFuture)),
  };
}

/** Closes or reopens it, moves its fills into the past, or leaves its legs alone. */
function altered({ random }: World, before: Trade): Trade {
  const change = random.pick<(fills: Execution[]) => Execution[]>([
    (fills) => fills,
    (fills) => fills.map((fill) => ({ ...fill, executedAt: LONG_AGO })),
    (fills) => fills.slice(0, 1),
    (fills) =>
      fills
        .slice(0, 1)
        .flatMap((fill) => [fill, { ...close(10, 55, { id: random.id() }), executedAt: fill.executedAt }]),
  ]);
  return { ...before, legs: before.legs.map((each) => ({ ...each, executions: change(each.executions) })) };
}

function pickVersion({ random }: World, { device }: Trader): TradeVersion | undefined {
  return random.pick(device.journal.versions().sort((a, b) => a.trade.id.localeCompare(b.trade.id)));
}

/** Null when the app told its user that the change wasn't saved, or was killed before it could say. */
function confirmed<Result>(write: Promise<Result>): Promise<Result | null> {
  return write.catch((error: unknown) => {
    if (error instanceof StorageError || error instanceof InvalidChangeError) return null;
    throw error;
  });
}

import { LIMITS } from '@domain/limits';
import type { ReceivedItem } from '@domain/sync/contract';
import { deviceZone } from '@domain/time/zone';
import { newestFirst, toEntry, type Entry } from '@domain/trades/entry';
import { clientFor, item, save } from '../test/support/serverClient';
import type { DevApi } from './api/start';
import { createDemoJournal } from './demo/journal';
import { TEST_LOGINS } from './testLogins';

const ANALYZED_TRADE_COUNT = 3;

/** Fills the demo login through the HTTP API, unless it already has trades. */
export async function seedDemoAccount(api: DevApi, email = TEST_LOGINS.demo): Promise<void> {
  const client = clientFor(api.url, await api.signIn(email));
  const { trades: existingTrades } = await client.pull();
  if (existingTrades.length > 0) return;

  const zone = deviceZone();
  const entries = createDemoJournal(new Date()).map((trade) => toEntry(trade, zone));
  const items = entries.flatMap(createPushItems);
  for (let offset = 0; offset < items.length; offset += LIMITS.itemsPerPush) {
    const results = await client.push(...items.slice(offset, offset + LIMITS.itemsPerPush));
    const rejection = results.find(({ status }) => status === 'rejected');
    if (rejection)
      throw new Error(`POST /sync/push rejected demo item ${rejection.id}: ${rejection.message}`);
  }

  // A real model may charge for each request, so only the stand-in is called unasked.
  if (process.env.AI_BASE_URL) return;
  const closedEntries = entries.filter(({ result }) => result.closed).sort(newestFirst);
  for (const { trade } of closedEntries.slice(0, ANALYZED_TRADE_COUNT)) await client.analyze(trade.id);
}

/** The items that a device would have pushed when the trade was opened and closed. */
function createPushItems({ trade, result }: Entry): ReceivedItem[] {
  const createProgressItems = (reason: 'log_trade' | 'close_trade', createdAt: string) => [
    item('xpEvent', 'upsert', trade.id, { reason, cause: trade.id, createdAt }),
    item('journalDay', 'upsert', deviceZone().dayOf(createdAt)),
  ];
  return [
    save(trade),
    ...createProgressItems('log_trade', result.opened.executedAt),
    ...(result.closed ? createProgressItems('close_trade', result.closed.executedAt) : []),
  ];
}

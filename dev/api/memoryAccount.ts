import { analysisPrompt } from '@domain/ai/analysisPrompt';
import { summaryPrompt } from '@domain/ai/summaryPrompt';
import { balanceAt, CREDIT_COSTS, WEEKLY_GRANT, type CreditUse } from '@domain/credits';
import { derivedId } from '@domain/ids';
import { streaksOf } from '@domain/progress/streak';
import { levelOf, xpEventFor } from '@domain/progress/xp';
import { DEFAULT_SETTINGS } from '@domain/settings';
import type {
  Analysis,
  AnalyzeReply,
  ErrorCode,
  Profile,
  PullPage,
  PushResult,
  ReceivedItem,
  Review,
  SummaryReply,
} from '@domain/sync/contract';
import { foldPush } from '@domain/sync/fold';
import { readItem } from '@domain/sync/readItem';
import { emptyRows } from '@domain/sync/rows';
import { periodAround, periodBefore, withinDays } from '@domain/time/periods';
import type { Day, Instant, Zone } from '@domain/time/zone';
import { newestFirst, toEntry } from '@domain/trades/entry';
import { executionsHash } from '@domain/trades/fingerprint';
import { derivedFields } from '@domain/trades/result';
import { cannedCritique, cannedSummary, STAND_IN_MODEL as model } from './cannedAnswers';

export type MemoryAccount = ReturnType<typeof createMemoryAccount>;

const NO_CRITIQUE = { score: null, strengths: [], weaknesses: [], suggestions: [], model: null };

/** One user's rows in memory, changed by the same rules as the server's. A refusal is its error code. */
export function createMemoryAccount(id: string, clock: () => Date) {
  const createdAt = clock().toISOString();
  const rows = emptyRows({ values: DEFAULT_SETTINGS, changedAt: {} });
  const analyses = new Map<string, Analysis>();
  const reviews = new Map<string, Review>();
  const stamps = new Map<unknown, Instant>();
  let credits = { balance: WEEKLY_GRANT, refreshedAt: createdAt };
  let cursor = createdAt;

  function tick(): void {
    cursor = new Date(Math.max(Date.parse(cursor) + 1, clock().getTime())).toISOString();
  }

  function write<Row>(table: Map<string, Row>, changed: Iterable<[string, Row]>): void {
    for (const [key, row] of changed) {
      table.set(key, row);
      stamps.set(row, cursor);
    }
  }

  function push(items: readonly ReceivedItem[]): PushResult[] {
    tick();
    const checked = items.map((item) => readItem(item, clock().toISOString()));
    const { results, changed, deletedTradeIds } = foldPush(rows, checked, cursor);
    write(rows.trades, changed.trades);
    write(rows.conflicts, changed.conflicts);
    write(rows.xpEvents, changed.xpEvents);
    write(rows.receipts, changed.receipts);
    for (const day of changed.journalDays) {
      rows.journalDays.add(day);
      stamps.set(day, cursor);
    }
    rows.settings = changed.settings;
    for (const [key, { tradeId }] of analyses) if (deletedTradeIds.includes(tradeId)) analyses.delete(key);
    return results;
  }

  function pull(since: Instant = ''): PullPage {
    const fresh = <Row>(table: { values(): Iterable<Row> }) =>
      [...table.values()].filter((row) => (stamps.get(row) ?? '') > since);
    return {
      trades: fresh(rows.trades).map(({ trade, aliases, ...state }) => ({
        ...trade,
        ...derivedFields(trade),
        ...state,
      })),
      analyses: fresh(analyses),
      reviews: fresh(reviews),
      xpEvents: fresh(rows.xpEvents),
      conflicts: fresh(rows.conflicts).filter(({ version }) => since || version),
      journalDays: fresh(rows.journalDays),
      profile: profile(),
      cursor,
      hasMore: false,
      remainingTrades: 0,
    };
  }

  function profile(): Profile {
    const now = clock().toISOString();
    const xp = [...rows.xpEvents.values()].reduce((total, { amount }) => total + amount, 0);
    const { current, longest } = streaksOf(rows.journalDays, now.slice(0, 10));
    return {
      ...rows.settings.values,
      id,
      createdAt,
      xp,
      level: levelOf(xp).level,
      currentStreak: current,
      longestStreak: longest,
      lastJournalDate: [...rows.journalDays].sort().at(-1) ?? null,
      creditBalance: balance(),
      creditsRefreshedAt: now,
    };
  }

  const balance = () => balanceAt(credits, clock());

  function setBalance(next: number): number {
    credits = { balance: next, refreshedAt: clock().toISOString() };
    return next;
  }

  const spend = (use: CreditUse) => setBalance(balance() - CREDIT_COSTS[use]);

  const journalIn = (zone: Zone) =>
    [...rows.trades.values()]
      .flatMap(({ trade, deleted }) => (deleted ? [] : toEntry(trade, zone)))
      .sort(newestFirst);

  function analyze(tradeId: string, zone: Zone, failure: ErrorCode | null): AnalyzeReply | ErrorCode {
    const journal = journalIn(zone);
    const entry = journal.find(({ trade }) => trade.id === tradeId);
    if (!entry) return 'not_found';
    if (!entry.result.closed) return 'trade_open';
    if (balance() < CREDIT_COSTS.analysis) return 'insufficient_credits';

    tick();
    const key = derivedId('analysis', id, cursor);
    const row = { id: key, tradeId, executionsHash: executionsHash(entry.trade), createdAt: cursor };
    if (failure) {
      write(analyses, [[key, { ...row, ...NO_CRITIQUE, status: 'failed' }]]);
      return failure;
    }
    const answer = { ...cannedCritique(analysisPrompt(entry, journal, zone)), model };
    const event = xpEventFor('analysis', key, cursor);
    write(analyses, [[key, { ...row, ...answer, status: 'done' }]]);
    write(rows.xpEvents, [[event.id, event]]);
    return { id: key, ...answer, balance: spend('analysis') };
  }

  function summarize(
    period: Review['period'],
    start: Day,
    zone: Zone,
    failure: ErrorCode | null,
  ): SummaryReply | ErrorCode {
    const journal = journalIn(zone).filter(({ result }) => result.closed);
    const range = periodAround(period, start);
    const entries = withinDays(journal, range);
    if (entries.length === 0) return 'empty_period';
    if (balance() < CREDIT_COSTS.review_summary) return 'insufficient_credits';

    tick();
    const key = derivedId('review', period, start);
    const row = { id: key, period, periodStart: start, aiSummary: null, model: null, createdAt: cursor };
    if (failure) {
      write(reviews, [[key, { ...(reviews.get(key) ?? row), status: 'failed' }]]);
      return failure;
    }
    const previous = withinDays(journal, periodBefore(period, range));
    const { summary } = cannedSummary(
      summaryPrompt({ period, range, zone, entries, previous, journal, weaknesses: [] }),
    );
    write(reviews, [[key, { ...row, aiSummary: summary, model, status: 'done' }]]);
    return { summary, model, balance: spend('review_summary') };
  }

  return { push, pull, balance, setBalance, analyze, summarize };
}

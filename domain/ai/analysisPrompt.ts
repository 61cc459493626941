import { daysToExpiryAtEntry } from '../insights/breakdowns';
import { getHabits, MIN_SAMPLE, usualRisk } from '../insights/habits';
import { exposureOf, returnOnRisk, shareOfMaxProfit } from '../insights/risk';
import { abs, ratio, unitsText, type Units } from '../money/decimal';
import { NEW_YORK, type Zone } from '../time/zone';
import { newestFirst, type Entry } from '../trades/entry';
import { netPosition, plannedRisk, resultAtNetPrice, rMultiple } from '../trades/netPrice';
import type { Trade } from '../trades/schema';
import { MAX_POINTS } from './answers';
import type { Prompt } from './prompt';
import { describeContract, describeMoment, describeSpan, firstFew, timelineOf } from './timeline';
import { GROUND_RULES, HABIT_WORDING, money, percent, quote, recordOf, rounded } from './wording';

export type TradeFacts = ReturnType<typeof tradeFacts>;

/** The earlier record with a strategy or a ticker covers at most this many trades. */
export const RECORD_WINDOW = 50;

const LEGS_LISTED = 8;

const INSTRUCTIONS = `You are a trading coach. Review one closed stock or options trade from a trader's journal.

Score the process, not the luck: a planned loss taken at its stop can score high, and a reckless win low. Add up:
- Plan, 0-25: a stop or defined risk, a target worth that risk, and a written reason for the trade.
- Risk, 0-25: a bounded loss, at a size in line with the trader's usual risk.
- Execution, 0-30: entries, scaling and exits that followed the plan, with fees in proportion.
- Discipline, 0-20: nothing under "habits", and heed paid to the earlier record.

${GROUND_RULES}
- Make each point one or two sentences that cite this trade's numbers. Leave out whatever would be true of any trade.
- The earlier record covers at most the last ${RECORD_WINDOW} such trades. Draw no conclusion from fewer than ${MIN_SAMPLE}.
- Stop, target, entry and exit are net prices per share for the whole position.
- An imported trade may have had a plan that wasn't written down: say that none is recorded, not that there was none.

Answer with only this JSON object, with at most ${MAX_POINTS} strings in each list, the most important first:
{"score": integer from 0 to 100, "strengths": [], "weaknesses": [], "suggestions": []}`;

const NO_R = {
  noStop: 'no stop was recorded',
  stopAtEntry: 'the stop was at the entry price',
  stopOnProfitSide: 'the stop was on the profit side of the entry',
};

/** `journal` holds the trades closed before this one opened, as far back as habits and records look. */
export function analysisPrompt(entry: Entry, journal: readonly Entry[], zone: Zone): Prompt {
  return { instructions: INSTRUCTIONS, facts: JSON.stringify(tradeFacts(entry, journal, zone)) };
}

function tradeFacts(entry: Entry, journal: readonly Entry[], zone: Zone) {
  const { trade, result } = entry;
  const closed = result.closed ?? result.opened;
  const exposure = exposureOf(trade);
  const legs = trade.legs.map((leg) => `${leg.side === 'buy' ? 'long' : 'short'} ${describeContract(leg)}`);
  return {
    ticker: trade.ticker,
    strategy: trade.strategy,
    direction: trade.direction,
    imported: trade.origin === 'import',
    legs: firstFew(legs, LEGS_LISTED),
    timing: {
      clock: zone === NEW_YORK ? 'New York time' : "the trader's local time",
      opened: describeMoment(result.opened, zone),
      closed: describeMoment(closed, zone),
      held: describeSpan(result.opened, closed),
      daysToExpiryAtEntry: daysToExpiryAtEntry(entry),
    },
    ...planAndExecution(trade),
    result: {
      outcome: result.outcome,
      netPnl: money(result.pnl),
      fees: money(result.fees),
      rMultiple: rounded(rMultiple(trade, result.pnl)),
      returnOnWorstCaseLoss: percent(returnOnRisk(entry)),
      shareOfBestCaseGain: percent(shareOfMaxProfit(entry)),
    },
    risk: {
      isDefinedByOptions: exposure.isDefinedRisk,
      worstCaseLoss: money(exposure.worstLoss),
      bestCaseGain: money(exposure.bestGain),
      amountRisked: money(exposure.risk),
      usualAmountRisked: money(usualRisk(entry, journal)),
    },
    scaling: timelineOf(trade.legs, result.opened),
    habits: getHabits(entry, journal).map((habit) => HABIT_WORDING[habit]),
    earlierRecord: {
      sameStrategy: earlierRecord(entry, journal, 'strategy'),
      sameTicker: earlierRecord(entry, journal, 'ticker'),
    },
    quoted: { notes: quote(trade.notes), tags: trade.tags.map((tag) => quote(tag)) },
  };
}

function planAndExecution(trade: Trade) {
  const position = netPosition(trade);
  const { risk, reason } = plannedRisk(trade);
  const gain = trade.plannedTarget === null ? null : resultAtNetPrice(position, trade.plannedTarget);
  // A roll for one net price doesn't tell what its closing half cost.
  const isExitKnown = trade.legs.every(
    (leg) => !leg.executions.some((fill) => fill.priceAllocated && fill.event),
  );
  return {
    plan: {
      stop: trade.plannedStop,
      target: trade.plannedTarget,
      lossAtStop: money(risk),
      gainAtTarget: money(gain),
      rewardToRisk: gain === null ? null : rounded(ratio(gain, risk ?? 0n)),
      whyNoRMultiple: reason && NO_R[reason],
    },
    execution: {
      sizeInShares: unitsText(position.size),
      netEntry: paid(position.entry),
      netExit: position.exit !== null && isExitKnown ? paid(-position.exit) : null,
      fills: trade.legs.reduce((count, leg) => count + leg.executions.length, 0),
    },
  };
}

function paid(price: Units): string {
  return price === 0n ? '0' : `${unitsText(abs(price))} ${price > 0n ? 'debit' : 'credit'}`;
}

function earlierRecord({ trade, result }: Entry, journal: readonly Entry[], shared: 'strategy' | 'ticker') {
  const earlier = journal.filter(
    (other) =>
      other.trade[shared] === trade[shared] &&
      other.result.closed &&
      other.result.closed.executedAt < result.opened.executedAt,
  );
  return recordOf(earlier.sort(newestFirst).slice(0, RECORD_WINDOW));
}

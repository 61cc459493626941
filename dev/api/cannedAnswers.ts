import type { TradeFacts } from '@domain/ai/analysisPrompt';
import { MAX_POINTS, type Critique, type Summary } from '@domain/ai/answers';
import type { Prompt } from '@domain/ai/prompt';
import type { PeriodFacts } from '@domain/ai/summaryPrompt';

export const STAND_IN_MODEL = 'stand-in (not a real model)';

/** Fixed sentences filled with the facts that a real model would be given. */
export function cannedCritique({ facts }: Prompt): Critique {
  const { plan, execution, result, risk, scaling, timing, habits, quoted } = JSON.parse(facts) as TradeFacts;
  const inR = result.rMultiple === null ? '' : ` (${result.rMultiple}R)`;
  const run = `In at ${execution.netEntry}, you closed for ${result.netPnl}${inR} after ${result.fees} in fees.`;
  const merits = [risk.amountRisked, plan.target, quoted.notes, result.outcome === 'win'].filter(Boolean);

  return {
    score: Math.max(15, 56 + 9 * merits.length - 13 * habits.length),
    strengths: present(
      plan.lossAtStop && `Your stop at ${plan.stop} set the risk at ${plan.lossAtStop} before you entered.`,
      risk.isDefinedByOptions &&
        risk.worstCaseLoss &&
        `The structure capped the loss at ${risk.worstCaseLoss}.`,
      result.outcome === 'win' && run,
      result.shareOfBestCaseGain && `You took ${result.shareOfBestCaseGain} of the most that it could make.`,
      scaling.timesTrimmed > 0 && `You scaled out in ${scaling.timesTrimmed + 1} steps.`,
      `Every fill is on record, ${execution.fills} in all (held: ${timing.held}).`,
    ),
    weaknesses: present(
      ...habits.map((habit) => `You ${habit}.`),
      result.outcome !== 'win' && run,
      !plan.target && 'No target is recorded, so there is nothing to judge the exit against.',
      !quoted.notes && 'No notes say why you entered.',
    ),
    suggestions: present(
      !risk.amountRisked && 'Write down a stop before the next entry, and size the position from it.',
      !plan.target && 'Set a target when you enter, at least as far away as the stop.',
      risk.usualAmountRisked && `Keep each position's risk near your usual ${risk.usualAmountRisked}.`,
      'Add a line about why you left when you did, while it is fresh.',
    ),
  };
}

export function cannedSummary({ facts }: Prompt): Summary {
  const { period, figures, previousPeriod, bestTrade, worstTrade, habits } = JSON.parse(facts) as PeriodFacts;
  const [habit] = habits;
  const sentences = present(
    `This ${period} netted ${figures.netPnl}, with ${figures.wins} won and ${figures.losses} lost of ${figures.trades} closed.`,
    !!previousPeriod?.trades && `The ${period} before netted ${previousPeriod.netPnl}.`,
    figures.trades > 1 &&
      `${bestTrade?.ticker} did best at ${bestTrade?.netPnl}, and ${worstTrade?.ticker} worst at ${worstTrade?.netPnl}.`,
    habit && `On ${habit.trades} of them you ${habit.habit}, for a net ${habit.netPnl}.`,
  );
  const focus = habit
    ? `look again at each time that you ${habit.habit}`
    : 'keep writing the plan down first';
  return { summary: `${sentences.join(' ')}\n\nOne thing to work on: ${focus}.` };
}

function present(...points: (string | false | null | undefined)[]): string[] {
  return points.flatMap((point) => point || []).slice(0, MAX_POINTS);
}

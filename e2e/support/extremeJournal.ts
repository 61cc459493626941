import { LIMITS } from '@domain/limits';
import { close, leg, open, trade } from '../../test/support/trades';

const LONGEST_TEXTS = {
  ticker: 'WWWWWWWW.W',
  notes: 'Waited for the retest. '.repeat(200).slice(0, LIMITS.notesLength),
  tags: ['earnings', 'w'.repeat(LIMITS.tagLength)],
};

/** Trades with the longest ticker, tag and notes, and with seven-figure amounts, all in the week of 2026-03-02. */
export function createExtremeJournal() {
  return {
    win: trade([leg('buy stock', open(25_000, 1234.56), close(25_000, 1540.73, { fees: '1234.56' }))], {
      ...LONGEST_TEXTS,
      plannedStop: '1200',
    }),
    loss: trade([leg('sell put 12345.5', open(900, 10.5), close(900, 45.25))], {
      strategy: 'cash_secured_put',
    }),
    openCondor: trade(
      [
        leg('buy put 19950', open(500, 101.25)),
        leg('sell put 20000', open(500, 112.5)),
        leg('sell call 21000', open(500, 98.75)),
        leg('buy call 21050', open(500, 86.4)),
      ],
      { ...LONGEST_TEXTS, strategy: 'iron_condor', direction: 'neutral' },
    ),
  };
}

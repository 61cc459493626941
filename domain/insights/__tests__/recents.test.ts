import { close, createJournal, leg, open, trade } from '../../../test/support/trades';
import { unitsText } from '../../money/decimal';
import { recentsOf } from '../recents';
import { SAMPLE_JOURNAL } from './sampleJournal';

describe('the form suggests', () => {
  test('each ticker once, most recent first', () => {
    expect(recentsOf(SAMPLE_JOURNAL).tickers).toEqual(['NVDA', 'AMD', 'KO', 'A', 'SPY', 'AAPL']);
  });

  test('each tag once, most recent first', () => {
    expect(recentsOf(SAMPLE_JOURNAL).tags).toEqual(['swing', 'breakout', 'trend']);
  });

  test('the opening fee per contract, without stock or closing fees', () => {
    const legs = [
      leg('buy stock', open(300, 50, { fees: '5' })),
      leg('sell call 55', open(3, 1, { fees: '1.95' }), close(3, 0.5, { fees: '9' })),
    ];
    expect(unitsText(recentsOf(createJournal([trade(legs)])).feePerContract)).toBe('0.65');
  });

  test('nothing for an empty journal', () => {
    expect(recentsOf([])).toEqual({ tickers: [], tags: [], feePerContract: null });
  });
});

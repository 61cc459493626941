import { close, createCondorLegs, createJournal, leg, open, trade } from '../../../test/support/trades';
import { amountText } from '../../money/decimal';
import { calculateHabitCosts, getHabits } from '../habits';

const createTimeFields = (time, fields = {}) => ({ executedAt: `2026-03-10T${time}Z`, ...fields });
const DATE_ONLY = { tradeDate: '2026-03-10' };

function hasHabit(habit, subject, otherTrades = []) {
  const journal = createJournal([subject, ...otherTrades]);
  return getHabits(
    journal.find((entry) => entry.trade === subject),
    journal,
  ).includes(habit);
}

describe('lost more than the planned stop allowed', () => {
  test.each([
    ['48', false],
    ['47.99', true],
  ])('a stop of 48 and an exit at %s, fees aside: %s', (exitPrice, expected) => {
    const legs = [leg('buy stock', open(100, 50), close(100, exitPrice, { fees: '5' }))];
    expect(hasHabit('pastStop', trade(legs, { plannedStop: '48' }))).toBe(expected);
  });

  test.each([
    [3, false],
    [3.01, true],
  ])('a credit with a stop of 3, closed at %d: %s', (exitPrice, expected) => {
    expect(hasHabit('pastStop', trade(createCondorLegs([0, exitPrice, 0, 0]), { plannedStop: '3' }))).toBe(
      expected,
    );
  });
});

describe('added to a losing position', () => {
  test.each([
    ['buy', 49.99, true],
    ['buy', 50, false],
    ['sell', 50.01, true],
    ['sell', 49, false],
  ])('a %s at 50 and another at %d: %s', (side, price, expected) => {
    expect(hasHabit('addedToLoser', trade([leg(`${side} stock`, open(100, 50), open(100, price))]))).toBe(
      expected,
    );
  });

  test.each([
    ['15:00:59', false],
    ['15:01:00', true],
  ])('a fill at 15:00:00 and a cheaper one at %s: %s', (time, expected) => {
    const stock = leg(
      'buy stock',
      open(100, 50, createTimeFields('15:00:00')),
      open(100, 49.9, createTimeFields(time)),
    );
    expect(hasHabit('addedToLoser', trade([stock]))).toBe(expected);
  });

  test.each([
    ['winning', 0.5, 1, false],
    ['losing', 2, 4, true],
  ])(
    'a %s credit spread whose added legs fill seconds apart is judged as a whole',
    (_, longPrice, shortPrice, expected) => {
      const legs = [
        leg('buy put 95', open(1, 1), open(1, longPrice, createTimeFields('15:00:00'))),
        leg('sell put 100', open(1, 2), open(1, shortPrice, createTimeFields('15:00:02'))),
      ];
      expect(hasHabit('addedToLoser', trade(legs))).toBe(expected);
    },
  );

  test('buying again after closing everything is not an addition', () => {
    expect(hasHabit('addedToLoser', trade([leg('buy stock', open(1, 50), close(1, 48), open(1, 45))]))).toBe(
      false,
    );
  });
});

describe('re-entered within 30 minutes of a loss', () => {
  const createClosedTrade = (exitPrice, fields) =>
    trade([leg('buy stock', open(100, 50), close(100, exitPrice, createTimeFields('15:00:00', fields)))]);
  const createNextTrade = (time, fields) =>
    trade([leg('buy stock', open(1, 10, createTimeFields(time, fields)))], { ticker: 'TSLA' });

  test.each([
    ['14:59:59', false],
    ['15:00:00', true],
    ['15:30:00', true],
    ['15:30:01', false],
  ])('a loss at 15:00:00 and an entry at %s: %s', (time, expected) => {
    expect(hasHabit('quickReentry', createNextTrade(time), [createClosedTrade(45)])).toBe(expected);
  });

  test.each([
    ['after a win', createNextTrade('15:10:00'), createClosedTrade(55)],
    ['after a breakeven', createNextTrade('15:10:00'), createClosedTrade(49.9)],
    ['after a loss that has only a date', createNextTrade('15:10:00'), createClosedTrade(45, DATE_ONLY)],
    ['that has only a date', createNextTrade('15:10:00', DATE_ONLY), createClosedTrade(45)],
  ])('an entry %s does not count', (_, subject, earlierTrade) => {
    expect(hasHabit('quickReentry', subject, [earlierTrade])).toBe(false);
  });

  test('a trade logged afterwards, with entry and exit left at the time of saving, does not count', () => {
    const loggedLater = trade([
      leg('buy stock', open(1, 10, createTimeFields('15:02:00')), close(1, 9, createTimeFields('15:02:00'))),
    ]);
    expect(hasHabit('quickReentry', loggedLater, [createClosedTrade(45)])).toBe(false);
  });
});

describe('risked over twice the usual amount', () => {
  // With the stop 1 below the entry, the risk equals the share count.
  const createHistory = (risks, exitFields) =>
    risks.map((risk) =>
      trade([leg('buy stock', open(risk, 50), close(risk, 51, exitFields))], { plannedStop: '49' }),
    );
  const createSubject = (risk) =>
    trade([leg('buy stock', open(risk, 50, createTimeFields('15:00:00')))], { plannedStop: '49' });

  test.each([
    [200, [10, 90, 100, 110, 5000], false],
    [201, [10, 90, 100, 110, 5000], true],
    [210, [10, 90, 100, 110, 120, 5000], false],
    [211, [10, 90, 100, 110, 120, 5000], true],
  ])('a risk of %i against the median of %j: %s', (risk, earlierRisks, expected) => {
    expect(hasHabit('oversized', createSubject(risk), createHistory(earlierRisks))).toBe(expected);
  });

  test('four earlier trades set no usual amount', () => {
    expect(hasHabit('oversized', createSubject(1000), createHistory([100, 100, 100, 100]))).toBe(false);
  });

  test('trades closed after the entry set no usual amount', () => {
    expect(
      hasHabit(
        'oversized',
        createSubject(1000),
        createHistory(Array(5).fill(100), createTimeFields('16:00:00')),
      ),
    ).toBe(false);
  });

  test('only the last 30 trades set the usual amount', () => {
    const history = [
      ...createHistory(Array(40).fill(10)),
      ...createHistory(Array(30).fill(100), createTimeFields('14:00:00')),
    ];
    expect(hasHabit('oversized', createSubject(150), history)).toBe(false);
  });
});

describe('took profit at under half the target', () => {
  test.each([
    ['54.99', true],
    ['55', false],
    ['50.1', false],
    ['45', false],
  ])('an entry at 50, a target of 60 and an exit at %s, fees aside: %s', (exitPrice, expected) => {
    const legs = [leg('buy stock', open(100, 50), close(100, exitPrice, { fees: '2' }))];
    expect(hasHabit('earlyProfit', trade(legs, { plannedTarget: '60' }))).toBe(expected);
  });

  test.each([
    [1.01, true],
    [1, false],
  ])('a credit of 1.50, a target of 0.50 and an exit at %d: %s', (exitPrice, expected) => {
    expect(
      hasHabit('earlyProfit', trade(createCondorLegs([0, exitPrice, 0, 0]), { plannedTarget: '0.5' })),
    ).toBe(expected);
  });
});

describe('traded with no stop or defined risk', () => {
  const stock = leg('buy stock', open(100, 50));

  test.each([
    ['shares', true, trade([stock])],
    ['shares with a stop', false, trade([stock], { plannedStop: '48' })],
    ['shares with a protective put', false, trade([stock, leg('buy put 48', open(1, 1))])],
    ['a short put', true, trade([leg('sell put 50', open(1, 2))])],
    ['a long call', false, trade([leg('buy call 50', open(1, 2))])],
    ['a condor', false, trade(createCondorLegs())],
    [
      'a short calendar',
      true,
      trade([leg('buy call 50', open(1, 1)), leg('sell call 50 2026-04-17', open(1, 2))]),
    ],
  ])('%s: %s', (_, expected, subject) => {
    expect(hasHabit('noRiskLimit', subject)).toBe(expected);
  });
});

describe("a habit's cost", () => {
  function getCost(matchCount, otherCount) {
    const createTrades = (length, exitPrice, plannedStop) =>
      Array.from({ length }, () =>
        trade([leg('buy stock', open(100, 50), close(100, exitPrice))], { plannedStop }),
      );
    const openTrade = trade([leg('buy stock', open(100, 50))]);
    const journal = createJournal([
      ...createTrades(matchCount, 49, null),
      ...createTrades(otherCount, 52, '48'),
      openTrade,
    ]);
    return calculateHabitCosts(journal, journal).find(({ habit }) => habit === 'noRiskLimit');
  }

  test('counts and totals its closed trades', () => {
    const { entries, netPnl } = getCost(3, 5);
    expect([entries.length, amountText(netPnl)]).toEqual([3, '-300']);
  });

  test('compares averages with five trades on each side', () => {
    const { average, othersAverage } = getCost(5, 5).comparison;
    expect([average, othersAverage].map(amountText)).toEqual(['-100', '200']);
  });

  test.each([
    [4, 5],
    [5, 4],
  ])('draws no conclusion from %i trades against %i', (matchCount, otherCount) => {
    expect(getCost(matchCount, otherCount).comparison).toBeNull();
  });
});

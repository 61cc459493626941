import { randomUUID } from 'node:crypto';
import { close, leg, open } from '../../../test/support/trades';
import { toUnits, unitsText } from '../../money/decimal';
import { namedZone } from '../../time/zone';
import { toEntry } from '../../trades/entry';
import { openLegs, runLeg } from '../../trades/leg';
import { derivedFields } from '../../trades/result';
import { endOptions } from '../endings';
import { breakEvenPerShare, currentPosition } from '../payoff';

const EXPIRY = { kind: 'expiry' };
const DELIVERY = { kind: 'delivery', moment: null, leavesOutShares: false };

function endOpenOptions(legs, ending, { now = '2026-06-01T12:00:00.000Z', fees = '0' } = {}) {
  const options = openLegs(legs).filter(({ kind }) => kind !== 'stock');
  const ended = options.map((option) => ({ leg: option, contracts: runLeg(option).held }));
  return endOptions(legs, ended, ending, { fees: toUnits(fees), now, newId: randomUUID });
}

describe('expiry', () => {
  test.each([
    ['buy', '-300'],
    ['sell', '300'],
  ])('2 calls opened with a %s at 1.50 expire for %s', (side, realizedPnl) => {
    const legs = endOpenOptions([leg(`${side} call 100`, open(2, 1.5))], EXPIRY);
    expect(derivedFields({ legs })).toMatchObject({ status: 'closed', realizedPnl });
  });

  test('an option sold at 0.50 with a fee of 1.22 expires for 48.78', () => {
    const legs = endOpenOptions([leg('sell put 50', open(1, 0.5, { fees: '1.22' }))], EXPIRY);
    expect(derivedFields({ legs }).realizedPnl).toBe('48.78');
  });

  test('a condor with its calls closed has realized 70, and 170 once its puts expire', () => {
    const legs = [
      leg('sell call 210', open(1, 2), close(1, 0.5)),
      leg('buy call 215', open(1, 1), close(1, 0.2)),
      leg('sell put 175', open(1, 2)),
      leg('buy put 170', open(1, 1)),
    ];
    expect(derivedFields({ legs })).toMatchObject({ status: 'open', realizedPnl: '70' });
    expect(derivedFields({ legs: endOpenOptions(legs, EXPIRY) })).toMatchObject({
      status: 'closed',
      realizedPnl: '170',
    });
  });

  test.each([
    ['2026-03-06', '2026-03-06T21:00:00.000Z'],
    ['2026-03-20', '2026-03-20T20:00:00.000Z'],
  ])('an option of %s closes at 16:00 in New York', (expiry, closedAt) => {
    const legs = endOpenOptions([leg(`buy call 100 ${expiry}`, open(1, 1))], EXPIRY);
    expect(derivedFields({ legs }).closedAt).toBe(closedAt);
  });

  test.each(['America/Los_Angeles', 'Europe/Berlin', 'Pacific/Auckland'])(
    'it counts on its own date in %s',
    (timeZone) => {
      const call = leg('buy call 100 2025-10-07', open(1, 1, { executedAt: '2025-10-01T15:00:00Z' }));
      expect(toEntry({ legs: endOpenOptions([call], EXPIRY) }, namedZone(timeZone)).day).toBe('2025-10-07');
    },
  );

  test('it is never dated in the future', () => {
    const now = '2026-03-20T17:00:00.000Z';
    const legs = endOpenOptions([leg('buy call 100', open(1, 1))], EXPIRY, { now });
    expect(derivedFields({ legs }).closedAt).toBe(now);
  });

  test("it is never dated before the leg's last fill", () => {
    const executedAt = '2026-03-20T20:10:00.000Z';
    const [call] = endOpenOptions([leg('buy call 100', open(1, 1, { executedAt }))], EXPIRY);
    expect(call.executions[1]).toMatchObject({ event: 'expiry', executedAt });
  });

  test('fees are shared between the legs to the cent', () => {
    const calls = [100, 105, 110].map((strike) => leg(`buy call ${strike}`, open(1, 1)));
    const legs = endOpenOptions(calls, EXPIRY, { fees: '1' });
    expect(legs.map(({ executions }) => executions[1].fees)).toEqual(['0.33', '0.33', '0.34']);
  });
});

describe('cash settlement', () => {
  const settleAt = (legs, price) => endOpenOptions(legs, { kind: 'settlement', price: toUnits(price) });

  test('a 5000/4995 put spread sold for 1.00 and settled at 4997 loses 200', () => {
    const legs = settleAt([leg('sell put 5000', open(1, 4)), leg('buy put 4995', open(1, 3))], '4997');
    expect(derivedFields({ legs }).realizedPnl).toBe('-200');
  });

  test('a 5000 put sold at 10 and settled at 4985 loses 500 and delivers no shares', () => {
    const legs = settleAt([leg('sell put 5000', open(1, 10))], '4985');
    expect(derivedFields({ legs })).toMatchObject({ status: 'closed', realizedPnl: '-500' });
    expect(legs).toHaveLength(1);
  });
});

describe('assignment and exercise', () => {
  test.each([
    ['sell put', 'buy', 'assignment'],
    ['sell call', 'sell', 'assignment'],
    ['buy call', 'buy', 'exercise'],
    ['buy put', 'sell', 'exercise'],
  ])('a "%s" leg closes at 0 and opens a "%s" of shares at the strike', (terms, side, event) => {
    expect(endOpenOptions([leg(`${terms} 50`, open(2, 1))], DELIVERY)).toMatchObject([
      { executions: [{ action: 'open' }, { action: 'close', quantity: '2', price: '0', event }] },
      { kind: 'stock', side, executions: [{ action: 'open', quantity: '200', price: '50', event }] },
    ]);
  });

  describe('a wheel of a 50 put sold at 2 and a 52 call sold at 1', () => {
    const assignedLegs = endOpenOptions([leg('sell put 50', open(1, 2))], DELIVERY);
    const legs = [
      ...assignedLegs,
      leg('sell call 52 2026-04-17', open(1, 1, { executedAt: '2026-03-23T15:00:00Z' })),
    ];

    test('breaks even at 47 a share', () => {
      expect(unitsText(breakEvenPerShare(currentPosition(legs)))).toBe('47');
    });

    test('closes with 500 when the shares are called away', () => {
      expect(derivedFields({ legs: endOpenOptions(legs, DELIVERY) })).toMatchObject({
        status: 'closed',
        realizedPnl: '500',
      });
    });
  });

  test('a spread with both legs in the money loses its width less the credit', () => {
    const legs = endOpenOptions([leg('buy put 45', open(1, 1)), leg('sell put 50', open(1, 2))], DELIVERY);
    expect(derivedFields({ legs })).toMatchObject({ status: 'closed', realizedPnl: '-400' });
  });

  test('a delivery larger than the shares held closes them and goes short the rest', () => {
    const legs = endOpenOptions([leg('buy stock', open(150, 48)), leg('sell call 50', open(2, 1))], DELIVERY);
    expect(openLegs(legs)).toMatchObject([{ side: 'sell', executions: [{ quantity: '50', price: '50' }] }]);
  });

  test('assigned shares join the shares already held', () => {
    const legs = endOpenOptions([leg('buy stock', open(100, 55)), leg('sell put 50', open(1, 1))], DELIVERY);
    expect(openLegs(legs)).toMatchObject([{ executions: [{ price: '55' }, { price: '50' }] }]);
  });

  test('with the shares held outside the trade, only the premium counts', () => {
    const legs = endOpenOptions([leg('sell call 50', open(1, 1))], { ...DELIVERY, leavesOutShares: true });
    expect(derivedFields({ legs })).toMatchObject({ status: 'closed', realizedPnl: '100' });
  });
});

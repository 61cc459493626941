import {
  BROKER_FIXTURES,
  buildCsv,
  getExecutions,
  getPlan,
  readFixture,
  summarizeSkipped,
  summarizeTrades,
} from '../../../test/support/importJournal';
import { SPREADSHEET_TEMPLATE } from '../brokers/spreadsheet';

test('each broker is recognized by its header', async () => {
  const plans = await Promise.all(BROKER_FIXTURES.map((name) => getPlan(readFixture(name))));
  expect(plans.map((plan) => plan.source)).toEqual([
    'tastytrade',
    'schwab',
    'robinhood',
    'ibkr',
    'ibkr',
    'sheet',
  ]);
});

describe('tastytrade', () => {
  test('a roll, an assignment and a cash settlement each net to the Total column', async () => {
    const plan = await getPlan(readFixture('tastytrade.csv'));
    expect(summarizeTrades(plan.added)).toEqual([
      'AMD cash_secured_put closed 197.52',
      'KO cash_secured_put closed 183.78',
      'SPX vertical_spread closed -208.44',
    ]);
  });

  test('the zero row of a settlement, a future and a deposit are skipped', async () => {
    const plan = await getPlan(readFixture('tastytrade.csv'));
    expect(summarizeSkipped(plan)).toEqual(['7 repeat', '13 futures', '16 notATrade']);
  });

  test('the expiry comes from the symbol when Expiration Date is a day late', async () => {
    const plan = await getPlan(
      buildCsv(
        'tastytrade.csv',
        '2026-02-28T08:31:39+1300,Trade,Buy to Open,BUY_TO_OPEN,SMR   260313C00015000,Equity Option,,-13.00,1,-13.00,-1.00,-0.12,100,SMR,SMR,3/14/26,15,CALL,1,-14.12,USD',
      ),
    );
    expect(plan.added[0].legs[0]).toMatchObject({
      expiry: '2026-03-13',
      executions: [{ price: '0.13', fees: '1.12', executedAt: '2026-02-27T19:31:39.000Z' }],
    });
  });

  test('a cent that only Total shows is a fee', async () => {
    const plan = await getPlan(
      buildCsv(
        'tastytrade.csv',
        '2026-03-02T10:00:00-0500,Trade,Buy to Open,BUY_TO_OPEN,F,Equity,,-35.70,3,-11.90,--,0.00,,,,,,,1,-35.71,USD',
      ),
    );
    expect(getExecutions(plan.added[0])).toMatchObject([{ price: '11.9', fees: '0.01' }]);
  });

  test('the tastyworks layout is read', async () => {
    const plan = await getPlan(
      [
        'Date/Time,Transaction Code,Transaction Subcode,Symbol,Buy/Sell,Open/Close,Quantity,Expiration Date,Strike,Call/Put,Price,Fees,Amount,Description,Account Reference',
        '03/19/2021 11:00 PM,Receive Deliver,Expiration,GE,,,2,03/19/2021,12,P,,0.00,0,Removal of 2 GE,Individual',
        '03/01/2021 3:31 PM,Trade,Sell to Open,GE,Sell,Open,2,03/19/2021,12,P,0.4,2.284,80,Sold 2 GE,Individual',
      ].join('\n'),
    );
    expect(summarizeTrades(plan.added)).toEqual(['GE cash_secured_put closed 77.716']);
  });
});

describe('Schwab', () => {
  test('a buy-write, an expired spread and a short sale each net to the Amount column', async () => {
    const plan = await getPlan(readFixture('schwab.csv'));
    expect(summarizeTrades(plan.added)).toEqual([
      'F covered_call closed 743.2',
      'IWM vertical_spread closed 177.36',
      'XOM short_stock closed 99.95',
    ]);
  });

  test('a dividend, a money-market fund and a Sell with no purchase are skipped', async () => {
    const plan = await getPlan(readFixture('schwab.csv'));
    expect(summarizeSkipped(plan)).toEqual(['2 notATrade', '9 otherAsset', '12 openedEarlier']);
  });

  test('an "as of" row counts on its second date', async () => {
    const plan = await getPlan(readFixture('schwab.csv'));
    const closes = getExecutions(plan.added[0]).filter(({ action }) => action === 'close');
    expect(closes).toMatchObject([
      { event: 'assignment', tradeDate: '2026-03-20' },
      { event: 'assignment', tradeDate: '2026-03-20' },
    ]);
  });

  test('the layout with a title, trailing commas and a total is read', async () => {
    const plan = await getPlan(
      [
        '"Transactions  for account XXXX-1234 as of 01/01/2019 07:00:00 ET"',
        '"Date","Action","Symbol","Description","Quantity","Price","Fees & Comm","Amount",',
        '"06/04/2018","Sell","GE","GENERAL ELECTRIC","10","$15.00","$4.95","$145.05",',
        '"05/01/2018","Buy","GE","GENERAL ELECTRIC","10","$13.00","$4.95","-$134.95",',
        'Transactions Total,"","","","","","","$10.10",',
      ].join('\n'),
    );
    expect(summarizeTrades(plan.added)).toEqual(['GE long_stock closed 10.1']);
  });

  test('a cancellation removes the fill that it cancels', async () => {
    const plan = await getPlan(
      buildCsv(
        'schwab.csv',
        '03/03/2026,Cancel Buy,GE,,10,$13.00,,$130.00',
        '03/02/2026,Buy,GE,,10,$13.00,,-$130.00',
      ),
    );
    expect(summarizeSkipped(plan)).toEqual(['2 cancelled', '3 cancelled']);
  });
});

describe('Robinhood', () => {
  test('fractional shares, partial fills and an expiry each net to the Amount column', async () => {
    const plan = await getPlan(readFixture('robinhood.csv'));
    expect(summarizeTrades(plan.added)).toEqual([
      'COST long_stock closed 10',
      'DIS cash_secured_put closed 69.91',
      'UBER long_call closed -300.08',
    ]);
  });

  test('line numbers count the line breaks inside cells', async () => {
    const plan = await getPlan(readFixture('robinhood.csv'));
    expect(summarizeSkipped(plan)).toEqual(['11 notATrade', '13 notATrade']);
  });

  test('Amount corrects a rounded price instead of becoming a fee', async () => {
    const plan = await getPlan(
      buildCsv('robinhood.csv', '3/2/2026,,,F,F 3/20/2026 Call $12.00,BTO,20,$1.79,"($3,590.84)"'),
    );
    expect(getExecutions(plan.added[0])).toMatchObject([{ price: '1.79542', fees: '0' }]);
  });

  test('assigned shares join the trade of the put', async () => {
    const plan = await getPlan(
      buildCsv(
        'robinhood.csv',
        '3/24/2026,,,F,Ford,Sell,100,$12.10,"$1,210.00"',
        '3/20/2026,,,F,F 3/20/2026 Put $12.00,OASGN,1,,',
        '3/20/2026,,,F,Ford 1 F Option Assigned,Buy,100,$12.00,"($1,200.00)"',
        '3/2/2026,,,F,F 3/20/2026 Put $12.00,STO,1,$0.30,$30.00',
      ),
    );
    expect(summarizeTrades(plan.added)).toEqual(['F cash_secured_put closed 40']);
  });
});

describe('Interactive Brokers', () => {
  test('an Activity statement nets to its Realized P/L column', async () => {
    const plan = await getPlan(readFixture('ibkr-activity.csv'));
    expect(summarizeTrades(plan.added)).toEqual([
      'INTC long_call closed 147.9834',
      'T long_stock closed 489.87654322',
    ]);
  });

  test('an Activity statement counts an order once and skips other currencies and sections', async () => {
    const plan = await getPlan(readFixture('ibkr-activity.csv'));
    expect(summarizeSkipped(plan)).toEqual([
      '4 otherCurrency',
      '8 repeat',
      '9 repeat',
      '11 repeat',
      '12 notATrade',
      '17 notATrade',
    ]);
  });

  test('a Flex query is booked in time order, including a sale through zero', async () => {
    const plan = await getPlan(readFixture('ibkr-flex.csv'));
    expect(summarizeTrades(plan.added)).toEqual([
      'WMT cash_secured_put closed 147.2',
      'NKE long_stock closed 198',
      'NKE short_stock open -0.5',
    ]);
  });

  test('a Flex time with no zone is New York time', async () => {
    const plan = await getPlan('Symbol,DateTime,Quantity,TradePrice\nAAPL,20260918;085905,10,200');
    expect(getExecutions(plan.added[0])[0].executedAt).toBe('2026-09-18T12:59:05.000Z');
  });

  describe('Transaction History', () => {
    const history = [
      'Transaction History,Header,Date,Transaction Type,Symbol,Quantity,Price,Price Currency,Gross Amount ,Commission,Net Amount',
      'Transaction History,Data,2026-03-09,Dividend,GE,-,-,-,2.0,-,2.0',
      'Transaction History,Data,2026-03-06,Buy,MESM6,1,5100,USD,-20400,-0.5,-20400.5',
      'Transaction History,Data,2026-03-05,Buy,SAP,1,200,EUR,-200,-3,-203',
      'Transaction History,Data,2026-03-04,Sell,GE,-10,110,USD,880,-0.8,879.2',
      'Transaction History,Data,2026-03-03,Buy,GE,10,100,USD,-800,-0.8,-800.8',
    ].join('\n');

    test('fees are converted from the base currency to dollars', async () => {
      expect(summarizeTrades((await getPlan(history)).added)).toEqual(['GE long_stock closed 98']);
    });

    test('dividends, futures and other currencies are skipped', async () => {
      expect(summarizeSkipped(await getPlan(history))).toEqual([
        '2 notATrade',
        '3 futures',
        '4 otherCurrency',
      ]);
    });
  });
});

describe('a spreadsheet', () => {
  test('scaling, a spread and a short sale become three trades', async () => {
    const plan = await getPlan(readFixture('spreadsheet.csv'));
    expect(summarizeTrades(plan.added)).toEqual([
      'AAPL long_stock closed 356.95',
      'SPY vertical_spread closed 144.8',
      'BRK.B short_stock open 0',
    ]);
  });

  test('the template that the app shares imports completely', async () => {
    const plan = await getPlan(SPREADSHEET_TEMPLATE);
    expect(summarizeTrades(plan.added)).toEqual([
      'AAPL long_stock closed 257.95',
      'SPY cash_secured_put closed 339.35',
    ]);
  });

  test('option terms may have their own columns', async () => {
    const plan = await getPlan(
      'Date,Ticker,Action,Qty,Price,Expiration,Strike,Put/Call\n2026-03-02,spy,BTO,1,2.5,20 Mar 2026,552.50,Put',
    );
    expect(plan.added[0].legs).toMatchObject([{ kind: 'put', strike: '552.5', expiry: '2026-03-20' }]);
  });

  test('fees and commission are added', async () => {
    const plan = await getPlan(
      'Date,Symbol,Side,Quantity,Price,Fees,Commission\n2026-03-02,F,Buy,1,12,0.02,1',
    );
    expect(getExecutions(plan.added[0])[0].fees).toBe('1.02');
  });
});

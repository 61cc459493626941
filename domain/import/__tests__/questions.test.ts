import {
  buildSheet,
  getExecutions,
  getOutcome,
  getPlan,
  readFixture,
  summarizeTrades,
} from '../../../test/support/importJournal';

async function getFirstExecution(text, answers) {
  return getExecutions((await getPlan(text, { answers })).added[0])[0];
}

describe('an ambiguous date', () => {
  const text = buildSheet('03/04/2026,,F,Buy,1,10,');

  test('gives a question with its line and value', async () => {
    expect((await getOutcome(text)).question).toEqual({ about: 'dateOrder', line: 2, value: '03/04/2026' });
  });

  test.each([
    ['monthFirst', '2026-03-04'],
    ['dayFirst', '2026-04-03'],
  ])('is read %s when the user says so', async (dateOrder, expectedDay) => {
    expect((await getFirstExecution(text, { dateOrder })).tradeDate).toBe(expectedDay);
  });

  test('is resolved by an unambiguous date in another row', async () => {
    expect((await getFirstExecution(`${text}\n20/04/2026,,F,Sell,1,11,`)).tradeDate).toBe('2026-04-03');
  });
});

describe('an ambiguous number in a semicolon file', () => {
  const text = 'Date;Symbol;Side;Quantity;Price\n2026-03-02;F;Buy;1,250;10';

  test('gives a question with its line and value', async () => {
    expect((await getOutcome(text)).question).toEqual({ about: 'decimalMark', line: 2, value: '1,250' });
  });

  test.each([
    ['.', '1250'],
    [',', '1.25'],
  ])('is read with the decimal mark "%s" when the user says so', async (decimalMark, expectedQuantity) => {
    expect((await getFirstExecution(text, { decimalMark })).quantity).toBe(expectedQuantity);
  });
});

describe('a fee column with only negative values', () => {
  const text = buildSheet('2026-03-02,,F,Buy,100,10,-1', '2026-03-03,,F,Sell,100,11,-1');

  test('gives a question with its line and value', async () => {
    expect((await getOutcome(text)).question).toEqual({ about: 'negativeFees', line: 2, value: '-1' });
  });

  test.each([
    ['costs', 98],
    ['rebates', 102],
  ])('is read as %s when the user says so', async (negativeFees, expectedPnl) => {
    const plan = await getPlan(text, { answers: { negativeFees } });
    expect(summarizeTrades(plan.added)).toEqual([`F long_stock closed ${expectedPnl}`]);
  });
});

describe('an unknown layout', () => {
  const columns = { date: 0, symbol: 1, quantity: 2, price: 3, fees: 4 };

  test('gives a question with each column and a sample value', async () => {
    const { question } = await getOutcome(readFixture('unknown-layout.csv'));
    expect(question.columns).toEqual([
      { name: 'Handelstag', sample: '13.03.2026' },
      { name: 'Wertpapier', sample: 'MSFT' },
      { name: 'Stück', sample: '10' },
      { name: 'Kurs', sample: '400,50' },
      { name: 'Gebühr', sample: '1,00' },
    ]);
  });

  test('suggests the columns whose names are known', async () => {
    const { question } = await getOutcome('Date,Stock name,Qty,Cost\n2026-03-02,F,1,10');
    expect(question.suggested).toEqual({ date: 0, quantity: 2 });
  });

  test('is read by the matched columns, with a negative quantity as a sale', async () => {
    const plan = await getPlan(readFixture('unknown-layout.csv'), { answers: { columns } });
    expect(summarizeTrades(plan.added)).toEqual(['MSFT long_stock closed 93']);
  });

  test('loses no row when it has no header', async () => {
    const plan = await getPlan('2026-03-02,F,100,10,0\n2026-03-03,F,-100,11,0', { answers: { columns } });
    expect(summarizeTrades(plan.added)).toEqual(['F long_stock closed 100']);
  });
});

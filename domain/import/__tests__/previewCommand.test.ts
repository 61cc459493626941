import { spawnSync } from 'node:child_process';

function runPreview(path) {
  return spawnSync('npm', ['run', '-s', 'import:preview', '--', path], { encoding: 'utf8' });
}

describe('import:preview on a broker file', () => {
  let output;
  beforeAll(() => {
    output = runPreview('test/fixtures/import/tastytrade.csv').stdout;
  });

  test('prints the trades with their derived fields, and the skipped lines', () => {
    expect(JSON.parse(output)).toMatchObject({
      trades: [{ realizedPnl: '197.52' }, { realizedPnl: '183.78' }, { realizedPnl: '-208.44' }],
      skipped: [{ line: 7, reason: 'Another row already counts it.' }, { line: 13 }, { line: 16 }],
    });
  });

  test('prints no id and no updatedAt', () => {
    expect(output).not.toMatch(/"(id|updatedAt)"/);
  });
});

test('import:preview exits with 1 and the message on a refusal', () => {
  expect(runPreview('package.json')).toMatchObject({
    status: 1,
    stdout: '',
    stderr: expect.stringContaining("It isn't a trade history"),
  });
});

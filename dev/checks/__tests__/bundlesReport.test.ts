import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { readBundleReports } from '../bundlesReport';

const outputDirectory = mkdtempSync(path.join(tmpdir(), 'tickquill-export-'));
afterAll(() => rmSync(outputDirectory, { recursive: true }));

function readReportFor(sources) {
  const assets = [{ path: 'font' }, { path: 'font' }];
  const contents = {
    'metadata.json': JSON.stringify({ fileMetadata: { ios: { bundle: 'index.hbc', assets } } }),
    'index.hbc': '12345',
    'index.hbc.map': JSON.stringify({ sources }),
    font: '123',
  };
  for (const [name, text] of Object.entries(contents)) writeFileSync(path.join(outputDirectory, name), text);
  return readBundleReports(outputDirectory)[0];
}

test('a report gives the sizes and counts a repeated asset once', () => {
  expect(readReportFor(['/index.ts'])).toMatchObject({ platform: 'ios', bundleBytes: 5, assetBytes: 3 });
});

test("the project's development code is forbidden and a library's is not", () => {
  const expected = ['/dev/testLogins.ts', '/test/support/trades.ts', '/src/sync/__tests__/engine.test.ts'];
  const allowed = ['/index.ts', '/src/start.tsx', '/node_modules/library/dev/index.js'];

  expect(readReportFor([...allowed, ...expected]).forbiddenSources).toEqual(expected);
});

test('a source map with another path root is an error', () => {
  expect(() => readReportFor(['/project/index.ts'])).toThrow('does not list /index.ts');
});

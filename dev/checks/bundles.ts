import { once } from 'node:events';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { spawnExpo } from '../expo';
import { readBundleReports } from './bundlesReport';

/** Exports the iOS and Android bundles, prints their sizes, and fails if either contains development code. */
async function checkBundles(outputDirectory: string): Promise<void> {
  const exporter = spawnExpo('phone', ['export', '--source-maps', '--output-dir', outputDirectory]);
  const [exitCode] = await once(exporter, 'exit');
  if (exitCode !== 0) throw new Error(`expo export exited with code ${exitCode}`);

  const reports = readBundleReports(outputDirectory);
  for (const { platform, bundleBytes, moduleCount, assetBytes } of reports) {
    console.log(
      `${platform}: ${formatMegabytes(bundleBytes)} of bytecode from ${moduleCount} modules, ${formatMegabytes(assetBytes)} of assets`,
    );
  }
  const violations = reports.flatMap(({ platform, forbiddenSources }) =>
    forbiddenSources.map((source) => `The ${platform} bundle contains ${source}`),
  );
  if (violations.length > 0) throw new Error(violations.join('\n'));
}

function formatMegabytes(bytes: number): string {
  return `${(bytes / 1e6).toFixed(2)} MB`;
}

const temporaryDirectory = mkdtempSync(path.join(tmpdir(), 'tickquill-bundles-'));
checkBundles(temporaryDirectory)
  .catch((error: Error) => {
    console.error(error.message);
    process.exitCode = 1;
  })
  .finally(() => rmSync(temporaryDirectory, { recursive: true, force: true }));

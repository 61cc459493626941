import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';

interface ExportMetadata {
  fileMetadata: Record<string, { bundle: string; assets: { path: string }[] }>;
}

interface BundleReport {
  platform: string;
  bundleBytes: number;
  assetBytes: number;
  moduleCount: number;
  /** Bundled source files that must not ship. */
  forbiddenSources: string[];
}

const ENTRY_SOURCE = '/index.ts';
const FORBIDDEN_SOURCE = /^\/(dev|test|e2e|bench|server)\/|^\/(?!node_modules\/).*\/__tests__\//;

/** Reads the output of `expo export --source-maps` and returns one report per platform. */
export function readBundleReports(outputDirectory: string): BundleReport[] {
  const readJson = (file: string) => JSON.parse(readFileSync(path.join(outputDirectory, file), 'utf8'));
  const getSize = (file: string) => statSync(path.join(outputDirectory, file)).size;
  const { fileMetadata }: ExportMetadata = readJson('metadata.json');

  return Object.entries(fileMetadata).map(([platform, { bundle, assets }]) => {
    const { sources }: { sources: string[] } = readJson(`${bundle}.map`);
    // FORBIDDEN_SOURCE would match nothing if the paths had another root.
    if (!sources.includes(ENTRY_SOURCE)) throw new Error(`${bundle}.map does not list ${ENTRY_SOURCE}`);
    const assetPaths = new Set(assets.map((asset) => asset.path));
    return {
      platform,
      bundleBytes: getSize(bundle),
      assetBytes: [...assetPaths].reduce((total, assetPath) => total + getSize(assetPath), 0),
      moduleCount: sources.length,
      forbiddenSources: sources.filter((source) => FORBIDDEN_SOURCE.test(source)),
    };
  });
}

import { once } from 'node:events';
import path from 'node:path';
import { spawnExpo } from '../../dev/expo';

export const WEB_BUNDLE_DIRECTORY =
  process.env.WEB_BUNDLE_DIRECTORY ?? path.join(__dirname, '../../dev/dist');

/** Exports the production web bundle, unless WEB_BUNDLE_DIRECTORY names one that already exists. */
export async function exportWebBundle(): Promise<void> {
  if (process.env.WEB_BUNDLE_DIRECTORY) return;
  const exporter = spawnExpo('browser', [
    'export',
    '--platform',
    'web',
    '--output-dir',
    WEB_BUNDLE_DIRECTORY,
  ]);
  const [exitCode] = await once(exporter, 'exit');
  if (exitCode !== 0) throw new Error(`expo export exited with code ${exitCode}`);
}

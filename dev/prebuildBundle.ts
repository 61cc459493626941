import { setTimeout as sleep } from 'node:timers/promises';

const RETRY_INTERVAL_MS = 500;

/** Waits for Metro at `appUrl` and requests the page's script, which Metro only builds on demand. */
export async function prebuildBundle(appUrl: string): Promise<void> {
  const html = await fetchWhenListening(appUrl);
  const scriptPath = /<script src="([^"]+)"/.exec(html)?.[1];
  if (!scriptPath) throw new Error(`The page at ${appUrl} has no script tag`);
  const response = await fetch(new URL(scriptPath, appUrl));
  const body = await response.text();
  if (!response.ok) throw new Error(`Bundling failed with status ${response.status}: ${body}`);
}

async function fetchWhenListening(url: string): Promise<string> {
  while (true) {
    const response = await fetch(url).catch(() => null);
    if (response) return response.text();
    await sleep(RETRY_INTERVAL_MS, undefined, { ref: false });
  }
}

import type { ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { networkInterfaces } from 'node:os';
import { parseArgs } from 'node:util';
import { startDevApi } from './api/start';
import { spawnExpo } from './expo';
import { prebuildBundle } from './prebuildBundle';
import { seedDemoAccount } from './seedDemoAccount';
import { TEST_LOGINS } from './testLogins';

const APP_PORT = Number(process.env.PORT ?? 8081);
const API_PORT = APP_PORT + 1;
const APP_URL = `http://localhost:${APP_PORT}`;

async function runDevServers(): Promise<void> {
  const { phone: isForPhone } = parseArgs({ options: { phone: { type: 'boolean' } } }).values;
  const apiUrl = `http://${isForPhone ? getLanAddress() : '127.0.0.1'}:${API_PORT}`;
  const api = await startDevApi({
    port: API_PORT,
    host: isForPhone ? '0.0.0.0' : '127.0.0.1',
    webOrigins: [APP_URL, `http://127.0.0.1:${APP_PORT}`],
  });

  try {
    await seedDemoAccount(api);
    const bundler = isForPhone ? startPhoneBundler(apiUrl) : startBrowserBundler(apiUrl);
    for (const signal of ['SIGINT', 'SIGTERM'] as const) process.on(signal, () => bundler.kill(signal));
    if (isForPhone) {
      printAddresses('scan the QR code below', apiUrl);
    } else {
      console.log('Building the app. The first build takes a minute or two.');
      prebuildBundle(APP_URL).then(() => printAddresses(APP_URL, apiUrl), console.error);
    }
    const [exitCode] = await once(bundler, 'exit');
    process.exitCode = exitCode ?? 0;
  } finally {
    await api.close();
  }
}

function printAddresses(appAddress: string, apiUrl: string): void {
  console.log(`
Tickquill is ready
  App          ${appAddress}
  API          ${apiUrl}
  Test logins  ${TEST_LOGINS.demo} (six months of trades), ${TEST_LOGINS.empty} (no trades)
  No mail is sent: sign-in codes are printed here.
`);
}

function startBrowserBundler(apiUrl: string): ChildProcess {
  return spawnExpo('browser', ['start', '--web', '--localhost', '--port', String(APP_PORT)], {
    EXPO_PUBLIC_API_URL: apiUrl,
    // Turns off Bonjour and the standalone debugger, which a browser doesn't use.
    EXPO_UNSTABLE_HEADLESS: '1',
  });
}

function startPhoneBundler(apiUrl: string): ChildProcess {
  return spawnExpo('phone', ['start', '--port', String(APP_PORT)], { TICKQUILL_API_URL: apiUrl });
}

function getLanAddress(): string {
  const lanInterface = Object.values(networkInterfaces())
    .flat()
    .find((candidate) => candidate?.family === 'IPv4' && !candidate.internal);
  if (!lanInterface)
    throw new Error('No network interface has an external IPv4 address for a phone to reach.');
  return lanInterface.address;
}

runDevServers().catch((error: Error) => {
  console.error(error.message);
  process.exit(1);
});

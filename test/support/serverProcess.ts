import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { join } from 'node:path';
import { DEV_AUTH_SECRET } from '../../dev/api/settings';
import { signInThrough } from '../../dev/api/signIn';
import { scripts } from '../../package.json';
import { until } from './serverClient';
import { createTestDatabase } from './serverDatabase';
import { startChatEndpoint, startSmtp } from './serverSockets';

export type Deployment = Awaited<ReturnType<typeof startDeployment>>;
export type ServerProcess = Awaited<ReturnType<Deployment['startProcess']>>;

/** Runs the `server` script as npm does, with only these settings. */
export function spawnServer(settings: Record<string, string>) {
  const inherited = Object.entries(process.env).filter(([name]) =>
    /^(PATH|HOME|USER|TMPDIR|PG.*)$/.test(name),
  );
  const child = spawn(scripts.server, {
    shell: true,
    cwd: join(__dirname, '../..'),
    env: { ...Object.fromEntries(inherited), ...settings, NODE_ENV: 'production' },
  });
  let output = '';
  for (const stream of [child.stdout, child.stderr]) stream.on('data', (chunk) => (output += chunk));
  const exitCode = once(child, 'close').then(([code]) => code as number | null);

  return {
    exitCode,
    output: () => output,
    signal(name: NodeJS.Signals) {
      child.kill(name);
      return exitCode;
    },
    async listening(): Promise<string> {
      const port = () => /"port":(\d+),"msg":"listening"/.exec(output)?.[1];
      await until(() => port() || child.exitCode !== null);
      if (!port()) throw new Error(`The server didn't start:\n${output}`);
      return `http://127.0.0.1:${port()}`;
    },
  };
}

/** A throwaway database, an SMTP server and an AI endpoint, for any number of production processes to share. */
export async function startDeployment() {
  const [database, smtp, chat] = await Promise.all([createTestDatabase(), startSmtp(), startChatEndpoint()]);
  const processes: ReturnType<typeof spawnServer>[] = [];
  const settings = {
    DATABASE_URL: database.url,
    AUTH_SECRET: DEV_AUTH_SECRET,
    SMTP_URL: smtp.url,
    MAIL_FROM: 'Tickquill <codes@example.com>',
    AI_BASE_URL: chat.url,
    AI_MODEL: 'configured-model',
    PORT: '0',
  };

  return {
    settings,
    smtp,
    chat,
    async startProcess(more: Record<string, string> = {}) {
      const server = spawnServer({ ...settings, ...more });
      processes.push(server);
      const url = await server.listening();
      return { ...server, url, signIn: (email: string) => signInThrough(url, smtp.inbox, email) };
    },
    async close() {
      await Promise.all(processes.map((server) => server.signal('SIGKILL')));
      await Promise.all([database.drop(), smtp.stop(), chat.stop()]);
    },
  };
}

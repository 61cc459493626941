import cors from 'cors';
import express from 'express';
import { createChatModel } from '../../server/ai/chatModel';
import { createApp } from '../../server/app';
import { createLogger } from '../../server/logger';
import type { AiModel } from '../../server/ports';
import { serve } from '../../server/serve';
import { openServices } from '../../server/services';
import { ensureDatabase, localDatabaseUrl } from './database';
import { createDevRoutes } from './devRoutes';
import { createInbox, type SentCode } from './inbox';
import { DEV_AUTH_SECRET, DEV_POLICY } from './settings';
import { signInThrough, type Session } from './signIn';
import { createStandInAi } from './standInAi';

export interface DevApiOptions {
  /** Else DATABASE_URL, else `tickquill_dev` on the local server. */
  databaseUrl?: string;
  port: number;
  /** `0.0.0.0` lets a phone on the same network in. */
  host?: '127.0.0.1' | '0.0.0.0';
  webOrigins: string[];
  /** Prints no codes and no warnings. */
  quiet?: boolean;
  onCode?: (sent: SentCode) => void;
}

export interface DevApi {
  url: string;
  /** Its code is neither printed nor passed to `onCode`. */
  signIn(email: string): Promise<Session>;
  close(): Promise<void>;
}

/** The real server on PostgreSQL, with stand-ins for mail and, unless AI_BASE_URL is set, for the model. */
export async function startDevApi(options: DevApiOptions): Promise<DevApi> {
  const { port, host = '127.0.0.1', webOrigins, quiet, onCode } = options;
  const databaseUrl =
    options.databaseUrl || process.env.DATABASE_URL || (await localDatabaseUrl('tickquill_dev'));
  await ensureDatabase(databaseUrl);

  const scripted = new Set<string>();
  const inbox = createInbox((sent) => {
    if (scripted.has(sent.email)) return;
    if (!quiet) console.log(`Sign-in code for ${sent.email}: ${sent.code}`);
    onCode?.(sent);
  });
  const standInAi = createStandInAi();
  const services = await openServices({
    databaseUrl,
    poolSize: 10,
    authSecret: DEV_AUTH_SECRET,
    policy: DEV_POLICY,
    logger: createLogger(quiet ? 'error' : 'warn'),
    mailer: inbox,
    ai: createConfiguredModel() ?? standInAi,
    clock: () => new Date(),
  });

  const app = express()
    .disable('x-powered-by')
    .use(cors({ origin: webOrigins, exposedHeaders: ['Retry-After', 'Date'], maxAge: 600 }))
    .use('/dev', createDevRoutes(inbox, standInAi, webOrigins))
    .use(createApp(services));
  const server = await serve(app, services, { host, port });
  const url = `http://127.0.0.1:${server.port}`;

  return {
    url,
    signIn(email) {
      scripted.add(email);
      return signInThrough(url, inbox, email).finally(() => scripted.delete(email));
    },
    close: () => server.close(0),
  };
}

function createConfiguredModel(): AiModel | null {
  const baseUrl = process.env.AI_BASE_URL;
  const model = process.env.AI_MODEL;
  if (!baseUrl) return null;
  if (!model) throw new Error('AI_BASE_URL is set, so set AI_MODEL too, or unset it to use the stand-in.');
  return createChatModel({ baseUrl, model, apiKey: process.env.AI_API_KEY || undefined });
}

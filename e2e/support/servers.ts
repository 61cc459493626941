import express from 'express';
import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { startDevApi, type DevApi } from '../../dev/api/start';
import { createTestDatabase } from '../../test/support/serverDatabase';
import { WEB_BUNDLE_DIRECTORY } from './webBundle';

export interface Servers {
  webUrl: string;
  api: DevApi;
  close(): Promise<void>;
}

/** Serves the exported web bundle, and starts the real API on a temporary database. */
export async function startServers(): Promise<Servers> {
  const webServer = express()
    .use(express.static(WEB_BUNDLE_DIRECTORY, { index: false, maxAge: '1h' }))
    .use((_request, response) => response.sendFile('index.html', { root: WEB_BUNDLE_DIRECTORY }))
    .listen(0, '127.0.0.1');
  await once(webServer, 'listening');
  const webUrl = `http://127.0.0.1:${(webServer.address() as AddressInfo).port}`;

  const database = await createTestDatabase();
  const api = await startDevApi({ databaseUrl: database.url, port: 0, webOrigins: [webUrl], quiet: true });

  return {
    webUrl,
    api,
    async close() {
      webServer.closeAllConnections();
      webServer.close();
      await api.close();
      await database.drop();
    },
  };
}

import { createChatModel } from './ai/chatModel';
import { AI_TIMEOUT_MS } from './ai/jobs';
import { createApp } from './app';
import { readConfig } from './config';
import { createLogger } from './logger';
import { createSmtpMailer } from './mail/smtpMailer';
import { serve } from './serve';
import { openServices } from './services';

main().catch((error: Error) => {
  console.error(`The Tickquill server can't run:\n${error.message}`);
  process.exitCode = 1;
});

async function main(): Promise<void> {
  const config = readConfig(process.env);
  const logger = createLogger(config.LOG_LEVEL);
  const services = await openServices({
    databaseUrl: config.DATABASE_URL,
    poolSize: config.DATABASE_POOL_SIZE,
    authSecret: config.AUTH_SECRET,
    policy: {
      trustProxy: config.TRUST_PROXY,
      codesPerAddressPerHour: config.CODES_PER_ADDRESS_PER_HOUR,
      signInsPerClientPerHour: config.SIGN_INS_PER_CLIENT_PER_HOUR,
      aiAttemptsPerHour: config.AI_ATTEMPTS_PER_HOUR,
      aiTimeoutMs: AI_TIMEOUT_MS,
    },
    logger,
    mailer: createSmtpMailer({ url: config.SMTP_URL, from: config.MAIL_FROM }),
    ai: createChatModel({ baseUrl: config.AI_BASE_URL, model: config.AI_MODEL, apiKey: config.AI_API_KEY }),
    clock: () => new Date(),
  });

  const server = await serve(createApp(services), services, { host: config.HOST, port: config.PORT });
  // The listeners stay, since a terminal and npm each send the signal and the second must not kill.
  const signalled = new Promise((resolve) => process.on('SIGTERM', resolve).on('SIGINT', resolve));
  logger.info({ host: config.HOST, port: server.port }, 'listening');

  logger.info({ signal: await signalled }, 'stopping');
  await server.close();
  logger.info('stopped');
}

import { signInThrough } from '../../../dev/api/signIn';
import { startTestServer, type TestServer } from '../../../test/support/server';
import { call, newAddress } from '../../../test/support/serverClient';
import { startSmtp, type SmtpEndpoint } from '../../../test/support/serverSockets';
import { createLogger } from '../../logger';
import { createSmtpMailer } from '../smtpMailer';

let smtp: SmtpEndpoint;
let server: TestServer;
const logged: string[] = [];

beforeAll(async () => {
  smtp = await startSmtp({
    allowInsecureAuth: true,
    onAuth: ({ username, password }, _session, done) =>
      password === 'p@ss word' ? done(null, { user: username }) : done(new Error('Wrong password')),
    onRcptTo: ({ address }, _session, done) =>
      done(address.startsWith('gone') ? new Error(`No mailbox for ${address}`) : null),
  });
  server = await startTestServer({
    mailer: createSmtpMailer({
      url: `smtp://app:p%40ss%20word@127.0.0.1:${smtp.port}`,
      from: 'Tickquill <codes@example.com>',
    }),
    policy: { codesPerAddressPerHour: 2 },
    logger: createLogger('info', { write: (line) => logged.push(line) }),
  });
});
afterAll(() => Promise.all([server.close(), smtp.stop()]));

const askForCode = (email: string) => call(server.url, 'POST /auth/code', { body: { email } });

describe('the mail server', () => {
  it('delivers a working code to that address alone, with the login in its URL', async () => {
    const email = "o'neill+trades@example.com";
    expect(await signInThrough(server.url, smtp.inbox, email)).toHaveProperty('token');
    const { to, source } = smtp.messages.at(-1) ?? {};
    expect(to).toEqual([email]);
    expect(source).toContain('From: Tickquill <codes@example.com>');
    expect(source).toContain('It works once, within 10 minutes.');
  });

  it('may refuse an address, which the user is told and the log is not', async () => {
    expect((await askForCode('gone@example.com')).body.error?.code).toBe('mail_unavailable');
    expect(logged.join()).toContain('"status":550');
    expect(logged.join()).not.toContain('gone@');
  });

  it('may go away and come back, without locking out whoever kept trying', async () => {
    const email = newAddress();
    await smtp.stop();
    for (let tries = 0; tries < 3; tries += 1) {
      expect(await askForCode(email)).toMatchObject({
        status: 503,
        body: { error: { code: 'mail_unavailable' } },
      });
    }
    await smtp.resume();
    expect(await signInThrough(server.url, smtp.inbox, email)).toHaveProperty('token');
  });
});

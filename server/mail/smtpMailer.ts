import { createTransport } from 'nodemailer';
import { CODE_MINUTES } from '../auth/codes';
import type { Mailer } from '../ports';

/** Someone is waiting on the sign-in screen, so a silent mail server is given up on early. */
const TIMEOUT_MS = 8000;

export function createSmtpMailer({ url, from }: { url: string; from: string }): Mailer {
  const transport = createTransport({
    url,
    dnsTimeout: TIMEOUT_MS,
    connectionTimeout: TIMEOUT_MS,
    greetingTimeout: TIMEOUT_MS,
    socketTimeout: TIMEOUT_MS,
  });
  return {
    async sendSignInCode(address, code) {
      await transport.sendMail({
        from,
        to: { name: '', address },
        subject: 'Your Tickquill sign-in code',
        text: [
          `Your Tickquill sign-in code is ${code}`,
          `It works once, within ${CODE_MINUTES} minutes.`,
          "If you didn't ask for it, you can ignore this message.",
        ].join('\n\n'),
      });
    },
  };
}

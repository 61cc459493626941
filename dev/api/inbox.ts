import type { Mailer } from '../../server/ports';

export interface SentCode {
  email: string;
  code: string;
}

export interface Inbox extends Mailer {
  /** The latest code for an address, or for any address without one. */
  latest(email?: string): SentCode | undefined;
}

/** A mailer that keeps what it is given. */
export function createInbox(onCode?: (sent: SentCode) => void): Inbox {
  const byAddress = new Map<string, SentCode>();
  let last: SentCode | undefined;
  return {
    async sendSignInCode(email, code) {
      last = { email, code };
      byAddress.set(email.toLowerCase(), last);
      onCode?.(last);
    },
    latest: (email) => (email ? byAddress.get(email.trim().toLowerCase()) : last),
  };
}

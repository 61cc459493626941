import { AI_TIMEOUT_MS } from '../../server/ai/jobs';
import type { Policy } from '../../server/services';

/** Fixed, so that the dev database's accounts outlive a restart. */
export const DEV_AUTH_SECRET = 'tickquill-development-only-secret';

/** Sign-in limits that no test run reaches. */
export const DEV_POLICY: Policy = {
  trustProxy: 0,
  codesPerAddressPerHour: 100_000,
  signInsPerClientPerHour: 1_000_000,
  aiAttemptsPerHour: 1000,
  aiTimeoutMs: AI_TIMEOUT_MS,
};

import Bugsnag, { type Event } from '@bugsnag/expo';
import { HOUR_MS } from '@domain/time/zone';
import type { AppConfig, CrashReporter } from '@/lib/ports';
import { redactEvent } from './redactEvent';

/** Starts Bugsnag, which also catches unhandled errors and rejections. Without `apiKey` it never starts. */
export function startCrashReports(apiKey: string | undefined, { version, build }: AppConfig): CrashReporter {
  if (!apiKey) return { report: () => undefined };

  const client = Bugsnag.createClient({
    apiKey,
    appVersion: version,
    metadata: { app: { build } },
    autoTrackSessions: false,
    enabledBreadcrumbTypes: [],
    logger: null,
    // The rate limiter runs first because it reads the message that `redactEvent` removes.
    onError: [createRateLimiter(), redactEvent],
  });

  return {
    report(thrown, during) {
      const error = thrown instanceof Error ? thrown : new Error('The thrown value is not an Error');
      client.notify(error, (event) => {
        event.context = during;
        event.severity = during === 'sync' ? 'warning' : 'error';
      });
    },
  };
}

/** Returns an `onError` callback that passes a repeated error only after 1, 2, 4, … hours. */
function createRateLimiter(): (event: Event) => boolean {
  const lastReports = new Map<string, { sentAtMs: number; intervalMs: number }>();
  return ({ errors }) => {
    const key = errors.map(({ errorClass, errorMessage }) => `${errorClass}: ${errorMessage}`).join('\n');
    const last = lastReports.get(key);
    if (last && Date.now() - last.sentAtMs < last.intervalMs) return false;
    lastReports.set(key, { sentAtMs: Date.now(), intervalMs: last ? last.intervalMs * 2 : HOUR_MS });
    return true;
  };
}

import Bugsnag, { type Event } from '@bugsnag/expo';
import { HOUR_MS } from '@domain/time/zone';
import type { AppConfig, CrashReporter } from '@/lib/ports';

/** The app words these itself. Any other message may quote a note, a ticker or an address. */
const OWN_ERRORS = ['ApiError', 'StorageError'];

/** Starts Bugsnag, which also catches unhandled errors. Without a key nothing is reported. */
export function startCrashReports(apiKey: string | undefined, { version, build }: AppConfig): CrashReporter {
  if (!apiKey) return { report: () => undefined };

  const client = Bugsnag.createClient({
    apiKey,
    appVersion: version,
    metadata: { app: { build } },
    autoTrackSessions: false,
    enabledBreadcrumbTypes: [],
    logger: null,
    onError: anonymize,
  });
  const silences = new Map<string, { until: number; length: number }>();

  return {
    report(thrown, during) {
      const error = thrown instanceof Error ? thrown : new Error('Something other than an error was thrown');
      // A fault that goes on is reported again after 1, 2, 4, … hours.
      const fault = `${during} ${error.message}`;
      const silence = silences.get(fault);
      if (silence && Date.now() < silence.until) return;
      const length = silence ? silence.length * 2 : HOUR_MS;
      silences.set(fault, { until: Date.now() + length, length });

      client.notify(error, (event) => {
        event.context = during;
        event.severity = during === 'sync' ? 'warning' : 'error';
      });
    },
  };
}

function anonymize(event: Event): void {
  event.setUser(undefined);
  delete event.device.id;
  // Bugsnag otherwise records the address that the report came from.
  event.request = { clientIp: '[REDACTED]' };
  // Where the client files a thrown value that is no Error.
  for (const section of [
    'notify()',
    'ErrorUtils globalHandler',
    'promise rejection tracking',
    'error cause',
  ]) {
    event.clearMetadata(section);
  }
  for (const error of event.errors) {
    if (OWN_ERRORS.includes(error.errorClass)) continue;
    // A stack starts with the message, whose lines the parser can mistake for frames.
    error.stacktrace = error.stacktrace.filter(({ file }) => !error.errorMessage.includes(file));
    error.errorMessage = '';
  }
}

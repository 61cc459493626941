import type { Event } from '@bugsnag/expo';

type StackFrame = Event['errors'][number]['stacktrace'][number];

/** These classes build their messages from constants. Any other message may quote user data. */
const SAFE_ERROR_CLASSES = ['ApiError', 'StorageError'];

/** The metadata sections in which the client serializes a thrown value that is not an Error. */
const THROWN_VALUE_SECTIONS = ['ErrorUtils globalHandler', 'promise rejection tracking', 'error cause'];

/** Matches `main.jsbundle` on iOS, `index.android.bundle` on Android and Metro's `index.ts.bundle`. */
const BUNDLE_FILE_NAME = /[\w.]+\.(js)?bundle\b/;

/** Removes user data, and every identifier of the user or the device, from `event`. */
export function redactEvent(event: Event): void {
  event.setUser(undefined);
  delete event.device.id;
  // Without a `clientIp`, Bugsnag records the IP address that sent the report.
  event.request = { clientIp: '[REDACTED]' };
  for (const section of THROWN_VALUE_SECTIONS) event.clearMetadata(section);
  for (const error of event.errors) {
    error.stacktrace = error.stacktrace.flatMap(redactFrame);
    if (!SAFE_ERROR_CLASSES.includes(error.errorClass)) error.errorMessage = '';
  }
}

/**
 * Drops a frame outside the bundle, since the stack parser also turns lines of the message into frames. Drops the
 * bundle's directory, which on iOS contains a UUID of the installation.
 */
function redactFrame(frame: StackFrame): StackFrame[] {
  const [file] = BUNDLE_FILE_NAME.exec(frame.file) ?? [];
  return file ? [{ ...frame, file }] : [];
}

import pino, { type DestinationStream, type LevelWithSilent, type Logger } from 'pino';

export type { Logger };

/** JSON lines, on standard output unless a destination is given. */
export function createLogger(level: LevelWithSilent, destination?: DestinationStream): Logger {
  return pino(
    { level, serializers: { error: describeError }, timestamp: pino.stdTimeFunctions.isoTime },
    destination,
  );
}

/** Leaves out the message: those of PostgreSQL, SMTP servers and models quote what they were sent. */
function describeError(error: unknown): object {
  const { name, message, code, status, responseCode, constraint, stack, cause } = Object(error);
  const frames = String(stack)
    .replace(message, '')
    .match(/(?<=^ +at ).+/gm);
  return {
    name,
    code,
    status: status ?? responseCode,
    constraint,
    frames: cause ? undefined : frames,
    cause: cause ? describeError(cause) : undefined,
  };
}

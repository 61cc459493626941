/** A change that the server would refuse, so it is never stored or queued. */
export class InvalidChangeError extends Error {
  override name = 'InvalidChangeError';
}

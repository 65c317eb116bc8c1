/** A failure that the operator can fix. `runCommand` prints its message without a stack trace. */
export class CommandError extends Error {
  override readonly name = 'CommandError';
}

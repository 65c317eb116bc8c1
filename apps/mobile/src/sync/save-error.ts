import type { OutcomeCode } from '@suindara/shared/schemas/sync';

/** The shared rules refused an operation on the device, and nothing was stored. */
export class SaveError extends Error {
  override readonly name = 'SaveError';
  readonly code: OutcomeCode;

  constructor(code: OutcomeCode, message: string) {
    super(message);
    this.code = code;
  }
}

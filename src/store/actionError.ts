import { ACCESS_MESSAGES } from '../domain/access';
import { RecordSizeError } from '../services/records';

const USER_MESSAGES = {
  ...ACCESS_MESSAGES,
  'write-protected': 'Your saved data needs attention first. See Today.',
  'invalid-values': 'These values cannot be saved. Check them and try again.',
};

/** An action was refused before it wrote anything. */
export class ActionError extends Error {
  constructor(
    readonly code: keyof typeof USER_MESSAGES,
    detail: string,
  ) {
    super(`Action refused (${code}): ${detail}`);
  }
}

/** Explains an error thrown by a write, in the user's words. */
export function describeWriteError(error: unknown): string {
  if (error instanceof ActionError) {
    return USER_MESSAGES[error.code];
  }
  if (error instanceof RecordSizeError) {
    return 'Plusminute has no room for more days. Export your data, then delete old days.';
  }
  return 'Could not save. Check the free space on your phone and try again.';
}

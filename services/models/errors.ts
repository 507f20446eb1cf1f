export const SAVE_FAILED_MESSAGE = 'Could not save – device storage may be full';
const UNEXPECTED_ERROR_MESSAGE = 'Something went wrong. Nothing was changed. Please try again.';

/** An expected failure. Its `message` is written for the user and shown as it is. */
export class UserError extends Error {}

/** Invalid form input. `fieldErrors` maps a field path, such as `cableIds[1]`, to its message. */
export class FieldError extends UserError {
  constructor(readonly fieldErrors: Record<string, string>) {
    super(Object.values(fieldErrors)[0]);
  }
}

export class SaveError extends UserError {
  constructor(cause: unknown) {
    super(SAVE_FAILED_MESSAGE, { cause });
  }
}

export function getUserMessage(error: unknown): string {
  return error instanceof UserError ? error.message : UNEXPECTED_ERROR_MESSAGE;
}

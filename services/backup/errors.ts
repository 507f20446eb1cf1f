import { UserError } from '../models/errors';
import { APP_NAME } from '../models/labels';

/** `problem` completes the sentence "This file is damaged: …". */
export class DamagedFileError extends UserError {
  constructor(problem: string, cause?: unknown) {
    super(`This file is damaged: ${problem}. Try another copy of it, or an earlier one.`, {
      cause,
    });
  }
}

/** `kindLabel` completes the sentence "This file is …". */
export class ForeignFileError extends UserError {
  constructor(kindLabel?: string) {
    super(
      `This file is ${kindLabel ? `${kindLabel}, ` : ''}not a backup or a shared project from ` +
        `${APP_NAME}. Choose a .zip file that the app created.`,
    );
  }
}

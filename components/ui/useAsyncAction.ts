import { useRef, useState } from 'react';

import { FieldError, getUserMessage } from '../../services/models/errors';

/**
 * Runs actions one at a time: a second `runAction` while one is pending does nothing. A
 * `FieldError` becomes `fieldErrors`, and any other rejection becomes `errorMessage`.
 */
export function useAsyncAction() {
  const isRunningRef = useRef(false);
  const [isPending, setIsPending] = useState(false);
  const [error, setError] = useState<unknown>(null);

  function runAction(action: () => Promise<unknown>): void {
    if (isRunningRef.current) return;
    isRunningRef.current = true;
    setIsPending(true);
    setError(null);
    void action()
      .catch(setError)
      .finally(() => {
        isRunningRef.current = false;
        setIsPending(false);
      });
  }

  const isFieldError = error instanceof FieldError;
  return {
    runAction,
    isPending,
    errorMessage: error && !isFieldError ? getUserMessage(error) : null,
    fieldErrors: isFieldError ? error.fieldErrors : {},
    clearError: () => setError(null),
  };
}

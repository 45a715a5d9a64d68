import { useState } from 'react';

import { useErrorMessage } from './useErrorMessage';

/** Tracks the progress and the translated error of an online action. */
export function useSubmission() {
  const getErrorMessage = useErrorMessage();
  const [isSubmitting, setIsSubmitting] = useState(false);
  const [error, setError] = useState<unknown>(null);

  async function submit(action: () => Promise<unknown>): Promise<void> {
    setIsSubmitting(true);
    setError(null);
    try {
      await action();
    } catch (caughtError) {
      setError(caughtError);
    } finally {
      setIsSubmitting(false);
    }
  }

  return { submit, isSubmitting, errorMessage: error ? getErrorMessage(error) : null };
}

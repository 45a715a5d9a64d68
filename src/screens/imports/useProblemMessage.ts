import { useTranslation } from 'react-i18next';

import { useErrorMessage } from '../../hooks';
import { ApiRequestError } from '../../services/apiError';
import type { ImportProblem } from '../../services/generatedApi';

/** Returns a function that translates why a step of an import stopped. */
export function useProblemMessage(): (problem: ImportProblem) => string {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  return ({ code, message, rowNumber }) => {
    const reason = getErrorMessage(new ApiRequestError({ status: 422, code, message }));
    return rowNumber ? `${t('imports.issues.row', { rowNumber })}: ${reason}` : reason;
  };
}

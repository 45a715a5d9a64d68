import type { ParseKeys } from 'i18next';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { en } from '../i18n/en';
import { isUnreachable, toApiError } from '../services/apiError';

/**
 * Returns a function that translates a thrown error or an RTK Query error by its code. Any area
 * can define a code's text as `<area>.errors.<code>`.
 */
export function useErrorMessage(): (error: unknown) => string {
  const { t, i18n } = useTranslation();
  return useCallback(
    error => {
      const apiError = toApiError(error);
      const code = isUnreachable(apiError) ? 'network_error' : apiError.code;
      const key = Object.keys(en)
        .map(area => `${area}.errors.${code}`)
        .find(candidate => i18n.exists(candidate));
      return t((key ?? 'sync.errors.unexpected_error') as ParseKeys);
    },
    [t, i18n],
  );
}

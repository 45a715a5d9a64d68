import { useLayoutEffect, type ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';
import { getDeviceLanguage, i18n, type Language } from './i18n';

interface I18nProviderProps {
  /** `null` follows the device language. */
  language?: Language | null;
  children: ReactNode;
}

export function I18nProvider({ language, children }: I18nProviderProps) {
  useLayoutEffect(() => {
    i18n.changeLanguage(language ?? getDeviceLanguage());
  }, [language]);
  return <I18nextProvider i18n={i18n}>{children}</I18nextProvider>;
}

import { useTranslation } from 'react-i18next';
import { createFormatters, type Formatters } from './formatters';
import { getLocale, i18n, type Language } from './i18n';

const FORMATTERS: Record<Language, Formatters> = {
  en: createFormatters(getLocale('en'), i18n.getFixedT('en')),
  es: createFormatters(getLocale('es'), i18n.getFixedT('es')),
};

/** Returns the formatters for the app's language and the device's region. */
export function useFormatters(): Formatters {
  const { language } = useTranslation().i18n;
  return FORMATTERS[language === 'es' ? 'es' : 'en'];
}

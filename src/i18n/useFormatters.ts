import { useTranslation } from 'react-i18next';
import { createFormatters, type Formatters } from './formatters';
import { getDeviceLocale, i18n, type Language } from './i18n';

const DEVICE_REGION = /-([A-Z]{2})\b/.exec(getDeviceLocale())?.[1] ?? 'US';

const FORMATTERS: Record<Language, Formatters> = {
  en: createFormatters(`en-${DEVICE_REGION}`, i18n.getFixedT('en')),
  es: createFormatters(`es-${DEVICE_REGION}`, i18n.getFixedT('es')),
};

/** Returns the formatters for the app's language and the device's region. */
export function useFormatters(): Formatters {
  const { language } = useTranslation().i18n;
  return FORMATTERS[language === 'es' ? 'es' : 'en'];
}

import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';
import { en } from './en';
import { es } from './es';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

export const LANGUAGES = ['en', 'es'] as const;
export type Language = (typeof LANGUAGES)[number];

function getDeviceLocale(): string {
  return new Intl.DateTimeFormat().resolvedOptions().locale;
}

export function getDeviceLanguage(): Language {
  return getDeviceLocale().startsWith('es') ? 'es' : 'en';
}

const DEVICE_REGION = /-([A-Z]{2})\b/.exec(getDeviceLocale())?.[1] ?? 'US';

/** Returns the locale that formats numbers and dates: `language` in the device's region. */
export function getLocale(language: string): string {
  return `${language}-${DEVICE_REGION}`;
}

export const i18n = createInstance();

i18n.use(initReactI18next).init({
  resources: { en: { translation: en }, es: { translation: es } },
  lng: getDeviceLanguage(),
  fallbackLng: 'en',
  initAsync: false,
  interpolation: { escapeValue: false },
});

// The built-in format of `{{count, number}}` ignores the region.
i18n.services.formatter?.addCached('number', (language = 'en') => {
  const numberFormat = new Intl.NumberFormat(getLocale(language));
  return value => numberFormat.format(value);
});

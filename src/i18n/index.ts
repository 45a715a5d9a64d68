export * from './formatters';
export * from './i18n';
export * from './I18nProvider';
export * from './useFormatters';

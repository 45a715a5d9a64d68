import { en } from './en';
import { es } from './es';
import { getLocale, i18n } from './i18n';

function listTexts(node: object, prefix = ''): [key: string, text: string][] {
  return Object.entries(node).flatMap(([key, value]): [string, string][] =>
    typeof value === 'string' ? [[prefix + key, value]] : listTexts(value, `${prefix}${key}.`),
  );
}

function getParameterNames(texts: [string, string][]) {
  return Object.fromEntries(
    texts.map(([key, text]) => [key, [...new Set(text.match(/(?<={{)\w+/g))].sort()]),
  );
}

test('each Spanish text has the parameters of its English text', () => {
  expect(getParameterNames(listTexts(es))).toEqual(getParameterNames(listTexts(en)));
});

test('no text is empty', () => {
  const emptyKeys = listTexts({ en, es }).filter(([, text]) => text.trim() === '');

  expect(emptyKeys).toEqual([]);
});

test("a number in a text has the format of the device's region", () => {
  const expected = new Intl.NumberFormat(getLocale('es')).format(12_345);

  expect(i18n.services.formatter?.format(12_345, 'number', 'es')).toBe(expected);
});

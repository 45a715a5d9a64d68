import { en } from './en';
import { es } from './es';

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

import { resources } from './resources';

const errorCodeSchema = jest.requireActual('@roostdesk/contracts/openapi.json').components.schemas
  .ErrorCode;

function flattenTexts(table: object, keyPrefix = ''): [key: string, text: string][] {
  return Object.entries(table).flatMap(([key, value]) =>
    typeof value === 'string'
      ? [[`${keyPrefix}${key}`, value]]
      : flattenTexts(value, `${keyPrefix}${key}.`),
  );
}

/** Matches both i18next's `{{name}}` and the server's `{name}`. */
function listPlaceholders(text: string): string[] {
  return [...new Set(text.match(/\{\w+\}/g))].sort();
}

/** Ignores `count` in a `_one` text, where English may write "a" instead of the number. */
function getPlaceholdersByKey(table: object) {
  return Object.fromEntries(
    flattenTexts(table).map(([key, text]) => [
      key,
      listPlaceholders(key.endsWith('_one') ? text.replace('{{count}}', '') : text),
    ]),
  );
}

it('has the same keys and placeholders in Hindi as in English', () => {
  expect(getPlaceholdersByKey(resources.hi.translation)).toEqual(
    getPlaceholdersByKey(resources.en.translation),
  );
});

it('has a Hindi text with the same params for every server error', () => {
  const reasonByCode = Object.fromEntries(
    errorCodeSchema.enum.map((code: string, index: number) => [
      code,
      errorCodeSchema['x-enum-descriptions'][index],
    ]),
  );

  expect(getPlaceholdersByKey(resources.hi.serverErrors)).toEqual(
    getPlaceholdersByKey(reasonByCode),
  );
});

it('keeps the count in Hindi singular texts, which also serve a count of 0', () => {
  const textByKey = new Map(flattenTexts(resources.hi.translation));
  const hasCount = (key: string) => textByKey.get(key)?.includes('{{count}}');

  const keysWithoutCount = [...textByKey.keys()].filter(
    (key) => key.endsWith('_one') && !hasCount(key) && hasCount(key.replace(/_one$/, '_other')),
  );

  expect(keysWithoutCount).toEqual([]);
});

it('writes Hindi texts with ASCII digits', () => {
  expect(flattenTexts(resources.hi).filter(([, text]) => /[०-९]/.test(text))).toEqual([]);
});

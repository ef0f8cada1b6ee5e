import { i18n } from './i18n';
import { en } from './locales/en';
import { fr } from './locales/fr';
import { tr } from './locales/tr';

function flattenMessages(tree: object, prefix = ''): [string, string][] {
  return Object.entries(tree).flatMap(([key, value]): [string, string][] =>
    typeof value === 'string'
      ? [[prefix + key, value]]
      : flattenMessages(value, `${prefix}${key}.`),
  );
}

function listKeys(messages: object): string[] {
  return flattenMessages(messages)
    .map(([key]) => key)
    .sort();
}

// A singular form may spell out its count, so `count` is not compared.
function listPlaceholders(messages: object): string[] {
  const placeholders = flattenMessages(messages).flatMap(([key, text]) =>
    [...text.matchAll(/{{\s*(\w+)/g)]
      .filter(([, name]) => name !== 'count')
      .map(([, name]) => `${key}: ${name}`),
  );
  return [...new Set(placeholders)].sort();
}

describe.each([
  ['fr', fr],
  ['tr', tr],
])('%s translations', (_locale, messages) => {
  it('have the same keys as English', () => {
    expect(listKeys(messages)).toEqual(listKeys(en));
  });

  it('have the same placeholders as English', () => {
    expect(listPlaceholders(messages)).toEqual(listPlaceholders(en));
  });
});

it('translates into the requested language', () => {
  expect(i18n.t('actions.save', { lng: 'tr' })).toBe('Kaydet');
});

import { LANGUAGES } from '@sorotta/domain/text/localizedText.js';
import { NAMESPACES } from './namespaces.js';

const PLURAL_SUFFIX = /_(one|other)$/;

function flattenEntries(texts, prefix = '') {
  return Object.entries(texts).flatMap(([key, value]) =>
    typeof value === 'string' ? [[prefix + key, value]] : flattenEntries(value, `${prefix}${key}.`),
  );
}

function getParametersByKey(texts) {
  const entries = flattenEntries(texts).filter(([key]) => !key.endsWith('_one'));
  return Object.fromEntries(entries.map(([key, text]) => [key, [...new Set(text.match(/\{\{.+?\}\}/g))].sort()]));
}

describe.each(Object.entries(NAMESPACES))('namespace %s', (namespace, textsByLanguage) => {
  test.each(LANGUAGES)('has the keys and parameters of en in %s', (language) => {
    expect(getParametersByKey(textsByLanguage[language])).toEqual(getParametersByKey(textsByLanguage.en));
  });

  test.each(LANGUAGES)('has every plural form that %s uses', (language) => {
    const keys = flattenEntries(textsByLanguage[language]).map(([key]) => key);
    const { pluralCategories } = new Intl.PluralRules(language).resolvedOptions();

    const expectedKeys = keys
      .filter((key) => PLURAL_SUFFIX.test(key))
      .flatMap((key) => pluralCategories.map((category) => key.replace(PLURAL_SUFFIX, `_${category}`)));

    expect(expectedKeys.filter((key) => !keys.includes(key))).toEqual([]);
  });
});

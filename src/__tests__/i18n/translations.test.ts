import { en } from '../../i18n/en';
import { zh } from '../../i18n/zh';

function flattenStrings(strings: object, prefix = ''): [string, string][] {
  return Object.entries(strings).flatMap(([key, value]) =>
    typeof value === 'string'
      ? [[prefix + key, value] as [string, string]]
      : flattenStrings(value, `${prefix}${key}.`),
  );
}

function listPlaceholders(text = '') {
  return [...new Set(text.match(/{{.*?}}/g))].sort().join();
}

const englishStrings = flattenStrings(en).filter(([key]) => !key.endsWith('_one'));
const chineseStrings = new Map(flattenStrings(zh));

describe('translations', () => {
  it('has the same keys in both languages', () => {
    expect([...chineseStrings.keys()].sort()).toEqual(englishStrings.map(([key]) => key).sort());
  });

  it('has the same placeholders in both languages', () => {
    const mismatches = englishStrings.filter(
      ([key, text]) => listPlaceholders(text) !== listPlaceholders(chineseStrings.get(key)),
    );

    expect(mismatches).toEqual([]);
  });

  it('leaves no English phrase untranslated', () => {
    const copiedPhrases = englishStrings.filter(
      ([key, text]) => /[a-z]{2} [a-z]{2}/.test(text) && chineseStrings.get(key) === text,
    );

    expect(copiedPhrases).toEqual([]);
  });
});

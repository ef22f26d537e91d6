import { folded } from '../../src/hooks/fileIndex/rules/names';
import { createTranslate } from '../../src/hooks/language/createTranslate';
import { localeOf } from '../../src/hooks/language/localeOf';
import { createFormat } from '../../src/hooks/language/useFormat';
import { parseThreshold } from '../../src/hooks/settings/settingRules';
import { plainSpaces } from '../support/plainSpaces';

function translateIn(choice, system = '') {
  const locale = localeOf(choice, system);
  return createTranslate(locale, require(`../../locales/${locale.language}.json`));
}
const formatIn = (choice, system = '') =>
  createFormat(translateIn(choice, system), localeOf(choice, system));

test.each([
  [0, '0 B', '0 B'],
  [999, '999 B', '999 B'],
  [1500, '1.5 kB', '1,5 kB'],
  [999_600, '1 MB', '1 MB'],
  [12e6, '12 MB', '12 MB'],
  [1_234_567_890, '1.23 GB', '1,23 GB'],
  [2e15, '2,000 TB', '2000 TB'],
])('%d bytes read %s, or %s', (bytes, english, spanish) => {
  expect([formatIn('en').size(bytes), formatIn('es').size(bytes)].map(plainSpaces)).toEqual([
    english,
    spanish,
  ]);
});

test.each([
  ['en', 'en-US', 'Jan 5, 2027, 3:04 PM', '1.5 kB'],
  ['en', 'en-GB-u-mu-celsius', '5 Jan 2027, 15:04', '1.5 kB'],
  ['es', 'es_ES', '5 ene 2027, 15:04', '1,5 kB'],
  ['es', 'es-MX', '5 ene 2027, 3:04 p.m.', '1.5 kB'],
  ['en', 'zh-Hant-HK', '5 Jan 2027, 3:04 pm', '1.5 kB'],
  ['system', 'sv-SE', '5 jan. 2027 15:04', '1,5 kB'],
  ['es', '', '5 ene 2027, 15:04', '1,5 kB'],
])('in %s on a system of %j, formats follow the region', (language, system, date, size) => {
  const format = formatIn(language, system);
  const ms = new Date(2027, 0, 5, 15, 4).getTime();
  expect([format.dateTime(ms), format.size(1500)].map(plainSpaces)).toEqual([date, size]);
});

test('a lower bound is rounded down, and no line ends between a size and its unit', () => {
  expect([19_990_000, 999_999].map(bytes => formatIn('en').size(bytes, 'down'))).toEqual([
    '19.9\u00a0MB',
    '999\u00a0kB',
  ]);
});

test('3,000 different numbers make one number formatter', () => {
  const made = jest.spyOn(Intl, 'NumberFormat');
  const t = translateIn('en');
  for (let count = 0; count < 3000; count++) t('clean.filesChecked', { count });
  expect(made).toHaveBeenCalledTimes(1);
  made.mockRestore();
});

test('plurals are right without Intl.PluralRules and Intl.Locale, which Hermes lacks', () => {
  const { PluralRules, Locale } = Intl;
  delete Intl.PluralRules;
  delete Intl.Locale;
  jest.isolateModules(() => {
    const create = require('../../src/hooks/language/createTranslate').createTranslate;
    const formsIn = (language, counts) => {
      const t = create({ language, tag: 'en' }, require(`../../locales/${language}.json`));
      return counts.map(count =>
        t('common.files', { count, returnDetails: true }).exactUsedKey.slice(12),
      );
    };
    expect(formsIn('ar', [0, 1, 2, 3, 11, 100])).toEqual([
      '_zero',
      '_one',
      '_two',
      '_few',
      '_many',
      '',
    ]);
    expect(formsIn('ru', [1, 2, 5, 11, 21])).toEqual(['_one', '_few', '', '', '_one']);
    expect(formsIn('pl', [1, 2, 5, 21, 22])).toEqual(['_one', '_few', '', '', '_few']);
    expect(formsIn('es', [0, 1, 2, 1e6])).toEqual(['', '_one', '', '']);
    expect(formsIn('ja', [1, 2])).toEqual(['', '']);
  });
  expect(Intl.PluralRules).not.toBe(PluralRules);
  Object.assign(Intl, { PluralRules, Locale });
});

test('a missing string falls back to English', () => {
  const t = createTranslate({ language: 'de', tag: 'de' }, { common: { ok: 'Gut' } });
  expect([t('common.ok'), t('common.files', { count: 1000 })]).toEqual(['Gut', '1.000 files']);
});

test('English on a Ukrainian system keeps English plurals', () => {
  expect(translateIn('system', 'uk-UA')('common.files', { count: 21 })).toBe('21 files');
});

test('a name runs from left to right wherever that is in doubt, and shows no harmless mark', () => {
  expect(formatIn('en').name('a (1).pdf')).toBe('a (1).pdf');
  expect(formatIn('ar').name('2026 (1).pdf')).toBe('\u20662026 (1).pdf\u2069');
  expect(formatIn('en').name('דוח\u200f.pdf')).toBe('\u2066דוח\u200f.pdf\u2069');
  expect(formatIn('en').name('a\u200db\u202e\u2069')).toBe('a\u200db[U+202E][U+2069]');
});

test.each([
  ['कुल', 'कुल.pdf', true],
  ['कल', 'कुल.pdf', false],
  ['कुल', 'कल.pdf', false],
  ["d'ete", 'photos d’été', true],
  ['か', 'が', false],
  ['가', '각', false],
  ['が', 'か\u3099', true],
  ['محمد', 'مُحَمَّد', true],
  ['da nang', 'Đà Nẵng', true],
  ['istanbul', 'İSTANBUL', true],
  ['ab', 'a\u200fb', true],
])('a search for %s finds %s: %s', (typed, name, isFound) => {
  expect(folded(name).includes(folded(typed))).toBe(isFound);
});

test('a file name is never read as a template', () => {
  const name = '<b>$t(common.back) {{name}} $& &amp;';
  expect(translateIn('en')('row.open', { name })).toBe(`View ${name}`);
});

test.each([
  ['es-MX', 'es'],
  ['ES_419', 'es'],
  ['est', 'en'],
  ['pt-PT', 'pt'],
  ['in_ID', 'id'],
  ['zh-Hans-HK', 'zh'],
  ['zh-CN', 'zh'],
  ['zh-TW', 'en'],
  ['ar-EG-u-nu-latn', 'ar'],
  ['', 'en'],
])('a system in %j gets the text in %s', (system, language) => {
  expect(localeOf('system', system).language).toBe(language);
});

describe('a typed threshold', () => {
  const parse = text => parseThreshold(text, { min: 10, max: 2000 });

  test.each([
    ['10', 10],
    [' 2000\t', 2000],
    ['\u00a0050 ', 50],
    ['２５０', 250],
    ['٢٥٩', 259],
    ['१९०', 190],
  ])('%j is %d', (text, value) => {
    expect(parse(text)).toBe(value);
  });

  test.each(['', ' ', '9', '2001', '-50', '1,000', '1.000', '12.5', '1 0', '1e3', '0x20', '50 GB'])(
    '%j is refused',
    text => {
      expect(parse(text)).toBeNull();
    },
  );
});

import desktopEn from '../../locales/desktop/en.json';
import desktopEs from '../../locales/desktop/es.json';
import en from '../../locales/en.json';
import es from '../../locales/es.json';
import { createI18n, languageOf, localeFor } from '../../src/hooks/language/createI18n';
import { createFormat } from '../../src/hooks/language/useFormat';
import { parseThreshold } from '../../src/hooks/settings/settingRules';

const formatIn = language => createFormat(createI18n(language).t, language);

const placeholders = texts =>
  typeof texts === 'string'
    ? (texts.match(/{{.*?}}/g) ?? []).sort()
    : Object.fromEntries(Object.entries(texts).map(([key, value]) => [key, placeholders(value)]));

test('Spanish has every string, with the same placeholders', () => {
  expect(placeholders([es, desktopEs])).toEqual(placeholders([en, desktopEn]));
});

test.each([
  [0, '0 B', '0 B'],
  [999, '999 B', '999 B'],
  [1500, '1.5 kB', '1,5 kB'],
  [999_600, '1 MB', '1 MB'],
  [12e6, '12 MB', '12 MB'],
  [1_234_567_890, '1.23 GB', '1,23 GB'],
  [2e15, '2,000 TB', '2000 TB'],
])('%d bytes read %s, or %s', (bytes, english, spanish) => {
  expect([formatIn('en').size(bytes), formatIn('es').size(bytes)]).toEqual([english, spanish]);
});

test.each([
  ['en', 'en-US', 'Jan 5, 2027, 3:04 PM', '1.5 kB'],
  ['en', 'en-GB-u-mu-celsius', '5 Jan 2027, 15:04', '1.5 kB'],
  ['es', 'es_ES', '5 ene 2027, 15:04', '1,5 kB'],
  ['es', 'es-MX', '5 ene 2027, 3:04 p.m.', '1.5 kB'],
  ['en', 'zh-Hant-HK', '5 Jan 2027, 3:04 pm', '1.5 kB'],
  ['es', '', '5 ene 2027, 15:04', '1,5 kB'],
])('in %s on a system of %j, formats follow the region', (language, system, date, size) => {
  const format = formatIn(localeFor(language, system));
  const ms = new Date(2027, 0, 5, 15, 4).getTime();
  expect([format.dateTime(ms).replace(/\s/g, ' '), format.size(1500)]).toEqual([date, size]);
});

test('a lower bound is rounded down', () => {
  expect([19_990_000, 999_999].map(bytes => formatIn('en').size(bytes, 'down'))).toEqual([
    '19.9 MB',
    '999 kB',
  ]);
});

test('3,000 different numbers make one number formatter', () => {
  const made = jest.spyOn(Intl, 'NumberFormat');
  const { t } = createI18n('en');
  for (let count = 0; count < 3000; count++) t('clean.filesChecked', { count });
  expect(made).toHaveBeenCalledTimes(1);
  made.mockRestore();
});

test.each([true, false])(
  'plurals are right (Intl.PluralRules, which Hermes lacks: %s)',
  hasRules => {
    const { PluralRules } = Intl;
    if (!hasRules) delete Intl.PluralRules;
    const { t } = createI18n('es');
    const texts = [0, 1, 2, 1e6].map(count => t('clean.filesChecked', { count }));
    Intl.PluralRules = PluralRules;
    expect(texts).toEqual([
      '0 archivos revisados',
      '1 archivo revisado',
      '2 archivos revisados',
      '1.000.000 archivos revisados',
    ]);
  },
);

test('a file name is never read as a template', () => {
  const name = '<b>$t(common.back) {{name}} $& &amp;';
  expect(createI18n('en').t('row.open', { name })).toBe(`View ${name}`);
});

test('the system language is Spanish in any region, and otherwise English', () => {
  expect(['es', 'es-MX', 'ES_419', 'est', 'fr-FR', ''].map(languageOf)).toEqual([
    'es',
    'es',
    'es',
    'en',
    'en',
    'en',
  ]);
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

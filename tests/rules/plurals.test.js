import range from 'lodash/range';
import { LANGUAGE_CODES } from '../../src/hooks/settings/rules/languages';

const { PluralRules: NodePluralRules, Locale } = Intl;
const COUNTS = [...range(1, 130), ...range(995, 1130), 2002, 11_011, 100_103, 1e6, 1_000_003];

let createTranslate;

// As on Hermes, which has neither.
beforeAll(() => {
  delete Intl.PluralRules;
  delete Intl.Locale;
  ({ createTranslate } = require('../../src/hooks/language/createTranslate'));
});
afterAll(() => Object.assign(Intl, { PluralRules: NodePluralRules, Locale }));

test.each(LANGUAGE_CODES)('the polyfill gives %s the plural forms that Node does', language => {
  const forms = ['zero', 'one', 'two', 'few', 'many', 'other'];
  const texts = Object.fromEntries(forms.map(form => [`form_${form}`, form]));
  const t = createTranslate({ language, tag: language }, texts);
  const rules = new NodePluralRules(language);
  expect(Intl.PluralRules.polyfill).toBe(true);
  expect(COUNTS.map(count => [count, t('form', { count })])).toEqual(
    COUNTS.map(count => [count, rules.select(count)]),
  );
});

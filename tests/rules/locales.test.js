import range from 'lodash/range';
import without from 'lodash/without';
import { readdirSync, readFileSync } from 'node:fs';
import { LANGUAGE_CODES } from '../../src/hooks/settings/rules/languages';

const COUNT = '{{count, number}}';

const flat = (texts, start = '') =>
  Object.entries(texts).flatMap(([key, value]) =>
    typeof value === 'string' ? [[start + key, value]] : flat(value, `${start}${key}.`),
  );
const textsIn = path => new Map(flat(JSON.parse(readFileSync(`locales/${path}.json`, 'utf8'))));
const placeholdersOf = text => (text.match(/{{.*?}}/g) ?? []).sort();

test('the registry names every file of `locales`', () => {
  const files = readdirSync('locales').filter(name => name.endsWith('.json'));
  expect(files).toEqual(LANGUAGE_CODES.map(code => `${code}.json`).sort());
});

describe.each(LANGUAGE_CODES)('%s', language => {
  const rules = new Intl.PluralRules(language);
  const countsOf = form => range(200).filter(count => rules.select(count) === form);
  const forms = without(
    [...new Set(range(200).map(count => rules.select(count)))],
    rules.select(100),
  );

  test.each(['', 'desktop/'])(
    'has every key and plural form in locales/%s, with the same placeholders',
    folder => {
      const [english, own] = [textsIn(`${folder}en`), textsIn(folder + language)];
      const keys = [...english.keys()].filter(key => !key.endsWith('_one'));
      const wanted = keys.flatMap(key => [
        key,
        ...(english.has(`${key}_one`) ? forms : []).map(form => `${key}_${form}`),
      ]);
      expect([...own.keys()].sort()).toEqual(wanted.sort());
      const changed = [...own].filter(([key, text]) => {
        const [base, form] = key.split('_');
        // A form that stands for one number alone may spell it out.
        const optional = form && countsOf(form).length === 1 ? [COUNT] : [];
        const [mine, theirs] = [text, english.get(base)].map(each =>
          without(placeholdersOf(each), ...optional),
        );
        return text.trim() === '' || mine.join() !== theirs.join();
      });
      expect(changed).toEqual([]);
    },
  );

  test('has a word for restored files that any card takes', () => {
    expect(textsIn(language).get('operation.restoredMark')).toMatch(/^[\p{L}\p{M} ]{1,20}$/u);
  });
});

test('the source uses every key', () => {
  const source = ['src', 'modules/storage/contract']
    .flatMap(folder => readdirSync(folder, { recursive: true }).map(name => `${folder}/${name}`))
    .filter(path => /\.tsx?$/.test(path))
    .map(path => readFileSync(path, 'utf8'))
    .join('\n');
  const words = new Set(source.match(/\w+/g));
  // A key that is put together, such as `caution.${caution}.row`, counts for each word of the source that fits.
  const patterns = [...source.matchAll(/`((?:[\w.]|\${[^`]*?})+)`/g)]
    .map(([, template]) => template.split(/\${[^`]*?}/))
    .filter(parts => /[a-z]\.|\.[a-z]/.test(parts.join('#')))
    .map(parts => new RegExp(`^${parts.map(part => part.replaceAll('.', '\\.')).join('(.+)')}$`));
  const isUsed = key =>
    source.includes(`'${key}'`) ||
    source.includes(`.${key.replace('.', '?.')} `) ||
    patterns.some(pattern =>
      pattern
        .exec(key)
        ?.slice(1)
        .join('.')
        .split('.')
        .every(word => words.has(word)),
    );
  expect([...textsIn('en').keys()].filter(key => !key.endsWith('_one') && !isUsed(key))).toEqual(
    [],
  );
});

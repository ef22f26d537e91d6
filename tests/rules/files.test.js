import fc from 'fast-check';
import range from 'lodash/range';
import sumBy from 'lodash/sumBy';
import { FileSet } from '../../src/hooks/fileIndex/rules/FileSet';
import { childFolder, rootFolder } from '../../src/hooks/fileIndex/rules/Folder';
import { kindOf } from '../../src/hooks/fileIndex/rules/kinds';
import { commonMimeType, isText, mimeTypeOf } from '../../src/hooks/fileIndex/rules/mimeTypes';
import { visibleName } from '../../src/hooks/fileIndex/rules/names';
import { sortedByName } from '../../src/hooks/fileIndex/rules/sortedByName';
import { breakdownOf } from '../../src/hooks/files/rules/Breakdown';
import { overviewOf } from '../../src/hooks/files/rules/Overview';
import { cutOffsAt, FILE_CATEGORIES, testOf } from '../../src/hooks/files/rules/Scope';
import { createTranslate } from '../../src/hooks/language/createTranslate';
import { ENGLISH } from '../../src/hooks/language/localeOf';
import { createFormat } from '../../src/hooks/language/useFormat';
import { show, viewBy } from '../../src/hooks/lists/rules/ListView';
import { search as searchIn, searchWords } from '../../src/hooks/lists/rules/search';
import { paragraphsOf } from '../../src/hooks/viewer/rules/paragraphs';
import { atOnce, sorted, sortedByRank } from '../../src/hooks/work/rules/Work';

const NOW = new Date(2027, 0, 15).getTime();
const VOLUME = { root: '/v', label: null, isPrimary: true };
const ROOT = rootFolder(0, VOLUME);
let ids = 0;

function fileAt(path, sizeBytes = 1, modifiedMs = NOW - 9e8) {
  const names = path.split('/');
  const name = names.pop();
  const folder = names.reduce((parent, each) => childFolder(++ids, parent, each), ROOT);
  return { id: ++ids, name, folder, sizeBytes, modifiedMs, kind: kindOf(name, sizeBytes) };
}

const shownOf = (files, view) =>
  atOnce(show(new FileSet(files), { ...viewBy('name'), ...view }, NOW));
const namesShown = (names, view) =>
  shownOf(
    names.map(name => fileAt(name)),
    view,
  ).files.map(file => file.name);

const DECOMPOSED = 'résumé.pdf'.normalize('NFD');
const NAMES = [
  'température.pdf',
  'İzmir.pdf',
  'ışık.txt',
  DECOMPOSED,
  'a (1).txt',
  'Straße.txt',
  'ΟΔΌΣ.txt',
  'Łódź ２.txt',
];

test.each([
  ['temperature', ['température.pdf']],
  ['izmir', ['İzmir.pdf']],
  ['IŞIK', ['ışık.txt']],
  ['isik', ['ışık.txt']],
  ['résumé', [DECOMPOSED]],
  ['STRASSE', ['Straße.txt']],
  ['οδος', ['ΟΔΌΣ.txt']],
  ['  2  lodz ', ['Łódź ２.txt']],
  ['(', ['a (1).txt']],
  ['.*', []],
])('a search for %j finds %j', (search, found) => {
  expect(namesShown(NAMES, { search })).toEqual(found);
});

test('names sort naturally, whatever the order of the listing', () => {
  const long = '1'.repeat(24);
  const inOrder = [
    `${long}1`,
    `${long}2`,
    'Chapter 1',
    'Chapter 2',
    'chapter 3',
    'Chapter 004',
    'Chapter ٥',
    'Chapter 10',
    'éclair',
    'Zoo',
  ];
  fc.assert(
    fc.property(fc.shuffledSubarray(inOrder, { minLength: inOrder.length }), names => {
      expect(namesShown(names)).toEqual(inOrder);
      expect(namesShown(names, { isDescending: true })).toEqual([...inOrder].reverse());
    }),
    { seed: 1, numRuns: 20 },
  );
});

test('sorting in slices gives what sorting at once does', () => {
  const numbers = fc.sample(fc.integer(), { seed: 1, numRuns: 9001 });
  expect(atOnce(sorted(numbers, (a, b) => a - b))).toEqual([...numbers].sort((a, b) => a - b));
});

test.each([true, false])(
  'by date, each month is one run, and unknown dates have their own (descending: %s)',
  isDescending => {
    const dates = [
      null,
      new Date(2026, 10, 1),
      new Date(2026, 10, 30, 23, 59, 59, 999),
      new Date(2026, 11, 1),
      null,
    ];
    const files = dates.map(date => fileAt('a', 5, date?.getTime() ?? null));
    const runs = shownOf(files, { order: 'date', isDescending }).months.map(
      ({ startMs, files: run }) => [startMs && new Date(startMs).getMonth(), run.length * 5],
    );
    expect(isDescending ? runs.reverse() : runs).toEqual([
      [null, 10],
      [10, 10],
      [11, 5],
    ]);
    expect(shownOf(files, { olderThanMonths: 2 }).files).toEqual([files[1]]);
  },
);

test.each([
  ['app/index.ts', 2e3, 'other', 'text/plain', true],
  ['Movies/show.TS', 200e6, 'video', 'video/mp2t', false],
  ['Music/list.m3u', 1, 'other', 'audio/x-mpegurl', true],
  ['page.html', 1, 'document', 'text/html', true],
  ['run.log', 1, 'other', 'text/plain', true],
  ['photo~1.png', 1, 'image', 'image/png', false],
  ['game #2.JPG', 1, 'image', 'image/jpeg', false],
  ['a.CR3', 1, 'image', 'image/*', false],
  ['a.tar.gz', 1, 'archive', 'application/gzip', false],
  ['a.epub', 1, 'document', 'application/epub+zip', false],
  ['jpg', 1, 'other', 'application/octet-stream', false],
])('%s of %d bytes is of the kind %s and the type %s; text: %s', (path, size, kind, type, text) => {
  const file = fileAt(path, size);
  expect([file.kind, mimeTypeOf(file), isText(file)]).toEqual([kind, type, text]);
});

test('several files are shared under the narrowest type that covers them', () => {
  const typeOf = (...names) => commonMimeType(names.map(name => fileAt(name)));
  expect([typeOf('a.jpg', 'b.jpg'), typeOf('a.jpg', 'b.png'), typeOf('a.jpg', 'b.pdf')]).toEqual([
    'image/jpeg',
    'image/*',
    '*/*',
  ]);
});

describe('100 GB in use', () => {
  const files = [
    fileAt('Movies/v.mp4', 4e9, NOW - 1),
    fileAt('Download/b.pdf', 1e9),
    fileAt('DCIM/.trashed-1-v.mp4', 2e9, NOW),
    fileAt('x.bin', 1e9),
  ];
  const cutOffs = cutOffsAt(NOW, 2000);
  const overview = atOnce(overviewOf(files, cutOffs));
  const slicesOf = (...args) =>
    Object.fromEntries(
      breakdownOf(overview, ...args).slices.map(({ part, bytes }) => [part, bytes / 1e9]),
    );
  const volume = { ...VOLUME, totalBytes: 128e9, freeBytes: 28e9 };

  test('has each file once in the bar, and the rest is apps and system', () => {
    expect(slicesOf(volume, true)).toEqual({
      video: 4,
      document: 1,
      other: 1,
      hidden: 2,
      system: 92,
    });
    expect(slicesOf(volume, false).unseen).toBe(92);
    expect(breakdownOf(overview, { ...volume, freeBytes: 127e9 }, true).isOverfull).toBe(true);
  });

  test('has in each category’s list what its tile counts', () => {
    const counts = FILE_CATEGORIES.map(
      category => files.filter(testOf({ category }, cutOffs)).length,
    );
    expect(counts).toEqual([0, 1, 0, 1, 0, 0, 1, 1, 1, 1, 1]);
    expect(FILE_CATEGORIES.map(category => overview.categories[category].count)).toEqual(counts);
  });
});

test.each([
  ['DCIM/100MEDIA/a', 'Camera'],
  ['dcim/SCREENSHOTS/x/a', 'Screenshots'],
  ['Pictures/Screenshots/a', 'Screenshots'],
  ['Downloads/x/a', 'Downloads'],
  ['Android/media/com.whatsapp/WhatsApp/Media/WhatsApp Video/Sent/a', 'WhatsApp videos'],
  ['Android/media/org.chat/Voice Notes/202601/a', 'org.chat voice notes'],
  ['Android/media/org.game/saves/a', 'Apps’ folders'],
  ['Pictures/Trip/a', 'Pictures'],
  ['a', 'Internal storage'],
])('the source of %s is %s', (path, name) => {
  expect(createFormat(createTranslate(ENGLISH), ENGLISH).source(fileAt(path).folder.source)).toBe(
    name,
  );
});

test('direction and control characters in a name show as marks', () => {
  expect(visibleName('a\u202Egpj.exe\n写真 👩‍💻')).toBe('a[U+202E]gpj.exe[U+000A]写真 👩‍💻');
});

test('text is cut into short pieces that lose nothing and split no character', () => {
  const part = fc.constantFrom(
    '\n',
    '\r\n',
    'word ',
    '🐊'.repeat(801),
    'x'.repeat(1499),
    '\n'.repeat(40),
  );
  fc.assert(
    fc.property(fc.array(part, { maxLength: 12 }), parts => {
      const text = parts.join('');
      const pieces = paragraphsOf(text);
      expect(pieces.join('').replace(/\n/g, '')).toBe(text.replace(/[\r\n]/g, ''));
      expect(pieces.every(piece => piece.length <= 1500 && piece.isWellFormed())).toBe(true);
    }),
    { seed: 1 },
  );
  expect(paragraphsOf('a\r\n\r\nb')).toEqual(['a\n\nb']);
});

test('sorting by rank gives the order of sorting by comparison, whatever the ranks', () => {
  const rank = fc.oneof(fc.nat(3), fc.nat(), fc.maxSafeNat());
  const compare = (a, b) => b.rank - a.rank || b.at - a.at;
  const property = fc.property(fc.array(rank, { maxLength: 600, size: 'max' }), ranks => {
    const items = ranks.map((each, at) => ({ rank: each, at }));
    expect(atOnce(sortedByRank(items, item => item.rank, compare))).toEqual(
      items.slice().sort(compare),
    );
  });
  fc.assert(property, { seed: 20270105, numRuns: 60 });
});

test('a search across thousands of names finds exactly those that hold every word', () => {
  const files = range(5000).map(at => ({ name: `É\n${at} x${at % 7}`, sizeBytes: at }));
  for (const [text, words] of [
    ['204', ['204']],
    ['X3 99', ['x3', '99']],
    ['e', []],
  ]) {
    const expected = files.filter(({ name }) => words.every(word => name.includes(word)));
    expect(atOnce(searchIn(files, text))).toEqual({
      files: expected,
      bytes: sumBy(expected, 'sizeBytes'),
    });
  }
});

test('names that are sorted in runs come in the same order', () => {
  const folder = { prefix: '/' };
  const files = range(500).map(at => ({
    folder,
    name: `Página ${(at * 7919) % 311} ${at % 2 ? 'a' : 'B'}${at}`,
  }));
  expect(atOnce(sortedByName(files, 64))).toEqual(atOnce(sortedByName(files)));
});

test('a word that is repeated is searched for once', () => {
  expect(searchWords(`${'IMG '.repeat(5000)}img 2024`)).toEqual(['img', '2024']);
});

import { childFolder, rootFolder } from '../../src/hooks/fileIndex/rules/Folder';
import { videosForCard } from '../../src/hooks/suggestions/rules/videosForCard';
import { problemOfName, questionOn } from '../../src/hooks/operations/filing/rules/nameRules';
import { destinationProblemOf } from '../../src/hooks/operations/transfer/rules/destinationProblem';
import { atOnce } from '../../src/hooks/work/rules/Work';

const internal = rootFolder(0, { root: '/internal', isPrimary: true });
const card = rootFolder(1, { root: '/card', isPrimary: false });
const folderAt = path =>
  path.split('/').reduce((parent, name) => childFolder(2, parent, name), internal);

test.each([
  ['', 'empty'],
  ['.', 'dots'],
  ['..', 'dots'],
  ['Misc.', 'lastDot'],
  ...[...'/\\<>:"|?*\n\u007f\ud800'].map(character => [`a${character}b`, 'character']),
  ['a'.repeat(255), null],
  ['a'.repeat(256), 'tooLong'],
  ['税'.repeat(85), null],
  ['😀'.repeat(64), 'tooLong'],
  ['100% sure', null],
  ['.storagecleanerbin', 'reserved'],
  ['.trashed-1-a.jpg', 'reserved'],
  ['.PENDING-1-a.jpg', 'reserved'],
])('the name %j has the problem %s', (name, problem) => {
  expect(problemOfName(name, { parent: internal })).toBe(problem);
});

test.each([
  ['a.jpg', 'b.JPG', false, null],
  ['a.jpg', 'a.png', false, 'ending'],
  ['a.jpg', 'a', false, 'ending'],
  ['a.jpg', '.a.jpg', false, 'hidden'],
  ['.a', '.b', false, null],
  ['v1.0', 'v2', true, null],
])('renaming %s to %s asks first only where it should', (oldName, name, isFolder, question) => {
  expect(questionOn(name, { oldName, isFolder })).toBe(question);
});

test('only what goes to another volume, or is copied, needs room', () => {
  const items = [{ folder: folderAt('A'), sizeBytes: 2e9 }];
  const problemAt = (name, destination, folders = []) =>
    destinationProblemOf(
      { files: items, folders },
      { items, paths: new Map() },
      { keepsSource: name === 'copy', destination },
      100e6,
    )?.reason;
  expect(problemAt('move', folderAt('B'))).toBeUndefined();
  expect(problemAt('copy', folderAt('B'))).toBe('noRoom');
  expect(problemAt('move', card)).toBe('noRoom');
  expect(problemAt('move', folderAt('A'))).toBe('alreadyThere');
  expect(problemAt('move', folderAt('B/C'), [folderAt('B')])).toBe('ownInside');
});

test('the plan takes the largest videos that fit the card, no more than it needs, and none that an app expects', () => {
  const video = (name, sizeGB, path = 'Movies') => ({
    name,
    kind: 'video',
    sizeBytes: sizeGB * 1e9,
    folder: folderAt(path),
  });
  const files = [
    video('small', 0.05),
    video('one', 1),
    video('nine', 9),
    video('three', 3),
    video('two', 2),
    video('kept', 4),
    video('chat', 4, 'Android/media/chat/Video'),
  ];
  const terms = { largeBytes: 1e8, cardFreeBytes: 8e9, isProtected: ({ name }) => name === 'kept' };
  const namesFor = wantedBytes =>
    atOnce(videosForCard(files, { ...terms, wantedBytes })).map(({ name }) => name);
  expect(namesFor(Infinity)).toEqual(['three', 'two', 'one']);
  expect(namesFor(4e9)).toEqual(['three', 'two']);
});

test.each([
  ['Trash', true, 'binName'],
  ['RECYCLE', true, 'binName'],
  ['Trash', false, null],
  ['Trash talk', true, null],
])('the name %s, for a folder: %s, asks: %s', (name, isFolder, question) => {
  expect(questionOn(name, { oldName: 'Old', isFolder })).toBe(question);
});

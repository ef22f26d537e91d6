import { fireEvent, screen } from '@testing-library/react-native';
import { zipOf } from '../../desktop/sample/harmlessFiles';
import {
  button,
  expectTexts,
  openApp,
  phoneWith,
  pressBack,
  settle,
  tap,
} from '../support/openApp';

async function openList(files, name, access) {
  const phone = phoneWith(files, access);
  await openApp(phone);
  await tap('Files', 'tab');
  await tap(name);
  return phone;
}

async function hold(name) {
  fireEvent(button(name), 'longPress');
  await settle();
}

const namesShown = () =>
  screen.queryAllByText(/^\w+\.(pdf|jpg|mp4)$|^Tiny$/).map(each => each.props.children.trim());

const DOCUMENTS = {
  'a.pdf': { ageDays: 1 },
  'b.pdf': { ageDays: 2 },
  'c.pdf': { ageDays: 400 },
  'd.pdf': { ageDays: 401 },
};

test('the bar counts the ticks that a chip hides, and can drop them', async () => {
  await openList(DOCUMENTS, /^Documents/);
  await tap('Select all');
  await tap('Over 1 year old', 'checkbox');
  expectTexts('4 selected', '2 selected files are hidden from view.');
  await tap('Deselect hidden');
  expect(screen.queryByText(/hidden from view/)).toBeNull();
  await tap('Delete');
  expectTexts('Delete 2 files (2 MB)?', 'c.pdf', 'd.pdf');
});

test('with ticks made, the viewer’s Delete and Share name them and take them', async () => {
  const phone = await openList(DOCUMENTS, /^Documents/);
  const shareFiles = jest.spyOn(phone.storage, 'shareFiles');
  await tap(/^a\.pdf/);
  for (let count = 0; count < 3; count++) {
    await tap('Select', 'checkbox');
    await tap('Next');
  }
  await tap('Share 3 files');
  expect(shareFiles.mock.calls[0][1]).toHaveLength(3);
  await tap('Delete 3 files');
  await tap('Delete permanently');
  expect(phone.paths()).toEqual(['d.pdf']);
});

test('chips part photos from videos and sent from received, only where a list has both', async () => {
  const media = 'Android/media/com.chat/Media';
  await openList(
    {
      [`${media}/Chat Images/got.jpg`]: {},
      [`${media}/Chat Documents/SENT/gave.jpg`]: {},
      [`${media}/Other Images/either.jpg`]: {},
      'DCIM/Sent/clip.mp4': {},
    },
    'Search',
  );
  for (const [chip, names] of [
    ['Sent', ['gave.jpg']],
    ['Received', ['got.jpg']],
    ['Videos', []],
    ['Received', ['clip.mp4']],
  ]) {
    await tap(chip, 'checkbox');
    expect(namesShown()).toEqual(names);
  }
  await tap('Back');
  await tap(/^Videos/);
  expect(screen.queryByRole('checkbox', { name: /^(Photos|Sent)$/ })).toBeNull();
});

test('a folder lists its files among its subfolders by size, and hiding keeps the ticks', async () => {
  await openList(
    {
      'big.mp4': { sizeBytes: 150e6 },
      'Tiny/x': { sizeBytes: 90 },
      'small.pdf': { sizeBytes: 9 },
      '.secret/y': {},
    },
    'Folders by size',
  );
  await tap(/^Internal storage/);
  expect(namesShown()).toEqual(['big.mp4', 'Tiny', 'small.pdf']);
  await tap(/^Show hidden/, 'switch');
  await hold(/^big\.mp4/);
  await tap(/^\.secret/, 'checkbox');
  await tap(/^Show hidden/, 'switch');
  expectTexts('2 selected', '1 selected file is hidden from view.');
  await tap('Deselect hidden');
  expectTexts('1 selected', '150 MB');
});

test('"Hidden and bins" opens to its files', async () => {
  await openList({ '.secret/y.pdf': {}, 'a.pdf': {} }, /^Hidden and bins/);
  expect(namesShown()).toEqual(['y.pdf']);
});

test('a kept folder can be selected to be moved, but not deleted, and its notice ends with the selection', async () => {
  await openList({ 'Kept/a.pdf': {}, 'Other/b.pdf': {} }, 'Folders by size');
  await tap(/^Internal storage/);
  await hold(/^Kept/);
  await tap('Keep');
  await tap('Add to Keep list');
  await hold(/^Kept/);
  expectTexts(/left out/);
  expect(button('Delete')).toBeDisabled();
  expect(button('More')).toBeEnabled();
  await pressBack();
  expect(screen.queryByText(/left out/)).toBeNull();
});

test('with limited access a list says what it cannot show', async () => {
  await openList({ 'DCIM/a.jpg': {} }, /^Images/, { allFiles: false });
  expectTexts(/^Only the photos, videos and audio that you allowed/);
});

describe('a preview', () => {
  async function view(name, content) {
    await openList({ [name]: { content, sizeBytes: content.length } }, 'Search');
    await tap(`View ${name}`);
  }

  test('shows a text in another encoding, and names the cause of its gaps', async () => {
    await view('towns.csv', Buffer.from('Le\xf3n;1', 'latin1'));
    expectTexts('Le\uFFFDn;1', /could not be read, and show as/);
  });

  test.each([
    ['plain words', 'plain words'],
    ['\x7fELF\0\0', 'No preview for this kind of file'],
  ])('tries a file with no ending as text: %j', async (content, shown) => {
    await view('README', content);
    expectTexts(shown);
    expect(screen.queryByText(/not UTF-8/)).toBeNull();
  });

  test('lists a ZIP’s files with their sizes', async () => {
    await view('a.ZIP', zipOf(['trip/', 'trip/año.jpg', 'notes.txt'], 2e6));
    expectTexts('Unpacked: 2 files · 4 MB', 'trip/año.jpg', '2 MB');
  });

  test('says why a ZIP cannot be listed', async () => {
    await view('a.zip', zipOf(['a.txt']).subarray(0, 40));
    expectTexts('It is not a ZIP, or its end is missing');
  });
});

describe('Sort through', () => {
  const sortThrough = () => tap('Sort through');

  test('ticks what is discarded, steps back, and keeps its place and ticks after the list was left', async () => {
    const phone = await openList(DOCUMENTS, /^Documents/);
    await sortThrough();
    await tap('Discard');
    await tap('Discard');
    await tap('One step back');
    expectTexts('b.pdf', 'Discarded: 1 file · 1 MB');
    await tap('Skip');
    for (let page = 0; page < 3; page++) await pressBack();
    await tap(/^Documents/);
    await sortThrough();
    expectTexts('c.pdf', /^3 of 4/, 'Discarded: 1 file · 1 MB');
    await tap('Discard');
    await tap('Finish');
    await tap('Delete permanently');
    await tap('Done');
    expect(phone.paths()).toEqual(['b.pdf', 'd.pdf']);
    expectTexts('d.pdf', /^2 of 2/, 'Discarded: 0 files · 0 B');
  });

  test('does not tick again what the owner deselected', async () => {
    await openList(DOCUMENTS, /^Documents/);
    await sortThrough();
    await tap('Discard');
    await tap('Back');
    await tap('Deselect all');
    await sortThrough();
    expectTexts('b.pdf', 'Discarded: 0 files · 0 B');
  });

  test('takes only its month, passes over the Keep list, and leaves other ticks out of its confirm', async () => {
    const on = (month, day) => ({ modifiedMs: new Date(2026, month, day).getTime() });
    await openList({ 'a.pdf': on(6, 31), 'b.pdf': on(6, 1), 'c.pdf': on(5, 30) }, /^Documents/);
    await hold(/^a\.pdf/);
    await tap('Keep');
    await tap('Add to Keep list');
    await hold(/^c\.pdf/);
    await tap('Sort through July 2026');
    expectTexts('b.pdf', /^1 of 1/);
    await tap('Discard');
    await tap('Delete 1 file');
    expectTexts('Delete 1 file (1 MB)?');
  });

  test('takes a month of the bin by the day of the move, not by the files’ dates', async () => {
    const binned = (month, name) =>
      `.StorageCleanerBin/${new Date(2026, month, 9).getTime()}/${name}`;
    await openList({ [binned(6, 'a.pdf')]: {}, [binned(5, 'b.pdf')]: {} }, /^Bin/);
    await tap('All files');
    await tap('Sort through July 2026');
    expectTexts('a.pdf', /^1 of 1/);
  });

  test('never offers a kept copy in Clean', async () => {
    const phone = phoneWith({
      'Download/a.jpg': { content: 'A' },
      'Download/b.jpg': { content: 'A', ageDays: 1 },
    });
    await openApp(phone);
    for (const [name, role] of [['Clean', 'tab'], ['Scan'], [/^Duplicate images/], [/Download/]])
      await tap(name, role);
    await sortThrough();
    await tap('Discard');
    await tap('Delete 1 file');
    await tap('Delete permanently');
    expect(phone.paths()).toEqual(['Download/b.jpg']);
  });

  test('plays a video muted, and not under a sheet', async () => {
    await openList({ 'a.mp4': { ageDays: 1 }, 'b.mp4': {} }, /^Videos/);
    await sortThrough();
    await tap('Discard');
    const player = () => screen.UNSAFE_getByType('Video');
    fireEvent(player(), 'load');
    expect(player().props).toMatchObject({ muted: true, paused: false });
    await tap('Finish');
    expect(player().props.paused).toBe(true);
  });
});

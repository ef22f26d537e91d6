import { memoryStore, untilSettled } from '../../desktop/HeadlessApp';
import { resized } from '../../desktop/sample/photos/shoot';
import { keepFiles, makeBest } from '../../src/hooks/decisions/decisionActions';
import { decisionsCleared } from '../../src/hooks/decisions/decisionsSlice';
import { indexChanged } from '../../src/hooks/fileIndex/indexSlice';
import { confirm } from '../../src/hooks/operations/confirmSheet';
import { deleteFiles } from '../../src/hooks/operations/deleteFiles';
import { retrySaving } from '../../src/hooks/saving/retrySaving';
import { progressIn } from '../../src/hooks/sortThrough/rules/Progress';
import { fileAnswered } from '../../src/hooks/sortThrough/sortThroughSlice';
import { Owner, testPathOf } from '../support/Owner';
import { shotOf, writePictures } from '../support/photos';
import { withRealPhone } from '../support/withRealPhone';

let phone;
let saved;
withRealPhone(each => ([phone, saved] = [each, new Map()]));

/** A start of the app with what the last one saved. */
async function started(last) {
  await last?.does(retrySaving());
  return (
    await (await Owner.of(phone, { keyValueStore: memoryStore(saved) })).scan()
  ).findSimilar();
}

/** Three old retakes, of which the second is the best. */
const retakesIn = folder => ({
  [`${folder}/1.jpg`]: shotOf(1, 0, { take: 1, isShaken: true }),
  [`${folder}/2.jpg`]: shotOf(1, 4),
  [`${folder}/3.jpg`]: shotOf(1, 8, { take: 2, isShaken: true }),
});
const setOf = owner => owner.results.sections.similarPhoto[0].set;

describe('“Keep all”', () => {
  test.each([
    ['the twin', 'Download/1.jpg'],
    ['the photo that has a twin', 'DCIM/Camera/1.jpg'],
    ['the best', 'DCIM/Camera/2.jpg'],
  ])('outlives the loss of %s, and a restart', async (_, lost) => {
    const retakes = retakesIn('DCIM/Camera');
    await writePictures(phone, { ...retakes, 'Download/1.jpg': retakes['DCIM/Camera/1.jpg'] }, 400);
    const owner = await started();
    await owner.does(keepFiles(setOf(owner).photos));
    expect(owner.suggested).toEqual({ safe: ['Download/1.jpg'] });
    phone.remove(lost);
    const { safe, ...others } = (await started(owner)).suggested;
    expect([safe, others]).toEqual([lost.endsWith('2.jpg') ? ['Download/1.jpg'] : undefined, {}]);
  });

  test('keeps the photos out of the cards that go by age, until they are offered again', async () => {
    await writePictures(phone, retakesIn('Download'), 400);
    const owner = await started();
    await owner.does(keepFiles(setOf(owner).photos));
    ['2', '3'].forEach(name => phone.remove(`Download/${name}.jpg`));
    const later = await started(owner);
    expect(later.suggested).toEqual({});
    await later.does(decisionsCleared());
    expect((await started(later)).suggested).toEqual({ oldDownloads: ['Download/1.jpg'] });
  });

  test('follows a file to a card that rounds its date', async () => {
    phone.write({ 'Podcasts/a.mp3': { ageDays: 400 } });
    const owner = await started();
    const before = owner.files['Podcasts/a.mp3'];
    await owner.does(keepFiles([before]));
    const after = { ...before, modifiedMs: before.modifiedMs + 1000 };
    const change = { gone: [], came: [], changed: [], moved: [{ before, after }] };
    await owner.does(indexChanged({ index: owner.index, change }));
    phone.remove('Podcasts/a.mp3');
    phone.write({ 'SD/Podcasts/a.mp3': { modifiedMs: after.modifiedMs } });
    expect((await started(owner)).suggested).toEqual({});
  });
});

describe('“Make this the best”', () => {
  test('outlives a move and a restart, and gives way to the next choice', async () => {
    await writePictures(phone, retakesIn('DCIM/Camera'));
    const owner = await started();
    for (const name of ['1', '3'])
      await owner.does(makeBest(owner.files[`DCIM/Camera/${name}.jpg`], setOf(owner).photos));
    await owner.rename('DCIM/Camera/3.jpg', 'mine.jpg');
    const later = await started(owner);
    expect(later.rows['DCIM/Camera/mine.jpg']).toBe('keptCopy');
    expect(later.suggested).toEqual({ retakes: ['DCIM/Camera/1.jpg', 'DCIM/Camera/2.jpg'] });
    expect(saved.get('settledPhotos')).not.toMatch(/jpg|Camera/);
  });

  test('on a chat’s copy leaves the camera’s files to be ticked one by one', async () => {
    const retakes = retakesIn('DCIM/Camera');
    const inChat = 'Telegram/Telegram Images/a.jpg';
    const small = resized(await retakes['DCIM/Camera/2.jpg'], 500, 60);
    await writePictures(phone, { ...retakes, [inChat]: small });
    const owner = await started();
    await owner.does(makeBest(owner.files[inChat], setOf(owner).photos));
    for (const path of Object.keys(retakes))
      expect(owner.rows[path]).toBe('retake original similar');
    owner.selectCautioned();
    expect([owner.selected, owner.suggested]).toEqual([[], {}]);
  });

  test('on a smaller copy takes its group out of the card that promises a better version', async () => {
    const picture = await shotOf(1, 0);
    const [small, smaller] = ['a', 'b'].map(name => `Telegram/Telegram Images/${name}.jpg`);
    await writePictures(phone, {
      'DCIM/Camera/1.jpg': picture,
      [small]: resized(picture, 600, 70),
      [smaller]: resized(picture, 400, 60),
    });
    const owner = await started();
    expect(owner.suggested).toEqual({ smallerCopies: [small, smaller] });
    await owner.does(makeBest(owner.files[smaller], setOf(owner).photos));
    expect(owner.suggested).toEqual({});
  });
});

describe('a file that is starred after the scan', () => {
  test('is left out when the sheet opens, which then asks again', async () => {
    await writePictures(phone, retakesIn('DCIM/Camera'));
    const owner = await started();
    owner.tickCards();
    await phone.engine.call('setFavourites', 'DCIM/Camera/1.jpg');
    expect(owner.openSheet().items).toHaveLength(2);
    await owner.store.dispatch(confirm('delete'));
    expect([phone.paths().length, owner.state.operation.plan.leftOut.favourites]).toEqual([3, 1]);
    await owner.confirm();
    expect(phone.paths()).toEqual(['DCIM/Camera/1.jpg', 'DCIM/Camera/2.jpg']);
    expect([owner.rows['DCIM/Camera/1.jpg'], owner.selected]).toEqual([
      'retake favourite similar',
      [],
    ]);
  });

  test('can be deleted from Files once the sheet has said that it is a favourite', async () => {
    phone.write({ 'a.jpg': {} });
    const owner = await started();
    await phone.engine.call('setFavourites', 'a.jpg');
    owner.store.dispatch(deleteFiles([owner.files['a.jpg']]));
    await owner.store.dispatch(confirm('delete'));
    await owner.store.dispatch(confirm('delete'));
    expect([owner.state.operation.plan.items, phone.paths()]).toEqual([[], ['a.jpg']]);
    owner.closeSheet();
    await owner.does(untilSettled());
    owner.store.dispatch(deleteFiles([owner.files['a.jpg']]));
    expect(owner.state.operation.plan.cautions).toEqual([{ caution: 'favourite', count: 1 }]);
    await owner.confirm();
    expect(phone.paths()).toEqual([]);
  });
});

describe('an answer in Sort through', () => {
  const discardedOf = (owner, files = owner.index.present.files) =>
    progressIn(files, owner.state.sortThrough.answers).discarded.map(testPathOf);
  const discard = (owner, file) => owner.does(fileAnswered({ file, answer: 'discard' }));

  test('outlives a move and a restart, holds for no twin, and saves no name', async () => {
    phone.write({ 'Trip/secret.jpg': { content: 'A' }, 'Best/secret.jpg': { content: 'A' } });
    const owner = await started();
    await discard(owner, owner.files['Trip/secret.jpg']);
    await owner.move(['Trip/secret.jpg'], 'SD/');
    expect(discardedOf(await started(owner))).toEqual(['SD/secret.jpg']);
    expect(saved.get('sortThrough')).not.toMatch(/secret|Trip/);
  });

  test('does not discard again what was restored from the bin', async () => {
    phone.write({ 'a.jpg': {} });
    const owner = await started();
    await discard(owner, owner.files['a.jpg']);
    await owner.binInFiles('a.jpg');
    await owner.restore();
    expect([phone.paths(), discardedOf(owner)]).toEqual([['a.jpg'], []]);
  });

  test('that discarded an extra copy is void once that is the only copy', async () => {
    phone.write({
      'Download/a.jpg': { content: 'A', ageDays: 400 },
      'DCIM/a.jpg': { content: 'A' },
    });
    const owner = await started();
    await discard(owner, owner.item('Download/a.jpg'));
    expect(discardedOf(owner, owner.items)).toEqual(['Download/a.jpg']);
    phone.remove('DCIM/a.jpg');
    const later = await started(owner);
    expect([later.items.length, discardedOf(later, later.items)]).toEqual([1, []]);
  });
});

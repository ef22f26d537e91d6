import fs from 'node:fs';
import { Owner } from '../support/Owner';
import { withRealPhone } from '../support/withRealPhone';

let phone;
const scanned = withRealPhone(fresh => (phone = fresh));

const FILES = {
  'Trip/a.jpg': { sizeBytes: 40, ageDays: 400 },
  'Trip/b.jpg': { sizeBytes: 50, ageDays: 300 },
};
const PATHS = Object.keys(FILES);
const datesIn = ({ files }) =>
  Object.entries(files)
    .map(([path, file]) => [path, file.modifiedMs])
    .sort();

test('a volume that takes dates gets no remark', async () => {
  const owner = await scanned(FILES);
  expect(await owner.move(PATHS, 'SD/')).toMatchObject({ failed: {}, lostDateCount: 0 });
});

describe.each(['refused', 'ignored'])('on a card where dates are %s', behaviour => {
  beforeEach(() => phone.restartEngine([`-Dcard.dates=${behaviour}`]));

  test('copies arrive whole, and are counted as having lost their dates', async () => {
    const owner = await scanned(FILES);
    const before = phone.contents();
    const { failed, lostDateCount } = await owner.copy(PATHS, 'SD/');
    expect([failed, lostDateCount]).toEqual([{}, 2]);
    expect(phone.contents()).toMatchObject({
      ...before,
      'SD/a.jpg': { bytes: before['Trip/a.jpg'].bytes },
      'SD/b.jpg': { bytes: before['Trip/b.jpg'].bytes },
    });
    expect(datesIn(owner)).toEqual(datesIn(await (await Owner.of(phone)).refresh()));
  });

  test('a moved file is listed as it is there, and passes the checks of a deletion', async () => {
    const owner = await scanned(FILES);
    const { id } = owner.files['Trip/a.jpg'];
    const { failed, lostDateCount } = await owner.move(PATHS, 'SD/');
    expect([failed, lostDateCount]).toEqual([{}, 2]);
    owner.closeSheet();
    const modifiedMs = Math.floor(fs.statSync(phone.locate('SD/a.jpg')).mtimeMs);
    expect(owner.files['SD/a.jpg']).toMatchObject({ id, modifiedMs });
    expect((await owner.deleteInFiles(['SD/a.jpg'])).failed).toEqual({});
    expect(phone.paths()).toEqual(['SD/b.jpg']);
  });

  test('Undo brings each file back with the date that it had', async () => {
    const owner = await scanned(FILES);
    const [contents, dates] = [phone.contents(), datesIn(owner)];
    await owner.move(['Trip/'], 'SD/');
    expect(phone.paths()).toEqual(['SD/Trip/a.jpg', 'SD/Trip/b.jpg']);
    const { failed, lostDateCount } = await owner.undo();
    expect([failed, lostDateCount]).toEqual([{}, 0]);
    expect([phone.contents(), datesIn(owner)]).toEqual([contents, dates]);
  });

  test('Clean lists what a fresh scan would', async () => {
    const owner = await scanned({ 'Documents/old.pdf': { sizeBytes: 20e6, ageDays: 400 } });
    expect(Object.keys(owner.rows)).toEqual(['Documents/old.pdf']);
    await owner.move(['Documents/old.pdf'], 'SD/');
    expect(phone.paths()).toEqual(['SD/old.pdf']);
    expect(owner.rows).toEqual((await scanned({})).rows);
  });
});

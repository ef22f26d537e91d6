import { StandInPhone } from '../support/StandInPhone';
import { withRealPhone } from '../support/withRealPhone';

let phone;
const scanned = withRealPhone(fresh => (phone = fresh), StandInPhone);

const small = { sizeBytes: 40 };
const FILES = {
  'Trip/a.jpg': small,
  'Trip/a.xmp': small,
  'Trip/b.mp4': small,
  'Trip/plan.pdf': small,
  'Other/x': small,
};
const ALLOW = { media: 'granted', photoLocations: true };

/** What was on the card each time that the dialog opened. */
let dialogs;

/** An owner who has granted All Files Access alone. */
async function ownerWhoAnswers(answer) {
  dialogs = [];
  phone.mediaAnswer = answer;
  await phone.setAccess({ media: 'denied', photoLocations: false });
  function requestPhotoLocations() {
    dialogs.push(phone.paths().filter(path => path.startsWith('SD/')));
    return phone.storage.requestPhotoLocations();
  }
  return scanned(FILES, { storage: { ...phone.storage, requestPhotoLocations } });
}

test.each([
  ['move', 'Trip/a.jpg', 'SD/'],
  ['move', 'Trip/b.mp4', 'SD/'],
  ['move', 'Trip/', 'SD/'],
  ['copy', 'Trip/a.jpg', 'SD/'],
  ['copy', 'Trip/a.jpg', 'Other/'],
])('without locations, a %s of %s to %s changes nothing', async (name, path, destination) => {
  const owner = await ownerWhoAnswers({});
  const before = [phone.contents(), phone.folders(0), phone.folders(1)];
  expect(await owner.transfer(name, [path], destination)).toMatchObject({
    hindrance: 'photoLocations',
    handled: [],
    failures: [],
    untouchedCount: 0,
    failureCause: null,
  });
  expect([phone.contents(), phone.folders(0), phone.folders(1)]).toEqual(before);
  expect([dialogs.length, owner.state.history.records]).toEqual([1, []]);
});

test('the owner is asked before the first copy, and not again after allowing it', async () => {
  const owner = await ownerWhoAnswers(ALLOW);
  const before = phone.contents();
  expect((await owner.move(['Trip/'], 'SD/')).handled).toHaveLength(4);
  expect(phone.paths()).toContain('SD/Trip/a.jpg');
  await owner.undo();
  expect([dialogs, phone.contents()]).toEqual([[[]], before]);
});

test('access to some photos without their locations is not enough', async () => {
  const owner = await ownerWhoAnswers({ media: 'limited' });
  expect((await owner.move(['Trip/a.jpg'], 'SD/')).hindrance).toBe('photoLocations');
  expect(phone.paths()).toEqual(Object.keys(FILES).sort());
});

test('Undo leaves a photo on the card once locations are hidden again', async () => {
  const owner = await ownerWhoAnswers(ALLOW);
  await owner.move(['Trip/b.mp4'], 'SD/');
  const { records } = owner.state.history;
  phone.mediaAnswer = {};
  await phone.setAccess({ photoLocations: false });
  expect((await owner.undo()).hindrance).toBe('photoLocations');
  expect(phone.paths()).toContain('SD/b.mp4');
  expect(owner.state.history.records).toEqual(records);
});

test('nothing is copied if the dialog cannot be shown', async () => {
  await phone.setAccess({ photoLocations: false });
  const requestPhotoLocations = () => Promise.reject(new Error('The app is not open'));
  const owner = await scanned(FILES, { storage: { ...phone.storage, requestPhotoLocations } });
  expect((await owner.move(['Trip/a.jpg'], 'SD/')).failureCause).toBe('The app is not open');
  expect(phone.paths()).toEqual(Object.keys(FILES).sort());
});

test('nothing is asked where no photo or video is read', async () => {
  const owner = await ownerWhoAnswers({});
  await owner.move(['Trip/plan.pdf'], 'SD/');
  await owner.move(['Trip/b.mp4'], 'Other/');
  await owner.rename('Other/b.mp4', 'c.mp4');
  expect(dialogs).toEqual([]);
  expect(phone.paths()).toEqual([
    'Other/c.mp4',
    'Other/x',
    'SD/plan.pdf',
    'Trip/a.jpg',
    'Trip/a.xmp',
  ]);
});

import { runJob } from '../../src/hooks/work/runJob';
import { afterEachStep } from '../support/afterEachStep';
import { StandInPhone } from '../support/StandInPhone';
import { withRealPhone } from '../support/withRealPhone';

let phone;
const scanned = withRealPhone(fresh => (phone = fresh), StandInPhone);

/** Starts a search that runs until the test ends it. */
function startEndlessSearch({ store }) {
  let finish;
  const finished = new Promise(resolve => (finish = resolve));
  const job = store.dispatch(runJob({ name: 'similar', run: () => () => finished }));
  return () => {
    finish();
    return job;
  };
}

test('the screen stays on while similar photos are searched for, and no longer', async () => {
  const whileSearching = [];
  function nextPhotos() {
    whileSearching.push(phone.isScreenKeptOn);
    return phone.storage.nextPhotos();
  }
  const owner = await scanned(
    { 'DCIM/Camera/a.jpg': {}, 'DCIM/Camera/b.jpg': {} },
    { storage: { ...phone.storage, nextPhotos } },
  );
  await owner.findSimilar();
  expect([new Set(whileSearching), phone.isScreenKeptOn]).toEqual([new Set([true]), false]);
});

test('a job that ends leaves the screen on for one that still runs', async () => {
  const owner = await scanned({});
  const endSearch = startEndlessSearch(owner);
  await owner.store.dispatch(runJob({ name: 'refresh', run: () => async () => {} }));
  expect(phone.isScreenKeptOn).toBe(true);
  await endSearch();
  expect(phone.isScreenKeptOn).toBe(false);
});

test('a search that ends during an operation leaves the screen on for it', async () => {
  const afterSearch = [];
  const storage = afterEachStep(phone.storage, async () => {
    await endSearch();
    afterSearch.push(phone.isScreenKeptOn);
  });
  const owner = await scanned({ 'A/a.pdf': {}, 'B/b.pdf': {} }, { storage });
  const endSearch = startEndlessSearch(owner);
  await owner.move(['A/a.pdf'], 'B/');
  expect([new Set(afterSearch), phone.isScreenKeptOn]).toEqual([new Set([true]), false]);
});

test('a job that fails lets the screen go dark', async () => {
  const owner = await scanned({});
  const run = () => () => Promise.reject(new Error(`Kept on: ${phone.isScreenKeptOn}`));
  await owner.store.dispatch(runJob({ name: 'similar', run }));
  expect([owner.state.work.jobs.similar.cause, phone.isScreenKeptOn]).toEqual([
    'Kept on: true',
    false,
  ]);
});

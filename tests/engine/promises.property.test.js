import fc from 'fast-check';
import { createHash } from 'node:crypto';
import fs from 'node:fs';
import { keepFiles } from '../../src/hooks/decisions/decisionActions';
import { confirm } from '../../src/hooks/operations/confirmSheet';
import { tickMany } from '../../src/hooks/selection/tickMany';
import { Owner, testPathOf } from '../support/Owner';
import {
  BACKUPS,
  drawPictures,
  isInAlbumOrProject,
  isJunk,
  randomPhone,
  writeRandomPhone,
} from '../support/randomPhone';
import { RealPhone } from '../support/RealPhone';

// For a long run: SEED=1 SEQUENCES=5000 npx jest promises.property
const SEED = Number(process.env.SEED ?? 20270106);
const SEQUENCES = Number(process.env.SEQUENCES ?? 40);

const phone = new RealPhone();
afterAll(() => phone.close());

const digestOf = bytes => createHash('sha1').update(bytes).digest('hex');
const digestOfEntry = ({ content, sizeBytes }) => digestOf(Buffer.concat([content], sizeBytes));
const volumeOf = path => (path.startsWith('SD/') ? 'card' : 'internal');
const one = (items, pick) => items[pick % items.length];

/** What the disk holds, and what that says of the promises. It asks the app nothing. */
class Disk {
  constructor(zips, pictures) {
    this.zips = zips;
    this.pictures = new Map(pictures.map(picture => [digestOf(picture.content), picture]));
    this.digests = new Map(
      phone.paths().map(path => [path, digestOf(fs.readFileSync(phone.locate(path)))]),
    );
  }

  /** Junk can be cleared next, so it stands in for nothing. */
  lastingBeside(path) {
    return [...this.digests]
      .filter(([other]) => volumeOf(other) === volumeOf(path) && !isJunk(other))
      .map(([, digest]) => digest);
  }

  /** Whether every byte that `path` had on the `earlier` disk is still on its volume. */
  hasBytesOf(path, earlier) {
    const lasting = this.lastingBeside(path);
    const entries = this.zips.get(path)?.map(digestOfEntry);
    return (
      lasting.includes(earlier.digests.get(path)) ||
      entries?.every(digest => lasting.includes(digest)) === true
    );
  }

  hasPictureLike(path, earlier, isAsGood) {
    const gone = this.pictures.get(earlier.digests.get(path));
    return this.lastingBeside(path).some(digest => {
      const staying = this.pictures.get(digest);
      return staying && isAsGood(staying, gone);
    });
  }
}

/** What each card says will stay when one of its files goes. */
const PROMISES = {
  safe: (path, before, after) => isJunk(path) || after.hasBytesOf(path, before),
  extraCopies: (path, before, after) => after.hasBytesOf(path, before),
  albumCopies: (path, before, after) => after.hasBytesOf(path, before),
  unpackedArchives: (path, before, after) => after.hasBytesOf(path, before),
  smallerCopies: (path, before, after) =>
    after.hasPictureLike(path, before, (a, b) => a.shot === b.shot && a.width >= b.width),
  retakes: (path, before, after) =>
    after.hasPictureLike(path, before, (a, b) => a.scene === b.scene),
  oldChatBackups: (_, __, after) => BACKUPS.slice(0, 2).every(path => after.digests.has(path)),
};

/** Checks too that the sheet's figure is what is freed. */
async function deleteSelected(owner) {
  const plan = owner.openSheet();
  if (!plan) return;
  await owner.does(confirm('delete'));
  expect(owner.summary).toMatchObject({ freed: plan.bytes, failures: [] });
  owner.closeSheet();
}

async function pressButtonTwice(owner, diskNow) {
  const before = diskNow();
  for (let round = 0; round < 2; round++) {
    owner.selectWhatLosesNothing();
    await deleteSelected(owner);
  }
  const after = diskNow();
  const gone = [...before.digests.keys()].filter(path => !after.digests.has(path));
  expect(gone.filter(path => !isJunk(path) && !after.hasBytesOf(path, before))).toEqual([]);
  expect(gone.filter(path => isInAlbumOrProject(path) && !isJunk(path))).toEqual([]);
  return gone.length > 0 ? ['button'] : [];
}

/** Each takes the owner and a random number. It returns the paths that it has told the app to keep. */
const STEPS = {
  tickCard(owner, pick) {
    const card = one(owner.cards, pick);
    if (card) owner.store.dispatch(tickMany('clean', card.files));
  },
  tickPart(owner, pick) {
    const part = one(
      owner.cards.flatMap(card => card.parts),
      pick,
    );
    if (part) owner.store.dispatch(tickMany('clean', part.files));
  },
  tickEveryCard: owner => owner.tickCards(),
  tickRow(owner, pick) {
    const path = one(Object.keys(owner.rows), pick);
    if (path) owner.tick(path);
  },
  keepOriginals: owner => owner.keepOriginals(),
  chooseKeptCopy(owner, pick) {
    const row = one(
      owner.items.filter(item => item.reason === 'spareCopy'),
      pick,
    );
    if (row) owner.keepInstead(testPathOf(row));
  },
  async scan(owner) {
    await owner.scan();
  },
  async pin(owner, pick) {
    const path = one(Object.keys(owner.files), pick);
    await owner.keep([path]);
    return { pinned: [path] };
  },
  async keepAll(owner, pick) {
    const photos = one(owner.results.sections.similarPhoto, pick)?.set?.photos ?? [];
    await owner.does(keepFiles(photos));
    return { kept: photos.map(testPathOf) };
  },
};

async function chooseCards(owner, diskNow, steps) {
  const before = diskNow();
  const [pinned, kept, byHand, cardsByPath] = [[], [], new Set(), new Map()];
  for (const { name, pick } of steps) {
    const selected = new Set(owner.selected);
    const told = await STEPS[name](owner, pick);
    pinned.push(...(told?.pinned ?? []));
    kept.push(...(told?.kept ?? []));
    if (name === 'tickRow') owner.selected.forEach(path => selected.has(path) || byHand.add(path));
  }
  for (const { id, files } of owner.cards)
    for (const file of files) cardsByPath.set(testPathOf(file), id);
  await deleteSelected(owner);
  const after = diskNow();
  const gone = [...before.digests.keys()].filter(path => !after.digests.has(path));
  const promised = gone.filter(path => !byHand.has(path) && PROMISES[cardsByPath.get(path)]);
  expect(promised.filter(path => !PROMISES[cardsByPath.get(path)](path, before, after))).toEqual(
    [],
  );
  expect(gone.filter(path => pinned.includes(path))).toEqual([]);
  expect(gone.filter(path => kept.includes(path) && !byHand.has(path))).toEqual([]);
  return promised.map(path => cardsByPath.get(path));
}

test(
  'the button loses no content and no file of an album or a project, and what a card says will stay, stays',
  async () => {
    const pictures = await drawPictures();
    const names = [...Object.keys(STEPS), 'tickCard', 'tickCard', 'tickEveryCard', 'tickEveryCard'];
    const step = fc.record({ name: fc.constantFrom(...names), pick: fc.nat() });
    const tested = new Set();
    const property = fc.asyncProperty(
      randomPhone,
      fc.array(step, { minLength: 3, maxLength: 8 }),
      async (spec, steps) => {
        for (const act of [pressButtonTwice, chooseCards]) {
          const zips = writeRandomPhone(phone, spec, pictures);
          await phone.engine.call('dropIndex');
          const owner = await (await (await Owner.of(phone)).scan()).findSimilar();
          const kinds = await act(owner, () => new Disk(zips, pictures), steps);
          kinds.forEach(kind => tested.add(kind));
        }
      },
    );
    await fc.assert(property, { seed: SEED, numRuns: SEQUENCES });
    expect([...tested].sort()).toEqual(['button', ...Object.keys(PROMISES)].sort());
  },
  120_000 + SEQUENCES * 2000,
);

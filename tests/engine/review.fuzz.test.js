import fc from 'fast-check';
import sumBy from 'lodash/sumBy';
import fs from 'node:fs';
import { APP_ENTRIES, windowsHeaders, zipOf } from '../../desktop/sample/harmlessFiles';
import { Owner } from '../support/Owner';
import { RealPhone } from '../support/RealPhone';

let phone;
beforeEach(() => (phone = new RealPhone(['-Xmx48m', '-XX:+ExitOnOutOfMemoryError'])));
afterEach(() => phone.close());

/** Few entries, with the end records of a ZIP64 archive. */
function smallWideZip() {
  const ends = Buffer.from(zipOf(Array(0xffff).fill('a')).subarray(-98));
  const body = zipOf(['a.exe']).subarray(0, -22);
  [
    [24, 1],
    [32, 1],
    [40, 51],
    [48, 35],
    [64, body.length],
  ].forEach(([at, value]) => ends.writeUInt32LE(value, at));
  ends.fill(0xff, 84, 96);
  return Buffer.concat([body, ends]);
}

const SEEDS = [
  zipOf(APP_ENTRIES),
  zipOf(['año/a.pdf.exe', Buffer.from([0x82])]),
  smallWideZip(),
  windowsHeaders(),
  Buffer.from(`7f454c46020101${'00'.repeat(9)}0300b700`, 'hex'),
  Buffer.from('dex\n039\0'),
];

const mutant = fc.record({
  seed: fc.constantFrom(...SEEDS),
  ending: fc.constantFrom('zip', 'apk', 'jpg', 'exe'),
  cut: fc.option(fc.nat(300), { freq: 2 }),
  edits: fc.array(
    fc.tuple(
      fc.nat(400),
      fc.constantFrom(0, 1, 0x0f, 0x7f, 0x80, 0xff),
      fc.constantFrom(1, 2, 4, 8),
    ),
    { maxLength: 4 },
  ),
});

function bytesOf({ seed, cut, edits }) {
  const bytes = Buffer.from(seed);
  for (const [at, value, length] of edits)
    bytes
      .subarray(at % bytes.length)
      .subarray(0, length)
      .fill(value);
  return bytes.subarray(0, cut ?? undefined);
}

test('cut and mutated files each get a verdict, within a heap of 48 MB', async () => {
  const mutants = fc.sample(mutant, { seed: 20270105, numRuns: 4000 });
  phone.writeBytes({
    'Documents/whole.zip': smallWideZip(),
    ...Object.fromEntries(
      mutants.map((each, at) => [`Documents/${at}.${each.ending}`, bytesOf(each)]),
    ),
  });
  const owner = await (await Owner.of(phone)).review();
  const { status, filesChecked, unchecked } = owner.state.safety.results;
  expect([status, filesChecked + sumBy(Object.values(unchecked), 'length')]).toEqual([
    'done',
    4001,
  ]);
  expect(Object.keys(owner.unchecked)).toEqual(['noSystem', 'unreadableZip', 'largeZip']);
  expect(owner.findings['Documents/whole.zip']).toBe('medium unsafeEntry');
});

test('a large file whose end record claims a directory of 1.5 GB is not read', async () => {
  const end = zipOf([]);
  end.writeUInt32LE(1.5e9, 12);
  phone.write({ 'a.zip': { content: zipOf(['a']).subarray(0, 31), sizeBytes: 1.5e9 } });
  fs.appendFileSync(phone.locate('a.zip'), end);
  expect((await (await Owner.of(phone)).review()).unchecked).toEqual({ largeZip: 1 });
});

import fc from 'fast-check';
import { withRealPhone } from '../support/withRealPhone';

let phone;
const scanned = withRealPhone(fresh => (phone = fresh));

const DATABASES = 'Android/media/chat/Databases';
const PATHS = [
  ...['a.jpg', 'b.jpg', 'b.mov', 'c.apk', 'd.part', '.stfolder', '.nomedia'].flatMap(name => [
    `Download/${name}`,
    `DCIM/${name}`,
  ]),
  ...['msgstore.db.crypt15', ...[1, 2, 3].map(day => `msgstore-2026-01-0${day}.1.db.crypt15`)].map(
    name => `${DATABASES}/${name}`,
  ),
];
const spec = fc.record({
  content: fc.constantFrom('A', 'B'),
  sizeBytes: fc.constantFrom(5, 9),
  ageDays: fc.constantFrom(5, 400),
});
const changes = fc.array(fc.tuple(fc.constantFrom(...PATHS), fc.option(spec, { freq: 3 })), {
  maxLength: 12,
});

test('whatever came, went or changed, a rescan gives the rows of a first scan, in its order', async () => {
  let writes = 0;
  const property = fc.asyncProperty(
    fc.array(changes, { minLength: 3, maxLength: 5 }),
    async rounds => {
      const owner = await scanned({});
      for (const round of rounds) {
        for (const [path, state] of round) {
          if (state)
            phone.write({ [path]: { ...state, ageDays: state.ageDays + ++writes / 8640 } });
          else if (phone.paths().includes(path)) phone.remove(path);
        }
        await owner.scan();
      }
      const rows = Object.entries(owner.rows);
      expect(rows).toEqual(Object.entries((await scanned({})).rows));
    },
  );
  await fc.assert(property, { seed: 20270105, numRuns: 80 });
});

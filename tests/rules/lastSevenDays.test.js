import { execFileSync } from 'node:child_process';

/** In a process of its own, because Jest cannot change the time zone. Each cleanup is worth one more digit. */
function chartIn(timeZone, now, finishedAts) {
  const records = finishedAts.map((finishedAt, index) => ({
    finishedAt,
    bytesFreed: 10 ** index,
    bytesOnCards: 0,
    bytesReturned: 0,
  }));
  const script = `JSON.stringify(require('./src/hooks/history/lastSevenDays.ts')
    .lastSevenDays(${JSON.stringify(records)}, ${Date.parse(now)}).map(day => day.bytesFreed))`;
  const env = { ...process.env, TZ: timeZone };
  return JSON.parse(
    execFileSync(process.execPath, ['--require', 'tsx/cjs', '-p', script], { env }),
  );
}

test('a day ends at local midnight, and the eighth day drops off', () => {
  const cleanups = [
    '2027-01-04T23:59:59+01:00',
    '2027-01-05T00:00:00+01:00',
    '2026-12-29T23:59:59+01:00',
  ];
  expect(chartIn('Europe/Madrid', '2027-01-04T23:59:59+01:00', cleanups)).toEqual([
    100, 0, 0, 0, 0, 0, 1,
  ]);
  expect(chartIn('Europe/Madrid', '2027-01-05T00:00:00+01:00', cleanups)).toEqual([
    0, 0, 0, 0, 0, 1, 10,
  ]);
});

test('a day of 23 hours and one of 25 are each one bar', () => {
  const spring = [
    '2027-03-13T23:30:00-05:00',
    '2027-03-14T23:30:00-04:00',
    '2027-03-15T00:10:00-04:00',
  ];
  expect(chartIn('America/New_York', '2027-03-15T00:30:00-04:00', spring)).toEqual([
    0, 0, 0, 0, 1, 10, 100,
  ]);
  const autumn = [
    '2026-11-01T00:10:00-04:00',
    '2026-11-01T23:50:00-05:00',
    '2026-10-31T23:50:00-04:00',
  ];
  expect(chartIn('America/New_York', '2026-11-02T23:30:00-05:00', autumn)).toEqual([
    0, 0, 0, 0, 100, 11, 0,
  ]);
});

test('a day that has no midnight starts at one', () => {
  const cleanups = [
    '2026-09-05T23:59:00-04:00',
    '2026-09-06T01:00:00-03:00',
    '2026-09-07T00:30:00-03:00',
  ];
  expect(chartIn('America/Santiago', '2026-09-07T00:40:00-03:00', cleanups)).toEqual([
    0, 0, 0, 0, 1, 10, 100,
  ]);
});

test('the same cleanups fall on the days of the present time zone', () => {
  const cleanups = ['2027-01-04T14:00:00Z', '2027-01-04T16:00:00Z'];
  expect(chartIn('Europe/London', '2027-01-05T10:00:00Z', cleanups)).toEqual([
    0, 0, 0, 0, 0, 11, 0,
  ]);
  expect(chartIn('Asia/Tokyo', '2027-01-05T10:00:00Z', cleanups)).toEqual([0, 0, 0, 0, 0, 1, 10]);
});

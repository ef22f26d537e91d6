import mapValues from 'lodash/mapValues';
import range from 'lodash/range';
import { insightsOf } from '../../src/hooks/apps/rules/AppInsight';
import { appsByName, packagesInOrder, searchApps } from '../../src/hooks/apps/rules/appOrder';
import { guidanceOf } from '../../src/hooks/apps/rules/guidance';
import { appRecords } from '../support/appRecords';

const NOW = Date.UTC(2027, 0, 20, 12);
const { ago, app, record } = appRecords(NOW);

function usesOf(apps, longer, days = []) {
  const list = { apps, keyboards: ['org.Keyboard'], launchers: ['org.Home'] };
  return Object.fromEntries(
    insightsOf(list, { days, longer }, NOW).map(({ label, use }) => [label, use]),
  );
}

test('only an app that is idle by every record is inactive, and each shows once', () => {
  const apps = [
    app('A', 2),
    app('B'),
    app('B'),
    app('C'),
    app('D'),
    app('E'),
    app('Keyboard'),
    app('Home'),
    app('System', 400, { isSystem: true }),
  ];
  const uses = usesOf(apps, [
    record('A', 2),
    record('B', 300, { lastUsedMs: ago(100) }),
    record('B', 20, { lastUsedMs: ago(1) }),
    record('C', 300, { lastUsedMs: ago(200), lastServiceMs: ago(1) }),
    record('D', 300, { lastUsedMs: ago(200) }),
    record('E', 300, { lastUsedMs: ago(200), lastVisibleMs: ago(3) }),
  ]);
  expect(mapValues(uses, use => [use.lastUsedMs, use.isInactive])).toEqual({
    A: [null, false],
    B: [ago(1), false],
    C: [ago(1), false],
    D: [ago(200), true],
    E: [ago(3), false],
    Keyboard: [null, false],
    Home: [null, false],
    System: [null, false],
  });
  expect(insightsOf({ apps, keyboards: [], launchers: [] }, null, NOW)).toHaveLength(8);
});

test.each([
  ['nothing', []],
  ['only 5 days', [record('B', 5, { lastUsedMs: ago(1) })]],
  ['a period from before the phone had a clock', [record('B', 0, { periodStartMs: 5000 })]],
])('no app is inactive when the usage query returns %s', (_, records) => {
  expect(usesOf([app('D')], records).D).toEqual({
    lastUsedMs: null,
    foregroundMs: null,
    isInactive: null,
  });
});

test.each([
  [30.01, 30.01, 30.01, true],
  [29.99, 400, 400, false],
  [null, 29.99, 400, false],
  [null, 400, 29.99, null],
  [-50, 400, 400, false],
])(
  'last used %p days ago, installed %p, records of %p: inactive is %p',
  (used, installed, reach, isInactive) => {
    const records = [record('D', reach, { lastUsedMs: used === null ? 0 : ago(used) })];
    expect(usesOf([app('D', installed)], records).D.isInactive).toBe(isInactive);
  },
);

test('foreground time is that of seven days, not of the eight periods that touch them', () => {
  const days = range(8).map(day => record('A', day + 0.5, { foregroundMs: 1000 }));
  const uses = usesOf([app('A'), app('B')], [record('A', 300, { foregroundMs: 9e9 })], days);
  expect([uses.A.foregroundMs, uses.B.foregroundMs]).toEqual([7000, 0]);
});

test('apps are found and ordered as files are', () => {
  const apps = ['Éditeur 10', 'editeur 2', 'İzmir'].map(label => ({
    label,
    packageName: label.slice(-2),
    use: null,
  }));
  expect(packagesInOrder(appsByName(apps), new Map(), 'name')).toEqual([' 2', '10', 'ir']);
  expect(
    packagesInOrder(
      appsByName(apps),
      new Map([
        ['ir', { bytes: 5 }],
        ['10', null],
      ]),
      'size',
    ),
  ).toEqual(['ir', ' 2', '10']);
  expect(searchApps(apps, ' IZMIR ')).toEqual([apps[2]]);
});

describe('guidance', () => {
  const volumes = freeBytes => [{ totalBytes: 1000, freeBytes }];
  const apps = isInactive => [{ use: { isInactive } }];
  const fine = { temperatureC: 39.9, health: 'good', volumes: volumes(100), apps: apps(false) };

  test('has nothing to say just short of every threshold', () => {
    expect(guidanceOf(fine)).toEqual({ advice: [], unchecked: [] });
  });

  test.each([
    [{ temperatureC: 40 }, { type: 'hot', temperatureC: 40 }],
    [{ health: 'dead' }, { type: 'health', health: 'dead' }],
    [{ volumes: volumes(99) }, { type: 'lowSpace', freeBytes: 99, percent: 9 }],
    [{ apps: apps(true) }, { type: 'idleApps', count: 1 }],
  ])('names the reading %j', (reading, advice) => {
    expect(guidanceOf({ ...fine, ...reading }).advice).toMatchObject([advice]);
  });

  test('says which rules lacked their reading', () => {
    expect(guidanceOf({ temperatureC: null, volumes: volumes(null), apps: apps(null) })).toEqual({
      advice: [],
      unchecked: ['hot', 'health', 'lowSpace', 'idleApps'],
    });
  });
});

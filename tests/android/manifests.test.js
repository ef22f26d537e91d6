import { spawnSync } from 'node:child_process';
import { readdirSync, readFileSync } from 'node:fs';
import { XMLParser } from 'fast-xml-parser';
import { name as componentName } from '../../app.json';
import { dependencies, version } from '../../package.json';
import { localeOf } from '../../src/hooks/language/localeOf';
import { LANGUAGE_CODES } from '../../src/hooks/settings/rules/languages';

const parser = new XMLParser({
  ignoreAttributes: false,
  attributeNamePrefix: '',
  removeNSPrefix: true,
  isArray: (_name, _path, _isLeaf, isAttribute) => !isAttribute,
});

const text = path => readFileSync(path, 'utf8');
const xml = path => parser.parse(text(path));
const manifestAt = folder => xml(`${folder}/AndroidManifest.xml`).manifest[0];

const main = manifestAt('android/app/src/main');
const release = manifestAt('android/app/src/release');
const debug = manifestAt('android/app/src/debug');
const [application] = main.application;

/** Ours among them. Manifests of libraries from Maven can be seen only in a Gradle build. */
const libraries = Object.keys(dependencies)
  .filter(name => readdirSync(`node_modules/${name}`).includes('android'))
  .map(name => manifestAt(`node_modules/${name}/android/src/main`));

const permissionsOf = manifest => manifest['uses-permission'] ?? [];
const componentsOf = manifest =>
  ['activity', 'activity-alias', 'service', 'receiver', 'provider'].flatMap(
    kind => manifest.application?.[0][kind] ?? [],
  );

test('a release has no INTERNET permission, whatever a library asks for, and debug keeps it', () => {
  expect(permissionsOf(release)).toContainEqual({
    name: 'android.permission.INTERNET',
    node: 'remove',
  });
  expect(permissionsOf(debug)).toEqual([{ name: 'android.permission.INTERNET' }]);
});

test('a release asks only for the permissions that the adapter uses', () => {
  const asked = [main, release, ...libraries]
    .flatMap(permissionsOf)
    .filter(({ node }) => node !== 'remove');
  const adapter = text(
    'modules/storage/android/src/main/java/app/storagecleaner/storage/Permissions.kt',
  );
  const used = new Set([
    'MANAGE_EXTERNAL_STORAGE',
    ...adapter.match(/(?<=Manifest\.permission\.)\w+/g),
  ]);
  const expected = [
    'ACCESS_MEDIA_LOCATION',
    'MANAGE_EXTERNAL_STORAGE',
    'PACKAGE_USAGE_STATS',
    'READ_EXTERNAL_STORAGE',
    'READ_MEDIA_AUDIO',
    'READ_MEDIA_IMAGES',
    'READ_MEDIA_VIDEO',
    'READ_MEDIA_VISUAL_USER_SELECTED',
  ];
  expect(asked.map(({ name }) => name.replace('android.permission.', '')).sort()).toEqual(expected);
  expect([...used].sort()).toEqual(expected);
  expect(asked).toContainEqual({
    name: 'android.permission.READ_EXTERNAL_STORAGE',
    maxSdkVersion: '32',
  });
});

test('nothing is backed up or transferred to another phone', () => {
  expect(application).toMatchObject({
    allowBackup: 'false',
    dataExtractionRules: '@xml/data_extraction_rules',
  });
  const [rules] = xml('android/app/src/main/res/xml/data_extraction_rules.xml')[
    'data-extraction-rules'
  ];
  const exclude = ['root', 'file', 'database', 'sharedpref', 'external'].map(domain => ({
    domain,
    path: '.',
  }));
  expect(rules).toEqual({ 'cloud-backup': [{ exclude }], 'device-transfer': [{ exclude }] });
});

test('nothing is exported but the launcher', () => {
  const exported = [main, ...libraries]
    .flatMap(componentsOf)
    .filter(component => component.exported !== 'false');
  expect(exported).toMatchObject([
    {
      name: '.MainActivity',
      'intent-filter': [{ category: [{ name: 'android.intent.category.LAUNCHER' }] }],
    },
  ]);
  expect(componentsOf(release)).toMatchObject([
    { name: 'androidx.profileinstaller.ProfileInstallReceiver', node: 'remove' },
  ]);
});

test('the app has its own name, id, version and adaptive icon', () => {
  const resources = 'android/app/src/main/res';
  expect(application).toMatchObject({ label: '@string/app_name', icon: '@mipmap/ic_launcher' });
  expect(text(`${resources}/values/strings.xml`)).toContain('>Storage Cleaner<');
  const [icon] = xml(`${resources}/mipmap-anydpi-v26/ic_launcher.xml`)['adaptive-icon'];
  expect(Object.keys(icon)).toEqual(['background', 'foreground', 'monochrome']);
  expect(text('android/app/build.gradle')).toContain('applicationId "app.storagecleaner"');
  expect(text('android/app/build.gradle')).toContain(`versionName "${version}"`);
  expect(text('android/app/src/main/java/app/storagecleaner/MainActivity.kt')).toContain(
    `"${componentName}"`,
  );
});

test('Play’s install referrer is left out of the build', () => {
  expect(text('android/build.gradle')).toContain('exclude group: "com.android.installreferrer"');
});

describe('the APK’s permission check', () => {
  const expected = text('.github/release-permissions.txt').trim().split('\n');
  const passes = names => {
    const input = names
      .map(name => `uses-permission: name='${name}' maxSdkVersion='32'\n`)
      .join('');
    return spawnSync('.github/check-permissions', { input }).status === 0;
  };

  test('passes the expected list, in any order', () => {
    expect(passes([...expected].reverse())).toBe(true);
  });

  test.each([
    ['an empty dump', []],
    ['a missing permission', expected.slice(1)],
    ['a permission of another vendor', [...expected, 'com.google.android.gms.permission.AD_ID']],
  ])('fails on %s', (_, names) => {
    expect(passes(names)).toBe(false);
  });
});

test('the Activity that outlives a switch of theme colours the navigation bar itself', () => {
  expect(application.activity[0].configChanges).toContain('uiMode');
  expect(text('android/app/src/main/java/app/storagecleaner/MainActivity.kt')).toMatch(
    /fun onConfigurationChanged[^}]*isAppearanceLightNavigationBars/,
  );
});

test('Android’s list of languages for the app is the registry’s, and a change of language keeps the Activity', () => {
  expect(application).toMatchObject({ localeConfig: '@xml/locales_config', supportsRtl: 'true' });
  const [{ locale }] = xml('android/app/src/main/res/xml/locales_config.xml')['locale-config'];
  expect(locale.map(({ name }) => localeOf('system', name).language)).toEqual(LANGUAGE_CODES);
  expect(application.activity[0].configChanges).toContain('layoutDirection|locale');
});

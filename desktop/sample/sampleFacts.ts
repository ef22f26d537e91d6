import * as v from 'valibot';
import {
  simulatedPhoneSchema,
  type SimulatedApp,
  type SimulatedPhone,
} from '../phone/SimulatedPhone';

type Row = [
  label: string,
  id: string,
  sizeMB: number | null,
  lastUsedDaysAgo: number | null,
  minutes: number,
  role?: SimulatedApp['role'],
];

const APPS: Row[] = [
  ['Chat', 'chat', 1840, 0, 412],
  ['Camera', 'camera', 96, 1, 38, 'system'],
  ['Transit', 'transit', 142, 2, 26],
  ['Notes', 'notes', 61, 0, 74],
  ['Podcasts', 'podcasts', 2310, 3, 190],
  ['Puzzle Game', 'puzzle', 3270, 142, 0],
  ['Video Editor', 'editor', 1120, 67, 0],
  ['Flashlight', 'flashlight', 12, null, 0],
  ['Bank', 'bank', null, 12, 0],
  ['Maps', 'maps', 890, 5, 47],
  ['Keyboard', 'keyboard', 210, null, 0, 'keyboard'],
  ['Calculator', 'calculator', 8, 200, 0, 'system'],
];

/** The invented apps, battery and storage of the sample phone, and what its Android says of its installers. */
export const sampleFacts: SimulatedPhone = v.parse(simulatedPhoneSchema, {
  battery: { percent: 64, charging: 'charging', temperatureC: 40.5, health: 'good' },
  storage: { totalBytes: 40e9, systemBytes: 12.4e9, cardBytes: 32e9 },
  sizeDelayMs: 200,
  apps: APPS.map(([label, id, sizeMB, lastUsedDaysAgo, foregroundMinutes, role]) => ({
    label,
    packageName: `com.example.${id}`,
    versionCode: 50,
    sizeBytes: sizeMB && sizeMB * 1e6,
    cacheBytes: (sizeMB ?? 0) * 1000 * (foregroundMinutes % 200),
    lastUsedDaysAgo,
    foregroundMinutes,
    role,
  })),
  favourites: ['DCIM/Camera/IMG_2163.jpg'],
  installers: [
    {
      path: 'Download/bank-update.apk',
      packageName: 'com.example.update',
      permissions: ['READ_SMS'],
      servicePermissions: ['BIND_ACCESSIBILITY_SERVICE'],
    },
    { path: 'Download/transit-app-4.2.apk', packageName: 'com.example.transit', versionCode: 42 },
    { path: 'Download/maps-5.1.apk', packageName: 'com.example.maps', versionCode: 51 },
    { path: 'Backups/notes-app.apk', packageName: 'com.example.notes', versionCode: 30 },
  ],
});

import { fireEvent, screen } from '@testing-library/react-native';
import { expectTexts, openApp, phoneWith, scanned, settle, tap } from '../support/openApp';
import { recordOf, savedWith } from '../support/savedData';

async function type(label, text) {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await settle();
}

test('a bad number gets its range named, and the saved values stay', async () => {
  const { saved } = await openApp(phoneWith());
  await tap('Settings');
  await type('Large from (MB)', '1.000');
  await type('Old after (days)', '29');
  await tap('Save');
  expectTexts(/whole number from 10 to 2000/, /whole number from 30 to 1095/);
  expect(JSON.parse(saved.get('settings'))).toEqual({ version: 2 });
});

test('new thresholds are saved, and Clean follows them by itself', async () => {
  const { saved } = await scanned(phoneWith({ 'film.mkv': { sizeBytes: 60e6 } }));
  await tap('Dashboard', 'tab');
  await tap('Settings');
  await type('Large from (MB)', ' 50 ');
  await tap('Save');
  expectTexts(/^Saved/);
  expect(JSON.parse(saved.get('settings')).largeFileMB).toBe(50);
  await tap('Back');
  await tap('Clean', 'tab');
  expectTexts('1 file · 60 MB · 1 needs a look');
});

test('typed text is not lost without a question', async () => {
  await openApp(phoneWith());
  await tap('Settings');
  await type('Old after (days)', '90');
  await tap('Back');
  await tap('Keep editing');
  expect(screen.getByLabelText('Old after (days)')).toHaveDisplayValue('90');
  await tap('Back');
  await tap('Discard');
  expectTexts('No cleanups yet');
});

test('the language follows the system until one is chosen', async () => {
  await openApp(phoneWith({ a: { sizeBytes: 5e8 } }), { systemLocale: () => 'es-MX' });
  expectTexts('31.5 GB libres');
  await tap('Ajustes');
  await tap('English', 'radio');
  await tap('Back');
  expectTexts('31.5 GB free');
});

test('history is cleared only after a confirm, with any damaged copy', async () => {
  const { saved } = await openApp(phoneWith(), {
    saved: savedWith([recordOf('a', Date.now(), 5), 'damaged']),
  });
  await tap('Settings');
  await tap('Clear history');
  await tap('Cancel');
  expect(JSON.parse(saved.get('history')).records).toHaveLength(1);
  expect(saved.has('history.damaged')).toBe(true);
  await tap('Clear history');
  await tap('Clear');
  expect(JSON.parse(saved.get('history')).records).toEqual([]);
  expect(saved.has('history.damaged')).toBe(false);
});

test('damaged history can be cleared when no record is left', async () => {
  const { saved } = await openApp(phoneWith(), { saved: savedWith().set('history.damaged', '{') });
  await tap('Settings');
  await tap('Clear history');
  await tap('Clear');
  expect(saved.has('history.damaged')).toBe(false);
  expect(screen.getByRole('button', { name: 'Clear history' })).toBeDisabled();
});

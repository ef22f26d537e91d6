import { fireEvent, screen } from '@testing-library/react-native';
import { APP_ENTRIES, zipOf } from '../../desktop/sample/harmlessFiles';
import { button, expectTexts, openApp, phoneWith, settle, tap } from '../support/openApp';

async function reviewed(files, access, options) {
  const phone = phoneWith({}, access);
  phone.writeBytes(files);
  const app = await openApp(phone, options);
  await tap('Safety', 'tab');
  await tap('Review files');
  return { phone, ...app };
}

test('a disguised PDF shows with its evidence; once kept it is not listed again, until that is undone', async () => {
  await reviewed({ 'Download/invoice.pdf.apk': '%PDF-1.7' });
  expectTexts(/^This check can be wrong/, '1 file has warning signs');
  await tap(/^High risk, invoice.pdf.apk, Disguised name · Unreadable installer/);
  expectTexts('It ends in .apk, but its content is a PDF document.');
  await tap('Keep');
  await tap('Review files');
  expectTexts('No warning sign beyond the files you kept');
  await tap('Show kept (1)', 'switch');
  await tap(/^High risk/);
  await tap('Undo Keep');
  await tap('Show kept (0)', 'switch');
  expectTexts('1 file has warning signs');
});

test('a finding is deleted through the confirm sheet, and History names the source', async () => {
  const { phone } = await reviewed({ 'Download/a.zip': zipOf(['x/setup.exe']) });
  await tap(/^Medium risk/);
  expectTexts(/such as: x\/setup.exe/);
  await tap('Delete permanently');
  expect(phone.paths()).toHaveLength(1);
  fireEvent.press(screen.getAllByRole('button', { name: 'Delete permanently' }).at(-1));
  await settle();
  await tap('Done');
  expect(phone.paths()).toEqual([]);
  expectTexts('No warning sign is left');
  await tap('Dashboard', 'tab');
  await tap('History');
  expect(button(/freed, .*Safety, 1 file deleted/)).toBeOnTheScreen();
});

test('with no finding it says what was and was not checked, and never "safe"', async () => {
  await reviewed({ 'Download/a.pdf': '%PDF-', 'Download/b.rar': 'Rar!' });
  expectTexts(
    'No warning sign in what was checked',
    /^1 file checked · 1 not checked/,
    '1 file: archives other than ZIP',
  );
  expect(screen.queryByText(/\bsafe\b/i)).toBeNull();
});

test('with limited access it says that installers cannot be seen', async () => {
  await reviewed({ 'Download/a.exe': 'x' }, { allFiles: false });
  expectTexts('No files were checked', /installers, archives, programs and scripts can’t be seen/);
});

test('a review that fails names the cause', async () => {
  const phone = phoneWith({ 'a.exe': {} });
  await openApp(phone, {
    storage: { ...phone.storage, readHeaders: () => Promise.reject(new Error('Out of handles')) },
  });
  await tap('Safety', 'tab');
  await tap('Review files');
  expectTexts('The review stopped', 'Out of handles');
});

test('Files marks a flagged file, does not draw it, and asks before opening or sharing it', async () => {
  const { phone } = await reviewed({ 'Download/photo.jpg': zipOf(APP_ENTRIES) });
  await tap('Files', 'tab');
  await tap(/^Images/);
  await tap(/^photo.jpg.*Flagged by Safety/);
  expect(screen.UNSAFE_queryAllByProps({ resizeMethod: 'resize' })).toEqual([]);
  await tap('Share');
  await tap('Cancel');
  await tap('Open with');
  expect([phone.sharedFiles, phone.openedFiles]).toEqual([[], []]);
  await tap('Open anyway');
  expect(phone.openedFiles).toEqual(['Download/photo.jpg']);
});

test('Keep says that it covers the same content elsewhere, and the heading counts what Show kept shows', async () => {
  await reviewed({ 'Download/a.sh': 'x', 'Download/b.sh': 'x', 'Download/c.sh': 'y' });
  await tap(/^Medium risk, a\.sh/);
  expectTexts('Keep also covers 1 other file with the same content.');
  await tap('Keep');
  expectTexts('1 file has warning signs');
  await tap('Show kept (2)', 'switch');
  expectTexts('2 files that you kept');
  expect(screen.queryByText('1 file has warning signs')).toBeNull();
});

test('the files that were not checked can be listed', async () => {
  await reviewed({ 'Download/a.pdf': '%PDF-', 'Download/b.rar': 'Rar!' });
  await tap('1 file: archives other than ZIP');
  expectTexts('Not checked by Safety', 'b.rar');
  expect(screen.queryByText('a.pdf')).toBeNull();
});

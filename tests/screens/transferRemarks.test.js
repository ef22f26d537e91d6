import { screen } from '@testing-library/react-native';
import { openApp, phoneWith, tap } from '../support/openApp';

async function moveImagesToCard(phone) {
  await openApp(phone);
  await tap('Files', 'tab');
  await tap(/^Images/);
  await tap('Select all');
  await tap('More');
  await tap('Move to');
  await tap('SD card', 'checkbox');
  await tap('Move here');
}

test('an owner who refuses locations is told why nothing was moved', async () => {
  const phone = phoneWith({ 'DCIM/a.jpg': {} }, { media: 'denied', photoLocations: false });
  await moveImagesToCard(phone);
  expect(await screen.findByText(/could lose their location/)).toBeOnTheScreen();
  expect(screen.getByText('Nothing was moved')).toBeOnTheScreen();
  expect(screen.queryByText(/You stopped it/)).toBeNull();
  expect(phone.paths()).toEqual(['DCIM/a.jpg']);
});

test('the summary says that a card did not keep the dates', async () => {
  const phone = phoneWith({ 'DCIM/a.jpg': { ageDays: 9 } });
  await phone.storage.getAccess();
  phone.restartEngine(['-Dcard.dates=refused']);
  await moveImagesToCard(phone);
  expect(await screen.findByText(/did not keep the files’ dates/)).toBeOnTheScreen();
  expect(phone.paths()).toEqual(['SD/a.jpg']);
});

import { screen } from '@testing-library/react-native';
import { pressButton } from '../actions';
import { createRepository } from '../../repositories/repository';
import {
  buildFeeding,
  buildHabitat,
  buildHistory,
  buildSnake,
} from '../builders';
import { createFakeDeviceServices } from '../fakeDeviceServices';
import { createFakeStorage } from '../fakeStorage';
import { advanceTime, renderApp } from '../renderApp';

// React logs every error that a boundary catches.
beforeEach(() => jest.spyOn(console, 'error').mockImplementation(() => {}));
afterEach(() => console.error.mockRestore());

/** The Overview throws while it renders the avatar. */
async function renderFailingApp() {
  const deviceServices = createFakeDeviceServices();
  deviceServices.photoStore.getPhotoUri.mockImplementation(() => {
    throw new Error('Injected render error');
  });
  await renderApp({
    histories: [buildHistory({ snake: { photoUri: 'ember.jpg' } })],
    deviceServices,
  });
  return deviceServices;
}

test('a render error shows the recovery screen with its details', async () => {
  await renderFailingApp();

  expect(screen.getByText('Something went wrong')).toBeOnTheScreen();
  expect(screen.getByText(/Injected render error/)).toBeOnTheScreen();
});

test('the keeper can back up from the recovery screen', async () => {
  const { documentPicker } = await renderFailingApp();

  await pressButton('Back up');

  expect(documentPicker.savedFiles[0].text).toContain('"name":"Ember"');
  expect(screen.getByText('Backup saved')).toBeOnTheScreen();
});

test('a failed backup is reported on the recovery screen', async () => {
  const { exportStore } = await renderFailingApp();
  exportStore.writeFile.mockRejectedValue(new Error('Disk full'));

  await pressButton('Back up');

  expect(screen.getByText(/Couldn’t save the backup/)).toBeOnTheScreen();
});

test('Try again returns to the Overview once the error is gone', async () => {
  const { photoStore } = await renderFailingApp();
  photoStore.getPhotoUri.mockImplementation(name => `file:///${name}`);

  await pressButton('Try again');

  expect(screen.getByRole('button', { name: /^Ember, / })).toBeOnTheScreen();
});

test('a malformed older record that breaks the first render ends in the damage banner', async () => {
  const storage = createFakeStorage({
    snakes: JSON.stringify([buildSnake()]),
    feedings: JSON.stringify([buildFeeding({ date: null })]),
    'feedings:1': '[]',
    habitats: JSON.stringify([buildHabitat()]),
  });

  await renderApp({ repository: createRepository(storage) });
  await advanceTime(100);

  expect(screen.getByText('Some records can’t be read')).toBeVisible();
});

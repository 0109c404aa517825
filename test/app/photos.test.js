import { fireEvent, screen } from '@testing-library/react-native';
import { fillFields, press, pressButton } from '../actions';
import { buildHistory } from '../builders';
import { renderApp } from '../renderApp';

test('a picked photo is stored with the snake', async () => {
  const { repository, deviceServices } = await renderApp();
  await pressButton('Add snake');
  fillFields({ Name: 'Ember' });
  await press('radio', 'Corn snake');

  await pressButton('Add photo');
  await pressButton('Next');
  await pressButton('Next');
  await pressButton('Save');

  const [{ photoUri }] = repository.getSnapshot().records.snakes;
  expect([...deviceServices.photoStore.photos.keys()]).toEqual([photoUri]);
});

test('denied photo access offers the system settings', async () => {
  const { deviceServices } = await renderApp();
  deviceServices.photoPicker.pickPhoto.mockResolvedValue({ status: 'denied' });
  await pressButton('Add snake');

  await pressButton('Add photo');
  await pressButton('Open settings');

  expect(deviceServices.system.openSettings).toHaveBeenCalled();
});

test('a photo that cannot be opened shows a message', async () => {
  const { deviceServices } = await renderApp();
  deviceServices.photoPicker.pickPhoto.mockRejectedValue(
    new Error('decode failed'),
  );
  await pressButton('Add snake');

  await pressButton('Add photo');

  expect(screen.getByText(/Couldn’t open that photo/)).toBeOnTheScreen();
});

test('a missing photo file falls back to the default avatar', async () => {
  const queryPhoto = () =>
    screen.queryByTestId('snake-photo', { includeHiddenElements: true });
  await renderApp({
    histories: [buildHistory({ snake: { photoUri: 'missing.jpg' } })],
  });

  fireEvent(queryPhoto(), 'error');

  expect(queryPhoto()).toBeNull();
});

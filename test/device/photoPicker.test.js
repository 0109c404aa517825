import { launchImageLibrary } from 'react-native-image-picker';
import { pickPhoto } from '../../device/photoPicker';
import { mockFileSystem } from './support/mockFileSystem';

jest.mock(
  'react-native-fs',
  () => require('./support/mockFileSystem').mockFileSystem,
);
jest.mock('react-native-image-picker', () => ({
  launchImageLibrary: jest.fn(),
}));

const PICKED_PATH = '/app/tmp/rn_image_picker_lib_temp_resized.jpg';
const PICKED_URI = `file://${PICKED_PATH}`;

beforeEach(() => {
  mockFileSystem.reset();
  launchImageLibrary.mockResolvedValue({
    assets: [{ uri: PICKED_URI, width: 600 }],
  });
});

test('a picked photo resolves to its temporary URI', async () => {
  expect(await pickPhoto()).toEqual({ status: 'picked', uri: PICKED_URI });
});

test('the photo is requested re-encoded, at 600 px at most', async () => {
  await pickPhoto();

  expect(launchImageLibrary).toHaveBeenLastCalledWith({
    mediaType: 'photo',
    maxWidth: 600,
    maxHeight: 600,
    quality: 0.8,
  });
});

test.each([
  ['cancelled', { didCancel: true }],
  ['denied', { errorCode: 'permission' }],
])('the status is %s for the response %j', async (status, response) => {
  launchImageLibrary.mockResolvedValue(response);

  expect(await pickPhoto()).toEqual({ status });
});

test('any other error code rejects', async () => {
  launchImageLibrary.mockResolvedValue({
    errorCode: 'others',
    errorMessage: 'Activity error',
  });

  await expect(pickPhoto()).rejects.toThrow('Activity error');
});

test.each([
  ['iOS', 0],
  ['Android', -1],
])('a photo that %s could not load rejects', async (platform, width) => {
  launchImageLibrary.mockResolvedValue({
    assets: [{ uri: PICKED_URI, width }],
  });

  await expect(pickPhoto()).rejects.toThrow(`width ${width}`);
});

test('the full-size copy that Android leaves is deleted', async () => {
  await mockFileSystem.writeFile(PICKED_PATH, '');
  await mockFileSystem.writeFile(
    '/app/tmp/rn_image_picker_lib_temp_original.jpg',
    '',
  );

  await pickPhoto();

  expect([...mockFileSystem.files.keys()]).toEqual([PICKED_PATH]);
});

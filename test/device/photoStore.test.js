import * as photoStore from '../../device/photoStore';
import { mockFileSystem } from './support/mockFileSystem';

jest.mock(
  'react-native-fs',
  () => require('./support/mockFileSystem').mockFileSystem,
);

const BASE64 = Buffer.from('photo bytes').toString('base64');
const PICKED_PATH = '/app/tmp/picked.jpg';

beforeEach(() => {
  mockFileSystem.reset();
  mockFileSystem.files.set(PICKED_PATH, Buffer.from(BASE64, 'base64'));
});

const savePickedPhoto = () => photoStore.savePhoto('file://' + PICKED_PATH);

test('a saved photo outlives its temporary file', async () => {
  const name = await savePickedPhoto();

  mockFileSystem.files.delete(PICKED_PATH);

  expect(await photoStore.readPhoto(name)).toBe(BASE64);
});

test('saving the same picked photo twice gives two names', async () => {
  const firstName = await savePickedPhoto();

  expect(await savePickedPhoto()).not.toBe(firstName);
});

test('a written photo has a plain file name', async () => {
  expect(await photoStore.writePhoto(BASE64)).toMatch(/^[A-Za-z0-9_-]+\.jpg$/);
});

test('a written photo reads back unchanged', async () => {
  const name = await photoStore.writePhoto(BASE64);

  expect(await photoStore.readPhoto(name)).toBe(BASE64);
});

test('a missing photo reads as null', async () => {
  expect(await photoStore.readPhoto('missing.jpg')).toBeNull();
});

test('the URI follows the documents directory when an update moves it', () => {
  mockFileSystem.DocumentDirectoryPath = '/moved/Documents';

  expect(photoStore.getPhotoUri('a.jpg')).toBe(
    'file:///moved/Documents/photos/a.jpg',
  );
});

test('deleting a photo keeps the others', async () => {
  const deletedName = await photoStore.writePhoto(BASE64);
  const keptName = await photoStore.writePhoto(BASE64);

  await photoStore.deletePhoto(deletedName);

  expect(await photoStore.readPhoto(deletedName)).toBeNull();
  expect(await photoStore.readPhoto(keptName)).toBe(BASE64);
});

test('deleting a missing photo resolves', async () => {
  await expect(photoStore.deletePhoto('missing.jpg')).resolves.toBeUndefined();
});

test('deleting all photos leaves none', async () => {
  const name = await photoStore.writePhoto(BASE64);

  await photoStore.deletePhotosExcept([]);

  expect(await photoStore.readPhoto(name)).toBeNull();
});

test('deletePhotosExcept keeps the named photos', async () => {
  const name = await photoStore.writePhoto(BASE64);

  await photoStore.deletePhotosExcept([name]);

  expect(await photoStore.readPhoto(name)).toBe(BASE64);
});

test('a recreated photo directory is excluded from iCloud', async () => {
  await photoStore.writePhoto(BASE64);
  await photoStore.deletePhotosExcept([]);

  await photoStore.writePhoto(BASE64);

  expect(mockFileSystem.directories.get('/app/Documents/photos')).toEqual({
    NSURLIsExcludedFromBackupKey: true,
  });
});

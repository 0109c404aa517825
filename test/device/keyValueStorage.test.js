import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { Platform } from 'react-native';
import {
  excludeStorageFromICloud,
  openKeyValueStorage,
} from '../../device/keyValueStorage';
import { mockFileSystem } from './support/mockFileSystem';

jest.mock(
  'react-native-fs',
  () => require('./support/mockFileSystem').mockFileSystem,
);
jest.mock('@react-native-async-storage/async-storage', () => ({
  createAsyncStorage: jest.fn(),
}));

const APPLICATION_SUPPORT = '/app/Library/Application Support';

beforeEach(mockFileSystem.reset);
afterEach(() => jest.restoreAllMocks());

test('the database keeps the name under which installed apps hold their data', () => {
  openKeyValueStorage();

  expect(createAsyncStorage).toHaveBeenCalledWith('scutewise');
});

test('on iOS the database directory is excluded from iCloud', async () => {
  jest.replaceProperty(Platform, 'OS', 'ios');

  await excludeStorageFromICloud();

  expect(mockFileSystem.directories.get(APPLICATION_SUPPORT)).toEqual({
    NSURLIsExcludedFromBackupKey: true,
  });
});

test('on Android no directory is created', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');

  await excludeStorageFromICloud();

  expect(mockFileSystem.directories.has(APPLICATION_SUPPORT)).toBe(false);
});

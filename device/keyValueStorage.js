import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { Platform } from 'react-native';
import RNFS from 'react-native-fs';
import { createLocalOnlyDirectory } from './fileSystem';

// Changing the name makes every installed app open an empty database.
const DATABASE_NAME = 'scutewise';

/** Unlike the library's default export, a named database has an atomic setMany. */
export function openKeyValueStorage() {
  return createAsyncStorage(DATABASE_NAME);
}

/** Android needs no call: its manifest sets allowBackup to false. */
export async function excludeStorageFromICloud() {
  if (Platform.OS === 'ios') {
    // The library keeps its databases in a subdirectory of this one.
    await createLocalOnlyDirectory(
      `${RNFS.LibraryDirectoryPath}/Application Support`,
    );
  }
}

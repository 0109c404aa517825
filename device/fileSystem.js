import RNFS from 'react-native-fs';

/** How the photo picker names its temporary files on Android. */
export const ANDROID_PHOTO_COPY_PREFIX = 'rn_image_picker_lib_temp_';

/** Deletes a file or a directory tree, and resolves when `path` is missing. */
export async function deleteIfPresent(path) {
  if (await RNFS.exists(path)) {
    await RNFS.unlink(path);
  }
}

/** Deletes the entries of the temporary directory whose name passes `isMatch`. */
export async function deleteTemporaryFiles(isMatch) {
  const entries = await RNFS.readDir(RNFS.TemporaryDirectoryPath);
  await Promise.all(
    entries
      .filter(entry => isMatch(entry.name))
      .map(entry => deleteIfPresent(entry.path)),
  );
}

/** Creates `path` if it is missing, and keeps its contents out of iCloud backups. */
export function createLocalOnlyDirectory(path) {
  return RNFS.mkdir(path, { NSURLIsExcludedFromBackupKey: true });
}

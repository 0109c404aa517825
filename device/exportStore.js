import RNFS from 'react-native-fs';
import { createTaskQueue } from '../utils/taskQueue';
import {
  ANDROID_PHOTO_COPY_PREFIX,
  deleteIfPresent,
  deleteTemporaryFiles,
} from './fileSystem';

// iOS copies a picked photo to an image file, and a picked file to an inbox.
const IOS_COPY_PATTERN = /(\.(gif|jpg|png)|-Inbox)$/;

// Android's share sheet can read only from the cache directory.
const getDirectory = () => `${RNFS.CachesDirectoryPath}/exports`;

async function replaceExport(fileName, textParts) {
  const directory = getDirectory();
  const path = `${directory}/${fileName}`;
  await deleteIfPresent(directory);
  await RNFS.mkdir(directory);
  await RNFS.writeFile(path, '');
  for await (const textPart of textParts) {
    await RNFS.appendFile(path, textPart, 'utf8');
  }
  return {
    fileName,
    uri: `file://${directory}/${encodeURIComponent(fileName)}`,
  };
}

async function deleteExportAndCopies() {
  await deleteIfPresent(getDirectory());
  await deleteTemporaryFiles(
    name =>
      name.startsWith(ANDROID_PHOTO_COPY_PREFIX) || IOS_COPY_PATTERN.test(name),
  );
}

// A deletion during a write would leave a file that lacks its first parts.
const enqueueTask = createTaskQueue();

/**
 * Replaces the earlier export with the concatenation of `textParts`, a sync or
 * async iterable. An export outlives its share sheet, because the receiving
 * app may read it after the sheet has closed.
 */
export const writeFile = (fileName, textParts) =>
  enqueueTask(() => replaceExport(fileName, textParts));

/** Deletes the export and the local copies of picked files and photos. */
export const deleteFiles = () => enqueueTask(deleteExportAndCopies);

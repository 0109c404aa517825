import RNFS from 'react-native-fs';
import { createId } from '../utils/ids';
import { createLocalOnlyDirectory, deleteIfPresent } from './fileSystem';

// Records store only a photo's name, because an iOS update moves this directory.
const getDirectory = () => `${RNFS.DocumentDirectoryPath}/photos`;
const getPath = name => `${getDirectory()}/${name}`;

async function addPhoto(writeToPath) {
  const name = `${createId()}.jpg`;
  await createLocalOnlyDirectory(getDirectory());
  await writeToPath(getPath(name));
  return name;
}

/** Copies rather than moves, so that a failed save can be tried again. */
export function savePhoto(temporaryUri) {
  return addPhoto(path => RNFS.copyFile(temporaryUri, path));
}

export function writePhoto(base64) {
  return addPhoto(path => RNFS.writeFile(path, base64, 'base64'));
}

/** Resolves to the photo as base64, or to null when the file is missing. */
export async function readPhoto(name) {
  const path = getPath(name);
  return (await RNFS.exists(path)) ? RNFS.readFile(path, 'base64') : null;
}

export function getPhotoUri(name) {
  return `file://${getPath(name)}`;
}

export function deletePhoto(name) {
  return deleteIfPresent(getPath(name));
}

/** Also deletes photos that no readable record names. */
export async function deletePhotosExcept(keptNames) {
  await createLocalOnlyDirectory(getDirectory());
  const entries = await RNFS.readDir(getDirectory());
  await Promise.all(
    entries
      .filter(({ name }) => !keptNames.includes(name))
      .map(({ name }) => deletePhoto(name)),
  );
}

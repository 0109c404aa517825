import { createId } from '../../utils/ids';
import { chooseFile } from './chooseFile';

const MAX_PHOTO_SIZE = 600;
const JPEG_QUALITY = 0.8;
const DATA_URI_PREFIX = 'data:image/jpeg;base64,';

async function convertToDataUri(file) {
  const image = await createImageBitmap(file);
  const longSide = Math.max(image.width, image.height);
  const scale = Math.min(1, MAX_PHOTO_SIZE / longSide);
  const canvas = document.createElement('canvas');
  canvas.width = Math.ceil(image.width * scale);
  canvas.height = Math.ceil(image.height * scale);
  canvas.getContext('2d').drawImage(image, 0, 0, canvas.width, canvas.height);
  return canvas.toDataURL('image/jpeg', JPEG_QUALITY);
}

export const photoPicker = {
  async pickPhoto() {
    const file = await chooseFile('image/*');
    return file
      ? { status: 'picked', uri: await convertToDataUri(file) }
      : { status: 'cancelled' };
  },
};

/** Keeps photos in `storage`, and in memory because getPhotoUri is synchronous. */
export async function loadPhotoStore(storage) {
  const entries = await storage.getMany(await storage.getAllKeys());
  const photos = new Map(Object.entries(entries));

  async function writePhoto(base64) {
    const name = `${createId()}.jpg`;
    await storage.setItem(name, base64);
    photos.set(name, base64);
    return name;
  }

  return {
    writePhoto,
    savePhoto: uri => writePhoto(uri.slice(DATA_URI_PREFIX.length)),
    readPhoto: async name => photos.get(name) ?? null,
    // An empty data URI fails to load, as a missing file does.
    getPhotoUri: name => DATA_URI_PREFIX + (photos.get(name) ?? ''),
    async deletePhoto(name) {
      await storage.removeItem(name);
      photos.delete(name);
    },
    async deletePhotosExcept(keptNames) {
      const names = [...photos.keys()].filter(
        name => !keptNames.includes(name),
      );
      await storage.removeMany(names);
      names.forEach(name => photos.delete(name));
    },
  };
}

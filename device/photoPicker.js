import { launchImageLibrary } from 'react-native-image-picker';
import { ANDROID_PHOTO_COPY_PREFIX, deleteTemporaryFiles } from './fileSystem';

const MAX_PHOTO_SIZE = 600;

export async function pickPhoto() {
  const { didCancel, errorCode, errorMessage, assets } =
    await launchImageLibrary({
      mediaType: 'photo',
      maxWidth: MAX_PHOTO_SIZE,
      maxHeight: MAX_PHOTO_SIZE,
      // A quality below 1 re-encodes even a small photo, which drops GPS data.
      quality: 0.8,
    });
  if (didCancel) {
    return { status: 'cancelled' };
  }
  if (errorCode === 'permission') {
    return { status: 'denied' };
  }
  if (errorCode) {
    throw new Error(
      `launchImageLibrary failed with errorCode ${errorCode}: ${errorMessage}`,
    );
  }

  const [{ uri, width }] = assets;
  // A photo that cannot be loaded or decoded still comes back as an asset.
  if (width <= 0) {
    throw new Error(`The picked photo has width ${width}: ${uri}`);
  }
  // Android leaves a full-size copy beside the resized one.
  await deleteTemporaryFiles(
    name => name.startsWith(ANDROID_PHOTO_COPY_PREFIX) && !uri.endsWith(name),
  );
  return { status: 'picked', uri };
}

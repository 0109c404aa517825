import { View } from 'react-native';

const PICKED_PHOTO_URI = 'file:///cache/picked-photo.jpg';
const MAX_SCHEDULED_NOTIFICATIONS = 50;

/** Builds a result for `documentPicker.pickFile`. */
export const buildPickedFile = (name, text) => ({
  name,
  size: Buffer.byteLength(text),
  readText: jest.fn(async () => text),
});

function FakeDatePicker(props) {
  return <View testID="date-picker" {...props} />;
}

function createFakePhotoStore() {
  const photos = new Map();
  let photoCount = 0;

  function addPhoto(base64) {
    // A test may have put a photo under the next name through `photos`.
    let name;
    do {
      photoCount += 1;
      name = `photo-${photoCount}.jpg`;
    } while (photos.has(name));
    photos.set(name, base64);
    return name;
  }

  return {
    photos,
    savePhoto: jest.fn(async temporaryUri =>
      addPhoto(Buffer.from(temporaryUri).toString('base64')),
    ),
    writePhoto: jest.fn(async base64 => addPhoto(base64)),
    readPhoto: jest.fn(async name => photos.get(name) ?? null),
    getPhotoUri: jest.fn(name => `file:///documents/photos/${name}`),
    deletePhoto: jest.fn(async name => {
      photos.delete(name);
    }),
    deletePhotosExcept: jest.fn(async keptNames => {
      [...photos.keys()]
        .filter(name => !keptNames.includes(name))
        .forEach(name => photos.delete(name));
    }),
  };
}

function createFakeExportStore() {
  return {
    writeFile: jest.fn(async (fileName, textParts) => {
      let text = '';
      for await (const textPart of textParts) {
        text += textPart;
      }
      return { fileName, text };
    }),
    deleteFiles: jest.fn(async () => {}),
  };
}

function createFakeShareSheet() {
  const sharedFiles = [];
  return {
    sharedFiles,
    shareFile: jest.fn(async file => {
      sharedFiles.push(file);
    }),
  };
}

function createFakeDocumentPicker() {
  const savedFiles = [];
  return {
    savedFiles,
    saveFile: jest.fn(async file => {
      savedFiles.push(file);
      return true;
    }),
    pickFile: jest.fn(async () => null),
  };
}

function createFakeNotifications() {
  const pressListeners = new Set();
  const notifications = {
    scheduled: [],
    requestPermission: jest.fn(async () => true),
    hasPermission: jest.fn(async () => true),
    replaceSchedule: jest.fn(async schedule => {
      notifications.scheduled = schedule
        .filter(({ timestamp }) => timestamp > Date.now())
        .slice(0, MAX_SCHEDULED_NOTIFICATIONS);
    }),
    subscribeToPress: jest.fn(listener => {
      pressListeners.add(listener);
      return () => {
        pressListeners.delete(listener);
      };
    }),
    emitPress: () => pressListeners.forEach(listener => listener()),
  };
  return notifications;
}

/**
 * Creates in-memory device services in which every method is a `jest.fn`.
 * Tests inspect `photoStore.photos`, `shareSheet.sharedFiles`,
 * `documentPicker.savedFiles` and `notifications.scheduled`, and choose a date
 * with `fireEvent(screen.getByTestId('date-picker'), 'select', date)`.
 */
export function createFakeDeviceServices() {
  return {
    dialogs: { confirm: jest.fn(async () => true) },
    system: {
      openSettings: jest.fn(async () => {}),
      getRegionalSettings: jest.fn(() => ({
        locale: 'en-GB',
        uses24HourClock: true,
      })),
    },
    DatePicker: FakeDatePicker,
    photoPicker: {
      pickPhoto: jest.fn(async () => ({
        status: 'picked',
        uri: PICKED_PHOTO_URI,
      })),
    },
    photoStore: createFakePhotoStore(),
    exportStore: createFakeExportStore(),
    shareSheet: createFakeShareSheet(),
    documentPicker: createFakeDocumentPicker(),
    notifications: createFakeNotifications(),
  };
}

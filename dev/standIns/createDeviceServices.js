import DatePicker from './DatePicker';
import { dialogs } from './dialogs';
import { documentPicker, exportStore, shareSheet } from './files';
import { notifications } from './notifications';
import { loadPhotoStore, photoPicker } from './photos';
import { system } from './system';

export async function createDeviceServices(photoStorage) {
  return {
    DatePicker,
    dialogs,
    documentPicker,
    exportStore,
    notifications,
    photoPicker,
    photoStore: await loadPhotoStore(photoStorage),
    shareSheet,
    system,
  };
}

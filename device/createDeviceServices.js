import { Platform } from 'react-native';
import AndroidDatePicker from './AndroidDatePicker';
import * as dialogs from './dialogs';
import * as documentPicker from './documentPicker';
import * as exportStore from './exportStore';
import IosDatePicker from './IosDatePicker';
import { createNotifications } from './notifications';
import * as photoPicker from './photoPicker';
import * as photoStore from './photoStore';
import * as shareSheet from './shareSheet';
import * as system from './system';

export function createDeviceServices() {
  return {
    dialogs,
    system,
    DatePicker: Platform.OS === 'ios' ? IosDatePicker : AndroidDatePicker,
    photoPicker,
    photoStore,
    exportStore,
    shareSheet,
    documentPicker,
    notifications: createNotifications(),
  };
}

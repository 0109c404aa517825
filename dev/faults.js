const rejectWrite = () => Promise.reject(new Error('Injected write failure'));

/** By name, the functions that make one of the preview's dependencies fail. */
export const FAULTS = {
  loading({ storage }) {
    storage.getAllKeys = () => new Promise(() => {});
  },

  write({ storage }) {
    storage.setItem = rejectWrite;
    storage.setMany = rejectWrite;
  },

  permissions({ deviceServices: { photoPicker, notifications } }) {
    photoPicker.pickPhoto = async () => ({ status: 'denied' });
    notifications.requestPermission = async () => false;
    notifications.hasPermission = async () => false;
  },

  render({ deviceServices }) {
    deviceServices.DatePicker = () => {
      throw new Error('Injected render error');
    };
  },
};

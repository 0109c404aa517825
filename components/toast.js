import Toast from 'react-native-toast-message';

function showToast(message, { type, position, props }) {
  Toast.show({ text1: message, type, position, props });
}

export function showInfoToast(message) {
  showToast(message, { type: 'info', position: 'bottom' });
}

/** Errors show at the top, where the keyboard cannot cover them. */
export function showErrorToast(message, { actionLabel, onAction } = {}) {
  showToast(message, {
    type: 'error',
    position: 'top',
    props: { actionLabel, onAction },
  });
}

/** Offers the store's pending undo. */
export function showUndoToast(message) {
  showToast(message, { type: 'undo', position: 'bottom' });
}

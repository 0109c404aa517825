import { Alert } from 'react-native';

/** Resolves to whether the keeper chose `confirmLabel`. */
export function confirm({
  title,
  message,
  confirmLabel,
  cancelLabel,
  isDestructive,
}) {
  return new Promise(resolve => {
    Alert.alert(
      title,
      message,
      [
        { text: cancelLabel, style: 'cancel', onPress: () => resolve(false) },
        {
          text: confirmLabel,
          style: isDestructive ? 'destructive' : 'default',
          onPress: () => resolve(true),
        },
      ],
      // Android only: the back button or a tap outside the dialog cancels.
      { cancelable: true, onDismiss: () => resolve(false) },
    );
  });
}

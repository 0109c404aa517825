import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { useDeviceServices } from '../../context/DeviceServicesContext';

/**
 * `isDenied` is true when the permission is missing and either `isNeeded` or
 * the keeper has just refused it. It follows changes made in system settings.
 */
export function useNotificationPermission(isNeeded) {
  const { notifications } = useDeviceServices();
  const [isGranted, setIsGranted] = useState(true);
  const [wasRefused, setWasRefused] = useState(false);
  const isObserved = isNeeded || wasRefused;

  useEffect(() => {
    if (!isObserved) {
      return undefined;
    }
    // A failed check keeps the last known value.
    const checkPermission = () =>
      notifications.hasPermission().then(setIsGranted, () => {});

    if (isNeeded) {
      checkPermission();
    }
    const subscription = AppState.addEventListener('change', appState => {
      if (appState === 'active') {
        checkPermission();
      }
    });
    return () => subscription.remove();
  }, [isNeeded, isObserved, notifications]);

  async function requestPermission() {
    const isAllowed = await notifications
      .requestPermission()
      .catch(() => false);
    setIsGranted(isAllowed);
    setWasRefused(!isAllowed);
    return isAllowed;
  }

  return { isDenied: isObserved && !isGranted, requestPermission };
}

import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { useConfirm } from './useConfirm';

/**
 * Asks before the screen is left while `isDirty`, by header button, hardware
 * button or swipe. When `onStepBack` is given, going back calls it instead.
 * Call the returned `allowLeave()` before navigating away after a save.
 */
export function useLeaveGuard({ isDirty, onStepBack }) {
  const navigation = useNavigation();
  const confirm = useConfirm();
  const isLeaveAllowed = useRef(false);

  usePreventRemove(isDirty || Boolean(onStepBack), async ({ data }) => {
    if (isLeaveAllowed.current) {
      navigation.dispatch(data.action);
    } else if (onStepBack) {
      onStepBack();
    } else if (await confirm('common.discard', { isDestructive: true })) {
      navigation.dispatch(data.action);
    }
  });

  return function allowLeave() {
    isLeaveAllowed.current = true;
  };
}

import { useCallback, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'react-redux';
import { selectLoadStatus } from '../store/selectors';
import { showErrorToast } from '../components/toast';

/**
 * `save(write)` awaits the async function `write` and resolves to whether it
 * succeeded. A failure shows a toast. A call made during a save is ignored.
 */
export function useSave() {
  const { t } = useTranslation();
  const store = useStore();
  const [isSaving, setIsSaving] = useState(false);
  // State would be stale for a second tap in the same frame.
  const isLocked = useRef(false);

  const save = useCallback(
    async write => {
      if (isLocked.current) {
        return false;
      }
      isLocked.current = true;
      setIsSaving(true);
      try {
        await write();
        return true;
      } catch (error) {
        const isDamaged = selectLoadStatus(store.getState()) === 'damaged';
        const failureKey = isDamaged
          ? 'common.saveRefused'
          : 'common.saveFailed';
        showErrorToast(t(error.messageKey ?? failureKey));
        return false;
      } finally {
        isLocked.current = false;
        setIsSaving(false);
      }
    },
    [store, t],
  );

  return { save, isSaving };
}

import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'react-redux';
import { selectLoadStatus } from '../store/selectors';
import { showErrorToast } from '../components/toast';
import { useExclusiveTask } from './useExclusiveTask';

/**
 * `save(write)` awaits the async function `write` and resolves to whether it
 * succeeded. A failure shows a toast. A call made during a save is ignored.
 */
export function useSave() {
  const { t } = useTranslation();
  const store = useStore();
  const [isSaving, setIsSaving] = useState(false);
  const runExclusively = useExclusiveTask();

  const save = useCallback(
    write =>
      runExclusively(async () => {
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
          setIsSaving(false);
        }
      }),
    [runExclusively, store, t],
  );

  return { save, isSaving };
}

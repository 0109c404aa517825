import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import { deleteLog } from '../store/logThunks';
import { showUndoToast } from '../components/toast';
import { useSave } from './useSave';

/** Returns `deleteWithUndo(type, record)`, which resolves to its success. */
export function useDeleteLog() {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const { save } = useSave();

  return useCallback(
    (type, record) =>
      save(async () => {
        await dispatch(deleteLog(type, record));
        showUndoToast(t(`logs.${type}.deleted`));
      }),
    [dispatch, save, t],
  );
}

import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import ListRow from '../../components/ListRow';
import { showErrorToast, showInfoToast } from '../../components/toast';
import { useConfirm } from '../../hooks/useConfirm';
import { deleteAllData } from '../../store/collectionThunks';

export default function DeleteAllRow({ isDisabled }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const confirm = useConfirm();

  async function confirmAndDelete() {
    if (
      !(await confirm('settings.deleteAll.dialog', { isDestructive: true }))
    ) {
      return;
    }
    try {
      await dispatch(deleteAllData());
      showInfoToast(t('settings.deleteAll.done'));
    } catch {
      showErrorToast(t('settings.deleteAll.failed'));
    }
  }

  return (
    <ListRow
      icon="trash-outline"
      title={t('settings.deleteAll.title')}
      isDestructive
      isDisabled={isDisabled}
      onPress={confirmAndDelete}
    />
  );
}

import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useDispatch, useSelector, useStore } from 'react-redux';
import { useConfirm } from '../hooks/useConfirm';
import {
  discardUnreadableData,
  loadCollection,
} from '../store/collectionThunks';
import { selectLoadStatus } from '../store/selectors';
import { SPACING } from '../theme/metrics';
import Button from './Button';
import Notice from './Notice';
import { showErrorToast } from './toast';

/** Offers the ways to recover while stored data is unreadable. */
export default function StorageBanner() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dispatch = useDispatch();
  const store = useStore();
  const confirm = useConfirm();
  const isDamaged = useSelector(selectLoadStatus) === 'damaged';
  const [isReloading, setIsReloading] = useState(false);

  async function reloadCollection() {
    setIsReloading(true);
    await dispatch(loadCollection());
    setIsReloading(false);
    if (selectLoadStatus(store.getState()) === 'damaged') {
      showErrorToast(t('backup.damaged.stillUnreadable'));
    }
  }

  async function confirmAndDiscard() {
    if (await confirm('backup.damaged.dialog', { isDestructive: true })) {
      await dispatch(discardUnreadableData()).catch(() =>
        showErrorToast(t('backup.damaged.discardFailed')),
      );
    }
  }

  if (!isDamaged) {
    return null;
  }

  return (
    <Notice
      role="alert"
      tone="critical"
      title={t('backup.damaged.title')}
      message={t('backup.damaged.message')}
    >
      <View style={styles.buttons}>
        <Button
          isCompact
          label={t('common.tryAgain')}
          isBusy={isReloading}
          onPress={reloadCollection}
          style={styles.button}
        />
        <Button
          isCompact
          variant="secondary"
          label={t('backup.restore.title')}
          onPress={() => navigation.navigate('Restore')}
          style={styles.button}
        />
      </View>
      <Button
        isCompact
        variant="destructive"
        label={t('backup.damaged.discard')}
        onPress={confirmAndDiscard}
      />
    </Notice>
  );
}

const styles = StyleSheet.create({
  buttons: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: SPACING.sm,
    marginTop: SPACING.xs,
  },
  button: { flexGrow: 1 },
});

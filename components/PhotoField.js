import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useDeviceServices } from '../context/DeviceServicesContext';
import { SPACING } from '../theme/metrics';
import Button from './Button';
import IconBadge from './IconBadge';
import Notice from './Notice';
import SnakeAvatar from './SnakeAvatar';
import { showErrorToast } from './toast';
import Touchable from './Touchable';

/**
 * The avatar that opens the photo library, with `children` beside it. It edits
 * the `form` values `photoUri` (stored) and `pickedPhotoUri` (not yet stored).
 */
export default function PhotoField({ form, children }) {
  const { t } = useTranslation();
  const { photoPicker, system } = useDeviceServices();
  const [isDenied, setIsDenied] = useState(false);
  const { speciesId, photoUri, pickedPhotoUri } = form.values;
  const hasPhoto = Boolean(pickedPhotoUri ?? photoUri);

  async function pickPhoto() {
    try {
      const result = await photoPicker.pickPhoto();
      setIsDenied(result.status === 'denied');
      if (result.status === 'picked') {
        form.setValue('pickedPhotoUri', result.uri);
      }
    } catch {
      showErrorToast(t('snake.photo.failed'));
    }
  }

  function removePhoto() {
    form.setValue('pickedPhotoUri', null);
    form.setValue('photoUri', null);
  }

  return (
    <>
      <View style={styles.row}>
        <Touchable
          aria-label={t(hasPhoto ? 'snake.photo.change' : 'snake.photo.add')}
          onPress={pickPhoto}
        >
          <SnakeAvatar
            snake={{ speciesId, photoUri }}
            pickedPhotoUri={pickedPhotoUri}
            size={76}
          />
          <View style={styles.badge}>
            <IconBadge
              icon="image"
              size={30}
              color="onPrimary"
              background="primary"
            />
          </View>
        </Touchable>
        <View style={styles.beside}>{children}</View>
      </View>
      {hasPhoto && (
        <Button
          isCompact
          variant="secondary"
          icon="trash-outline"
          label={t('snake.photo.remove')}
          onPress={removePhoto}
          style={styles.remove}
        />
      )}
      {isDenied && (
        <Notice
          role="alert"
          tone="info"
          title={t('snake.photo.deniedTitle')}
          message={t('snake.photo.deniedMessage')}
        >
          <Button
            isCompact
            variant="text"
            label={t('common.openSettings')}
            onPress={() => system.openSettings()}
          />
        </Notice>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-start', gap: SPACING.lg },
  badge: { position: 'absolute', right: -SPACING.xs, bottom: -SPACING.xs },
  beside: { flex: 1 },
  remove: { alignSelf: 'flex-start' },
});

import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { useColors } from '../hooks/useColors';
import {
  FLOATING_SHADOW,
  RADIUS,
  SPACING,
  TOUCH_TARGET,
} from '../theme/metrics';
import AppText from './AppText';
import Icon from './Icon';
import Touchable from './Touchable';

export default function ToastCard({
  message,
  actionLabel,
  onAction,
  isError = false,
  style,
}) {
  const { t } = useTranslation();
  const colors = useColors();
  const backgroundColor = isError ? colors.destructive : colors.inverseSurface;
  const textColor = isError ? 'onBrand' : 'onInverse';
  useAnnouncement(
    onAction ? t('common.toastWithAction', { message, actionLabel }) : message,
  );

  return (
    <View role="alert" style={[styles.toast, { backgroundColor }, style]}>
      {isError && <Icon name="alert-circle" color={textColor} />}
      <AppText variant="row" color={textColor} style={styles.message}>
        {message}
      </AppText>
      {onAction && (
        <Touchable onPress={onAction} style={styles.action}>
          <AppText variant="strong" color={textColor}>
            {actionLabel}
          </AppText>
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  toast: {
    alignSelf: 'stretch',
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    marginHorizontal: SPACING.lg,
    paddingHorizontal: SPACING.lg,
    borderRadius: RADIUS.card,
    boxShadow: FLOATING_SHADOW,
  },
  message: { flex: 1, paddingVertical: SPACING.lg },
  action: {
    minWidth: TOUCH_TARGET,
    minHeight: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
  },
});

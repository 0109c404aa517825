import { useTranslation } from 'react-i18next';
import {
  KeyboardAvoidingView,
  Modal,
  Pressable,
  StyleSheet,
  View,
} from 'react-native';
import Animated, { FadeInDown } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useColors } from '../hooks/useColors';
import { MOTION_MS, RADIUS, SPACING } from '../theme/metrics';
import AppText from './AppText';
import IconButton from './IconButton';

/** Mount it to open it. `isTall` fills the screen, for a virtualized list. */
export default function BottomSheet({
  title,
  onDismiss,
  footer,
  isTall = false,
  children,
}) {
  const { t } = useTranslation();
  const colors = useColors();
  const insets = useSafeAreaInsets();

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={onDismiss}
    >
      <KeyboardAvoidingView
        behavior="padding"
        style={[
          styles.overlay,
          {
            paddingTop: insets.top + SPACING.lg,
            backgroundColor: colors.scrim,
          },
        ]}
      >
        <Pressable
          accessible={false}
          focusable={false}
          aria-hidden
          onPress={onDismiss}
          style={StyleSheet.absoluteFill}
        />
        <Animated.View
          entering={FadeInDown.duration(MOTION_MS.short)}
          onAccessibilityEscape={onDismiss}
          style={[
            styles.sheet,
            isTall && styles.tall,
            {
              paddingBottom: insets.bottom,
              backgroundColor: colors.background,
            },
          ]}
        >
          <View style={styles.header}>
            <AppText
              role="heading"
              variant="heading"
              numberOfLines={2}
              style={styles.title}
            >
              {title}
            </AppText>
            <IconButton
              icon="close"
              label={t('common.close')}
              onPress={onDismiss}
            />
          </View>
          {children}
          {footer && <View style={styles.footer}>{footer}</View>}
        </Animated.View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  overlay: { flex: 1, justifyContent: 'flex-end' },
  sheet: {
    flexShrink: 1,
    borderTopLeftRadius: RADIUS.header,
    borderTopRightRadius: RADIUS.header,
  },
  tall: { flexGrow: 1, flexBasis: 0 },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingTop: SPACING.sm,
    paddingLeft: SPACING.lg + SPACING.xs,
    paddingRight: SPACING.sm,
  },
  title: { flex: 1 },
  footer: {
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
  },
});

import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useColors } from '../hooks/useColors';
import { SPACING } from '../theme/metrics';

/**
 * The frame of every screen. `footer` stays above the keyboard and the home
 * indicator. A tab sets `isTab`, because the tab bar covers the bottom inset.
 */
export default function Screen({ header, footer, isTab = false, children }) {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const paddingBottom = isTab ? 0 : insets.bottom;

  return (
    <View
      style={[
        styles.fill,
        { paddingBottom, backgroundColor: colors.background },
      ]}
    >
      <KeyboardAvoidingView behavior="padding" style={styles.fill}>
        {header}
        <View style={styles.fill}>{children}</View>
        {footer && <View style={styles.footer}>{footer}</View>}
      </KeyboardAvoidingView>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  footer: {
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.sm,
    paddingBottom: SPACING.md,
  },
});

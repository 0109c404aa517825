import { StyleSheet, View } from 'react-native';
import { useColors } from '../../hooks/useColors';
import { SPACING, TOUCH_TARGET } from '../../theme/metrics';

/** The outlined pill around a text input or a picker's value. */
export default function InputFrame({
  isInvalid = false,
  isFocused = false,
  style,
  children,
}) {
  const colors = useColors();
  const validBorderColor = isFocused ? colors.accent : colors.border;
  const borderColor = isInvalid ? colors.criticalRing : validBorderColor;

  return (
    <View
      style={[
        styles.frame,
        { borderColor, backgroundColor: colors.surface },
        style,
      ]}
    >
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    borderWidth: 1,
    borderRadius: TOUCH_TARGET / 2 + 1,
  },
});

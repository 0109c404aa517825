import { StyleSheet } from 'react-native';
import { useColors } from '../hooks/useColors';
import { RADIUS, SPACING, TOUCH_TARGET } from '../theme/metrics';
import AppText from './AppText';
import Touchable from './Touchable';

/** An outlined radio button or, with `role="checkbox"`, a toggle. */
export default function ChoicePill({
  label,
  leading,
  isSelected,
  onPress,
  role = 'radio',
  style,
}) {
  const colors = useColors();
  const appearance = isSelected
    ? { borderColor: colors.accent, backgroundColor: colors.okBackground }
    : { borderColor: colors.border, backgroundColor: colors.surface };

  return (
    <Touchable
      role={role}
      aria-label={label}
      aria-checked={isSelected}
      onPress={onPress}
      style={[styles.pill, leading && styles.withLeading, appearance, style]}
    >
      {leading}
      <AppText
        variant={isSelected ? 'labelStrong' : 'label'}
        style={styles.label}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  pill: {
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm - 2,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.xs,
    borderWidth: 1.5,
    borderRadius: RADIUS.pill,
  },
  withLeading: { paddingLeft: SPACING.sm - 2, paddingRight: SPACING.sm - 2 },
  label: { flexShrink: 1 },
});

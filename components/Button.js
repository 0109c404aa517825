import { ActivityIndicator, StyleSheet } from 'react-native';
import { useColors } from '../hooks/useColors';
import { RADIUS, SPACING, TOUCH_TARGET } from '../theme/metrics';
import AppText from './AppText';
import Icon from './Icon';
import Touchable from './Touchable';

const VARIANTS = {
  primary: { background: 'primary', text: 'onPrimary' },
  secondary: { background: 'surfaceRaised', text: 'accent' },
  destructive: { background: 'criticalBackground', text: 'criticalText' },
  text: { text: 'accent' },
};

export default function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isCompact = false,
  isBusy = false,
  style,
  ...touchableProps
}) {
  const colors = useColors();
  const { background, text } = VARIANTS[variant];

  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      onPress={isBusy ? undefined : onPress}
      style={[
        styles.button,
        isCompact && styles.compact,
        { backgroundColor: colors[background] },
        style,
      ]}
      {...touchableProps}
    >
      {isBusy && <ActivityIndicator color={colors[text]} aria-hidden />}
      {icon && !isBusy && <Icon name={icon} size={18} color={text} />}
      <AppText
        variant={isCompact ? 'labelStrong' : 'strong'}
        color={text}
        style={styles.label}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.pill,
  },
  compact: { minHeight: TOUCH_TARGET },
  label: { flexShrink: 1, textAlign: 'center' },
});

import { StyleSheet, View } from 'react-native';
import { useColors } from '../hooks/useColors';
import { TONES } from '../theme/colors';
import { RADIUS, SPACING } from '../theme/metrics';
import { BAR_MAX_FONT_SCALE } from '../theme/typography';
import AppText from './AppText';
import Icon from './Icon';

/** `tone` is a key of TONES; `icon` overrides the tone's own. */
export default function Chip({ tone, label, icon = TONES[tone].icon, style }) {
  const colors = useColors();
  const { text, background } = TONES[tone];

  return (
    <View style={[styles.chip, { backgroundColor: colors[background] }, style]}>
      <Icon name={icon} size={14} color={text} />
      <AppText
        variant="chip"
        color={text}
        maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}
        style={styles.label}
      >
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  chip: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.sm,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.pill,
  },
  label: { flexShrink: 1 },
});

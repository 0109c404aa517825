import { StyleSheet, View } from 'react-native';
import { useColors } from '../hooks/useColors';
import { RADIUS, SPACING } from '../theme/metrics';

export default function Card({ isPadded = true, style, ...viewProps }) {
  const colors = useColors();
  return (
    <View
      style={[
        styles.card,
        isPadded && styles.padded,
        { backgroundColor: colors.surface },
        style,
      ]}
      {...viewProps}
    />
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: RADIUS.card, overflow: 'hidden' },
  padded: { padding: SPACING.lg, gap: SPACING.md },
});

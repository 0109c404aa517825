import { StyleSheet, View } from 'react-native';
import { useColors } from '../hooks/useColors';
import { SPACING } from '../theme/metrics';

export default function Divider() {
  const colors = useColors();
  return <View style={[styles.divider, { backgroundColor: colors.border }]} />;
}

const styles = StyleSheet.create({
  divider: { height: StyleSheet.hairlineWidth, marginHorizontal: SPACING.lg },
});

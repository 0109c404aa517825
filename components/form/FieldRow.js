import { Children } from 'react';
import { StyleSheet, View, useWindowDimensions } from 'react-native';
import { SPACING } from '../../theme/metrics';

const MIN_COLUMN_WIDTH = 116;

/** Equal columns, which stack when large text leaves no room. */
export default function FieldRow({
  minColumnWidth = MIN_COLUMN_WIDTH,
  children,
}) {
  const flexBasis = minColumnWidth * useWindowDimensions().fontScale;
  return (
    <View style={styles.row}>
      {Children.map(children, child => (
        <View style={[styles.column, { flexBasis }]}>{child}</View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.md },
  column: { flexGrow: 1, flexShrink: 1 },
});

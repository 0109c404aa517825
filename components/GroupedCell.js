import { StyleSheet, View } from 'react-native';
import { useColors } from '../hooks/useColors';
import { RADIUS } from '../theme/metrics';
import Divider from './Divider';

/** One cell of a virtualized list whose cells together look like a RowGroup. */
export default function GroupedCell({ isFirst, isLast, children }) {
  const colors = useColors();
  return (
    <View
      style={[
        styles.cell,
        isFirst && styles.first,
        isLast && styles.last,
        { backgroundColor: colors.surface },
      ]}
    >
      {!isFirst && <Divider />}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  cell: { overflow: 'hidden' },
  first: {
    borderTopLeftRadius: RADIUS.card,
    borderTopRightRadius: RADIUS.card,
  },
  last: {
    borderBottomLeftRadius: RADIUS.card,
    borderBottomRightRadius: RADIUS.card,
  },
});

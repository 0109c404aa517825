import { StyleSheet, View } from 'react-native';
import Animated, { LinearTransition } from 'react-native-reanimated';
import { MOTION_MS, SPACING } from '../theme/metrics';
import AnimatedRow from './AnimatedRow';

const ROW_TRANSITION = LinearTransition.duration(MOTION_MS.short);

/** A virtualized card of `records`; `renderRow(record, index)` gives a LogRow. */
export default function LogList({ records, renderRow, ...listProps }) {
  const renderItem = ({ item, index }) => (
    <View style={styles.cell}>
      <AnimatedRow isFirst={index === 0} isLast={index === records.length - 1}>
        {renderRow(item, index)}
      </AnimatedRow>
    </View>
  );

  return (
    <Animated.FlatList
      data={records}
      renderItem={renderItem}
      itemLayoutAnimation={ROW_TRANSITION}
      skipEnteringExitingAnimations
      initialNumToRender={8}
      maxToRenderPerBatch={6}
      windowSize={3}
      contentContainerStyle={styles.content}
      {...listProps}
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingBottom: SPACING.lg },
  cell: { paddingHorizontal: SPACING.lg },
});

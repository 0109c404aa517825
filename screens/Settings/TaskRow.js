import { StyleSheet, View } from 'react-native';
import ListRow from '../../components/ListRow';
import ProgressBar from '../../components/ProgressBar';
import { SPACING } from '../../theme/metrics';

/** A row that starts long work, and shows its `progress` while `isRunning`. */
export default function TaskRow({
  isRunning,
  progress,
  progressLabel,
  subtitle,
  ...rowProps
}) {
  return (
    <View>
      <ListRow
        hasChevron
        aria-busy={isRunning}
        subtitle={isRunning ? progressLabel : subtitle}
        {...rowProps}
      />
      {isRunning && (
        <View style={styles.progress}>
          <ProgressBar label={progressLabel} progress={progress} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  progress: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.md },
});

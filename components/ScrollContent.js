import { ScrollView, StyleSheet } from 'react-native';
import { SPACING } from '../theme/metrics';

/** The padded, scrolling body of a Screen. */
export default function ScrollContent(scrollViewProps) {
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
      {...scrollViewProps}
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: SPACING.md, padding: SPACING.lg },
});

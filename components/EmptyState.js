import { StyleSheet, View } from 'react-native';
import { SPACING } from '../theme/metrics';
import AppText from './AppText';
import IconBadge from './IconBadge';

/** Shows an `illustration` element or an `icon`; `children` are its actions. */
export default function EmptyState({
  illustration,
  icon,
  title,
  message,
  children,
}) {
  return (
    <View style={styles.container}>
      {illustration ?? <IconBadge icon={icon} size={64} />}
      <View style={styles.block}>
        <AppText
          role="heading"
          variant={illustration ? 'title' : 'cardTitle'}
          style={styles.centered}
        >
          {title}
        </AppText>
        <AppText color="textMuted" style={styles.centered}>
          {message}
        </AppText>
      </View>
      {children && <View style={styles.block}>{children}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.lg,
    padding: SPACING.lg,
  },
  block: { alignSelf: 'stretch', gap: SPACING.sm },
  centered: { textAlign: 'center' },
});

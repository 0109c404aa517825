import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../theme/metrics';
import AppText from '../AppText';
import FieldError from './FieldError';

/** Puts a label above a control, and its error or `hint` below. */
export default function Field({ ref, label, hint, error, children }) {
  return (
    <View ref={ref} collapsable={false} style={styles.field}>
      <AppText variant="secondary" color="textMuted" style={styles.text}>
        {label}
      </AppText>
      {children}
      <FieldError message={error} />
      {Boolean(hint) && !error && (
        <AppText variant="secondary" color="textMuted" style={styles.text}>
          {hint}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: SPACING.xs + 2 },
  text: { paddingHorizontal: SPACING.xs },
});

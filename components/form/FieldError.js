import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../theme/metrics';
import AppText from '../AppText';
import Icon from '../Icon';

export default function FieldError({ message }) {
  if (!message) {
    return null;
  }
  return (
    <View accessible role="alert" style={styles.error}>
      <Icon name="alert-circle" size={18} color="criticalText" />
      <AppText variant="secondary" color="criticalText" style={styles.message}>
        {message}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  error: { flexDirection: 'row', gap: SPACING.xs },
  message: { flex: 1 },
});

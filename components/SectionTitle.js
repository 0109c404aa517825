import { StyleSheet } from 'react-native';
import { SPACING } from '../theme/metrics';
import AppText from './AppText';

export default function SectionTitle({ children }) {
  return (
    <AppText
      role="heading"
      variant="cardTitle"
      color="accent"
      style={styles.title}
    >
      {children}
    </AppText>
  );
}

const styles = StyleSheet.create({
  title: { marginTop: SPACING.xs, paddingHorizontal: SPACING.xs },
});

import { StyleSheet, View } from 'react-native';
import AppText from '../../components/AppText';
import { SPACING } from '../../theme/metrics';

export default function StepHeading({ title, message }) {
  return (
    <View style={styles.heading}>
      <AppText role="heading" variant="title" color="accent">
        {title}
      </AppText>
      <AppText color="textMuted">{message}</AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { gap: SPACING.xs },
});

import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useColors } from '../../hooks/useColors';
import { SPACING } from '../../theme/metrics';

/** A wizard's progress, for the trailing side of ScreenHeader. */
export default function StepDots({ stepIndex, stepCount }) {
  const { t } = useTranslation();
  const colors = useColors();
  const label = t('common.step', { step: stepIndex + 1, stepCount });
  useAnnouncement(label);

  return (
    <View accessible role="img" aria-label={label} style={styles.dots}>
      {Array.from({ length: stepCount }, (_, index) => (
        <View
          key={index}
          style={[
            styles.dot,
            index === stepIndex && styles.current,
            index > stepIndex && styles.upcoming,
            { backgroundColor: colors.onBrand },
          ]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  dots: { flexDirection: 'row', gap: SPACING.sm - 2, padding: SPACING.md },
  dot: { width: 8, height: 8, borderRadius: 4 },
  current: { width: 24 },
  upcoming: { opacity: 0.35 },
});

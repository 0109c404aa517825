import { StyleSheet } from 'react-native';
import AppText from '../../components/AppText';
import Card from '../../components/Card';
import { useFormatter } from '../../hooks/useFormatter';
import { SPACING } from '../../theme/metrics';
import { joinUnbrokenDetails } from './joinUnbrokenDetails';

export default function ThawCard({ totals }) {
  const { t, formatPrey, formatGramsRange } = useFormatter();
  const descriptions = totals.map(total => {
    const prey = formatPrey(total, { alwaysCount: true });
    return total.minGrams
      ? t('feedingDay.sizedPrey', {
          prey,
          range: formatGramsRange(total.minGrams, total.maxGrams),
        })
      : prey;
  });

  return (
    <Card style={styles.card}>
      <AppText role="heading" variant="strong">
        {t('feedingDay.toThaw')}
      </AppText>
      <AppText color="textMuted">
        {totals.length > 0
          ? joinUnbrokenDetails(...descriptions)
          : t('feedingDay.nothingToThaw')}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.xs, marginBottom: SPACING.md },
});

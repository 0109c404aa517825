import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import AppText from '../../components/AppText';
import Card from '../../components/Card';
import StatusChip from '../../components/StatusChip';
import StatusRing from '../../components/StatusRing';
import Touchable from '../../components/Touchable';
import { useFormatter } from '../../hooks/useFormatter';
import { describeRecommendation } from '../../services/adviceText';
import { TONES } from '../../theme/colors';
import { SPACING } from '../../theme/metrics';
import { joinDetails } from '../../utils/joinDetails';

function describeNextFeeding({ nextOfferDate, isDue }, { t, formatDate }) {
  if (nextOfferDate === null) {
    return t('overview.card.noFeedings');
  }
  return isDue
    ? t('overview.card.dueToday')
    : t('overview.card.nextFeeding', { date: formatDate(nextOfferDate) });
}

function SnakeCard({ summary }) {
  const formatter = useFormatter();
  const navigation = useNavigation();
  const { t, formatSpecies, formatRelativeDate } = formatter;
  const { history, status, recommendations, feedingSchedule, lastEventDate } =
    summary;
  const { snake } = history;

  const [topRecommendation] = recommendations;
  const advice = topRecommendation
    ? describeRecommendation(topRecommendation, formatter).message
    : describeNextFeeding(feedingSchedule, formatter);
  const details = joinDetails(formatSpecies(snake), snake.morph, snake.rack);
  const lastEvent = lastEventDate && formatRelativeDate(lastEventDate);
  const label = [
    snake.name,
    t(`common.status.${status}`),
    advice,
    details,
    lastEvent && t('overview.card.lastEvent', { date: lastEvent }),
  ];

  return (
    <Touchable
      testID="snake-card"
      aria-label={label.filter(Boolean).join(', ')}
      onPress={() => navigation.navigate('SnakeDetail', { snakeId: snake.id })}
      style={styles.target}
    >
      <Card style={styles.card}>
        <StatusRing snake={snake} status={status} size={62} />
        <View style={styles.text}>
          <View style={styles.nameLine}>
            <AppText variant="cardTitle" numberOfLines={2} style={styles.name}>
              {snake.name}
            </AppText>
            <StatusChip status={status} />
          </View>
          <View style={styles.line}>
            <AppText
              variant="secondary"
              color="textMuted"
              numberOfLines={1}
              style={styles.details}
            >
              {details}
            </AppText>
            <AppText variant="secondary" color="textMuted">
              {lastEvent}
            </AppText>
          </View>
          <AppText
            variant="label"
            color={
              topRecommendation
                ? TONES[topRecommendation.severity].text
                : 'text'
            }
          >
            {advice}
          </AppText>
        </View>
      </Card>
    </Touchable>
  );
}

export default memo(SnakeCard);

const styles = StyleSheet.create({
  target: { marginTop: SPACING.md },
  card: { flexDirection: 'row', alignItems: 'center', padding: SPACING.md },
  text: { flex: 1, gap: 2 },
  line: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  // The chip moves under a name that leaves it no room.
  nameLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
    rowGap: 2,
  },
  name: { maxWidth: '100%' },
  details: { flex: 1, minWidth: 0 },
});

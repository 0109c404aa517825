import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import Card from '../../components/Card';
import Chip from '../../components/Chip';
import Icon from '../../components/Icon';
import ListRow from '../../components/ListRow';
import SegmentedControl from '../../components/SegmentedControl';
import SnakeAvatar from '../../components/SnakeAvatar';
import { useFormatter } from '../../hooks/useFormatter';
import { CHOICES, listCautionCodes } from '../../services/feedingDayService';
import { getDefaultMeal } from '../../services/feedingScheduleService';
import { SPACING } from '../../theme/metrics';
import { joinUnbrokenDetails } from './joinUnbrokenDetails';

function describeDueDate({ history, feedingSchedule }, { t, formatDate }) {
  const { isDue, daysOverdue, nextOfferDate } = feedingSchedule;
  if (daysOverdue > 0) {
    return t('feedingDay.due.overdue', { count: daysOverdue });
  }
  if (isDue) {
    return t('feedingDay.due.today');
  }
  if (history.feedings.length === 0) {
    return t('feedingDay.due.neverFed');
  }
  return (
    nextOfferDate &&
    t('feedingDay.due.later', { date: formatDate(nextOfferDate) })
  );
}

function FeedingRow({ summary, choice, changedMeal, onChoose, onEditMeal }) {
  const formatter = useFormatter();
  const { t, capitalize, formatGrams, formatPrey } = formatter;
  const { snake } = summary.history;
  const meal = changedMeal ?? getDefaultMeal(summary.history);
  const cautionCodes = listCautionCodes(summary);

  return (
    <Card testID="feeding-row" isPadded={false} style={styles.card}>
      <ListRow
        accessibilityHint={t('feedingDay.meal.change', { name: snake.name })}
        leading={<SnakeAvatar snake={snake} />}
        title={snake.name}
        titleVariant="cardTitle"
        subtitle={joinUnbrokenDetails(
          capitalize(formatPrey(meal)),
          meal.preyGrams !== null && formatGrams(meal.preyGrams),
          describeDueDate(summary, formatter),
        )}
        trailing={<Icon name="create-outline" color="textMuted" />}
        onPress={() => onEditMeal(summary)}
      />
      <View style={styles.body}>
        {cautionCodes.length > 0 && (
          <View style={styles.cautions}>
            {cautionCodes.map(code => (
              <Chip
                key={code}
                tone={code === 'shedInProgress' ? 'info' : 'warn'}
                label={t(`feedingDay.cautions.${code}`)}
              />
            ))}
          </View>
        )}
        <SegmentedControl
          label={snake.name}
          options={CHOICES.map(value => ({
            value,
            label: t(`feedingDay.choices.${value}`),
          }))}
          value={choice}
          onChange={value => onChoose(snake.id, value)}
        />
      </View>
    </Card>
  );
}

export default memo(FeedingRow);

const styles = StyleSheet.create({
  card: { marginBottom: SPACING.md },
  body: {
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingBottom: SPACING.md,
  },
  cautions: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.xs },
});

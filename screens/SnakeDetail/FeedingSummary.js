import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import AppText from '../../components/AppText';
import Button from '../../components/Button';
import Card from '../../components/Card';
import Chip from '../../components/Chip';
import FieldRow from '../../components/form/FieldRow';
import { useFormatter } from '../../hooks/useFormatter';
import { useSave } from '../../hooks/useSave';
import { computePreySuggestion } from '../../services/preyService';
import { selectSummary } from '../../store/selectors';
import { updateSnake } from '../../store/snakeThunks';
import { SPACING } from '../../theme/metrics';

function SummaryCard({ label, value, note, chip }) {
  return (
    <Card accessible style={styles.card}>
      <AppText variant="secondary" color="textMuted">
        {label}
      </AppText>
      {Boolean(value) && <AppText variant="heading">{value}</AppText>}
      {chip && <View style={styles.chip}>{chip}</View>}
      {Boolean(note) && (
        <AppText variant="secondary" color="textMuted">
          {note}
        </AppText>
      )}
    </Card>
  );
}

function NextMealCard({ history, schedule }) {
  const { t, formatRelativeDate } = useFormatter();
  const { nextOfferDate, daysOverdue, isPaused, isResting } = schedule;
  const label = t('logs.feedings.nextMeal');

  if (isPaused) {
    const note = t(
      `snake.pause.reasons.${history.snake.feedingPause.reason}.title`,
    );
    return (
      <SummaryCard
        label={label}
        value={t('logs.feedings.paused')}
        note={note}
      />
    );
  }
  if (nextOfferDate === null) {
    return <SummaryCard label={label} note={t('logs.feedings.noSchedule')} />;
  }
  const value = formatRelativeDate(nextOfferDate);
  if (daysOverdue > 0) {
    return (
      <SummaryCard
        label={label}
        value={value}
        chip={
          <Chip
            tone="warn"
            label={t('logs.feedings.overdue', { count: daysOverdue })}
          />
        }
      />
    );
  }
  const note = isResting
    ? t('logs.feedings.resting')
    : t('logs.feedings.every', { count: history.habitat.feedIntervalDays });
  return <SummaryCard label={label} value={value} note={note} />;
}

function PreyCard({ history }) {
  const { t, capitalize, formatGramsRange } = useFormatter();
  const suggestion = computePreySuggestion(history);
  const label = t('logs.feedings.suggestedPrey');

  if (suggestion === null) {
    return <SummaryCard label={label} note={t('logs.feedings.noSuggestion')} />;
  }
  const { minGrams, maxGrams, minStage, maxStage, isAdult } = suggestion;
  const [from, to] = [minStage, maxStage].map(stage =>
    t(`logs.feedings.stages.${stage}`),
  );
  const stages = capitalize(
    from === to ? from : t('logs.feedings.stageRange', { from, to }),
  );
  const note = t(
    isAdult ? 'logs.feedings.adultPreyNote' : 'logs.feedings.preyNote',
    { stages },
  );
  return (
    <SummaryCard
      label={label}
      value={formatGramsRange(minGrams, maxGrams)}
      note={note}
    />
  );
}

export default function FeedingSummary({ history }) {
  const { t, today } = useFormatter();
  const navigation = useNavigation();
  const dispatch = useDispatch();
  const { save } = useSave();
  const { snake } = history;
  const schedule = useSelector(
    state => selectSummary(state, snake.id)?.feedingSchedule,
  );

  function resumeFeeding() {
    const feedingPause = { ...snake.feedingPause, endDate: today };
    return save(() =>
      dispatch(updateSnake(snake.id, { snakeFields: { feedingPause } })),
    );
  }

  if (snake.archive) {
    return null;
  }
  return (
    <>
      <FieldRow minColumnWidth={150}>
        <NextMealCard history={history} schedule={schedule} />
        <PreyCard history={history} />
      </FieldRow>
      {schedule.isPaused ? (
        <Button
          isCompact
          variant="secondary"
          icon="play"
          label={t('snake.pause.resume')}
          onPress={resumeFeeding}
        />
      ) : (
        <Button
          isCompact
          variant="secondary"
          icon="pause"
          label={t('snake.pause.title')}
          onPress={() =>
            navigation.navigate('PauseFeeding', { snakeId: snake.id })
          }
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, gap: 2, padding: SPACING.md + 2 },
  chip: { alignItems: 'flex-start', marginTop: SPACING.xs },
});

import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDispatch } from 'react-redux';
import AppText from '../../components/AppText';
import Button from '../../components/Button';
import Card from '../../components/Card';
import { showUndoToast } from '../../components/toast';
import { useFormatter } from '../../hooks/useFormatter';
import { useSave } from '../../hooks/useSave';
import {
  computeShedStatistics,
  findOpenShed,
  findProblemShed,
} from '../../services/shedService';
import { updateLog } from '../../store/logThunks';
import { SPACING } from '../../theme/metrics';

function Statistic({ value, label }) {
  return (
    <View accessible style={styles.statistic}>
      <AppText variant="cardTitle">{value}</AppText>
      <AppText variant="secondary" color="textMuted">
        {label}
      </AppText>
    </View>
  );
}

export default function ShedSummary({ history: { snake, sheds } }) {
  const { t, today } = useFormatter();
  const navigation = useNavigation();
  const dispatch = useDispatch();
  const { save } = useSave();
  const { typicalGapDays, typicalDurationDays, completeCount, finishedCount } =
    useMemo(() => computeShedStatistics(sheds), [sheds]);
  const openShed = findOpenShed(sheds);
  const problemShed = findProblemShed(sheds);

  const formatDays = count =>
    count === null ? t('logs.noValue') : t('logs.days', { count });
  const finishShed = () =>
    navigation.navigate('LogShed', {
      snakeId: snake.id,
      recordId: openShed.id,
      isFinishing: true,
    });
  const resolveShed = () =>
    save(async () => {
      const shed = { ...problemShed, resolvedDate: today };
      await dispatch(updateLog('sheds', shed, { isUndoable: true }));
      showUndoToast(t('logs.sheds.resolvedToast'));
    });

  return (
    <>
      {finishedCount > 0 && (
        <Card style={styles.statistics}>
          <Statistic
            value={formatDays(typicalGapDays)}
            label={t('logs.sheds.typicalGap')}
          />
          <Statistic
            value={formatDays(typicalDurationDays)}
            label={t('logs.sheds.typicalDuration')}
          />
          <Statistic
            value={t('logs.sheds.completeShare', {
              completeCount,
              finishedCount,
            })}
            label={t('logs.sheds.complete')}
          />
        </Card>
      )}
      {openShed && (
        <Button
          isCompact
          variant="secondary"
          icon="checkmark-done"
          label={t('logs.sheds.finish')}
          onPress={finishShed}
        />
      )}
      {problemShed && (
        <Button
          isCompact
          variant="secondary"
          icon="checkmark"
          label={t('logs.sheds.resolve')}
          onPress={resolveShed}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  statistics: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.sm },
  statistic: { flexGrow: 1 },
});

import { StyleSheet, View } from 'react-native';
import AppText from '../../components/AppText';
import { useColors } from '../../hooks/useColors';
import { useFormatter } from '../../hooks/useFormatter';
import { classifyValue, findLatestValue } from '../../services/habitatService';
import {
  describeParameterValue,
  formatIdealRange,
  formatParameterValue,
} from '../../services/habitatText';
import { SPACING } from '../../theme/metrics';
import ParameterValue from './ParameterValue';

const TRACK_HEIGHT = 8;
const MARKER_SIZE = 18;

/** Returns a position from 0 to 100; the ideal range is the middle third. */
function getMarkerPercent(value, min, max) {
  const span = Math.max(max - min, 1);
  const percent = 50 + ((value - (min + max) / 2) / span) * (100 / 3);
  return Math.min(97, Math.max(3, percent));
}

/** The latest value of `parameter` against the habitat's ideal range. */
export default function HabitatGauge({ parameter, history }) {
  const formatter = useFormatter();
  const { t } = formatter;
  const colors = useColors();
  const { habitat, readings } = history;
  const name = t(`snake.parameters.${parameter.name}`);
  const idealRange = formatIdealRange(parameter, habitat, formatter);
  const latest = findLatestValue(readings, parameter.readingField);
  const comparison = latest && classifyValue(parameter, latest.value, history);

  const spokenValue = latest
    ? describeParameterValue(parameter, latest.value, comparison, formatter)
    : t('snake.habitat.spoken.none', { parameter: name });
  const marker = latest && {
    left: `${getMarkerPercent(
      latest.value,
      habitat[parameter.minField],
      habitat[parameter.maxField],
    )}%`,
    backgroundColor:
      comparison === 'inRange' ? colors.okRing : colors.criticalRing,
    borderColor: colors.surface,
  };

  return (
    <View
      accessible
      role="img"
      aria-label={`${spokenValue}, ${idealRange}`}
      style={styles.gauge}
    >
      <View style={styles.labels}>
        <View style={styles.title}>
          <AppText variant="row">{name}</AppText>
          <AppText variant="secondary" color="textMuted">
            {idealRange}
          </AppText>
        </View>
        <ParameterValue
          variant="cardTitle"
          text={
            latest
              ? formatParameterValue(parameter, latest.value, formatter)
              : t('logs.noValue')
          }
          comparison={comparison}
        />
      </View>
      <View style={[styles.track, { backgroundColor: colors.surfaceRaised }]}>
        <View style={[styles.band, { backgroundColor: colors.idealBand }]} />
        {marker && <View style={[styles.marker, marker]} />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  gauge: { gap: SPACING.sm, paddingBottom: SPACING.xs },
  labels: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  title: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: SPACING.sm,
  },
  track: { height: TRACK_HEIGHT, borderRadius: TRACK_HEIGHT / 2 },
  band: {
    alignSelf: 'center',
    width: '33.3%',
    height: TRACK_HEIGHT,
    borderRadius: TRACK_HEIGHT / 2,
  },
  marker: {
    position: 'absolute',
    top: (TRACK_HEIGHT - MARKER_SIZE) / 2,
    marginLeft: -MARKER_SIZE / 2,
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    borderRadius: MARKER_SIZE / 2,
    borderWidth: 3,
  },
});

import { joinDetails } from '../utils/joinDetails';

function describeReading(
  { warmC, coolC, humidity },
  { t, formatTemperature, formatPercent },
) {
  return joinDetails(
    warmC !== null &&
      t('logs.activity.warm', { value: formatTemperature(warmC) }),
    coolC !== null &&
      t('logs.activity.cool', { value: formatTemperature(coolC) }),
    humidity !== null && formatPercent(humidity),
  );
}

const DESCRIBERS = {
  readings: describeReading,
  weights: ({ grams }, { t, formatGrams }) =>
    t('logs.activity.weighed', { weight: formatGrams(grams) }),
  feedings: (feeding, { t, formatPrey }) =>
    t(`logs.activity.${feeding.outcome}`, {
      prey: formatPrey(feeding, { alwaysCount: true }),
    }),
  sheds: ({ quality }, { t }) => t(`logs.activity.shed.${quality ?? 'open'}`),
  healthNotes: ({ kind, notes }, { t }) =>
    joinDetails(t(`logs.noteKinds.${kind}`), notes),
};

/** Summarizes a log `record` in one line, for Recent activity. */
export const describeLog = (type, record, formatter) =>
  DESCRIBERS[type](record, formatter);

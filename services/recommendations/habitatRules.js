import { countDaysBetween, toLocalDate } from '../../utils/dates';
import { roundToDecimals } from '../../utils/numbers';
import { isBrumating } from '../feedingScheduleService';
import {
  compareToRange,
  findLatestValue,
  getEffectiveRange,
  HABITAT_PARAMETERS,
  isDangerousHeat,
  isTemperature,
} from '../habitatService';
import { findOpenShed, findProblemShed } from '../shedService';

const CRITICAL_DISTANCES = { warm: 3, cool: 3, humidity: 15 };
const MAX_READING_AGE_DAYS = 7;

const hasSkinToShed = sheds =>
  findOpenShed(sheds) !== null || findProblemShed(sheds) !== null;

function listLatestMeasurements(readings) {
  return HABITAT_PARAMETERS.flatMap(parameter => {
    const latest = findLatestValue(readings, parameter.readingField);
    return latest ? [{ parameter, ...latest }] : [];
  });
}

function checkRange({ parameter, value, takenAt }, history) {
  const { min, max } = getEffectiveRange(parameter, history);
  const comparison = compareToRange(value, min, max);
  if (comparison === 'inRange') {
    return [];
  }
  const isLow = comparison === 'low';
  const code = `${parameter.name}${isLow ? 'Low' : 'High'}`;
  // Rounding removes floating-point error: 32.3 - 29.3 is exactly 3.
  const distance = roundToDecimals(isLow ? min - value : value - max, 2);
  const isBelowBrumationMin =
    isLow && isTemperature(parameter) && isBrumating(history.snake);
  const isCritical =
    isBelowBrumationMin || distance >= CRITICAL_DISTANCES[parameter.name];
  return [
    {
      code,
      severity: isCritical ? 'critical' : 'warn',
      value,
      distance,
      takenAt,
      isBelowBrumationMin,
      isHelpingShed: code === 'humidityHigh' && hasSkinToShed(history.sheds),
    },
  ];
}

/** Judges the latest logged value of each parameter on its own. */
export function checkLatestValues(history) {
  const recommendations = [];
  const dangerousMeasurements = [];
  for (const measurement of listLatestMeasurements(history.readings)) {
    if (isDangerousHeat(measurement.parameter, measurement.value)) {
      dangerousMeasurements.push(measurement);
    } else {
      recommendations.push(...checkRange(measurement, history));
    }
  }
  if (dangerousMeasurements.length > 0) {
    recommendations.push({
      code: 'dangerousHeat',
      severity: 'critical',
      measurements: dangerousMeasurements,
    });
  }
  return recommendations;
}

export const isWarmSideLow = history =>
  checkLatestValues(history).some(({ code }) => code === 'warmLow');

export const checkHabitatExists = ({ habitat }) =>
  habitat === null ? [{ code: 'noHabitat', severity: 'warn' }] : [];

export function checkReadingAge({ readings }, today) {
  if (readings.length === 0) {
    return [{ code: 'noReadings', severity: 'warn' }];
  }
  const ageDays = countDaysBetween(toLocalDate(readings[0].takenAt), today);
  return ageDays > MAX_READING_AGE_DAYS
    ? [{ code: 'staleReadings', severity: 'info', ageDays }]
    : [];
}

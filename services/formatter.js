import { roundToDecimals } from '../utils/numbers';
import {
  toDisplayDifference,
  toDisplayTemperature,
} from '../utils/temperature';
import { createDateFormatter } from './dateFormatter';
import { findGuide } from './guideService';
import { getIntlFormats } from './intlFormats';

const capitalize = text => text.charAt(0).toUpperCase() + text.slice(1);

/** Writes a range with equal ends as a single value. */
const joinRange = (minText, maxText) =>
  minText === maxText ? minText : `${minText}–${maxText}`;

function createQuantityFormatter({ tempUnit, intlFormats }) {
  const temperatureUnitLabel = `°${tempUnit}`;
  const formatNumber = number => intlFormats.number.format(number);
  const formatNumberRange = (min, max) =>
    joinRange(formatNumber(min), formatNumber(max));
  const convertTemperature = celsius => toDisplayTemperature(celsius, tempUnit);
  const appendUnit = text => `${text} ${temperatureUnitLabel}`;
  const formatGrams = grams => `${formatNumber(grams)} g`;

  function formatGramsChange(grams) {
    const roundedGrams = roundToDecimals(grams, 2);
    if (roundedGrams === 0) {
      return formatGrams(0);
    }
    const sign = roundedGrams > 0 ? '+' : '−';
    return `${sign}${formatGrams(Math.abs(roundedGrams))}`;
  }

  return {
    temperatureUnitLabel,
    formatNumber,
    formatNumberRange,
    formatTemperature: celsius =>
      appendUnit(formatNumber(convertTemperature(celsius))),
    formatDegrees: celsius => `${formatNumber(convertTemperature(celsius))}°`,
    formatTemperatureDifference: celsius =>
      appendUnit(formatNumber(toDisplayDifference(celsius, tempUnit))),
    formatTemperatureRange: (minC, maxC) =>
      appendUnit(
        formatNumberRange(convertTemperature(minC), convertTemperature(maxC)),
      ),
    formatPercent: percent => `${formatNumber(percent)}%`,
    formatPercentRange: (min, max) => `${formatNumberRange(min, max)}%`,
    formatGrams,
    formatGramsRange: (min, max) => `${formatNumberRange(min, max)} g`,
    formatGramsChange,
  };
}

/**
 * Creates the functions that turn stored values into text. `locale` sets the
 * date order and the number separators; `today` is a YYYY-MM-DD date.
 */
export function createFormatter({
  t,
  tempUnit,
  today,
  locale,
  uses24HourClock,
}) {
  const intlFormats = getIntlFormats(locale, uses24HourClock);

  const formatSpecies = snake =>
    findGuide(snake.speciesId)?.commonName ??
    (snake.speciesName || t('format.otherSpecies'));

  function formatPrey(
    { preyType, preyStage, preyCount },
    { alwaysCount = false } = {},
  ) {
    const hasStage = preyStage !== 'other' && preyType !== 'other';
    const animal = t(`format.preyType.${preyType}`, { count: preyCount });
    const prey = hasStage
      ? t(`format.preyStage.${preyStage}`, { animal })
      : animal;
    return alwaysCount || preyCount > 1
      ? t('format.countedPrey', { preyCount, prey })
      : prey;
  }

  return {
    t,
    tempUnit,
    today,
    ...createQuantityFormatter({ tempUnit, intlFormats }),
    ...createDateFormatter({ t, today, intlFormats }),
    formatSpecies,
    formatPrey,
    capitalize,
  };
}

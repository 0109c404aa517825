import { toDisplayTemperature } from '../utils/temperature';
import { isTemperature } from './habitatService';

/** Returns how stored values of `parameter` are shown in the keeper's unit. */
export function getParameterUnit(parameter, formatter) {
  return isTemperature(parameter)
    ? {
        convert: celsius => toDisplayTemperature(celsius, formatter.tempUnit),
        format: formatter.formatTemperature,
        formatRange: formatter.formatTemperatureRange,
      }
    : {
        convert: percent => percent,
        format: formatter.formatPercent,
        formatRange: formatter.formatPercentRange,
      };
}

/** Returns "ideal 30–33" for `parameter`, in the keeper's unit. */
export function formatIdealRange(parameter, habitat, formatter) {
  const { convert } = getParameterUnit(parameter, formatter);
  const range = formatter.formatNumberRange(
    convert(habitat[parameter.minField]),
    convert(habitat[parameter.maxField]),
  );
  return formatter.t('snake.habitat.ideal', { range });
}

export const formatParameterValue = (parameter, value, formatter) =>
  getParameterUnit(parameter, formatter).format(value);

/** Returns the spoken form of a value; `comparison` is low, high or inRange. */
export const describeParameterValue = (
  parameter,
  value,
  comparison,
  formatter,
) =>
  formatter.t(`snake.habitat.spoken.${comparison}`, {
    parameter: formatter.t(`snake.parameters.${parameter.name}`),
    value: formatParameterValue(parameter, value, formatter),
  });

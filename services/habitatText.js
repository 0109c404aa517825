import { toDisplayTemperature } from '../utils/temperature';
import { isTemperature } from './habitatService';

/** Returns "ideal 30–33" for `parameter`, in the keeper's unit. */
export function formatIdealRange(
  parameter,
  habitat,
  { t, tempUnit, formatNumberRange },
) {
  const bounds = [habitat[parameter.minField], habitat[parameter.maxField]];
  const displayBounds = isTemperature(parameter)
    ? bounds.map(bound => toDisplayTemperature(bound, tempUnit))
    : bounds;
  return t('snake.habitat.ideal', {
    range: formatNumberRange(...displayBounds),
  });
}

export const formatParameterValue = (
  parameter,
  value,
  { formatTemperature, formatPercent },
) =>
  isTemperature(parameter) ? formatTemperature(value) : formatPercent(value);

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

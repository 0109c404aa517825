import { getColumnName } from '../../services/csv/csvTable';
import { LOG_DATE_FIELDS, LOG_TYPES } from '../../services/recordTypes';
import { toLocalDate } from '../../utils/dates';

/** Translates a plural `key` whose text shows the count as {{number}}. */
export function translateCount({ t, formatNumber }, key, count, params) {
  return t(key, { ...params, count, number: formatNumber(count) });
}

/** Returns the column's header, or "Column C" if it has none. */
export function describeColumn(t, table, columnIndex) {
  return (
    table.headers[columnIndex] ||
    t('csv.columns.unnamed', { letters: getColumnName(table, columnIndex) })
  );
}

/** Returns `{ type, text }` for each type in `counts`; text is "3 weights". */
export function describeCounts(formatter, counts) {
  return ['snakes', 'habitats', ...LOG_TYPES]
    .filter(type => counts[type] > 0)
    .map(type => ({
      type,
      text: translateCount(formatter, `csv.counts.${type}`, counts[type]),
    }));
}

/** Describes what `plan` adds. A new snake's habitat counts as part of it. */
export function describeAdditions(formatter, { records }) {
  const counts = Object.fromEntries(
    Object.entries(records).map(([type, list]) => [type, list.length]),
  );
  counts.habitats -= counts.snakes;
  return describeCounts(formatter, counts);
}

function describePeriod({ formatDateRange }, type, logs) {
  const values = logs.map(log => log[LOG_DATE_FIELDS[type]]);
  const bounds = [
    values.reduce((first, value) => (value < first ? value : first)),
    values.reduce((last, value) => (value > last ? value : last)),
  ];
  const dates = type === 'readings' ? bounds.map(toLocalDate) : bounds;
  return formatDateRange(...dates);
}

/** Returns, by record type, the names or the period of what `plan` adds. */
export function describeDetails(formatter, { records }) {
  const periods = LOG_TYPES.filter(type => records[type].length > 0).map(
    type => [type, describePeriod(formatter, type, records[type])],
  );
  return {
    snakes: records.snakes.map(snake => snake.name).join(', '),
    ...Object.fromEntries(periods),
  };
}

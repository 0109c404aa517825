import { getColumnName } from '../../services/csv/csvTable';
import { LOG_TYPES } from '../../services/recordTypes';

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

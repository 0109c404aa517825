import Papa from 'papaparse';
import { normalizeText } from '../../utils/text';
import { yieldToEventLoop } from '../../utils/yieldToEventLoop';
import { LOG_TYPES } from '../recordTypes';
import {
  ARCHIVE_COLUMNS,
  EXPORT_FIELDS,
  FEEDING_PAUSE_COLUMNS,
  RECORD_COLUMNS,
  RECORD_TYPE_LABELS,
} from './exportFormat';
import { escapeText } from './textEscaping';

const BATCH_ROW_COUNT = 2000;
const LINE_BREAK = '\r\n';
const HEADERS = EXPORT_FIELDS.map(field => field.name);
const COLUMN_INDEXES = new Map(HEADERS.map((name, index) => [name, index]));

function fillCells(cells, columns, source) {
  for (const fieldName in columns) {
    const index = COLUMN_INDEXES.get(columns[fieldName]);
    const value = source[fieldName];
    const isText = value !== null && EXPORT_FIELDS[index].kind === 'text';
    cells[index] = isText ? escapeText(value) : value;
  }
}

function buildRow({ type, record, snake }) {
  const cells = new Array(HEADERS.length).fill(null);
  cells[0] = RECORD_TYPE_LABELS[type];
  fillCells(cells, { id: 'snake_id', name: 'snake_name' }, snake);
  fillCells(cells, RECORD_COLUMNS[type], record);
  if (record.feedingPause) {
    fillCells(cells, FEEDING_PAUSE_COLUMNS, record.feedingPause);
  }
  if (record.archive) {
    fillCells(cells, ARCHIVE_COLUMNS, record.archive);
  }
  return cells;
}

function listRecords(history) {
  const { snake, habitat } = history;
  const tagRecords = (type, records) =>
    records.map(record => ({ type, record, snake }));
  return [
    ...tagRecords('snakes', [snake]),
    ...tagRecords('habitats', habitat ? [habitat] : []),
    ...LOG_TYPES.flatMap(type => tagRecords(type, history[type]).reverse()),
  ];
}

/**
 * Yields the CSV text of `histories` in parts, so that a large export is never
 * one string. `onProgress` receives the written fraction after each part.
 */
export async function* generateCsvParts(histories, onProgress) {
  yield Papa.BYTE_ORDER_MARK + Papa.unparse([HEADERS]) + LINE_BREAK;
  for (const [index, history] of histories.entries()) {
    const records = listRecords(history);
    for (let start = 0; start < records.length; start += BATCH_ROW_COUNT) {
      const rows = records.slice(start, start + BATCH_ROW_COUNT).map(buildRow);
      yield Papa.unparse(rows, { newline: LINE_BREAK }) + LINE_BREAK;
      const snakeFraction = (start + rows.length) / records.length;
      onProgress?.((index + snakeFraction) / histories.length);
      await yieldToEventLoop();
    }
  }
}

/** The new keeper of a rehomed snake should not receive it archived. */
export function getSharedHistory(history) {
  return history.snake.archive?.reason === 'rehomed'
    ? { ...history, snake: { ...history.snake, archive: null } }
    : history;
}

/** Returns a name such as scutewise-ember-2026-06-15.csv. */
export function getExportFileName({ date, snakeName = '', isComplete }) {
  const nameWords = normalizeText(snakeName).match(/[a-z0-9]+/g) ?? [];
  const suffix = isComplete ? '' : '-incomplete';
  return `${['scutewise', ...nameWords, date].join('-')}${suffix}.csv`;
}

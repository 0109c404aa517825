import Papa from 'papaparse';
import { yieldToEventLoop } from '../../utils/yieldToEventLoop';
import {
  countKnownHeaders,
  findHeaderIndex,
  findMaximum,
  isFilled,
  mergeUnitRow,
} from './headerRows';
import { ImportError } from './ImportError';
import { mergeBlocks } from './tableBlocks';

export const MAX_ROW_COUNT = 300000;

const DELIMITERS = [',', ';', '\t', '|'];
const CHUNK_LENGTH = 256 * 1024;
const PREVIEW_LENGTH = 32 * 1024;
const PREVIEW_ROW_COUNT = 30;
const JSON_OR_MARKUP_PATTERN = /^\s*(\{\s*"|<[?!a-z])/i;

// Papa's own guess counts cells, so title rows and decimal commas mislead it.
// The right delimiter is the one that splits a row into known column names.
function findDelimiter(text, newline) {
  const previews = DELIMITERS.map(delimiter => {
    const { data } = Papa.parse(text.slice(0, PREVIEW_LENGTH), {
      delimiter,
      newline,
      preview: PREVIEW_ROW_COUNT,
      skipEmptyLines: 'greedy',
    });
    return {
      delimiter,
      headerCount: Math.max(0, ...data.map(countKnownHeaders)),
      splitRowCount: data.filter(cells => cells.length > 1).length,
    };
  });
  return findMaximum(
    previews,
    ({ headerCount, splitRowCount }) =>
      headerCount * PREVIEW_ROW_COUNT + splitRowCount,
  ).delimiter;
}

/** Papa reads a quotation mark after padding, as in `a, "b, c"`, as text. */
function unpadQuotedCells(text, delimiter) {
  const quotedCellPattern = new RegExp(
    `(^|[${delimiter}\\r\\n]) *("[^"]*(?:""[^"]*)*")`,
    'g',
  );
  return text.includes(' "') ? text.replace(quotedCellPattern, '$1$2') : text;
}

/** Resolves to the rows that are not empty, numbered as in a spreadsheet. */
function parseRows(text, onProgress) {
  // Splitting at \n also reads \r\n and mixed files, since cells are trimmed.
  const newline = /\r\n|\r|\n/.exec(text)?.[0] === '\r' ? '\r' : '\n';
  const delimiter = findDelimiter(text, newline);
  const rows = [];
  let rowCount = 0;

  return new Promise((resolve, reject) => {
    Papa.parse(unpadQuotedCells(text, delimiter), {
      delimiter,
      newline,
      chunkSize: CHUNK_LENGTH,
      chunk({ data, errors, meta }, parser) {
        parser.pause();
        // An error past the last row is in a row that the next chunk completes.
        const quoteError = errors.find(error => error.row < data.length);
        if (quoteError) {
          const rowNumber = rowCount + quoteError.row + 1;
          reject(new ImportError('csv.fileErrors.quotes', { rowNumber }));
          return;
        }
        for (const cells of data) {
          rowCount += 1;
          if (cells.some(isFilled)) {
            rows.push({ number: rowCount, cells });
          }
        }
        if (rows.length > MAX_ROW_COUNT) {
          const params = { limit: MAX_ROW_COUNT };
          reject(new ImportError('csv.fileErrors.tooManyRows', params));
          return;
        }
        onProgress?.(meta.cursor / text.length);
        yieldToEventLoop().then(() => parser.resume());
      },
      complete: () => resolve(rows),
    });
  });
}

/**
 * Parses `text` to `{ headers, rows: [{ number, cells }] }`, without title
 * rows, empty rows or repeats of the header. An unnamed column has header ''.
 */
export async function parseTable(text, onProgress) {
  if (JSON_OR_MARKUP_PATTERN.test(text.slice(0, PREVIEW_LENGTH))) {
    throw new ImportError('csv.fileErrors.notCsv');
  }
  const allRows = text.trim() === '' ? [] : await parseRows(text, onProgress);
  if (allRows.length === 0) {
    throw new ImportError('csv.fileErrors.empty');
  }

  const previewRows = allRows.slice(0, PREVIEW_ROW_COUNT);
  const headerIndex = findHeaderIndex(previewRows);
  const headers =
    headerIndex === -1
      ? findMaximum(previewRows, row => row.cells.length).cells.map(() => '')
      : allRows[headerIndex].cells.map(cell => cell.trim());
  const titleRows = allRows.slice(0, Math.max(headerIndex, 0));
  const table = await mergeBlocks({
    ...mergeUnitRow({ headers, rows: allRows.slice(headerIndex + 1) }),
    titleRows,
  });
  if (table.rows.length === 0) {
    throw new ImportError('csv.fileErrors.noRows');
  }
  return table;
}

/** Returns the column's header, or its spreadsheet letters if it has none. */
export function getColumnName(table, columnIndex) {
  const getLetters = index =>
    (index >= 26 ? getLetters(Math.floor(index / 26) - 1) : '') +
    String.fromCharCode(65 + (index % 26));
  return table.headers[columnIndex] || getLetters(columnIndex);
}

function findExample({ rows }, columnIndex) {
  const row = rows.find(({ cells }) => isFilled(cells[columnIndex] ?? ''));
  return row?.cells[columnIndex].trim() ?? '';
}

/** Returns `{ index, example }` for each column with a header or a value. */
export function listColumns(table) {
  return table.headers
    .map((_, index) => ({ index, example: findExample(table, index) }))
    .filter(({ index, example }) => table.headers[index] || example);
}

/** Returns the indexes of the columns that hold values and match no field. */
export function listIgnoredColumns(table, layout) {
  const matchedIndexes = Object.values(layout.columns);
  return [...table.headers.keys()].filter(
    index => !matchedIndexes.includes(index) && findExample(table, index),
  );
}

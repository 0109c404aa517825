import { parseDay, parsePeriodStart, splitDateTime } from './dateCells';
import { forEachInBatches } from './forEachInBatches';
import { parseHeader } from './headerNames';
import { isFilled, isHeaderRow, isLabelRow } from './headerRows';
import { NAME_KEYS } from './sheetFields';
import { findUnitInText } from './units';

// A sheet can stack several blocks of rows, each under a header row of its own
// or under a title that names its snake.

const NAME_HEADER = 'Snake';
const NAME_PREFIX_PATTERN = /^(?:snake|name|snake name|animal)\s*:\s*/i;

const isNameHeader = cell => NAME_KEYS.includes(parseHeader(cell).key);
const joinKeys = cells =>
  cells
    .map(cell => parseHeader(cell).key)
    .join()
    .replace(/,+$/, '');

/** Returns the name in a row such as "Name:,Luna" or "Name: Luna", or null. */
function findLabelledName(row) {
  const [firstCell] = row.cells;
  if (
    NAME_PREFIX_PATTERN.test(firstCell.trim()) &&
    !firstCell.trim().endsWith(':')
  ) {
    return firstCell.trim().replace(NAME_PREFIX_PATTERN, '');
  }
  const index = isLabelRow(row) ? row.cells.findIndex(isNameHeader) : -1;
  return index === -1 ? null : row.cells[index + 1]?.trim() || null;
}

/** Tells whether `text` is a day, a period or, given any year, a month's name. */
const isDateText = text =>
  Boolean(
    parseDay(splitDateTime(text).dayText) ??
      parsePeriodStart(text) ??
      parsePeriodStart(`${text} 2000`),
  );

/** Returns the text of a row that has one cell and is no date or period. */
function findTitle({ cells }) {
  const texts = cells.filter(isFilled).map(cell => cell.trim());
  const isTitle =
    texts.length === 1 && /^\D/.test(texts[0]) && !isDateText(texts[0]);
  return isTitle ? texts[0] : null;
}

function findBlockName(titleRows) {
  return (
    titleRows.map(findLabelledName).find(Boolean) ??
    titleRows.map(findTitle).filter(Boolean).at(-1) ??
    null
  );
}

/** Moves the title rows at the end of `rows` out of it, and returns them. */
function takeTitleRows(rows) {
  const titleRows = [];
  while (
    rows.length > 0 &&
    (findTitle(rows.at(-1)) || isLabelRow(rows.at(-1)))
  ) {
    titleRows.push(rows.pop());
  }
  return titleRows.reverse();
}

/** Resolves to `[{ headers, name, rows }]`; only `name` may be null. */
async function splitBlocks({ headers, titleRows, rows }) {
  const usesTitles =
    !headers.some(isNameHeader) && isHeaderRow({ cells: headers });
  const blocks = [{ headers, name: findBlockName(titleRows), rows: [] }];
  const repeatsHeader = ({ cells }) =>
    headers.every((header, index) => header === cells[index]?.trim());

  // Without a header of its own, a title starts the table or follows an empty row.
  function endsWithTitle(block) {
    const lastRow = block.rows.at(-1);
    const previousRow = block.rows.at(-2);
    return (
      lastRow &&
      (!previousRow || lastRow.number > previousRow.number + 1) &&
      findTitle(lastRow)
    );
  }

  await forEachInBatches(rows, row => {
    const block = blocks.at(-1);
    if (repeatsHeader(row) || isHeaderRow(row)) {
      const name = usesTitles ? findBlockName(takeTitleRows(block.rows)) : null;
      blocks.push({ headers: row.cells, name, rows: [] });
    } else if (
      usesTitles &&
      endsWithTitle(block) &&
      !findTitle(row) &&
      !isLabelRow(row)
    ) {
      const name = findBlockName(takeTitleRows(block.rows));
      blocks.push({ headers: block.headers, name, rows: [row] });
    } else {
      block.rows.push(row);
    }
  });
  return blocks;
}

/** Records on each row of `block` how its header differs from `headers`. */
function markRows(block, headers) {
  if (block.headers === headers) {
    return block.rows;
  }
  const marks =
    joinKeys(block.headers) === joinKeys(headers)
      ? { headerUnits: block.headers.map(findUnitInText) }
      : { isInOtherTable: true };
  return block.rows.map(row => ({ ...row, ...marks }));
}

function insertCell(row, index, text) {
  const cells = Array.from(
    { length: index },
    (_, cellIndex) => row.cells[cellIndex] ?? '',
  );
  return { ...row, cells: [...cells, text, ...row.cells.slice(index)] };
}

/**
 * Resolves to `{ headers, rows }` without later header rows. Titles that name
 * snakes become a last column. A row under a later header has `headerUnits`
 * or, if that header has other columns, `isInOtherTable`.
 */
export async function mergeBlocks({ headers, titleRows, rows }) {
  const blocks = await splitBlocks({ headers, titleRows, rows });
  // The only title of a file is more often "Weight log" than a name.
  const hasNames =
    !headers.some(isNameHeader) &&
    (blocks.slice(1).some(block => block.name) ||
      titleRows.some(findLabelledName));
  let name = '';
  return {
    headers: hasNames ? [...headers, NAME_HEADER] : headers,
    rows: blocks.flatMap(block => {
      name = block.name ?? name;
      const blockRows = markRows(block, headers);
      return hasNames
        ? blockRows.map(row => insertCell(row, headers.length, name))
        : blockRows;
    }),
  };
}

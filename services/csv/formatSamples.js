import { createCellReader } from './cellReader';
import { listDateCandidates, splitDateTime } from './dateCells';
import { forEachInBatches } from './forEachInBatches';
import { parseQuantity } from './numberCells';
import { getSheetFields } from './sheetFields';

const NUMERIC_KINDS = ['weight', 'temperature', 'percent', 'number'];
const DATE_KINDS = ['date', 'instant'];
const STARTS_WITH_YEAR_PATTERN = /^\d{4}/;

/** Collects the distinct date and number cells that bear on the file's format. */
export async function collectSamples(table, layout, onProgress) {
  const { sheetType, columns } = layout;
  const fields = getSheetFields(sheetType).filter(
    field => field.name in columns,
  );
  const dateFields = fields.filter(({ kind }) => DATE_KINDS.includes(kind));
  const numberFields = fields.filter(({ kind }) =>
    NUMERIC_KINDS.includes(kind),
  );
  const reader = createCellReader(table, layout);
  const dates = new Map();
  const numbers = new Map();

  function collectRow(row) {
    // Most cells of an export are empty, so they are dismissed first.
    for (const field of dateFields) {
      const cell = row.cells[columns[field.name]];
      const text =
        cell &&
        !STARTS_WITH_YEAR_PATTERN.test(cell) &&
        reader.readToken(row, field.name);
      if (text) {
        const { dayText } = splitDateTime(text);
        if (!dates.has(dayText)) {
          const candidates = listDateCandidates(dayText) ?? {};
          dates.set(dayText, { text: dayText, row, candidates });
        }
      }
    }
    for (const field of numberFields) {
      const text =
        row.cells[columns[field.name]] && reader.readToken(row, field.name);
      if (!text) {
        continue;
      }
      const columnUnit = reader.findStatedUnit(row, field.name);
      const key = `${field.name} ${columnUnit} ${text}`;
      if (!numbers.has(key)) {
        const quantity = parseQuantity(text);
        const unit = quantity?.unit ?? columnUnit;
        numbers.set(key, quantity && { ...quantity, unit, text, row, field });
      }
    }
  }

  const rows = table.rows.filter(row => !row.isInOtherTable);
  await forEachInBatches(rows, collectRow, onProgress);
  return {
    dates: [...dates.values()],
    numbers: [...numbers.values()].filter(Boolean),
  };
}

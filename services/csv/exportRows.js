import { findGuide } from '../guideService';
import {
  ARCHIVE_COLUMNS,
  EXPORT_FIELDS,
  FEEDING_PAUSE_COLUMNS,
  RECORD_COLUMNS,
  RECORD_TYPE_LABELS,
} from './exportFormat';
import { unescapeText } from './textEscaping';

const FIELDS_BY_COLUMN = new Map(
  EXPORT_FIELDS.map(field => [field.name, field]),
);
const TYPES_BY_LABEL = new Map(
  Object.entries(RECORD_TYPE_LABELS).map(([type, label]) => [label, type]),
);
const TERMS_BY_COLUMN = new Map(
  EXPORT_FIELDS.filter(field => field.values).map(({ name, values }) => [
    name,
    new Map(values.map(value => [value.toLowerCase(), value])),
  ]),
);

const CELL_READERS = {
  text: (reader, row, column) => unescapeText(reader.readCell(row, column)),
  enum: (reader, row, column) =>
    reader.readTerm(row, column, TERMS_BY_COLUMN.get(column)),
  date: (reader, row, column) => reader.readDate(row, column),
  instant: (reader, row, column) => reader.readInstant(row, column),
  weight: (reader, row, column) => reader.readGrams(row, column),
  temperature: (reader, row, column) => reader.readCelsius(row, column),
  percent: (reader, row, column) => reader.readPercent(row, column),
  number: (reader, row, column) => reader.readNumber(row, column),
};

function readFields(reader, row, columns) {
  const fields = {};
  for (const fieldName in columns) {
    const { name, kind } = FIELDS_BY_COLUMN.get(columns[fieldName]);
    fields[fieldName] = CELL_READERS[kind](reader, row, name);
  }
  return fields;
}

function readNestedFields(reader, row, columns) {
  const fields = readFields(reader, row, columns);
  return Object.values(fields).some(Boolean) ? fields : null;
}

function completeSnakeFields(reader, row, fields) {
  const guide = findGuide(fields.speciesId);
  return {
    ...fields,
    speciesId: guide?.id ?? null,
    speciesName: fields.speciesName || (guide ? '' : fields.speciesId),
    sex: fields.sex ?? 'unknown',
    // The file names the photo but does not hold it.
    photoUri: null,
    feedingPause: readNestedFields(reader, row, FEEDING_PAUSE_COLUMNS),
    archive: readNestedFields(reader, row, ARCHIVE_COLUMNS),
  };
}

/** Reads one row of the app's own export to an entry. */
export function readExportRow(reader, row) {
  const type = reader.readTerm(row, 'record_type', TYPES_BY_LABEL);
  if (type === null) {
    throw reader.createCellError('blank', row, 'record_type');
  }
  const id = CELL_READERS.text(reader, row, 'snake_id') || null;
  const name = CELL_READERS.text(reader, row, 'snake_name');
  if (id === null && name === '') {
    throw reader.createCellError('blank', row, 'snake_name');
  }
  const fields = readFields(reader, row, RECORD_COLUMNS[type]);
  return {
    type,
    snake: { id, name, animalId: '', speciesText: '' },
    fields:
      type === 'snakes' ? completeSnakeFields(reader, row, fields) : fields,
  };
}

import { normalizeText } from '../../utils/text';
import { readFeeding } from './feedingRows';
import { ImportError, readOptional } from './ImportError';
import { convertToGrams } from './numberCells';
import { findGuideByName } from './speciesMatching';
import {
  EVENT_TERMS,
  FLAG_TERMS,
  getFirstClause,
  normalizeTerm,
  QUALITY_TERMS,
  SEX_TERMS,
} from './vocabulary';

// Each reader returns `{ fields, assumptions? }`. An assumption names a value
// that the row did not give, so that the review can disclose it.

const OUNCES_PER_POUND = 16;

/** Returns the fields of a snake of which only the name and species are known. */
export function buildSnakeFields(name, speciesText) {
  const guide = findGuideByName(speciesText);
  return {
    name,
    speciesId: guide?.id ?? null,
    speciesName: guide ? '' : speciesText,
    sex: 'unknown',
    hatchDate: null,
    photoUri: null,
    morph: '',
    rack: '',
    feedingPause: null,
    archive: null,
  };
}

/** Reads the weight, which may be split into a pound and an ounce column. */
function readBodyGrams(reader, row) {
  const ounces = reader.readNumber(row, 'ounces');
  if (ounces === null) {
    return reader.readGrams(row, 'grams');
  }
  const pounds = reader.readNumber(row, 'grams') ?? 0;
  // Otherwise the columns may each hold the whole weight.
  const isSplit =
    pounds === 0 || (Number.isInteger(pounds) && ounces < OUNCES_PER_POUND);
  if (!isSplit) {
    throw new ImportError('csv.rowErrors.poundsAndOunces');
  }
  return convertToGrams(pounds * OUNCES_PER_POUND + ounces, 'oz');
}

function readSex(reader, row) {
  const text = reader.readToken(row, 'sex') ?? '';
  return (
    SEX_TERMS.get(getFirstClause(text)) ??
    reader.readTerm(row, 'sex', SEX_TERMS)
  );
}

function readFirstWeight(reader, row) {
  const grams = readBodyGrams(reader, row);
  // Sales sites write 0 for a snake that was not weighed.
  return grams ? { grams, date: reader.readDate(row, 'weighDate') } : null;
}

/** An unreadable optional cell is left out, and does not cost the snake. */
function readSnake(reader, row, { name, speciesText }) {
  const sex = readOptional(() => readSex(reader, row));
  const hatchDate = readOptional(() => reader.readHatchDate(row, 'hatchDate'));
  const weight = readOptional(() => readFirstWeight(reader, row));
  return {
    fields: {
      ...buildSnakeFields(name, speciesText),
      sex: sex.value ?? 'unknown',
      hatchDate: hatchDate.value,
      morph: reader.readValue(row, 'morph') ?? '',
      rack: reader.readValue(row, 'rack') ?? '',
    },
    weight: weight.value,
    assumptions: [
      sex.isUnreadable && 'unreadableSex',
      hatchDate.isUnreadable && 'unreadableHatchDate',
      weight.isUnreadable && 'unreadableWeight',
      weight.value?.date === null && 'weighedToday',
    ].filter(Boolean),
  };
}

function readWeight(reader, row) {
  reader.requireValue(row, 'date');
  const date = reader.readDate(row, 'date');
  const grams = readBodyGrams(reader, row);
  if (grams === null) {
    throw reader.createCellError('blank', row, 'grams');
  }
  return {
    fields: { date, grams },
    isUnitAssumed: !reader.hasUnit(row, 'grams'),
  };
}

function readReading(reader, row) {
  reader.requireValue(row, 'date');
  return {
    fields: {
      takenAt: reader.readInstant(row, 'date'),
      warmC: reader.readCelsius(row, 'warmC'),
      coolC: reader.readCelsius(row, 'coolC'),
      humidity: reader.readPercent(row, 'humidity'),
    },
  };
}

/** A diary's Shed column has a mark or a quality on the day of a shed. */
function readDiaryQuality(reader, row) {
  if (!reader.hasColumn('didShed')) {
    return null;
  }
  const flag = FLAG_TERMS.get(
    normalizeTerm(reader.readToken(row, 'didShed') ?? 'no'),
  );
  if (flag === 'no') {
    throw reader.createCellError('noShed', row, 'didShed');
  }
  return flag ? null : reader.readTerm(row, 'didShed', QUALITY_TERMS);
}

function readShed(reader, row) {
  const diaryQuality = readDiaryQuality(reader, row);
  const startDate = reader.readDate(row, 'startDate');
  const quality =
    reader.readTerm(row, 'quality', QUALITY_TERMS) ?? diaryQuality;
  // Only a shed with a start date and no quality yet can be in progress.
  if (startDate === null || quality !== null) {
    reader.requireValue(row, 'endDate');
  }
  const endDate = reader.readDate(row, 'endDate');
  const lacksQuality = endDate !== null && quality === null;
  return {
    fields: {
      startDate: startDate ?? endDate,
      endDate,
      quality: lacksQuality ? 'complete' : quality,
      resolvedDate: null,
      notes: reader.readNotes(row),
    },
    assumptions: lacksQuality ? ['complete'] : [],
  };
}

const READERS = {
  snakes: readSnake,
  weights: readWeight,
  feedings: readFeeding,
  readings: readReading,
  sheds: readShed,
};

function checkEventType(reader, row, sheetType) {
  const event = reader.readText(row, 'event');
  if (event !== '' && EVENT_TERMS.get(normalizeText(event)) !== sheetType) {
    throw new ImportError(`csv.rowErrors.otherEvent.${sheetType}`, { event });
  }
}

/** Reads one row of a keeper's own sheet of `sheetType` to an entry. */
export function readSheetRow(reader, row, sheetType) {
  checkEventType(reader, row, sheetType);
  const animalId = reader.readValue(row, 'animalId') ?? '';
  const name = reader.readText(row, 'name').replace(/\s+/g, ' ') || animalId;
  if (name === '' && reader.hasColumn('name')) {
    throw reader.createCellError('blank', row, 'name');
  }
  const snake = {
    id: null,
    name,
    animalId,
    speciesText: reader.readValue(row, 'species') ?? '',
  };
  return { type: sheetType, snake, ...READERS[sheetType](reader, row, snake) };
}

import { normalizeText } from '../../utils/text';
import { ImportError } from './ImportError';
import { parsePrey } from './preyCells';
import { findGuideByName } from './speciesMatching';
import {
  EVENT_TERMS,
  FLAG_TERMS,
  OUTCOME_TERMS,
  QUALITY_TERMS,
  SEX_TERMS,
} from './vocabulary';

// Each reader returns `{ fields, assumption? }`. An assumption names a value
// that the row did not give, so that the review can disclose it.

function readNotes(reader, row, remarks = []) {
  const notes = reader.readText(row, 'notes').replace(/\r\n?/g, '\n');
  return [remarks.join(', '), notes].filter(Boolean).join('\n');
}

function requireValue(reader, row, field) {
  if (reader.readValue(row, field) === null) {
    throw reader.createCellError('blank', row, field);
  }
}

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

function readSnake(reader, row, { name, speciesText }) {
  const grams = reader.readGrams(row, 'grams');
  return {
    fields: {
      ...buildSnakeFields(name, speciesText),
      sex: reader.readTerm(row, 'sex', SEX_TERMS) ?? 'unknown',
      hatchDate: reader.readHatchDate(row, 'hatchDate'),
      morph: reader.readValue(row, 'morph') ?? '',
      rack: reader.readValue(row, 'rack') ?? '',
    },
    // Sales sites write 0 for a snake that was not weighed.
    weight: grams ? { grams, date: reader.readDate(row, 'weighDate') } : null,
  };
}

function readWeight(reader, row) {
  requireValue(reader, row, 'date');
  requireValue(reader, row, 'grams');
  const date = reader.readDate(row, 'date');
  return { fields: { date, grams: reader.readGrams(row, 'grams') } };
}

function readOutcome(reader, row) {
  const isFlagged = field => reader.readTerm(row, field, FLAG_TERMS) === 'yes';
  if (isFlagged('regurgitated')) {
    return 'regurgitated';
  }
  if (isFlagged('refused')) {
    return 'refused';
  }
  if (reader.hasColumn('outcome')) {
    requireValue(reader, row, 'outcome');
    return reader.readTerm(row, 'outcome', OUTCOME_TERMS);
  }
  if (reader.hasColumn('refused')) {
    return 'accepted';
  }
  // Without an outcome column, keepers write "refused" by the prey or start the
  // notes with it. Later words may be about another day: "ate after refusing".
  const [firstNoteWord] = readNotes(reader, row).split(/\s/);
  const text = `${reader.readText(row, 'prey')} ${firstNoteWord}`;
  if (/\bregurg/i.test(text)) {
    return 'regurgitated';
  }
  return /\brefus/i.test(text) ? 'refused' : null;
}

function readFeeding(reader, row) {
  requireValue(reader, row, 'date');
  const date = reader.readDate(row, 'date');
  const prey = parsePrey(
    reader.readValue(row, 'prey') ?? '',
    reader.readValue(row, 'preySize') ?? '',
  );
  const outcome = readOutcome(reader, row);
  const preyCount = reader.readNumber(row, 'preyCount') ?? prey.preyCount;
  return {
    fields: {
      date,
      preyType: prey.preyType,
      preyStage: prey.preyStage,
      preyGrams: reader.readGrams(row, 'preyGrams') || null,
      // A count of 0 on a refusal is the number eaten, not the number offered.
      preyCount: outcome === 'refused' ? preyCount || 1 : preyCount,
      outcome: outcome ?? 'accepted',
      notes: readNotes(reader, row, prey.remarks),
    },
    assumption: outcome ? null : 'accepted',
  };
}

function readReading(reader, row) {
  requireValue(reader, row, 'date');
  return {
    fields: {
      takenAt: reader.readInstant(row, 'date'),
      warmC: reader.readCelsius(row, 'warmC'),
      coolC: reader.readCelsius(row, 'coolC'),
      humidity: reader.readPercent(row, 'humidity'),
    },
  };
}

function readShed(reader, row) {
  const startDate = reader.readDate(row, 'startDate');
  const quality = reader.readTerm(row, 'quality', QUALITY_TERMS);
  // Only a shed with a start date and no quality yet can be in progress.
  if (startDate === null || quality !== null) {
    requireValue(reader, row, 'endDate');
  }
  const endDate = reader.readDate(row, 'endDate');
  const lacksQuality = endDate !== null && quality === null;
  return {
    fields: {
      startDate: startDate ?? endDate,
      endDate,
      quality: lacksQuality ? 'complete' : quality,
      resolvedDate: null,
      notes: readNotes(reader, row),
    },
    assumption: lacksQuality ? 'complete' : null,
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
  const name = reader.readText(row, 'name').replace(/\s+/g, ' ');
  if (name === '' && reader.hasColumn('name')) {
    throw reader.createCellError('blank', row, 'name');
  }
  const snake = {
    id: null,
    name,
    speciesText: reader.readValue(row, 'species') ?? '',
  };
  return { type: sheetType, snake, ...READERS[sheetType](reader, row, snake) };
}

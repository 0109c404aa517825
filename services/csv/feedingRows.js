import { parseHeader } from './headerNames';
import { ImportError, readOptional } from './ImportError';
import { memoize } from './memoize';
import { parseOutcomeText } from './outcomeText';
import { parsePrey } from './preyCells';
import {
  FLAG_TERMS,
  getFirstClause,
  normalizeTerm,
  OUTCOME_TERMS,
} from './vocabulary';

const PREY_FIELDS = ['prey', 'preySize', 'preyGrams', 'preyCount'];
// Free text that can state an outcome, the most direct first.
const TEXT_FIELDS = ['event', 'prey', 'notes'];
// A refusal stands although the notes go on with "ate two days later".
const CONTRADICTIONS = { accepted: ['refused', 'notOffered'], refused: [] };
const NO_PREY_PATTERN =
  /^(?:(?:no|n|0|false|none|nothing|nil|in|shed|shedding|blue|brumating)\b\W*)+$/;

const getOutcome = memoize(parseOutcomeText);
const getPreyParser = memoize(sizeText =>
  memoize(preyText => parsePrey(preyText, sizeText)),
);

const getPreyOutcome = memoize(text => {
  const term = normalizeTerm(text);
  if (NO_PREY_PATTERN.test(term)) {
    return 'notOffered';
  }
  // "R" may stand for rat, refused or regurgitated.
  return term === 'r' ? 'unclear' : parseOutcomeText(text);
});

const hasPrey = (reader, row) =>
  PREY_FIELDS.some(field => reader.readValue(row, field) !== null);

function parseCell(reader, row, field) {
  const text = reader.readToken(row, field);
  return text && (field === 'prey' ? getPreyOutcome(text) : getOutcome(text));
}

/** In a diary, "Fed: no", or "no" beside the prey "None", is no refusal. */
function isDayWithoutMeal(reader, row) {
  return hasPrey(reader, row)
    ? parseCell(reader, row, 'prey') === 'notOffered'
    : parseHeader(reader.getHeader('outcome')).key === 'fed';
}

function readOutcomeCell(reader, row) {
  const text = reader.readToken(row, 'outcome');
  if (!text) {
    return null;
  }
  const outcome =
    OUTCOME_TERMS.get(normalizeTerm(text)) ??
    getOutcome(text) ??
    OUTCOME_TERMS.get(getFirstClause(text)) ??
    reader.readTerm(row, 'outcome', OUTCOME_TERMS);
  const isPlainNo = outcome === 'refused' && getOutcome(text) === null;
  return isPlainNo && isDayWithoutMeal(reader, row) ? 'notOffered' : outcome;
}

function readOutcomeColumns(reader, row) {
  const flag = ['regurgitated', 'refused'].find(
    field => reader.readTerm(row, field, FLAG_TERMS) === 'yes',
  );
  return flag ?? readOutcomeCell(reader, row);
}

/** Returns the outcome that the row states, or null. Throws if it is in doubt. */
function readOutcome(reader, row) {
  const columnOutcome = readOutcomeColumns(reader, row);
  const statements = [
    { field: 'outcome', outcome: columnOutcome },
    ...TEXT_FIELDS.map(field => ({
      field,
      outcome: parseCell(reader, row, field),
    })),
  ].filter(({ outcome }) => outcome);

  if (statements.some(({ outcome }) => outcome === 'regurgitated')) {
    return 'regurgitated';
  }
  const [first, ...others] = statements;
  if (first?.outcome === 'notOffered') {
    throw reader.createCellError('notOffered', row, first.field);
  }
  if (first?.outcome === 'unclear') {
    throw reader.createCellError('unclearOutcome', row, first.field);
  }
  const contradiction = others.find(({ outcome }) =>
    CONTRADICTIONS[first.outcome].includes(outcome),
  );
  if (contradiction) {
    throw reader.createCellError('unclearOutcome', row, contradiction.field);
  }
  return first?.outcome ?? null;
}

/** A diary also has rows for days with only a weight, a shed or a note. */
function checkUnstatedMeal(reader, row) {
  if (reader.hasColumn('outcome')) {
    throw reader.createCellError('blank', row, 'outcome');
  }
  const isMeal =
    !PREY_FIELDS.some(reader.hasColumn) ||
    hasPrey(reader, row) ||
    reader.readValue(row, 'event') !== null;
  if (!isMeal) {
    throw new ImportError('csv.rowErrors.noMeal');
  }
}

/** Returns the text of an outcome cell that says more than the outcome. */
function listOutcomeRemarks(reader, row) {
  const text = reader.readToken(row, 'outcome');
  return text && !OUTCOME_TERMS.has(normalizeTerm(text)) ? [text] : [];
}

export function readFeeding(reader, row) {
  reader.requireValue(row, 'date');
  const date = reader.readDate(row, 'date');
  const outcome = readOutcome(reader, row);
  if (outcome === null) {
    checkUnstatedMeal(reader, row);
  }
  const parsePreyText = getPreyParser(reader.readValue(row, 'preySize') ?? '');
  const prey = parsePreyText(reader.readValue(row, 'prey') ?? '');
  const preyCount = reader.readNumber(row, 'preyCount') ?? prey.preyCount;
  if (preyCount === null) {
    throw reader.createCellError('unclearCount', row, 'prey');
  }
  const preyGrams = readOptional(() => reader.readGrams(row, 'preyGrams'));
  const remarks = [
    ...prey.remarks,
    ...(preyGrams.isUnreadable ? [reader.readText(row, 'preyGrams')] : []),
    ...listOutcomeRemarks(reader, row),
  ];
  return {
    fields: {
      date,
      preyType: prey.preyType,
      preyStage: prey.preyStage,
      preyGrams: preyGrams.value || prey.preyGrams || null,
      // A count of 0 on a refusal is the number eaten, not the number offered.
      preyCount: outcome === 'refused' ? preyCount || 1 : preyCount,
      outcome: outcome ?? 'accepted',
      notes: reader.readNotes(row, remarks),
    },
    assumptions: outcome ? [] : ['accepted'],
  };
}

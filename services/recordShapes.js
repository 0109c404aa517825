import {
  ARCHIVE_REASONS,
  FEEDING_OUTCOMES,
  HEALTH_NOTE_KINDS,
  PAUSE_REASONS,
  PREY_STAGES,
  PREY_TYPES,
  SCHEMA_VERSION,
  SEXES,
  SHED_QUALITIES,
  TEMPERATURE_UNITS,
} from './recordTypes';

// Shapes never consult the clock or the entry limits, so a record that was
// valid when it was saved is valid in every time zone and every later release.

const MULTIPLE_OF_FOUR = '(?:0[48]|[2468][048]|[13579][26])';
const LEAP_YEAR = `(?:\\d\\d${MULTIPLE_OF_FOUR}|${MULTIPLE_OF_FOUR}00)`;
const MONTH_AND_DAY = [
  '(?:0[1-9]|1[0-2])-(?:0[1-9]|1\\d|2[0-8])',
  '(?:0[13-9]|1[0-2])-(?:29|30)',
  '(?:0[13578]|1[02])-31',
].join('|');
const DATE = `(?:\\d\\d\\d\\d-(?:${MONTH_AND_DAY})|${LEAP_YEAR}-02-29)`;
const TIME = '(?:[01]\\d|2[0-3]):[0-5]\\d';

const createPatternCheck = pattern => value =>
  typeof value === 'string' && pattern.test(value);
const createEnumCheck = values => value => values.includes(value);
const allowNull = isValid => value => value === null || isValid(value);

const isText = value => typeof value === 'string';
const isNonEmptyText = value => typeof value === 'string' && value !== '';
const isNumber = Number.isFinite;
const isPositiveNumber = value => Number.isFinite(value) && value > 0;
const isPositiveInteger = value => Number.isInteger(value) && value > 0;
const isDate = createPatternCheck(new RegExp(`^${DATE}$`));
const isTime = createPatternCheck(new RegExp(`^${TIME}$`));
const isInstant = createPatternCheck(
  new RegExp(`^${DATE}T${TIME}:[0-5]\\d\\.\\d\\d\\dZ$`),
);
const isPhotoName = createPatternCheck(/^[A-Za-z0-9_-]+\.jpg$/);

export const isObject = value => typeof value === 'object' && value !== null;

/** A shape lists each field with its check, `isValid(fieldValue, object)`. */
const defineShape = checksByField =>
  Object.entries(checksByField).map(([field, isValid]) => ({ field, isValid }));

function findMismatch(shape, value) {
  if (!isObject(value)) {
    return shape[0].field;
  }
  for (let index = 0; index < shape.length; index++) {
    const { field, isValid } = shape[index];
    if (!isValid(value[field], value)) {
      return field;
    }
  }
  return null;
}

function hasShape(checksByField) {
  const shape = defineShape(checksByField);
  return value => findMismatch(shape, value) === null;
}

const isShedQuality = createEnumCheck(SHED_QUALITIES);

const LOG_CHECKS = {
  id: isNonEmptyText,
  snakeId: isNonEmptyText,
  createdAt: isInstant,
};

const RECORD_SHAPES = {
  snakes: defineShape({
    id: isNonEmptyText,
    name: isNonEmptyText,
    speciesId: allowNull(isNonEmptyText),
    speciesName: isText,
    sex: createEnumCheck(SEXES),
    hatchDate: allowNull(isDate),
    photoUri: allowNull(isPhotoName),
    morph: isText,
    rack: isText,
    feedingPause: allowNull(
      hasShape({
        reason: createEnumCheck(PAUSE_REASONS),
        startDate: isDate,
        endDate: allowNull(isDate),
      }),
    ),
    archive: allowNull(
      hasShape({ reason: createEnumCheck(ARCHIVE_REASONS), date: isDate }),
    ),
    createdAt: isInstant,
    updatedAt: isInstant,
  }),
  habitats: defineShape({
    id: isNonEmptyText,
    snakeId: isNonEmptyText,
    warmMinC: isNumber,
    warmMaxC: isNumber,
    coolMinC: isNumber,
    coolMaxC: isNumber,
    humidityMin: isNumber,
    humidityMax: isNumber,
    feedIntervalDays: isPositiveInteger,
    enclosureNote: isText,
  }),
  readings: defineShape({
    ...LOG_CHECKS,
    takenAt: isInstant,
    warmC: allowNull(isNumber),
    coolC: allowNull(isNumber),
    humidity: allowNull(isNumber),
  }),
  weights: defineShape({
    ...LOG_CHECKS,
    date: isDate,
    grams: isPositiveNumber,
  }),
  feedings: defineShape({
    ...LOG_CHECKS,
    date: isDate,
    preyType: createEnumCheck(PREY_TYPES),
    preyStage: createEnumCheck(PREY_STAGES),
    preyGrams: allowNull(isNumber),
    preyCount: isPositiveInteger,
    outcome: createEnumCheck(FEEDING_OUTCOMES),
    notes: isText,
  }),
  sheds: defineShape({
    ...LOG_CHECKS,
    startDate: isDate,
    endDate: allowNull(isDate),
    quality: (quality, shed) =>
      quality === null ? shed.endDate === null : isShedQuality(quality),
    resolvedDate: allowNull(isDate),
    notes: isText,
  }),
  healthNotes: defineShape({
    ...LOG_CHECKS,
    date: isDate,
    kind: createEnumCheck(HEALTH_NOTE_KINDS),
    notes: isText,
  }),
};

/** Returns the name of the first missing or malformed field, or null. */
export function findInvalidField(type, record) {
  return findMismatch(RECORD_SHAPES[type], record);
}

export function isValidRecord(type, record) {
  return findMismatch(RECORD_SHAPES[type], record) === null;
}

/**
 * Equals `isValidRecord` for each of `records`. Loading checks every stored
 * record, and going field by field takes about half the time without a JIT.
 */
export function areValidRecords(type, records) {
  return (
    records.every(isObject) &&
    RECORD_SHAPES[type].every(({ field, isValid }) => {
      for (let index = 0, count = records.length; index < count; index++) {
        const record = records[index];
        if (!isValid(record[field], record)) {
          return false;
        }
      }
      return true;
    })
  );
}

export const isValidSettings = hasShape({
  schemaVersion: version => version === SCHEMA_VERSION,
  tempUnit: createEnumCheck(TEMPERATURE_UNITS),
  reminderTime: allowNull(isTime),
  lastBackupAt: allowNull(isInstant),
});

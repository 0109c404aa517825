export const SCHEMA_VERSION = 1;

export const LOG_TYPES = [
  'readings',
  'weights',
  'feedings',
  'sheds',
  'healthNotes',
];
export const RECORD_TYPES = ['snakes', 'habitats', ...LOG_TYPES];

/** The field that orders each log. Ties are ordered by `createdAt`. */
export const LOG_DATE_FIELDS = {
  readings: 'takenAt',
  weights: 'date',
  feedings: 'date',
  sheds: 'startDate',
  healthNotes: 'date',
};

export const SEXES = ['male', 'female', 'unknown'];
export const PREY_TYPES = ['mouse', 'rat', 'chick', 'other'];
export const PREY_STAGES = ['pinky', 'fuzzy', 'hopper', 'adult', 'other'];
export const FEEDING_OUTCOMES = ['accepted', 'refused', 'regurgitated'];
export const SHED_QUALITIES = ['complete', 'incomplete', 'stuck'];
export const HEALTH_NOTE_KINDS = ['vetVisit', 'medication', 'other'];
export const PAUSE_REASONS = ['brumation', 'seasonalFast', 'breeding', 'vet'];
export const ARCHIVE_REASONS = ['rehomed', 'died'];
export const TEMPERATURE_UNITS = ['C', 'F'];

export const DEFAULT_SETTINGS = {
  schemaVersion: SCHEMA_VERSION,
  tempUnit: 'C',
  reminderTime: null,
  lastBackupAt: null,
};

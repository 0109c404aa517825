import { i18n } from '../../locales/i18n';
import { buildHistory, NOW } from '../builders';

export const buildFormContext = overrides => ({
  now: NOW,
  tempUnit: 'C',
  original: null,
  history: buildHistory(),
  ...overrides,
});

/** Returns the text that the keeper reads for each of `errors`. */
export const translateErrors = errors =>
  Object.fromEntries(
    Object.entries(errors).map(([field, { key, params }]) => [
      field,
      i18n.t(key, params),
    ]),
  );

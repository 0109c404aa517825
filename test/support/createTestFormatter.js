import { i18n } from '../../locales/i18n';
import { createFormatter } from '../../services/formatter';
import { TODAY } from '../builders';

export const createTestFormatter = overrides =>
  createFormatter({
    t: i18n.t,
    tempUnit: 'C',
    today: TODAY,
    locale: 'en-GB',
    uses24HourClock: true,
    ...overrides,
  });

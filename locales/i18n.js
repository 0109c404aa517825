import { createInstance } from 'i18next';
import advice from './en/advice.json';
import backup from './en/backup.json';
import charts from './en/charts.json';
import common from './en/common.json';
import csv from './en/csv.json';
import feedingDay from './en/feedingDay.json';
import format from './en/format.json';
import guides from './en/guides.json';
import logs from './en/logs.json';
import overview from './en/overview.json';
import reminders from './en/reminders.json';
import settings from './en/settings.json';
import snake from './en/snake.json';
import validation from './en/validation.json';

// Each file is a top-level key: t('advice.warmLow.message').
const englishTranslations = {
  advice,
  backup,
  charts,
  common,
  csv,
  feedingDay,
  format,
  guides,
  logs,
  overview,
  reminders,
  settings,
  snake,
  validation,
};

export const i18n = createInstance();

i18n.init({
  lng: 'en',
  resources: { en: { translation: englishTranslations } },
  initAsync: false,
  // React Native renders strings as text, so HTML escaping would corrupt names.
  interpolation: { escapeValue: false },
});

import fs from 'node:fs';
import path from 'node:path';
import { i18n } from '../../locales/i18n';
import { detectLayout } from '../../services/csv/columnMatching';
import { generateCsvParts } from '../../services/csv/csvExport';
import { parseTable } from '../../services/csv/csvTable';
import { detectFormat } from '../../services/csv/formatDetection';
import { readEntries } from '../../services/csv/importEntries';
import { planImport } from '../../services/csv/importPlan';
import { matchSnakes } from '../../services/csv/snakeMatching';
import { buildHabitat, NOW } from '../builders';

export const readSample = fileName =>
  fs.readFileSync(path.join(__dirname, '../fixtures/import', fileName), 'utf8');

export async function exportCsvText(histories) {
  let text = '';
  for await (const part of generateCsvParts(histories)) {
    text += part;
  }
  return text;
}

/** Creates the snake as the file describes it, with a default habitat. */
function chooseCreation({ snakeFields }) {
  const { id, ...habitatFields } = buildHabitat();
  return {
    action: 'create',
    snakeFields: { ...snakeFields, name: snakeFields.name || 'Unnamed' },
    habitatFields,
  };
}

/**
 * Runs every stage of an import as the Import screen does. `answers` answer the
 * format questions, and `choose` decides each snake without a suggestion.
 */
export async function importCsvText(
  text,
  { histories = [], answers = {}, choose = chooseCreation, now = NOW } = {},
) {
  const context = { histories, now, tempUnit: 'C' };
  const table = await parseTable(text);
  const layout = detectLayout(table.headers, table.rows);
  const { format, questions } = await detectFormat(table, layout);
  const { entries, skippedRows } = await readEntries(
    { table, layout, format: { ...format, ...answers } },
    context,
  );
  const storedSnakes = histories.map(history => history.snake);
  const fileSnakes = await matchSnakes(entries, storedSnakes);
  const decidedSnakes = fileSnakes.map(fileSnake => ({
    ...fileSnake,
    choice: fileSnake.choice ?? choose(fileSnake),
  }));
  const plan = await planImport(
    { fileSnakes: decidedSnakes, skippedRows },
    context,
  );
  const skipReasons = plan.skippedRows.map(
    ({ rowNumber, key, params }) => `${rowNumber}: ${i18n.t(key, params)}`,
  );
  return { ...plan, table, layout, questions, fileSnakes, skipReasons };
}

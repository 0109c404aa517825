import {
  generateCsvParts,
  getExportFileName,
  getSharedHistory,
} from '../services/csv/csvExport';
import { CSV_MIME_TYPE, readCsvFile } from '../services/csv/csvFile';
import { readEntries } from '../services/csv/importEntries';
import { planImport } from '../services/csv/importPlan';
import { matchSnakes } from '../services/csv/snakeMatching';
import { toLocalDate } from '../utils/dates';
import { ignoreFailures } from '../utils/ignoreFailures';
import {
  selectHistories,
  selectHistory,
  selectLoadStatus,
  selectSettings,
} from './selectors';

/** Writes one snake's records, or with no `snakeId` all, and shares the file. */
export const shareCsvExport =
  ({ snakeId, onProgress }) =>
  async (dispatch, getState, { deviceServices }) => {
    const { exportStore, shareSheet } = deviceServices;
    const history = snakeId ? selectHistory(getState(), snakeId) : null;
    const histories = history
      ? [getSharedHistory(history)]
      : selectHistories(getState());
    const fileName = getExportFileName({
      date: toLocalDate(new Date()),
      snakeName: history?.snake.name,
      isComplete: selectLoadStatus(getState()) === 'ready',
    });
    const file = await exportStore.writeFile(
      fileName,
      generateCsvParts(histories, onProgress),
    );
    await shareSheet.shareFile(file, { mimeType: CSV_MIME_TYPE });
  };

/** Resolves to the table in a picked `file`, and deletes its local copy. */
export const openCsvFile =
  (file, onProgress) =>
  async (dispatch, getState, { deviceServices }) => {
    try {
      return await readCsvFile(file, onProgress);
    } finally {
      await ignoreFailures([deviceServices.exportStore.deleteFiles()]);
    }
  };

const getImportContext = (state, onProgress) => ({
  histories: selectHistories(state),
  tempUnit: selectSettings(state).tempUnit,
  now: new Date(),
  onProgress,
});

/**
 * Reads the rows of `sheet`, which is `{ table, layout, format }`, and resolves
 * to the draft of an import: `{ fileSnakes, skippedRows }`.
 */
export const draftCsvImport =
  (sheet, onProgress) => async (dispatch, getState) => {
    const context = getImportContext(getState(), onProgress);
    const { entries, skippedRows } = await readEntries(sheet, context);
    const storedSnakes = context.histories.map(history => history.snake);
    const fileSnakes = await matchSnakes(entries, storedSnakes);
    return { fileSnakes, skippedRows };
  };

/** Resolves to the plan for `draft`; `addRecords(plan.records)` carries it out. */
export const planCsvImport = (draft, onProgress) => (dispatch, getState) =>
  planImport(draft, getImportContext(getState(), onProgress));

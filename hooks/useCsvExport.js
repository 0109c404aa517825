import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'react-redux';
import { shareCsvExport } from '../store/csvThunks';
import { selectLoadStatus } from '../store/selectors';
import { showErrorToast } from '../components/toast';
import { useConfirm } from './useConfirm';
import { useExclusiveTask } from './useExclusiveTask';

/**
 * `exportCsv(snakeId)` shares one snake's records, or all without `snakeId`.
 * A failure shows a toast. A call made during an export is ignored.
 */
export function useCsvExport() {
  const { t } = useTranslation();
  const store = useStore();
  const confirm = useConfirm();
  const [progress, setProgress] = useState(null);
  const runExclusively = useExclusiveTask();

  async function runExport(snakeId) {
    try {
      const isComplete = selectLoadStatus(store.getState()) === 'ready';
      if (isComplete || (await confirm('csv.export.incomplete'))) {
        setProgress(0);
        await store.dispatch(
          shareCsvExport({ snakeId, onProgress: setProgress }),
        );
      }
    } catch {
      showErrorToast(t('csv.export.failed'));
    } finally {
      setProgress(null);
    }
  }

  return {
    exportCsv: snakeId => runExclusively(() => runExport(snakeId)),
    isExporting: progress !== null,
    progress: progress ?? 0,
  };
}

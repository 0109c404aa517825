import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import { MAX_BACKUP_MEGABYTES } from '../services/backup/backupFormat';
import { saveBackup } from '../store/backupThunks';
import { selectHistories } from '../store/selectors';
import { useExclusiveTask } from './useExclusiveTask';

const OUTCOME_TONES = {
  saved: 'ok',
  savedWithoutDate: 'ok',
  savedIncomplete: 'warn',
  tooLarge: 'critical',
  failed: 'critical',
};

/**
 * `startBackup()` saves a backup and, unless the keeper cancels, passes
 * `{ tone, message }` to `onOutcome`. Offer it only when `hasSnakes`,
 * because an empty backup could be saved over a good one.
 */
export function useBackup({ onOutcome }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const hasSnakes = useSelector(state => selectHistories(state).length > 0);
  const [progress, setProgress] = useState(null);
  const runExclusively = useExclusiveTask();

  async function runBackup() {
    setProgress(0);
    const outcome = await dispatch(
      saveBackup({ onProgress: setProgress }),
    ).catch(error => (error.code === 'tooLarge' ? 'tooLarge' : 'failed'));
    setProgress(null);

    if (outcome !== 'cancelled') {
      onOutcome({
        tone: OUTCOME_TONES[outcome],
        message: t(`backup.save.outcomes.${outcome}`, {
          megabytes: MAX_BACKUP_MEGABYTES,
        }),
      });
    }
  }

  return {
    startBackup: () => runExclusively(runBackup),
    hasSnakes,
    isBackingUp: progress !== null,
    progress,
  };
}

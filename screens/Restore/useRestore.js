import { useState } from 'react';
import { useDispatch } from 'react-redux';
import { useDeviceServices } from '../../context/DeviceServicesContext';
import { useExclusiveTask } from '../../hooks/useExclusiveTask';
import { BackupError } from '../../services/backup/BackupError';
import { openBackup, restoreBackup } from '../../store/backupThunks';

/**
 * Runs the restore flow. `state.step` is one of:
 *   intro
 *   reading    { progress }
 *   refused    { refusalCode }
 *   preview    { backup, fileName, hasFailed }
 *   restoring  { progress }
 *   done       { snakeCount, hadReminders }
 */
export function useRestore() {
  const dispatch = useDispatch();
  const { documentPicker } = useDeviceServices();
  const [state, setState] = useState({ step: 'intro' });
  const runExclusively = useExclusiveTask();

  async function chooseFile() {
    const onProgress = progress => setState({ step: 'reading', progress });
    try {
      const file = await documentPicker.pickFile();
      if (file) {
        onProgress(0);
        const backup = await dispatch(openBackup(file, { onProgress }));
        setState({
          step: 'preview',
          backup,
          fileName: file.name,
          hasFailed: false,
        });
      }
    } catch (error) {
      const refusalCode =
        error instanceof BackupError ? error.code : 'unreadable';
      setState({ step: 'refused', refusalCode });
    }
  }

  async function startRestore() {
    const { backup } = state;
    const onProgress = progress => setState({ step: 'restoring', progress });
    onProgress(0);
    try {
      await dispatch(restoreBackup(backup, { onProgress }));
      setState({
        step: 'done',
        snakeCount: backup.records.snakes.length,
        hadReminders: backup.settings.reminderTime !== null,
      });
    } catch {
      setState({ ...state, hasFailed: true });
    }
  }

  return {
    state,
    chooseFile: () => runExclusively(chooseFile),
    startRestore: () => runExclusively(startRestore),
  };
}

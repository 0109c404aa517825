import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import ListRow from '../../components/ListRow';
import RowGroup from '../../components/RowGroup';
import { showErrorToast, showInfoToast } from '../../components/toast';
import { useBackup } from '../../hooks/useBackup';
import { useCsvExport } from '../../hooks/useCsvExport';
import { useFormatter } from '../../hooks/useFormatter';
import {
  selectArchivedHistories,
  selectLoadStatus,
  selectSettings,
} from '../../store/selectors';
import { countDaysBetween, toLocalDate } from '../../utils/dates';
import DeleteAllRow from './DeleteAllRow';
import TaskRow from './TaskRow';

function describeLastBackup(lastBackupAt, { t, today, formatDate }) {
  if (lastBackupAt === null) {
    return t('backup.save.never');
  }
  const backupDate = toLocalDate(lastBackupAt);
  const dayCount = countDaysBetween(backupDate, today);
  return t(dayCount > 0 ? 'backup.save.last' : 'backup.save.lastToday', {
    count: dayCount,
    date: formatDate(backupDate),
  });
}

function showBackupOutcome({ tone, message }) {
  if (tone === 'ok') {
    showInfoToast(message);
  } else {
    showErrorToast(message);
  }
}

export default function DataRows() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const formatter = useFormatter();
  const csvExport = useCsvExport();
  const backup = useBackup({ onOutcome: showBackupOutcome });
  const { lastBackupAt } = useSelector(selectSettings);
  const isDamaged = useSelector(selectLoadStatus) === 'damaged';
  const archivedCount = useSelector(
    state => selectArchivedHistories(state).length,
  );

  function getBackupSubtitle() {
    if (!backup.hasSnakes) {
      return t('backup.save.nothing');
    }
    return isDamaged
      ? t('backup.save.unreadable')
      : describeLastBackup(lastBackupAt, formatter);
  }

  // Every other task here deletes the temporary file of a running one.
  const isBusy = csvExport.isExporting || backup.isBackingUp;

  return (
    <>
      <RowGroup>
        {archivedCount > 0 && (
          <ListRow
            icon="archive-outline"
            title={t('settings.archived.title')}
            subtitle={t('settings.archived.count', { count: archivedCount })}
            hasChevron
            onPress={() => navigation.navigate('ArchivedSnakes')}
          />
        )}
        <TaskRow
          icon="share-outline"
          title={t('settings.export.title')}
          subtitle={t(
            backup.hasSnakes
              ? 'settings.export.subtitle'
              : 'settings.export.nothing',
          )}
          isDisabled={!backup.hasSnakes || backup.isBackingUp}
          isRunning={csvExport.isExporting}
          progress={csvExport.progress}
          progressLabel={t('settings.export.progress')}
          onPress={() => csvExport.exportCsv()}
        />
        <ListRow
          icon="download-outline"
          title={t('settings.import.title')}
          subtitle={t('settings.import.subtitle')}
          hasChevron
          isDisabled={isBusy}
          onPress={() => navigation.navigate('Import')}
        />
        <TaskRow
          icon="save-outline"
          title={t('backup.save.title')}
          subtitle={getBackupSubtitle()}
          isDisabled={!backup.hasSnakes || csvExport.isExporting}
          isRunning={backup.isBackingUp}
          progress={backup.progress}
          progressLabel={t('backup.save.progress')}
          onPress={backup.startBackup}
        />
        <ListRow
          icon="refresh-outline"
          title={t('backup.restore.title')}
          hasChevron
          isDisabled={isBusy}
          onPress={() => navigation.navigate('Restore')}
        />
      </RowGroup>
      <RowGroup>
        <DeleteAllRow isDisabled={isBusy} />
      </RowGroup>
    </>
  );
}

import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import AppText from '../../components/AppText';
import { useFormatter } from '../../hooks/useFormatter';
import { countRecordsByType } from '../../services/backup/backupFormat';
import { LOG_TYPES } from '../../services/recordTypes';
import { SPACING } from '../../theme/metrics';

const COUNT_NAMES = ['snakes', ...LOG_TYPES, 'photos'];

/** Compares what `backup` holds with the `phoneRecords` that it would replace. */
export default function CountTable({ backup, phoneRecords }) {
  const { t } = useTranslation();
  const { formatNumber } = useFormatter();
  const backupCounts = {
    ...countRecordsByType(backup.records),
    photos: backup.photos.length,
  };
  const phoneCounts = {
    ...countRecordsByType(phoneRecords),
    photos: phoneRecords.snakes.filter(snake => snake.photoUri).length,
  };

  function renderRow(countName) {
    const name = t(`backup.restore.counts.${countName}`);
    const backupCount = formatNumber(backupCounts[countName]);
    const phoneCount = formatNumber(phoneCounts[countName]);
    return (
      <View
        key={countName}
        accessible
        aria-label={t('backup.restore.countLabel', {
          name,
          backupCount,
          phoneCount,
        })}
        style={styles.row}
      >
        <AppText style={styles.name}>{name}</AppText>
        <AppText variant="strong" style={styles.count}>
          {backupCount}
        </AppText>
        <AppText color="textMuted" style={styles.count}>
          {phoneCount}
        </AppText>
      </View>
    );
  }

  return (
    <View style={styles.table}>
      <View aria-hidden style={styles.row}>
        <View style={styles.name} />
        <AppText variant="caption" color="accent" style={styles.count}>
          {t('backup.restore.inBackup')}
        </AppText>
        <AppText variant="caption" color="textMuted" style={styles.count}>
          {t('backup.restore.onPhone')}
        </AppText>
      </View>
      {COUNT_NAMES.map(renderRow)}
    </View>
  );
}

const styles = StyleSheet.create({
  table: { gap: SPACING.md, padding: SPACING.lg },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  name: { flex: 4 },
  count: { flex: 3, textAlign: 'right' },
});

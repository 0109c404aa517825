import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import AppText from '../../components/AppText';
import { canBeFed } from '../../services/feedingDayService';

/** Says how many of `summaries` are paused or resting, if any. */
export default function LeftOutNote({ summaries }) {
  const { t } = useTranslation();
  const count = summaries.filter(summary => !canBeFed(summary)).length;

  return (
    count > 0 && (
      <AppText variant="secondary" color="textMuted" style={styles.note}>
        {t('feedingDay.leftOut', { count })}
      </AppText>
    )
  );
}

const styles = StyleSheet.create({
  note: { textAlign: 'center' },
});

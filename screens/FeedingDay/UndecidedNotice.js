import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Button from '../../components/Button';
import Notice from '../../components/Notice';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { SPACING } from '../../theme/metrics';

/** Explains why "All ate" left `count` snakes undecided. */
export default function UndecidedNotice({ count, onFilter }) {
  const { t } = useTranslation();
  const title = t('feedingDay.undecided.title', { count });
  useAnnouncement(title);

  return (
    <View style={styles.container}>
      <Notice
        tone="info"
        title={title}
        message={t('feedingDay.undecided.message')}
      >
        {onFilter && (
          <Button
            isCompact
            label={t('feedingDay.undecided.showOnly', { count })}
            onPress={onFilter}
          />
        )}
      </Notice>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { marginBottom: SPACING.md },
});

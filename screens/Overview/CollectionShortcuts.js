import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Button from '../../components/Button';
import Card from '../../components/Card';
import ListRow from '../../components/ListRow';
import { countDueSnakes } from '../../services/feedingDayService';
import { SPACING } from '../../theme/metrics';

const FEEDING_DAY_MIN_SNAKE_COUNT = 2;
// From this size, the cards push Recent activity off the first screen.
const LARGE_COLLECTION_MIN_SNAKE_COUNT = 6;

/** The tools for several snakes; it shows only those that the collection needs. */
export default function CollectionShortcuts({ summaries }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dueCount = countDueSnakes(summaries);
  const isLarge = summaries.length >= LARGE_COLLECTION_MIN_SNAKE_COUNT;
  const hasFeedingDay =
    isLarge ||
    (dueCount > 0 && summaries.length >= FEEDING_DAY_MIN_SNAKE_COUNT);

  if (!hasFeedingDay) {
    return null;
  }
  return (
    <View style={styles.shortcuts}>
      <Card isPadded={false}>
        <ListRow
          icon="restaurant"
          title={t('overview.feedingDay')}
          titleVariant="strong"
          subtitle={t('overview.due', { count: dueCount })}
          hasChevron
          onPress={() => navigation.navigate('FeedingDay')}
        />
      </Card>
      {isLarge && (
        <View style={styles.buttons}>
          <Button
            isCompact
            variant="secondary"
            icon="thermometer"
            label={t('overview.groupReading')}
            onPress={() => navigation.navigate('LogReading', {})}
            style={styles.button}
          />
          <Button
            isCompact
            variant="secondary"
            icon="time"
            label={t('overview.activity.title')}
            onPress={() => navigation.navigate('RecentActivity')}
            style={styles.button}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  shortcuts: { gap: SPACING.md, marginTop: SPACING.md },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  button: { flexGrow: 1, gap: SPACING.xs, paddingHorizontal: SPACING.sm },
});

import { StyleSheet, View } from 'react-native';
import Button from '../components/Button';
import EmptyState from '../components/EmptyState';
import LogList from '../components/LogList';
import LogRow from '../components/LogRow';
import Screen from '../components/Screen';
import ScreenHeader from '../components/ScreenHeader';
import SnakeHeading from '../components/SnakeHeading';
import { useFormatter } from '../hooks/useFormatter';
import { useHistory } from '../hooks/useHistory';
import { SPACING } from '../theme/metrics';
import { joinDetails } from '../utils/joinDetails';

const KIND_ICONS = {
  vetVisit: 'medkit',
  medication: 'bandage',
  other: 'document-text',
};

export default function HealthNotesScreen({ navigation, route }) {
  const { t, formatSpecies, formatRelativeDate } = useFormatter();
  const { snake, healthNotes } = useHistory(route.params.snakeId);

  const renderNote = note => (
    <LogRow
      type="healthNotes"
      record={note}
      icon={KIND_ICONS[note.kind]}
      title={joinDetails(
        t(`logs.noteKinds.${note.kind}`),
        formatRelativeDate(note.date),
      )}
      subtitle={note.notes}
      subtitleLineCount={6}
    />
  );

  return (
    <Screen
      header={
        <ScreenHeader
          title={t('logs.healthNotes.listTitle')}
          onBack={() => navigation.goBack()}
        />
      }
      footer={
        <Button
          label={t('logs.healthNotes.add')}
          onPress={() =>
            navigation.navigate('LogHealthNote', { snakeId: snake.id })
          }
        />
      }
    >
      <LogList
        records={healthNotes}
        renderRow={renderNote}
        ListHeaderComponent={
          <View style={styles.heading}>
            <SnakeHeading snake={snake} subtitle={formatSpecies(snake)} />
          </View>
        }
        ListEmptyComponent={
          <EmptyState
            icon="medkit"
            title={t('logs.healthNotes.emptyTitle')}
            message={t('logs.healthNotes.emptyMessage')}
          />
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  heading: { padding: SPACING.lg },
});

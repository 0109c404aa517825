import { FlatList, StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';
import EmptyState from '../components/EmptyState';
import GroupedCell from '../components/GroupedCell';
import ListRow from '../components/ListRow';
import Screen from '../components/Screen';
import ScreenHeader from '../components/ScreenHeader';
import SnakeAvatar from '../components/SnakeAvatar';
import { useFormatter } from '../hooks/useFormatter';
import { selectArchivedHistories } from '../store/selectors';
import { SPACING } from '../theme/metrics';
import { joinDetails } from '../utils/joinDetails';

export default function ArchivedSnakesScreen({ navigation }) {
  const { t, formatSpecies, formatDate } = useFormatter();
  const histories = useSelector(selectArchivedHistories);

  const renderSnake = ({ item: { snake }, index }) => (
    <GroupedCell isFirst={index === 0} isLast={index === histories.length - 1}>
      <ListRow
        leading={<SnakeAvatar snake={snake} />}
        title={snake.name}
        subtitle={joinDetails(
          formatSpecies(snake),
          t(`snake.archive.reasons.${snake.archive.reason}.since`, {
            date: formatDate(snake.archive.date),
          }),
        )}
        hasChevron
        onPress={() =>
          navigation.navigate('SnakeDetail', { snakeId: snake.id })
        }
      />
    </GroupedCell>
  );

  return (
    <Screen
      header={
        <ScreenHeader
          title={t('snake.archive.listTitle')}
          onBack={() => navigation.goBack()}
        />
      }
    >
      <FlatList
        data={histories}
        keyExtractor={history => history.snake.id}
        renderItem={renderSnake}
        ListEmptyComponent={
          <EmptyState
            icon="archive"
            title={t('snake.archive.emptyTitle')}
            message={t('snake.archive.emptyMessage')}
          />
        }
        contentContainerStyle={styles.content}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, padding: SPACING.lg },
});

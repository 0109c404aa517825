import { useState } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import GroupedCell from '../../components/GroupedCell';
import ListRow from '../../components/ListRow';
import NoSearchMatches from '../../components/NoSearchMatches';
import RowGroup from '../../components/RowGroup';
import SearchInput, {
  SEARCH_MIN_SNAKE_COUNT,
} from '../../components/SearchInput';
import SectionTitle from '../../components/SectionTitle';
import SnakeAvatar from '../../components/SnakeAvatar';
import { useFormatter } from '../../hooks/useFormatter';
import { searchSnakes } from '../../services/collectionService';
import { selectHistories } from '../../store/selectors';
import { SPACING } from '../../theme/metrics';
import { joinDetails } from '../../utils/joinDetails';

/** Offers to create `fileSnake`, leave it out, or match it to a stored snake. */
export default function SnakeOptions({ fileSnake, onCreate, onMatch, onSkip }) {
  const { t, formatSpecies } = useFormatter();
  const [query, setQuery] = useState('');
  const { sameNameSnakes } = fileSnake;
  const otherSnakes = useSelector(selectHistories)
    .map(history => history.snake)
    .filter(snake => !sameNameSnakes.includes(snake));
  const snakes = [...sameNameSnakes, ...otherSnakes];
  const visibleSnakes = searchSnakes(snakes, query, { formatSpecies });

  const renderSnake = ({ item: snake, index }) => (
    <GroupedCell
      isFirst={index === 0}
      isLast={index === visibleSnakes.length - 1}
    >
      <ListRow
        leading={<SnakeAvatar snake={snake} size={36} />}
        title={snake.name}
        subtitle={joinDetails(
          formatSpecies(snake),
          snake.morph,
          snake.rack,
          snake.archive && t('csv.snakes.actions.archived'),
        )}
        onPress={() => onMatch(snake.id)}
      />
    </GroupedCell>
  );

  const header = (
    <View style={styles.header}>
      <RowGroup>
        <ListRow
          icon="add"
          title={t('csv.snakes.actions.create')}
          subtitle={t('csv.snakes.actions.createHint')}
          hasChevron
          onPress={onCreate}
        />
        <ListRow
          icon="remove"
          title={t('csv.snakes.actions.skip')}
          onPress={onSkip}
        />
      </RowGroup>
      {snakes.length > 0 && (
        <SectionTitle>{t('csv.snakes.actions.existing')}</SectionTitle>
      )}
      {snakes.length >= SEARCH_MIN_SNAKE_COUNT && (
        <SearchInput value={query} onChange={setQuery} />
      )}
    </View>
  );

  return (
    <FlatList
      data={visibleSnakes}
      renderItem={renderSnake}
      ListHeaderComponent={header}
      ListEmptyComponent={snakes.length > 0 ? <NoSearchMatches /> : null}
      windowSize={5}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.sm },
  header: { gap: SPACING.md, marginBottom: SPACING.md },
});

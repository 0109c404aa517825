import { useMemo, useState } from 'react';
import { FlatList, ScrollView, StyleSheet, View } from 'react-native';
import { useFormatter } from '../hooks/useFormatter';
import {
  searchSnakes,
  groupSnakeIdsByRack,
} from '../services/collectionService';
import { SPACING } from '../theme/metrics';
import { joinDetails } from '../utils/joinDetails';
import ChoicePill from './ChoicePill';
import NoSearchMatches from './NoSearchMatches';
import GroupedCell from './GroupedCell';
import Icon from './Icon';
import ListRow from './ListRow';
import SearchInput, { SEARCH_MIN_SNAKE_COUNT } from './SearchInput';
import SnakeAvatar from './SnakeAvatar';

/** Picks any of `snakes`, one by one or by rack. It fills its parent. */
export default function SnakeChecklist({ snakes, selectedIds, onChange }) {
  const { t, formatSpecies } = useFormatter();
  const [query, setQuery] = useState('');
  const racks = useMemo(() => groupSnakeIdsByRack(snakes), [snakes]);
  const groups = [
    {
      name: t('common.checklist.all'),
      snakeIds: snakes.map(snake => snake.id),
    },
    ...racks,
  ];
  const visibleSnakes = searchSnakes(snakes, query, { formatSpecies });

  const selection = new Set(selectedIds);
  const areSelected = snakeIds => snakeIds.every(id => selection.has(id));

  function toggleSnakes(snakeIds) {
    const otherIds = selectedIds.filter(id => !snakeIds.includes(id));
    onChange(areSelected(snakeIds) ? otherIds : [...otherIds, ...snakeIds]);
  }

  function renderSnake({ item: snake, index }) {
    const isSelected = selection.has(snake.id);
    return (
      <GroupedCell
        isFirst={index === 0}
        isLast={index === visibleSnakes.length - 1}
      >
        <ListRow
          role="checkbox"
          aria-checked={isSelected}
          leading={<SnakeAvatar snake={snake} size={36} />}
          title={snake.name}
          subtitle={joinDetails(formatSpecies(snake), snake.rack)}
          trailing={
            <Icon
              name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
              size={26}
              color={isSelected ? 'accent' : 'textMuted'}
            />
          }
          onPress={() => toggleSnakes([snake.id])}
        />
      </GroupedCell>
    );
  }

  const header = (
    <View style={styles.header}>
      {snakes.length >= SEARCH_MIN_SNAKE_COUNT && (
        <SearchInput value={query} onChange={setQuery} />
      )}
      {query === '' && (
        <ScrollView
          horizontal
          showsHorizontalScrollIndicator={false}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.groups}
        >
          {groups.map((group, index) => (
            <ChoicePill
              key={index}
              role="checkbox"
              label={group.name}
              isSelected={areSelected(group.snakeIds)}
              onPress={() => toggleSnakes(group.snakeIds)}
            />
          ))}
        </ScrollView>
      )}
    </View>
  );

  return (
    <FlatList
      data={visibleSnakes}
      renderItem={renderSnake}
      ListHeaderComponent={header}
      ListEmptyComponent={<NoSearchMatches />}
      windowSize={5}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.sm },
  header: { gap: SPACING.md, marginBottom: SPACING.md },
  groups: { gap: SPACING.sm },
});

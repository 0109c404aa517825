import { useState } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import AppText from '../../components/AppText';
import Button from '../../components/Button';
import NoSearchMatches from '../../components/NoSearchMatches';
import GroupedCell from '../../components/GroupedCell';
import SearchInput, {
  SEARCH_MIN_SNAKE_COUNT,
} from '../../components/SearchInput';
import { useFormatter } from '../../hooks/useFormatter';
import { searchSnakes } from '../../services/collectionService';
import { SPACING } from '../../theme/metrics';
import FileSnakeRow from './FileSnakeRow';
import SnakeChoiceSheet from './SnakeChoiceSheet';
import StepFrame from './StepFrame';
import StepHeading from './StepHeading';

const isUndecided = fileSnake => fileSnake.choice === null;

/** Returns the new snakes without a choice or, once all have one, all of them. */
function listBulkTargets(fileSnakes) {
  const newSnakes = fileSnakes.filter(
    ({ sameNameSnakes }) => sameNameSnakes.length === 0,
  );
  return newSnakes.some(isUndecided)
    ? newSnakes.filter(isUndecided)
    : newSnakes;
}

export default function SnakesStep({ step: { draft }, onChange, onNext }) {
  const { t, formatSpecies } = useFormatter();
  const [query, setQuery] = useState('');
  const [targets, setTargets] = useState(null);
  const fileSnakes = draft.fileSnakes.filter(({ needsReview }) => needsReview);
  const visibleSnakes = searchSnakes(fileSnakes, query, {
    formatSpecies,
    getSnake: fileSnake => fileSnake.snakeFields,
  });
  const bulkTargets = listBulkTargets(visibleSnakes);
  const undecidedCount = fileSnakes.filter(isUndecided).length;
  const textKey = fileSnakes[0].name
    ? 'csv.snakes.named'
    : 'csv.snakes.unnamed';

  function applyChoice(getChoice) {
    const updatedSnakes = draft.fileSnakes.map(fileSnake =>
      targets.includes(fileSnake)
        ? { ...fileSnake, choice: getChoice(fileSnake) }
        : fileSnake,
    );
    onChange({
      draft: { ...draft, fileSnakes: updatedSnakes },
      isEdited: true,
    });
    setTargets(null);
  }

  const renderSnake = ({ item, index }) => (
    <GroupedCell
      isFirst={index === 0}
      isLast={index === visibleSnakes.length - 1}
    >
      <FileSnakeRow fileSnake={item} onPress={() => setTargets([item])} />
    </GroupedCell>
  );

  const header = (
    <View style={styles.header}>
      <StepHeading
        title={t(`${textKey}.title`)}
        message={t(`${textKey}.message`)}
      />
      {fileSnakes.length >= SEARCH_MIN_SNAKE_COUNT && (
        <SearchInput value={query} onChange={setQuery} />
      )}
      {bulkTargets.length > 1 && (
        <Button
          variant="secondary"
          isCompact
          icon="layers-outline"
          label={t('csv.snakes.setUpAll', { count: bulkTargets.length })}
          onPress={() => setTargets(bulkTargets)}
        />
      )}
    </View>
  );

  const footer = (
    <>
      {undecidedCount > 0 && (
        <AppText variant="secondary" color="textMuted" style={styles.remaining}>
          {t('csv.snakes.remaining', { count: undecidedCount })}
        </AppText>
      )}
      <Button
        label={t('common.next')}
        isDisabled={undecidedCount > 0}
        onPress={onNext}
      />
    </>
  );

  return (
    <StepFrame announcement={t(`${textKey}.title`)} footer={footer}>
      <FlatList
        data={visibleSnakes}
        renderItem={renderSnake}
        ListHeaderComponent={header}
        ListEmptyComponent={<NoSearchMatches />}
        windowSize={5}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      />
      {targets && (
        <SnakeChoiceSheet
          fileSnakes={targets}
          onChoose={applyChoice}
          onDismiss={() => setTargets(null)}
        />
      )}
    </StepFrame>
  );
}

const styles = StyleSheet.create({
  content: { padding: SPACING.lg },
  header: { gap: SPACING.md, marginBottom: SPACING.md },
  remaining: { textAlign: 'center' },
});

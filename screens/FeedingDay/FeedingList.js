import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';
import AppText from '../../components/AppText';
import Button from '../../components/Button';
import {
  countDueSnakes,
  countPreyToThaw,
  getSnakeId,
  hasCaution,
  isUndecided,
} from '../../services/feedingDayService';
import { SPACING } from '../../theme/metrics';
import { joinDetails } from '../../utils/joinDetails';
import FeedingRow from './FeedingRow';
import LeftOutNote from './LeftOutNote';
import ThawCard from './ThawCard';
import UndecidedNotice from './UndecidedNotice';

// About one screen of rows. A longer list starts with the prey to thaw, and
// can be filtered to its undecided snakes.
const SHORT_LIST_ROW_COUNT = 5;

function describeCounts({ listedSummaries, draft }, t) {
  const dueCount = countDueSnakes(listedSummaries);
  const addedCount = draft.addedIds.length;
  return joinDetails(
    dueCount > 0 && t('feedingDay.dueCount', { dueCount }),
    addedCount > 0
      ? t('feedingDay.addedCount', { addedCount })
      : t('feedingDay.prefilled'),
  );
}

export default function FeedingList({ feedingDay, onEditMeal }) {
  const { t } = useTranslation();
  const { allSummaries, listedSummaries, draft, setChoice } = feedingDay;
  const listRef = useRef(null);
  const [hasAcceptedAll, setHasAcceptedAll] = useState(false);
  // A fixed list of ids, so that a row stays in place once it is decided.
  const [filterIds, setFilterIds] = useState(null);

  const isLong = listedSummaries.length > SHORT_LIST_ROW_COUNT;
  const undecidedIds = listedSummaries
    .filter(summary => hasCaution(summary) && isUndecided(summary, draft))
    .map(getSnakeId);
  const visibleSummaries = listedSummaries.filter(
    summary => filterIds === null || filterIds.includes(getSnakeId(summary)),
  );

  function acceptAll() {
    feedingDay.acceptAll();
    setHasAcceptedAll(true);
    if (undecidedIds.length > 0) {
      listRef.current.scrollToOffset({ offset: 0 });
    }
  }

  function renderRow({ item: summary }) {
    const snakeId = getSnakeId(summary);
    return (
      <FeedingRow
        summary={summary}
        choice={draft.choices[snakeId] ?? null}
        changedMeal={draft.meals[snakeId]}
        onChoose={setChoice}
        onEditMeal={onEditMeal}
      />
    );
  }

  const thawCard = (
    <ThawCard totals={countPreyToThaw(listedSummaries, draft)} />
  );
  const header = (
    <View>
      {hasAcceptedAll && undecidedIds.length > 0 && (
        <UndecidedNotice
          count={undecidedIds.length}
          onFilter={isLong ? () => setFilterIds(undecidedIds) : null}
        />
      )}
      {isLong && thawCard}
    </View>
  );
  const footer = (
    <View>
      {!isLong && thawCard}
      <LeftOutNote summaries={allSummaries} />
    </View>
  );

  return (
    <>
      <View style={styles.toolbar}>
        <AppText color="textMuted" style={styles.counts}>
          {describeCounts(feedingDay, t)}
        </AppText>
        <Button
          isCompact
          variant="text"
          label={t(
            filterIds ? 'feedingDay.undecided.showAll' : 'feedingDay.allAte',
          )}
          onPress={filterIds ? () => setFilterIds(null) : acceptAll}
        />
      </View>
      <FlatList
        ref={listRef}
        data={visibleSummaries}
        keyExtractor={getSnakeId}
        renderItem={renderRow}
        ListHeaderComponent={filterIds ? null : header}
        ListFooterComponent={footer}
        initialNumToRender={SHORT_LIST_ROW_COUNT + 1}
        maxToRenderPerBatch={SHORT_LIST_ROW_COUNT}
        windowSize={5}
        contentContainerStyle={styles.content}
      />
    </>
  );
}

const styles = StyleSheet.create({
  toolbar: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: SPACING.lg,
  },
  counts: { flex: 1 },
  content: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.sm },
});

import { useScrollToTop } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import ActivityList from '../../components/ActivityList';
import Button from '../../components/Button';
import NoSearchMatches from '../../components/NoSearchMatches';
import IconButton from '../../components/IconButton';
import Screen from '../../components/Screen';
import SectionTitle from '../../components/SectionTitle';
import StorageBanner from '../../components/StorageBanner';
import { useColors } from '../../hooks/useColors';
import { useFormatter } from '../../hooks/useFormatter';
import { searchSnakes } from '../../services/collectionService';
import { getSnakeId } from '../../services/feedingDayService';
import { selectActiveSummaries, selectLoadStatus } from '../../store/selectors';
import { ADD_BUTTON_SIZE, FLOATING_SHADOW, SPACING } from '../../theme/metrics';
import ArchiveLink from './ArchiveLink';
import CollectionShortcuts from './CollectionShortcuts';
import EmptyOverview from './EmptyOverview';
import OverviewHeader from './OverviewHeader';
import SnakeCard from './SnakeCard';

const FILTER_MIN_SNAKE_COUNT = 3;

/** `query` is null while the search field is closed. */
const NO_FILTER = { query: null, status: null };

const renderCard = ({ item }) => <SnakeCard summary={item} />;

export default function OverviewScreen({ navigation }) {
  const { t, formatSpecies } = useFormatter();
  const colors = useColors();
  const summaries = useSelector(selectActiveSummaries);
  const isDamaged = useSelector(selectLoadStatus) === 'damaged';
  const [chosenFilter, setFilter] = useState(NO_FILTER);
  const listRef = useRef(null);
  useScrollToTop(listRef);

  if (summaries.length === 0) {
    return <EmptyOverview />;
  }

  const canFilter = summaries.length >= FILTER_MIN_SNAKE_COUNT;
  const filter = canFilter ? chosenFilter : NO_FILTER;
  const isFiltered = Boolean(filter.query || filter.status);
  const visibleSummaries = searchSnakes(summaries, filter.query ?? '', {
    formatSpecies,
    getSnake: summary => summary.history.snake,
  }).filter(({ status }) => filter.status === null || filter.status === status);

  function changeFilter(changes) {
    setFilter({ ...filter, ...changes });
    listRef.current.scrollToOffset({ offset: 0, animated: false });
  }

  const listHeader = (
    <View>
      {isDamaged && (
        <View style={styles.banner}>
          <StorageBanner />
        </View>
      )}
      {!isFiltered && <CollectionShortcuts summaries={summaries} />}
    </View>
  );
  const listFooter = (
    <View style={styles.footer}>
      <SectionTitle>{t('overview.activity.title')}</SectionTitle>
      <ActivityList />
      <ArchiveLink />
    </View>
  );
  const noMatches = (
    <NoSearchMatches message={t('overview.noMatches')}>
      <Button
        variant="text"
        label={t('overview.showAll')}
        onPress={() => changeFilter(NO_FILTER)}
      />
    </NoSearchMatches>
  );

  return (
    <Screen
      isTab
      header={
        <OverviewHeader
          canFilter={canFilter}
          filter={filter}
          onFilterChange={changeFilter}
        />
      }
    >
      <FlatList
        ref={listRef}
        data={visibleSummaries}
        keyExtractor={getSnakeId}
        renderItem={renderCard}
        ListHeaderComponent={listHeader}
        ListFooterComponent={isFiltered ? null : listFooter}
        ListEmptyComponent={noMatches}
        initialNumToRender={7}
        maxToRenderPerBatch={6}
        windowSize={3}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        contentContainerStyle={styles.content}
      />
      <IconButton
        icon="add"
        size={30}
        color="onPrimary"
        label={t('snake.add.title')}
        onPress={() => navigation.navigate('AddSnake')}
        style={[styles.addButton, { backgroundColor: colors.primary }]}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    paddingHorizontal: SPACING.lg,
    paddingBottom: ADD_BUTTON_SIZE + SPACING.xxl,
  },
  banner: { marginTop: SPACING.md },
  footer: { gap: SPACING.md, marginTop: SPACING.lg },
  addButton: {
    position: 'absolute',
    right: SPACING.lg,
    bottom: SPACING.lg,
    width: ADD_BUTTON_SIZE,
    height: ADD_BUTTON_SIZE,
    borderRadius: ADD_BUTTON_SIZE / 2,
    boxShadow: FLOATING_SHADOW,
  },
});

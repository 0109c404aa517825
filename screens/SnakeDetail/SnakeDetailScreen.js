import { useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import Button from '../../components/Button';
import EmptyState from '../../components/EmptyState';
import LogList from '../../components/LogList';
import { LOG_APPEARANCE } from '../../components/logTypes';
import ProgressState from '../../components/ProgressState';
import Screen from '../../components/Screen';
import ScreenHeader from '../../components/ScreenHeader';
import SectionTitle from '../../components/SectionTitle';
import SegmentedControl from '../../components/SegmentedControl';
import { useFormatter } from '../../hooks/useFormatter';
import { selectSummary } from '../../store/selectors';
import { SPACING } from '../../theme/metrics';
import AdviceList from './AdviceList';
import ArchiveNotice from './ArchiveNotice';
import FeedingRow from './FeedingRow';
import FeedingSummary from './FeedingSummary';
import HabitatSummary from './HabitatSummary';
import ProfileHeader from './ProfileHeader';
import ReadingRow from './ReadingRow';
import ShedRow from './ShedRow';
import ShedSummary from './ShedSummary';
import SnakeMenu from './SnakeMenu';
import { useDeleteSnake } from './useDeleteSnake';
import WeightRow from './WeightRow';
import WeightSummary from './WeightSummary';

const TABS = {
  readings: { Summary: HabitatSummary, Row: ReadingRow },
  weights: { Summary: WeightSummary, Row: WeightRow },
  feedings: { Summary: FeedingSummary, Row: FeedingRow },
  sheds: { Summary: ShedSummary, Row: ShedRow },
};

// The scroll offset from which the bar shows the name in place of the profile.
const PROFILE_HIDDEN_OFFSET = 64;

export default function SnakeDetailScreen({ navigation, route }) {
  const { t } = useFormatter();
  const { snakeId } = route.params;
  const summary = useSelector(state => selectSummary(state, snakeId));
  const [type, setType] = useState('readings');
  const [isProfileHidden, setIsProfileHidden] = useState(false);
  const listRef = useRef(null);
  const headerRef = useRef(null);
  const tabsRef = useRef(null);
  const { confirmAndDelete, isDeleting } = useDeleteSnake();

  // No form may open for a snake that is about to vanish.
  if (isDeleting || !summary) {
    return (
      <Screen header={<ScreenHeader onBack={() => navigation.goBack()} />}>
        {isDeleting && (
          <ProgressState icon="trash-outline" title={t('snake.deleting')} />
        )}
      </Screen>
    );
  }

  const { history } = summary;
  const { snake, habitat } = history;
  const records = history[type];
  const { Summary, Row } = TABS[type];
  const tabOptions = Object.keys(TABS).map(value => ({
    value,
    label: t(`logs.${value}.tab`),
  }));

  function revealTabs() {
    tabsRef.current.measureLayout(headerRef.current, (_x, y) =>
      listRef.current?.scrollToOffset({ offset: y - SPACING.md }),
    );
  }

  const listHeader = (
    <View ref={headerRef} collapsable={false}>
      <ProfileHeader snake={snake} status={summary.status} />
      <View style={styles.sections}>
        {snake.archive ? (
          <ArchiveNotice snake={snake} />
        ) : (
          <AdviceList
            summary={summary}
            onSelectTab={setType}
            onRevealTabs={revealTabs}
          />
        )}
        <View ref={tabsRef} collapsable={false}>
          <SegmentedControl
            isTabList
            label={t('snake.logs')}
            options={tabOptions}
            value={type}
            onChange={setType}
          />
        </View>
        <Summary history={history} />
        {records.length > 0 && (
          <SectionTitle>{t(`logs.${type}.listTitle`)}</SectionTitle>
        )}
      </View>
    </View>
  );

  return (
    <Screen
      header={
        <ScreenHeader
          title={isProfileHidden && snake.name}
          isRounded={false}
          onBack={() => navigation.goBack()}
          trailing={
            <SnakeMenu snake={snake} onDelete={() => confirmAndDelete(snake)} />
          }
        />
      }
      footer={
        !snake.archive && (
          <Button
            label={t(`logs.${type}.add`)}
            onPress={() =>
              navigation.navigate(LOG_APPEARANCE[type].route, { snakeId })
            }
          />
        )
      }
    >
      <LogList
        ref={listRef}
        records={records}
        renderRow={(record, index) => (
          <Row
            record={record}
            previousRecord={records[index + 1]}
            snake={snake}
            habitat={habitat}
          />
        )}
        ListHeaderComponent={listHeader}
        ListEmptyComponent={
          <EmptyState
            icon={LOG_APPEARANCE[type].icon}
            title={t(`logs.${type}.emptyTitle`)}
            message={t(`logs.${type}.emptyMessage`)}
          />
        }
        onScroll={({ nativeEvent }) =>
          setIsProfileHidden(
            nativeEvent.contentOffset.y > PROFILE_HIDDEN_OFFSET,
          )
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  sections: {
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
  },
});

import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import AppText from '../../components/AppText';
import IconButton from '../../components/IconButton';
import ScreenHeader from '../../components/ScreenHeader';
import SearchInput from '../../components/SearchInput';
import Touchable from '../../components/Touchable';
import { useColors } from '../../hooks/useColors';
import { useIsNarrow } from '../../hooks/useIsNarrow';
import { selectStatusCounts } from '../../store/selectors';
import { PALETTES, TONES } from '../../theme/colors';
import { RADIUS, SPACING, TOUCH_TARGET } from '../../theme/metrics';
import { BAR_MAX_FONT_SCALE } from '../../theme/typography';

function StatusFilter({ status, count, isSelected, onPress }) {
  const { t } = useTranslation();
  const colors = useColors();
  const isNarrow = useIsNarrow();
  const dotPalette = isSelected ? PALETTES.light : PALETTES.dark;

  return (
    <Touchable
      role="checkbox"
      aria-checked={isSelected}
      onPress={onPress}
      style={styles.filterTarget}
    >
      <View
        style={[
          styles.filter,
          isNarrow && styles.narrowFilter,
          { backgroundColor: isSelected ? colors.onBrand : colors.brandInset },
        ]}
      >
        <View
          style={[
            styles.dot,
            { backgroundColor: dotPalette[TONES[status].ring] },
          ]}
        />
        <AppText
          variant={isNarrow ? 'caption' : 'label'}
          color={isSelected ? 'brand' : 'onBrand'}
          maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}
        >
          {t('overview.statusCount', {
            number: count,
            status: t(`common.status.${status}`),
          })}
        </AppText>
      </View>
    </Touchable>
  );
}

function describeAttention({ critical, warn, ok }, t) {
  const count = critical + warn;
  const total = count + ok;
  if (count === 0) {
    return t('overview.allComfortable', { count: total });
  }
  return total === 1
    ? t('overview.onlySnakeNeedsAttention')
    : t('overview.needAttention', { count, total });
}

export default function OverviewHeader({ canFilter, filter, onFilterChange }) {
  const { t } = useTranslation();
  const counts = useSelector(selectStatusCounts);
  const isSearching = filter.query !== null;

  const searchButton = (
    <IconButton
      icon={isSearching ? 'close' : 'search'}
      label={t(isSearching ? 'overview.closeSearch' : 'overview.search')}
      color="onBrand"
      onPress={() => onFilterChange({ query: isSearching ? null : '' })}
    />
  );

  return (
    <ScreenHeader
      title={t('common.tabs.Overview')}
      subtitle={describeAttention(counts, t)}
      trailing={canFilter && searchButton}
    >
      {canFilter && (
        <View style={styles.controls}>
          {isSearching && (
            <View style={styles.search}>
              <SearchInput
                autoFocus
                value={filter.query}
                onChange={query => onFilterChange({ query })}
              />
            </View>
          )}
          <ScrollView
            horizontal
            showsHorizontalScrollIndicator={false}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.filters}
          >
            {Object.entries(counts).map(([status, count]) => (
              <StatusFilter
                key={status}
                status={status}
                count={count}
                isSelected={filter.status === status}
                onPress={() =>
                  onFilterChange({
                    status: filter.status === status ? null : status,
                  })
                }
              />
            ))}
          </ScrollView>
        </View>
      )}
    </ScreenHeader>
  );
}

const styles = StyleSheet.create({
  controls: {
    gap: SPACING.xs,
    marginTop: -SPACING.sm,
    paddingBottom: SPACING.md,
  },
  search: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.xs },
  filters: { gap: SPACING.sm, paddingHorizontal: SPACING.lg },
  filterTarget: { minHeight: TOUCH_TARGET, justifyContent: 'center' },
  filter: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm - 2,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm + 1,
    borderRadius: RADIUS.pill,
  },
  narrowFilter: { gap: SPACING.xs, paddingHorizontal: SPACING.sm },
  dot: { width: 10, height: 10, borderRadius: 5 },
});

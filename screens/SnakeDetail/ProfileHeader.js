import { StyleSheet, View } from 'react-native';
import AppText from '../../components/AppText';
import Chip from '../../components/Chip';
import SnakeAvatar from '../../components/SnakeAvatar';
import StatusChip from '../../components/StatusChip';
import StatusRing from '../../components/StatusRing';
import { useColors } from '../../hooks/useColors';
import { useFormatter } from '../../hooks/useFormatter';
import { RADIUS, SPACING } from '../../theme/metrics';
import { BAR_MAX_FONT_SCALE } from '../../theme/typography';
import { joinDetails } from '../../utils/joinDetails';

const AVATAR_SIZE = 96;
const LONG_NAME_LENGTH = 14;
// The green extends above the list, so that an iOS bounce shows no gap.
const OVERSCROLL_HEIGHT = 600;

export default function ProfileHeader({ snake, status }) {
  const { t, formatSpecies, formatAge } = useFormatter();
  const colors = useColors();
  const isArchived = snake.archive !== null;
  const details = joinDetails(
    formatSpecies(snake),
    snake.sex !== 'unknown' && t(`snake.sexes.${snake.sex}`),
    snake.hatchDate && !isArchived && formatAge(snake.hatchDate),
    snake.morph,
    snake.rack,
  );

  return (
    <View style={[styles.header, { backgroundColor: colors.brand }]}>
      <View style={[styles.overscroll, { backgroundColor: colors.brand }]} />
      {isArchived ? (
        <SnakeAvatar snake={snake} size={AVATAR_SIZE} />
      ) : (
        <StatusRing
          isProminent
          snake={snake}
          status={status}
          size={AVATAR_SIZE}
        />
      )}
      <View style={styles.text}>
        <AppText
          role="heading"
          variant={snake.name.length > LONG_NAME_LENGTH ? 'heading' : 'title'}
          color="onBrand"
          maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}
          style={styles.line}
        >
          {snake.name}
        </AppText>
        <AppText color="onBrandMuted" style={[styles.line, styles.details]}>
          {details}
        </AppText>
        {isArchived ? (
          <Chip
            tone="neutral"
            icon="archive"
            label={t('snake.archive.label')}
          />
        ) : (
          <StatusChip status={status} />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.lg,
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.xs,
    paddingBottom: SPACING.lg,
    borderBottomLeftRadius: RADIUS.header,
    borderBottomRightRadius: RADIUS.header,
  },
  overscroll: {
    position: 'absolute',
    top: -OVERSCROLL_HEIGHT,
    left: 0,
    right: 0,
    height: OVERSCROLL_HEIGHT,
  },
  text: { flex: 1, alignItems: 'flex-start' },
  line: { alignSelf: 'stretch' },
  details: { marginBottom: SPACING.sm - 2 },
});

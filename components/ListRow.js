import { StyleSheet, View, useWindowDimensions } from 'react-native';
import { SPACING } from '../theme/metrics';
import AppText from './AppText';
import Icon from './Icon';
import IconBadge from './IconBadge';
import Touchable from './Touchable';

// With less room than this for the text, `trailing` moves under it.
const MIN_TEXT_WIDTH = 84;

/** Starts with `icon` or a `leading` element; pressable when given `onPress`. */
export default function ListRow({
  icon,
  leading,
  title,
  titleVariant = 'row',
  subtitle,
  subtitleLineCount,
  trailing,
  hasChevron = false,
  isDestructive = false,
  style,
  ...containerProps
}) {
  const flexBasis = MIN_TEXT_WIDTH * useWindowDimensions().fontScale;
  const Container = containerProps.onPress ? Touchable : View;

  return (
    <Container style={[styles.row, style]} {...containerProps}>
      {icon ? (
        <IconBadge
          icon={icon}
          color={isDestructive ? 'criticalText' : 'accent'}
        />
      ) : (
        leading
      )}
      <View style={styles.body}>
        <View style={[styles.text, { flexBasis }]}>
          <AppText
            variant={titleVariant}
            color={isDestructive ? 'criticalText' : 'text'}
          >
            {title}
          </AppText>
          {Boolean(subtitle) && (
            <AppText
              variant="secondary"
              color="textMuted"
              numberOfLines={subtitleLineCount}
            >
              {subtitle}
            </AppText>
          )}
        </View>
        {trailing}
      </View>
      {hasChevron && <Icon name="chevron-forward" color="textMuted" />}
    </Container>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm + 2,
  },
  body: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.md,
    rowGap: SPACING.xs,
  },
  text: { flexGrow: 1, flexShrink: 1 },
});

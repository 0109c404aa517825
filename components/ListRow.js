import { StyleSheet, View } from 'react-native';
import { SPACING } from '../theme/metrics';
import AppText from './AppText';
import Icon from './Icon';
import IconBadge from './IconBadge';
import Touchable from './Touchable';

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
      <View style={styles.text}>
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
  text: { flex: 1 },
});

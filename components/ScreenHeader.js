import { StyleSheet, View } from 'react-native';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useColors } from '../hooks/useColors';
import { RADIUS, SPACING, TOUCH_TARGET } from '../theme/metrics';
import { BAR_MAX_FONT_SCALE } from '../theme/typography';
import AppText from './AppText';
import IconButton from './IconButton';

/** With `onBack` it is the compact bar of a stacked screen; without, a tab's. */
export default function ScreenHeader({
  title,
  subtitle,
  onBack,
  trailing,
  isRounded = true,
  children,
}) {
  const { t } = useTranslation();
  const colors = useColors();
  const insets = useSafeAreaInsets();

  return (
    <View
      style={[
        isRounded ? styles.rounded : styles.flat,
        { paddingTop: insets.top, backgroundColor: colors.brand },
      ]}
    >
      <View style={[styles.bar, !onBack && styles.tabBar]}>
        {onBack && (
          <IconButton
            icon="chevron-back"
            label={t('common.back')}
            color="onBrand"
            onPress={onBack}
          />
        )}
        <View style={styles.titles}>
          {Boolean(title) && (
            <AppText
              role="heading"
              variant={onBack ? 'heading' : 'title'}
              color="onBrand"
              numberOfLines={1}
              maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}
            >
              {title}
            </AppText>
          )}
          {Boolean(subtitle) && (
            <AppText
              color="onBrandMuted"
              maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}
            >
              {subtitle}
            </AppText>
          )}
        </View>
        {trailing}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  rounded: {
    borderBottomLeftRadius: RADIUS.header,
    borderBottomRightRadius: RADIUS.header,
  },
  // The overlap hides the seam with green content at fractional pixel ratios.
  flat: { marginBottom: -1 },
  bar: {
    minHeight: TOUCH_TARGET + SPACING.sm,
    flexDirection: 'row',
    alignItems: 'center',
    padding: SPACING.xs,
  },
  tabBar: {
    paddingTop: SPACING.md,
    paddingBottom: SPACING.lg,
    paddingLeft: SPACING.lg + 2,
  },
  titles: { flex: 1 },
});

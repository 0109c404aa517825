import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  withTiming,
} from 'react-native-reanimated';
import { useColors } from '../hooks/useColors';
import { useIsNarrow } from '../hooks/useIsNarrow';
import { MOTION_MS, RADIUS, SPACING, TOUCH_TARGET } from '../theme/metrics';
import AppText from './AppText';
import { TAB_ROLE } from './tabRole';
import Touchable from './Touchable';

const THUMB_INSET = 4;

function Thumb({ layout }) {
  const colors = useColors();
  const { x, y, width, height } = layout;
  const animatedStyle = useAnimatedStyle(() => {
    const animateValue = target =>
      withTiming(target, { duration: MOTION_MS.short });
    return {
      width: animateValue(width - 2 * THUMB_INSET),
      height: height - 2 * THUMB_INSET,
      transform: [
        { translateX: animateValue(x) },
        { translateY: animateValue(y) },
      ],
    };
  });

  return (
    <Animated.View
      style={[styles.thumb, { backgroundColor: colors.primary }, animatedStyle]}
    />
  );
}

/**
 * `options` is a list of `{ value, label }`; a `value` of null selects none.
 * Segments are radio buttons, or tabs with `isTabList`. They wrap onto another
 * line when large text leaves no room.
 */
export default function SegmentedControl({
  label,
  options,
  value,
  onChange,
  isTabList = false,
  style,
}) {
  const colors = useColors();
  const isNarrow = useIsNarrow();
  const [layouts, setLayouts] = useState({});

  function renderSegment(option) {
    const isSelected = option.value === value;
    const state = isTabList
      ? { role: TAB_ROLE, 'aria-selected': isSelected }
      : { role: 'radio', 'aria-checked': isSelected };
    return (
      <Touchable
        key={option.value}
        {...state}
        onPress={() => onChange(option.value)}
        onLayout={({ nativeEvent: { layout } }) =>
          setLayouts(current => ({ ...current, [option.value]: layout }))
        }
        style={styles.segment}
      >
        <AppText
          variant={isNarrow ? 'caption' : 'label'}
          color={isSelected ? 'onPrimary' : 'textMuted'}
        >
          {option.label}
        </AppText>
      </Touchable>
    );
  }

  return (
    <View
      role={isTabList ? 'tablist' : 'radiogroup'}
      aria-label={label}
      style={[styles.track, { backgroundColor: colors.surfaceRaised }, style]}
    >
      {layouts[value] && <Thumb layout={layouts[value]} />}
      {options.map(renderSegment)}
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    borderRadius: TOUCH_TARGET / 2,
  },
  thumb: {
    position: 'absolute',
    top: THUMB_INSET,
    left: THUMB_INSET,
    borderRadius: RADIUS.pill,
  },
  segment: {
    flexGrow: 1,
    minWidth: TOUCH_TARGET,
    minHeight: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACING.sm + 2,
    paddingVertical: SPACING.sm,
  },
});

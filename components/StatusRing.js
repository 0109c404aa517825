import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedProps,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import Svg, { Circle } from 'react-native-svg';
import { useColors } from '../hooks/useColors';
import { PALETTES, TONES } from '../theme/colors';
import { MOTION_MS } from '../theme/metrics';
import SnakeAvatar from './SnakeAvatar';

const AnimatedCircle = Animated.createAnimatedComponent(Circle);
const PULSE_MS = 1200;
const PULSE_MIN_OPACITY = 0.65;

/**
 * The avatar of `snake` in a ring of the `status` color. `isProminent` is for
 * the green header: it uses the brighter colors, and an urgent ring pulses.
 */
export default function StatusRing({
  snake,
  status,
  size,
  isProminent = false,
}) {
  const themeColors = useColors();
  const color = (isProminent ? PALETTES.dark : themeColors)[TONES[status].ring];
  const strokeWidth = isProminent ? 5 : 3.5;
  const radius = (size - strokeWidth) / 2;
  const circumference = 2 * Math.PI * radius;

  const isMotionReduced = useReducedMotion();
  const isPulsing = isProminent && status === 'critical' && !isMotionReduced;
  const sweep = useSharedValue(0);
  const stroke = useSharedValue(color);
  const opacity = useSharedValue(1);

  useEffect(() => {
    sweep.set(withTiming(1, { duration: MOTION_MS.long }));
  }, [sweep]);

  useEffect(() => {
    stroke.set(withTiming(color, { duration: MOTION_MS.long }));
  }, [stroke, color]);

  useEffect(() => {
    opacity.set(
      isPulsing
        ? withRepeat(
            withTiming(PULSE_MIN_OPACITY, { duration: PULSE_MS }),
            -1,
            true,
          )
        : withTiming(1),
    );
  }, [opacity, isPulsing]);

  const circleProps = useAnimatedProps(() => ({
    stroke: stroke.get(),
    strokeDashoffset: circumference * (1 - sweep.get()),
  }));
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  return (
    <View
      testID={`status-ring-${status}`}
      style={[styles.container, { width: size, height: size }]}
    >
      <Animated.View aria-hidden style={[styles.ring, pulseStyle]}>
        <Svg width={size} height={size}>
          <AnimatedCircle
            cx={size / 2}
            cy={size / 2}
            r={radius}
            fill="none"
            strokeWidth={strokeWidth}
            strokeDasharray={[circumference, circumference]}
            strokeLinecap="round"
            animatedProps={circleProps}
          />
        </Svg>
      </Animated.View>
      <SnakeAvatar snake={snake} size={size - 2 * strokeWidth - 6} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center', justifyContent: 'center' },
  // The rotation starts the sweep at the top.
  ring: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
});

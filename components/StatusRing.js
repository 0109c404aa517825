import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  FadeIn,
  FadeOut,
  LayoutAnimationConfig,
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
const FADE_IN = FadeIn.duration(MOTION_MS.long);
const FADE_OUT = FadeOut.duration(MOTION_MS.long);
const PULSE_MS = 1200;
const PULSE_MAX_SCALE = 1.07;

/** `sweep` is a shared value: the drawn share of the circle, from 0 to 1. */
function Arc({ color, size, strokeWidth, sweep }) {
  const radius = (size - strokeWidth) / 2;
  const circumference = 2 * Math.PI * radius;
  const circleProps = useAnimatedProps(() => ({
    strokeDashoffset: circumference * (1 - sweep.get()),
  }));

  return (
    <Animated.View
      entering={FADE_IN}
      exiting={FADE_OUT}
      style={StyleSheet.absoluteFill}
    >
      <Svg width={size} height={size}>
        <AnimatedCircle
          cx={size / 2}
          cy={size / 2}
          r={radius}
          // The rotation starts the sweep at the top.
          transform={`rotate(-90 ${size / 2} ${size / 2})`}
          fill="none"
          stroke={color}
          strokeWidth={strokeWidth}
          strokeDasharray={[circumference, circumference]}
          strokeLinecap="round"
          animatedProps={circleProps}
        />
      </Svg>
    </Animated.View>
  );
}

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
  const isMotionReduced = useReducedMotion();
  const isPulsing = isProminent && status === 'critical' && !isMotionReduced;
  const sweep = useSharedValue(0);
  const scale = useSharedValue(1);

  useEffect(() => {
    sweep.set(withTiming(1, { duration: MOTION_MS.long }));
  }, [sweep]);

  useEffect(() => {
    scale.set(
      isPulsing
        ? withRepeat(
            withTiming(PULSE_MAX_SCALE, { duration: PULSE_MS }),
            -1,
            true,
          )
        : withTiming(1),
    );
  }, [scale, isPulsing]);

  const pulseStyle = useAnimatedStyle(() => ({
    transform: [{ scale: scale.get() }],
  }));

  return (
    <View
      testID={`status-ring-${status}`}
      style={[styles.container, { width: size, height: size }]}
    >
      <LayoutAnimationConfig skipEntering skipExiting>
        <Animated.View
          aria-hidden
          style={[StyleSheet.absoluteFill, pulseStyle]}
        >
          {/* A new key replaces the arc, which cross-fades the colors. */}
          <Arc
            key={status}
            color={color}
            size={size}
            strokeWidth={strokeWidth}
            sweep={sweep}
          />
        </Animated.View>
      </LayoutAnimationConfig>
      <SnakeAvatar snake={snake} size={size - 2 * strokeWidth - 6} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center', justifyContent: 'center' },
});

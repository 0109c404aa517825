import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  withTiming,
} from 'react-native-reanimated';
import { useColors } from '../../hooks/useColors';
import { MOTION_MS, RADIUS } from '../../theme/metrics';

const THUMB_SIZE = 22;
const THUMB_TRAVEL = 20;
const THUMB_INSET = 3;

/** Draws the state of a row that has the switch role; the row takes the press. */
export default function SwitchIndicator({ isOn }) {
  const colors = useColors();
  const trackColor = isOn ? colors.primary : colors.border;
  const thumbColor = isOn ? colors.onBrand : colors.textMuted;
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [
      {
        translateX: withTiming(isOn ? THUMB_TRAVEL : 0, {
          duration: MOTION_MS.short,
        }),
      },
    ],
  }));

  return (
    <View style={[styles.track, { backgroundColor: trackColor }]}>
      <Animated.View
        style={[styles.thumb, { backgroundColor: thumbColor }, thumbStyle]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    width: THUMB_SIZE + THUMB_TRAVEL + 2 * THUMB_INSET,
    padding: THUMB_INSET,
    borderRadius: RADIUS.pill,
  },
  thumb: { width: THUMB_SIZE, height: THUMB_SIZE, borderRadius: RADIUS.pill },
});

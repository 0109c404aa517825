import Animated, { FadeIn, FadeOut } from 'react-native-reanimated';
import { MOTION_MS } from '../theme/metrics';
import GroupedCell from './GroupedCell';

const ENTERING = FadeIn.duration(MOTION_MS.short);
const EXITING = FadeOut.duration(MOTION_MS.short);

/** A GroupedCell that fades in and out. */
export default function AnimatedRow(cellProps) {
  return (
    <Animated.View entering={ENTERING} exiting={EXITING}>
      <GroupedCell {...cellProps} />
    </Animated.View>
  );
}

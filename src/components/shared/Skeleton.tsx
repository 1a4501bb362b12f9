import { clsx } from 'clsx';
import { View } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';

const PULSE_ANIMATION = {
  animationName: { from: { opacity: 1 }, to: { opacity: 0.4 } },
  animationDuration: 700,
  animationDirection: 'alternate',
  animationIterationCount: 'infinite',
} as const;

/** A pulsing placeholder. `className` sets its size and radius. */
export function Skeleton({ className }: { className: string }) {
  const isMotionReduced = useReducedMotion();
  return (
    <View aria-hidden className={clsx('overflow-hidden', className)}>
      <Animated.View style={[{ flex: 1 }, !isMotionReduced && PULSE_ANIMATION]}>
        <View className="flex-1 bg-border" />
      </Animated.View>
    </View>
  );
}

import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useReducedMotion, type CSSAnimationProperties } from 'react-native-reanimated';

const STAMP_ANIMATION: CSSAnimationProperties = {
  animationName: {
    '0%': { opacity: 0, transform: [{ scale: 2.4 }, { rotate: '-25deg' }] },
    '60%': { opacity: 1, transform: [{ scale: 0.88 }, { rotate: '0deg' }] },
    '100%': { opacity: 1, transform: [{ scale: 1 }, { rotate: '0deg' }] },
  },
  animationDuration: 420,
  // Waits for the screen transition.
  animationDelay: 300,
  animationFillMode: 'backwards',
  animationTimingFunction: 'ease-in',
};

/** Presses its child onto the parent once, when it mounts. */
export function StampAnimation({ children }: { children: ReactNode }) {
  const isMotionReduced = useReducedMotion();
  return (
    <Animated.View style={[StyleSheet.absoluteFill, !isMotionReduced && STAMP_ANIMATION]}>
      {children}
    </Animated.View>
  );
}

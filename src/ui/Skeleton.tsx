import type { ReactNode } from 'react';
import type { DimensionValue } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';

import { useColors } from './theme';

const PULSE = {
  animationName: { to: { opacity: 0.45 } },
  animationDuration: '900ms',
  animationDirection: 'alternate',
  animationIterationCount: 'infinite',
} as const;

type SkeletonProps = { height: number; width?: DimensionValue };

/** Holds the final size of content that is still loading. */
export function Skeleton({ height, width = '100%' }: SkeletonProps): ReactNode {
  const colors = useColors();
  const isMotionReduced = useReducedMotion();
  const shape = { width, height, borderRadius: Math.min(height / 2, 12), backgroundColor: colors.inset };
  return <Animated.View aria-hidden testID="skeleton" style={[shape, !isMotionReduced && PULSE]} />;
}

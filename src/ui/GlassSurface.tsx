import { GlassView, isLiquidGlassAvailable } from 'expo-glass-effect';
import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';

import { FLOATING_SHADOW, useColors } from './theme';

/** A surface that floats over content: glass where the system has it, a raised card elsewhere. */
export function GlassSurface({ style, ...props }: ViewProps): ReactNode {
  const colors = useColors();
  if (isLiquidGlassAvailable()) return <GlassView style={style} {...props} />;
  // A shadow alone does not show against a dark map, so the surface also has an outline.
  const boxShadow = `${FLOATING_SHADOW}, 0 0 0 1px ${colors.inset}`;
  return <View style={[{ backgroundColor: colors.card, boxShadow }, style]} {...props} />;
}

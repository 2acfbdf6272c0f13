import { GlassView, isLiquidGlassAvailable } from 'expo-glass-effect';
import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';

import { FLOATING_SHADOW, useColors } from './theme';

/** A surface that floats over content: glass where the system has it, a raised card elsewhere. */
export function GlassSurface({ style, ...props }: ViewProps): ReactNode {
  const colors = useColors();
  if (isLiquidGlassAvailable()) return <GlassView style={style} {...props} />;
  return <View style={[{ backgroundColor: colors.card, boxShadow: FLOATING_SHADOW }, style]} {...props} />;
}

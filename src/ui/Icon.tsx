import { SymbolView } from 'expo-symbols';
import type { ReactNode } from 'react';
import { Platform, useWindowDimensions, View } from 'react-native';

import type { IconSymbol } from './icons';
import { type ColorRole, useColors } from './theme';

type IconProps = { symbol: IconSymbol; size?: number; color?: ColorRole };

/** A decorative icon. The control or text beside it carries the accessible name. */
export function Icon({ symbol, size = 20, color = 'textSecondary' }: IconProps): ReactNode {
  const colors = useColors();
  const { fontScale } = useWindowDimensions();
  // Android draws the symbol as a font glyph, which the system text size would enlarge past its box.
  const glyphSize = Platform.OS === 'android' ? size / fontScale : size;
  return (
    <View aria-hidden>
      <SymbolView
        name={{ ...symbol, web: symbol.android }}
        size={glyphSize}
        style={{ width: size, height: size }}
        tintColor={colors[color]}
      />
    </View>
  );
}

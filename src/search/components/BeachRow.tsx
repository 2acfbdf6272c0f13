import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import { type Beach, formatBeachLocation } from '@/catalog/beaches';
import { Icon } from '@/ui/Icon';
import { icons } from '@/ui/icons';
import { Row } from '@/ui/Row';
import { Text } from '@/ui/Text';
import { spacing } from '@/ui/theme';
import { Touchable } from '@/ui/Touchable';

import { ShoreGlyph } from './ShoreGlyph';

type BeachRowProps = {
  beach: Beach;
  /** The alias or area that the query matched. */
  matchingTerm?: string;
  distanceText?: string;
};

export function BeachRow({ beach, matchingTerm, distanceText }: BeachRowProps): ReactNode {
  const locationText = formatBeachLocation(beach);

  function openBeach(): void {
    Keyboard.dismiss();
    router.navigate({ pathname: '/beaches/[beachId]', params: { beachId: beach.id } });
  }

  return (
    <Touchable
      aria-label={[beach.name, locationText, matchingTerm, distanceText].filter(Boolean).join(', ')}
      style={beachRowStyles.row}
      onPress={openBeach}
    >
      <ShoreGlyph shoreNormalDeg={beach.shoreNormalDeg} />
      <View style={beachRowStyles.text}>
        <Text variant="heading">{beach.name}</Text>
        <Row isSpread style={beachRowStyles.details}>
          <Text color="textSecondary" style={beachRowStyles.location}>
            {locationText}
          </Text>
          {distanceText && (
            <Text variant="label" color="textSecondary">
              {distanceText}
            </Text>
          )}
        </Row>
        {matchingTerm && (
          <Text variant="caption" color="textSecondary">
            {matchingTerm}
          </Text>
        )}
      </View>
      <Icon symbol={icons.chevronRight} size={18} />
    </Touchable>
  );
}

export const beachRowStyles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingVertical: spacing.md },
  text: { flex: 1, gap: 2 },
  details: { rowGap: 0 },
  location: { flexShrink: 1 },
});

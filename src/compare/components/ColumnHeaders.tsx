import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { type Beach, formatBeachLocation } from '@/catalog/beaches';
import { CARD_PADDING, COLUMN_GAP } from '@/compare/layout';
import { listHeaderWords } from '@/compare/names';
import { Text } from '@/ui/Text';
import { MIN_TARGET_SIZE, spacing } from '@/ui/theme';
import { Touchable } from '@/ui/Touchable';

/** The beaches' names above their columns, one word per line if `isNarrow`. Each opens its beach. */
export function ColumnHeaders({ beaches, isNarrow }: { beaches: Beach[]; isNarrow: boolean }): ReactNode {
  const wordGap = spacing.xs * useWindowDimensions().fontScale;
  return (
    <View style={styles.headers}>
      {beaches.map((beach) => (
        <Touchable
          key={beach.id}
          aria-label={`${beach.name}, ${beach.state}`}
          style={styles.header}
          onPress={() => router.push(`/beaches/${beach.id}`)}
        >
          <View style={!isNarrow && [styles.words, { columnGap: wordGap }]}>
            {listHeaderWords(beach.name).map((word, index) => (
              <Text
                key={index}
                variant={isNarrow ? 'captionStrong' : 'label'}
                numberOfLines={1}
                adjustsFontSizeToFit
                minimumFontScale={0.75}
              >
                {word}
              </Text>
            ))}
          </View>
          <Text variant="caption" color="textSecondary" numberOfLines={1}>
            {isNarrow ? beach.state : formatBeachLocation(beach)}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  headers: {
    flexDirection: 'row',
    gap: COLUMN_GAP,
    paddingHorizontal: spacing.lg + CARD_PADDING,
    paddingVertical: spacing.xs,
  },
  header: { flex: 1, minHeight: MIN_TARGET_SIZE, justifyContent: 'flex-end' },
  words: { flexDirection: 'row', flexWrap: 'wrap' },
});

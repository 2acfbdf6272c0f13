import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '@/ui/Button';
import { playSelectionHaptic } from '@/ui/haptics';
import { Row } from '@/ui/Row';
import { spacing } from '@/ui/theme';
import type { Units } from '@/units/measurements';
import { VISIBILITY_UNITS } from '@/visibility/fields';

type DistanceSuggestionsProps = {
  lengthUnit: Units['lengthUnit'];
  visibilityText: string;
  onSelect: (visibilityText: string) => void;
};

/** Common distances, for reporting with one tap and no keyboard. */
export function DistanceSuggestions({
  lengthUnit,
  visibilityText,
  onSelect,
}: DistanceSuggestionsProps): ReactNode {
  const { symbol, suggestions } = VISIBILITY_UNITS[lengthUnit];
  return (
    <Row style={styles.row}>
      {suggestions.map(String).map((text) => (
        <Button
          key={text}
          label={`${text} ${symbol}`}
          size="small"
          variant={text === visibilityText ? 'primary' : 'raised'}
          style={styles.suggestion}
          onPress={() => {
            playSelectionHaptic();
            onSelect(text);
          }}
        />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { rowGap: spacing.sm },
  suggestion: { flexGrow: 1, paddingHorizontal: spacing.sm },
});

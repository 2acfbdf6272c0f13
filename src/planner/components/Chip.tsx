import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { playSelectionHaptic } from '@/ui/haptics';
import { Text } from '@/ui/Text';
import { MIN_TARGET_SIZE, radius, useColors } from '@/ui/theme';
import { Touchable } from '@/ui/Touchable';

type ChipProps = { label: string; isSelected: boolean; isDisabled?: boolean; onPress: () => void };

/** One option of a radio group. Chips grow to fill their row. */
export function Chip({ label, isSelected, isDisabled, onPress }: ChipProps): ReactNode {
  const colors = useColors();
  const idleBackground = isDisabled ? undefined : colors.card;
  const idleColor = isDisabled ? 'textSecondary' : 'text';
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      disabled={isDisabled}
      style={[
        styles.chip,
        { backgroundColor: isSelected ? colors.accent : idleBackground },
        isDisabled && { borderWidth: 1, borderColor: colors.noFit },
      ]}
      onPress={() => {
        playSelectionHaptic();
        onPress();
      }}
    >
      <Text variant="label" color={isSelected ? 'onAccent' : idleColor}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    minWidth: MIN_TARGET_SIZE,
    minHeight: MIN_TARGET_SIZE,
    paddingHorizontal: 7,
    borderRadius: radius.pill,
  },
});

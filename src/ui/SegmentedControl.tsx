import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { playSelectionHaptic } from './haptics';
import { Text } from './Text';
import { MIN_TARGET_SIZE, radius, spacing, useColors, useIsDarkScheme } from './theme';
import { Touchable } from './Touchable';

type SegmentedControlProps<Value extends string> = {
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
};

export function SegmentedControl<Value extends string>({
  label,
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>): ReactNode {
  const colors = useColors();
  const selectedBackground = useIsDarkScheme() ? colors.noFit : colors.card;
  return (
    <View role="radiogroup" aria-label={label} style={[styles.track, { backgroundColor: colors.inset }]}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            hitSlop={TRACK_PADDING}
            style={[styles.segment, isSelected && { backgroundColor: selectedBackground }]}
            onPress={() => {
              playSelectionHaptic();
              onChange(option.value);
            }}
          >
            <Text variant="label" color={isSelected ? 'text' : 'textSecondary'} style={styles.label}>
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const TRACK_PADDING = 3;

const styles = StyleSheet.create({
  track: { flexDirection: 'row', padding: TRACK_PADDING, borderRadius: radius.pill },
  segment: {
    flexGrow: 1,
    flexShrink: 1,
    justifyContent: 'center',
    minWidth: 56,
    minHeight: MIN_TARGET_SIZE - 2 * TRACK_PADDING,
    paddingHorizontal: spacing.md,
    borderRadius: radius.pill,
  },
  label: { textAlign: 'center' },
});

import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { applyPreset, findMatchingPreset, PRESETS, restoreCustomLimits } from '@/planner/presets';
import { useUserData } from '@/preferences/store';
import { playSelectionHaptic } from '@/ui/haptics';
import { Row } from '@/ui/Row';
import { Text } from '@/ui/Text';
import { MIN_TARGET_SIZE, radius, spacing, useColors } from '@/ui/theme';
import { Touchable } from '@/ui/Touchable';

type PresetChipProps = { label: string; isSelected: boolean; isDisabled?: boolean; onPress: () => void };

function PresetChip({ label, isSelected, isDisabled, onPress }: PresetChipProps): ReactNode {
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

export function PresetPicker(): ReactNode {
  const { limits, customLimits } = useUserData();
  const activePreset = findMatchingPreset(limits);
  return (
    <Row role="radiogroup" aria-label="Starting points" style={styles.chips}>
      {PRESETS.map((preset) => (
        <PresetChip
          key={preset.name}
          label={preset.name}
          isSelected={preset === activePreset}
          onPress={() => applyPreset(preset)}
        />
      ))}
      <PresetChip
        label="Custom"
        isSelected={!activePreset}
        isDisabled={activePreset !== undefined && customLimits === null}
        onPress={restoreCustomLimits}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  chips: { columnGap: 6, rowGap: 6 },
  chip: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: MIN_TARGET_SIZE,
    paddingHorizontal: spacing.sm,
    borderRadius: radius.pill,
  },
});

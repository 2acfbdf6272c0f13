import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { applyPreset, findMatchingPreset, PRESETS, restoreCustomLimits } from '@/planner/presets';
import { useUserData } from '@/preferences/store';
import { Row } from '@/ui/Row';

import { Chip } from './Chip';

export function PresetPicker(): ReactNode {
  const { limits, customLimits } = useUserData();
  const activePreset = findMatchingPreset(limits);
  return (
    <Row role="radiogroup" aria-label="Starting points" style={styles.chips}>
      {PRESETS.map((preset) => (
        <Chip
          key={preset.name}
          label={preset.name}
          isSelected={preset === activePreset}
          onPress={() => applyPreset(preset)}
        />
      ))}
      <Chip
        label="Custom"
        isSelected={!activePreset}
        isDisabled={activePreset !== undefined && customLimits === null}
        onPress={restoreCustomLimits}
      />
    </Row>
  );
}

const styles = StyleSheet.create({ chips: { columnGap: 6, rowGap: 6 } });

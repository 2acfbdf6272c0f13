import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { updateLimits } from '@/preferences/actions';
import { useUserData } from '@/preferences/store';
import { Card } from '@/ui/Card';
import { Divider } from '@/ui/Divider';
import { Text } from '@/ui/Text';
import { spacing } from '@/ui/theme';
import { Toggle } from '@/ui/Toggle';

import { LimitSlider } from './LimitSlider';
import { PresetPicker } from './PresetPicker';

type DirectionToggleProps = { label: string; hint: string; limitKey: 'avoidOnshore' | 'avoidOffshore' };

function DirectionToggle({ label, hint, limitKey }: DirectionToggleProps): ReactNode {
  const isEnabled = useUserData().limits[limitKey];
  return (
    <>
      <Divider />
      <View style={styles.toggleRow}>
        <View style={styles.toggleText}>
          <Text>{label}</Text>
          <Text variant="caption" color="textSecondary">
            {hint}
          </Text>
        </View>
        <Toggle label={label} value={isEnabled} onChange={(value) => updateLimits({ [limitKey]: value })} />
      </View>
    </>
  );
}

export function LimitsEditor(): ReactNode {
  return (
    <View style={styles.editor}>
      <PresetPicker />
      <Card style={styles.card}>
        <LimitSlider label="Max wave height" limitKey="maxWaveFt" />
        <LimitSlider label="Max wind" limitKey="maxWindMph" />
        <LimitSlider label="Max gust" limitKey="maxGustMph" />
        <DirectionToggle
          label="Avoid onshore wind"
          hint="It makes the water choppy."
          limitKey="avoidOnshore"
        />
        <DirectionToggle
          label="Avoid offshore wind"
          hint="It carries paddlers out to sea."
          limitKey="avoidOffshore"
        />
      </Card>
      <Text variant="caption" color="textSecondary" style={styles.note}>
        Presets are only starting points. Your limits apply to every beach, and morning alerts use them too.
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  editor: { gap: spacing.md },
  card: { gap: 0, paddingBottom: spacing.xs },
  toggleRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingVertical: spacing.md },
  toggleText: { flex: 1 },
  note: { paddingHorizontal: spacing.xs },
});

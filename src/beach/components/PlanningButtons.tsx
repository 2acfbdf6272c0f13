import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button } from '@/ui/Button';
import { icons } from '@/ui/icons';
import { FLOATING_SHADOW, spacing } from '@/ui/theme';

/** The room that scrolling content leaves for the buttons, above the safe area. */
export const PLANNING_BUTTONS_CLEARANCE = 96;

/** Plan and Forecast, floating over the bottom of the Beach screen. */
export function PlanningButtons({ beachId }: { beachId: string }): ReactNode {
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.bar, { bottom: Math.max(insets.bottom, spacing.sm) + spacing.sm }]}>
      <Button
        label="Plan"
        icon={icons.clock}
        style={styles.button}
        onPress={() => router.push(`/beaches/${beachId}/plan`)}
      />
      <Button
        label="Forecast"
        icon={icons.calendar}
        variant="secondary"
        style={styles.button}
        onPress={() => router.push(`/beaches/${beachId}/forecast`)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { position: 'absolute', left: spacing.lg, right: spacing.lg, flexDirection: 'row', gap: spacing.md },
  button: { flexGrow: 1, flexShrink: 1, minWidth: '35%', boxShadow: FLOATING_SHADOW },
});

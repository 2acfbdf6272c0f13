import { router } from 'expo-router';
import { type ReactNode, useId } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';

import { Button } from '@/ui/Button';
import { icons } from '@/ui/icons';
import { FLOATING_SHADOW, spacing, useColors } from '@/ui/theme';

/** The room that scrolling content leaves for the buttons, above the safe area. */
export const PLANNING_BUTTONS_CLEARANCE = 96;

/** Plan and Forecast, floating over the bottom of the Beach screen. */
export function PlanningButtons({ beachId }: { beachId: string }): ReactNode {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const fadeId = useId();
  return (
    <View style={[styles.bar, { paddingBottom: Math.max(insets.bottom, spacing.sm) + spacing.sm }]}>
      <View aria-hidden style={[StyleSheet.absoluteFill, styles.fade]}>
        <Svg width="100%" height="100%">
          <Defs>
            <LinearGradient id={fadeId} x1="0" y1="0" x2="0" y2="1">
              <Stop offset="0" stopColor={colors.background} stopOpacity={0} />
              <Stop offset="0.45" stopColor={colors.background} />
            </LinearGradient>
          </Defs>
          <Rect width="100%" height="100%" fill={`url(#${fadeId})`} />
        </Svg>
      </View>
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
  bar: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    flexDirection: 'row',
    gap: spacing.md,
    padding: spacing.lg,
    pointerEvents: 'box-none',
  },
  fade: { pointerEvents: 'none' },
  button: { flexGrow: 1, flexShrink: 1, minWidth: '35%', boxShadow: FLOATING_SHADOW },
});

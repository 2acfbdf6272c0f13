import Slider from '@react-native-community/slider';
import { type ReactNode, useEffect } from 'react';
import { Platform, StyleSheet, useWindowDimensions, View } from 'react-native';

import { clearLimitDraft, setLimitDraft, useLiveLimits } from '@/planner/limitDraft';
import { findNearestStopIndex, getLimitStops, type NumericLimitKey } from '@/planner/limitScales';
import { formatLimit } from '@/planner/limitText';
import { updateLimits } from '@/preferences/actions';
import { useUserData } from '@/preferences/store';
import { playSelectionHaptic } from '@/ui/haptics';
import { Text } from '@/ui/Text';
import { MIN_TARGET_SIZE, spacing, useColors } from '@/ui/theme';

import { Adjustable } from './Adjustable';

/** Holds "129 km/h". A fixed width keeps large text from rewrapping, and moving the slider, during a drag. */
const VALUE_WIDTH = 72;
const MAX_TEXT_SCALE = 2;

type LimitSliderProps = { label: string; limitKey: NumericLimitKey };

export function LimitSlider({ label, limitKey }: LimitSliderProps): ReactNode {
  const colors = useColors();
  const { limits, units } = useUserData();
  const valueWidth = VALUE_WIDTH * Math.min(useWindowDimensions().fontScale, MAX_TEXT_SCALE);
  const stops = getLimitStops(limitKey, units);
  const storedIndex = findNearestStopIndex(stops, limits[limitKey]);
  const valueText = formatLimit(limitKey, useLiveLimits()[limitKey], units);

  // The screen can close in the middle of a drag.
  useEffect(() => clearLimitDraft, []);

  // A stored limit can lie between two stops, and keeps its value until the thumb leaves its position.
  function getLimitsAt(index: number): Partial<Record<NumericLimitKey, number>> {
    return index === storedIndex ? {} : { [limitKey]: stops[index] };
  }

  function previewStop(index: number): void {
    playSelectionHaptic();
    setLimitDraft(getLimitsAt(index));
  }

  function commitStop(index: number): void {
    if (index !== storedIndex) updateLimits(getLimitsAt(index));
    clearLimitDraft();
  }

  return (
    <Adjustable
      label={label}
      valueText={valueText}
      index={storedIndex}
      stepCount={stops.length}
      onChange={commitStop}
    >
      <View style={styles.header}>
        <Text style={styles.label}>{label}</Text>
        <Text variant="label" style={[styles.value, { minWidth: valueWidth }]}>
          {valueText}
        </Text>
      </View>
      <Slider
        testID={`${limitKey}-slider`}
        style={styles.slider}
        value={storedIndex}
        maximumValue={stops.length - 1}
        step={1}
        tapToSeek
        minimumTrackTintColor={colors.fit}
        maximumTrackTintColor={colors.noFit}
        thumbTintColor={Platform.OS === 'ios' ? undefined : colors.fit}
        onValueChange={previewStop}
        onSlidingComplete={commitStop}
      />
    </Adjustable>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'flex-end' },
  label: { flex: 1 },
  value: { textAlign: 'right' },
  slider: { height: MIN_TARGET_SIZE, marginTop: -spacing.xs },
});

import Slider from '@react-native-community/slider';
import { type ReactNode, useEffect } from 'react';
import { Platform, StyleSheet } from 'react-native';

import { clearLimitDraft, setLimitDraft, useLiveLimits } from '@/planner/limitDraft';
import { findNearestStopIndex, getLimitStops, type NumericLimitKey } from '@/planner/limitScales';
import { formatLimit } from '@/planner/limitText';
import { updateLimits } from '@/preferences/actions';
import { useUserData } from '@/preferences/store';
import { playSelectionHaptic } from '@/ui/haptics';
import { Row } from '@/ui/Row';
import { Text } from '@/ui/Text';
import { MIN_TARGET_SIZE, spacing, useColors } from '@/ui/theme';

import { Adjustable } from './Adjustable';

type LimitSliderProps = { label: string; limitKey: NumericLimitKey };

export function LimitSlider({ label, limitKey }: LimitSliderProps): ReactNode {
  const colors = useColors();
  const { limits, units } = useUserData();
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
      <Row isSpread>
        <Text>{label}</Text>
        <Text variant="label">{valueText}</Text>
      </Row>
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

const styles = StyleSheet.create({ slider: { height: MIN_TARGET_SIZE, marginTop: -spacing.xs } });

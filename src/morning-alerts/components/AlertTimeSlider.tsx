import Slider from '@react-native-community/slider';
import { type ReactNode, useState } from 'react';
import { Platform, StyleSheet, View } from 'react-native';

import {
  ALERT_TIME_COUNT,
  findAlertTimeIndex,
  formatAlertTime,
  formatPhoneAlertTime,
  getAlertTimeAt,
} from '@/morning-alerts/alertTimes';
import { Adjustable } from '@/planner/components/Adjustable';
import { useNow } from '@/time/clock';
import { playSelectionHaptic } from '@/ui/haptics';
import { Row } from '@/ui/Row';
import { Text } from '@/ui/Text';
import { MIN_TARGET_SIZE, spacing, useColors } from '@/ui/theme';

const LABEL = 'Alert time';
const AXIS_LABELS = ['5 AM', '6 AM', '7 AM', '8 AM', '9 AM'];

type AlertTimeSliderProps = { value: string; timeZone: string; onChange: (alertLocalTime: string) => void };

/** A slider, since the system's time pickers cannot be limited to a range on Android. */
export function AlertTimeSlider({ value, timeZone, onChange }: AlertTimeSliderProps): ReactNode {
  const colors = useColors();
  const [draftTime, setDraftTime] = useState<string | null>(null);
  const storedIndex = findAlertTimeIndex(value);
  const now = useNow();
  const valueText = formatAlertTime(draftTime ?? value, timeZone, now);
  const phoneTimeText = formatPhoneAlertTime(draftTime ?? value, timeZone, now);

  function previewIndex(index: number): void {
    playSelectionHaptic();
    setDraftTime(index === storedIndex ? null : getAlertTimeAt(index));
  }

  function commitIndex(index: number): void {
    if (index !== storedIndex) onChange(getAlertTimeAt(index));
    setDraftTime(null);
  }

  return (
    <View style={styles.container}>
      <Adjustable
        label={LABEL}
        valueText={valueText}
        index={storedIndex}
        stepCount={ALERT_TIME_COUNT}
        onChange={commitIndex}
      >
        <Text color="textSecondary">{LABEL}</Text>
        <Text variant="value">{valueText}</Text>
        {phoneTimeText && <Text color="textSecondary">{phoneTimeText} on this phone’s clock</Text>}
        <Slider
          style={styles.slider}
          value={storedIndex}
          maximumValue={ALERT_TIME_COUNT - 1}
          step={1}
          tapToSeek
          minimumTrackTintColor={colors.fit}
          maximumTrackTintColor={colors.noFit}
          thumbTintColor={Platform.OS === 'ios' ? undefined : colors.fit}
          onValueChange={previewIndex}
          onSlidingComplete={commitIndex}
        />
        <Row isSpread>
          {AXIS_LABELS.map((label) => (
            <Text key={label} variant="caption" color="textSecondary" maxFontSizeMultiplier={1.3}>
              {label}
            </Text>
          ))}
        </Row>
      </Adjustable>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { paddingVertical: spacing.md },
  slider: { height: MIN_TARGET_SIZE, marginBottom: -spacing.xs },
});

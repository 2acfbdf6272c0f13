import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ValueRange } from '@/planner/valueRange';
import { MeasuredValue } from '@/readings/MeasuredValue';
import { Icon } from '@/ui/Icon';
import type { IconSymbol } from '@/ui/icons';
import { radius, useColors } from '@/ui/theme';
import type { Measurement } from '@/units/measurements';

const TRACK_HEIGHT = 5;

type RangeMeterProps = {
  icon: IconSymbol;
  measurement: Measurement | null;
  range: ValueRange | null;
  /** The value at the track's right end: the week's highest, so that days compare. */
  scaleMaximum: number;
};

export function RangeMeter({ icon, measurement, range, scaleMaximum }: RangeMeterProps): ReactNode {
  const colors = useColors();
  return (
    <View style={styles.meter}>
      <View style={styles.value}>
        <Icon symbol={icon} size={18} />
        <MeasuredValue measurement={measurement} size="heading" />
      </View>
      <View style={[styles.track, { backgroundColor: colors.inset }]}>
        {range && (
          <>
            <View style={{ flexGrow: range.min / scaleMaximum }} />
            <View
              style={[
                styles.span,
                { flexGrow: (range.max - range.min) / scaleMaximum, backgroundColor: colors.fit },
              ]}
            />
            <View style={{ flexGrow: 1 - range.max / scaleMaximum }} />
          </>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  meter: { flexGrow: 1, minWidth: '46%', gap: 6 },
  value: { flexDirection: 'row', alignItems: 'center', gap: 6, minHeight: 22 },
  track: { flexDirection: 'row', height: TRACK_HEIGHT, borderRadius: radius.pill },
  span: { width: TRACK_HEIGHT, borderRadius: radius.pill },
});

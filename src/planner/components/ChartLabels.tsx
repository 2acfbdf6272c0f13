import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { areAllUnknown } from '@/planner/explanations';
import { useLiveLimits } from '@/planner/limitDraft';
import { formatLimit } from '@/planner/limitText';
import { rateHours, type TimelineHour } from '@/planner/timeline';
import { useUnits } from '@/preferences/store';
import { Text } from '@/ui/Text';

import { BAR_WIDTH, CHART_PADDING, MAX_CHART_TEXT_SCALE, PLOT_HEIGHT, ROW_GAP } from './chartLayout';

const ROWS = [
  { title: 'Waves', limitKey: 'maxWaveFt' },
  { title: 'Wind', limitKey: 'maxWindMph' },
  { title: 'Gusts', limitKey: 'maxGustMph' },
] as const;

/** Holds "129 km/h", so that the chart stays in position while a limit changes. */
export const LABEL_COLUMN_WIDTH = 60;

const TEXT_PROPS = {
  numberOfLines: 1,
  adjustsFontSizeToFit: true,
  maxFontSizeMultiplier: MAX_CHART_TEXT_SCALE,
};

/** Each row's name and limit, and the number of hours that fit. They stay in view while the hours scroll. */
export function ChartLabels({ timeline }: { timeline: readonly TimelineHour[] }): ReactNode {
  const units = useUnits();
  const limits = useLiveLimits();
  const hours = rateHours(timeline, limits);
  const fitCount = hours.filter(({ fit }) => fit === 'fit').length;
  return (
    <View style={styles.column}>
      {ROWS.map(({ title, limitKey }) => (
        <View key={limitKey} style={styles.plotLabel}>
          <Text variant="caption" color="textSecondary" {...TEXT_PROPS}>
            {title}
          </Text>
          <Text variant="captionStrong" {...TEXT_PROPS}>
            {formatLimit(limitKey, limits[limitKey], units)}
          </Text>
        </View>
      ))}
      <View style={styles.stripLabel}>
        <Text variant="captionStrong" color={fitCount > 0 ? 'accent' : 'textSecondary'} {...TEXT_PROPS}>
          {areAllUnknown(hours) ? 'Fit' : `${fitCount} h fit`}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  column: { width: LABEL_COLUMN_WIDTH, gap: ROW_GAP, paddingTop: CHART_PADDING },
  plotLabel: { height: PLOT_HEIGHT, justifyContent: 'flex-end' },
  stripLabel: { minHeight: BAR_WIDTH, justifyContent: 'center' },
});

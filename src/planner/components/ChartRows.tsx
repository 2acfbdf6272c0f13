import type { ReactNode } from 'react';
import { Animated, StyleSheet, View } from 'react-native';

import type { LimitName } from '@/planner/fit';
import { useLiveLimits } from '@/planner/limitDraft';
import { formatDirectionLimit, formatLimit, formatSpeed } from '@/planner/limitText';
import { type RatedHour, rateHours, type TimelineHour } from '@/planner/timeline';
import { formatFitCount } from '@/planner/windowText';
import { useUnits } from '@/preferences/store';
import { Text } from '@/ui/Text';
import { spacing, useColors } from '@/ui/theme';

import { BAR_WIDTH, COLUMN_WIDTH, MAX_CHART_TEXT_SCALE } from './chartLayout';
import { FitStrip } from './FitStrip';
import { type Bar, LimitBars } from './LimitBars';

const OUTLINE_OFFSET = 3;

type ChartPosition = { selectedIndex: number; scrollX: Animated.Value };
type ChartRowProps = ChartPosition & { label: string; children: ReactNode };

/** A row that outlines the selected hour, and whose label stays in view while the hours scroll. */
function ChartRow({ label, selectedIndex, scrollX, children }: ChartRowProps): ReactNode {
  const colors = useColors();
  const outline = { left: selectedIndex * COLUMN_WIDTH - OUTLINE_OFFSET, borderColor: colors.text };
  return (
    <View style={styles.row}>
      <Animated.View style={[styles.label, { transform: [{ translateX: scrollX }] }]}>
        <Text
          variant="caption"
          color="textSecondary"
          numberOfLines={1}
          maxFontSizeMultiplier={MAX_CHART_TEXT_SCALE}
        >
          {label}
        </Text>
      </Animated.View>
      <View>
        {children}
        <View style={[styles.outline, outline]} />
      </View>
    </View>
  );
}

function listBars(
  hours: RatedHour[],
  valueKey: 'waveHeightFt' | 'windMph' | 'gustMph',
  limitNames: LimitName[],
): Bar[] {
  return hours.map((hour) => ({
    value: hour[valueKey],
    isExcluded: hour.exceededLimits.some((name) => limitNames.includes(name)),
  }));
}

type ChartRowsProps = ChartPosition & { timeline: readonly TimelineHour[] };

/** The part of the chart that follows a slider while it is dragged. Its height never changes. */
export function ChartRows({ timeline, ...position }: ChartRowsProps): ReactNode {
  const units = useUnits();
  const limits = useLiveLimits();
  const hours = rateHours(timeline, limits);
  const windLimit = [formatSpeed(limits.maxWindMph, units), formatDirectionLimit(limits)]
    .filter(Boolean)
    .join(', ');
  return (
    <>
      <ChartRow
        label={`Offshore waves up to ${formatLimit('maxWaveFt', limits.maxWaveFt, units)}`}
        {...position}
      >
        <LimitBars bars={listBars(hours, 'waveHeightFt', ['wave'])} limit={limits.maxWaveFt} />
      </ChartRow>
      <ChartRow label={`Wind up to ${windLimit}`} {...position}>
        <LimitBars
          bars={listBars(hours, 'windMph', ['wind', 'onshore', 'offshore'])}
          limit={limits.maxWindMph}
        />
      </ChartRow>
      <ChartRow label={`Gusts up to ${formatSpeed(limits.maxGustMph, units)}`} {...position}>
        <LimitBars bars={listBars(hours, 'gustMph', ['gust'])} limit={limits.maxGustMph} />
      </ChartRow>
      <ChartRow label={formatFitCount(hours)} {...position}>
        <FitStrip hours={hours} size="large" />
      </ChartRow>
    </>
  );
}

const styles = StyleSheet.create({
  row: { gap: spacing.xs, paddingTop: 6 },
  outline: {
    position: 'absolute',
    top: -OUTLINE_OFFSET,
    bottom: -OUTLINE_OFFSET,
    width: BAR_WIDTH + 2 * OUTLINE_OFFSET,
    borderWidth: 1.5,
    borderRadius: 8,
  },
  label: { alignSelf: 'flex-start' },
});

import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Beach } from '@/catalog/beaches';
import { getNextAlertTime } from '@/morning-alerts/alertTimes';
import { type AlertPreview, buildAlertPreview } from '@/morning-alerts/preview';
import { FIT_STRIP_SIZES, FitStrip } from '@/planner/components/FitStrip';
import { ForecastFooter } from '@/planner/components/ForecastFooter';
import { WindowWarnings } from '@/planner/components/WindowWarnings';
import type { RatedHour } from '@/planner/timeline';
import { formatFitCount, formatHourRange, formatWindowPeaks } from '@/planner/windowText';
import { useUserData } from '@/preferences/store';
import { InlineFailure } from '@/readings/LoadFailure';
import { useSummary } from '@/summaries/hooks/useSummaries';
import { useNow } from '@/time/clock';
import { formatClockLabel, formatDayName } from '@/time/localTime';
import { Card, CardHeader } from '@/ui/Card';
import { icons } from '@/ui/icons';
import { ListSection } from '@/ui/ListSection';
import { Skeleton } from '@/ui/Skeleton';
import { Text } from '@/ui/Text';
import { spacing } from '@/ui/theme';

import { LimitsRow } from './LimitsRow';

const HOURS_PER_AXIS_LABEL = 3;
const STRIP_WITH_AXIS_HEIGHT = FIT_STRIP_SIZES.large.height + 26;

const VERDICT_TEXTS = {
  noWindow: { title: 'No window', message: 'If the forecast holds, there’s no alert.' },
  unknown: { title: 'Not known yet', message: 'The forecast is missing some of these hours.' },
  stale: { title: 'Forecast is stale', message: 'A stale forecast never sets off an alert.' },
};

function Verdict({ preview, timeZone }: { preview: AlertPreview; timeZone: string }): ReactNode {
  const { limits, units } = useUserData();
  if (preview.verdict !== 'window') {
    const { title, message } = VERDICT_TEXTS[preview.verdict];
    return (
      <View>
        <Text variant="subtitle" color={preview.verdict === 'stale' ? 'notice' : 'text'}>
          {title}
        </Text>
        <Text>{message}</Text>
      </View>
    );
  }
  const { wave, wind } = formatWindowPeaks(preview.window, { limits, units });
  return (
    <View>
      <Text variant="subtitle" color="accent">
        Fits {formatHourRange(preview.window, timeZone)}
      </Text>
      <Text>
        Waves up to {wave}, wind {wind}
      </Text>
    </View>
  );
}

function LabeledStrip({ hours, timeZone }: { hours: RatedHour[]; timeZone: string }): ReactNode {
  const labeledHours = hours.filter((_hour, index) => index % HOURS_PER_AXIS_LABEL === 0);
  return (
    <View accessible role="img" aria-label={formatFitCount(hours)} style={styles.strip}>
      <FitStrip hours={hours} size="large" />
      <View style={styles.axis}>
        {labeledHours.map(({ start }) => (
          <Text
            key={start}
            variant="caption"
            color="textSecondary"
            maxFontSizeMultiplier={1.3}
            style={styles.axisLabel}
          >
            {formatClockLabel(start, timeZone)}
          </Text>
        ))}
      </View>
    </View>
  );
}

/** Whether the next morning would bring an alert, by the current forecast. */
export function PreviewCard({ beach, alertLocalTime }: { beach: Beach; alertLocalTime: string }): ReactNode {
  const now = useNow();
  const { limits } = useUserData();
  const query = useSummary(beach.id);
  const { summary } = query;
  const alertTime = getNextAlertTime(alertLocalTime, beach.timeZone, now);
  const preview = summary && buildAlertPreview({ beach, summary, limits, alertTime, now });
  const hasFailed = preview
    ? preview.namedSeries.some(({ series }) => series.status === 'failed')
    : !query.isLoading;
  return (
    <>
      <Card>
        <CardHeader icon={icons.sun} title={`${formatDayName(alertTime, now, beach.timeZone)}’s forecast`} />
        {preview && <Verdict preview={preview} timeZone={beach.timeZone} />}
        {preview?.verdict === 'window' && (
          <WindowWarnings window={preview.window} notices={summary?.notices} />
        )}
        {preview && preview.verdict !== 'stale' && (
          <LabeledStrip hours={preview.hours} timeZone={beach.timeZone} />
        )}
        {!preview && query.isLoading && (
          <>
            <Skeleton height={48} width="70%" />
            <Skeleton height={STRIP_WITH_AXIS_HEIGHT} />
          </>
        )}
        {hasFailed && <InlineFailure subject="the forecast" query={query} />}
      </Card>
      <ListSection>
        <LimitsRow />
      </ListSection>
      {preview && <ForecastFooter namedSeries={preview.namedSeries} />}
    </>
  );
}

const styles = StyleSheet.create({
  strip: { gap: spacing.xs, marginTop: spacing.xs },
  axis: { flexDirection: 'row', gap: FIT_STRIP_SIZES.large.gap },
  axisLabel: { flex: 1 },
});

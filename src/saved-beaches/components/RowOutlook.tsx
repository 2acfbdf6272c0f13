import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Beach } from '@/catalog/beaches';
import { OUTLOOK_HOUR_COUNT } from '@/compare/outlook';
import { getActiveNotices } from '@/notices/activeNotices';
import { getNoticeTone } from '@/notices/presentation';
import { FIT_STRIP_SIZES, FitStrip } from '@/planner/components/FitStrip';
import { WarningLine } from '@/planner/components/WarningLine';
import { useRatedHours } from '@/planner/hooks/useRatedHours';
import { findNextWindow } from '@/planner/windows';
import { describeMissingWindow, describeWindow, listRowWarnings } from '@/saved-beaches/rowText';
import type { BeachSummary } from '@/summaries/summary';
import { useNow } from '@/time/clock';
import { Badge } from '@/ui/Badge';
import { icons } from '@/ui/icons';
import { Row } from '@/ui/Row';
import { Skeleton } from '@/ui/Skeleton';
import { Text } from '@/ui/Text';
import { spacing } from '@/ui/theme';

const STRIP_HOUR_COUNT = 24;

type RowOutlookProps = { beach: Beach; summary: BeachSummary; isFetching: boolean };

/** The next 24 hours as a strip, the next window, and the official notices. */
export function RowOutlook({ beach, summary, isFetching }: RowOutlookProps): ReactNode {
  const now = useNow();
  const hours = useRatedHours(summary.hours, beach, OUTLOOK_HOUR_COUNT);
  const window = findNextWindow(hours);
  const { alerts } = getActiveNotices(summary.notices, now);
  return (
    <View style={styles.outlook}>
      <FitStrip hours={hours.slice(0, STRIP_HOUR_COUNT)} />
      <View style={styles.text}>
        <Row isSpread style={styles.windowLine}>
          {window ? (
            <Text variant="label" color="accent">
              {describeWindow(window, now, beach.timeZone)}
            </Text>
          ) : (
            <Text color="textSecondary">{describeMissingWindow(hours)}</Text>
          )}
          {alerts[0] && (
            <Badge
              icon={icons.warning}
              tone={getNoticeTone(alerts[0])}
              label={alerts.length === 1 ? '1 alert' : `${alerts.length} alerts`}
            />
          )}
        </Row>
        {listRowWarnings(window, summary.notices, now, isFetching).map((warning) => (
          <WarningLine key={warning.label} {...warning} />
        ))}
      </View>
    </View>
  );
}

export function RowOutlookSkeleton(): ReactNode {
  return (
    <View style={styles.outlook}>
      <Skeleton height={FIT_STRIP_SIZES.small.height} />
      <Row style={styles.windowLine}>
        <Skeleton height={14} width="50%" />
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  outlook: { gap: spacing.sm, marginTop: spacing.xs },
  text: { gap: 2 },
  windowLine: { minHeight: 24, alignContent: 'center' },
});

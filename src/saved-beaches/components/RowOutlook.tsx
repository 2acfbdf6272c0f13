import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Beach } from '@/catalog/beaches';
import { getActiveNotices } from '@/notices/activeNotices';
import { getNoticeTone } from '@/notices/presentation';
import { FIT_STRIP_SIZES, FitStrip } from '@/planner/components/FitStrip';
import { WarningLine } from '@/planner/components/WarningLine';
import { useRatedHours } from '@/planner/hooks/useRatedHours';
import { includesWarning } from '@/planner/warnings';
import { findNextWindow } from '@/planner/windows';
import { replaceSpacesInTimes } from '@/planner/words';
import { describeMissingWindow, describeWindow, listRowWarnings } from '@/saved-beaches/rowText';
import type { BeachSummary } from '@/summaries/summary';
import { useNow } from '@/time/clock';
import { Badge } from '@/ui/Badge';
import { icons } from '@/ui/icons';
import { Row } from '@/ui/Row';
import { Skeleton } from '@/ui/Skeleton';
import { Text } from '@/ui/Text';

const STRIP_HOUR_COUNT = 24;

type RowOutlookProps = { beach: Beach; summary: BeachSummary; isCheckingNotices: boolean };

/** The next 24 hours as a strip, and the next window with its warnings. A badge marks alerts at other times. */
export function RowOutlook({ beach, summary, isCheckingNotices }: RowOutlookProps): ReactNode {
  const now = useNow();
  const hours = useRatedHours(summary.hours, beach);
  const window = findNextWindow(hours);
  const warnings = listRowWarnings(window, summary.notices, now, isCheckingNotices);
  const { alerts } = getActiveNotices(summary.notices, now);
  const hasUnnamedAlert = alerts.some(({ event }) => !includesWarning(warnings, event));
  return (
    <View style={styles.outlook}>
      <FitStrip hours={hours.slice(0, STRIP_HOUR_COUNT)} />
      <View style={styles.text}>
        <Row isSpread style={styles.windowLine}>
          {window ? (
            <Text variant="label" color="accent">
              {replaceSpacesInTimes(describeWindow(window, now, beach.timeZone))}
            </Text>
          ) : (
            <Text color="textSecondary">{describeMissingWindow(hours)}</Text>
          )}
          {hasUnnamedAlert && alerts[0] && (
            <Badge
              icon={icons.warning}
              tone={getNoticeTone(alerts[0])}
              label={alerts.length === 1 ? '1 alert' : `${alerts.length} alerts`}
            />
          )}
        </Row>
        <WarningLine warnings={warnings} />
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
  outlook: { gap: 6, marginTop: 6 },
  text: { gap: 2 },
  windowLine: { minHeight: 24, alignContent: 'center' },
});

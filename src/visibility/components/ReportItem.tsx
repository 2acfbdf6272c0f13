import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useUnits } from '@/preferences/store';
import { MeasuredValue } from '@/readings/MeasuredValue';
import { Provenance } from '@/readings/Provenance';
import { formatClockTime } from '@/time/localTime';
import { preventLineBreaks } from '@/ui/preventLineBreaks';
import { Text } from '@/ui/Text';
import { spacing } from '@/ui/theme';
import { measureVisibility, type Report } from '@/visibility/reports';

import { ReportAction } from './ReportAction';

type ReportItemProps = { report: Report; timeZone: string; isLatest: boolean };

export function ReportItem({ report, timeZone, isLatest }: ReportItemProps): ReactNode {
  const units = useUnits();
  const author = report.isOwn ? `${report.firstName} (you)` : report.firstName;
  const clockTime = formatClockTime(Date.parse(report.createdAt), timeZone);
  const source = `${author} · ${preventLineBreaks(clockTime)}`;
  return (
    <View style={styles.item}>
      <View style={styles.valueRow}>
        <MeasuredValue
          measurement={measureVisibility(report.visibilityFt, units)}
          size={isLatest ? 'lead' : 'subtitle'}
        />
        <ReportAction report={report} />
      </View>
      {report.note && <Text>“{report.note.replace(/\s+/g, ' ')}”</Text>}
      <Provenance
        kind="observed"
        source={source}
        observedAt={report.createdAt}
        layout={isLatest ? 'card' : 'line'}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  item: { gap: spacing.xs },
  valueRow: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
});

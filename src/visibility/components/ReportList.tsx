import { Fragment, type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Divider } from '@/ui/Divider';
import { TextButton } from '@/ui/TextButton';
import { spacing } from '@/ui/theme';
import type { Report } from '@/visibility/reports';

import { ReportItem } from './ReportItem';

const COLLAPSED_REPORT_COUNT = 3;

export function ReportList({ reports, timeZone }: { reports: Report[]; timeZone: string }): ReactNode {
  const [isExpanded, setIsExpanded] = useState(false);
  const shownReports = isExpanded ? reports : reports.slice(0, COLLAPSED_REPORT_COUNT);
  return (
    <View style={styles.list}>
      {shownReports.map((report, index) => (
        <Fragment key={report.id}>
          {index > 0 && <Divider />}
          <ReportItem report={report} timeZone={timeZone} isLatest={index === 0} />
        </Fragment>
      ))}
      {reports.length > COLLAPSED_REPORT_COUNT && (
        <TextButton
          label={isExpanded ? 'Show fewer' : `Show all ${reports.length} reports`}
          aria-expanded={isExpanded}
          onPress={() => setIsExpanded(!isExpanded)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ list: { gap: spacing.md } });

import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { accountIcons } from '@/account/icons';
import { useIsOffline } from '@/api/connection';
import type { Beach } from '@/catalog/beaches';
import { InlineFailure } from '@/readings/LoadFailure';
import { Button } from '@/ui/Button';
import { Card, CardHeader } from '@/ui/Card';
import { Skeleton } from '@/ui/Skeleton';
import { Text } from '@/ui/Text';
import { spacing } from '@/ui/theme';
import { useReports } from '@/visibility/hooks/useReports';

import { ReportList } from './ReportList';

const TITLE = 'Underwater visibility';

function TodaysReports({ beach }: { beach: Beach }): ReactNode {
  const { reports, query } = useReports(beach.id);
  if (reports.length > 0) return <ReportList reports={reports} timeZone={beach.timeZone} />;
  // An empty cached list says nothing about today once a refresh has failed.
  if (query.isError) return <InlineFailure subject="today’s reports" query={query} />;
  if (query.isPending) {
    return (
      <>
        <Skeleton height={28} width={140} />
        <Skeleton height={20} width="80%" />
      </>
    );
  }
  return (
    <>
      <Text variant="subtitle" color="textSecondary">
        Unreported
      </Text>
      <Text color="textSecondary">No one has reported from the water today.</Text>
    </>
  );
}

export function VisibilityCard({ beach }: { beach: Beach }): ReactNode {
  const isOffline = useIsOffline();
  return (
    <Card role="group" aria-label={TITLE}>
      <CardHeader icon={accountIcons.visibility} title={TITLE} />
      <TodaysReports beach={beach} />
      <Button
        label="Report visibility"
        variant="secondary"
        size="small"
        disabled={isOffline}
        style={styles.button}
        onPress={() => router.push({ pathname: '/report-visibility', params: { beachId: beach.id } })}
      />
      {isOffline && (
        <Text variant="caption" color="textSecondary" style={styles.offlineNote}>
          You can report once you’re back online.
        </Text>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ button: { marginTop: spacing.xs }, offlineNote: { textAlign: 'center' } });

import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { DisplayState } from '@/notices/hooks/useDisplayStates';
import { COVERAGE_NOTE } from '@/notices/presentation';
import { useNow } from '@/time/clock';
import { formatAge } from '@/time/durations';
import { Banner } from '@/ui/Banner';
import { Card } from '@/ui/Card';
import { icons } from '@/ui/icons';
import { Row } from '@/ui/Row';
import { Text } from '@/ui/Text';
import { spacing } from '@/ui/theme';

import { type RetryableQuery, RetryButton } from './RetryButton';

type AlertStatusProps = {
  state: DisplayState;
  checkedAt: string | null | undefined;
  hasAlerts: boolean;
  query: RetryableQuery;
};

/** Says how far the list of alerts can be trusted. It adds nothing to a list that is current. */
export function AlertStatus({ state, checkedAt, hasAlerts, query }: AlertStatusProps): ReactNode {
  const now = useNow();
  const age = checkedAt && formatAge(Date.parse(checkedAt), now);

  if (state === 'current' || state === 'loading') {
    if (hasAlerts) return null;
    return (
      <Card style={styles.card}>
        <Row isSpread>
          <Text variant="label">{state === 'loading' ? 'Checking for alerts…' : 'No active alerts'}</Text>
          <Text variant="caption" color="textSecondary">
            {state === 'loading' ? 'NWS' : `NWS · ${age}`}
          </Text>
        </Row>
        <Text variant="caption" color="textSecondary">
          {COVERAGE_NOTE}
        </Text>
      </Card>
    );
  }

  const lastCheck = age && state !== 'partial' ? `Last checked ${age}. ` : '';
  return (
    <Banner
      icon={icons.warning}
      title={getFailureTitle(state, hasAlerts)}
      message={`${lastCheck}A warning may be in effect. Check flags and weather.gov.`}
      action={<RetryButton subject="alerts" query={query} />}
    />
  );
}

function getFailureTitle(state: DisplayState, hasAlerts: boolean): string {
  if (state === 'partial') return 'Couldn’t check all alerts';
  return hasAlerts ? 'Couldn’t check for newer alerts' : 'Couldn’t check for alerts';
}

const styles = StyleSheet.create({
  card: { gap: 2, paddingVertical: spacing.md },
});

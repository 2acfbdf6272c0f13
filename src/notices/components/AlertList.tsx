import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';

import { getNoticeTone } from '@/notices/presentation';
import type { AlertNotice } from '@/notices/types';
import { TONES } from '@/ui/Badge';
import { Card } from '@/ui/Card';
import { Text } from '@/ui/Text';
import { spacing } from '@/ui/theme';
import { Touchable } from '@/ui/Touchable';

import { AlertCard } from './AlertCard';
import { AlertHeader } from './AlertHeader';

const LEADING_ALERT_COUNT = 2;

/** A long list collapses after its most severe alerts, into one row that still names the others. */
export function AlertList({ alerts, timeZone }: { alerts: AlertNotice[]; timeZone: string }): ReactNode {
  const [isExpanded, setIsExpanded] = useState(false);
  const trailingAlerts = alerts.slice(LEADING_ALERT_COUNT);
  const isCollapsed = !isExpanded && trailingAlerts.length > 1;
  return (
    <>
      {(isCollapsed ? alerts.slice(0, LEADING_ALERT_COUNT) : alerts).map((alert) => (
        <AlertCard key={alert.id} alert={alert} timeZone={timeZone} />
      ))}
      {isCollapsed && <MoreAlertsRow alerts={trailingAlerts} onPress={() => setIsExpanded(true)} />}
    </>
  );
}

function MoreAlertsRow({ alerts, onPress }: { alerts: AlertNotice[]; onPress: () => void }): ReactNode {
  const hasSevereAlert = alerts.some((alert) => getNoticeTone(alert) === 'severe');
  const { background, foreground } = TONES[hasSevereAlert ? 'severe' : 'notice'];
  return (
    <Touchable aria-expanded={false} onPress={onPress}>
      <Card background={background} style={styles.card}>
        <AlertHeader title={`${alerts.length} more alerts`} color={foreground} isExpanded={false} />
        <Text>{alerts.map((alert) => alert.event).join(', ')}</Text>
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xs },
});

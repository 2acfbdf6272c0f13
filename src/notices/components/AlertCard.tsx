import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { condenseBulletin, formatAlertSource, getNoticeTone, unwrapBulletin } from '@/notices/presentation';
import type { AlertNotice } from '@/notices/types';
import { useNow } from '@/time/clock';
import { TONES } from '@/ui/Badge';
import { Card } from '@/ui/Card';
import { Text } from '@/ui/Text';
import { spacing } from '@/ui/theme';
import { Touchable } from '@/ui/Touchable';

import { AlertHeader } from './AlertHeader';

const PREVIEW_LINE_COUNT = 2;

export function AlertCard({ alert, timeZone }: { alert: AlertNotice; timeZone: string }): ReactNode {
  const now = useNow();
  const [isExpanded, setIsExpanded] = useState(false);
  const { background, foreground } = TONES[getNoticeTone(alert)];
  return (
    <Card testID="alert-card" background={background} style={styles.card}>
      <Touchable aria-expanded={isExpanded} style={styles.summary} onPress={() => setIsExpanded(!isExpanded)}>
        <AlertHeader title={alert.event} color={foreground} isExpanded={isExpanded} />
        {!isExpanded && (
          <Text numberOfLines={PREVIEW_LINE_COUNT}>“{condenseBulletin(alert.text || alert.headline)}”</Text>
        )}
        <Text variant="caption" color="textSecondary">
          {formatAlertSource(alert, now, timeZone)}
        </Text>
      </Touchable>
      {isExpanded && (
        <View style={styles.bulletin}>
          <Text variant="label">{alert.headline}</Text>
          {alert.text !== '' && <Text selectable>{unwrapBulletin(alert.text)}</Text>}
          {alert.area !== null && (
            <Text variant="caption" color="textSecondary">
              Area: {alert.area}
            </Text>
          )}
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0, gap: 0 },
  summary: { padding: spacing.lg, gap: spacing.xs },
  bulletin: { paddingHorizontal: spacing.lg, paddingBottom: spacing.lg, gap: spacing.md },
});

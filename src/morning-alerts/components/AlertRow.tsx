import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Beach } from '@/catalog/beaches';
import { formatAlertTime } from '@/morning-alerts/alertTimes';
import { useAlertSwitch } from '@/morning-alerts/hooks/useAlertSwitch';
import type { SavedBeach } from '@/preferences/model';
import { useNow } from '@/time/clock';
import { ListRow } from '@/ui/ListRow';
import { spacing, useColors } from '@/ui/theme';
import { Toggle } from '@/ui/Toggle';

type AlertRowProps = { beach: Beach; alert: SavedBeach; areAlertsUnavailable: boolean };

/** One saved beach in Settings. Its text opens the alert's sheet, and its switch works in place. */
export function AlertRow({ beach, alert, areAlertsUnavailable }: AlertRowProps): ReactNode {
  const colors = useColors();
  const switchAlert = useAlertSwitch();
  const time = formatAlertTime(alert.alertLocalTime, beach.timeZone, useNow());
  return (
    <View style={styles.row}>
      <View style={styles.link}>
        <ListRow
          title={beach.name}
          subtitle={alert.alertEnabled ? time : 'Off'}
          onPress={() => router.push(`/morning-alert/${beach.id}`)}
        />
      </View>
      <View style={[styles.separator, { backgroundColor: colors.inset }]} />
      <Toggle
        label={`Morning alert for ${beach.name}`}
        value={alert.alertEnabled}
        disabled={areAlertsUnavailable && !alert.alertEnabled}
        onChange={(alertEnabled) => switchAlert(beach.id, alertEnabled)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  link: { flex: 1 },
  separator: { width: 1, height: 32 },
});

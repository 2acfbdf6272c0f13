import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Beach } from '@/catalog/beaches';
import { getActiveNotices } from '@/notices/activeNotices';
import { useDisplayStates } from '@/notices/hooks/useDisplayStates';
import { useNotices } from '@/notices/hooks/useNotices';
import { useNow } from '@/time/clock';
import { spacing } from '@/ui/theme';

import { AlertList } from './AlertList';
import { AlertStatus } from './AlertStatus';
import { RiskTile } from './RiskTile';
import { UvTile } from './UvTile';

/** The official notices that head the Beach screen: alerts, then rip current risk and the UV index. */
export function NoticesSection({ beach }: { beach: Beach }): ReactNode {
  const now = useNow();
  const query = useNotices(beach.id);
  const states = useDisplayStates(query);
  const { alerts, risks } = getActiveNotices(query.data, now);
  const uv = query.data?.notices.find((notice) => notice.type === 'uv');
  return (
    <View testID="notices" style={styles.section}>
      <AlertList alerts={alerts} timeZone={beach.timeZone} />
      <AlertStatus
        state={states.alert}
        checkedAt={query.data?.checks.alert.checkedAt}
        hasAlerts={alerts.length > 0}
        query={query}
      />
      <View style={styles.tiles}>
        <RiskTile beach={beach} risk={risks[0]} state={states.ripCurrent} query={query} />
        <UvTile uv={uv} timeZone={beach.timeZone} state={states.uv} query={query} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.md },
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
});

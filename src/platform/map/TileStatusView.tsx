import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/ui/Button';
import { EmptyState } from '@/ui/EmptyState';
import { icons } from '@/ui/icons';
import { radius, spacing, useColors } from '@/ui/theme';

import type { TileStatus } from './tileStore';

type TileStatusViewProps = { status: TileStatus; onRetry: () => void };

/** Fills the map's area until its tiles are ready. */
export function TileStatusView({ status, onRetry }: TileStatusViewProps): ReactNode {
  const colors = useColors();
  const percent = status.kind === 'extracting' ? Math.round(status.progress * 100) : 0;
  return (
    <View style={styles.container}>
      {status.kind === 'extracting' && status.progress > 0 && (
        <EmptyState
          title="Preparing the map"
          message="It’s stored on your phone, so it opens faster next time."
        >
          <View
            accessible
            role="progressbar"
            aria-label="Preparing the map"
            aria-valuemin={0}
            aria-valuemax={100}
            aria-valuenow={percent}
            style={[styles.track, { backgroundColor: colors.noFit }]}
          >
            <View style={[styles.bar, { width: `${percent}%`, backgroundColor: colors.accent }]} />
          </View>
        </EmptyState>
      )}
      {status.kind === 'failed' && (
        <EmptyState
          icon={icons.warning}
          title="Couldn’t prepare the map"
          message="It needs about 80 MB of free storage. Free some up and try again."
        >
          <Button label="Retry" onPress={onRetry} />
        </EmptyState>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, paddingHorizontal: spacing.lg },
  track: { alignSelf: 'center', width: 200, height: 6, borderRadius: radius.pill, overflow: 'hidden' },
  bar: { flex: 1 },
});

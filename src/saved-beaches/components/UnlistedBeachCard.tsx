import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { createRowActionProps, getSavedBeachName } from '@/saved-beaches/listActions';
import { Card } from '@/ui/Card';
import { Text } from '@/ui/Text';

/** The row of a saved id that the installed catalog lacks. */
export function UnlistedBeachCard({ beachId }: { beachId: string }): ReactNode {
  return (
    <Card accessible style={styles.card} {...createRowActionProps(beachId)}>
      <Text variant="heading">{getSavedBeachName(beachId)}</Text>
      <Text color="textSecondary">
        This version of Seaward doesn’t list this beach. It stays saved; update the app to see it.
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: 2 } });

import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Row } from '@/ui/Row';
import { Text } from '@/ui/Text';
import { spacing } from '@/ui/theme';

export function SectionHeader({ title, action }: { title: string; action?: ReactNode }): ReactNode {
  return (
    <Row isSpread style={styles.header}>
      <Text role="heading" aria-live="polite" variant="heading">
        {title}
      </Text>
      {action}
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: spacing.xs, paddingVertical: spacing.sm },
});

import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Row } from './Row';
import { Text } from './Text';
import { MIN_TARGET_SIZE, spacing, useColors } from './theme';

type TabPageProps = { title: string; actions?: ReactNode; children: ReactNode };

/** The frame of a tab: a large title with its actions, above a Screen or a list. */
export function TabPage({ title, actions, children }: TabPageProps): ReactNode {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.page, { paddingTop: insets.top, backgroundColor: colors.background }]}>
      <Row isSpread style={styles.header}>
        <Text role="heading" variant="title">
          {title}
        </Text>
        <Row style={styles.actions}>{actions}</Row>
      </Row>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1 },
  header: { paddingHorizontal: spacing.lg, paddingTop: spacing.md, paddingBottom: spacing.xs },
  actions: { minHeight: MIN_TARGET_SIZE },
});

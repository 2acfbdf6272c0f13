import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/ui/Card';
import { Icon } from '@/ui/Icon';
import type { IconSymbol } from '@/ui/icons';
import { Row } from '@/ui/Row';
import { Text } from '@/ui/Text';
import { spacing } from '@/ui/theme';

type NoticeBoxProps = { icon: IconSymbol; title: string; message: string; children?: ReactNode };

/** A status message whose actions, `children`, go below it because their labels are long. */
export function NoticeBox({ icon, title, message, children }: NoticeBoxProps): ReactNode {
  return (
    <Card role="status" aria-live="polite" background="noticeBackground" style={styles.box}>
      <Icon symbol={icon} color="notice" />
      <View style={styles.text}>
        <Text variant="label" color="notice">
          {title}
        </Text>
        <Text>{message}</Text>
        {children && <Row style={styles.actions}>{children}</Row>}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  box: { flexDirection: 'row', gap: spacing.md },
  text: { flex: 1, gap: spacing.xs },
  actions: { columnGap: spacing.xl, rowGap: spacing.xl, marginTop: spacing.xs },
});

import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { WindowWarning } from '@/notices/windowWarnings';
import { Icon } from '@/ui/Icon';
import { icons } from '@/ui/icons';
import { Row } from '@/ui/Row';
import { Text } from '@/ui/Text';
import { spacing } from '@/ui/theme';

type WarningLineProps = {
  warnings: readonly WindowWarning[];
  /** Names what the warnings apply to: "Jones Beach". */
  subject?: string;
};

/** Each of `warnings` behind its own icon, in a row that wraps. Renders nothing if there are none. */
export function WarningLine({ warnings, subject }: WarningLineProps): ReactNode {
  if (warnings.length === 0) return null;
  return (
    <Row style={styles.line}>
      {warnings.map(({ label, tone }) => (
        <View key={label} style={styles.warning}>
          <Icon symbol={icons.warning} size={16} color={tone} />
          <Text variant="captionStrong" color={tone} style={styles.text}>
            {subject ? `${subject}: ${label}` : label}
          </Text>
        </View>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  line: { columnGap: spacing.md, rowGap: 2 },
  warning: { flexDirection: 'row', alignItems: 'center', gap: 6, maxWidth: '100%' },
  text: { flexShrink: 1 },
});

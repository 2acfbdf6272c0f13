import { Fragment, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { WindowWarning } from '@/notices/windowWarnings';
import { getHighestTone } from '@/planner/warnings';
import { Icon } from '@/ui/Icon';
import { icons } from '@/ui/icons';
import { Text } from '@/ui/Text';

type WarningLineProps = {
  warnings: readonly WindowWarning[];
  /** Names what the warnings apply to: "Jones Beach". */
  subject?: string;
};

/** `warnings` as one run of text behind one icon. Renders nothing if there are none. */
export function WarningLine({ warnings, subject }: WarningLineProps): ReactNode {
  if (warnings.length === 0) return null;
  const highestTone = getHighestTone(warnings);
  return (
    <View style={styles.line}>
      <Icon symbol={icons.warning} size={16} color={highestTone} />
      <Text variant="captionStrong" color={highestTone} style={styles.text}>
        {subject && `${subject}: `}
        {warnings.map(({ label, tone }, index) => (
          <Fragment key={label}>
            {index > 0 && '. '}
            <Text variant="captionStrong" color={tone}>
              {label}
            </Text>
          </Fragment>
        ))}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  text: { flex: 1 },
});

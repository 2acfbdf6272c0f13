import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { explainNoWindow } from '@/planner/explanations';
import type { WindowContext } from '@/planner/hooks/useWindowContext';
import { countKnownHours } from '@/planner/outlook';
import type { RatedHour } from '@/planner/timeline';
import { findNextWindow, isAfterDark } from '@/planner/windows';
import { formatNoWindow, formatWindow } from '@/planner/windowText';
import { replaceSpacesInTimes } from '@/planner/words';
import { useNow } from '@/time/clock';
import { getZoneSuffix } from '@/time/localTime';
import { icons } from '@/ui/icons';
import { Text } from '@/ui/Text';
import { spacing } from '@/ui/theme';

import { PlainIconButton } from './PlainIconButton';
import { WarningLine } from './WarningLine';

type NextWindowProps = { hours: RatedHour[]; timeZone: string; context: WindowContext };

/** The answer at the top of Plan: the next window with its warnings, or why there is none. */
export function NextWindow({ hours, timeZone, context }: NextWindowProps): ReactNode {
  const now = useNow();
  const window = findNextWindow(hours);
  if (!window) {
    return (
      <View testID="next-window" style={styles.summary}>
        <Text color="textSecondary">Next window</Text>
        <Text role="heading" variant="value">
          {formatNoWindow(countKnownHours(hours))}
        </Text>
        <Text color="textSecondary">{explainNoWindow(hours)}</Text>
      </View>
    );
  }
  const hasZoneSuffix = getZoneSuffix(now, timeZone) !== '';
  return (
    <View testID="next-window" style={styles.summary}>
      <View style={styles.header}>
        <Text color="textSecondary" style={styles.label}>
          {isAfterDark(window) ? 'Next window, after dark' : 'Next daylight window'}
        </Text>
        <PlainIconButton
          icon={icons.share}
          label="Share next window"
          onPress={() => context.shareWindow(window)}
        />
      </View>
      <Text role="heading" variant={hasZoneSuffix ? 'subtitle' : 'value'}>
        {replaceSpacesInTimes(formatWindow(window, now, timeZone))}
      </Text>
      <WarningLine warnings={context.listWarnings(window)} />
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { gap: 2 },
  // The button's full-size target extends into the card's padding.
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    marginVertical: -spacing.md,
    marginRight: -spacing.md,
  },
  label: { flex: 1, paddingVertical: spacing.md },
});

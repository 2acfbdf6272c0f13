import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { areAllUnknown, explainNoWindow } from '@/planner/explanations';
import type { WindowContext } from '@/planner/hooks/useWindowContext';
import type { RatedHour } from '@/planner/timeline';
import { findNextWindow, isAfterDark } from '@/planner/windows';
import { formatWindow } from '@/planner/windowText';
import { useNow } from '@/time/clock';
import { getZoneSuffix } from '@/time/localTime';
import { icons } from '@/ui/icons';
import { Text } from '@/ui/Text';
import { spacing } from '@/ui/theme';
import { UNKNOWN_TEXT } from '@/units/measurements';

import { PlainIconButton } from './PlainIconButton';
import { WindowWarnings } from './WindowWarnings';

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
          {areAllUnknown(hours) ? UNKNOWN_TEXT : `None in ${hours.length} hours`}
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
        {formatWindow(window, now, timeZone)}
      </Text>
      <WindowWarnings
        window={window}
        notices={context.notices}
        isCheckingNotices={context.isCheckingNotices}
      />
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

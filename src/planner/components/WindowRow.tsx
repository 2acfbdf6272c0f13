import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import type { WindowContext } from '@/planner/hooks/useWindowContext';
import { formatSpeed, formatWaveAgainstLimit } from '@/planner/limitText';
import { findMaximum } from '@/planner/valueRange';
import type { FitWindow } from '@/planner/windows';
import { useUserData } from '@/preferences/store';
import { icons } from '@/ui/icons';
import { Row } from '@/ui/Row';
import { Text } from '@/ui/Text';
import { spacing } from '@/ui/theme';

import { PlainIconButton } from './PlainIconButton';
import { WindowWarnings } from './WindowWarnings';

/** On a narrower screen only some rows would fit on one line, so all take two. */
const MIN_SINGLE_LINE_SCREEN_WIDTH = 375;

type WindowRowProps = {
  title: string;
  /** Puts the conditions under the title, for a list whose titles include the day. */
  hasLongTitle?: boolean;
  window: FitWindow;
  /** Follows the waves and wind: "rising" or "after dark". */
  note: string | null;
  context: WindowContext;
};

/** A window in a list: its highest waves and wind, its warnings and a share button. */
export function WindowRow({ title, hasLongTitle, window, note, context }: WindowRowProps): ReactNode {
  const { limits, units } = useUserData();
  const isStacked = useWindowDimensions().width < MIN_SINGLE_LINE_SCREEN_WIDTH || hasLongTitle;
  const wave = formatWaveAgainstLimit(
    findMaximum(window.hours.map((hour) => hour.waveHeightFt)),
    limits.maxWaveFt,
    units,
  );
  const wind = formatSpeed(findMaximum(window.hours.map((hour) => hour.windMph)), units);
  return (
    <View testID="window-row" style={styles.row}>
      <View accessible style={styles.text}>
        <Row isSpread style={styles.summary}>
          <Text variant="label" style={isStacked && styles.fullWidth}>
            {title}
          </Text>
          <Text color="textSecondary">{[wave, wind, note].filter(Boolean).join(' · ')}</Text>
        </Row>
        <WindowWarnings
          window={window}
          notices={context.notices}
          isCheckingNotices={context.isCheckingNotices}
        />
      </View>
      <PlainIconButton
        icon={icons.share}
        label={`Share ${title}`}
        onPress={() => context.shareWindow(window)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-start', marginRight: -spacing.md },
  text: { flex: 1, gap: spacing.xs, paddingVertical: spacing.md },
  fullWidth: { width: '100%' },
  summary: { rowGap: 0 },
});

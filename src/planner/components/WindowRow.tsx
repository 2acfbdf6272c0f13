import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';

import type { WindowWarning } from '@/notices/windowWarnings';
import { formatSpeed, formatWaveAgainstLimit } from '@/planner/limitText';
import { findWindowPeaks, type FitWindow } from '@/planner/windows';
import { replaceBreakingSpaces, replaceSpacesInTimes } from '@/planner/words';
import { useUserData } from '@/preferences/store';
import { Row } from '@/ui/Row';
import { Text } from '@/ui/Text';
import { spacing } from '@/ui/theme';
import { Touchable } from '@/ui/Touchable';

import { WarningLine } from './WarningLine';

/** On a narrower screen only some rows would fit on one line, so all take two. */
const MIN_SINGLE_LINE_SCREEN_WIDTH = 360;

export type WindowRowText = {
  title: string;
  /** Follows the waves and wind: "rising" or "after dark". */
  note: string | null;
};

type WindowRowProps = WindowRowText & { window: FitWindow; warnings: WindowWarning[]; onShare: () => void };

/** A window in a list, with its highest waves and wind. A tap shares it. */
export function WindowRow({ title, note, window, warnings, onShare }: WindowRowProps): ReactNode {
  const { limits, units } = useUserData();
  const isStacked = useWindowDimensions().width < MIN_SINGLE_LINE_SCREEN_WIDTH;
  const { waveHeightFt, windMph } = findWindowPeaks(window);
  const details = [
    formatWaveAgainstLimit(waveHeightFt, limits.maxWaveFt, units),
    formatSpeed(windMph, units),
    note,
  ].filter((detail) => detail !== null);
  return (
    <Touchable
      testID="window-row"
      accessibilityHint="Shares this window"
      style={styles.row}
      onPress={onShare}
    >
      <Row isSpread style={styles.summary}>
        <Text variant="label" style={isStacked && styles.fullWidth}>
          {replaceSpacesInTimes(title)}
        </Text>
        <Text color="textSecondary">{details.map(replaceBreakingSpaces).join(' · ')}</Text>
      </Row>
      <WarningLine warnings={warnings} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { gap: spacing.xs, paddingVertical: spacing.md },
  fullWidth: { width: '100%' },
  summary: { rowGap: 0 },
});

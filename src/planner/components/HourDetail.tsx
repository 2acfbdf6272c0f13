import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { HourDescription } from '@/planner/hourDescription';
import { THUNDER_WARNING } from '@/planner/warnings';
import { icons, type IconSymbol } from '@/ui/icons';
import { Row } from '@/ui/Row';
import { Text } from '@/ui/Text';
import { radius, spacing, useColors } from '@/ui/theme';

import { PlainIconButton } from './PlainIconButton';
import { WarningLine } from './WarningLine';

const CHEVRON_LEFT: IconSymbol = { ios: 'chevron.left', android: 'chevron_left' };

type HourDetailProps = {
  description: HourDescription;
  /** Each is undefined at its end of the chart. */
  onPrevious: (() => void) | undefined;
  onNext: (() => void) | undefined;
};

export function HourDetail({ description, onPrevious, onNext }: HourDetailProps): ReactNode {
  const colors = useColors();
  const { verdict, reason, values, hasThunder } = description;
  return (
    <View testID="hour-detail" style={[styles.panel, { backgroundColor: colors.inset }]}>
      <View style={styles.header}>
        <Text variant="label" style={styles.verdict}>
          {verdict}
        </Text>
        <PlainIconButton icon={CHEVRON_LEFT} label="Previous hour" onPress={onPrevious} />
        <PlainIconButton icon={icons.chevronRight} label="Next hour" onPress={onNext} />
      </View>
      <Text>{reason}</Text>
      <Row isSpread>
        {values.map(({ label, text }) => (
          <View key={label} accessible>
            <Text variant="caption" color="textSecondary">
              {label}
            </Text>
            <Text variant="label">{text}</Text>
          </View>
        ))}
      </Row>
      {hasThunder && <WarningLine warnings={[THUNDER_WARNING]} />}
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { gap: 6, padding: spacing.md, borderRadius: radius.inset, borderCurve: 'continuous' },
  // The buttons' full-size targets extend into the panel's padding.
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    marginVertical: -spacing.md,
    marginRight: -spacing.md,
  },
  verdict: { flex: 1, paddingVertical: spacing.md },
});

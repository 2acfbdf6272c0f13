import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Cell } from '@/compare/cells';
import { MeasuredValue } from '@/readings/MeasuredValue';
import { Icon } from '@/ui/Icon';
import { icons } from '@/ui/icons';
import { Skeleton } from '@/ui/Skeleton';
import { Text } from '@/ui/Text';
import { spacing } from '@/ui/theme';
import { formatMeasurement } from '@/units/measurements';

export function formatCell({ headline, details }: Cell): string {
  const text = headline.type === 'measurement' ? formatMeasurement(headline.measurement) : headline.text;
  return [text, ...details].join(', ');
}

function Headline({ headline, isNarrow }: Pick<Cell, 'headline'> & { isNarrow: boolean }): ReactNode {
  if (headline.type === 'measurement') {
    return <MeasuredValue measurement={headline.measurement} size={isNarrow ? 'subtitle' : 'value'} />;
  }
  if (headline.type === 'absent') return <Text color="textSecondary">{headline.text}</Text>;
  return (
    <Text variant={isNarrow ? 'heading' : 'subtitle'} color={headline.type === 'fit' ? 'accent' : 'text'}>
      {headline.text}
    </Text>
  );
}

export function CellSkeleton({ detailCount }: { detailCount: number }): ReactNode {
  return (
    <View style={styles.skeletons}>
      <Skeleton height={24} width={52} />
      {Array.from({ length: detailCount }, (_, index) => (
        <Skeleton key={index} height={11} width={44} />
      ))}
    </View>
  );
}

export function CellView({ cell, isNarrow }: { cell: Cell; isNarrow: boolean }): ReactNode {
  const warningTone = (cell.warnings.find(({ tone }) => tone === 'severe') ?? cell.warnings[0])?.tone;
  const detailColor = cell.headline.type === 'absent' ? 'textSecondary' : 'text';
  return (
    <View>
      <View style={[styles.headline, isNarrow ? styles.narrowHeadline : styles.wideHeadline]}>
        <Headline headline={cell.headline} isNarrow={isNarrow} />
        {warningTone && <Icon symbol={icons.warning} size={16} color={warningTone} />}
      </View>
      {cell.details.map((detail) => (
        <Text key={detail} variant={isNarrow ? 'caption' : 'body'} color={detailColor}>
          {detail.replace(/ (?=[AP]M)/g, '\u00A0')}
        </Text>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  skeletons: { gap: spacing.sm, paddingVertical: spacing.xs },
  headline: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    columnGap: 2,
  },
  narrowHeadline: { minHeight: 24 },
  wideHeadline: { minHeight: 30 },
});

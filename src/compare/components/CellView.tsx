import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Cell } from '@/compare/cell';
import { getHighestTone } from '@/planner/warnings';
import { MeasuredValue } from '@/readings/MeasuredValue';
import { Icon } from '@/ui/Icon';
import { icons } from '@/ui/icons';
import { Skeleton } from '@/ui/Skeleton';
import { Text } from '@/ui/Text';
import { spacing } from '@/ui/theme';

function Headline({ headline, isNarrow }: Pick<Cell, 'headline'> & { isNarrow: boolean }): ReactNode {
  switch (headline.type) {
    case 'measurement':
      return <MeasuredValue measurement={headline.measurement} size={isNarrow ? 'subtitle' : 'value'} />;
    // A range is twice as wide as a number, so it is smaller and its unit can move to the next line.
    case 'range':
      return (
        <Text variant={isNarrow ? 'label' : 'subtitle'} style={styles.range}>
          {headline.measurement.value}{' '}
          <Text variant="caption" color="textSecondary">
            {headline.measurement.unit}
          </Text>
        </Text>
      );
    case 'absent':
      return <Text color="textSecondary">{headline.text}</Text>;
    default:
      return (
        <Text variant={isNarrow ? 'heading' : 'subtitle'} color={headline.type === 'fit' ? 'accent' : 'text'}>
          {headline.text}
        </Text>
      );
  }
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
  const detailColor = cell.headline.type === 'absent' ? 'textSecondary' : 'text';
  return (
    <View>
      <View style={[styles.headline, isNarrow ? styles.narrowHeadline : styles.wideHeadline]}>
        <Headline headline={cell.headline} isNarrow={isNarrow} />
        {cell.warnings.length > 0 && (
          <Icon symbol={icons.warning} size={16} color={getHighestTone(cell.warnings)} />
        )}
      </View>
      {cell.details.map((detail) => (
        <Text key={detail} variant={isNarrow ? 'caption' : 'body'} color={detailColor} style={styles.detail}>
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
    columnGap: 3,
  },
  range: { flexShrink: 1, paddingVertical: 2 },
  // Tabular digits would make "10:26 AM" wider than a narrow column.
  detail: { fontVariant: ['proportional-nums'] },
  narrowHeadline: { minHeight: 24 },
  wideHeadline: { minHeight: 30 },
});

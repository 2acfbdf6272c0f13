import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { MeasuredValue } from '@/readings/MeasuredValue';
import { Skeleton } from '@/ui/Skeleton';
import { Text } from '@/ui/Text';
import type { Measurement } from '@/units/measurements';

type RowValueProps = { label: string; measurement: Measurement | null; isLoading: boolean };

export function RowValue({ label, measurement, isLoading }: RowValueProps): ReactNode {
  return (
    <View style={styles.column}>
      <Text variant="caption" color="textSecondary">
        {label}
      </Text>
      <View style={styles.value}>
        {isLoading && !measurement ? (
          <Skeleton height={26} width={54} />
        ) : (
          <MeasuredValue measurement={measurement} size="value" />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  column: { minWidth: 60 },
  value: { minHeight: 34, marginTop: -2, justifyContent: 'center' },
});

import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Reading } from '@/conditions/readings';
import { MeasuredValue } from '@/readings/MeasuredValue';
import { ReadingAge } from '@/readings/Provenance';
import { Skeleton } from '@/ui/Skeleton';
import { Text } from '@/ui/Text';
import type { Measurement } from '@/units/measurements';

type RowValueProps = {
  label: string;
  reading: Reading | undefined;
  measurement: Measurement | null;
  isLoading: boolean;
};

/** A value between its label and its age. */
export function RowValue({ label, reading, measurement, isLoading }: RowValueProps): ReactNode {
  const isPending = isLoading && !measurement;
  return (
    <View style={styles.column}>
      <Text variant="caption" color="textSecondary">
        {label}
      </Text>
      <View style={styles.value}>
        {isPending ? (
          <Skeleton height={24} width={54} />
        ) : (
          <MeasuredValue measurement={measurement} size="value" />
        )}
      </View>
      {reading?.observedAt && <ReadingAge kind={reading.kind} observedAt={reading.observedAt} />}
      {isPending && <View style={styles.agePlaceholder} />}
    </View>
  );
}

const styles = StyleSheet.create({
  column: { minWidth: 60, alignItems: 'flex-end' },
  value: { minHeight: 34, marginVertical: -3, justifyContent: 'center' },
  agePlaceholder: { height: 18 },
});

import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { FORECAST_DAY_COUNT } from '@/forecast/days';
import { Card } from '@/ui/Card';
import { Skeleton } from '@/ui/Skeleton';
import { spacing } from '@/ui/theme';

import type { ForecastView } from './ForecastContent';

export function ForecastSkeleton({ view, hasTides }: { view: ForecastView; hasTides: boolean }): ReactNode {
  return (
    <View accessible role="progressbar" aria-label="Loading the forecast" style={styles.cards}>
      {view === 'week' ? (
        <Card>
          <Skeleton height={22} width="40%" />
          <Skeleton height={16} width="85%" />
          <Skeleton height={212} />
        </Card>
      ) : (
        Array.from({ length: FORECAST_DAY_COUNT }, (_, index) => (
          <Card key={index} style={styles.cards}>
            <Skeleton height={18} width="40%" />
            <Skeleton height={33} />
            {hasTides && <Skeleton height={36} />}
          </Card>
        ))
      )}
    </View>
  );
}

const styles = StyleSheet.create({ cards: { gap: spacing.md } });

import { FlashList } from '@shopify/flash-list';
import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import {
  formatPastYearsTitle,
  formatReportPeriod,
  type MarineLife,
  type MarineSighting,
} from '@/marine-life/sightings';
import { InlineFailure } from '@/readings/LoadFailure';
import { OfflineBanner } from '@/readings/OfflineBanner';
import { useNow } from '@/time/clock';
import { Button } from '@/ui/Button';
import { Card } from '@/ui/Card';
import { EmptyState } from '@/ui/EmptyState';
import { openWebPage } from '@/ui/openWebPage';
import { useRefreshControl } from '@/ui/Screen';
import { Text } from '@/ui/Text';
import { TextButton } from '@/ui/TextButton';
import { spacing } from '@/ui/theme';

import { MarineLifeSource } from './MarineLifeSource';
import { SightingRow } from './SightingRow';

/** A string is a section title. */
type ListItem = string | MarineSighting;

type SightingListProps = { marineLife: MarineLife; timeZone: string; query: UseQueryResult<MarineLife> };

export function SightingList({ marineLife, timeZone, query }: SightingListProps): ReactNode {
  const insets = useSafeAreaInsets();
  const refreshControl = useRefreshControl(query.refetch);
  const period = formatReportPeriod(marineLife, useNow(), timeZone);
  const { thisMonth, pastYears } = marineLife;
  const items: ListItem[] = pastYears?.length
    ? [...thisMonth, formatPastYearsTitle(marineLife), ...pastYears]
    : thisMonth;

  const header = (
    <View style={styles.header}>
      <OfflineBanner />
      {items.length > 0 && (
        <View style={styles.summary}>
          <Text role="heading" variant="subtitle">
            {thisMonth.length > 0 ? `Reported ${period}` : `No reports ${period}`}
          </Text>
          <MarineLifeSource marineLife={marineLife} />
        </View>
      )}
    </View>
  );
  const emptyState = (
    <EmptyState
      title={`No reports ${period}`}
      message="That doesn’t mean the water is empty. If you spot something, share it on iNaturalist."
    >
      <Button role="link" label="Open iNaturalist" variant="secondary" onPress={openINaturalist} />
    </EmptyState>
  );
  const footer = (
    <View style={styles.footer}>
      {pastYears === null && (
        <Card>
          <InlineFailure subject="past years" query={query} />
        </Card>
      )}
      {items.length > 0 && (
        <View style={styles.credit}>
          <Text variant="caption" color="textSecondary">
            Sightings are shared and confirmed by the iNaturalist community. Photos show the species and may
            be from elsewhere.
          </Text>
          <TextButton
            role="link"
            label="Open iNaturalist"
            variant="captionStrong"
            onPress={openINaturalist}
          />
        </View>
      )}
    </View>
  );

  return (
    <FlashList
      data={items}
      keyExtractor={(item) => (typeof item === 'string' ? item : String(item.taxonId))}
      getItemType={(item) => typeof item}
      renderItem={renderItem}
      refreshControl={refreshControl}
      ListHeaderComponent={header}
      ListEmptyComponent={emptyState}
      ListFooterComponent={footer}
      contentContainerStyle={{ paddingHorizontal: spacing.lg, paddingBottom: insets.bottom + spacing.xl }}
    />
  );
}

function openINaturalist(): void {
  openWebPage('https://www.inaturalist.org/');
}

function renderItem({ item }: { item: ListItem }): ReactElement {
  return (
    <View style={styles.item}>
      {typeof item === 'string' ? (
        <Text role="heading" variant="subtitle" style={styles.sectionTitle}>
          {item}
        </Text>
      ) : (
        <SightingRow sighting={item} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.md, paddingTop: spacing.sm },
  summary: { paddingHorizontal: spacing.xs },
  item: { paddingTop: spacing.md },
  sectionTitle: { paddingTop: spacing.md, paddingHorizontal: spacing.xs },
  footer: { gap: spacing.md, paddingTop: spacing.lg },
  credit: { alignItems: 'flex-start', gap: spacing.sm, paddingHorizontal: spacing.xs },
});

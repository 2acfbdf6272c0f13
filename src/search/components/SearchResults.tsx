import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { findMatchingTerm, searchBeaches } from '@/search/searchBeaches';
import { Button } from '@/ui/Button';
import { EmptyState } from '@/ui/EmptyState';
import { icons } from '@/ui/icons';
import { Screen } from '@/ui/Screen';

import { BeachList } from './BeachList';
import { BeachRow } from './BeachRow';
import { SectionHeader } from './SectionHeader';

export function SearchResults({ query }: { query: string }): ReactNode {
  const beaches = searchBeaches(query);
  if (beaches.length === 0) {
    return (
      <Screen>
        <EmptyState
          icon={icons.search}
          title="No beaches found"
          message="Check the spelling, or try a nearby town. Seaward covers US ocean coasts and the Great Lakes."
        >
          <Button
            label="Browse the map"
            icon={icons.map}
            variant="secondary"
            onPress={() => router.navigate('/map')}
          />
        </EmptyState>
      </Screen>
    );
  }
  const title = beaches.length === 1 ? '1 beach' : `${beaches.length.toLocaleString('en-US')} beaches`;
  return (
    <BeachList
      items={beaches}
      header={<SectionHeader title={title} />}
      renderRow={(beach) => <BeachRow beach={beach} matchingTerm={findMatchingTerm(beach, query)} />}
    />
  );
}

import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { Button } from '@/ui/Button';
import { EmptyState } from '@/ui/EmptyState';
import { icons } from '@/ui/icons';
import { Screen } from '@/ui/Screen';
import { TabPage } from '@/ui/TabPage';

export function MapUnavailable(): ReactNode {
  return (
    <TabPage title="Map">
      <Screen>
        <EmptyState
          icon={icons.map}
          title="No map in this version"
          message="You can still find every beach by name, or with Near me."
        >
          <Button label="Search beaches" icon={icons.search} onPress={() => router.navigate('/search')} />
        </EmptyState>
      </Screen>
    </TabPage>
  );
}

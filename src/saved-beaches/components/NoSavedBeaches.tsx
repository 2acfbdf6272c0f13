import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { Button } from '@/ui/Button';
import { EmptyState } from '@/ui/EmptyState';
import { icons } from '@/ui/icons';

export function NoSavedBeaches(): ReactNode {
  return (
    <EmptyState
      title="No saved beaches yet"
      message="Save a beach to see its water and waves here at a glance."
    >
      <Button label="Search" icon={icons.search} onPress={() => router.navigate('/search')} />
      <Button
        label="Near me"
        icon={icons.nearMe}
        variant="secondary"
        onPress={() => router.navigate('/search?nearMe=1')}
      />
    </EmptyState>
  );
}

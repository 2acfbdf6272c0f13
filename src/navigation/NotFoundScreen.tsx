import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { Button } from '@/ui/Button';
import { EmptyState } from '@/ui/EmptyState';
import { icons } from '@/ui/icons';
import { Screen } from '@/ui/Screen';

import { ScreenHeader } from './HeaderTitle';

export function NotFoundScreen({ title }: { title: string }): ReactNode {
  return (
    <Screen>
      <ScreenHeader title="" />
      <EmptyState
        title={title}
        message="The link may be incomplete, or it may need a newer version of Seaward."
      >
        <Button label="Search beaches" icon={icons.search} onPress={() => router.dismissTo('/search')} />
      </EmptyState>
    </Screen>
  );
}

import { useLocalSearchParams } from 'expo-router';
import type { ComponentType, ReactNode } from 'react';

import { type Beach, findBeach } from '@/catalog/beaches';

import { NotFoundScreen } from './NotFoundScreen';

/** Renders `screen` for the beach that the route's `beachId` parameter names, or the not-found screen. */
export function BeachRoute({ screen: BeachScreen }: { screen: ComponentType<{ beach: Beach }> }): ReactNode {
  const { beachId } = useLocalSearchParams<{ beachId: string }>();
  const beach = findBeach(beachId);
  return beach ? <BeachScreen key={beach.id} beach={beach} /> : <NotFoundScreen title="Beach not found" />;
}

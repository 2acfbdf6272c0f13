import type { ReactNode } from 'react';

import { MapScreen } from '@/map/components/MapScreen';

export default function MapRoute(): ReactNode {
  return <MapScreen />;
}

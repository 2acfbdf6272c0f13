import { useIsFocused } from 'expo-router';
import { type ReactNode, useState } from 'react';

import { useServices } from '@/platform/services';

import { BeachMap } from './BeachMap';
import { MapUnavailable } from './MapUnavailable';

export function MapScreen(): ReactNode {
  const { MapView } = useServices();
  const isFocused = useIsFocused();
  // Native tabs mount every screen at launch. The map waits for its first visit, then stays mounted.
  const [wasVisited, setWasVisited] = useState(false);
  if (isFocused && !wasVisited) setWasVisited(true);

  if (!wasVisited) return null;
  return MapView ? <BeachMap MapView={MapView} /> : <MapUnavailable />;
}

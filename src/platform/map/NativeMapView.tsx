import { type ReactNode, useEffect } from 'react';

import { useIsDarkScheme } from '@/ui/theme';

import { ClusteredTileMap } from './ClusteredTileMap';
import { TileStatusView } from './TileStatusView';
import { prepareTiles, useTileStatus } from './tileStore';
import type { MapViewProps } from './types';

export function NativeMapView(props: MapViewProps): ReactNode {
  const colorScheme = useIsDarkScheme() ? 'dark' : 'light';
  const status = useTileStatus(colorScheme);

  useEffect(() => {
    void prepareTiles(colorScheme);
  }, [colorScheme]);

  if (status.kind !== 'ready') {
    return <TileStatusView status={status} onRetry={() => prepareTiles(colorScheme)} />;
  }
  // A mounted tile layer keeps the images that it has drawn, so a new color scheme needs a new map.
  return <ClusteredTileMap key={colorScheme} directoryUri={status.directoryUri} {...props} />;
}

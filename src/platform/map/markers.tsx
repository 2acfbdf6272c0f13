import { createContext, type ReactNode, use } from 'react';
import { Marker } from 'react-native-maps';

import type { Coordinate } from './camera';
import { BeachSymbol, ClusterSymbol, formatClusterLabel, SelectedBeachSymbol } from './pinSymbols';
import type { MapPin, MapViewProps } from './types';

const CENTER_ANCHOR = { x: 0.5, y: 0.5 };

/** Markers read the selection from here. As props it would change the map's children, and rebuild the index. */
export const SelectionContext = createContext<Pick<MapViewProps, 'selectedPin' | 'onPinPress'>>({
  selectedPin: null,
  onPinPress: () => {},
});

/** react-native-map-clustering clusters each child that has a `coordinate` prop. */
export type BeachMarkerProps = { pin: MapPin; coordinate: Coordinate };

export function BeachMarker({ pin, coordinate }: BeachMarkerProps): ReactNode {
  const { onPinPress } = use(SelectionContext);
  return (
    <Marker
      coordinate={coordinate}
      anchor={CENTER_ANCHOR}
      accessibilityRole="button"
      accessibilityLabel={pin.name}
      onPress={() => onPinPress(pin)}
    >
      <BeachSymbol />
    </Marker>
  );
}

/** Never clustered, so the selected beach stays visible at every zoom level. */
export function SelectedBeachMarker(): ReactNode {
  const { selectedPin } = use(SelectionContext);
  if (!selectedPin) return null;
  return (
    <Marker
      key={selectedPin.id}
      coordinate={selectedPin.coordinate}
      anchor={CENTER_ANCHOR}
      zIndex={1}
      accessibilityLabel={`${selectedPin.name}, selected`}
    >
      <SelectedBeachSymbol />
    </Marker>
  );
}

/** The argument of react-native-map-clustering's `renderCluster`, which its declarations leave untyped. */
type Cluster = {
  id: number;
  geometry: { coordinates: [longitude: number, latitude: number] };
  properties: { point_count: number };
  onPress: () => void;
};

export function renderClusterMarker({ id, geometry, properties, onPress }: Cluster): ReactNode {
  const [longitude, latitude] = geometry.coordinates;
  return (
    <Marker
      key={id}
      coordinate={{ latitude, longitude }}
      anchor={CENTER_ANCHOR}
      accessibilityRole="button"
      accessibilityLabel={formatClusterLabel(properties.point_count)}
      onPress={onPress}
    >
      <ClusterSymbol pinCount={properties.point_count} />
    </Marker>
  );
}

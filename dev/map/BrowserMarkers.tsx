import { type ReactNode, useMemo } from 'react';
import { View, type ViewStyle } from 'react-native';
import Supercluster from 'supercluster';

import { convertCameraToRegion, type Coordinate, projectCoordinate, type Size } from '@/platform/map/camera';
import { getClusterOptions } from '@/platform/map/clustering';
import {
  BeachSymbol,
  ClusterSymbol,
  formatClusterLabel,
  SelectedBeachSymbol,
  SYMBOL_SIZE,
} from '@/platform/map/pinSymbols';
import type { MapPin, MapViewProps } from '@/platform/map/types';
import { Touchable } from '@/ui/Touchable';

type BrowserMarkersProps = Pick<
  MapViewProps,
  'camera' | 'pins' | 'selectedPin' | 'onPinPress' | 'onClusterPress'
> & { size: Size };

function buildIndex(pins: readonly MapPin[], size: Size): Supercluster<MapPin> {
  return new Supercluster<MapPin>(getClusterOptions(size)).load(
    pins.map((pin) => ({
      type: 'Feature',
      properties: pin,
      geometry: { type: 'Point', coordinates: [pin.coordinate.longitude, pin.coordinate.latitude] },
    })),
  );
}

export function BrowserMarkers(props: BrowserMarkersProps): ReactNode {
  const { camera, pins, selectedPin, size, onPinPress, onClusterPress } = props;
  const index = useMemo(() => buildIndex(pins, size), [pins, size]);
  const center = projectCoordinate(camera, camera.zoom);

  function getSymbolStyle(coordinate: Coordinate): ViewStyle {
    const { x, y } = projectCoordinate(coordinate, camera.zoom);
    const left = x - center.x + (size.width - SYMBOL_SIZE) / 2;
    return { position: 'absolute', left, top: y - center.y + (size.height - SYMBOL_SIZE) / 2 };
  }

  // The same region and zoom level as react-native-map-clustering queries.
  const { latitude, longitude, latitudeDelta, longitudeDelta } = convertCameraToRegion(camera, size);
  const features = index.getClusters(
    [
      longitude - longitudeDelta,
      latitude - latitudeDelta,
      longitude + longitudeDelta,
      latitude + latitudeDelta,
    ],
    camera.zoom - 1,
  );

  return (
    <>
      {features.map(({ properties, geometry }) => {
        const [markerLongitude = 0, markerLatitude = 0] = geometry.coordinates;
        const style = getSymbolStyle({ latitude: markerLatitude, longitude: markerLongitude });
        return 'cluster' in properties ? (
          <Touchable
            key={properties.cluster_id}
            aria-label={formatClusterLabel(properties.point_count)}
            style={style}
            onPress={() =>
              onClusterPress(index.getLeaves(properties.cluster_id, Infinity).map((leaf) => leaf.properties))
            }
          >
            <ClusterSymbol pinCount={properties.point_count} />
          </Touchable>
        ) : (
          <Touchable
            key={properties.id}
            aria-label={properties.name}
            style={style}
            onPress={() => onPinPress(properties)}
          >
            <BeachSymbol />
          </Touchable>
        );
      })}
      {selectedPin && (
        <View style={getSymbolStyle(selectedPin.coordinate)}>
          <SelectedBeachSymbol />
        </View>
      )}
    </>
  );
}

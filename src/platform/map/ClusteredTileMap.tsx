import { type ReactNode, useImperativeHandle, useMemo, useRef, useState } from 'react';
import { Platform, StyleSheet, useWindowDimensions } from 'react-native';
import ClusteredMapView from 'react-native-map-clustering';
import { type default as NativeMap, type MapViewProps as NativeMapProps, UrlTile } from 'react-native-maps';
import { useReducedMotion } from 'react-native-reanimated';

import {
  convertCameraToRegion,
  convertRegionToCamera,
  getCameraDistanceMeters,
  MAX_ZOOM,
  MIN_ZOOM,
  type Size,
} from './camera';
import { getClusterOptions } from './clustering';
import {
  BeachMarker,
  type BeachMarkerProps,
  renderClusterMarker,
  SelectedBeachMarker,
  SelectionContext,
} from './markers';
import { TILE_IMAGE_SIZE, TILE_LAYERS, type TileLayer } from './tileLayers';
import type { MapViewProps } from './types';

/** Android rejects a duration of 0. */
const REDUCED_ANIMATION_MS = 1;
const ANIMATION_MS = 400;

function renderTileLayer(directoryUri: string, { name, maxZoom }: TileLayer, index: number): ReactNode {
  const layerUri = `${directoryUri.replace(/\/$/, '')}/${name}`;
  // In offline mode the library reads tileCachePath only. It still requires a urlTemplate.
  return (
    <UrlTile
      key={name}
      urlTemplate={`${layerUri}/{z}/{x}/{y}`}
      tileCachePath={layerUri}
      offlineMode
      maximumNativeZ={maxZoom}
      tileSize={TILE_IMAGE_SIZE}
      shouldReplaceMapContent={index === 0}
      zIndex={index}
    />
  );
}

function getPlatformProps(latitude: number, size: Size): NativeMapProps {
  if (Platform.OS === 'android') {
    return { mapType: 'none', minZoomLevel: MIN_ZOOM, maxZoomLevel: MAX_ZOOM };
  }
  return {
    cameraZoomRange: {
      minCenterCoordinateDistance: getCameraDistanceMeters(latitude, MAX_ZOOM, size),
      maxCenterCoordinateDistance: getCameraDistanceMeters(0, MIN_ZOOM, size),
    },
  };
}

export function ClusteredTileMap({
  ref,
  directoryUri,
  camera,
  pins,
  selectedPin,
  onCameraChange,
  onPinPress,
  onClusterPress,
  onBackgroundPress,
}: MapViewProps & { directoryUri: string }): ReactNode {
  const size = useWindowDimensions();
  const isMotionReduced = useReducedMotion();
  const [initialRegion] = useState(() => convertCameraToRegion(camera, size));
  const mapRef = useRef<NativeMap>(null);

  useImperativeHandle(ref, () => ({
    animateCamera(target) {
      const durationMs = isMotionReduced ? REDUCED_ANIMATION_MS : ANIMATION_MS;
      mapRef.current?.animateToRegion(convertCameraToRegion(target, size), durationMs);
    },
  }));

  // The library rebuilds its index whenever `children` changes, so they are one memoized array.
  const children = useMemo(
    () => [
      ...TILE_LAYERS.map((layer, index) => renderTileLayer(directoryUri, layer, index)),
      <SelectedBeachMarker key="selected" />,
      ...pins.map((pin) => <BeachMarker key={pin.id} pin={pin} coordinate={pin.coordinate} />),
    ],
    [directoryUri, pins],
  );

  return (
    <SelectionContext value={{ selectedPin, onPinPress }}>
      <ClusteredMapView
        ref={mapRef}
        testID="map"
        style={StyleSheet.absoluteFill}
        initialRegion={initialRegion}
        {...getPlatformProps(camera.latitude, size)}
        {...getClusterOptions(size)}
        rotateEnabled={false}
        pitchEnabled={false}
        toolbarEnabled={false}
        moveOnMarkerPress={false}
        animationEnabled={false}
        spiralEnabled={false}
        preserveClusterPressBehavior
        renderCluster={renderClusterMarker}
        onClusterPress={(_cluster, members) => {
          // Declared as markers, these are GeoJSON features whose properties are the children's props.
          const features = members as unknown as { properties: BeachMarkerProps }[];
          onClusterPress(features.map(({ properties }) => properties.pin));
        }}
        onRegionChangeComplete={(region) => onCameraChange(convertRegionToCamera(region, size))}
        onPress={({ nativeEvent }) => {
          if (nativeEvent.action !== 'marker-press') onBackgroundPress();
        }}
      >
        {children}
      </ClusteredMapView>
    </SelectionContext>
  );
}

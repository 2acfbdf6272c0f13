import { type ComponentType, type ReactNode, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { getAllBeaches } from '@/catalog/beaches';
import { frameCluster, frameCoordinates, isUnderCard, panAboveCard } from '@/map/cameraTargets';
import { useMapCamera } from '@/map/hooks/useMapCamera';
import { createPin, getCoordinates } from '@/map/pins';
import { MAINLAND, type MapRegion } from '@/map/regions';
import type { MapPin, MapViewProps } from '@/platform/map/types';
import { NearMeNotice } from '@/search/components/NearMeNotice';
import { useNearMe } from '@/search/hooks/useNearMe';
import type { NearMeResult } from '@/search/nearestBeaches';
import { playSelectionHaptic } from '@/ui/haptics';
import { useColors } from '@/ui/theme';

import { MapCard, type MapCardContent } from './MapCard';
import { MapControls } from './MapControls';
import { MapOverlay } from './MapOverlay';

const NEAR_ME_BEACH_COUNT = 8;

export function BeachMap({ MapView }: { MapView: ComponentType<MapViewProps> }): ReactNode {
  const colors = useColors();
  const windowSize = useWindowDimensions();
  const nearMe = useNearMe();
  const [pins] = useState(() => getAllBeaches().map(createPin));
  const [card, setCard] = useState<MapCardContent | null>(null);
  const { mapRef, camera, isRestored, recordCamera, moveCamera, disablePersistence } = useMapCamera(
    frameCoordinates(MAINLAND.corners, windowSize),
  );

  /** A card replaces the Near me notice, and a pending fix is ignored. */
  function showCard(content: MapCardContent | null): void {
    setCard(content);
    nearMe.reset();
  }

  function selectPin(pin: MapPin): void {
    playSelectionHaptic();
    showCard({ kind: 'beach', pin });
    if (isUnderCard(pin.coordinate, camera, windowSize)) {
      moveCamera(panAboveCard(pin.coordinate, camera, windowSize));
    }
  }

  function openCluster(members: MapPin[]): void {
    const coordinates = getCoordinates(members);
    const closerCamera = frameCluster(coordinates, camera, windowSize);
    showCard(closerCamera ? null : { kind: 'chooser', pins: members });
    moveCamera(closerCamera ?? panAboveCard(frameCoordinates(coordinates, windowSize), camera, windowSize));
  }

  function showRegion(region: MapRegion): void {
    showCard(null);
    moveCamera(frameCoordinates(region.corners, windowSize));
  }

  /** Selects no beach, because the request for its card would tell the server where the user is. */
  function showNearestBeaches(result: NearMeResult): void {
    if (result.status !== 'found') return;
    const nearestPins = result.nearbyBeaches
      .slice(0, NEAR_ME_BEACH_COUNT)
      .map(({ beach }) => createPin(beach));
    // This view, and any pan or zoom from it, reveals where the user is.
    disablePersistence();
    moveCamera(frameCoordinates(getCoordinates(nearestPins), windowSize));
  }

  function locate(): void {
    setCard(null);
    nearMe.locate({ onSuccess: showNearestBeaches });
  }

  return (
    <View testID="map-screen" style={[styles.screen, { backgroundColor: colors.background }]}>
      {isRestored && (
        <MapView
          ref={mapRef}
          camera={camera}
          pins={pins}
          selectedPin={card?.kind === 'beach' ? card.pin : null}
          onCameraChange={recordCamera}
          onPinPress={selectPin}
          onClusterPress={openCluster}
          onBackgroundPress={() => showCard(null)}
        />
      )}
      <MapOverlay
        notice={<NearMeNotice status={nearMe.state.status} onRetry={locate} />}
        controls={
          <MapControls
            isLocating={nearMe.state.status === 'locating'}
            onNearMePress={locate}
            onRegionsPress={() => showCard({ kind: 'regions' })}
          />
        }
        card={
          card && (
            <MapCard
              content={card}
              onPinSelect={selectPin}
              onRegionSelect={showRegion}
              onClose={() => showCard(null)}
            />
          )
        }
      />
    </View>
  );
}

const styles = StyleSheet.create({ screen: { flex: 1 } });
